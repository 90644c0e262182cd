import { dateOf, daysAhead, formatDay, type DayHours } from '@park-guide/core';
import { View } from 'react-native';
import { useParkClock } from '../../hooks/useParkClock';
import { contextOf, scheduleOf, type VenueHours } from '../../lib/exhibitions';
import { usePark } from '../../lib/park';
import { space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Card, Fact, Txt } from '../common';

interface Props {
  exhibition: VenueHours;
  days: number;
  heading?: string;
}

/** The real hours of the coming days. Nothing shows when none of them is known. */
export function HoursTable({ exhibition, days, heading }: Props) {
  const styles = useStyles();
  const park = usePark();
  const { local, zoneNote } = useParkClock();
  if (!park || !local) {
    return null;
  }
  const today = dateOf(local);
  const rows = daysAhead(
    scheduleOf(exhibition),
    today,
    days,
    contextOf(exhibition, park),
  ).filter(({ state, times }) => state !== 'unknown' || times.length);
  if (!rows.length) {
    return null;
  }
  return (
    <View style={styles.table}>
      {heading && (
        <Txt variant="heading" role="heading">
          {heading}
        </Txt>
      )}
      <Card flush>
        <View role="list" aria-label={`Hours for the next ${days} days`}>
          {rows.map((day, index) => (
            <DayRow
              key={day.date}
              day={day}
              isToday={day.date === today}
              ruled={index > 0}
            />
          ))}
        </View>
      </Card>
      {exhibition.lastEntryMin ? (
        <Fact icon="door-front">{`Last entry is ${exhibition.lastEntryMin} min before closing`}</Fact>
      ) : null}
      {zoneNote && <Fact icon="public">{zoneNote}</Fact>}
    </View>
  );
}

function DayRow({
  day,
  isToday,
  ruled,
}: {
  day: DayHours;
  isToday: boolean;
  ruled: boolean;
}) {
  const styles = useStyles();
  const name = `${isToday ? 'Today, ' : ''}${formatDay(day.date)}`;
  const times = day.state === 'closed' ? ['Closed'] : day.times;
  const note = day.note.replace(/^./, first => first.toUpperCase());
  const variant = isToday ? 'strong' : 'body';
  const quiet = isToday ? 'text' : 'quiet';
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}: ${[...times, note].filter(Boolean).join(', ')}`}
      style={[styles.row, ruled && styles.ruled, isToday && styles.today]}
    >
      <View style={styles.line}>
        <Txt variant={variant}>{name}</Txt>
        <Txt
          variant={variant}
          tone={day.state === 'closed' ? quiet : 'text'}
          style={styles.times}
        >
          {times.join('\n')}
        </Txt>
      </View>
      {note !== '' && (
        <Txt variant="small" tone="warning">
          {note}
        </Txt>
      )}
    </View>
  );
}

const useStyles = themed(palette => ({
  table: { gap: space.sm },
  row: { paddingHorizontal: space.md, paddingVertical: 10 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.quietTint },
  today: { backgroundColor: palette.brandTint },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  times: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
