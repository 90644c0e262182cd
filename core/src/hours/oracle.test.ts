import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { parseHours } from './parseHours';
import { compareYear, definiteOracle, oracleHolidays } from './testing/oracle';

const YEAR = 2027;
const holidays = oracleHolidays(YEAR);

function compareAll(texts) {
  const answered = texts
    .map(text => ({
      text,
      oracle: definiteOracle(text, YEAR),
      schedule: parseHours(text),
    }))
    .filter(({ oracle }) => oracle);
  const read = answered.filter(({ schedule }) => schedule);
  const wrong = read.flatMap(({ text, schedule, oracle }) =>
    compareYear(schedule, oracle, YEAR, holidays)
      .wrong.slice(0, 1)
      .map(at => `${text} at ${at}`),
  );
  return { share: read.length / answered.length, wrong };
}

test('generated OpenStreetMap hours get the answers of opening_hours all year', () => {
  const sometimes = (...choices) =>
    fc.oneof(fc.constant(''), fc.constantFrom(...choices));
  const rule = fc
    .tuple(
      sometimes(
        'Apr-Oct',
        'Nov-Mar:',
        'Mar,Oct',
        'Oct 16-Mar 31',
        'Dec 24-26',
        'Dec 24,31',
        'Jan 01,May-Jun',
        'easter',
        'easter -2 days',
        '2027 Feb 03-2027 Apr 09',
        '2026 Dec 20-2027 Jan 10',
        'week 10-20',
      ),
      fc.constantFrom(
        '',
        'Mo',
        'Mo-Fr',
        'Tu-Su',
        'Fr-Tu',
        'We,Sa-Su',
        'Su,PH',
        'PH',
        'Th[1]',
        'Fr[-1]',
        'Sa[1,3]',
        'Su[2-4]',
      ),
      fc.constantFrom(
        '10:00-18:00',
        '9:30-12:00,13:00-17:00',
        '16:00-24:00',
        '00:00-24:00',
        '11:00am-8:00pm',
        'off',
        '12:00-13:00 off',
      ),
      fc.constantFrom(';', ';', ','),
    )
    .map(([dates, days, times, joint]) =>
      `${dates} ${days} ${times}${joint}`.trim(),
    );
  const texts = fc
    .sample(fc.array(rule, { minLength: 1, maxLength: 4 }), {
      seed: YEAR,
      numRuns: 120,
    })
    .map(rules => rules.join(' ').slice(0, -1));
  const { share, wrong } = compareAll(texts);
  expect(wrong).toEqual([]);
  expect(share).toBeGreaterThan(0.6);
});

const withReferenceData = process.env.REFERENCE_DATA ? test : test.skip;

withReferenceData(
  '95% of real venues’ hours are read, with no wrong answer all year',
  () => {
    const venues = readFileSync(
      `${process.env.REFERENCE_DATA}/hours/venues.txt`,
      'utf8',
    );
    const { share, wrong } = compareAll(venues.trim().split('\n'));
    expect(wrong).toEqual([]);
    expect(share).toBeGreaterThanOrEqual(0.95);
  },
);
