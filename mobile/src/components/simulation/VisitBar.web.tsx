import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { simulation, useIsSimulated } from '../../device/simulation.web';
import { layout } from '../../styles/layout';
import { space, TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Icon, Touch, Txt, type IconName } from '../common';
import { MarkerPicker } from './MarkerPicker.web';

function BarButton({
  icon,
  caption,
  ...touch
}: {
  icon: IconName;
  caption: string;
  label: string;
  onPress(): void;
}) {
  const styles = useStyles();
  return (
    <Touch style={styles.button} {...touch}>
      <Icon name={icon} tone="brand" size={20} />
      <Txt variant="caption" tone="onStage">
        {caption}
      </Txt>
    </Touch>
  );
}

/** Stands above every screen for as long as the visit is simulated. */
export function VisitBar() {
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const holding = useSyncExternalStore(
    simulation.subscribe,
    () => simulation.get()?.heldCode,
  );
  if (!useIsSimulated()) {
    return null;
  }
  return (
    <View role="region" aria-label="Simulated visit" style={styles.bar}>
      <View style={layout.fill}>
        <Txt variant="button" tone="brand">
          Simulated visit
        </Txt>
        <Txt variant="caption" tone="onStage">
          Drag or use arrow keys to look and walk
        </Txt>
      </View>
      {holding ? (
        <BarButton
          icon="hide-image"
          caption="Put away"
          label="Put away the marker"
          onPress={() => simulation.hold(null)}
        />
      ) : (
        <BarButton
          icon="qr-code-2"
          caption="Marker"
          label="Hold up a marker"
          onPress={() => setPicking(true)}
        />
      )}
      <BarButton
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
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    paddingLeft: space.md,
    backgroundColor: palette.stage,
  },
  button: {
    minWidth: TARGET + space.xs,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
