// npm runs this after installing in the checkout, before packing, and for an install from a git URL.
import { runNode } from './lib/run.mjs';

runNode(
  'node_modules/patch-package/index.js',
  '--patch-dir=mobile/patches',
  '--error-on-fail',
);

// `npm ci` only readies the checkout; `npm start` builds when it needs to.
if (
  process.env.npm_command !== 'ci' ||
  process.env.INIT_CWD !== process.cwd()
) {
  await import('./build.mjs');
  // An installed package may be read-only, so it brings the sample's map ready drawn.
  process.env.PARK_DIR = 'parks/sample';
  runNode('dist/server/cli.mjs', 'park', 'build');
}
