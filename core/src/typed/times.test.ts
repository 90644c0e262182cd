import { readClock, readParkTime } from '.';

test.each([
  ['19:30', '19:30'],
  ['19.30', '19:30'],
  ['1930', '19:30'],
  ['19h30', '19:30'],
  ['19:30:00', '19:30'],
  ['7:30\u202fPM', '19:30'],
  ['19', '19:00'],
  ['07:30', '07:30'],
  ['7 a.m.', '07:00'],
  ['12am', '00:00'],
  ['12 pm', '12:00'],
  ['0:15', '00:15'],
  ['Noon', '12:00'],
])('reads %j as %s', (typed, time) => expect(readClock(typed)).toBe(time));

test.each([
  ['7:30', 'write 07:30 or 19:30'],
  ['730', 'write 07:30 or 19:30'],
  ['24:00', 'from 00:00 to 23:59'],
  ['19:60', 'from 00:00 to 23:59'],
  ['19:3', 'from 00:00 to 23:59'],
  ['19 am', 'from 00:00 to 23:59'],
])('refuses %j', (typed, cause) =>
  expect(() => readClock(typed)).toThrow(cause),
);

test('times are in park time, through both clock changes', () => {
  const offsets = [
    { from: '2026-10-25T01:00:00Z', offsetMin: 120 },
    { from: '2027-03-28T01:00:00Z', offsetMin: 180 },
    { from: '2027-10-31T01:00:00Z', offsetMin: 120 },
  ];
  expect(readParkTime('7pm', '2027-01-10', offsets)).toBe(
    '2027-01-10T17:00:00.000Z',
  );
  expect(readParkTime('7pm', '2027-06-25', offsets)).toBe(
    '2027-06-25T16:00:00.000Z',
  );
  expect(readParkTime('03:30', '2027-10-31', offsets)).toBe(
    '2027-10-31T00:30:00.000Z',
  );
  expect(() => readParkTime('03:30', '2027-03-28', offsets)).toThrow(
    'clocks go forward',
  );
});
