// Writes mobile/src/generated/, which the app imports.
import { existsSync } from 'node:fs';
import './build-pages.mjs';
import { settingsFile, writePhoneSettings } from './lib/phone-settings.mjs';

// Settings made for a phone build are not replaced by a test run.
if (!existsSync(settingsFile)) {
  writePhoneSettings({ API_URL: 'http://localhost:3000' });
}
