import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Icon, Touch, Txt, type IconName } from '../common';
import { MAX_TEXT_SCALE } from './labelSizes';
import { useOverCamera } from './overCamera';

interface ButtonProps {
  icon: IconName;
  label: string;
  /** Shown in place of a label that is too long. */
  caption?: string;
  onPress(): void;
}

/** An icon over a word, for a bar in the stage colour. */
export function StageButton({
  icon,
  label,
  caption = label,
  onPress,
}: ButtonProps) {
  return (
    <Touch label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone="brand" size={22} />
      <Txt
        variant="caption"
        tone="onStage"
        centred
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {caption}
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
  const { control } = useOverCamera();
  return (
    <View style={[control, styles.dock, Boolean(children) && styles.withRadar]}>
      {onList && (
        <View style={styles.wing}>
          <StageButton
            icon="format-list-bulleted"
            label="List"
            onPress={onList}
          />
        </View>
      )}
      <View style={styles.radar}>{children}</View>
      <View style={styles.wing}>
        <StageButton icon="keyboard" label="Enter code" onPress={onEnterCode} />
      </View>
    </View>
  );
}

const RADAR_OVERHANG = 20;

const styles = StyleSheet.create({
  dock: { alignSelf: 'center' },
  withRadar: { marginVertical: RADAR_OVERHANG },
  radar: { marginVertical: -RADAR_OVERHANG },
  wing: { width: 100 },
  button: { minWidth: 56, alignItems: 'center', gap: 2, padding: space.sm },
});
