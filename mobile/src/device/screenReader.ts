import { AccessibilityInfo } from 'react-native';
import type { WatchScreenReader } from './screenReader.types';

export const watchScreenReader: WatchScreenReader = listener => {
  void AccessibilityInfo.isScreenReaderEnabled().then(listener);
  const subscription = AccessibilityInfo.addEventListener(
    'screenReaderChanged',
    listener,
  );
  return () => subscription.remove();
};
