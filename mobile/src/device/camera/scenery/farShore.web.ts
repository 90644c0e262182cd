import { outlines, scenery } from '../../../styles/scenery';
import {
  addStops,
  createBrush,
  fade,
  PANORAMA,
  swell,
  type Brush,
  type Pen,
} from './brush.web';

const SPIRE = 'M-7 0V-66H-5L0-104L5-66H7V-44L26-36V0Z';
const DOME = 'M-22 0V-50H-12V-62Q-12-76-1-78L0-90L1-78Q12-76 12-62V-50H22V0Z';

export function paintSunAndClouds(pen: Pen) {
  const { scatter, between, place, shape } = createBrush(pen, 3);
  const [x, y, reach] = [PANORAMA.width * 0.68, -210, 190];
  pen.fillStyle = addStops(
    pen.createRadialGradient(x, y, 22, x, y, reach),
    scenery.sunGlow,
  );
  pen.fillRect(x - reach, y - reach, 2 * reach, 2 * reach);
  scatter(15, () => {
    const height = between(105, 350);
    place(-height, height / 260 + 0.15);
    shape(fade(pen, -44, 0, scenery.cloud), outlines.cloud);
  });
}

function paintBlock({ pen, between, oneOf }: Brush) {
  const [width, height] = [between(20, 40), between(38, 74)];
  pen.fillStyle = oneOf(scenery.city);
  pen.fillRect(0, -height, width, height);
  pen.fillStyle = scenery.windows;
  for (let y = 6 - height; y < -20; y += 8) {
    for (let x = 4; x < width - 5; x += 6) {
      pen.fillRect(x, y, 2.2, 3.4);
    }
  }
}

function paintBirch({ oval, shape, oneOf }: Brush) {
  const leaves = oneOf(scenery.crowns);
  oval(leaves, 0, -28, 11, 16);
  oval(leaves, -8, -17, 9, 10);
  oval(leaves, 8, -18, 9, 11);
  oval(scenery.sunlit, -3, -32, 6, 10);
  shape(scenery.trunk, 'M-0.9 0L0-22L0.9 0Z');
}

export function paintFarShore(pen: Pen) {
  const brush = createBrush(pen, 11);
  const { band, scatter, between, oneOf, oval, place, shape } = brush;
  band(scenery.hills, x => -50 - 16 * swell(x, 1), 0);
  scatter(80, x => swell(x, 2.2) > 0 && paintBlock(brush));
  scatter(4, () => shape(scenery.city[2], SPIRE));
  scatter(3, () => shape(scenery.city[0], DOME));
  scatter(230, x => {
    const radius = between(8, 14);
    const height = between(8, 20) + 5 * swell(x, 4);
    shape(
      oneOf(scenery.farTrees),
      `M${-radius} 0v${-height}a1 1.2 0 0 1 ${2 * radius} 0V0Z`,
    );
  });
  scatter(85, x => {
    place(-2, between(0.6, 0.95) - 0.25 * swell(x, 2.2));
    shape(oneOf(scenery.spruces), outlines.spruce);
  });
  scatter(75, () => {
    place(-2, between(0.5, 0.95));
    paintBirch(brush);
  });
  scatter(110, () => oval(oneOf(scenery.crowns), 0, -5, between(5, 10), 5));
  band(scenery.bank, x => -3.5 - swell(x, 0), 0);
}
