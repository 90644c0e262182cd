import fc from 'fast-check';
import { formatDate, readDate, readDates } from '.';
import { addDays } from '../time';

const TODAY = '2027-06-24';

test.each([
  '2027-06-25',
  '2027/6/25',
  '2027. 6. 25.',
  '25.6.2027',
  '25.6.',
  '25/06/2027',
  '6/25/2027',
  ' 25  JUNE 2027 ',
  '25-Jun-2027',
  '25th of June',
  'Friday, June 25, 2027',
  'Tomorrow',
])('reads %j', typed => expect(readDate(typed, TODAY)).toBe('2027-06-25'));

test.each([
  ['24 Jun', TODAY],
  ['1.5.', '2028-05-01'],
  ['29 Feb', '2028-02-29'],
])('takes %j to be the next such day', (typed, date) =>
  expect(readDate(typed, TODAY)).toBe(date),
);

test.each([
  ['5/6/2027', 'could be 5 Jun or 6 May'],
  ['31 Jun', 'not a day in the calendar'],
  ['29.2.2027', 'not a day in the calendar'],
  ['6.25.2027', 'not a day in the calendar'],
  ['0/5/2027', 'not a day in the calendar'],
  ['25 Junk', 'not a day in the calendar'],
  ['Mon 25 Jun', 'wrong weekday: that is Fri 25 Jun'],
  ['25/6/27', 'such as 25 Jun 2027'],
  ['June 2027', 'such as 25 Jun 2027'],
])('refuses %j', (typed, cause) =>
  expect(() => readDate(typed, TODAY)).toThrow(cause),
);

test('reads back any date that it wrote', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 9000 }), days => {
      const date = addDays(TODAY, days);
      expect(readDate(formatDate(date), TODAY)).toBe(date);
    }),
    { seed: 1 },
  );
});

test('reads a list, and names the entry at fault', () => {
  expect(
    readDates('Mon, Dec 6, 2027, 2027-12-24;25.12.\r\n\r\n1 Jan,', TODAY),
  ).toEqual(['2027-12-06', '2027-12-24', '2027-12-25', '2028-01-01']);
  expect(() => readDates('1 Jan, Easter', TODAY)).toThrow(
    '“Easter” must be a date',
  );
});
