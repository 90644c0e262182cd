import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale, type Palette } from '../../styles/theme';
import { usePalette } from '../../styles/themed';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: keyof Palette;
  centred?: boolean;
}

export function Txt({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: Props) {
  const color = usePalette()[tone];
  return (
    <Text
      style={[styles[variant], { color }, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  centred: { textAlign: 'center' },
});
