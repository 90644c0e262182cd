// Makes what a phone build bundles: its settings, its pages, its font and the park's map.
import { cpSync } from 'node:fs';
import { config } from 'dotenv';
import {
  apiUrlOf,
  writeGradleSettings,
  writePhoneSettings,
} from './lib/phone-settings.mjs';
import { root, runNode } from './lib/run.mjs';

process.chdir(root);
config({ quiet: true });

if (!apiUrlOf(process.env.API_URL)) {
  console.error(
    "Set API_URL to your server's address, such as https://guide.example.org",
  );
  process.exit(1);
}

await import('./build-pages.mjs');
runNode(
  '--import=tsx',
  'server/src/cli/index.ts',
  'park',
  'build',
  '--copy-to',
  'mobile/bundled/atlas',
);
cpSync(
  'node_modules/@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf',
  'mobile/bundled/fonts/Comfortaa_700Bold.ttf',
);
writePhoneSettings(process.env);
writeGradleSettings(process.env);
