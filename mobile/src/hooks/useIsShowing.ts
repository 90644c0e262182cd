import { useIsFocused } from '@react-navigation/native';
import { useInForeground } from './useInForeground';

/** Whether this screen is the one in front, in an app that is itself on screen. */
export function useIsShowing(): boolean {
  const inForeground = useInForeground();
  return useIsFocused() && inForeground;
}
