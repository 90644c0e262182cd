import { isSeason } from '../match';
import { DAY_MIN, mergeSpans, type Days, type Rule } from '../schedule';
import { isDated, readDays } from './days';
import type { Reader } from './Reader';
import { readClosing, readOpening, SEPARATE } from './rule';
import type { Place } from './tokens';

/** A rule with how and where it was written. */
export interface Clause {
  rule: Rule;
  place: Place;
  joint: ',' | ';' | 'line';
  /** The season on a line of its own above it. */
  heading?: Days;
}

/** "June–August:" on a line of its own, above that season's weekdays. */
function readHeading(reader: Reader): Days | undefined {
  const rewind = reader.at;
  if (!reader.listsClosed && !reader.sees('weekday')) {
    const [days, ...others] = readDays(reader, false);
    reader.take(':');
    if (days?.every(isSeason) && !others.length && reader.take('line')) {
      return days;
    }
  }
  reader.at = rewind;
  return undefined;
}

function readJoint(reader: Reader): Clause['joint'] {
  const from = reader.at;
  if (reader.skip(',', ';', 'line')) {
    const kinds = reader.since(from);
    return ([';', ','] as const).find(kind => kinds.includes(kind)) ?? 'line';
  }
  if (reader.sees('remark')) {
    reader.fail('A remark may be a condition. Move it to the description.');
  }
  if (reader.sees('+')) {
    reader.fail('Give a closing time.');
  }
  const announced =
    !reader.isOsm && (reader.sees('closed') || reader.sees('open'));
  return announced || reader.sees('end') ? ';' : reader.fail(SEPARATE);
}

const seesBullet = (reader: Reader) =>
  reader.sees('-') &&
  reader.peek().text.length === 1 &&
  reader.peek(1).start > reader.peek().end;

export function readClauses(reader: Reader): Clause[] {
  const clauses: Clause[] = [];
  let joint: Clause['joint'] = ';';
  let heading: Days | undefined;
  reader.skip(',', ';', ':', 'line');
  while (!reader.sees('end')) {
    if ((joint === 'line' || !clauses.length) && seesBullet(reader)) {
      reader.next();
    }
    heading = readHeading(reader) ?? heading;
    const from = reader.at;
    const { alternatives, except, effect, spans, reason } =
      reader.listsClosed || reader.sees('closed')
        ? readClosing(reader)
        : readOpening(reader);
    if (reader.at === from) {
      reader.fail('Name a weekday or a date, such as Mondays or 25 Dec.');
    }
    if (effect === 'close' && spans.some(([, end]) => end > DAY_MIN)) {
      reader.fail('Give the hours that it is open instead.', from);
    }
    const place = reader.placeSince(from);
    for (const days of alternatives.length ? alternatives : [[]]) {
      // "1 Jan, Mondays except holidays" does not open on 1 January.
      const firm =
        effect === 'close' && alternatives.length > 1 && days.every(isDated);
      const rule = {
        days,
        except: firm ? [] : except,
        effect,
        spans: mergeSpans(spans),
        byOrder: reader.isOsm,
        reason,
      };
      clauses.push({ rule, place, joint, heading });
    }
    joint = readJoint(reader);
  }
  return clauses;
}
