import { clockOf, dateOf, formatDay, toParkTime } from '@park-guide/core';
import { View } from 'react-native';
import { useParkClock } from '../../hooks/useParkClock';
import type { List } from '../../lib/lists';
import { usePark } from '../../lib/park';
import { radius, space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Fact } from './Fact';

/** Says how old a list is, while it cannot be refreshed. */
export function StaleBanner({ list }: { list: List<unknown> }) {
  return list.staleSince ? <Banner since={list.staleSince} /> : null;
}

function Banner({ since }: { since: string }) {
  const styles = useStyles();
  const { nowMs, zoneNote } = useParkClock();
  const offsets = usePark()?.offsets ?? [
    { from: since, offsetMin: -new Date(since).getTimezoneOffset() },
  ];
  const then = toParkTime(Date.parse(since), offsets);
  const day =
    dateOf(then) === dateOf(toParkTime(nowMs, offsets))
      ? 'today'
      : formatDay(dateOf(then));
  return (
    <View role="status" style={styles.banner}>
      <Fact icon="cloud-off" tone="warning">
        {`Offline · last updated ${day} ${clockOf(then)}${zoneNote ? ' park time' : ''}`}
      </Fact>
    </View>
  );
}

const useStyles = themed(palette => ({
  banner: {
    marginHorizontal: space.md,
    marginVertical: space.xs,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.warningTint,
  },
}));
