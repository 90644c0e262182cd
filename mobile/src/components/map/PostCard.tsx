import type { Post, Walk } from '@park-guide/core';
import { StyleSheet, View } from 'react-native';
import { sectionKinds } from '../../config/kinds';
import { openDirections } from '../../device/links';
import { useGo } from '../../navigation/useGo';
import { layout } from '../../styles/layout';
import { Button, IconButton } from '../common';
import { HowFar } from './HowFar';
import { PlaceCard } from './PlaceCard';

interface Props {
  post: Post;
  walk: Walk | undefined;
  onClose(): void;
}

export function PostCard({ post, walk, onClose }: Props) {
  const go = useGo();
  const kind = sectionKinds[post.section];
  return (
    <PlaceCard
      name={post.title}
      kind={kind}
      detail={kind.label}
      onClose={onClose}
    >
      <HowFar place={post} walk={walk} />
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
