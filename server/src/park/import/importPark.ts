import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  isInside,
  matchesSearch,
  type Bounds,
  type LatLng,
  type ParkFile,
} from '@park-guide/core';
import type { OnProgress } from '../atlas';
import { toLatLng, type MapFeature } from '../features';
import { readParkFile } from '../folder';
import { replaceEntries, writeInto } from '../replaceEntries';
import { findNameSpots } from '../tiles/names';
import { assemble, extentOf } from './assemble';
import { findFacilities } from './facilities';
import { checkArea, describeBox } from './limits';
import { readExtract } from './readExtract';
import { writeMap } from './writeMap';

export interface ImportOptions {
  name: string;
  timeZone: string;
  out: string;
  bbox?: Bounds;
  centre?: LatLng;
}

const CHOOSE_AREA = 'Choose the area with --bbox WEST,SOUTH,EAST,NORTH.';

/** The park that the folder already holds. Refuses a folder where the import would overwrite something else. */
async function earlierPark(out: string): Promise<ParkFile | undefined> {
  if (existsSync(out) && !statSync(out).isDirectory()) {
    throw new Error(`${out} is a file. Name a folder with --out.`);
  }
  const holds = (name: string) => existsSync(path.join(out, name));
  if (holds('park.json')) {
    return readParkFile(out);
  }
  const taken = ['tiles', 'paths.json', 'facilities.json', 'atlas'].find(holds);
  if (taken) {
    throw new Error(
      `${out} is not a park folder, and its ${taken} would be replaced. Name another with --out.`,
    );
  }
}

/** The middle of the park or lake of that name, or else of the map. */
function centreOf(
  name: string,
  features: MapFeature[],
  bounds: Bounds,
): LatLng {
  const [namesake] = findNameSpots(
    features.filter(({ tags }) => tags.name && matchesSearch(tags.name, name)),
  )
    .filter(
      ({ kind, position }) =>
        ['park', 'water'].includes(kind) &&
        isInside(toLatLng(position), bounds),
    )
    .sort((a, b) => b.sizeM - a.sizeM);
  const middle = [
    (bounds.west + bounds.east) / 2,
    (bounds.south + bounds.north) / 2,
  ];
  return toLatLng(
    (namesake?.position ?? middle).map(deg => Number(deg.toFixed(6))),
  );
}

/** Makes or renews a park folder. Nothing in it changes unless the whole import succeeds. */
export async function importPark(
  file: string,
  { name, timeZone, out, bbox, centre }: ImportOptions,
  onProgress: OnProgress = () => {},
) {
  const earlier = await earlierPark(out);
  if (bbox) {
    checkArea(bbox, CHOOSE_AREA);
  }

  onProgress(`Reading ${file}`);
  const extract = await readExtract(file);
  const covered = extract.bounds ?? extentOf(extract.nodes.values());
  const bounds = bbox ?? covered;
  checkArea(bounds, CHOOSE_AREA);
  if (centre && !isInside(centre, bounds)) {
    throw new Error(
      `The centre is outside the area ${describeBox(bounds)}. Give it as --centre LATITUDE,LONGITUDE.`,
    );
  }

  onProgress(
    `Joining ${extract.nodes.size.toLocaleString('en')} points into shapes`,
  );
  const features = assemble(extract, bounds);
  if (features.length === 0) {
    throw new Error(
      `${file} has nothing to map in ${describeBox(bounds)}. It covers ${describeBox(covered)} (west, south, east, north).`,
    );
  }

  onProgress('Finding car parks, chargers and toilets');
  const facilities = findFacilities(features);
  const park: ParkFile = {
    name,
    centre: centre ?? centreOf(name, features, bounds),
    bounds,
    timeZone,
    holidays: earlier?.holidays ?? [],
  };

  await replaceEntries(out, async scratch => {
    await writeMap(scratch, features, bounds, onProgress);
    for (const [stem, content] of Object.entries({ park, facilities })) {
      await writeInto(
        scratch,
        `${stem}.json`,
        `${JSON.stringify(content, null, 2)}\n`,
      );
    }
  });
  return { park, facilities };
}
