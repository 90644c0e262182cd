import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { root } from '../lib/run.mjs';

export const inMobile = (...parts) => path.resolve(root, 'mobile', ...parts);
export const readText = (...parts) => readFileSync(inMobile(...parts), 'utf8');
export const readJson = (...parts) => JSON.parse(readText(...parts));

/** Undefined for the project's own files. */
export const packageOf = file =>
  file.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1];
export const manifestOf = name =>
  readJson('../node_modules', name, 'package.json');

export const run = (program, args) =>
  promisify(execFile)(program, args, { cwd: inMobile(), maxBuffer: 2 ** 26 });

export const reactNative = (...args) =>
  run(process.execPath, ['../node_modules/react-native/cli.js', ...args]);
