import { Misread, tidy } from './Misread';

const IN_THOUSANDS = /^[+-]?[1-9]\d{0,2}([ ,.'’])\d{3}(\1\d{3})*$/;
const PLAIN = /^([+-]?\d+)(?:[.,](\d*))?$/;

/** "1200", "1 200", "1,200", "1.200" or "1200,0". */
export function readWhole(typed: string): number {
  const text = tidy(typed);
  if (IN_THOUSANDS.test(text)) {
    return Number(text.replace(/[^\d-]/g, ''));
  }
  const [, whole, fraction] = PLAIN.exec(text) ?? [];
  if (!whole) {
    throw new Misread('must be a number, in digits only');
  }
  if (Number(fraction) > 0) {
    throw new Misread('must be a whole number');
  }
  return Number(whole);
}
