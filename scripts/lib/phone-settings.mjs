import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './run.mjs';

export const settingsFile = path.join(
  root,
  'mobile/src/generated/settings.json',
);

export function writePhoneSettings({
  API_URL,
  SENTRY_DSN = '',
  GOOGLE_MAPS_KEY,
}) {
  const settings = {
    apiUrl: new URL(API_URL).href.replace(/\/+$/, ''),
    sentryDsn: SENTRY_DSN,
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_KEY),
  };
  writeFileSync(settingsFile, JSON.stringify(settings));
}
