import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/themed';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  /** One of the theme's accents; the brand's tint without it. */
  color?: string;
  size?: number;
}

export function KindDisc({ icon, color, size = 44 }: Props) {
  const { brandTint } = usePalette();
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: color ?? brandTint,
        },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        tone={color ? 'onAccent' : 'brandText'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
