import type { Post } from '@park-guide/core';
import { StyleSheet, View } from 'react-native';
import {
  Body,
  Button,
  KindDisc,
  RecordScreen,
  Txt,
} from '../components/common';
import { Gallery } from '../components/gallery/Gallery';
import { HowFar } from '../components/map/HowFar';
import { Activities } from '../components/post/Activities';
import { VideoPlayer } from '../components/post/VideoPlayer';
import { sectionKinds } from '../config/kinds';
import { useWalkTo } from '../hooks/useWalks';
import { useList } from '../lib/lists';
import { useMediaIndex } from '../lib/media';
import type { ScreenProps } from '../navigation/routes';
import { useGo } from '../navigation/useGo';
import { layout } from '../styles/layout';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>) {
  return (
    <RecordScreen
      list={useList('posts')}
      id={route.params.id}
      titleOf={post => post.title}
    >
      {post => <PostBody key={post.id} post={post} />}
    </RecordScreen>
  );
}

function PostBody({ post }: { post: Post }) {
  const go = useGo();
  const media = useMediaIndex();
  const { walk } = useWalkTo(post);
  const section = sectionKinds[post.section];
  const videos = media.of(post.id).filter(({ kind }) => kind === 'video');

  return (
    <Body>
      <Gallery items={media.picturesOf(post)} />
      <View style={[layout.wrap, styles.facts]}>
        <View style={layout.row}>
          <KindDisc icon={section.icon} color={section.color} size={28} />
          <Txt variant="label">{section.label}</Txt>
        </View>
        <HowFar place={post} walk={walk} />
      </View>
      <View style={layout.wrap}>
        <Button
          label="Guide me"
          icon="explore"
          style={styles.way}
          onPress={() => go('ArScan', { guideTo: post.id })}
        />
        <Button
          label="Show on map"
          icon="map"
          variant="outlined"
          style={styles.way}
          onPress={() => go('ParkMap', { focus: post.id })}
        />
      </View>
      <Activities post={post} />
      {post.body ? <Txt selectable>{post.body}</Txt> : null}
      {videos.map(video => (
        <VideoPlayer
          key={video.id}
          video={video}
          poster={media.coverOf(post)}
        />
      ))}
    </Body>
  );
}

const styles = StyleSheet.create({
  facts: { justifyContent: 'space-between' },
  way: { flexGrow: 1 },
});
