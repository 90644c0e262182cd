import { compareNames } from '@park-guide/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button, ContentList, Fact, Notice } from '../components/common';
import { VenueCard } from '../components/exhibitions/VenueCard';
import { VenueFilters } from '../components/exhibitions/VenueFilters';
import { usePosition } from '../context/PositionContext';
import { useDistanceTo } from '../hooks/useDistanceTo';
import { useListHold } from '../hooks/useListHold';
import { useNearestFirst } from '../hooks/useNearestFirst';
import { useParkClock } from '../hooks/useParkClock';
import { NO_FILTER, passes, statusOf } from '../lib/exhibitions';
import { useList } from '../lib/lists';
import { useMediaIndex } from '../lib/media';
import { usePark } from '../lib/park';
import { useGo } from '../navigation/useGo';
import { layout } from '../styles/layout';

export function ExhibitionsScreen() {
  const list = useList('exhibitions');
  const park = usePark();
  const { nowMs, zoneNote } = useParkClock();
  const { coverOf } = useMediaIndex();
  const { fix } = usePosition();
  const distanceTo = useDistanceTo();
  const go = useGo();
  const [filter, setFilter] = useState(NO_FILTER);

  const byName = useMemo(
    () => [...list.rows].sort((a, b) => compareNames(a.name, b.name)),
    [list.rows],
  );
  const { held, beingRead, touchHandlers, scrollHandlers } = useListHold();
  const { ordered, outdated, sortAgain } = useNearestFirst(byName, fix, held);
  const rows = ordered
    .map(venue => ({
      id: venue.id,
      venue,
      status: statusOf(venue, park, nowMs),
    }))
    .filter(({ venue, status }) => passes(filter, venue, status));

  const header = (
    <View style={layout.listHeader}>
      <VenueFilters venues={list.rows} filter={filter} onChange={setFilter} />
      {beingRead && outdated && (
        <Button
          variant="plain"
          label="Sort by distance again"
          onPress={sortAgain}
        />
      )}
      {zoneNote && (
        <View style={layout.gutter}>
          <Fact icon="public">{zoneNote}</Fact>
        </View>
      )}
    </View>
  );

  return (
    <View style={layout.fill} {...touchHandlers}>
      <ContentList
        {...scrollHandlers}
        list={list}
        rows={rows}
        ListHeaderComponent={list.rows.length ? header : null}
        noMatch={
          <Notice
            icon="search-off"
            title="No exhibitions match"
            message="Try another name, or fewer filters."
          >
            <Button label="Show all" onPress={() => setFilter(NO_FILTER)} />
          </Notice>
        }
        renderRow={({ id, venue, status }) => (
          <VenueCard
            venue={venue}
            cover={coverOf(venue)}
            status={status}
            metres={distanceTo(venue)}
            onPress={() => go('ExhibitionDetail', { id })}
          />
        )}
      />
    </View>
  );
}
