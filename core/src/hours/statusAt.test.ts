import { daysAhead, parseHours, statusAt } from '.';
import { hoursOn, MONDAY } from './testing/hoursOn';

const holidays = [MONDAY];

test('opens on the minute and closes on the minute', () => {
  const schedule = parseHours('Mon 09:00–17:00', '');
  const states = ['08:59', '09:00', '16:59:59', '17:00'].map(
    clock => statusAt(schedule, `${MONDAY}T${clock}`).state,
  );
  expect(states).toEqual(['closed', 'open', 'open', 'closed']);
});

test('a night runs to its end, whatever holds for the next day', () => {
  const schedule = parseHours('Friday 18–02, Saturday 10–17', '');
  const exceptions = [{ from: '2027-01-16', to: '2027-01-16' }];
  for (const context of [{}, { exceptions }]) {
    expect(statusAt(schedule, '2027-01-16T01:00', context)).toMatchObject({
      state: 'open',
      closesAt: '2027-01-16T02:00',
    });
  }
});

test('a night that was called off does not begin at midnight', () => {
  const schedule = parseHours('Mo 18:00-02:00; PH off', '');
  expect(statusAt(schedule, '2027-01-12T01:00', { holidays }).state).toBe(
    'closed',
  );
});

test('openings that touch close once, at the end of the last', () => {
  const schedule = parseHours('Mo 10:00-24:00; Tu 00:00-24:00; We 00:00-03:00');
  expect(statusAt(schedule, `${MONDAY}T23:50`, { lastEntryMin: 30 })).toEqual({
    state: 'open',
    closesAt: '2027-01-13T03:00',
    lastEntryAt: '2027-01-13T02:30',
  });
});

test.each([
  ['10–18', 'Mondays except holidays', '10-18'],
  ['Tue–Sun 10–18', 'Mondays except holidays', '10-18'],
  ['Tue–Sun 10–18, Wed 10–20', 'Mondays (open on public holidays)', '10-18'],
  [
    'Tue–Fri 10–18, Sat 11–16, holidays 12–15',
    'Mondays except holidays',
    '12-15',
  ],
  ['10–18', 'Mondays except holidays, 11 Jan', '-'],
  ['10–18', '11 Jan, Mondays except holidays', '-'],
  ['10–18', 'Mondays', '-'],
  ['10–18', 'Sundays and holidays', '-'],
  ['Holidays closed; daily 10–18', '', '-'],
  ['Holidays 12–15, daily 10–18', 'Mondays', '12-15'],
  ['Daily 10–18, holidays 12–15', 'January', '-'],
  ['Daily 10–18, 11 Jan 10–12', 'Holidays', '10-12'],
  ['Tu-Su 10:00-18:00; PH 12:00-15:00; Mo off', '', '-'],
])(
  'on a holiday Monday %j, closed %j, gives %s',
  (hours, closedDays, expected) => {
    expect(hoursOn(hours, closedDays, MONDAY, 1, { holidays })).toBe(expected);
  },
);

test('the day after a holiday can be named', () => {
  expect(
    hoursOn('Mo-Su 10:00-18:00; PH +1 day off', '', MONDAY, 3, { holidays }),
  ).toBe('10-18 - 10-18');
});

describe('dated exceptions', () => {
  const exceptions = [
    { from: '2027-01-12', to: '2027-01-12', hours: '12pm–3pm', reason: '' },
    { from: '2027-01-12', to: '2027-01-13', hours: null, reason: 'repairs' },
    { from: MONDAY, to: MONDAY, hours: '11–13', reason: 'Open day' },
  ];

  test('beat holidays and the week, the shortest first, and then expire', () => {
    expect(
      hoursOn('10–18', 'Holidays', MONDAY, 4, { holidays, exceptions }),
    ).toBe('11-13 12-15 - 10-18');
  });

  test('hold even when the usual hours are not understood', () => {
    expect(daysAhead(null, '2027-01-12', 3, { exceptions })).toMatchObject([
      { state: 'open', times: ['12:00–15:00'], note: 'Special hours' },
      { state: 'closed', note: 'repairs' },
      { state: 'unknown', times: [] },
    ]);
  });

  test('give no answer, and promise no opening, when their own hours are unclear', () => {
    const schedule = parseHours('10–18');
    const context = {
      exceptions: [{ from: MONDAY, to: MONDAY, hours: 'ask at the desk' }],
    };
    expect(statusAt(schedule, `${MONDAY}T12:00`, context)).toEqual({
      state: 'unknown',
    });
    expect(statusAt(schedule, '2027-01-10T19:00', context)).toMatchObject({
      state: 'closed',
      opensAt: null,
    });
    expect(daysAhead(schedule, MONDAY, 1, context)[0].times).toEqual([
      'ask at the desk',
    ]);
  });
});

test('a time in another form is an error, not a closed venue', () => {
  expect(() => statusAt(parseHours('24/7'), 'Monday noon')).toThrow(
    /2027-01-11T09:30/,
  );
});
