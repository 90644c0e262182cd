import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Touch } from './Touch';

type Props = PropsWithChildren<{
  style?: StyleProp<ViewStyle>;
  /** No padding, for a picture that runs to the edge. */
  flush?: boolean;
}> &
  ({ label: string; onPress(): void } | { label?: never; onPress?: never });

export function Card({ children, style, flush, label, onPress }: Props) {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  return onPress ? (
    <Touch label={label} onPress={onPress} style={look}>
      {children}
    </Touch>
  ) : (
    <View style={look}>{children}</View>
  );
}

const useStyles = themed(palette => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  padded: { padding: space.md, gap: space.sm },
}));
