import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import type { Palette } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

/** A line of small text behind an icon. */
export function Fact({
  icon,
  tone = 'quiet',
  children,
}: PropsWithChildren<{ icon: IconName; tone?: keyof Palette }>) {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={18} tone={tone} />
      <Txt variant="small" tone={tone} style={layout.shrink}>
        {children}
      </Txt>
    </View>
  );
}
