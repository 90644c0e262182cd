import { wrap180 } from '../geo';
import { FIELD_OF_VIEW_DEG, LABEL_MARGIN } from './projection';
import type { Landmark, Sight } from './sights';

/** A place on the ring of labels round the visitor: one post by name, or "+N". */
export interface Slot<P extends Landmark = Landmark> {
  kind: 'label' | 'crowd';
  /** Nearest first. A label has one. */
  sights: Sight<P>[];
  bearingDeg: number;
  /** 0 is next to the horizon. */
  row: number;
  width: number;
}

/** In dp. No label may be narrower than a crowd. */
export interface RingSpace<P extends Landmark> {
  viewWidth: number;
  rows: number;
  crowdWidth: number;
  widthOf(sight: Sight<P>): number;
}

/** Joining a row takes more room than staying in it, so noise evicts nobody. */
const GAP_TO_STAY = 2;
const GAP_TO_JOIN = 14;

type Span = Pick<Slot, 'bearingDeg' | 'width'>;

const degreesApart = (a: Span, b: Span) =>
  Math.abs(wrap180(a.bearingDeg - b.bearingDeg));

/** Whether two in one row could touch at any heading, slid as `labelLeft` slides them. */
function collide(a: Span, b: Span, gap: number, viewWidth: number): boolean {
  const both = a.width + b.width + gap;
  const fitAbreast = both + 2 * LABEL_MARGIN <= viewWidth;
  const needed = fitAbreast
    ? both - Math.min(a.width, b.width) / 2
    : Math.min(both, viewWidth + gap);
  return (degreesApart(a, b) / FIELD_OF_VIEW_DEG) * viewWidth < needed;
}

/** Gathers what no other row had room for. One left by itself keeps its name if that fits. */
function foldTopRow<P extends Landmark>(
  labels: Slot<P>[],
  { viewWidth, rows, crowdWidth, widthOf }: RingSpace<P>,
): Slot<P>[] {
  const crowds: Slot<P>[] = [];
  for (const label of labels) {
    const own: Slot<P> = {
      ...label,
      kind: 'crowd',
      row: rows - 1,
      width: crowdWidth,
    };
    const [closest] = crowds
      .filter(crowd => collide(crowd, own, GAP_TO_JOIN, viewWidth))
      .sort((a, b) => degreesApart(a, own) - degreesApart(b, own));
    if (closest) {
      closest.sights.push(...own.sights);
    } else {
      crowds.push(own);
    }
  }
  for (const lone of crowds.filter(({ sights }) => sights.length === 1)) {
    const named = { ...lone, kind: 'label', width: widthOf(lone.sights[0]) };
    if (
      !crowds.some(
        other =>
          other !== lone && collide(other, named, GAP_TO_JOIN, viewWidth),
      )
    ) {
      Object.assign(lone, named);
    }
  }
  return crowds;
}

/**
 * Gives each sight (nearest first) a row on a ring all the way round the visitor.
 * The heading plays no part: turning only slides the ring past the view, so it can
 * neither make labels overlap nor change their rows. Labels in `before` keep their
 * rows while they fit.
 */
export function layOutRing<P extends Landmark>(
  sights: readonly Sight<P>[],
  space: RingSpace<P>,
  before: readonly Slot[] = [],
): Slot<P>[] {
  const rows = Array.from({ length: space.rows - 1 }, (): Slot<P>[] => []);
  const seat = (label: Slot<P>, row: number, gap: number) => {
    const free = rows[row]?.every(
      other => !collide(other, label, gap, space.viewWidth),
    );
    if (free) {
      rows[row].push({ ...label, row });
    }
    return free;
  };

  const rowsBefore = new Map(
    before.map(slot => [slot.sights[0].post.id, slot.row]),
  );
  const unseated = sights
    .map((sight): Slot<P> => ({
      kind: 'label',
      sights: [sight],
      bearingDeg: sight.bearingDeg,
      row: rowsBefore.get(sight.post.id) ?? -1,
      width: space.widthOf(sight),
    }))
    .filter(label => !seat(label, label.row, GAP_TO_STAY))
    .filter(label => !rows.some((_, row) => seat(label, row, GAP_TO_JOIN)));

  return [...rows.flat(), ...foldTopRow(unseated, space)].sort(
    (a, b) => a.sights[0].metres - b.sights[0].metres,
  );
}
