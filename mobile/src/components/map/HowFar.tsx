import {
  bearingDeg,
  distanceM,
  formatDistance,
  type LatLng,
  type Walk,
} from '@park-guide/core';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { usePosition } from '../../context/PositionContext';
import { useHeading } from '../../hooks/useHeading';
import { useIsShowing } from '../../hooks/useIsShowing';
import { space } from '../../styles/theme';
import { Icon, Txt } from '../common';

// Nearer than this, GPS noise would swing the arrow all the way round.
const NO_ARROW_WITHIN_M = 15;

export const walkText = (walk: Walk) => `${walk.minutes} min walk`;

/** An arrow to the place, the straight-line distance and, where a path leads there, the time on foot. */
export function HowFar({
  place,
  walk,
}: {
  place: LatLng;
  walk: Walk | undefined;
}) {
  const { fix, quality } = usePosition();
  const metres = fix && distanceM(fix, place);
  const live = useIsShowing() && fix !== null;
  const heading = useHeading(live);
  return (
    <View style={styles.line}>
      <View style={styles.distance}>
        {live &&
        heading.status === 'ready' &&
        distanceM(fix, place) > NO_ARROW_WITHIN_M ? (
          <Pointer
            towardDeg={bearingDeg(fix, place)}
            facingDeg={heading.bearingDeg}
          />
        ) : (
          <Icon name="place" size={18} tone={fix ? 'brandText' : 'quiet'} />
        )}
        <Txt
          variant="strong"
          tone={fix && quality === 'good' ? 'brandText' : 'quiet'}
          style={styles.figure}
        >
          {formatDistance(metres)}
        </Txt>
      </View>
      {walk && (
        <Txt variant="small" tone="quiet">
          {walkText(walk)}
        </Txt>
      )}
    </View>
  );
}

interface PointerProps {
  towardDeg: number;
  facingDeg: SharedValue<number>;
}

function Pointer({ towardDeg, facingDeg }: PointerProps) {
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.round(towardDeg - facingDeg.value)}deg` }],
  }));
  return (
    <Animated.View testID="pointer" style={turned}>
      <Icon name="navigation" size={18} tone="brandText" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  distance: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  figure: { fontVariant: ['tabular-nums'] },
});
