import type { LatLng } from '../geo';

export const UNITS_PER_DEG = 1e6;

/** `paths.json`: footpaths cut into links that run from junction to junction. */
export interface PathsFile {
  junctionCount: number;
  linkCount: number;
  pointCount: number;
  /**
   * Each link is `first,last,north,east,north,east…;`: its two junctions, then its points
   * as steps from the point before, in millionths of a degree. As one text it can be
   * read a little at a time, where parsing lists of numbers would hold up the screen.
   */
  links: string;
}

export function* readLinks({ links }: PathsFile): Generator<number[], void> {
  for (let at = 0, end; (end = links.indexOf(';', at)) >= 0; at = end + 1) {
    yield JSON.parse(`[${links.slice(at, end)}]`);
  }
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
  const links: string[] = [];
  let pointCount = 0;
  let previous = { lat: 0, lng: 0 };

  const stepTo = (point: LatLng) => {
    const lat = Math.round(point.lat * UNITS_PER_DEG);
    const lng = Math.round(point.lng * UNITS_PER_DEG);
    const step = [lat - previous.lat, lng - previous.lng];
    previous = { lat, lng };
    pointCount++;
    return step;
  };

  for (const line of lines) {
    let start: { at: number; junction: number } | undefined;
    line.forEach((point, at) => {
      const junction = junctions.get(keyOf(point));
      if (junction === undefined) {
        return;
      }
      if (start) {
        const steps = line.slice(start.at, at + 1).flatMap(stepTo);
        links.push(`${start.junction},${junction},${steps};`);
      }
      start = { at, junction };
    });
  }
  return {
    junctionCount: junctions.size,
    linkCount: links.length,
    pointCount,
    links: links.join(''),
  };
}
