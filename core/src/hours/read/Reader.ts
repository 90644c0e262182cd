import { tokenize, Unreadable, type Place, type Token } from './tokens';
import type { TokenKind } from './vocabulary';

const namesDays = ({ kind }: Token) =>
  kind === 'weekday' || kind === 'weekPart' || kind === 'holiday';

/** A cursor over the tokens of one field. */
export class Reader {
  at = 0;
  /** Days are named, and only by OpenStreetMap's two letters: `Mo-Fr`, `PH`. */
  readonly isOsm: boolean;
  /** The field lists closed days, so a rule needs no "closed". */
  readonly listsClosed: boolean;
  private readonly tokens: Token[];

  constructor(text: string, listsClosed: boolean) {
    this.tokens = tokenize(text);
    this.listsClosed = listsClosed;
    const names = this.tokens.filter(namesDays);
    this.isOsm =
      !listsClosed &&
      names.length > 0 &&
      names.every(name => name.text.length === 2);
  }

  peek(ahead = 0): Token {
    const last = this.tokens.length - 1;
    return this.tokens[Math.max(0, Math.min(this.at + ahead, last))];
  }

  sees(kind: TokenKind, ahead = 0): boolean {
    return this.peek(ahead).kind === kind;
  }

  next(): Token {
    this.at += 1;
    return this.peek(-1);
  }

  take(kind: TokenKind): Token | undefined {
    return this.sees(kind) ? this.next() : undefined;
  }

  /** Passes any run of these kinds, and says whether there was one. */
  skip(...kinds: TokenKind[]): boolean {
    const from = this.at;
    while (kinds.includes(this.peek().kind)) {
      this.at += 1;
    }
    return this.at > from;
  }

  since(from: number): TokenKind[] {
    return this.tokens.slice(from, this.at).map(({ kind }) => kind);
  }

  /** What was read since token `from`, or else the next token. */
  placeSince(from: number): Place {
    const first = this.peek(from - this.at);
    const last = this.at > from ? this.peek(-1) : first;
    return { start: first.start, end: last.end };
  }

  fail(advice: string, from = this.at): never {
    throw new Unreadable(this.placeSince(from), advice);
  }
}
