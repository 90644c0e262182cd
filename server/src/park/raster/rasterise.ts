import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { OnProgress } from '../atlas';
import { writeInto } from '../replaceEntries';
import { frameOf, keyOf, metresPerDp, TILE_DP, tilesOver } from '../tiles/grid';
import type { TileSet } from '../tiles/tileSet';
import { loadTypefaces } from './fonts';
import { createMeasure, paintLabels } from './lettering';
import { paintBuildings, paintGround, paintTrees } from './paintGround';
import { paintLines } from './paintLines';
import { PALETTES, THEMES, type Palette } from './palettes';
import { placeLabels } from './placeLabels';
import { toPng } from './png';
import {
  PIXELS_PER_DP,
  readNames,
  readSheet,
  sourcesOf,
  type Sheet,
} from './sheet';

const TILE_PX = TILE_DP * PIXELS_PER_DP;

/** Rules a line round the map. Beyond it is bare land, the colour that the app shows where tiles end. */
function paintMargin(
  pen: SKRSContext2D,
  { frame, sideDp }: Sheet,
  palette: Palette,
) {
  const { left, top, right, bottom } = frame;
  pen.beginPath();
  pen.rect(0, 0, sideDp, sideDp);
  pen.rect(left, top, right - left, bottom - top);
  pen.fillStyle = palette.land;
  pen.fill('evenodd');
  pen.strokeStyle = palette.bridge;
  pen.lineWidth = 1;
  pen.strokeRect(left + 0.5, top + 0.5, right - left - 1, bottom - top - 1);
}

function paintSheet(pen: SKRSContext2D, sheet: Sheet, palette: Palette) {
  pen.reset();
  pen.scale(PIXELS_PER_DP, PIXELS_PER_DP);
  pen.lineJoin = pen.lineCap = 'round';
  pen.fillStyle = palette.land;
  pen.fillRect(0, 0, sheet.sideDp, sheet.sideDp);
  paintGround(pen, sheet, palette);
  paintTrees(pen, sheet, palette);
  paintLines(pen, sheet, palette, { bridges: false });
  paintBuildings(pen, sheet, palette);
  paintLines(pen, sheet, palette, { bridges: true });
  paintMargin(pen, sheet, palette);
}

/** Draws the vector tiles as `{light,dark}/z/x/y.png` under `outDir`. */
export async function rasterise(
  tileSet: TileSet,
  ownFonts: string[],
  outDir: string,
  onProgress: OnProgress,
) {
  const { bounds, minZoom, maxZoom } = tileSet;
  const names = readNames(tileSet);
  const typefaces = loadTypefaces(
    names.map(({ name }) => name).join(''),
    ownFonts,
  );
  const measure = createMeasure(typefaces);

  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const tiles = tilesOver(bounds, zoom);
    onProgress(
      `Drawing the map, scale ${zoom - minZoom + 1} of ${maxZoom - minZoom + 1}: ${tiles.length * THEMES.length} images`,
    );
    const labels = placeLabels(
      names.map(name => ({
        ...name,
        x: name.x * 2 ** zoom,
        y: name.y * 2 ** zoom,
      })),
      { frame: frameOf(bounds, zoom), metresPerDp: metresPerDp(bounds, zoom) },
      measure,
    );
    const sources = sourcesOf(tileSet, zoom);
    const across = 2 ** (zoom - sources[0].z);
    const pen = createCanvas(across * TILE_PX, across * TILE_PX).getContext(
      '2d',
    );

    for (const source of sources) {
      const sheet = readSheet(tileSet, source, zoom, labels);
      const parts = tiles.filter(
        ({ x, y }) =>
          Math.floor(x / across) === source.x &&
          Math.floor(y / across) === source.y,
      );
      for (const theme of THEMES) {
        const palette = PALETTES[theme];
        paintSheet(pen, sheet, palette);
        paintLabels(pen, sheet, palette, typefaces);
        const saving = parts.map(async tile => {
          const [left, top] = [tile.x % across, tile.y % across];
          const { data } = pen.getImageData(
            left * TILE_PX,
            top * TILE_PX,
            TILE_PX,
            TILE_PX,
          );
          await writeInto(
            outDir,
            `${theme}/${keyOf(tile)}.png`,
            await toPng(data, TILE_PX, palette),
          );
        });
        await Promise.all(saving);
      }
    }
  }
}
