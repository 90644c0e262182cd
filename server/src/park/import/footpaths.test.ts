import { metresOnFoot, parkPerTest } from '../testing/folders';
import { at, lakeTown } from '../testing/town';

const park = parkPerTest();
const [ACROSS, ROUND] = [200, 600];

async function walkOverTheLake(town) {
  await park.import(town);
  return Math.round(metresOnFoot(park.dir, at(100, 100), at(300, 100)));
}

test.each([
  [{ highway: 'footway' }, ACROSS],
  [{ highway: 'steps' }, ACROSS],
  [{ highway: 'residential', oneway: '-1' }, ACROSS],
  [{ highway: 'service', access: 'private', foot: 'yes' }, ACROSS],
  [{ highway: 'footway', access: 'private' }, ROUND],
  [{ highway: 'service', access: 'no' }, ROUND],
  [{ highway: 'cycleway', foot: 'no' }, ROUND],
  [{ highway: 'path', foot: 'private' }, ROUND],
  [{ highway: 'motorway' }, ROUND],
  [{ highway: 'primary', tunnel: 'yes' }, ROUND],
  [{ highway: 'construction', foot: 'yes' }, ROUND],
  [{ railway: 'rail' }, ROUND],
])('with a short cut tagged %j the walk is %i m', async (tags, metres) => {
  const town = lakeTown();
  town.way('100,100 300,100', tags);
  expect(await walkOverTheLake(town)).toBe(metres);
});

test.each([
  [{}, ACROSS],
  [{ access: 'private', foot: 'yes' }, ACROSS],
  [{ access: 'private' }, ROUND],
  [{ locked: 'yes' }, ROUND],
])(
  'with a gate tagged %j on the short cut the walk is %i m',
  async (tags, metres) => {
    const town = lakeTown();
    town.way('100,100 190,100 200,100 210,100 300,100', { highway: 'footway' });
    town.node('200,100', { barrier: 'gate', ...tags });
    expect(await walkOverTheLake(town)).toBe(metres);
  },
);

test('a way that leaves the extract and comes back is no short cut', async () => {
  const town = lakeTown();
  town
    .way('100,100 100,5 300,5 300,100', { highway: 'footway' })
    .refs.splice(2, 0, 999);
  expect(await walkOverTheLake(town)).toBe(ROUND);
});

test('a scrap of path that joins nothing strands nobody', async () => {
  const town = lakeTown();
  town.way('80,100 80,110', { highway: 'footway' });
  await park.import(town);
  expect(metresOnFoot(park.dir, at(80, 100), at(300, 100))).toBeCloseTo(
    ROUND + 20,
    0,
  );
});

test('a street that no path joins gets no estimate', async () => {
  await park.import(lakeTown());
  expect(metresOnFoot(park.dir, at(100, 35), at(100, 100))).toBeUndefined();
});
