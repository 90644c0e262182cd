import type { Post, Walk } from '@park-guide/core';
import { StyleSheet, View } from 'react-native';
import { sectionKinds } from '../../config/kinds';
import { openDirections } from '../../device/links';
import { useMediaIndex } from '../../lib/media';
import { useGo } from '../../navigation/useGo';
import { layout } from '../../styles/layout';
import { Button, IconButton } from '../common';
import { PlaceCard } from './PlaceCard';
import { PostThumbnail } from './PostThumbnail';

interface Props {
  post: Post;
  walk: Walk | undefined;
  onClose(): void;
}

export function PostCard({ post, walk, onClose }: Props) {
  const go = useGo();
  const cover = useMediaIndex().coverOf(post);
  return (
    <PlaceCard
      name={post.title}
      emblem={<PostThumbnail post={post} cover={cover} />}
      place={post}
      walk={walk}
      detail={sectionKinds[post.section].label}
      onClose={onClose}
    >
      <View style={layout.wrap}>
        <Button
          label="Details"
          style={styles.action}
          onPress={() => go('PostDetail', { id: post.id })}
        />
        <Button
          label="Guide me"
          variant="outlined"
          style={styles.action}
          onPress={() => go('ArScan', { guideTo: post.id })}
        />
        <IconButton
          floating
          icon="directions"
          tone="brandText"
          label="Directions"
          onPress={() => openDirections(post, post.title)}
        />
      </View>
    </PlaceCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: 12 },
});
