import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type { Palette } from '../../styles/theme';
import { usePalette } from '../../styles/themed';

export type IconName = MaterialIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
}

/** Decoration: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 24, tone = 'text' }: Props) {
  return (
    <MaterialIcons
      name={name}
      size={size}
      color={usePalette()[tone]}
      aria-hidden
    />
  );
}
