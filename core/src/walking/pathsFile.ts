import type { LatLng } from '../geo';

export const UNITS_PER_DEG = 1e6;

/**
 * `paths.json`: footpaths cut into links that run from junction to junction.
 * Flat lists of small whole numbers keep the file short and quick to parse.
 */
export interface PathsFile {
  junctionCount: number;
  /** Three numbers a link: first junction, last junction, number of points. */
  links: number[];
  /** Every link's points in turn, as latitude and longitude steps from the point before, in millionths of a degree. */
  steps: number[];
}

const keyOf = ({ lat, lng }: LatLng) => `${lat},${lng}`;

function numberJunctions(lines: LatLng[][]): Map<string, number> {
  const seen = new Set<string>();
  const junctions = new Map<string, number>();
  for (const line of lines) {
    line.forEach((point, at) => {
      const key = keyOf(point);
      const isEnd = at === 0 || at === line.length - 1;
      if ((isEnd || seen.has(key)) && !junctions.has(key)) {
        junctions.set(key, junctions.size);
      }
      seen.add(key);
    });
  }
  return junctions;
}

/** Lines join only where they share a point, so a bridge does not join the path below it. */
export function encodePaths(allLines: LatLng[][]): PathsFile {
  const lines = allLines.filter(line => line.length > 1);
  const junctions = numberJunctions(lines);
  const links: number[] = [];
  const steps: number[] = [];
  let previous = { lat: 0, lng: 0 };

  const addPoint = (point: LatLng) => {
    const lat = Math.round(point.lat * UNITS_PER_DEG);
    const lng = Math.round(point.lng * UNITS_PER_DEG);
    steps.push(lat - previous.lat, lng - previous.lng);
    previous = { lat, lng };
  };

  for (const line of lines) {
    let start: { at: number; junction: number } | undefined;
    line.forEach((point, at) => {
      const junction = junctions.get(keyOf(point));
      if (junction === undefined) {
        return;
      }
      if (start) {
        links.push(start.junction, junction, at - start.at + 1);
        line.slice(start.at, at + 1).forEach(addPoint);
      }
      start = { at, junction };
    });
  }
  return { junctionCount: junctions.size, links, steps };
}
