import { cpSync } from 'node:fs';
import path from 'node:path';
import { root, runNode } from '../lib/run.mjs';

const FONT = '@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf';

/** Fills a folder with the park's map and the heading font, for Gradle and Xcode to bundle. */
export function copyPhoneAssets(folder) {
  runNode(
    '--import=tsx',
    'server/src/cli/index.ts',
    'park',
    'build',
    '--copy-to',
    path.join(folder, 'atlas'),
  );
  cpSync(
    path.join(root, 'node_modules', FONT),
    path.join(folder, 'fonts', path.basename(FONT)),
  );
}
