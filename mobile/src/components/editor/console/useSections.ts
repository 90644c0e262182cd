import { countOf, type Resource } from '@park-guide/core';
import { useMemo } from 'react';
import type { Summary } from '../summaries';
import { inOrder, matching, useSummaries } from '../useSummaries';

interface Filter {
  search: string;
  flipped: readonly Resource[];
}

const NONE: Summary[] = [];

function tallyOf(found: readonly Summary[], searching: boolean) {
  if (searching) {
    return countOf(found.length, 'match', 'matches');
  }
  const drafts = found.filter(({ published }) => !published).length;
  const parts = [
    found.length > drafts && `${found.length - drafts} published`,
    drafts > 0 && countOf(drafts, 'draft'),
  ];
  return parts.filter(Boolean).join(' · ') || 'None yet';
}

function useSection(resource: Resource, { search, flipped }: Filter) {
  const { list, summaries } = useSummaries(resource);
  const searching = search !== '';
  // Sections start folded, and open during a search.
  const open = searching !== flipped.includes(resource);
  const found = useMemo(() => matching(summaries, search), [summaries, search]);
  const data = useMemo(() => (open ? inOrder(found) : NONE), [open, found]);
  const tally = {
    loading: 'Loading…',
    failed: "Can't load",
    ready: tallyOf(found, searching),
  }[list.state];
  return {
    key: resource,
    list,
    open,
    data,
    tally,
    hidden: searching && found.length === 0,
  };
}

export type Section = ReturnType<typeof useSection>;

/** The console's lists. Only an open one is sorted, and only its rows in view are drawn. */
export const useSections = (filter: Filter): Section[] =>
  [
    useSection('posts', filter),
    useSection('exhibitions', filter),
    useSection('performances', filter),
    useSection('buildings', filter),
    useSection('shops', filter),
    useSection('facilities', filter),
    useSection('smart-items', filter),
    useSection('ar-games', filter),
    useSection('media', filter),
  ].filter(({ hidden }) => !hidden);
