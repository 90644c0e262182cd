import { compareNames, countOf } from '@park-guide/core';
import { useMemo, useState } from 'react';
import {
  Body,
  Button,
  ListNotice,
  Screen,
  StaleBanner,
  Txt,
} from '../components/common';
import { EditorGate } from '../components/editor/EditorGate';
import { Toggle } from '../components/editor/Toggle';
import { MarkerCard } from '../components/markers/MarkerCard';
import { PER_PAGE, PRINTED } from '../components/markers/sheetPdf';
import { useSheetPress } from '../components/markers/useSheetPress';
import { useDrafts } from '../lib/writes';

const TITLE = 'Print markers';

function SheetMaker() {
  const list = useDrafts('posts');
  const { card, progress, start, stop } = useSheetPress();
  const [withDrafts, setWithDrafts] = useState(true);
  const all = useMemo(
    () => [...list.rows].sort((a, b) => compareNames(a.title, b.title)),
    [list.rows],
  );
  const published = all.filter(post => post.published);
  const mixed = published.length > 0 && published.length < all.length;
  const posts = mixed && !withDrafts ? published : all;

  if (all.length === 0) {
    return <ListNotice list={list} />;
  }
  return (
    <>
      <StaleBanner list={list} />
      <MarkerCard ref={card} post={progress?.post ?? posts[0]} />
      <Txt variant="heading" role="status" centred>
        {progress
          ? `Drawing ${progress.done + 1} of ${progress.total}…`
          : `${countOf(posts.length, 'marker')} on ${countOf(Math.ceil(posts.length / PER_PAGE), 'page')}`}
      </Txt>
      <Txt tone="quiet" centred>
        {`An A4 PDF with each marker at ${PRINTED.width / 10} × ${PRINTED.height / 10} cm. The codes stay as they are.`}
      </Txt>
      {mixed && (
        <Toggle
          label="Include drafts"
          on={withDrafts}
          disabled={progress !== null}
          onChange={setWithDrafts}
        >
          <Txt variant="strong">Include drafts</Txt>
        </Toggle>
      )}
      {progress ? (
        <Button label="Stop" variant="outlined" onPress={stop} />
      ) : (
        <Button
          label="Share as PDF"
          icon="share"
          onPress={() => start(posts)}
        />
      )}
    </>
  );
}

export function MarkerSheetScreen() {
  return (
    <EditorGate title={TITLE}>
      {() => (
        <Screen title={TITLE} exit="close">
          <Body>
            <SheetMaker />
          </Body>
        </Screen>
      )}
    </EditorGate>
  );
}
