import { distanceM, type LatLng } from '../geo';
import { Network, type Foothold } from './network';
import type { PathsFile } from './pathsFile';
import { spreadFrom, wayTo } from './search';
import type { Sliced } from './sliced';

/** 4.8 km/h. */
const METRES_PER_MINUTE = 80;

export interface Walk {
  /** Along the paths, plus the straight steps onto and off them. */
  metres: number;
  /** Whole, and at least 1. */
  minutes: number;
  route(): LatLng[];
}

export interface Walker {
  /** A place that is far from a path, or that no path leads to, is left out. */
  walksFrom(
    from: LatLng,
    places: readonly (LatLng & { id: string })[],
  ): Sliced<Map<string, Walk>>;
}

const bare = ({ lat, lng }: LatLng) => ({ lat, lng });

const walkOf = (metres: number, route: Walk['route']): Walk => ({
  metres,
  minutes: Math.max(1, Math.round(metres / METRES_PER_MINUTE)),
  route,
});

export function createWalker(paths: PathsFile): Walker {
  const network = new Network(paths);
  // Shared, so that a search that is dropped leaves its progress to the next.
  const loading = network.load(paths);

  function* walksFrom(
    from: LatLng,
    places: readonly (LatLng & { id: string })[],
  ): Sliced<Map<string, Walk>> {
    while (!loading.next().done) {
      yield;
    }
    const walks = new Map<string, Walk>();
    const start = network.footholdNear(from);
    if (!start) {
      return walks;
    }

    const nearPaths = [];
    const goals: Foothold[] = [];
    for (const place of places) {
      const goal = network.footholdNear(place);
      if (goal) {
        nearPaths.push({ place, goal });
        goals.push(goal);
      }
      yield;
    }

    const reach = yield* spreadFrom(network, start, goals);
    for (const { place, goal } of nearPaths) {
      const way = wayTo(network, reach, goal);
      const straightM = distanceM(from, place);
      // Nobody on a lawn goes out to a path and back to reach what is nearer than the path.
      if (straightM < start.offPathM) {
        walks.set(
          place.id,
          walkOf(straightM, () => [from, place].map(bare)),
        );
      } else if (way) {
        walks.set(
          place.id,
          walkOf(start.offPathM + way.metres + goal.offPathM, () => [
            bare(from),
            ...way.trace(),
            bare(place),
          ]),
        );
      }
      yield;
    }
    return walks;
  }

  return { walksFrom };
}
