import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { inMobile, manifestOf, reactNative } from './tools.mjs';

export async function linkedLibraries(platform) {
  const { dependencies } = JSON.parse((await reactNative('config')).stdout);
  return Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
}

const isNative = name =>
  existsSync(inMobile('../node_modules', name, 'android/src'));

/** A library that is imported but not linked crashes the app; the reverse is dead weight. */
export function checkAutolinking(linked, { packages }) {
  const needed = [...packages].filter(isNative).flatMap(name => {
    const { peerDependencies = {}, peerDependenciesMeta } = manifestOf(name);
    const peers = Object.keys(peerDependencies).filter(
      peer => isNative(peer) && !peerDependenciesMeta?.[peer]?.optional,
    );
    return [name, ...peers];
  });
  assert.deepEqual(linked.toSorted(), [...new Set(needed)].sort());
  return `${linked.length} native libraries, just those that the bundle needs`;
}

export async function checkCodegen(platform, linked, folder) {
  const output = path.join(folder, `${platform}-codegen`);
  await reactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${output}`,
  );
  const made = readdirSync(output, { recursive: true }).map(file =>
    path.basename(file),
  );
  const headers = linked
    .map(name => manifestOf(name).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(({ name }) => `${name}.h`);
  assert.notEqual(headers.length, 0);
  assert.deepEqual(
    headers.filter(header => !made.includes(header)),
    [],
  );
  return `interfaces for ${headers.length} libraries`;
}
