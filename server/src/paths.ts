import { fileURLToPath } from 'node:url';

/** Both this file and the bundle in dist/server lie two folders below it. */
export const packageRoot = fileURLToPath(new URL('../..', import.meta.url));
