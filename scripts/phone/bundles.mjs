import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { inMobile, packageOf, reactNative, readJson, run } from './tools.mjs';

const BROWSER_PACKAGES = [
  'barcode-detector',
  'html2canvas-pro',
  'leaflet',
  'react-dom',
  'react-native-web',
  'three',
  'zxing-wasm',
];

// Node has all of these, so tests pass with them. Hermes and React Native have none.
const MISSING_ON_PHONES = new RegExp(
  [
    /(?<![\w.'"])(TextDecoder|structuredClone|crypto|WebAssembly|FinalizationRegistry)\b/,
    /\b(Intl\.(Segmenter|PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|Locale))\b/,
    /\b((Object|Map)\.groupBy|Array\.fromAsync|AbortSignal\.(any|timeout)|URL\.(canParse|parse))\b/,
    /\.(toSorted|throwIfAborted)\b/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

// React Native and Sentry know their engine, and the generated pages run in a web view.
const NOT_SEARCHED = /\/(react-native|@sentry|generated)\/|\.json$/;

const HERMESC = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
}[`${process.platform} ${process.arch}`];
const BYTECODE_MAGIC = 'c61fbc03c103191f';

/** Bundles as Gradle and Xcode do for a release, and gives the files that went in. */
export async function makeBundle(platform, folder) {
  const file = path.join(folder, `${platform}.js`);
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${path.join(folder, `${platform}-assets`)}`,
  );
  const { sources, sourcesContent } = readJson(`${file}.map`);
  const modules = sources.map((source, index) => ({
    name: source.replaceAll('\\', '/'),
    text: sourcesContent[index],
  }));
  const packages = new Set(
    modules.flatMap(({ name }) => packageOf(name) ?? []),
  );
  return { platform, file, modules, packages };
}

/** What a file uses of the missing features, unless it first asks whether they exist. */
function missingIn({ name, text }) {
  if (NOT_SEARCHED.test(name) || !text.match(MISSING_ON_PHONES)) {
    return [];
  }
  const code = ts.transpile(
    text,
    { removeComments: true, jsx: ts.JsxEmit.Preserve },
    name,
  );
  return [...new Set(code.match(MISSING_ON_PHONES))]
    .filter(feature => !code.includes(`typeof ${feature}`))
    .map(feature => `${name} uses ${feature}, which phones lack`);
}

export function checkContents({ platform, modules, packages }) {
  const own = modules.map(({ name }) => name).filter(name => !packageOf(name));
  assert.deepEqual(
    [
      ...own.filter(name =>
        /\.(web|test)\.|\/(testing|__mocks__)\//.test(name),
      ),
      ...BROWSER_PACKAGES.filter(name => packages.has(name)),
    ].map(name => `${name} does not belong on a phone`),
    [],
  );
  assert.deepEqual(modules.flatMap(missingIn), []);
  assert.equal(
    own.some(name => name.includes('.android.')),
    platform === 'android',
  );
  return `${modules.length} modules, none for browsers or tests`;
}

export async function checkBytecode({ file }) {
  if (!HERMESC) {
    return `skipped, since React Native has no compiler for ${process.platform} on ${process.arch}`;
  }
  await run(inMobile('../node_modules/hermes-compiler/hermesc', HERMESC), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${file}.hbc`,
    file,
  ]);
  const bytecode = readFileSync(`${file}.hbc`);
  assert.equal(bytecode.toString('hex', 0, 8), BYTECODE_MAGIC);
  assert.ok(bytecode.includes(readJson('app.json').name));
  return `${(bytecode.length / 2 ** 20).toFixed(1)} MB`;
}
