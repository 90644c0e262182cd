const collator = new Intl.Collator(undefined, { numeric: true });

/** Alphabetical order by the rules of the reader's locale. */
export const compareNames = collator.compare;

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

/** Whether each word typed occurs in the name, whatever its case or accents. */
export function matchesSearch(name: string, typed: string): boolean {
  const folded = fold(name);
  return fold(typed)
    .split(/\s+/)
    .every(word => folded.includes(word));
}

/** "1 shop", "3 shops". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;
