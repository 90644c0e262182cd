import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  label: string;
  on: boolean;
  onPress(): void;
  icon?: IconName;
  role?: 'checkbox' | 'radio' | 'tab';
}

export function Pill({ label, on, onPress, icon, role = 'checkbox' }: Props) {
  const styles = useStyles();
  const tone = on ? 'brandText' : 'text';
  const shown = on && role === 'checkbox' ? 'check' : icon;
  const state =
    role === 'tab' ? { 'aria-selected': on } : { 'aria-checked': on };
  return (
    <Touch
      label={label}
      role={role}
      onPress={onPress}
      style={styles.target}
      {...state}
    >
      <View style={[styles.pill, on && styles.on]}>
        {shown && <Icon name={shown} size={18} tone={tone} />}
        <Txt variant="label" tone={tone}>
          {label}
        </Txt>
      </View>
    </Touch>
  );
}

interface RowProps {
  label: string;
  role?: 'group' | 'radiogroup' | 'tablist';
  /** On several lines, when every choice should be in sight. */
  wrap?: boolean;
}

/** Pills that scroll sideways, from one edge of the screen to the other. */
export function PillRow({
  label,
  role = 'group',
  wrap,
  children,
}: PropsWithChildren<RowProps>) {
  const styles = useStyles();
  const row = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, wrap && styles.wrapped]}
    >
      {children}
    </View>
  );
  return wrap ? (
    row
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

const useStyles = themed(palette => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: {
    flexDirection: 'row',
    columnGap: space.sm,
    paddingHorizontal: space.md,
  },
  wrapped: { flexWrap: 'wrap' },
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  on: { borderColor: palette.brandText, backgroundColor: palette.brandTint },
}));
