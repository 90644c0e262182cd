import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { Point } from '../tiles/grid';
import type { AreaKind } from '../tiles/kinds';
import { overlap } from './boxes';
import type { Palette } from './palettes';
import { PIXELS_PER_DP, type Sheet } from './sheet';

const GROUND_ORDER = [
  'block',
  'park',
  'yard',
  'plaza',
  'lawn',
  'wood',
  'wetland',
  'rock',
  'sand',
  'pitch',
] as const;
/** At a smaller scale, trees and ripples are only specks. */
const SYMBOLS_BELOW_M_PER_DP = 3;
const CROWN_RADIUS_M = 3;

const shapesOf = ({ areas }: Sheet, kind: AreaKind) =>
  areas.filter(area => area.kind === kind).map(({ shape }) => shape);

function united(shapes: Path2D[]) {
  const all = new Path2D();
  shapes.forEach(shape => all.addPath(shape));
  return all;
}

/** The light comes from the top left, so a shadow is the shape moved `dropDp` the other way. */
function fill(
  pen: SKRSContext2D,
  shapes: Path2D[],
  colour: string,
  dropDp = 0,
) {
  pen.save();
  pen.translate(dropDp * 0.75, dropDp);
  pen.fillStyle = colour;
  shapes.forEach(shape => pen.fill(shape));
  pen.restore();
}

/** Points on a loose grid that is fixed to the world, so that neighbouring sheets agree. */
function scatter({ origin, sideDp }: Sheet, spacingDp: number): Point[] {
  const noise = (a: number, b: number) =>
    (Math.sin(a * 12.9898 + b * 78.233) * 43758.5453) % 0.28;
  const firstColumn = Math.floor(origin.x / spacingDp) - 1;
  const firstRow = Math.floor(origin.y / spacingDp) - 1;
  const count = sideDp / spacingDp + 3;
  const points = [];
  for (let row = firstRow; row < firstRow + count; row++) {
    for (let column = firstColumn; column < firstColumn + count; column++) {
      points.push({
        x: (column + (row % 2) / 2 + noise(column, row)) * spacingDp - origin.x,
        y: (row + noise(row, column)) * spacingDp - origin.y,
      });
    }
  }
  return points;
}

const isClearOfNames = ({ labels }: Sheet, point: Point, sizeDp: number) =>
  !labels.some(label =>
    overlap(label, { ...point, width: sizeDp, height: sizeDp, angle: 0 }),
  );

function paintWater(pen: SKRSContext2D, sheet: Sheet, palette: Palette) {
  const shapes = shapesOf(sheet, 'water');
  if (shapes.length === 0) {
    return;
  }
  // As one shape, or a bank would show where a bay meets the sea.
  const water = united(shapes);
  pen.strokeStyle = palette.shore;
  pen.lineWidth = 1;
  pen.stroke(water);
  fill(pen, [water], palette.shore);
  pen.save();
  pen.clip(water);
  fill(pen, [water], palette.water, Math.min(3, 1 + 1.5 / sheet.metresPerDp));
  pen.restore();

  if (sheet.metresPerDp < SYMBOLS_BELOW_M_PER_DP) {
    const ripples = scatter(sheet, 64)
      .filter(({ x, y }) =>
        [-9, 9].every(dx =>
          [-9, 9].every(dy => isWithin(pen, water, x + dx, y + dy)),
        ),
      )
      .filter(point => isClearOfNames(sheet, point, 16))
      .map(({ x, y }) => `M${x - 6} ${y}q1.5 -2 3 0t3 0t3 0t3 0`);
    pen.strokeStyle = palette.ripple;
    pen.stroke(new Path2D(ripples.join('')));
  }
}

// isPointInPath scales the path by the pen's transform, but not the point.
function isWithin(pen: SKRSContext2D, shape: Path2D, x: number, y: number) {
  return pen.isPointInPath(shape, x * PIXELS_PER_DP, y * PIXELS_PER_DP);
}

export function paintGround(
  pen: SKRSContext2D,
  sheet: Sheet,
  palette: Palette,
) {
  for (const kind of GROUND_ORDER) {
    fill(pen, shapesOf(sheet, kind), palette[kind]);
  }
  paintWater(pen, sheet, palette);
  fill(pen, shapesOf(sheet, 'deck'), palette.plaza);
  fill(pen, shapesOf(sheet, 'pier'), palette.pier);
}

export function paintBuildings(
  pen: SKRSContext2D,
  sheet: Sheet,
  palette: Palette,
) {
  const dropDp = Math.min(1.5, 1 / sheet.metresPerDp);
  for (const [kind, height] of [
    ['building', 1],
    ['landmark', 1.8],
  ] as const) {
    const shapes = shapesOf(sheet, kind);
    fill(pen, shapes, palette[`${kind}Shade`], dropDp * height);
    fill(pen, shapes, palette[kind]);
  }
}

export function paintTrees(pen: SKRSContext2D, sheet: Sheet, palette: Palette) {
  if (sheet.metresPerDp >= SYMBOLS_BELOW_M_PER_DP) {
    return;
  }
  const radius = Math.min(6, 0.8 + CROWN_RADIUS_M / sheet.metresPerDp);
  const woods = shapesOf(sheet, 'wood');
  const [wood, water] = [united(woods), united(shapesOf(sheet, 'water'))];
  const planted = (
    woods.length > 0 ? scatter(sheet, 4 + radius * 3) : []
  ).filter(
    ({ x, y }) => isWithin(pen, wood, x, y) && !isWithin(pen, water, x, y),
  );
  const crowns = [...sheet.trees, ...planted]
    .filter(point => isClearOfNames(sheet, point, radius))
    .map(({ x, y }) => {
      const crown = new Path2D();
      crown.arc(x, y, radius, 0, 2 * Math.PI);
      return crown;
    });
  fill(pen, crowns, palette.treeShade, radius * 0.25);
  fill(pen, crowns, palette.tree);
}
