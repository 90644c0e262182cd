// Renders both phones' icons and launch marks from mobile/src/assets/icon.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { root } from './lib/run.mjs';

process.chdir(path.join(root, 'mobile'));

// The drawing is an Android adaptive icon: 108 dp square, with a margin that launchers crop.
const WHOLE = '0 0 108 108';
const MIDDLE = '14 14 80 80';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_PT = 162;

const icon = readFileSync('src/assets/icon.svg', 'utf8').replace(
  /<\/?svg.*?>/g,
  '',
);
const mark = icon.replace(/<path id="ground".*?>/, '');
const round = `<clipPath id="disc"><circle cx="54" cy="54" r="38"/></clipPath>
  <g clip-path="url(#disc)">${icon}</g>`;
// Themed icons keep only the opacity, so the mark's light parts become holes.
const stencil = `<filter id="dark"><feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 -2 0 1.05 0"/></filter>
  <g filter="url(#dark)">${mark}</g>`;

const draw = (shapes, viewBox, px) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${px}" height="${px}">${shapes}</svg>`,
    ),
  ).png({ compressionLevel: 9 });

for (const [density, scale] of Object.entries(DENSITIES)) {
  const name = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
  await draw(round, MIDDLE, 48 * scale).toFile(`${name}.png`);
  await draw(mark, WHOLE, 108 * scale).toFile(`${name}_foreground.png`);
  await draw(stencil, WHOLE, 108 * scale).toFile(`${name}_monochrome.png`);
}

const catalogue = 'ios/ParkGuide/Images.xcassets';
// Xcode makes every smaller size from this one. The App Store refuses an alpha channel.
await draw(icon, MIDDLE, 1024)
  .removeAlpha()
  .toFile(`${catalogue}/AppIcon.appiconset/icon.png`);
for (const scale of [2, 3]) {
  await draw(mark, WHOLE, LAUNCH_MARK_PT * scale).toFile(
    `${catalogue}/LaunchMark.imageset/mark@${scale}x.png`,
  );
}
