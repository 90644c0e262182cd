import {
  countOf,
  FIELD_OF_VIEW_DEG,
  LABEL_RANGE_M,
  RAD_PER_DEG,
  type Sight,
} from '@park-guide/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Angle } from '../../hooks/useCoarseAngle';
import { usePalette } from '../../styles/themed';
import type { Scene } from './useLabelScene';

const RADIUS = 48;
const REACH = 37;
const FACE = {
  width: 2 * RADIUS,
  height: 2 * RADIUS,
  viewBox: `${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`,
};
const LETTER_N = 'M-2.2-39.5v-5.5l4.4 5.5v-5.5';

function pointAt(deg: number, radius: number) {
  const angle = deg * RAD_PER_DEG;
  return `${(Math.sin(angle) * radius).toFixed(1)} ${(-Math.cos(angle) * radius).toFixed(1)}`;
}

const CONE = `M0 0L${pointAt(-FIELD_OF_VIEW_DEG / 2, RADIUS)}A${RADIUS} ${RADIUS} 0 0 1 ${pointAt(FIELD_OF_VIEW_DEG / 2, RADIUS)}Z`;

/** One path for any number of posts. The square root gives near ones more room. */
const dotsOf = (sights: Sight[]) =>
  sights
    .map(
      ({ bearingDeg, metres }) =>
        `M${pointAt(bearingDeg, REACH * Math.sqrt(Math.min(1, metres / LABEL_RANGE_M)))}h.01`,
    )
    .join('');

/** Every post from above, with what the camera sees at the top. */
export const Radar = memo(
  ({
    scene: { around, guided },
    headingDeg,
  }: {
    scene: Scene;
    headingDeg: Angle;
  }) => {
    const { stage, onStage, brand } = usePalette();
    const turned = useAnimatedStyle(() => ({
      transform: [{ rotate: `${-headingDeg.get()}deg` }],
    }));
    return (
      <View
        accessible
        role="img"
        aria-label={`Radar: ${countOf(around.length, 'post')} around you`}
      >
        <Svg {...FACE}>
          <Circle r={RADIUS} fill={stage} />
          <Path d={CONE} fill={brand} fillOpacity={0.35} />
          {[REACH / 2, REACH].map(ring => (
            <Circle
              key={ring}
              r={ring}
              fill="none"
              stroke={onStage}
              strokeOpacity={0.16}
            />
          ))}
          <Path d="M0-6L4.5 5L0 2.5L-4.5 5Z" fill={brand} />
        </Svg>
        <Animated.View style={[StyleSheet.absoluteFill, turned]}>
          <Svg
            {...FACE}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={LETTER_N} stroke={brand} strokeWidth={1.3} />
            <Path
              d={dotsOf(around)}
              stroke={onStage}
              strokeWidth={4}
              strokeOpacity={guided ? 0.4 : 1}
            />
            {guided && (
              <Path d={dotsOf([guided])} stroke={brand} strokeWidth={8} />
            )}
          </Svg>
        </Animated.View>
      </View>
    );
  },
);
