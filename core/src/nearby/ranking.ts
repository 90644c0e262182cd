import { distanceM, EARTH_RADIUS_M, RAD_PER_DEG, type LatLng } from '../geo';

export interface Ranking<Place> {
  /** As they were given. */
  places: readonly Place[];
  nearestFirst: Place[];
  /** Where the order was last made exact. */
  anchor: LatLng;
  /** Each place's x, y and z on the unit sphere, worked out once. */
  points: Float64Array;
  /** For each place, the distance that it is ranked by. It trails the true one. */
  ranksM: number[];
}

/** How far a standing visitor's fixes wander. */
export const GPS_NOISE_M = 8;
// Close by, a few metres out of order would look like a mistake.
const MOST_SLACK_SHARE = 0.1;
const REAL_MOVE_M = 25;

function onUnitSphere({ lat, lng }: LatLng) {
  const across = Math.cos(lat * RAD_PER_DEG);
  return [
    across * Math.cos(lng * RAD_PER_DEG),
    across * Math.sin(lng * RAD_PER_DEG),
    Math.sin(lat * RAD_PER_DEG),
  ];
}

/**
 * Nearest first. Given the previous ranking of the same array, each place's rank
 * follows its distance with some play, so that noise cannot swap two rows back
 * and forth. Equally distant places keep the order in which they were given.
 */
export function rankByDistance<Place extends LatLng>(
  places: readonly Place[],
  from: LatLng,
  previous?: Ranking<Place> | null,
): Ranking<Place> {
  const known = previous?.places === places ? previous : null;
  const steady = known !== null && distanceM(known.anchor, from) < REAL_MOVE_M;
  const points =
    known?.points ?? new Float64Array(places.flatMap(onUnitSphere));
  const [x, y, z] = onUnitSphere(from);

  const count = places.length;
  const ranksM = [];
  // Millimetres and index share one number, so that the sort needs no callback.
  const keys = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const dx = points[3 * index] - x;
    const dy = points[3 * index + 1] - y;
    const dz = points[3 * index + 2] - z;
    // Half the chord is the root of the haversine.
    const halfChord = Math.min(1, Math.sqrt(dx * dx + dy * dy + dz * dz) / 2);
    const metres = 2 * EARTH_RADIUS_M * Math.asin(halfChord);
    const slackM = Math.min(GPS_NOISE_M, metres * MOST_SLACK_SHARE);
    const rankM = steady
      ? Math.min(
          Math.max(known.ranksM[index], metres - slackM),
          metres + slackM,
        )
      : metres;
    ranksM.push(rankM);
    keys[index] = Math.round(rankM * 1000) * count + index;
  }
  keys.sort();
  return {
    places,
    nearestFirst: places.map(
      (_, at) => places[keys[at] - Math.floor(keys[at] / count) * count],
    ),
    anchor: steady ? known.anchor : from,
    points,
    ranksM,
  };
}

/** The items in the order that their ids had in `held`; new ones go last. */
export function inHeldOrder<Item extends { id: string }>(
  items: readonly Item[],
  held: readonly { id: string }[],
): Item[] {
  const places = new Map(held.map(({ id }, index) => [id, index]));
  const placeOf = ({ id }: Item) => places.get(id) ?? held.length;
  return [...items].sort((a, b) => placeOf(a) - placeOf(b));
}
