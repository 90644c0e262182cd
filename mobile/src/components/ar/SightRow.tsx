import {
  formatDistance,
  spokenDistance,
  type Post,
  type Sight,
} from '@park-guide/core';
import { StyleSheet, View } from 'react-native';
import { sectionKinds } from '../../config/kinds';
import { layout } from '../../styles/layout';
import { TARGET } from '../../styles/theme';
import { KindDisc, Touch, Txt } from '../common';

interface Props {
  sight: Sight<Post>;
  /** "2 o'clock" or "north-east". */
  way: string;
  reached: boolean;
  onOpen(post: Post): void;
}

/** A label in words: "Fish area, 120 metres, 2 o'clock". */
export function SightRow({
  sight: { post, metres },
  way,
  reached,
  onOpen,
}: Props) {
  const whereabouts = (distance: string) =>
    reached ? "You're here" : `${distance}, ${way}`;
  return (
    <Touch
      label={`${post.title}, ${whereabouts(spokenDistance(metres))}`}
      onPress={() => onOpen(post)}
      style={[layout.row, styles.post]}
    >
      <KindDisc {...sectionKinds[post.section]} />
      <View style={layout.fill}>
        <Txt variant="strong">{post.title}</Txt>
        <Txt variant="small" tone="quiet">
          {whereabouts(formatDistance(metres))}
        </Txt>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  post: { flexGrow: 1, flexShrink: 1, minHeight: TARGET, gap: 12 },
});
