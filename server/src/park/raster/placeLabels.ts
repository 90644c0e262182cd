import { RAD_PER_DEG } from '@park-guide/core';
import type { Frame, Point } from '../tiles/grid';
import type { NameKind } from '../tiles/kinds';
import type { NameSpot } from '../tiles/names';
import { cornersOf, overlap, type Box } from './boxes';
import { wrapName } from './wrapName';

export const LINE_HEIGHT = 1.2;
const MARGIN_DP = 3;
const WIDEST_LINE_EM = 8.5;
/** The same name is not written twice within this distance. */
const REPEAT_DP = 280;

/** A name shows once its feature is `fromDp` across. A lower `rank` is placed first. */
const RULES: Record<
  NameKind,
  { rank: number; fontDp: number; fromDp: number; growDp?: number }
> = {
  water: { rank: 1, fontDp: 12, fromDp: 36, growDp: 6 },
  park: { rank: 2, fontDp: 11, fromDp: 40, growDp: 4 },
  landmark: { rank: 2, fontDp: 11, fromDp: 15, growDp: 3 },
  river: { rank: 3, fontDp: 12, fromDp: 1 },
  road: { rank: 3, fontDp: 11, fromDp: 1 },
  district: { rank: 4, fontDp: 13, fromDp: 1 },
  square: { rank: 5, fontDp: 10.5, fromDp: 40 },
  street: { rank: 6, fontDp: 10.5, fromDp: 1 },
};
/** Closer in than this, streets are named; further out, districts. */
const STREET_SCALE_M_PER_DP = 2;
/** Further out than this, a name beside a building would seem to be its neighbour's. */
const CROWDED_M_PER_DP = 3;

export interface Label extends Box {
  name: string;
  kind: NameKind;
  lines: string[];
  fontDp: number;
}

export type MeasureText = (
  text: string,
  kind: NameKind,
  fontDp: number,
) => number;

/** The ways to write one name, best first. */
function optionsFor(
  spot: NameSpot & Point,
  metresPerDp: number,
  measure: MeasureText,
): Label[] {
  const { name, kind } = spot;
  const { fromDp, growDp = 0, ...rule } = RULES[kind];
  const sizeDp = spot.sizeM / metresPerDp;
  const hidden = metresPerDp < STREET_SCALE_M_PER_DP ? 'district' : 'street';
  if (kind === hidden || sizeDp < fromDp) {
    return [];
  }

  const fontDp = rule.fontDp + Math.round(growDp * Math.min(1, sizeDp / 400));
  const widthOf = (text: string) => measure(text, kind, fontDp);
  const alongLine = ['river', 'road', 'street'].includes(kind);
  const lines = alongLine
    ? [name]
    : wrapName(name, fontDp * WIDEST_LINE_EM, widthOf);
  const width = Math.max(...lines.map(widthOf)) + 2 * MARGIN_DP;
  const height = lines.length * fontDp * LINE_HEIGHT + 2 * MARGIN_DP;
  const angle = spot.angleDeg * RAD_PER_DEG;
  const movedBy = (dx: number, dy: number) => ({
    name,
    kind,
    lines,
    fontDp,
    width,
    height,
    angle,
    x: spot.x + dx,
    y: spot.y + dy,
  });

  if (alongLine) {
    const slack = (sizeDp - width) / 2;
    return (slack < 0 ? [] : [0, -0.5, 0.5, -1, 1]).map(share =>
      movedBy(share * slack * Math.cos(angle), share * slack * Math.sin(angle)),
    );
  }
  const step = Math.min(height, sizeDp / 3);
  const across = [
    movedBy(0, 0),
    movedBy(0, step),
    movedBy(0, -step),
    movedBy(step, 0),
    movedBy(-step, 0),
  ];
  // A building that its name would hide is named from below.
  return kind === 'landmark' &&
    sizeDp < height &&
    metresPerDp < CROWDED_M_PER_DP
    ? [movedBy(0, (sizeDp + height) / 2), ...across]
    : across;
}

/**
 * Chooses one zoom's labels for the whole map at once. Every tile then draws
 * its part of the same layout, so none collide and none end at a tile's edge.
 */
export function placeLabels(
  spots: (NameSpot & Point)[],
  { frame, metresPerDp }: { frame: Frame; metresPerDp: number },
  measure: MeasureText,
): Label[] {
  const placed: Label[] = [];
  const clash = (a: Label, b: Label) =>
    (a.name === b.name && Math.hypot(a.x - b.x, a.y - b.y) < REPEAT_DP) ||
    overlap(a, b);
  const fits = (label: Label) =>
    cornersOf(label).every(
      ({ x, y }) =>
        x > frame.left && x < frame.right && y > frame.top && y < frame.bottom,
    ) && !placed.some(other => clash(label, other));

  // Close in, a park has room to move its name aside, and a building has not.
  const rankOf = ({ kind }: NameSpot) =>
    kind === 'landmark' && metresPerDp < STREET_SCALE_M_PER_DP
      ? 1.5
      : RULES[kind].rank;
  // Within a rank, what shows from furthest out keeps its place closer in.
  const prominence = ({ kind, sizeM }: NameSpot) => sizeM / RULES[kind].fromDp;
  const ranked = spots.toSorted(
    (a, b) => rankOf(a) - rankOf(b) || prominence(b) - prominence(a),
  );
  for (const spot of ranked) {
    const label = optionsFor(spot, metresPerDp, measure).find(fits);
    if (label) {
      placed.push(label);
    }
  }
  return placed;
}
