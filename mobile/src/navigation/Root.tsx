import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAccount } from '../lib/account';
import { ArGameScreen } from '../screens/ArGameScreen';
import { HolidaysScreen } from '../screens/HolidaysScreen';
import { MarkerScreen } from '../screens/MarkerScreen';
import { MarkerSheetScreen } from '../screens/MarkerSheetScreen';
import { PhotoZoneScreen } from '../screens/PhotoZoneScreen';
import { RecordFormScreen } from '../screens/RecordFormScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { palettes, type Scheme } from '../styles/theme';
import { linking } from './linking';
import type { Routes } from './routes';
import { GuardedStack, Stack } from './stack';
import { Tabs } from './Tabs';

const container = createNavigationContainerRef<Routes>();

function navigationTheme(scheme: Scheme) {
  const { brandText, page, text, border, dangerFill } = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: brandText,
      background: page,
      card: page,
      text,
      border,
      notification: dangerFill,
    },
  };
}

export function Root({ initialState }: { initialState?: InitialState }) {
  const { scheme } = useTheme();
  const { expired } = useAccount();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);

  // Sign-in opens over whatever is showing, so a half-filled form is still there afterwards.
  useEffect(() => {
    if (expired && container.isReady()) {
      container.navigate('SignIn');
    }
  }, [expired]);

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <GuardedStack animation="slide_from_bottom">
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="PhotoZone" component={PhotoZoneScreen} />
        <Stack.Screen name="ArGame" component={ArGameScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="RecordForm" component={RecordFormScreen} />
        <Stack.Screen name="Holidays" component={HolidaysScreen} />
        <Stack.Screen name="Marker" component={MarkerScreen} />
        <Stack.Screen name="MarkerSheet" component={MarkerSheetScreen} />
      </GuardedStack>
    </NavigationContainer>
  );
}
