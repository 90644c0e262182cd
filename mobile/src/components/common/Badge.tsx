import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, space } from '../../styles/theme';
import { usePalette } from '../../styles/themed';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export type BadgeTone = 'good' | 'warning' | 'danger' | 'quiet' | 'brand';

interface Props {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'quiet', icon }: Props) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const textTone = tone === 'brand' ? 'brandText' : tone;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={16} tone={textTone} />}
      <Txt variant="label" tone={textTone} style={layout.shrink}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.field,
  },
});
