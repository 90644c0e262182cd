import { formatDistance, type Media, type Post } from '@park-guide/core';
import { StyleSheet, View } from 'react-native';
import { useDistanceTo } from '../../hooks/useDistanceTo';
import { useGo } from '../../navigation/useGo';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { Card, Txt } from '../common';
import { Picture } from '../gallery/Picture';

export function PostTile({
  post,
  cover,
}: {
  post: Post;
  cover: Media | undefined;
}) {
  const go = useGo();
  const distance = formatDistance(useDistanceTo()(post));
  return (
    <Card
      flush
      label={`${post.title}, ${distance}`}
      onPress={() => go('PostDetail', { id: post.id })}
    >
      {cover && <Picture media={cover} size="thumb" style={styles.cover} />}
      <View style={styles.words}>
        <View style={layout.row}>
          <Txt variant="strong" style={layout.fill}>
            {post.title}
          </Txt>
          <Txt variant="label" tone="brandText">
            {distance}
          </Txt>
        </View>
        {post.body ? (
          <Txt variant="small" tone="quiet" numberOfLines={2}>
            {post.body}
          </Txt>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.2 },
  words: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: 12 },
});
