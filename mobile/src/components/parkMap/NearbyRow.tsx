import {
  distanceM,
  formatDistance,
  type Media,
  type Post,
  type Walk,
} from '@park-guide/core';
import { memo } from 'react';
import { View } from 'react-native';
import { sectionKinds } from '../../config/kinds';
import { usePosition } from '../../context/PositionContext';
import { useGo } from '../../navigation/useGo';
import { space, TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Card, IconButton, KindDisc, Touch, Txt } from '../common';
import { HowFar, walkText } from '../map/HowFar';
import { PostThumbnail } from '../map/PostThumbnail';

interface Props {
  post: Post;
  cover: Media | undefined;
  walk: Walk | undefined;
  selected: boolean;
  onActions(post: Post): void;
}

export const NearbyRow = memo(function Row({
  post,
  cover,
  walk,
  selected,
  onActions,
}: Props) {
  const styles = useStyles();
  const go = useGo();
  const { fix } = usePosition();
  const kind = sectionKinds[post.section];
  const spoken = [
    post.title,
    kind.label,
    fix && formatDistance(distanceM(fix, post)),
    walk && walkText(walk),
    selected && 'selected on the map',
  ];

  return (
    <Card flush style={[styles.card, selected && styles.selected]}>
      <Touch
        testID="nearby-row"
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => go('PostDetail', { id: post.id })}
        style={styles.main}
      >
        <PostThumbnail post={post} cover={cover} />
        <View style={styles.words}>
          <Txt variant="strong">{post.title}</Txt>
          <View style={styles.section}>
            <KindDisc icon={kind.icon} color={kind.color} size={18} />
            <Txt variant="small" tone="quiet" style={styles.sectionName}>
              {kind.label}
            </Txt>
          </View>
          <HowFar place={post} walk={walk} />
        </View>
      </Touch>
      <IconButton
        icon="directions"
        tone="brandText"
        label={`Ways to ${post.title}`}
        onPress={() => onActions(post)}
        style={styles.ways}
      />
    </Card>
  );
});

const useStyles = themed(palette => ({
  card: { flexDirection: 'row' },
  selected: {
    borderColor: palette.brandText,
    backgroundColor: palette.brandTint,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    paddingRight: 0,
  },
  words: { flex: 1, gap: 2 },
  section: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  sectionName: { flexShrink: 1, minWidth: 0 },
  ways: { height: 'auto', minHeight: TARGET },
}));
