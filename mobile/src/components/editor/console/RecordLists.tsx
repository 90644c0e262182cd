import type { Resource } from '@park-guide/core';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useDrafts } from '../../../lib/writes';
import { useGo } from '../../../navigation/useGo';
import { layout } from '../../../styles/layout';
import { space } from '../../../styles/theme';
import {
  Button,
  ListNotice,
  Notice,
  SearchField,
  StaleBanner,
} from '../../common';
import type { Summary } from '../summaries';
import { RecordRow } from './RecordRow';
import { SectionHeader } from './SectionHeader';
import { useSections, type Section } from './useSections';

const renderRow = ({ item }: { item: Summary }) => <RecordRow summary={item} />;
const renderEmpty = ({
  section: { open, data, list },
}: {
  section: Section;
}) => (open && data.length === 0 ? <ListNotice list={list} /> : null);

function Tools() {
  const go = useGo();
  return (
    <View style={[layout.wrap, styles.band]}>
      <Button
        label="Print markers"
        icon="qr-code-2"
        variant="outlined"
        onPress={() => go('MarkerSheet')}
        style={styles.tool}
      />
      <Button
        label="Holidays"
        icon="event"
        variant="outlined"
        onPress={() => go('Holidays')}
        style={styles.tool}
      />
    </View>
  );
}

/** Every record of the guide, in lists that fold away. */
export function RecordLists() {
  const go = useGo();
  const posts = useDrafts('posts');
  const pull = useMutation({ mutationFn: posts.refresh });
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const [flipped, setFlipped] = useState<Resource[]>();
  const sections = useSections({ search, flipped: flipped ?? [] });

  // An empty guide starts at its first post.
  if (!flipped && posts.state === 'ready') {
    setFlipped(posts.rows.length > 0 ? [] : ['posts']);
  }
  const toggle = (resource: Resource) =>
    setFlipped((were = []) =>
      were.includes(resource)
        ? were.filter(other => other !== resource)
        : [...were, resource],
    );

  return (
    <>
      <View style={styles.band}>
        <SearchField
          label="Search all records"
          value={typed}
          onChangeText={text => {
            setTyped(text);
            setFlipped([]);
          }}
        />
      </View>
      <StaleBanner list={posts} />
      <SectionList<Summary, Section>
        sections={sections}
        renderItem={renderRow}
        renderSectionHeader={({
          section: {
            list: { resource },
            tally,
            open,
          },
        }) => (
          <SectionHeader
            resource={resource}
            tally={tally}
            open={open}
            onToggle={() => toggle(resource)}
            onAdd={() => {
              if (!open) {
                toggle(resource);
              }
              go('RecordForm', { resource });
            }}
          />
        )}
        renderSectionFooter={renderEmpty}
        ListHeaderComponent={search ? null : Tools}
        ListEmptyComponent={
          <Notice
            icon="search-off"
            title="Nothing matches"
            message="Search by name, marker code or “draft”."
          />
        }
        // A section counts as two items, even when it is folded.
        initialNumToRender={24}
        windowSize={7}
        stickySectionHeadersEnabled
        refreshing={pull.isPending}
        onRefresh={() => pull.mutate()}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: space.md, paddingBottom: 12 },
  tool: { flexGrow: 1, paddingHorizontal: space.md },
});
