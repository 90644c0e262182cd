import { distanceM, type LatLng } from '../geo';

export interface Ranking<Place> {
  places: readonly Place[];
  /** Where the order was last made exact. */
  anchor: LatLng;
  /** `metres` is the true distance; `rankM` trails it, and gives the order. */
  rows: { place: Place; metres: number; rankM: number }[];
}

/** How far a standing visitor's fixes wander. */
export const GPS_NOISE_M = 8;
// Close by, a few metres out of order would look like a mistake.
const MOST_SLACK_SHARE = 0.1;
const REAL_MOVE_M = 25;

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
  const before = known?.rows ?? places.map(place => ({ place, rankM: 0 }));

  const rows = before.map(({ place, rankM }) => {
    const metres = distanceM(from, place);
    const slackM = steady
      ? Math.min(GPS_NOISE_M, metres * MOST_SLACK_SHARE)
      : 0;
    return {
      place,
      metres,
      rankM: Math.min(Math.max(rankM, metres - slackM), metres + slackM),
    };
  });
  rows.sort((a, b) => a.rankM - b.rankM);
  return { places, anchor: steady ? known.anchor : from, rows };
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
