import { toParkTime } from '@park-guide/core';
import fc from 'fast-check';
import { zoneOffsets } from './zoneOffsets';

test.each([
  'UTC',
  'Europe/Helsinki',
  'Europe/London',
  'America/Sao_Paulo',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
])('the offsets of %s tell the same time as Intl', timeZone => {
  const offsets = zoneOffsets(timeZone, 2027);
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const aroundChanges = offsets.flatMap(({ from }) => [
    [Date.parse(from) - 1000],
    [Date.parse(from)],
  ]);

  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2038, 0) }),
      epochMs => {
        expect(toParkTime(epochMs, offsets)).toBe(
          clock.format(epochMs).replace(' ', 'T'),
        );
      },
    ),
    { seed: 1, numRuns: 300, examples: aroundChanges },
  );
});
