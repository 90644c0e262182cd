import { compareNames, SECTIONS, type Section } from '@park-guide/core';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ContentList,
  CreateFirstButton,
  Notice,
  Screen,
} from '../components/common';
import { PostTile } from '../components/park/PostTile';
import { SectionPills } from '../components/park/SectionPills';
import { ProgrammeCard } from '../components/performances/ProgrammeCard';
import { sectionKinds } from '../config/kinds';
import { useList } from '../lib/lists';
import { useMediaIndex } from '../lib/media';
import { space } from '../styles/theme';

const PARK_SECTIONS = SECTIONS.filter(section => section !== 'hub');

export function ParkScreen() {
  const posts = useList('posts');
  const { coverOf } = useMediaIndex();
  const [only, setOnly] = useState<Section | null>(null);

  const rows = useMemo(
    () =>
      (only ? [only] : PARK_SECTIONS).flatMap(section =>
        posts.rows
          .filter(post => post.section === section)
          .sort((a, b) => compareNames(a.title, b.title)),
      ),
    [posts.rows, only],
  );
  const preset = only ? { section: only } : undefined;

  return (
    <Screen title="Park">
      <SectionPills
        label="Sections"
        sections={PARK_SECTIONS}
        value={only}
        onChange={setOnly}
      />
      <ContentList
        key={only}
        list={posts}
        rows={rows}
        preset={preset}
        ListHeaderComponent={
          !only || only === 'performance' ? ProgrammeCard : undefined
        }
        ListHeaderComponentStyle={styles.programme}
        headingOf={post => sectionKinds[post.section].label}
        noMatch={
          <Notice
            icon="park"
            title="No posts yet"
            message="Try another section, or the Map tab."
          >
            <CreateFirstButton resource="posts" preset={preset} />
          </Notice>
        }
        renderRow={post => <PostTile post={post} cover={coverOf(post)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  programme: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
