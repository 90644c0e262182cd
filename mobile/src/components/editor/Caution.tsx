import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Fact } from '../common';

/** Something worth a second look that does not prevent saving. */
export function Caution({
  message,
  children,
}: PropsWithChildren<{ message: string }>) {
  return (
    <View role="status" style={useStyles().box}>
      <Fact icon="warning-amber" tone="warning">
        {message}
      </Fact>
      {children}
    </View>
  );
}

const useStyles = themed(palette => ({
  box: {
    gap: space.sm,
    padding: 12,
    borderRadius: radius.field,
    backgroundColor: palette.warningTint,
  },
}));
