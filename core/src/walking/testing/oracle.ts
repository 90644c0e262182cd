import createGraph from 'ngraph.graph';
import { aStar, nba } from 'ngraph.path';
import { distanceM, EARTH_RADIUS_M, RAD_PER_DEG, type LatLng } from '../../geo';
import { readLinks, UNITS_PER_DEG, type PathsFile } from '../pathsFile';

export const lengthOf = (line: LatLng[]) =>
  line.slice(1).reduce((sum, to, at) => sum + distanceM(line[at], to), 0);

/** Metres from the Earth's centre, which make a quick estimate that is never too long. */
function inSpace({ lat, lng }: LatLng) {
  const radiusM = EARTH_RADIUS_M * Math.cos(lat * RAD_PER_DEG);
  return {
    x: radiusM * Math.cos(lng * RAD_PER_DEG),
    y: radiusM * Math.sin(lng * RAD_PER_DEG),
    z: EARTH_RADIUS_M * Math.sin(lat * RAD_PER_DEG),
  };
}

/** The same junctions and links, searched by ngraph.path. */
export function createOracle(
  paths: PathsFile,
  search: 'aStar' | 'nba' = 'aStar',
) {
  const graph = createGraph<ReturnType<typeof inSpace>, number>({
    multigraph: true,
  });
  const junctions: LatLng[] = [];
  let [north, east] = [0, 0];
  for (const [first, last, ...steps] of readLinks(paths)) {
    const line = Array.from({ length: steps.length / 2 }, (_, at) => ({
      lat: (north += steps[at * 2]) / UNITS_PER_DEG,
      lng: (east += steps[at * 2 + 1]) / UNITS_PER_DEG,
    }));
    junctions[first] = line[0];
    junctions[last] = line[line.length - 1];
    graph.addLink(first, last, lengthOf(line));
  }
  junctions.forEach((position, id) => graph.addNode(id, inSpace(position)));

  const finder = { aStar, nba }[search](graph, {
    distance: (_from, _to, link) => link.data,
    heuristic: ({ data: a }, { data: b }) =>
      Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2),
  });

  /** Undefined when no path joins the two junctions. */
  function metresBetween(from: number, to: number) {
    const ids = finder.find(from, to).map(({ id }) => id);
    const legs = ids
      .slice(1)
      .map((id, at) =>
        [...graph.getLinks(id)!]
          .filter(({ fromId, toId }) => [fromId, toId].includes(ids[at]))
          .map(link => link.data),
      );
    return ids.length > 0
      ? legs.reduce((sum, choices) => sum + Math.min(...choices), 0)
      : undefined;
  }

  return { junctions, finder, metresBetween };
}
