// Bundles each mobile/src/pages/<name>/main.ts, with the CSS that it imports:
// as one inline document for the phones' web view, and as files for browsers.
import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const source = path.join(import.meta.dirname, '../mobile/src/pages');
const generated = path.join(source, '../generated');
const served = path.join(generated, 'public/pages');

// Nothing that a page does on a phone can reach the network.
const PHONE_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'font-src data:',
  'connect-src data: blob:',
].join('; ');

const documentOf = ({ name, head = '', css, script }) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">${head}
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Park guide ${name}</title>
<style>html,body{margin:0;height:100%;overflow:hidden;touch-action:none}${css}</style>
</head>
<body>${script}</body>
</html>
`;

const entryOf = name => path.join(source, name, 'main.ts');

async function buildPage(name) {
  const { outputFiles } = await build({
    entryPoints: [entryOf(name)],
    outdir: served,
    write: false,
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    loader: { '.png': 'dataurl', '.ttf': 'dataurl' },
    logLevel: 'error',
  });
  const output = ending =>
    outputFiles.find(file => file.path.endsWith(ending))?.text ?? '';
  const [js, css] = [output('.js'), output('.css')];

  await writeFile(path.join(served, `${name}.js`), js);
  await writeFile(
    path.join(served, `${name}.html`),
    documentOf({ name, css, script: `<script src="${name}.js"></script>` }),
  );
  return documentOf({
    name,
    css,
    head: `<meta http-equiv="Content-Security-Policy" content="${PHONE_POLICY}">`,
    script: `<script>${js}</script>`,
  });
}

await mkdir(served, { recursive: true });
const names = (await readdir(source)).filter(name => existsSync(entryOf(name)));
const inline = await Promise.all(
  names.map(async name => [name, await buildPage(name)]),
);
await writeFile(
  path.join(generated, 'pages.ts'),
  `export const pages: Record<string, string> = ${JSON.stringify(Object.fromEntries(inline))};\n`,
);
