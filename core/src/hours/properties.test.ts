import fc from 'fast-check';
import { describeStatus, parseHours, readHours, statusAt } from '.';
import { MINUTE_MS } from '../time';
import { VOCABULARY } from './read/vocabulary';
import { formatClock } from './statusAt';
import { HELSINKI, LORD_HOWE, SANTIAGO } from './testing/zones';

const seed = 20270111;
const minuteOfDay = fc.integer({ min: 0, max: 1439 });
const dailySpan = fc
  .tuple(minuteOfDay, minuteOfDay)
  .filter(([start, end]) => end > start || start >= 13 * 60);
const scheduleOf = span => parseHours(span.map(formatClock).join('-'));
const shifted = (local, minutes) =>
  new Date(Date.parse(`${local}Z`) + minutes * MINUTE_MS)
    .toISOString()
    .slice(0, 16);

describe.each([
  ['Europe/Helsinki', HELSINKI],
  ['America/Santiago', SANTIAGO],
  ['Australia/Lord_Howe', LORD_HOWE],
])('around the clock changes of %s', (timeZone, offsets) => {
  const wallClock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    timeStyle: 'short',
  });
  const nearChange = fc
    .tuple(
      fc.constantFrom(offsets[1], offsets[2]),
      fc.integer({ min: -7200, max: 7200 }),
    )
    .map(([{ from }, seconds]) => Date.parse(from) + seconds * 1000);

  test('the venue is open exactly when the clock on its wall says so', () => {
    const property = fc.property(dailySpan, nearChange, (span, nowMs) => {
      const [opens, closes] = span.map(formatClock);
      const clock = wallClock.format(nowMs);
      const open =
        opens < closes
          ? clock >= opens && clock < closes
          : clock >= opens || clock < closes;
      expect(
        describeStatus(scheduleOf(span), nowMs, { offsets }).canEnter,
      ).toBe(open);
    });
    fc.assert(property, { seed, numRuns: 1000 });
  });

  test('a countdown is in real minutes, and never 0', () => {
    let countdowns = 0;
    const property = fc.property(
      nearChange,
      fc.integer({ min: -120, max: 330 }),
      fc.boolean(),
      (nowMs, smallHours, closing) => {
        const edge = (smallHours + 1440) % 1440;
        const schedule = scheduleOf(closing ? [900, edge] : [edge, 900]);
        const after = minutes =>
          describeStatus(schedule, nowMs + minutes * MINUTE_MS, { offsets });
        const minutes = Number(/in (-?\d+) min/.exec(after(0).text)?.[1]);
        if (!Number.isNaN(minutes)) {
          countdowns += 1;
          expect(minutes).toBeGreaterThan(0);
          expect(after(minutes - 1).canEnter).toBe(closing);
          expect(after(minutes).canEnter).toBe(!closing);
        }
      },
    );
    fc.assert(property, { seed, numRuns: 2000 });
    expect(countdowns).toBeGreaterThan(100);
  });
});

test('the next change that a status names is when the status changes', () => {
  const schedule = parseHours(
    'Mo-Th 09:00-12:00,13:00-17:00; Fr 18:00-02:00; Sa 00:00-24:00; Jul off',
    '24–26 Dec',
  );
  const property = fc.property(
    fc.integer({ min: 0, max: 366 * 1440 }),
    minutes => {
      const now = shifted('2027-01-01T00:00', minutes);
      const status = statusAt(schedule, now);
      const change = status.closesAt ?? status.opensAt;
      expect(change > now).toBe(true);
      expect(statusAt(schedule, shifted(change, -1)).state).toBe(status.state);
      expect(statusAt(schedule, change).state).not.toBe(status.state);
    },
  );
  fc.assert(property, { seed, numRuns: 1000 });
});

test('any text is read or pointed at, and the parser never throws or hangs', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...VOCABULARY.keys()),
    fc.constantFrom(...'-,;:.()[]"\n+'),
    fc.constantFrom(
      '10-18',
      '9am-5pm',
      '18:00-02:00',
      'Mo-Fr',
      'Tue–Sun',
      '1 Jan',
      'Dec 24',
      'Jun-Aug',
      'closed',
      'except',
      'until 8pm',
      '2027',
      '2027-02-30',
      '1st',
      '0',
      '31',
      '99999',
    ),
  );
  const soup = fc
    .array(fragment, { maxLength: 8 })
    .map(words => words.join(' '));
  const text = fc.oneof(
    soup,
    soup.map(words => `Tue–Sun 10–18, ${words}`),
    soup.map(words => `${words} 10:00-18:00`),
    fc.string({ unit: 'binary' }),
  );
  let understood = 0;
  const property = fc.property(
    text,
    fc.oneof(fc.constant(''), soup),
    (hours, closedDays) => {
      const { schedule, problem } = readHours(hours, closedDays);
      if (schedule) {
        understood += 1;
        return statusAt(schedule, '2027-01-12T12:00').state !== 'unknown';
      }
      return (
        problem.start <= problem.end &&
        problem.end <= { hours, closedDays }[problem.field].length
      );
    },
  );
  fc.assert(property, { seed, numRuns: 20_000 });
  expect(understood).toBeGreaterThan(500);
});
