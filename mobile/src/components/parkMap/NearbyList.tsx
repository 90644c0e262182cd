import { compareNames, type Post, type Section } from '@park-guide/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePosition } from '../../context/PositionContext';
import { useHeading } from '../../hooks/useHeading';
import { useIsShowing } from '../../hooks/useIsShowing';
import { useListHold } from '../../hooks/useListHold';
import { useNearestFirst } from '../../hooks/useNearestFirst';
import { useWalks } from '../../hooks/useWalks';
import type { List } from '../../lib/lists';
import { useMediaIndex } from '../../lib/media';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { Button, ContentList, Notice } from '../common';
import { NearbyRow } from './NearbyRow';
import { RowActions } from './RowActions';

interface Props {
  posts: List<Post>;
  section: Section | null;
  selectedId: string | null;
  onShowAll(): void;
  onShowOnMap(id: string): void;
}

const NONE: Post[] = [];

export const inSection = (posts: readonly Post[], section: Section | null) =>
  section ? posts.filter(post => post.section === section) : posts;

export function NearbyList({
  posts,
  section,
  selectedId,
  onShowAll,
  onShowOnMap,
}: Props) {
  const { fix } = usePosition();
  const { held, beingRead, touchHandlers, scrollHandlers } = useListHold();
  const byName = useMemo(
    () => [...posts.rows].sort((a, b) => compareNames(a.title, b.title)),
    [posts.rows],
  );
  const { ordered, outdated, sortAgain } = useNearestFirst(byName, fix, held);
  const rows = useMemo(() => inSection(ordered, section), [ordered, section]);
  const showing = useIsShowing();
  const walks = useWalks(showing ? posts.rows : NONE);
  // Rows come and go; the compass should not restart with them.
  useHeading(showing && fix !== null);
  const media = useMediaIndex();
  const [actingOn, actOn] = useState<Post | null>(null);

  return (
    <>
      <View style={layout.fill} {...touchHandlers}>
        <ContentList
          key={section}
          testID="nearby-list"
          list={posts}
          rows={rows}
          windowSize={7}
          {...scrollHandlers}
          renderRow={post => (
            <NearbyRow
              post={post}
              cover={media.coverOf(post)}
              walk={walks.get(post.id)}
              selected={post.id === selectedId}
              onActions={actOn}
            />
          )}
          noMatch={
            <Notice icon="filter-alt-off" title="No posts in this section">
              <Button
                label="Show all posts"
                variant="outlined"
                onPress={onShowAll}
              />
            </Notice>
          }
        />
      </View>
      {beingRead && outdated && (
        <Button
          label="Sort again"
          icon="sort"
          onPress={sortAgain}
          style={styles.sort}
        />
      )}
      {actingOn && (
        <RowActions
          post={actingOn}
          onShowOnMap={onShowOnMap}
          onClose={() => actOn(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ sort: { margin: space.sm } });
