/** Typed text with no one meaning. The message finishes a sentence that starts with the field's name. */
export class Misread extends Error {}

/** Lower case, with the plain forms of the digits, spaces and dashes that keyboards and pasting vary. */
export const tidy = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
