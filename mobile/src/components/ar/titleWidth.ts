/** A title no longer than this is not broken. */
const ONE_LINE_EMS = 8;

const WIDE = /[\u1100-\u1dff\u2e80-\u{10ffff}mwMW]/u;
const NARROW = /[ fijlrtI.,:'’]/;
/** Chinese and Japanese may break after any letter. */
const BREAKS_AFTER = /[ \-\u2e80-\u9fff]/;

function emsOf(letter: string): number {
  if (WIDE.test(letter)) {
    return 1;
  }
  if (NARROW.test(letter)) {
    return 0.36;
  }
  return letter === letter.toLowerCase() ? 0.61 : 0.74;
}

/**
 * The width that a title needs on at most two lines, guessed generously. Rows are
 * given out before any text is drawn, so it cannot be measured.
 */
export function emsOnTwoLines(title: string): number {
  let whole = 0;
  const breaks = [];
  for (const letter of title) {
    whole += emsOf(letter);
    if (BREAKS_AFTER.test(letter)) {
      breaks.push(whole);
    }
  }
  return whole <= ONE_LINE_EMS
    ? whole
    : Math.min(whole, ...breaks.map(at => Math.max(at, whole - at)));
}
