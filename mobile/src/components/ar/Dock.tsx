import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Icon, Touch, Txt, type IconName } from '../common';
import { MAX_TEXT_SCALE } from './labelSizes';
import { useOverCamera } from './overCamera';

function DockButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}) {
  const { control } = useOverCamera();
  return (
    <Touch label={label} onPress={onPress} style={[control, styles.button]}>
      <Icon name={icon} tone="onStage" size={22} />
      <Txt
        variant="caption"
        tone="onStage"
        centred
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {label}
      </Txt>
    </Touch>
  );
}

interface Props {
  /** Left out while there is nothing to list. */
  onList?(): void;
  onEnterCode(): void;
}

/** The controls under the thumb, either side of the radar. */
export function Dock({
  onList,
  onEnterCode,
  children,
}: PropsWithChildren<Props>) {
  return (
    <View style={styles.dock}>
      {onList && (
        <DockButton icon="format-list-bulleted" label="List" onPress={onList} />
      )}
      {children}
      <DockButton icon="keyboard" label="Enter code" onPress={onEnterCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingTop: space.xs,
  },
  button: {
    minWidth: 84,
    maxWidth: '31%',
    flexDirection: 'column',
    gap: 2,
    padding: space.sm,
    borderRadius: 20,
  },
});
