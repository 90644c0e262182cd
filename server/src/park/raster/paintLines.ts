import type { SKRSContext2D } from '@napi-rs/canvas';
import type { LineKind } from '../tiles/kinds';
import type { Ink, Palette } from './palettes';
import type { Sheet } from './sheet';

/** Widths and dashes are dp at one metre to the dp. */
interface Stroke {
  kind: LineKind;
  ink: Ink;
  width: number;
  dash?: number[];
  /** Left out once a dp covers this many metres. */
  untilM?: number;
  /** Ends square on a bridge, where it would otherwise cut across the road that leads on. */
  casing?: true;
}

const PARAPETS: Stroke[] = [
  { kind: 'path', ink: 'bridge', width: 4, untilM: 2, casing: true },
  { kind: 'trail', ink: 'bridge', width: 6.8, untilM: 4, casing: true },
  { kind: 'path', ink: 'trailBed', width: 2.8, untilM: 2 },
];

/** From the bottom up. Casings come before every fill, so that streets run together. */
const STROKES: Stroke[] = [
  { kind: 'stream', ink: 'water', width: 3 },
  { kind: 'pier', ink: 'pier', width: 4 },
  { kind: 'rail', ink: 'rail', width: 0.9 },
  { kind: 'rail', ink: 'rail', width: 2.6, dash: [0.5, 4.5], untilM: 2 },
  { kind: 'path', ink: 'path', width: 0.8, dash: [2.4, 1.8], untilM: 2 },
  { kind: 'lane', ink: 'streetEdge', width: 4.2, untilM: 3, casing: true },
  { kind: 'street', ink: 'streetEdge', width: 9.4, casing: true },
  { kind: 'trail', ink: 'trailBed', width: 5 },
  { kind: 'trail', ink: 'trail', width: 1.15, dash: [3.4, 2.6], untilM: 4 },
  { kind: 'steps', ink: 'path', width: 3, dash: [0.7, 0.9], untilM: 1.5 },
  { kind: 'lane', ink: 'street', width: 3.2, untilM: 3 },
  { kind: 'street', ink: 'street', width: 8 },
  { kind: 'road', ink: 'roadEdge', width: 14.4, casing: true },
  { kind: 'road', ink: 'road', width: 12.6 },
];

export function paintLines(
  pen: SKRSContext2D,
  { lines, metresPerDp }: Sheet,
  palette: Palette,
  { bridges }: { bridges: boolean },
) {
  // Lines grow more slowly than the ground, to stay visible far out and slim close in.
  const scale = Math.min(2.2, metresPerDp ** -0.68);
  pen.save();
  for (const stroke of bridges ? [...PARAPETS, ...STROKES] : STROKES) {
    const { kind, ink, width, dash = [], untilM = Infinity, casing } = stroke;
    if (metresPerDp >= untilM) {
      continue;
    }
    pen.strokeStyle = palette[ink];
    pen.lineWidth = width * scale;
    pen.lineCap = dash.length > 0 || (bridges && casing) ? 'butt' : 'round';
    pen.setLineDash(dash.map(length => length * scale));
    for (const line of lines) {
      if (line.kind === kind && line.bridge === bridges) {
        pen.stroke(line.shape);
      }
    }
  }
  pen.restore();
}
