import { distanceM } from '@park-guide/core';
import { readPark } from '../folder';
import { groundAt, parkPerTest } from '../testing/folders';
import { at, createTown, lakeTown, square } from '../testing/town';

const park = parkPerTest();

async function facilitiesOf(town) {
  await park.import(town);
  return (await readPark(park.dir)).facilities;
}

test('private facilities are left out, and those for customers stay', async () => {
  const town = createTown();
  ['private', 'no', 'customers', 'yes'].forEach((access, n) =>
    town.node(`${n},9`, { amenity: 'parking', access, name: access }),
  );
  expect(await facilitiesOf(town)).toMatchObject([
    { name: 'customers' },
    { name: 'yes' },
  ]);
});

test.each([
  ['200,45', 'Toilets on Rua Nova'],
  ['20,150', 'Toilets near Rua Nova'],
  ['70,300', 'Toilets in Parque São João'],
  ['320,60', 'Toilets in Casa do Lago'],
  ['20,390', 'Toilets (Prefeitura)'],
])('unnamed toilets at %s are "%s"', async (place, name) => {
  const town = lakeTown();
  town.way(square(310, 55, 20), { building: 'yes', name: 'Casa do Lago' });
  town.way('15,140 15,160', { highway: 'platform', name: 'Stop 210' });
  const { id } = town.node(place, {
    amenity: 'toilets',
    operator: 'Prefeitura',
  });
  expect(await facilitiesOf(town)).toContainEqual(
    expect.objectContaining({ id: `osm-n${id}`, name }),
  );
});

test.each([
  [
    { name: '  North\n gate ', capacity: ' 12 ' },
    { name: 'North gate', capacity: 12 },
  ],
  [
    { name: '🅿'.repeat(255), capacity: 'about 20' },
    { name: '🅿'.repeat(200), capacity: null },
  ],
  [
    { name: ' ', capacity: '99999999999' },
    { name: 'Parking', capacity: null },
  ],
])(
  'untidy tags %# give a facility that the server accepts',
  async (tags, expected) => {
    const town = createTown();
    town.node('9,9', { amenity: 'parking', ...tags });
    expect(await facilitiesOf(town)).toMatchObject([expected]);
  },
);

test('the pin of an L-shaped car park is on it', async () => {
  const town = createTown();
  town.way('10,10 300,10 300,40 40,40 40,300 10,300 10,10', {
    amenity: 'parking',
  });
  const [facility] = await facilitiesOf(town);
  expect(await groundAt(park.dir, facility)).toEqual(['yard']);
});

test('a car park mapped as its entrance, or with one corner in the extract, gets a pin there', async () => {
  const town = createTown();
  town.way('395,200', { amenity: 'parking' }).refs = [901, 1, 902, 903, 901];
  town.relation(
    { entrance: [town.node('50,60')] },
    { type: 'site', amenity: 'parking' },
  );
  const [corner, entrance] = await facilitiesOf(town);
  expect([corner.id, entrance.id]).toEqual(['osm-w1', 'osm-r1']);
  expect(
    distanceM(corner, at(395, 200)) + distanceM(entrance, at(50, 60)),
  ).toBe(0);
});
