import { countOf, parkFile, type Bounds, type LatLng } from '@park-guide/core';
import { Command, InvalidArgumentError } from 'commander';
import { readConfig } from '../config';
import { copyAtlas, ensureAtlas } from '../park/atlas';
import { isTimeZone } from '../park/folder';
import type { ImportOptions } from '../park/import/importPark';
import { LIMITS } from '../park/import/limits';

function demand(met: unknown, message: string): asserts met {
  if (!met) {
    throw new InvalidArgumentError(message);
  }
}

/** Numbers as they are pasted from a web page: with spaces, brackets or a typographic minus. */
function readDegrees(text: string, example: string): number[] {
  const numbers = text
    .replaceAll('−', '-')
    .split(/[\s,;°()[\]]+/)
    .filter(Boolean)
    .map(Number);
  const count = example.split(',').length;
  demand(
    numbers.length === count && numbers.every(deg => Math.abs(deg) <= 180),
    `Give ${count} numbers in degrees, with decimal points, such as ${example}.`,
  );
  return numbers;
}

function readBox(text: string): Bounds {
  const [west, south, east, north] = readDegrees(
    text,
    '-0.19,51.5,-0.15,51.52',
  );
  demand(
    west < east && south < north && Math.max(north, -south) <= 90,
    'The order is west, south, east, north.',
  );
  return { west, south, east, north };
}

function readCentre(text: string): LatLng {
  const [lat, lng] = readDegrees(text, '51.507,-0.166');
  return { lat, lng };
}

function readName(text: string): string {
  const { data, error } = parkFile.shape.name.safeParse(text);
  demand(data, `A name ${error?.issues[0].message}.`);
  return data;
}

function readZone(text: string): string {
  demand(isTimeZone(text.trim()), 'Give a time zone name such as Asia/Seoul.');
  return text.trim();
}

export const parkCommand = new Command('park').description(
  'make a park folder and its map',
);

// The map libraries are loaded late, so that the other commands start quickly.
parkCommand
  .command('import')
  .description('make or renew a park folder from an OpenStreetMap extract')
  .argument(
    '<file>',
    `.osm or .osm.gz (up to ${LIMITS.xmlMb} MB of XML), or .osm.pbf (up to ${LIMITS.pbfMb} MB)`,
  )
  .requiredOption('--name <name>', "the park's name", readName)
  .requiredOption('--time-zone <zone>', 'such as Asia/Seoul', readZone)
  .requiredOption('--out <dir>', 'the park folder')
  .option(
    '--bbox <west,south,east,north>',
    `the area to map, up to ${LIMITS.sideKm} km a side (default: all of the extract)`,
    readBox,
  )
  .option(
    '--centre <lat,lng>',
    'where maps open (default: the park or lake of that name)',
    readCentre,
  )
  .action(async (file: string, options: ImportOptions) => {
    const { importPark } = await import('../park/import/importPark');
    const { park, facilities } = await importPark(file, options, console.log);
    const count = (kind: string, noun: string) =>
      countOf(
        facilities.filter(facility => facility.kind === kind).length,
        noun,
      );
    console.log(
      `Imported ${park.name} with ${count('parking', 'car park')}, ${count('ev_charging', 'charger')} and ${count('toilet', 'toilet')}.\n` +
        `To use it, set PARK_DIR to ${options.out} and start the server.`,
    );
  });

parkCommand
  .command('draw')
  .description("remake PARK_DIR's tiles and footpaths from its drawing.geojson")
  .action(async () => {
    const { drawPark } = await import('../park/import/drawPark');
    await drawPark(readConfig().parkDir, console.log);
  });

parkCommand
  .command('build')
  .description("draw PARK_DIR's map images, if they are out of date")
  .option('--copy-to <dir>', 'also copy them there, for a phone build')
  .action(async ({ copyTo }: { copyTo?: string }) => {
    const atlasDir = await ensureAtlas(readConfig().parkDir, console.log);
    if (copyTo) {
      await copyAtlas(atlasDir, copyTo);
    }
    console.log(`The map is in ${copyTo ?? atlasDir}`);
  });
