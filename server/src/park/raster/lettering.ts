import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { NameKind } from '../tiles/kinds';
import type { Typefaces } from './fonts';
import type { Ink, Palette } from './palettes';
import { LINE_HEIGHT, type MeasureText } from './placeLabels';
import type { Sheet } from './sheet';

const HALO_DP = 1.4;

const LETTERING: Record<
  NameKind,
  { ink: Ink; halo: Ink; weight: number; face: keyof Typefaces }
> = {
  water: { ink: 'waterName', halo: 'waterHalo', weight: 500, face: 'italic' },
  river: { ink: 'waterName', halo: 'waterHalo', weight: 500, face: 'italic' },
  park: { ink: 'parkName', halo: 'halo', weight: 600, face: 'italic' },
  landmark: { ink: 'landmarkName', halo: 'halo', weight: 600, face: 'upright' },
  square: { ink: 'streetName', halo: 'halo', weight: 500, face: 'italic' },
  district: { ink: 'districtName', halo: 'halo', weight: 700, face: 'upright' },
  road: { ink: 'streetName', halo: 'road', weight: 500, face: 'upright' },
  street: { ink: 'streetName', halo: 'street', weight: 500, face: 'upright' },
};

const fontOf = (typefaces: Typefaces, kind: NameKind, fontDp: number) =>
  `${LETTERING[kind].weight} ${fontDp}px ${typefaces[LETTERING[kind].face]}`;

export function createMeasure(typefaces: Typefaces): MeasureText {
  const pen = createCanvas(1, 1).getContext('2d');
  return (text, kind, fontDp) => {
    pen.font = fontOf(typefaces, kind, fontDp);
    return pen.measureText(text).width;
  };
}

export function paintLabels(
  pen: SKRSContext2D,
  { labels }: Sheet,
  palette: Palette,
  typefaces: Typefaces,
) {
  for (const label of labels) {
    const { kind, lines, fontDp, x, y } = label;
    pen.save();
    pen.translate(x, y);
    pen.rotate(label.angle);
    pen.font = fontOf(typefaces, kind, fontDp);
    pen.textAlign = 'center';
    pen.direction = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Thaana}]/u.test(
      label.name,
    )
      ? 'rtl'
      : 'ltr';
    pen.lineWidth = 2 * HALO_DP;
    pen.strokeStyle = palette[LETTERING[kind].halo];
    pen.fillStyle = palette[LETTERING[kind].ink];
    // The baseline lies about a third of the font's size below the middle of its letters.
    const baseline = (at: number) =>
      ((at - (lines.length - 1) / 2) * LINE_HEIGHT + 0.34) * fontDp;
    lines.forEach((line, at) => pen.strokeText(line, 0, baseline(at)));
    lines.forEach((line, at) => pen.fillText(line, 0, baseline(at)));
    pen.restore();
  }
}
