import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './run.mjs';

const generated = path.join(root, 'mobile/src/generated');
export const settingsFile = path.join(generated, 'settings.json');

/** The server's address, also from a pasted address of the browser app. Null if it is neither. */
export function apiUrlOf(typed = '') {
  if (!/^\s*https?:\/\//i.test(typed) || !URL.canParse(typed)) {
    return null;
  }
  const { origin, pathname } = new URL(typed);
  return origin + pathname.replace(/\/app(\/.*)?$|\/+$/, '');
}

const mapsKeyOf = ({ GOOGLE_MAPS_KEY = '' }) => GOOGLE_MAPS_KEY.trim();

export function writePhoneSettings(env) {
  const settings = {
    apiUrl: apiUrlOf(env.API_URL),
    sentryDsn: env.SENTRY_DSN?.trim() ?? '',
    hasGoogleMapsKey: mapsKeyOf(env) !== '',
  };
  writeFileSync(settingsFile, JSON.stringify(settings));
}

/** Gradle takes the key from here, so that the app never expects one that its manifest lacks. */
export function writeGradleSettings(env) {
  const settings = {
    apiUrl: apiUrlOf(env.API_URL),
    googleMapsKey: mapsKeyOf(env),
  };
  writeFileSync(path.join(generated, 'android.json'), JSON.stringify(settings));
}
