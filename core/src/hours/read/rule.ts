import type { Days, Rule } from '../schedule';
import { readDays } from './days';
import type { Reader } from './Reader';
import { readSpans, readUntil, seesSpan } from './times';

export const SEPARATE = 'Put a semicolon or a new line between rules.';

type Body = Omit<Rule, 'days' | 'byOrder'> & { alternatives: Days[] };

/** Passes what stands between days and their hours: "Monday: open 10–18". */
function passLink(reader: Reader) {
  const rewind = reader.at;
  reader.skip(':', 'line', 'open');
  if (!/^(until|till)$/i.test(reader.peek().text)) {
    reader.skip('-', ',', 'open');
    if (!seesSpan(reader) && !reader.sees('closed')) {
      reader.at = rewind;
    }
  }
}

/** "except holidays", or after closed days "(open on holidays)". */
function readExcept(reader: Reader, closing: boolean): Days[] {
  const rewind = reader.at;
  reader.skip(',');
  const from = reader.at;
  const aside = closing && reader.peek(-1).text === '(' && reader.take('open');
  if (!aside && !reader.take('except')) {
    reader.at = rewind;
    return [];
  }
  if (!closing || reader.peek(-2).text === '(') {
    return readExcepted(reader, closing, ')');
  }
  // In "Mondays except holidays, 1 Jan" the date is a closed day again. After other exceptions it may be either.
  const except = readExcepted(reader, closing, ',');
  const selectors = except.flat(2);
  const endsClearly = selectors.some(({ kind }) => kind === 'holiday')
    ? selectors.length === 1
    : except.length === 1 && !reader.sees(',');
  return endsClearly
    ? except
    : reader.fail(
        'Put the exception in brackets, to show where it ends.',
        from,
      );
}

function readExcepted(reader: Reader, closing: boolean, stopAt: string) {
  const from = reader.at - 1;
  const except = readDays(reader, closing, stopAt);
  return except.length ? except : reader.fail('Except on which days?', from);
}

export function readClosing(reader: Reader): Body {
  reader.skip('closed', 'dayUnit', ':', 'line');
  let reason = reader.take('reason');
  reader.take(':');
  const alternatives = readDays(reader, true);
  const spans =
    alternatives.length || reader.listsClosed ? [] : readSpans(reader);
  if (reader.listsClosed) {
    reader.skip(':', 'closed');
  }
  const except = readExcept(reader, true);
  reason ??= reader.take('reason') ?? reader.take('remark');
  return {
    alternatives,
    except,
    effect: 'close',
    spans,
    reason: reason?.text ?? '',
  };
}

export function readOpening(reader: Reader): Body {
  const from = reader.at;
  reader.skip('open', ':', 'line');
  let alternatives = readDays(reader, false);
  let except = readExcept(reader, false);
  if (alternatives.length) {
    passLink(reader);
  }
  const until = readUntil(reader);
  if (until !== undefined) {
    return {
      alternatives,
      except,
      effect: 'until',
      spans: [[0, until]],
      reason: '',
    };
  }
  const spans = readSpans(reader);
  const timesFirst = !alternatives.length && spans.length > 0;
  if (timesFirst) {
    alternatives = readDaysAfterTimes(reader);
  }
  // "10–18 closed Mondays" is two rules, and "12:00-13:00 off" is one.
  const endsHere = [',', ';', 'line', 'end', 'reason', 'remark'].includes(
    reader.peek(1).kind,
  );
  if (reader.sees('closed') && (endsHere || !spans.length)) {
    reader.next();
    if (timesFirst && alternatives.length) {
      reader.fail(SEPARATE, from);
    }
    except = [...except, ...readExcept(reader, true)];
    const reason = reader.take('reason') ?? reader.take('remark');
    return {
      alternatives,
      except,
      effect: 'close',
      spans,
      reason: reason?.text ?? '',
    };
  }
  if (!spans.length) {
    reader.skip('number', 'ordinal', 'clock', 'meridiem', '-', '+', ':');
    reader.fail(
      'Give an opening and a closing time, such as 10:00–18:00.',
      from,
    );
  }
  except = [...except, ...readExcept(reader, false)];
  if (
    reader.sees('open') &&
    ['remark', ';', ',', 'end'].includes(reader.peek(1).kind)
  ) {
    reader.skip('open', 'remark');
  }
  return { alternatives, except, effect: 'set', spans, reason: '' };
}

/** The days of "10am–6pm, Tue–Sun", unless they begin the next rule. */
function readDaysAfterTimes(reader: Reader): Days[] {
  const rewind = reader.at;
  const afterComma = !reader.isOsm && reader.skip(',');
  const alternatives = readDays(reader, false);
  const end = reader.at;
  reader.skip(':', '-');
  const ownRule = seesSpan(reader) || reader.sees('closed') || reader.at > end;
  // In "10–18, Tue–Sun, Mon closed" the list is split between two rules.
  if (
    afterComma &&
    ownRule &&
    reader.since(rewind).join(' ').includes('- weekday , weekday')
  ) {
    reader.fail(SEPARATE, rewind + 1);
  }
  const theirs = alternatives.length > 0 && !(afterComma && ownRule);
  reader.at = theirs ? end : rewind;
  return theirs ? alternatives : [];
}
