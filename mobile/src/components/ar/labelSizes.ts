import type { Post, RingSpace, Size } from '@park-guide/core';
import { TARGET } from '../../styles/theme';
import { emsOnTwoLines } from './titleWidth';

/** Larger text than this is served by the list, where it has room. */
export const MAX_TEXT_SCALE = 1.5;
export const PIN = { shortest: 20, foot: 12 };
export const TITLE_PADDING = { across: 8, down: 4 };
export const MAX_ROWS = 6;

const ROW_GAP = 5;
const TITLE_EMS = { least: 5, most: 9.5 };
const WIDEST_SHARE = 0.6;

const TIERS = [
  { withinM: 200, fontSize: 16, band: 22, minHeight: 56 },
  { withinM: 500, fontSize: 15, band: 21, minHeight: 52 },
  { withinM: Infinity, fontSize: 14, band: 20, minHeight: TARGET },
].map(tier => ({ ...tier, lineHeight: tier.fontSize + 2 }));

/** Nearer labels are larger. */
export const sizeAt = (metres: number) =>
  TIERS.find(({ withinM }) => metres < withinM) ?? TIERS[0];

const rowHeight = (textScale: number) =>
  (2 * TIERS[0].lineHeight + TIERS[0].band) * textScale +
  2 * TITLE_PADDING.down +
  ROW_GAP;

/** Every third row hangs under the horizon, so that a tall stack still stands on it. */
const hangingOf = (rows: number) => Math.floor(rows / 3);

/** How far this many rows reach from the horizon. */
export function reachOf(rows: number, textScale: number) {
  const stack = (count: number) => PIN.shortest + count * rowHeight(textScale);
  const hanging = hangingOf(rows);
  return { above: stack(rows - hanging), below: stack(hanging) };
}

/** A row's side of the horizon, and the length of its pins. */
export function placeOfRow(row: number, textScale: number) {
  const hangs = hangingOf(row + 1) > hangingOf(row);
  return { hangs, stem: reachOf(row, textScale)[hangs ? 'below' : 'above'] };
}

export function ringSpace(field: Size, textScale: number): RingSpace<Post> {
  const rowsThatFit = Math.floor(
    (field.height - 2 * PIN.shortest) / rowHeight(textScale),
  );
  return {
    viewWidth: field.width,
    rows: Math.max(1, Math.min(MAX_ROWS, rowsThatFit)),
    crowdWidth: TARGET * textScale,
    widthOf({ post, metres }) {
      const { least, most } = TITLE_EMS;
      const ems = Math.max(least, Math.min(most, emsOnTwoLines(post.title)));
      return Math.min(
        Math.ceil(ems * sizeAt(metres).fontSize * textScale) +
          2 * TITLE_PADDING.across,
        field.width * WIDEST_SHARE,
      );
    },
  };
}
