import {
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

/** Stands behind the most central post, looking past it across the park. */
function startVisit(centre: LatLng, posts: readonly Post[]) {
  const { post = centre, bearingDeg = 180 } =
    sightsFrom(centre, posts).at(0) ?? {};
  simulation.start(
    travel(post, bearingDeg, STAND_BACK_M),
    wrap360(bearingDeg + 180),
  );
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
          Look round {park.name} from where you are. No camera or compass
          needed.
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
