import './generate.mjs';
import { runJest } from './lib/jest.mjs';

const chosen = process.argv.slice(2);
const args = chosen.length ? ['--passWithNoTests', ...chosen] : [];

const passed = await runJest([
  { args, esm: true },
  { args: ['--config=mobile/jest.config.js', ...args] },
]);
process.exitCode = passed ? 0 : 1;
