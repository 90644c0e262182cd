import type { MapColors } from '../device/mapDrawing';
import { palettes, type Scheme } from './theme';

/** `land` is the colour into which the tiles fade at the edge of the park. */
export const mapColors: Record<Scheme, MapColors> = {
  light: {
    land: '#F3F1E6',
    outline: '#FFFFFF',
    onPin: palettes.light.onAccent,
    onCluster: palettes.light.text,
    route: palettes.light.brandText,
    routeCasing: palettes.light.page,
    visitor: '#1A73E8',
    accuracy: 'rgba(26, 115, 232, 0.16)',
  },
  dark: {
    land: '#1B2024',
    outline: palettes.dark.text,
    onPin: palettes.dark.onAccent,
    onCluster: palettes.light.text,
    route: palettes.dark.brandText,
    routeCasing: palettes.dark.page,
    visitor: '#4D9BFF',
    accuracy: 'rgba(77, 155, 255, 0.22)',
  },
};
