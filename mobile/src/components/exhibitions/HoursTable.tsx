import { dateOf, daysAhead, formatDay, type DayHours } from '@park-guide/core';
import { View } from 'react-native';
import { useParkClock } from '../../hooks/useParkClock';
import { contextOf, scheduleOf, type VenueHours } from '../../lib/exhibitions';
import { usePark } from '../../lib/park';
import { space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Card, Txt } from '../common';

/** The real hours of the coming days. Nothing shows when none of them is known. */
export function HoursTable({
  exhibition,
  days,
}: {
  exhibition: VenueHours;
  days: number;
}) {
  const park = usePark();
  const { local } = useParkClock();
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
  return rows.length ? (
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
  ) : null;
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
