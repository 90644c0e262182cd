import { useGo } from '../../navigation/useGo';
import { Button } from '../common';

interface Settings {
  canOpenSettings: boolean;
  openSettings(): void;
}

/** A browser cannot open its own settings, so there the visitor is told where they are. */
export const howToAllow = ({ canOpenSettings }: Settings) =>
  canOpenSettings
    ? 'Allow it in Settings.'
    : "Allow it in the browser's site settings.";

export function SettingsButton({ canOpenSettings, openSettings }: Settings) {
  return (
    <Button
      icon="settings"
      label={canOpenSettings ? 'Open settings' : 'Check settings'}
      onPress={() => openSettings()}
    />
  );
}

export function MapButton() {
  const go = useGo();
  return (
    <Button
      variant="plain"
      icon="map"
      label="Open Map"
      onPress={() => go('ParkMap')}
    />
  );
}
