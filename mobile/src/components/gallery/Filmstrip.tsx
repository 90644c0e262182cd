import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { layout } from '../../styles/layout';
import { radius, TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { IconButton, Touch } from '../common';
import { Picture } from './Picture';
import { placeOf, stepped, type Slides } from './slides';

const THUMB_WIDTH = 64;

export function Filmstrip({ items, index, onIndex }: Slides) {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  useEffect(() => {
    strip.current?.scrollTo({
      x: Math.max(0, index - 1) * THUMB_WIDTH,
      animated,
    });
  }, [index, animated]);

  return (
    <View style={styles.row}>
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
        {items.map((media, each) => (
          <Touch
            key={media.id}
            label={`Show picture ${placeOf(items, each)}`}
            onPress={() => onIndex(each)}
            style={[styles.thumb, each === index && styles.current]}
          >
            <Picture
              media={media}
              size="thumb"
              style={[layout.fill, styles.picture]}
            />
          </Touch>
        ))}
      </ScrollView>
      <IconButton
        icon="chevron-left"
        label="Previous picture"
        onPress={() => onIndex(stepped(items, index, -1))}
      />
      <IconButton
        icon="chevron-right"
        label="Next picture"
        onPress={() => onIndex(stepped(items, index, 1))}
      />
    </View>
  );
}

const useStyles = themed(palette => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  thumb: {
    width: THUMB_WIDTH,
    height: TARGET + 4,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: palette.page,
  },
  current: { borderColor: palette.brandText },
  picture: { borderRadius: radius.field - 4 },
}));
