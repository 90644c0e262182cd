import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Short fields that share a line. */
export function SideBySide({ children }: PropsWithChildren) {
  return (
    <View style={styles.line}>
      {Children.map(children, child => (
        <View style={styles.half}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  half: { flexGrow: 1, flexBasis: 130 },
});
