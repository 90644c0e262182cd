import { outlines, scenery } from '../../../styles/scenery';
import {
  createBrush,
  fade,
  PANORAMA,
  swell,
  type Brush,
  type Pen,
} from './brush.web';

const SAILS = 'M0-30V-5H-13ZM2-25L11-5H2Z';
const HULL = 'M-13-3.5H13L9 0H-10Z';
const LAKE_DEPTH = 230;

const waterline = (x: number) => 196 + 16 * swell(x, 0.6);

/** The water mirrors, in swaying strips, whatever is already painted above it. */
export function paintLake(pen: Pen, pixelsPerUnit: number) {
  const { scatter, between, oval, place, shape } = createBrush(pen, 5);
  const { width, top } = PANORAMA;
  pen.fillStyle = fade(pen, 0, LAKE_DEPTH, scenery.water);
  pen.fillRect(0, 0, width, LAKE_DEPTH);

  const depth = 104;
  const shore = new OffscreenCanvas(pen.canvas.width, depth * pixelsPerUnit);
  shore
    .getContext('2d')
    ?.drawImage(pen.canvas, 0, (top + depth) * pixelsPerUnit);
  for (let y = 0; y < depth; y++) {
    const sway = Math.sin(y * 0.9) * (0.6 + y / 22);
    const row = (depth - y - 1) * pixelsPerUnit;
    pen.globalAlpha = 0.5 * (1 - y / depth);
    for (const x of [sway - width, sway, sway + width]) {
      pen.drawImage(shore, 0, row, shore.width, pixelsPerUnit, x, y, width, 1);
    }
  }
  pen.globalAlpha = 1;

  scatter(260, () => {
    const y = between(2, 14) ** 2;
    pen.globalAlpha = between(0.1, 0.35);
    oval(scenery.ripple, 0, y, between(5, 12) + y / 9, 0.4 + y / 260);
  });
  scatter(5, () => {
    place(between(20, 34), between(0.6, 0.8));
    shape(scenery.paper, SAILS);
    shape(scenery.beak, HULL);
  });
  scatter(8, () => {
    const y = between(70, 125);
    place(y, y / 115);
    pen.scale(Math.sign(between(-1, 1)), 1);
    oval(scenery.cloud[0], -2, 0.5, 19, 1.8);
    shape(scenery.paper, outlines.swan);
    shape(scenery.beak, 'M12.5-17.5L17-14.5L12-15Z');
  });
}

function paintReeds({ pen, between, oneOf, oval, shape }: Brush) {
  for (let blade = 0; blade < 16; blade++) {
    const [foot, height] = [between(-18, 18), between(26, 68)];
    pen.save();
    pen.translate(foot, 0);
    pen.rotate(foot / 70 + between(-0.1, 0.1));
    shape(
      oneOf(scenery.reeds),
      `M-1.5 0Q-3 ${-height / 2} 0 ${-height}Q0 ${-height / 2} 1.5 0Z`,
    );
    if (height > 58) {
      oval(scenery.reedHead, -0.4, 9 - height, 2, 6.5);
    }
    pen.restore();
  }
}

export function paintNearShore(pen: Pen) {
  const brush = createBrush(pen, 17);
  const { band, scatter, between, oneOf, oval, place, shape } = brush;
  scatter(70, x => {
    if (swell(x, 3) > 0) {
      place(waterline(x) - between(10, 44), between(0.7, 1.1));
      shape(scenery.lilyPad, 'M0 0L10-2A11 3.6 0 1 0 11 1Z');
      oval(oneOf(scenery.petals), -2, -2, Math.max(0, between(-4, 4)), 2);
    }
  });
  band(scenery.sand, waterline, PANORAMA.bottom);
  scatter(13, x => {
    place(waterline(x) + 16, between(0.8, 1.2));
    paintReeds(brush);
  });
  scenery.lawns.forEach((lawn, step) =>
    band(
      lawn,
      x => waterline(x) + 8 + step * (42 + 7 * swell(x, step * 2)),
      PANORAMA.bottom,
    ),
  );
  scatter(240, x => {
    const back = between(18, 110);
    pen.globalAlpha = Math.max(0, swell(x * 3, back / 40));
    oval(oneOf(scenery.petals), 0, waterline(x) + back, 1 + back / 90);
  });
}
