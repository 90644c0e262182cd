// Makes what a phone build bundles: its settings, its pages and the park's map.
import { config } from 'dotenv';
import './build-pages.mjs';
import { writePhoneSettings } from './lib/phone-settings.mjs';
import { runNode } from './lib/run.mjs';

config({ quiet: true });

if (!/^\s*https?:\/\/\S/i.test(process.env.API_URL ?? '')) {
  console.error(
    "Set API_URL to your server's address, such as https://guide.example.org",
  );
  process.exit(1);
}

writePhoneSettings(process.env);
runNode(
  '--import=tsx',
  'server/src/cli/index.ts',
  'park',
  'build',
  '--copy-to',
  'mobile/bundled/atlas',
);
