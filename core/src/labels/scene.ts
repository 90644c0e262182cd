import { distanceM, type LatLng } from '../geo';
import { layOutRing, type RingSpace, type Slot } from './ring';
import {
  arrivals,
  isInLabelRange,
  sightsFrom,
  type Landmark,
  type Sight,
} from './sights';

/** All that AR Scan shows from one position, whichever way the phone points. */
export interface LabelScene<P extends Landmark> {
  /** Within range or guided to, nearest first. */
  around: Sight<P>[];
  /** At any distance. */
  nearest?: Sight<P>;
  guided?: Sight<P>;
  here: Sight<P>[];
  slots: Slot<P>[];
  /** Where the rows were last given out afresh. */
  dealtAt: LatLng;
}

/** Further than a fix wanders: by now other posts may deserve the front row. */
const DEAL_AGAIN_M = 30;

export function composeScene<P extends Landmark>(
  view: {
    position: LatLng;
    posts: readonly P[];
    space: RingSpace<P>;
    guideTo?: string;
  },
  before?: LabelScene<P> | null,
): LabelScene<P> {
  const { position, posts, space, guideTo } = view;
  const sights = sightsFrom(position, posts);
  const guided = sights.find(({ post }) => post.id === guideTo);
  const around = sights.filter(
    sight => sight === guided || isInLabelRange(sight),
  );
  const wanted = guided ? [guided] : around;
  const here = arrivals(wanted, before?.here);
  const reached = new Set(here);
  const settled =
    before &&
    before.guided?.post.id === guided?.post.id &&
    distanceM(before.dealtAt, position) < DEAL_AGAIN_M;
  return {
    around,
    nearest: sights[0],
    guided,
    here,
    slots: layOutRing(
      wanted.filter(sight => !reached.has(sight)),
      space,
      settled ? before.slots : [],
    ),
    dealtAt: settled ? before.dealtAt : position,
  };
}
