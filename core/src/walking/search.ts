import FlatQueue from 'flatqueue';
import type { LatLng } from '../geo';
import type { Foothold, Network } from './network';
import type { Sliced } from './sliced';

const JUNCTIONS_PER_SLICE = 200;

/** The shortest ways from one spot to the junctions around it. */
export interface Reach {
  start: Foothold;
  metres: Float64Array;
  /** The link end through which each junction was reached. */
  cameBy: Int32Array;
}

const otherEnd = (end: number) => end + 1 - 2 * (end % 2);

/** The two ways off a link from a spot on it. */
const exitsOf = (network: Network, { link, alongM }: Foothold) =>
  [alongM, network.lengthM[link] - alongM].map((metres, side) => ({
    metres,
    end: link * 2 + side,
    junction: network.junctionOfEnd[link * 2 + side],
  }));

/** Dijkstra's search, which stops once every goal's link is reached at both ends. */
export function* spreadFrom(
  network: Network,
  start: Foothold,
  goals: Foothold[],
): Sliced<Reach> {
  const { firstEnd, nextEnd, junctionOfEnd, lengthM } = network;
  const metres = new Float64Array(firstEnd.length).fill(Infinity);
  const cameBy = new Int32Array(firstEnd.length);
  const queue = new FlatQueue<number>();
  const arrive = (end: number, walkedM: number) => {
    const junction = junctionOfEnd[end];
    if (walkedM < metres[junction]) {
      metres[junction] = walkedM;
      cameBy[junction] = end;
      queue.push(junction, walkedM);
    }
  };

  let work = 0;
  const awaited = new Set<number>();
  for (const { link } of goals) {
    awaited.add(junctionOfEnd[link * 2]).add(junctionOfEnd[link * 2 + 1]);
    if (++work % JUNCTIONS_PER_SLICE === 0) {
      yield;
    }
  }

  exitsOf(network, start).forEach(exit => arrive(exit.end, exit.metres));
  while (queue.length > 0 && awaited.size > 0) {
    const walkedM = queue.peekValue()!;
    const junction = queue.pop()!;
    if (walkedM > metres[junction]) {
      continue;
    }
    awaited.delete(junction);
    for (let end = firstEnd[junction]; end >= 0; end = nextEnd[end]) {
      const link = Math.floor(end / 2);
      // Never crossing the first link again lets a route be traced back to it.
      if (link !== start.link) {
        arrive(otherEnd(end), walkedM + lengthM[link]);
      }
    }
    if (++work % JUNCTIONS_PER_SLICE === 0) {
      yield;
    }
  }
  return { start, metres, cameBy };
}

/** The shortest way along the paths to a goal of the search, if there is one. */
export function wayTo(network: Network, reach: Reach, goal: Foothold) {
  const { start } = reach;
  let metres =
    goal.link === start.link ? Math.abs(goal.alongM - start.alongM) : Infinity;
  let entry: number | null = null;
  for (const exit of exitsOf(network, goal)) {
    const total = reach.metres[exit.junction] + exit.metres;
    if (total < metres) {
      metres = total;
      entry = exit.end;
    }
  }
  return metres === Infinity
    ? null
    : { metres, trace: () => traceBack(network, reach, goal, entry).reverse() };
}

/** `entry` is the end by which the goal's link is entered, unless the walk starts on it. */
function traceBack(
  network: Network,
  { start, cameBy }: Reach,
  goal: Foothold,
  entry: number | null,
): LatLng[] {
  const { pointOfEnd, junctionOfEnd } = network;
  const route = [goal.position];
  // A foothold counts as half way between two points.
  const follow = (from: number, to: number) => {
    const step = to > from ? 1 : -1;
    let point = step > 0 ? Math.floor(from) + 1 : Math.ceil(from) - 1;
    for (; (to - point) * step >= 0; point += step) {
      route.push(network.positionOf(point));
    }
  };

  let from = goal.point + 0.5;
  while (entry !== null) {
    follow(from, pointOfEnd[entry]);
    const end: number = cameBy[junctionOfEnd[entry]];
    from = pointOfEnd[end];
    entry = Math.floor(end / 2) === start.link ? null : otherEnd(end);
  }
  follow(from, start.point + 0.5);
  route.push(start.position);
  return route;
}
