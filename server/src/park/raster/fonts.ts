import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { GlobalFonts } from '@napi-rs/canvas';

/** It has most alphabets, from Latin and Cyrillic to Thai and those of India. */
const MAIN_FONT = 'google-sans';
const OTHER_FONTS = ['arabic', 'tc', 'sc', 'jp', 'kr'].map(
  script => `noto-sans-${script}`,
);

/** Lists of font families, as CSS writes them. */
export interface Typefaces {
  upright: string;
  italic: string;
}

const folderOf = (name: string) =>
  path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

const families = new Map<string, string>();

/** Each file becomes a family of its own, because a family shows only one of its files. */
function register(file: string): string {
  if (!families.has(file)) {
    const family = `map-${families.size}`;
    if (
      !GlobalFonts.registerFromPath(path.resolve(file), family, {
        weight: '100 900',
      })
    ) {
      throw new Error(`${file} is not a font that can be read.`);
    }
    families.set(file, family);
  }
  return `"${families.get(file)}"`;
}

/** A font comes in slices, of which only those that hold a wanted character are loaded. */
function slicesOf(font: string, wanted: number[]) {
  const folder = folderOf(`@fontsource-variable/${font}`);
  const table: Record<string, string> = JSON.parse(
    readFileSync(path.join(folder, 'unicode.json'), 'utf8'),
  );
  const covered = new Set<number>();
  const stems = Object.entries(table).flatMap(([slice, list]) => {
    const ranges = list.split(',').map(range =>
      range
        .replace('U+', '')
        .split('-')
        .map(hex => parseInt(hex, 16)),
    );
    const held = wanted.filter(code =>
      ranges.some(([from, to = from]) => code >= from && code <= to),
    );
    held.forEach(code => covered.add(code));
    const stem = `${font}-${slice.replace(/[[\]]/g, '')}-wght`;
    return held.length > 0 ? [path.join(folder, 'files', stem)] : [];
  });
  // As in CSS, a later slice wins over an earlier one.
  return { stems: stems.reverse(), covered };
}

/**
 * Loads what the text needs from the bundled fonts, so that the map looks the
 * same on any machine. The park's `ownFonts`, then Unifont, take what those lack.
 */
export function loadTypefaces(text: string, ownFonts: string[]): Typefaces {
  const wanted = [...new Set(` ${text}`)].map(letter => letter.codePointAt(0)!);
  const base = slicesOf(MAIN_FONT, wanted);
  const rest = wanted.filter(code => !base.covered.has(code));
  // The font that covers most goes first, so that Han characters take the local form.
  const others = OTHER_FONTS.map(font => slicesOf(font, rest)).sort(
    (a, b) => b.covered.size - a.covered.size,
  );
  const files = [base, ...others]
    .flatMap(({ stems }) => stems.map(stem => `${stem}-normal.woff2`))
    .concat(ownFonts);
  if (rest.length > 0) {
    files.push(
      path.join(
        folderOf('@fontsource/unifontex'),
        'files/unifontex-latin-400-normal.woff2',
      ),
    );
  }
  const italics = base.stems
    .map(stem => `${stem}-italic.woff2`)
    .filter(existsSync);
  return {
    upright: files.map(register).join(),
    italic: [...italics, ...files].map(register).join(),
  };
}
