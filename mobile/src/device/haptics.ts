import { Vibration } from 'react-native';

export function buzz(durationMs: number): void {
  Vibration.vibrate(durationMs);
}
