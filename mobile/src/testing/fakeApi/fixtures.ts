export const CENTRE = { lat: 60.1767, lng: 24.9364 };

export const testPark = {
  name: 'Test Lake Park',
  centre: CENTRE,
  bounds: { west: 24.918, south: 60.165, east: 24.956, north: 60.194 },
  timeZone: 'Europe/Helsinki',
  holidays: [],
  offsets: [
    { from: '2026-10-25T01:00:00.000Z', offsetMin: 120 },
    { from: '2027-03-28T01:00:00.000Z', offsetMin: 180 },
    { from: '2027-10-31T01:00:00.000Z', offsetMin: 120 },
  ],
};

/** The least that makes a valid record, but for the ids of its parents. */
export const fixtures = {
  posts: { title: 'Fish area', section: 'ecology', ...CENTRE },
  media: {},
  'ar-games': { targetCount: 3 },
  facilities: { kind: 'parking', name: 'North car park', ...CENTRE },
  buildings: { name: 'Lakeside Mall', floors: ['B1', '1F'], ...CENTRE },
  shops: {
    floor: '1F',
    unit: '101',
    name: 'Bakery',
    category: 'Food',
    hours: 'Daily 08:00-18:00',
  },
  exhibitions: { name: 'Lake Museum', hours: 'Daily 10:00-18:00', ...CENTRE },
  performances: {
    venue: 'floating_stage',
    title: 'Evening jazz',
    startsAt: '2027-06-25T16:00:00.000Z',
    endsAt: '2027-06-25T17:00:00.000Z',
  },
  'smart-items': {
    category: 'transport',
    title: 'Trams',
    body: 'Lines 4 and 10 stop at the gate.',
  },
};
