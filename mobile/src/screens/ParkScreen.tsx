import { compareNames, SECTIONS, type Section } from '@park-guide/core';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ContentList,
  CreateFirstButton,
  Notice,
  Pill,
  PillRow,
  Screen,
} from '../components/common';
import { PostTile } from '../components/park/PostTile';
import { ProgrammeCard } from '../components/performances/ProgrammeCard';
import { sectionKinds } from '../config/kinds';
import { useList } from '../lib/lists';
import { useMediaIndex } from '../lib/media';
import { space } from '../styles/theme';

const PARK_SECTIONS = SECTIONS.filter(section => section !== 'hub');

export function ParkScreen() {
  const posts = useList('posts');
  const { coverOf } = useMediaIndex();
  const [only, setOnly] = useState<Section>();

  const rows = useMemo(
    () =>
      (only ? [only] : PARK_SECTIONS).flatMap(section =>
        posts.rows
          .filter(post => post.section === section)
          .sort((a, b) => compareNames(a.title, b.title)),
      ),
    [posts.rows, only],
  );
  const preset = only && { section: only };

  return (
    <Screen title="Park">
      <PillRow label="Sections" role="radiogroup">
        <Pill
          role="radio"
          label="All"
          on={!only}
          onPress={() => setOnly(undefined)}
        />
        {PARK_SECTIONS.map(section => (
          <Pill
            key={section}
            role="radio"
            label={sectionKinds[section].label}
            on={section === only}
            onPress={() => setOnly(section)}
          />
        ))}
      </PillRow>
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
