import type { Exhibition } from '@park-guide/core';
import { Body, RecordScreen, Txt } from '../components/common';
import { HoursTable } from '../components/exhibitions/HoursTable';
import { VenueActions } from '../components/exhibitions/VenueActions';
import {
  factsOf,
  practicalFactsOf,
  VenueFacts,
} from '../components/exhibitions/VenueFacts';
import { VenueMap } from '../components/exhibitions/VenueMap';
import { VisitSummary } from '../components/exhibitions/VisitSummary';
import { Gallery } from '../components/gallery/Gallery';
import { useWalkTo } from '../hooks/useWalks';
import { useList } from '../lib/lists';
import { useMediaIndex } from '../lib/media';
import type { ScreenProps } from '../navigation/routes';

export function ExhibitionDetailScreen({
  route,
}: ScreenProps<'ExhibitionDetail'>) {
  return (
    <RecordScreen
      list={useList('exhibitions')}
      id={route.params.id}
      titleOf={venue => venue.name}
    >
      {venue => <VenuePage venue={venue} />}
    </RecordScreen>
  );
}

function VenuePage({ venue }: { venue: Exhibition }) {
  const { picturesOf } = useMediaIndex();
  const { walk, route } = useWalkTo(venue);
  return (
    <Body>
      <Gallery items={picturesOf(venue)} />
      <VisitSummary venue={venue} walk={walk} />
      <VenueActions venue={venue} />
      {venue.description !== '' && <Txt selectable>{venue.description}</Txt>}
      <VenueFacts facts={[...factsOf(venue), ...practicalFactsOf(venue)]} />
      <HoursTable exhibition={venue} days={7} heading="Next seven days" />
      <VenueMap venue={venue} route={route} />
    </Body>
  );
}
