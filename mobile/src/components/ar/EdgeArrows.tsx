import {
  formatDistance,
  sideOf,
  spokenDistance,
  type Post,
  type Sight,
  type Slot,
} from '@park-guide/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCoarseAngle, type Angle } from '../../hooks/useCoarseAngle';
import { layout } from '../../styles/layout';
import { space, TARGET } from '../../styles/theme';
import { Icon, Touch, Txt } from '../common';
import { ONE_LINE, useOverCamera } from './overCamera';
import { useTextScale } from './useLabelScene';

interface Props {
  slots: Slot<Post>[];
  headingDeg: Angle;
  onPress(sights: Sight<Post>[]): void;
}

/** In a crowd a label crosses an edge in most frames, and words that kept up could not be read. */
const restMsAmong = (labels: number) => Math.min(1000, 20 * labels);

/** For each side, the nearest post that is out of view that way, and a count of the rest. */
export function EdgeArrows({ slots, headingDeg, onPress }: Props) {
  const { control } = useOverCamera();
  const height = TARGET * useTextScale();
  const sidesAt = useMemo(() => {
    const bearings = slots.map(slot => slot.bearingDeg);
    return (deg: number) => {
      'worklet';
      return bearings.map(bearing => sideOf(bearing, deg)).join();
    };
  }, [slots]);
  const facingDeg =
    useCoarseAngle(headingDeg, sidesAt, restMsAmong(slots.length)) ?? 0;

  return (
    <View style={{ height }}>
      {(['left', 'right'] as const).map(side => {
        const beyond = slots.filter(
          slot => sideOf(slot.bearingDeg, facingDeg) === side,
        );
        if (beyond.length === 0) {
          return null;
        }
        const [{ post, metres }] = beyond[0].sights;
        const more = beyond.reduce(
          (count, slot) => count + slot.sights.length,
          -1,
        );
        return (
          <Touch
            key={side}
            label={`Turn ${side} for ${post.title}, ${spokenDistance(metres)}${more ? `, and ${more} more` : ''}`}
            onPress={() => onPress(beyond.flatMap(slot => slot.sights))}
            style={[control, styles.arrow, styles[side]]}
          >
            <Icon name={`chevron-${side}`} tone="brand" />
            <View style={layout.shrink}>
              <Txt
                variant="label"
                tone="onStage"
                style={{ textAlign: side }}
                {...ONE_LINE}
              >
                {post.title}
              </Txt>
              <Txt
                variant="caption"
                tone="brand"
                style={{ textAlign: side }}
                {...ONE_LINE}
              >
                {formatDistance(metres) + (more ? ` · ${more} more` : '')}
              </Txt>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: {
    position: 'absolute',
    height: '100%',
    maxWidth: '49%',
    paddingHorizontal: 2,
  },
  left: {
    left: 0,
    paddingRight: space.md,
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
  },
  right: {
    right: 0,
    flexDirection: 'row-reverse',
    paddingLeft: space.md,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
});
