import type { Media } from '@park-guide/core';
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { IconButton, Txt } from '../common';
import { Filmstrip } from './Filmstrip';
import { Pager } from './Pager';
import { Picture } from './Picture';
import { describeSlide, placeOf } from './slides';
import { Viewer } from './Viewer';

/** Pictures to swipe through, as wide as their parent. Nothing shows without any. */
export function Gallery({ items }: { items: readonly Media[] }) {
  const styles = useStyles();
  // By id, so that a refresh that adds or removes others leaves the picture in view.
  const [shownId, setShownId] = useState<string>();
  const [fullScreen, setFullScreen] = useState(false);
  if (!items.length) {
    return null;
  }
  const index = Math.max(
    0,
    items.findIndex(({ id }) => id === shownId),
  );
  const onIndex = (next: number) => setShownId(items[next].id);
  const enlarge = () => setFullScreen(true);

  return (
    <View style={styles.gallery}>
      <View style={styles.frame}>
        <Pager
          count={items.length}
          index={index}
          onIndex={onIndex}
          onTap={enlarge}
          renderPage={page => (
            <Picture
              media={items[page]}
              size={page <= index ? 'full' : 'thumb'}
              label={describeSlide(items, page)}
              style={layout.fill}
            />
          )}
        />
        {items.length > 1 && (
          <View style={styles.count}>
            <Txt variant="caption" tone="onStage" aria-live="polite">
              {placeOf(items, index)}
            </Txt>
          </View>
        )}
        <IconButton
          floating
          icon="fullscreen"
          label="Full screen"
          onPress={enlarge}
          style={styles.enlarge}
        />
      </View>
      {items.length > 1 && (
        <Filmstrip items={items} index={index} onIndex={onIndex} />
      )}
      {fullScreen && (
        <Viewer
          items={items}
          index={index}
          onIndex={onIndex}
          onClose={() => setFullScreen(false)}
        />
      )}
    </View>
  );
}

const useStyles = themed(palette => ({
  gallery: { gap: space.sm },
  frame: { aspectRatio: 3 / 2, borderRadius: radius.card, overflow: 'hidden' },
  count: {
    position: 'absolute',
    left: 12,
    bottom: 12,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: palette.stage,
    pointerEvents: 'none',
  },
  enlarge: { position: 'absolute', right: space.sm, bottom: space.sm },
}));
