import { bearingDeg, distanceM, formatDistance, type LatLng } from '../geo';

export interface Landmark extends LatLng {
  id: string;
}

/** A post as it lies from where the visitor stands. */
export interface Sight<P extends Landmark = Landmark> {
  post: P;
  metres: number;
  bearingDeg: number;
}

export const LABEL_RANGE_M = 1000;
/** Closer than this, a fix's error swings the bearing too far for it to mean anything. */
const ARRIVE_M = 15;
const LEAVE_M = 25;

/** Every post, nearest first. */
export function sightsFrom<P extends Landmark>(
  position: LatLng,
  posts: readonly P[],
): Sight<P>[] {
  return posts
    .map(post => ({
      post,
      metres: distanceM(position, post),
      bearingDeg: bearingDeg(position, post),
    }))
    .sort((a, b) => a.metres - b.metres);
}

export const isInLabelRange = ({ metres }: Sight) =>
  Math.round(metres) <= LABEL_RANGE_M;

/**
 * The posts that the visitor is at, the latest reached first. Leaving takes a
 * longer step than arriving, so a wandering fix changes nothing.
 */
export function arrivals<P extends Landmark>(
  sights: readonly Sight<P>[],
  before: readonly Sight[] = [],
): Sight<P>[] {
  const places = new Map(before.map(({ post }, place) => [post.id, place]));
  const placeOf = ({ post }: Sight) => places.get(post.id) ?? -1;
  return sights
    .filter(sight => sight.metres <= (placeOf(sight) < 0 ? ARRIVE_M : LEAVE_M))
    .sort((a, b) => placeOf(a) - placeOf(b));
}

/** "120 metres": a screen reader may say "120 m" as minutes. */
export const spokenDistance = (metres: number) =>
  formatDistance(metres)
    .replace(/ m$/, ' metres')
    .replace(/ km$/, ' kilometres');
