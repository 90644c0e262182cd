import {
  clockHour,
  compassPoint,
  type Post,
  type Sight,
} from '@park-guide/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCoarseAngle, type Angle } from '../../hooks/useCoarseAngle';
import { layout } from '../../styles/layout';
import { TARGET } from '../../styles/theme';
import { Button, Icon, Sheet, Touch, Txt } from '../common';
import { MAX_TEXT_SCALE } from './labelSizes';
import { SightRow } from './SightRow';

interface Props {
  sights: Sight<Post>[];
  here: Sight<Post>[];
  /** Null when there is no compass. */
  headingDeg: Angle | null;
  onOpen(post: Post): void;
  onGuide(post: Post): void;
  onClose(): void;
}

const PAGE = 30;

/** The labels in words, for screen readers, crowds and phones with no compass. */
export function SightList({
  sights,
  here,
  headingDeg,
  onOpen,
  onGuide,
  onClose,
}: Props) {
  const [shown, setShown] = useState(PAGE);
  const facingDeg = useCoarseAngle(headingDeg);
  const wayTo = ({ bearingDeg }: Sight) =>
    facingDeg === null
      ? compassPoint(bearingDeg)
      : `${clockHour(bearingDeg, facingDeg)} o'clock`;

  return (
    <Sheet title="Posts around you" onClose={onClose}>
      {sights.slice(0, shown).map(sight => {
        const { post } = sight;
        return (
          <View key={post.id} style={layout.row}>
            <SightRow
              sight={sight}
              way={wayTo(sight)}
              reached={here.includes(sight)}
              onOpen={onOpen}
            />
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
      {headingDeg && (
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
