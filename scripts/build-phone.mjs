// Makes what a phone build bundles: its settings, its pages, its font and the park's map.
import { config } from 'dotenv';
import {
  apiUrlOf,
  writeGradleSettings,
  writePhoneSettings,
} from './lib/phone-settings.mjs';
import { root } from './lib/run.mjs';
import { copyPhoneAssets } from './phone/assets.mjs';

process.chdir(root);
config({ quiet: true });

if (!apiUrlOf(process.env.API_URL)) {
  console.error(
    "Set API_URL to your server's address, such as https://guide.example.org",
  );
  process.exit(1);
}

await import('./build-pages.mjs');
copyPhoneAssets('mobile/bundled');
writePhoneSettings(process.env);
writeGradleSettings(process.env);
