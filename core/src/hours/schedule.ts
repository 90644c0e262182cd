export const DAY_MIN = 1440;
export const ALL_WEEK = [0, 1, 2, 3, 4, 5, 6];

/** Minutes after the day's midnight. A night ends above 1440. */
export type Span = readonly [start: number, end: number];

/** `MMDD`, `YYYYMMDD`, or a number of days after Easter Sunday. */
export type DatePoint = number | { afterEaster: number };

export type Selector =
  /** 0 is Monday. */
  | { kind: 'weekdays'; weekdays: number[] }
  /** 1 is the month's first such weekday, and -1 its last. */
  | { kind: 'nth'; weekday: number; nths: number[] }
  | { kind: 'holiday'; shift: number }
  /** A `date` is a few named days, which outrank holidays; a `season` does not. */
  | { kind: 'date' | 'season'; from: DatePoint; to: DatePoint }
  | { kind: 'weeks'; from: number; to: number };

/** The days that match some selector of every group: `Mar,Oct Sa,Su` is two groups. */
export type Days = Selector[][];

export interface Rule {
  days: Days;
  except: Days[];
  /** `close` with no spans closes the whole day; `until` moves only the closing time. */
  effect: 'set' | 'add' | 'until' | 'close';
  spans: Span[];
  /** In OpenStreetMap's notation the later rule wins; in English, the more particular. */
  byOrder: boolean;
  reason: string;
}

export interface Schedule {
  rules: Rule[];
}

export const spansOverlap = (a: readonly Span[], b: readonly Span[]) =>
  a.some(([start, end]) => b.some(other => other[0] < end && start < other[1]));

/** In time order, with spans that touch made one. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const span of [...spans].sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1];
    if (last && span[0] <= last[1]) {
      merged[merged.length - 1] = [last[0], Math.max(last[1], span[1])];
    } else {
      merged.push(span);
    }
  }
  return merged;
}

export const cutSpan = (spans: readonly Span[], cut: Span): Span[] =>
  spans
    .flatMap<Span>(([start, end]) => [
      [start, Math.min(end, cut[0])],
      [Math.max(start, cut[1]), end],
    ])
    .filter(([start, end]) => start < end);
