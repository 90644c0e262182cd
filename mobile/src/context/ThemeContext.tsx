import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { useColorScheme } from 'react-native';
import type { Scheme } from '../styles/theme';

export type ThemeChoice = Scheme | 'system';

interface Theme {
  scheme: Scheme;
  choice: ThemeChoice;
  choose(choice: ThemeChoice): void;
}

const preferences = createAsyncStorage('preferences');
const ThemeContext = createContext<Theme>({
  scheme: 'light',
  choice: 'system',
  choose() {},
});

export const useTheme = () => useContext(ThemeContext);

export function ThemeProvider({ children }: PropsWithChildren) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [choice, setChoice] = useState<ThemeChoice>('system');

  // With a broken store, a choice simply lasts until the app closes.
  useEffect(() => {
    preferences
      .getItem('theme')
      .then(
        saved => (saved === 'light' || saved === 'dark') && setChoice(saved),
      )
      .catch(() => {});
  }, []);

  const theme = useMemo<Theme>(
    () => ({
      scheme: choice === 'system' ? system : choice,
      choice,
      choose(next) {
        setChoice(next);
        preferences.setItem('theme', next).catch(() => {});
      },
    }),
    [choice, system],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
