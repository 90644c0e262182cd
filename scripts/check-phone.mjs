// Does all of a phone build that needs no SDK, for both platforms, in a temporary folder.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import './generate.mjs';
import { copyPhoneAssets } from './phone/assets.mjs';
import { checkBytecode, checkContents, makeBundle } from './phone/bundles.mjs';
import {
  checkAutolinking,
  checkCodegen,
  linkedLibraries,
} from './phone/linking.mjs';
import { checkProject } from './phone/projects.mjs';
import { checkWorklets } from './phone/worklets.mjs';

const folder = mkdtempSync(path.join(tmpdir(), 'park-guide-phone-'));
const assets = path.join(folder, 'bundled');
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

function fail(name, error) {
  console.error(`✗ ${name}: ${error.message}`);
  process.exitCode = 1;
}

async function step(name, check) {
  try {
    console.log(`✓ ${name}: ${await check()}`);
  } catch (error) {
    fail(name, error);
  }
}

async function checkPlatform(platform) {
  const bundle = await makeBundle(platform, folder);
  const linked = await linkedLibraries(platform);
  await step(`${platform} bundle`, () => checkContents(bundle));
  await step(`${platform} bytecode`, () => checkBytecode(bundle));
  await step(`${platform} autolinking`, () => checkAutolinking(linked, bundle));
  await step(`${platform} codegen`, () =>
    checkCodegen(platform, linked, folder),
  );
  await step(`${platform} project`, () => checkProject(bundle, assets));
}

copyPhoneAssets(assets);
await step('worklets', checkWorklets);
console.log(
  'Bundling for Android and iOS, which takes minutes the first time…',
);
await Promise.all(
  ['android', 'ios'].map(platform =>
    checkPlatform(platform).catch(error => fail(platform, error)),
  ),
);
