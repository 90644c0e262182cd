import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { palettes, type Palette } from './theme';

export const usePalette = () => palettes[useTheme().scheme];

/** Builds a style sheet once for each scheme; the hook gives the current one. */
export function themed<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
