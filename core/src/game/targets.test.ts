import fc from 'fast-check';
import { dealTargets, moveTarget } from './targets';

test('targets never share a cell, and only the one that was hit moves', () => {
  const draws = fc.infiniteStream(
    fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 20 }),
      fc.nat(),
      draws,
      (count, pick, stream) => {
        const random = () => stream.next().value;
        const before = dealTargets(count, random);
        const after = moveTarget(before, pick % count, random);
        expect(
          new Set(after.map(({ column, row }) => `${column},${row}`)).size,
        ).toBe(count);
        expect(
          after.flatMap((cell, index) => (cell === before[index] ? [] : index)),
        ).toEqual([pick % count]);
      },
    ),
    { seed: 1 },
  );
});
