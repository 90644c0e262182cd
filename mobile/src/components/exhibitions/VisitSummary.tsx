import { arrivalWarning, type Exhibition, type Walk } from '@park-guide/core';
import { View } from 'react-native';
import { useParkClock } from '../../hooks/useParkClock';
import { contextOf, scheduleOf, statusOf } from '../../lib/exhibitions';
import { usePark } from '../../lib/park';
import { layout } from '../../styles/layout';
import { radius, space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Badge, Fact } from '../common';
import { HowFar } from '../map/HowFar';
import { kindOf } from './kindOf';
import { StatusBadge } from './StatusBadge';

/** The answer to "can I get in now?", the walk there included. */
export function VisitSummary({
  venue,
  walk,
}: {
  venue: Exhibition;
  walk: Walk | undefined;
}) {
  const styles = useStyles();
  const park = usePark();
  const { nowMs } = useParkClock();
  const status = statusOf(venue, park, nowMs);
  const warning =
    park &&
    walk &&
    arrivalWarning(
      scheduleOf(venue),
      nowMs,
      walk.minutes,
      contextOf(venue, park),
    );
  return (
    <View style={styles.summary}>
      <View style={layout.wrap}>
        {status && <StatusBadge status={status} />}
        <Badge {...kindOf(venue)} />
      </View>
      <HowFar place={venue} walk={walk} />
      {warning ? (
        <View role="status" style={styles.warning}>
          <Fact icon="directions-walk" tone="warning">
            {warning}
          </Fact>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themed(palette => ({
  summary: { gap: 12 },
  warning: {
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.warning,
  },
}));
