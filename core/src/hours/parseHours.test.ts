import { parseHours, readHours } from './parseHours';
import { hoursOn } from './testing/hoursOn';

const TUE_TO_SUN = '- 10-18 10-18 10-18 10-18 10-18 10-18';

describe('the week', () => {
  test.each([
    ['Tue–Sun 10am–6pm'],
    ['TUE-SUN 10AM-6PM'],
    ['tuesday to sunday, 10 a.m. — 6 p.m.'],
    ['Tues. − Sun.: 10.00 ‑ 18.00'],
    ['Open from Tuesday through Sunday from 10:00 until 18:00.'],
    ['Opening hours: Tue–Sun 10h–18h'],
    ['\ufeff Tue\u00a0–\u00a0Sun\t10\u202fAM–6\u202fPM \r\n'],
    ['Ｔｕｅ～Ｓｕｎ １０：００～１８：００'],
    ['Tue–Sun\r\n1000–1800 hrs'],
    ['Tue–Sun - 10–6pm'],
    ['Tue–Sun 10am–6'],
    ['10am–6pm Tue–Sun'],
    ['10:00–18:00, Tuesday–Sunday'],
    ['10:00–18:00 (closed on Mondays)'],
    ['10:00–18:00, Mondays closed'],
    ['10–18 daily except Mondays'],
    ['Every day except Monday 10–18'],
    ['Closed Mondays. Open 10am–6pm'],
    ['Tue–Sun 10 a.m.–6 p.m. Closed Mon.'],
    ['Monday: Closed\nTuesday–Sunday: 10–18'],
    ['- Mon closed\n- Tue–Sun 10–18'],
    ['Tue, Wed, Thurs, Fri & weekends 10–18'],
    ['Tu-Su 10:00-18:00; '],
    ['10:00-18:00; Mo off'],
    ['10:00–18:00', 'Mondays'],
    ['10:00–18:00', 'Closed every Monday.'],
    ['Daily 10–18', 'MON\n1 Jan'],
    ['Mo-Su 10:00-18:00', 'Mo off; PH off'],
    ['Tue–Sun 10–18', 'None'],
  ])('%j, closed %j', (...[hours, closedDays]) => {
    expect(hoursOn(hours, closedDays)).toBe(TUE_TO_SUN);
  });

  test.each([
    ['Mon 09–12 and 13–17', '9-12,13-17 -'],
    ['Mon\n9:30–12\n13–17\nTue\nClosed', '9:30-12,13-17 -'],
    ['Mon 9–12, Mon 13–17', '9-12,13-17 -'],
    ['Mon 9–17, closed for lunch 12–13', '9-12,13-17 -'],
    ['Mo-Tu 09:00-17:00; Tu 12:00-13:00 off', '9-17 9-12,13-17'],
    ['Mon noon–midnight', '12-24 -'],
    ['Mon 12pm–12am', '12-24 -'],
    ['Mon 1–5pm; Tue 12–4pm', '13-17 12-16'],
    ['Mon 9–11am | Tue 10–noon', '9-11 10-12'],
    ['Mon 6pm–2am', '18-2 -'],
    ['Mo 18:00-26:00', '18-2 -'],
    ['24/7', '0-24 0-24'],
    ['Open 24 hours', '0-24 0-24'],
    ['Daily 10–18, Tue 12–16', '10-18 12-16'],
    ['Tue 10–20, weekdays 10–18', '10-18 10-20'],
    ['Daily 10–18 (Tuesdays until 9pm)', '10-18 10-21'],
    ['10am–6pm Mon, 10am–8pm Tue', '10-18 10-20'],
    ['Mo-Tu 15:00-18:00; Tu 10:00-13:00', '15-18 10-13'],
    ['Mo-Tu 15:00-18:00, Tu 10:00-13:00', '15-18 10-13,15-18'],
    ['Closed for renovation', '- -'],
  ])('%j gives Monday and Tuesday as %s', (hours, expected) => {
    expect(hoursOn(hours, '', '2027-01-11', 2)).toBe(expected);
  });
});

describe('the year', () => {
  test.each([
    ['1 Jan', '2026-12-31', 'o-o'],
    ['January 1st', '2026-12-31', 'o-o'],
    ['the 1st of January', '2026-12-31', 'o-o'],
    ['New Year’s Eve and New Year’s Day', '2026-12-30', 'o--o'],
    ['Mondays, 1 Jan', '2026-12-31', 'o-oo-o'],
    ['24–26 Dec', '2027-12-23', 'o---o'],
    ['Dec 24-26, 31', '2027-12-23', 'o---oooo-o'],
    ['24, 25 & 31 December', '2027-12-23', 'o--ooooo-o'],
    ['Dec 31, 2 Jan', '2027-12-30', 'o-o-o'],
    ['30 Dec–2 Jan', '2027-12-29', 'o----o'],
    ['30 Dec–2 Jan 2028', '2027-12-29', 'o----o'],
    ['30 Dec–2 Jan 2028', '2028-12-29', 'oooooo'],
    ['March 2, 2027', '2027-03-01', 'o-o'],
    ['2027-03-02 to 2027-03-03', '2027-03-01', 'o--o'],
    ['February', '2028-02-28', '--o'],
    ['Good Friday–Easter Monday', '2027-03-25', 'o----o'],
    ['Easter Sunday', '2038-04-24', 'o-o'],
    ['first Monday of the month', '2027-02-01', '-ooooooo'],
    ['2nd and 4th Mondays', '2027-02-01', 'ooooooo-'],
    ['last Sunday of every month', '2027-02-21', 'ooooooo-'],
    ['Mondays in January and February, 2 Mar', '2027-02-22', '-ooooooo-'],
    ['Mondays (Oct–Feb)', '2027-02-22', '-ooooooo'],
    ['Mondays except holidays, Tuesdays', '2027-02-01', '--o'],
    ['Mondays (except Easter Monday, April)', '2027-03-22', '-oooooooooooooo'],
    ['week 1', '2027-01-03', 'o-------o'],
  ])('closed %j, from %s: %s', (closedDays, from, days) => {
    const found = hoursOn('10–18', closedDays, from, days.length);
    expect(found.replace(/10-18/g, 'o').replace(/ /g, '')).toBe(days);
  });

  test.each([
    ['Nov–Apr 10–16, May–Oct 10–18', '10-16 10-18'],
    ['1 Nov–30 Apr: 10am–4pm; 1 May–31 Oct: 10am–6pm', '10-16 10-18'],
    ['10–16 (Nov–Apr), 10–18 (May–Oct)', '10-16 10-18'],
    ['Daily 10–16; May–Aug 10–18', '10-16 10-18'],
    [
      'Nov–Apr: Fri 10–16, Sat 11–15; May–Oct: Fri 10–18, Sat 11–17',
      '10-16 11-17',
    ],
    [
      'May–Oct:\nFri 10–18\nSat 11–17\n\nNov–Apr:\nFri 10–16\nSat 11–15',
      '10-16 11-17',
    ],
    ['Nov–Apr 10–16, closed Sat; May–Oct 10–18', '10-16 10-18'],
    ['10–18, 1 May 10–14', '10-18 10-14'],
    ['easter-Apr 30 Mo-Su 10:00-16:00', '10-16 -'],
    ['2027 Apr 30-May 01 Mo-Su 10:00-16:00; Fr[-1] off', '- 10-16'],
  ])('%j gives Fri 30 Apr and Sat 1 May as %s', (hours, expected) => {
    expect(hoursOn(hours, '', '2027-04-30', 2)).toBe(expected);
  });
});

describe('text that is not guessed at', () => {
  test.each([
    ['By appointment', 'By'],
    ['Tue–Sun 10–18, call ahead', 'call'],
    ['Tue–Sun 10–18, last entry 17:30', 'entry'],
    ['Summer 10–18', 'Summer'],
    ['Mon–Fri 9–5', '9–5'],
    ['Mon–Fri 10:00–6:00', '10:00–6:00'],
    ['Sat 1–4', '1–4'],
    ['Sat 9–10pm', '9–10pm'],
    ['Sat 13am–6pm', '13am'],
    ['Sat 25:00–26:00', '25:00–26:00'],
    ['Mon–Fri', 'Mon–Fri'],
    ['Mo 11:00+', 'Mo 11:00+'],
    ['Mo 11:00-12:00 "groups only"', '"groups only"'],
    ['Tu-Fr 11:00-17:00 Sa 12:00-16:00', 'Sa'],
    ['PH off; Mo-Fr 10:00-18:00', 'PH off'],
    ['Mo-Fr 10:00-12:00; 14:00-16:00', '14:00-16:00'],
    ['Tue–Sun 10–17, Thu 18–21', 'Thu 18–21'],
    ['Mon–Fri 10–18, Fri–Sun 10–20', 'Fri–Sun 10–20'],
    ['Tue–Sun 10–18; Jun–Aug 10–20', 'Jun–Aug 10–20'],
    ['Apr–Oct 10–18; Nov–Mar 10–16; Thu 10–20', 'Thu 10–20'],
    ['Daily 10–18; Nov–Mar weekends 10–16', 'Nov–Mar weekends 10–16'],
    ['Apr–Oct 10–18, Nov–Mar 10–16, closed Mon', 'closed Mon'],
    ['10–18, Tue–Sun, Mon closed', 'Tue–Sun, Mon'],
    ['From 1 June 10:00–18:00', '1 June'],
    ['Thu until 20:00', 'Thu until 20:00'],
    ['Closed Mondays', 'Closed Mondays'],
    ['', ''],
  ])('hours %j, at %j', (hours, text) => {
    expect(parseHours(hours, '')).toBeNull();
    const { problem } = readHours(hours);
    expect(problem).toMatchObject({ field: 'hours', text });
    expect(hours.slice(problem.start, problem.end)).toBe(text);
  });

  test.each([
    ['Mondays, Lunar New Year', 'Lunar'],
    ['1/2', '1'],
    ['24.12.', '24.12'],
    ['30 Feb', '30 Feb'],
    ['26–24 Dec', '26–24 Dec'],
    ['Easter', 'Easter'],
    ['from 7 Jan', '7 Jan'],
    ['every second Monday', 'second Monday'],
    ['Mondays except holidays and 1 May', 'except holidays and 1 May'],
    ['Mondays except Easter Monday, 25 Dec', 'except Easter Monday'],
    ['Mondays 1 Jan', 'Mondays 1 Jan'],
    ['first Monday and Tuesday', 'first Monday'],
    ['until 14 Jan', 'until'],
    ['late January', 'late'],
    ['01-12', '01'],
    ['closed', 'closed'],
  ])('closed days %j, at %j', (closedDays, text) => {
    expect(readHours('10–18', closedDays).problem).toMatchObject({
      field: 'closedDays',
      text,
    });
  });

  test('a holiday Monday whose hours could be either of two', () => {
    const { problem } = readHours(
      'Tue–Fri 10–18, Sat–Sun 11–16',
      'Mondays except holidays',
    );
    expect(problem.advice).toMatch(/Holidays 10:00–18:00/);
  });

  test('oversize text is refused unread', () => {
    expect(readHours('Mo 10-18;'.repeat(1e6)).problem.advice).toBe(
      'This is too long.',
    );
  });
});
