import { MARKER_DESIGNS, type MarkerDesign } from '@park-guide/core';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Touch, Txt } from '../common';
import { MarkerFrame } from './MarkerFrame';

export const designNames: Record<MarkerDesign, string> = {
  classic: 'Classic',
  wave: 'Wave',
  leaf: 'Leaf',
};

interface Props {
  value: MarkerDesign;
  disabled: boolean;
  onChange(design: MarkerDesign): void;
}

export function DesignChoice({ value, disabled, onChange }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Design" style={layout.wrap}>
      {MARKER_DESIGNS.map(design => (
        <Touch
          key={design}
          role="radio"
          label={designNames[design]}
          aria-checked={design === value}
          disabled={disabled}
          onPress={() => design !== value && onChange(design)}
          style={[styles.design, design === value && styles.chosen]}
        >
          <MarkerFrame design={design} scale={1 / 6} />
          <Txt variant="label" tone={design === value ? 'brandText' : 'text'}>
            {designNames[design]}
          </Txt>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themed(palette => ({
  design: {
    flexGrow: 1,
    minWidth: 88,
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.quietTint,
  },
  chosen: { borderColor: palette.brandText },
}));
