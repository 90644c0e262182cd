import {
  isInLabelRange,
  sideOf,
  sightsFrom,
  travel,
  wrap360,
  type LatLng,
  type Post,
} from '@park-guide/core';
import { View } from 'react-native';
import { simulation, useIsSimulated } from '../../device/simulation.web';
import { useList } from '../../lib/lists';
import { usePark } from '../../lib/park';
import { layout } from '../../styles/layout';
import { accents, radius } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Icon, KindDisc, Touch, Txt } from '../common';

const STAND_BACK_M = 60;
const STANDS_TRIED = 20;
const POSTS_IN_A_GOOD_VIEW = 4;

/** Stands behind a post, facing the park's centre, where the view is neither bare nor crowded. */
function startVisit(centre: LatLng, posts: readonly Post[]) {
  const [best] = sightsFrom(centre, posts)
    .slice(0, STANDS_TRIED)
    .map(({ post, bearingDeg }) => {
      const position = travel(post, bearingDeg, STAND_BACK_M);
      const facingDeg = wrap360(bearingDeg + 180);
      const seen = sightsFrom(position, posts).filter(
        sight =>
          isInLabelRange(sight) &&
          sideOf(sight.bearingDeg, facingDeg) === 'ahead',
      );
      return {
        position,
        facingDeg,
        fault: Math.abs(seen.length - POSTS_IN_A_GOOD_VIEW),
      };
    })
    .sort((a, b) => a.fault - b.fault);
  simulation.start(best?.position ?? centre, best?.facingDeg ?? 0);
}

export function VisitOffer() {
  const styles = useStyles();
  const park = usePark();
  const posts = useList('posts');
  if (useIsSimulated() || !park || posts.state === 'loading') {
    return null;
  }
  return (
    <Touch
      label="Try a simulated visit"
      onPress={() => startVisit(park.centre, posts.rows)}
      style={styles.offer}
    >
      <KindDisc icon="directions-walk" color={accents.teal} />
      <View style={layout.fill}>
        <Txt variant="button">Try a simulated visit</Txt>
        <Txt variant="small">
          Look round {park.name} with no camera or compass.
        </Txt>
      </View>
      <Icon name="chevron-right" tone="brandText" />
    </Touch>
  );
}

const useStyles = themed(palette => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radius.card,
    backgroundColor: palette.brandTint,
  },
}));
