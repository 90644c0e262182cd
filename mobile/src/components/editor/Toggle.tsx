import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Icon, Touch } from '../common';

interface Props {
  label: string;
  on: boolean;
  disabled?: boolean;
  onChange(on: boolean): void;
}

/** A switch with a full-size target, which the platform's own lacks. */
export function Toggle({
  on,
  onChange,
  children,
  ...rest
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[layout.row, styles.target]}
      {...rest}
    >
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.knob, on && styles.knobOn]}>
          {on && <Icon name="check" size={16} tone="brand" />}
        </View>
      </View>
      {children}
    </Touch>
  );
}

const useStyles = themed(palette => ({
  target: { minHeight: TARGET },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.quietTint,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: palette.brand,
    backgroundColor: palette.brand,
  },
  knob: {
    width: 16,
    height: 16,
    borderRadius: 12,
    backgroundColor: palette.quiet,
  },
  knobOn: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.onBrand,
  },
}));
