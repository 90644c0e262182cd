import fc from 'fast-check';
import { distanceM, travel } from '../geo';
import { MAX_OFF_PATH_M } from './network';
import { encodePaths } from './pathsFile';
import { runToEnd } from './sliced';
import { createOracle, lengthOf } from './testing/oracle';
import { createWalker } from './walker';

const CORNER = { lat: -33.9, lng: -70.6 };
const at = ([east, north]) => travel(travel(CORNER, 0, north), 90, east);
const pathsOf = lines => encodePaths(lines.map(line => line.map(at)));

const walk = (lines, from, to) =>
  runToEnd(
    createWalker(pathsOf(lines)).walksFrom(at(from), [
      { id: 'post', ...at(to) },
    ]),
  ).get('post');

/** A line from `east,north` pairs in metres. */
const line = text => text.split(' ').map(pair => pair.split(',').map(Number));

const ROUND_THE_LAKE = line('0,0 0,350 350,350 350,0');
const STRAIGHT = line('0,0 1000,0');

test('the walk goes round the lake, and its route follows the shore', () => {
  const { metres, minutes, route } = walk(
    [ROUND_THE_LAKE],
    [-10, 50],
    [350, 50],
  );
  expect(metres).toBeCloseTo(960, 0);
  expect(minutes).toBe(12);
  const expected = line('-10,50 0,50 0,350 350,350 350,50 350,50').map(at);
  expect(
    route().map((point, n) => Math.round(distanceM(point, expected[n]))),
  ).toEqual(expected.map(() => 0));
});

test.each([
  ['along one stretch', [STRAIGHT], [700, 0], [200, 0], 500],
  [
    'past the join of a ring',
    [line('0,0 0,400 400,400 400,0 0,0')],
    [0, 100],
    [100, 0],
    200,
  ],
  [
    'by a short cut off its own path',
    [ROUND_THE_LAKE, line('0,0 350,0')],
    [0, 100],
    [350, 100],
    550,
  ],
  [
    'through a crossing',
    [line('0,0 200,0 400,0'), line('200,-200 200,0 200,200')],
    [0, 0],
    [200, 200],
    400,
  ],
  [
    'straight over a lawn to what is nearer than any path',
    [STRAIGHT],
    [100, 60],
    [110, 60],
    10,
  ],
])('walks %s', (_, lines, from, to, metres) => {
  expect(walk(lines, from, to).metres).toBeCloseTo(metres, 0);
});

test('the shortest walk takes a minute, never none', () => {
  expect(walk([STRAIGHT], [5, 0], [5, 0]).minutes).toBe(1);
});

test('an end that is far from every path gets no estimate', () => {
  const [near, far] = [MAX_OFF_PATH_M - 1, MAX_OFF_PATH_M + 1];
  expect(walk([STRAIGHT], [100, near], [600, -near]).metres).toBeCloseTo(
    500 + 2 * near,
    0,
  );
  expect(walk([STRAIGHT], [100, far], [600, 0])).toBeUndefined();
  expect(walk([STRAIGHT], [100, 0], [600, far])).toBeUndefined();
  expect(walk([STRAIGHT], [9e6, 5e6], [600, 0])).toBeUndefined();
});

test.each([
  ['an island', [STRAIGHT, line('400,200 600,200')]],
  ['a bridge that passes over the path', [STRAIGHT, line('500,-200 500,200')]],
  ['a park with no paths', []],
])('%s gets no estimate', (_, lines) => {
  expect(walk(lines, [0, 0], [500, 200])).toBeUndefined();
});

test('a search that is dropped while the paths load does not spoil the next', () => {
  const long = Array.from({ length: 2001 }, (_, east) => [east, 0]);
  const walker = createWalker(pathsOf([long]));
  const search = () =>
    walker.walksFrom(at([0, 0]), [{ id: 'end', ...at([2000, 0]) }]);
  const dropped = search();
  expect([dropped.next().done, dropped.next().done]).toEqual([false, false]);
  dropped.return(new Map());
  expect(runToEnd(search()).get('end').minutes).toBe(25);
});

describe('on any tangle of paths', () => {
  const SEEDED = { seed: 4, numRuns: 120 };
  const corner = fc
    .tuple(fc.nat(6), fc.nat(6))
    .map(([x, y]) => [x * 90 + y * y, y * 70 + x * x]);
  const tangle = fc.array(fc.array(corner, { minLength: 2, maxLength: 6 }), {
    minLength: 1,
    maxLength: 14,
    size: 'max',
  });

  test('one search agrees with ngraph.path on every junction', () => {
    fc.assert(
      fc.property(tangle, fc.nat(), (lines, choice) => {
        // A spur gives each corner a spot on which no passing line lies.
        const spurs = [
          ...new Map(
            lines.flat().map(([x, y]) => [
              `${x},${y}`,
              [
                [x, y],
                [x + 0.7, y + 2.3],
              ],
            ]),
          ).values(),
        ];
        const paths = pathsOf([...spurs, ...lines]);
        const { junctions, metresBetween } = createOracle(paths);
        const tips = spurs.map((_, n) => 2 * n + 1);
        const start = tips[choice % tips.length];
        const walks = runToEnd(
          createWalker(paths).walksFrom(
            junctions[start],
            tips.map(id => ({ id, ...junctions[id] })),
          ),
        );
        for (const tip of tips) {
          const metres = metresBetween(start, tip);
          expect(walks.get(tip)?.metres).toEqual(
            metres === undefined ? undefined : expect.closeTo(metres, 0),
          );
        }
      }),
      SEEDED,
    );
  });

  test('a route runs from the visitor to the post, and is as long as its walk', () => {
    const spot = fc.tuple(fc.nat(600), fc.nat(480));
    fc.assert(
      fc.property(tangle, spot, spot, (lines, from, to) => {
        const found = walk(lines, from, to);
        fc.pre(found !== undefined);
        const route = found.route();
        expect([route[0], route.at(-1)]).toEqual([at(from), at(to)]);
        expect(lengthOf(route)).toBeCloseTo(found.metres, 0);
      }),
      SEEDED,
    );
  });
});
