import * as z from 'zod';
import { MARKER_DESIGNS } from './choices';
import { oneOf } from './fields';

/** New codes leave out the characters that pass for others in print. */
export const MARKER_ALPHABET = '34679ACDEFGHJKMNPQRTUVWXY';
export const MARKER_LENGTH = 8;
export const UNKNOWN_MARKER = "This marker isn't part of the park guide";

export const isMarkerCode = (text: string) => /^[A-Z0-9]{8}$/.test(text);

/** The code that someone typed, in any case and with spaces or dashes; else null. */
export function readTypedCode(typed: string): string | null {
  const code = typed
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();
  return isMarkerCode(code) ? code : null;
}

export const markerRequest = z.object({
  design: oneOf(MARKER_DESIGNS).optional(),
});
