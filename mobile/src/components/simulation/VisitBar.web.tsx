import { useState } from 'react';
import { View } from 'react-native';
import {
  simulation,
  useIsSimulated,
  useVisit,
} from '../../device/simulation.web';
import { space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { StageButton } from '../ar/Dock';
import { Txt } from '../common';
import { MarkerPicker } from './MarkerPicker.web';

/** Stands above every screen for as long as the visit is simulated. */
export function VisitBar() {
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const holding = useVisit(visit => visit?.heldCode);
  const filming = useVisit(visit => visit?.filming);
  if (!useIsSimulated()) {
    return null;
  }
  return (
    <View role="region" aria-label="Simulated visit" style={styles.bar}>
      <View style={styles.words}>
        <Txt variant="button" tone="brand">
          Simulated visit
        </Txt>
        <Txt variant="caption" tone="onStage">
          {filming
            ? 'Drag or use arrow keys to look and walk'
            : 'Distances are from a made-up position'}
        </Txt>
      </View>
      {holding && (
        <StageButton
          icon="hide-image"
          caption="Put away"
          label="Put away the marker"
          onPress={() => simulation.hold(null)}
        />
      )}
      {filming && !holding && (
        <StageButton
          icon="qr-code-2"
          caption="Marker"
          label="Hold up a marker"
          onPress={() => setPicking(true)}
        />
      )}
      <StageButton
        icon="close"
        caption="End"
        label="End the simulated visit"
        onPress={simulation.stop}
      />
      {picking && <MarkerPicker onClose={() => setPicking(false)} />}
    </View>
  );
}

const useStyles = themed(palette => ({
  words: { flex: 1, paddingVertical: space.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    backgroundColor: palette.stage,
  },
}));
