import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { BackgroundSync } from './components/app/BackgroundSync';
import { QuestionHost } from './components/app/QuestionHost';
import { ToastHost } from './components/app/ToastHost';
import { VisitBar } from './components/simulation';
import { PositionProvider } from './context/PositionContext';
import { ThemeProvider } from './context/ThemeContext';
import { restoreAccount } from './lib/account';
import { queryClient } from './lib/queryClient';
import { Root } from './navigation/Root';

export function App({ initialState }: { initialState?: InitialState }) {
  const [accountKnown, setAccountKnown] = useState(false);
  useEffect(() => {
    restoreAccount().then(() => setAccountKnown(true));
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <PositionProvider>
              {accountKnown && <BackgroundSync />}
              <VisitBar />
              {accountKnown && <Root initialState={initialState} />}
              <QuestionHost />
              <ToastHost />
            </PositionProvider>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
