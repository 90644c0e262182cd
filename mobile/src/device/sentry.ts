import { addBreadcrumb, captureException, init } from '@sentry/react-native';
import type { LoadSentry } from './sentry.types';

export const loadSentry: LoadSentry = (options, onReady) => {
  // The native transport would store events for later; the fetch transport drops them.
  init({ ...options, enableNative: false, enableAutoSessionTracking: false });
  onReady({ addBreadcrumb, captureException });
};
