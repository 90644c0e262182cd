import {
  isInLabelRange,
  sideOf,
  sightsFrom,
  travel,
  wrap180,
  type LatLng,
  type Post,
} from '@park-guide/core';

const STAND_BACK_M = 60;
const POSTS_TRIED = 30;
const BEARINGS_TRIED = Array.from({ length: 24 }, (_, step) => step * 15);
const POSTS_IN_A_GOOD_VIEW = 5;
const CLEAR_OF_SIDES_DEG = 25;

/** A good view has a few posts of different sections, spread across it. */
function meritOf(position: LatLng, bearingDeg: number, posts: Post[]) {
  const seen = sightsFrom(position, posts).filter(
    sight =>
      isInLabelRange(sight) && sideOf(sight.bearingDeg, bearingDeg) === 'ahead',
  );
  const sections = new Set(seen.map(({ post }) => post.section));
  const turnsDeg = seen.map(sight => wrap180(sight.bearingDeg - bearingDeg));
  const fifths = new Set(turnsDeg.map(deg => Math.round(deg / 12)));
  const faults =
    turnsDeg.filter(deg => Math.abs(deg) > CLEAR_OF_SIDES_DEG).length +
    Math.abs(seen.length - POSTS_IN_A_GOOD_VIEW);
  return sections.size + fifths.size - 2 * faults;
}

/** Where a simulated visit begins: facing a post near the middle of the park, from its best side. */
export function openingView(centre: LatLng, allPosts: readonly Post[]) {
  const posts = sightsFrom(centre, allPosts)
    .slice(0, POSTS_TRIED)
    .map(({ post }) => post);
  const [best] = posts
    .flatMap(post =>
      BEARINGS_TRIED.map(bearingDeg => {
        const position = travel(post, bearingDeg, -STAND_BACK_M);
        const merit = meritOf(position, bearingDeg, posts);
        return { position, bearingDeg, merit };
      }),
    )
    .sort((a, b) => b.merit - a.merit);
  return best ?? { position: centre, bearingDeg: 0 };
}
