import { groundAt, layerOf, parkPerTest } from '../testing/folders';
import { at, createTown, square } from '../testing/town';

const park = parkPerTest();
const LAKE = { type: 'multipolygon', natural: 'water' };
const COAST = { natural: 'coastline' };
const BEYOND = { type: 'way', id: 999 };

/** The ground along the middle of the town, from west to east. */
async function sectionOf(town) {
  await park.import(town);
  const places = [40, 120, 200, 280, 360].map(east => at(east, 200));
  return (await groundAt(park.dir, ...places)).join(' ');
}

test('a lake is joined from its shores, whichever way they run, and keeps its island', async () => {
  const town = createTown();
  const outer = [
    '80,80 320,80',
    '80,320 320,320',
    '80,80 80,320',
    '320,80 320,320',
  ].map(shore => town.way(shore));
  town.relation({ inner: [town.way(square(180, 180, 40))], outer }, LAKE);
  expect(await sectionOf(town)).toBe('land water land water land');
});

test('a closed way is an area only where it means one', async () => {
  const town = createTown();
  town.way(square(20, 180, 40), { highway: 'pedestrian' });
  town.way(square(100, 180, 40), { highway: 'pedestrian', area: 'yes' });
  town.way(square(180, 180, 40), { leisure: 'track', area: 'no' });
  town.way(square(260, 180, 40), { leisure: 'park', barrier: 'fence' });
  expect(await sectionOf(town)).toBe('land plaza land park land');
});

test.each([
  ['west', 20, 'land land land water water'],
  ['east', 360, 'water water water land land'],
])(
  'a large lake with one shore in the extract lies away from the houses to its %s',
  async (_, east, expected) => {
    const town = createTown();
    town.relation(
      { outer: [town.way('160,-50 240,200 160,450'), BEYOND] },
      LAKE,
    );
    town.way(square(east, 20, 10), { building: 'house' });
    expect(await sectionOf(town)).toBe(expected);
  },
);

test('a river with both ends beyond the extract lies between its banks', async () => {
  const town = createTown();
  town.relation(
    {
      outer: [town.way('160,-50 160,450'), town.way('240,-50 240,450'), BEYOND],
    },
    LAKE,
  );
  expect(await sectionOf(town)).toBe('land land water land land');
});

test.each([
  [
    'north',
    ['160,-50 160,100', '160,100 160,450'],
    'land land water land water',
  ],
  [
    'south',
    ['160,100 160,-50', '160,450 160,100'],
    'water water land land land',
  ],
  [
    'north with a gap',
    ['160,-50 160,100', '160,150 160,450'],
    'land land water land water',
  ],
  ['only round an island', [], 'water water water land water'],
])(
  'the sea is on the right of a coast that runs %s',
  async (_, coasts, expected) => {
    const town = createTown();
    [...coasts, square(260, 180, 40)].forEach(coast => town.way(coast, COAST));
    expect(await sectionOf(town)).toBe(expected);
  },
);

test('a bay is named only where the map has its water', async () => {
  const town = createTown();
  town.way('160,-50 160,450', COAST);
  town.node('300,200', { natural: 'bay', name: 'Wet Bay' });
  town.node('60,200', { natural: 'bay', name: 'Dry Bay' });
  await park.import(town);
  const names = (await layerOf(park.dir, 'names')).map(
    ({ properties }) => properties.name,
  );
  expect([...new Set(names)]).toEqual(['Wet Bay']);
});
