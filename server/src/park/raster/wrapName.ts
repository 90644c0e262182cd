const MOST_LINES = 3;
const UNSPACED =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/u;

const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** The pieces between which a line may break. */
function piecesOf(name: string): string[] {
  const pieces: string[] = [];
  for (const { segment, isWordLike, index } of segmenter.segment(name)) {
    const before = name[index - 1];
    if (
      index === 0 ||
      before === ' ' ||
      (isWordLike && UNSPACED.test(before))
    ) {
      pieces.push(segment);
    } else {
      pieces[pieces.length - 1] += segment;
    }
  }
  return pieces;
}

/** Breaks a name into lines of about equal width, never inside a word. */
export function wrapName(
  name: string,
  widest: number,
  widthOf: (text: string) => number,
): string[] {
  const total = widthOf(name);
  const lineCount = Math.min(MOST_LINES, Math.ceil(total / widest));
  const miss = (line: string) =>
    Math.abs(widthOf(line.trim()) - total / lineCount);

  const [first, ...rest] = piecesOf(name);
  const lines = [first];
  for (const piece of rest) {
    const line = lines.at(-1)!;
    if (lines.length < lineCount && miss(line) < miss(line + piece)) {
      lines.push(piece);
    } else {
      lines[lines.length - 1] += piece;
    }
  }
  return lines.map(line => line.trim());
}
