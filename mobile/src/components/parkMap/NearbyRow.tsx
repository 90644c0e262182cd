import {
  distanceM,
  formatDistance,
  type Media,
  type Post,
  type Walk,
} from '@park-guide/core';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sectionKinds } from '../../config/kinds';
import { usePosition } from '../../context/PositionContext';
import { useGo } from '../../navigation/useGo';
import { radius, space, TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Card, Icon, IconButton, KindDisc, Touch, Txt } from '../common';
import { Picture } from '../gallery/Picture';
import { HowFar, walkText } from '../map/HowFar';

interface Props {
  post: Post;
  cover: Media | undefined;
  walk: Walk | undefined;
  selected: boolean;
  onActions(post: Post): void;
}

// In text-size dp. Below it the words need the thumbnail's room.
const THUMBNAIL_FROM_WIDTH = 260;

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
  const { width, fontScale } = useWindowDimensions();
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
        {width / fontScale >= THUMBNAIL_FROM_WIDTH && (
          <View style={[styles.thumbnail, { backgroundColor: kind.color }]}>
            {cover ? (
              <Picture media={cover} size="thumb" style={styles.picture} />
            ) : (
              <Icon name={kind.icon} size={28} tone="onAccent" />
            )}
          </View>
        )}
        <View style={styles.words}>
          <Txt variant="strong">{post.title}</Txt>
          <View style={styles.section}>
            <KindDisc icon={kind.icon} color={kind.color} size={18} />
            <Txt variant="small" tone="quiet">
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
  thumbnail: {
    width: '24%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  picture: { width: '100%', height: '100%' },
  words: { flex: 1, gap: 2 },
  section: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  ways: { height: 'auto', minHeight: TARGET },
}));
