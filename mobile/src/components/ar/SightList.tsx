import {
  clockHour,
  compassPoint,
  formatDistance,
  spokenDistance,
  type Post,
  type Sight,
} from '@park-guide/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sectionKinds } from '../../config/kinds';
import { layout } from '../../styles/layout';
import { TARGET } from '../../styles/theme';
import { Button, Icon, KindDisc, Sheet, Touch, Txt } from '../common';
import { MAX_TEXT_SCALE } from './labelSizes';
import { useCoarseHeading, type Angle } from './useCoarseHeading';

interface Props {
  sights: Sight<Post>[];
  here: Sight<Post>[];
  headingDeg: Angle;
  hasCompass: boolean;
  onOpen(post: Post): void;
  onGuide(post: Post): void;
  onClose(): void;
}

const PAGE = 30;

function inSteps(deg: number) {
  'worklet';
  return Math.round(deg / 5);
}

/** The labels in words, for screen readers, crowds and phones with no compass. */
export function SightList({
  sights,
  here,
  headingDeg,
  hasCompass,
  onOpen,
  onGuide,
  onClose,
}: Props) {
  const [shown, setShown] = useState(PAGE);
  const facingDeg = useCoarseHeading(headingDeg, inSteps);

  function whereabouts(
    sight: Sight<Post>,
    distanceOf: (metres: number) => string,
  ) {
    const way = hasCompass
      ? `${clockHour(sight.bearingDeg, facingDeg)} o'clock`
      : compassPoint(sight.bearingDeg);
    return here.includes(sight)
      ? "You're here"
      : `${distanceOf(sight.metres)}, ${way}`;
  }

  return (
    <Sheet title="Posts around you" onClose={onClose}>
      {sights.slice(0, shown).map(sight => {
        const { post } = sight;
        return (
          <View key={post.id} style={layout.row}>
            <Touch
              label={`${post.title}, ${whereabouts(sight, spokenDistance)}`}
              onPress={() => onOpen(post)}
              style={[layout.wideRow, styles.post]}
            >
              <KindDisc {...sectionKinds[post.section]} />
              <View style={layout.fill}>
                <Txt variant="strong">{post.title}</Txt>
                <Txt variant="small" tone="quiet">
                  {whereabouts(sight, formatDistance)}
                </Txt>
              </View>
            </Touch>
            <Touch
              label={`Guide me to ${post.title}`}
              onPress={() => onGuide(post)}
              style={styles.guide}
            >
              <Icon name="near-me" tone="brandText" size={22} />
              <Txt
                variant="caption"
                tone="brandText"
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
              >
                Guide me
              </Txt>
            </Touch>
          </View>
        );
      })}
      {sights.length > shown && (
        <Button
          variant="outlined"
          label="Show more"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {hasCompass && (
        <Txt variant="small" tone="quiet">
          12 o'clock is straight ahead. If the labels are off their places, drag
          them sideways into line.
        </Txt>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  post: { flex: 1, minHeight: TARGET },
  guide: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
