import {
  clockOf,
  dateOf,
  formatDay,
  toParkTime,
  type Performance,
  type ShowStatus,
  type ZoneOffset,
} from '@park-guide/core';
import { StyleSheet, View } from 'react-native';
import { venueKinds } from '../../config/kinds';
import { layout } from '../../styles/layout';
import { Badge, Card, Fact, Txt, type BadgeTone } from '../common';

const badges: Record<ShowStatus, { label: string; tone: BadgeTone }> = {
  upcoming: { label: 'Upcoming', tone: 'brand' },
  live: { label: 'Live', tone: 'good' },
  past: { label: 'Past', tone: 'quiet' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

interface Props {
  show: Performance;
  status: ShowStatus;
  offsets: readonly ZoneOffset[];
}

export function ShowCard({ show, status, offsets }: Props) {
  const [start, end] = [show.startsAt, show.endsAt].map(instant =>
    toParkTime(Date.parse(instant), offsets),
  );
  const endDay =
    dateOf(end) === dateOf(start) ? '' : ` (${formatDay(dateOf(end))})`;
  const struck = status === 'cancelled' && styles.struck;
  const venue = venueKinds[show.venue];
  return (
    <Card>
      <View style={[layout.wrap, styles.top]}>
        <Txt
          variant="strong"
          tone="brandText"
          style={struck}
        >{`${clockOf(start)}–${clockOf(end)}${endDay}`}</Txt>
        <Badge {...badges[status]} />
      </View>
      <Txt variant="strong" style={struck}>
        {show.title}
      </Txt>
      <Fact icon={venue.icon}>{venue.label}</Fact>
      {show.description ? (
        <Txt variant="small" tone="quiet">
          {show.description}
        </Txt>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  struck: { textDecorationLine: 'line-through' },
});
