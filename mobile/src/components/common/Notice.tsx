import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { usePalette } from '../../styles/themed';
import type { IconName } from './Icon';
import { KindDisc } from './KindDisc';
import { Txt } from './Txt';

interface Props {
  /** Without one, a spinner shows. */
  icon?: IconName;
  title: string;
  message?: string;
}

/** A loading, empty or failed state. Its children are the buttons that lead on. */
export function Notice({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<Props>) {
  const { brandText } = usePalette();
  return (
    <View style={styles.notice}>
      {icon ? (
        <KindDisc icon={icon} size={72} />
      ) : (
        <ActivityIndicator size="large" color={brandText} aria-hidden />
      )}
      <Txt variant="heading" role="heading" centred>
        {title}
      </Txt>
      {message ? (
        <Txt tone="quiet" centred>
          {message}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: space.lg,
  },
});
