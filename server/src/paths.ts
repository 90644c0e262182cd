import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** Both this file and the bundle in dist/server lie two folders below it. */
export const packageRoot = fileURLToPath(new URL('../..', import.meta.url));

export const readManifest = (): { version: string; description: string } =>
  JSON.parse(readFileSync(path.join(packageRoot, 'package.json'), 'utf8'));
