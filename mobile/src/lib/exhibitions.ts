import {
  describeStatus,
  matchesSearch,
  parseHours,
  type Exhibition,
  type ExhibitionKind,
  type LiveContext,
  type Park,
  type Schedule,
  type StatusLine,
} from '@park-guide/core';

export type VenueHours = Pick<
  Exhibition,
  'hours' | 'closedDays' | 'exceptions' | 'lastEntryMin'
>;

const schedules = new WeakMap<VenueHours, Schedule | null>();

/** Read once for each version of a record, not at every tick. */
export function scheduleOf(venue: VenueHours): Schedule | null {
  if (!schedules.has(venue)) {
    schedules.set(venue, parseHours(venue.hours, venue.closedDays));
  }
  return schedules.get(venue) ?? null;
}

export const contextOf = (
  { exceptions, lastEntryMin }: VenueHours,
  { holidays, offsets }: Park,
): LiveContext => ({ exceptions, lastEntryMin, holidays, offsets });

export const statusOf = (
  venue: VenueHours,
  park: Park | undefined,
  nowMs: number,
) =>
  park
    ? describeStatus(scheduleOf(venue), nowMs, contextOf(venue, park))
    : null;

export interface VenueFilter {
  search: string;
  openNow: boolean;
  stepFree: boolean;
  /** None means all. */
  kinds: readonly ExhibitionKind[];
}

export const NO_FILTER: VenueFilter = {
  search: '',
  openNow: false,
  stepFree: false,
  kinds: [],
};

/** What is not known about a venue never counts as a yes. */
export const passes = (
  filter: VenueFilter,
  venue: Exhibition,
  status: StatusLine | null,
) =>
  (!filter.openNow || status?.canEnter === true) &&
  (!filter.stepFree || venue.wheelchair === 'yes') &&
  (!filter.kinds.length || filter.kinds.some(kind => kind === venue.kind)) &&
  matchesSearch(venue.name, filter.search);
