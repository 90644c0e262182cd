import { Button } from '../common';

/** Safari on a phone gives no compass until a tap has asked for it. */
export function CompassButton({ onPress }: { onPress(): void }) {
  const mustAsk =
    navigator.maxTouchPoints > 0 &&
    'requestPermission' in (window.DeviceOrientationEvent ?? {});
  return (
    mustAsk && (
      <Button
        variant="outlined"
        icon="explore"
        label="Use compass"
        onPress={onPress}
      />
    )
  );
}
