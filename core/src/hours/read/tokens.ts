import { VOCABULARY, type TokenKind } from './vocabulary';

export interface Place {
  start: number;
  end: number;
}

export interface Token extends Place {
  kind: TokenKind;
  value: number;
  text: string;
  /** The filler words before it, of which "from" and "every" can matter. */
  lead: string;
}

/** Thrown inside the parser only. It is no `Error`, whose stack is slow to take. */
export class Unreadable {
  readonly place: Place;
  readonly advice: string;

  constructor(place: Place, advice: string) {
    this.place = place;
    this.advice = advice;
  }
}

const PHRASES = [
  '24 ?(?:/ ?7|hours(?: a day)?|hrs)',
  '12 ?(?:noon|midnight)',
  '7 days a week',
  '(?:every|all|boxing|ascension) day',
  "(?:christmas|new year['’]?s) (?:day|eve)",
  'good friday',
  'easter (?:sun|mon)day',
  'except for',
  'always open',
  'late (?:opening|night)',
  '(?:all )?year[ -]round|all year',
  "o['’]clock",
];
const REASONS =
  'renovations?|refurbishment|restoration|maintenance|repairs|cleaning|lunch';

const PIECE = new RegExp(
  [
    /([ \t\u200b-\u200f\ufeff]+)/.source,
    /([\n\r\u2028\u2029]\s*)/.source,
    /["“]([^"“”]*)["”]/.source,
    `(?:for|due to) +(${REASONS})\\b`,
    `(?:${PHRASES.join('|').replace(/ (?![?-])/g, ' +')})\\b`,
    /(\d{4}-\d\d-\d\d)(?!\d)/.source,
    /(\d\d?)[:.h]([0-5]\d)(?::00)?(?!\d)/.source,
    /(\d+)((?:st|nd|rd|th)\b)?/.source,
    /[ap]\.m\b|[a-z\u00c0-\u1fff\u3040-\ud7ff]+|\|\||[\ud800-\udfff]+|[^]/
      .source,
  ].join('|'),
  'gi',
);

function classify(piece: RegExpExecArray): [TokenKind, number] | undefined {
  const [text, , line, remark, reason, isoDate, hour, minute, digits, suffix] =
    piece;
  if (hour) {
    return ['clock', +hour * 60 + +minute];
  }
  if (digits) {
    return [suffix ? 'ordinal' : 'number', +digits];
  }
  if (isoDate) {
    return ['fixedDate', +isoDate.replace(/-/g, '')];
  }
  if (line) {
    return ['line', 0];
  }
  if (reason || remark !== undefined) {
    return [reason ? 'reason' : 'remark', 0];
  }
  const word = text === '.' ? ';' : text.toLowerCase();
  return VOCABULARY.get(word) ?? VOCABULARY.get(word.replace(/[ .'’-]/g, ''));
}

function adviceFor(word: string): string {
  if (/^(entry|entrance|admissions?)$/i.test(word)) {
    return 'Last entry has a field of its own.';
  }
  if (/^(summer|winter|spring|autumn|christmas|school|sh)$/i.test(word)) {
    return 'Give the dates, such as 1 Jun–31 Aug.';
  }
  return 'This is not a day, a date or a time.';
}

/** Makes full-width digits and odd spaces plain, keeping every offset. */
const plain = (text: string) =>
  text.replace(/[\u00a0\u2000-\u205f\u3000\ufe50-\uff5e]/g, character => {
    const folded = character.normalize('NFKC');
    return folded.length === 1 ? folded : character;
  });

/** The dot of "Mon." or "p.m." ends no sentence, unless a new rule follows "p.m.". */
function isAbbreviationDot(before: Token | undefined, rest: string) {
  if (before?.kind === 'meridiem') {
    return !/^ *(?!to|until|till|thr|and|except|daily|every)[a-z]/i.test(rest);
  }
  const named = before?.kind === 'weekday' || before?.kind === 'month';
  return named && before.text.length < 6 && !/^ *(open|closed) +\w/i.test(rest);
}

export function tokenize(typed: string): Token[] {
  const source = plain(typed);
  const tokens: Token[] = [];
  let lead = '';
  PIECE.lastIndex = 0;
  for (let piece = PIECE.exec(source); piece; piece = PIECE.exec(source)) {
    const start = piece.index;
    const end = PIECE.lastIndex;
    if (
      piece[1] ||
      (piece[0] === '.' &&
        isAbbreviationDot(tokens[tokens.length - 1], source.slice(end)))
    ) {
      continue;
    }
    const meaning = classify(piece);
    const text = piece[3] ?? piece[4] ?? piece[0];
    if (!meaning) {
      throw new Unreadable({ start, end }, adviceFor(text));
    }
    if (meaning[0] === 'filler') {
      lead += ` ${text.toLowerCase()}`;
    } else {
      tokens.push({
        kind: meaning[0],
        value: meaning[1],
        text,
        lead,
        start,
        end,
      });
      lead = '';
    }
  }
  const end = source.trimEnd().length;
  tokens.push({ kind: 'end', value: 0, text: '', lead, start: end, end });
  return tokens;
}
