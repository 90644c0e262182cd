import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that takes a tap. */
export function Touch({ label, style, ...rest }: TouchProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        style,
        (pressed || rest.disabled) && styles.dimmed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
