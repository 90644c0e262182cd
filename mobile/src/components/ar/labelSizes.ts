import type { Post, RingSpace, Sight, Size } from '@park-guide/core';
import { TARGET } from '../../styles/theme';

/** Larger text than this is served by the list, where it has room. */
export const MAX_TEXT_SCALE = 1.5;
export const PIN = { shortest: 22, foot: 12 };
export const LABEL_PADDING = { start: 8, gap: 8, end: 16 };

const MAX_ROWS = 5;
const ROW_GAP = 6;
const WIDEST_SHARE = 0.8;

const TIERS = [
  { withinM: 200, height: 56, fontSize: 16, belowHorizon: 14 },
  { withinM: 500, height: 52, fontSize: 15, belowHorizon: 6 },
  { withinM: Infinity, height: TARGET, fontSize: 14, belowHorizon: 0 },
];

const grown = (height: number, textScale: number) =>
  height + 32 * (textScale - 1);

/** Nearer labels are larger, and their pins stand further down the picture. */
export function sizeAt(metres: number, textScale: number) {
  const tier = TIERS.find(({ withinM }) => metres < withinM) ?? TIERS[0];
  return {
    ...tier,
    disc: tier.height - 16,
    height: grown(tier.height, textScale),
  };
}

export const rowHeight = (textScale: number) =>
  grown(TIERS[0].height, textScale) + ROW_GAP;

/** From the horizon to the top of this many rows. */
export const stackHeight = (rows: number, textScale: number) =>
  PIN.shortest + rows * rowHeight(textScale);

export const PIN_DEPTH = TIERS[0].belowHorizon + PIN.foot;

/** A generous guess: the label shrinks to its text, and a longer text is cut short. */
function emsOf(text: string): number {
  return [...text].reduce((ems, letter) => {
    if (/[\u1100-\u{10ffff}mwMW]/u.test(letter)) {
      return ems + 1;
    }
    if (/[ fijlrtI.,']/.test(letter)) {
      return ems + 0.42;
    }
    return ems + (letter === letter.toLowerCase() ? 0.66 : 0.78);
  }, 0);
}

export function ringSpace(field: Size, textScale: number): RingSpace<Post> {
  const rowsThatFit = Math.floor(
    (field.height - PIN.shortest - PIN_DEPTH) / rowHeight(textScale),
  );
  const { start, gap, end } = LABEL_PADDING;
  return {
    viewWidth: field.width,
    rows: Math.max(1, Math.min(MAX_ROWS, rowsThatFit)),
    crowdWidth: 64 * textScale,
    widthOf({ post, metres }: Sight<Post>) {
      const { disc, fontSize } = sizeAt(metres, textScale);
      const text = Math.max(emsOf(post.title), 3.5) * fontSize * textScale;
      return Math.min(
        start + disc + gap + text + end,
        field.width * WIDEST_SHARE,
      );
    },
  };
}
