import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CrashGuard } from '../components/app/CrashGuard';
import type { Routes } from './routes';

export const Stack = createNativeStackNavigator<Routes>();

function Guarded({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  return (
    <CrashGuard
      onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {children}
    </CrashGuard>
  );
}

export const guardScreen = ({ children }: { children: ReactElement }) => (
  <Guarded>{children}</Guarded>
);

/** A native stack whose screens draw their own headings and crash alone. */
export function GuardedStack({
  animation,
  children,
}: PropsWithChildren<{ animation: 'default' | 'slide_from_bottom' }>) {
  const still = useReducedMotion();
  return (
    <Stack.Navigator
      screenLayout={guardScreen}
      screenOptions={{
        headerShown: false,
        animation: still ? 'none' : animation,
      }}
    >
      {children}
    </Stack.Navigator>
  );
}
