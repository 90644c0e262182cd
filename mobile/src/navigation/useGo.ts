import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Routes } from './routes';

/** The navigators, under the tabs, that hold a screen. One not named opens from wherever the visitor is. */
const homes: Partial<Record<keyof Routes, string[]>> = {
  ArScan: ['ArTab'],
  CityHub: ['StreetTab', 'Street'],
  Shops: ['StreetTab', 'Street'],
  Exhibitions: ['StreetTab', 'Street'],
  Park: ['ParkTab'],
  ParkMap: ['MapTab'],
  More: ['MoreTab'],
  Console: ['MoreTab'],
};

type Go = <Name extends keyof Routes>(
  name: Name,
  ...params: undefined extends Routes[Name] ? [Routes[Name]?] : [Routes[Name]]
) => void;

/** Opens a screen by name, switching tab if it lives in another. */
export function useGo(): Go {
  const navigation = useNavigation();
  return useCallback(
    (name: keyof Routes, params?: object) => {
      const home = homes[name];
      // `initial: false` keeps More under the console when that tab has not been opened yet.
      const leaf = {
        screen: name as string,
        params,
        pop: true,
        initial: name !== 'Console',
      };
      const target = (home ? ['Tabs', ...home] : []).reduceRight(
        (inner, screen) => ({
          screen,
          params: inner,
          pop: true,
          initial: true,
        }),
        leaf,
      );
      navigation.dispatch(
        CommonActions.navigate(target.screen, target.params, {
          pop: Boolean(home),
        }),
      );
    },
    [navigation],
  ) as Go;
}
