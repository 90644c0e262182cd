import { View } from 'react-native';
import { simulation, useIsSimulated } from '../../device/simulation.web';
import { useList } from '../../lib/lists';
import { usePark } from '../../lib/park';
import { layout } from '../../styles/layout';
import { accents, radius } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { KindDisc, Touch, Txt } from '../common';
import { openingView } from './openingView';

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
      onPress={() => simulation.start(openingView(park.centre, posts.rows))}
      style={styles.offer}
    >
      <KindDisc icon="play-arrow" color={accents.teal} />
      <View style={layout.fill}>
        <Txt variant="button">Try a simulated visit</Txt>
        <Txt variant="small">Walk round {park.name}</Txt>
      </View>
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
