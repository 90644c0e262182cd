import fc from 'fast-check';
import { fromParkTime, toParkTime } from './parkTime';

const helsinki = [
  { from: '2026-10-25T01:00:00Z', offsetMin: 120 },
  { from: '2027-03-28T01:00:00Z', offsetMin: 180 },
  { from: '2027-10-31T01:00:00Z', offsetMin: 120 },
];

test('park time agrees with the zone database around each clock change, and reads back', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...helsinki.slice(1)),
      fc.integer({ min: -200, max: 200 }),
      ({ from }, minutes) => {
        const instant = Date.parse(from) + minutes * 60_000;
        const local = toParkTime(instant, helsinki);
        expect(local).toBe(
          new Date(instant)
            .toLocaleString('sv', { timeZone: 'Europe/Helsinki' })
            .replace(' ', 'T'),
        );
        expect(fromParkTime(local, helsinki)).toContain(instant);
      },
    ),
    { seed: 1 },
  );
});

test('a skipped time has no instant, and a repeated one has two', () => {
  expect(fromParkTime('2027-03-28T03:30', helsinki)).toEqual([]);
  expect(fromParkTime('2027-10-31T03:30', helsinki)).toEqual(
    ['2027-10-31T00:30Z', '2027-10-31T01:30Z'].map(Date.parse),
  );
});
