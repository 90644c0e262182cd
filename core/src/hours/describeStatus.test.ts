import { arrivalWarning, describeStatus, parseHours } from '.';
import { HELSINKI } from './testing/zones';

const winter = local => Date.parse(`${local}+02:00`);
const lineAt = (hours, local, context = {}) =>
  describeStatus(parseHours(hours), winter(local), {
    offsets: HELSINKI,
    ...context,
  });

test.each([
  ['10–18', '2027-01-12T12:00', 'Open until 18:00', 'open'],
  ['10–18', '2027-01-12T17:40', 'Closes in 20 min', 'soon'],
  ['10–18', '2027-01-12T18:00', 'Closed · opens Wed 10:00', 'closed'],
  ['10–18', '2027-01-12T07:00', 'Closed · opens 10:00', 'closed'],
  ['09–17', '2027-01-12T08:59:30', 'Opens in 1 min', 'soon'],
  ['09–12 and 13–17', '2027-01-12T12:30', 'Reopens 13:00', 'soon'],
  [
    'Wed–Sun 10–18',
    '2027-01-12T12:00',
    'Closed today · opens Wed 10:00',
    'closed',
  ],
  ['Tue 10–18', '2027-01-12T19:00', 'Closed · opens 19 Jan', 'closed'],
  [
    'Daily 09–17, closed 7 Jan–26 Feb',
    '2027-01-22T12:00',
    'Closed today · opens 27 Feb',
    'closed',
  ],
  [
    'Daily 09–17, closed Jan–Dec 2027',
    '2027-01-22T12:00',
    'Closed today · opens 1 Jan 2028',
    'closed',
  ],
  [
    'Closed for renovation',
    '2027-01-12T12:00',
    'Closed today for renovation',
    'closed',
  ],
  ['10–24', '2027-01-12T12:00', 'Open until midnight', 'open'],
  ['18–02', '2027-01-12T19:00', 'Open until 02:00', 'open'],
  [
    'Mo-Th 00:00-24:00; Fr 00:00-18:00',
    '2027-01-12T12:00',
    'Open until Fri 18:00',
    'open',
  ],
  ['24/7', '2027-01-12T23:59', 'Open 24 hours', 'open'],
])('%j at %s reads %j', (hours, local, text, tone) => {
  expect(lineAt(hours, local)).toMatchObject({ text, tone });
});

test.each([
  ['16:00', 'Open until 18:00', true],
  ['17:10', 'Last entry in 20 min', true],
  ['17:29:59', 'Last entry in 1 min', true],
  ['17:30', 'No more entry · closes 18:00', false],
])('with last entry at 17:30, %s reads %j', (clock, text, canEnter) => {
  expect(
    lineAt('10–18', `2027-01-12T${clock}`, { lastEntryMin: 30 }),
  ).toMatchObject({ text, canEnter });
});

test.each(['renovation', 'For renovation', 'Closed for renovation'])(
  'the reason %j joins the sentence',
  reason => {
    const exceptions = [
      { from: '2027-01-12', to: '2027-01-12', hours: null, reason },
    ];
    expect(lineAt('10–18', '2027-01-12T12:00', { exceptions }).text).toBe(
      'Closed today for renovation · opens Wed 10:00',
    );
  },
);

test('hours that were not understood have no status', () => {
  expect(lineAt('By appointment', '2027-01-12T12:00')).toBeNull();
});

test('the park’s clocks decide: 02:00 UTC is mid-morning in Taipei', () => {
  const offsets = [{ from: '1970-01-01T00:00:00Z', offsetMin: 480 }];
  const line = describeStatus(
    parseHours('09–17'),
    Date.parse('2027-01-05T02:00Z'),
    { offsets },
  );
  expect(line.text).toBe('Open until 17:00');
});

test.each([
  ['22:00–04:10', 'Closes in 30 min'],
  ['22:00–03:30', 'Closes in 20 min'],
])(
  'at 02:40, before the clocks skip from 03:00 to 04:00, %j reads %j',
  (hours, text) => {
    expect(lineAt(hours, '2027-03-28T02:40').text).toBe(text);
  },
);

test.each([
  ['17:10', 19, 30, null],
  [
    '17:10',
    25,
    30,
    'You would arrive at 17:35, too late for last entry at 17:30.',
  ],
  ['17:50', 12, null, 'You would arrive at 18:02, and it closes at 18:00.'],
  ['17:40', 5, 30, null],
  ['19:00', 5, null, null],
])(
  'setting off at %s for %i min, last entry %p min early, warns %j',
  (clock, walkMin, lastEntryMin, warning) => {
    const context = { offsets: HELSINKI, lastEntryMin };
    expect(
      arrivalWarning(
        parseHours('10–18'),
        winter(`2027-01-12T${clock}`),
        walkMin,
        context,
      ),
    ).toBe(warning);
  },
);
