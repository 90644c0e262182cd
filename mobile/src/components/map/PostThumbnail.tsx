import type { Media, Post } from '@park-guide/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sectionKinds } from '../../config/kinds';
import { radius } from '../../styles/theme';
import { Icon } from '../common';
import { Picture } from '../gallery/Picture';

/** In text-size dp. On a narrower screen the words beside it need its room. */
const SHOWN_FROM_WIDTH = 260;

/** A post's cover, or else its section's icon. */
export function PostThumbnail({
  post,
  cover,
}: {
  post: Post;
  cover: Media | undefined;
}) {
  const { width, fontScale } = useWindowDimensions();
  const { icon, color } = sectionKinds[post.section];
  if (width / fontScale < SHOWN_FROM_WIDTH) {
    return null;
  }
  return cover ? (
    <Picture media={cover} size="thumb" style={styles.square} />
  ) : (
    <View style={[styles.square, { backgroundColor: color }]}>
      <Icon name={icon} size={28} tone="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
