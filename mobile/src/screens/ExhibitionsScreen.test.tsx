import { travel } from '@park-guide/core';
import { act, screen } from '@testing-library/react-native';
import { refreshPublished } from '../lib/lists';
import { deviceLocation } from '../testing/deviceLocation';
import { devicePermissions } from '../testing/devicePermissions';
import { CENTRE } from '../testing/fakeApi';
import {
  api,
  press,
  renderApp,
  restartApp,
  settle,
  typeInto,
} from '../testing/renderApp';

const ADDRESS = 'street/exhibitions';
const addVenue = values => api.add('exhibitions', values);
const names = () =>
  screen.queryAllByTestId('venue-name').map(name => name.props.children);

test('a card gives all that a visitor needs to choose', async () => {
  addVenue({
    hours: 'Tue–Sun 10am–6pm',
    closedDays: 'Mondays, 1 Jan',
    admission: '€12, under 18s free',
    description: 'The lake through the ages.',
    kind: 'experience_hall',
    ...travel(CENTRE, 0, 850),
  });
  deviceLocation.moveTo(CENTRE);
  await renderApp(ADDRESS);

  const card = screen.getByRole('button', {
    name: /^Lake Museum, Open until 18:00/,
  });
  for (const text of [
    'Tue–Sun 10am–6pm',
    'Closed: Mondays, 1 Jan',
    '€12, under 18s free',
    'The lake through the ages.',
    'Experience hall',
    '850 m',
    'Open until 18:00',
  ]) {
    expect(card).toHaveTextContent(text, { exact: false });
  }
});

test('the status is in park time, and says so, on a phone in another zone', async () => {
  jest.setSystemTime(Date.parse('2027-01-05T02:00Z'));
  api.park = {
    ...api.park,
    timeZone: 'Asia/Taipei',
    offsets: [{ from: '2026-01-01T00:00:00.000Z', offsetMin: 480 }],
  };
  addVenue({ hours: '09–17' });
  await renderApp(ADDRESS);

  expect(screen.getByText('Open until 17:00')).toBeVisible();
  expect(screen.getByText('Times are in park time (Taipei)')).toBeVisible();
});

test('the status ticks over with no network', async () => {
  addVenue({ hours: '10:00–12:31', lastEntryMin: 30 });
  await renderApp(ADDRESS);
  expect(screen.getByText('Last entry in 1 min')).toBeVisible();

  api.switches.offline = true;
  await settle(61_000);
  expect(screen.getByText('No more entry · closes 12:31')).toBeVisible();
});

test('hours that are not understood show as typed, with no status', async () => {
  addVenue({ hours: 'Most afternoons' });
  await renderApp(ADDRESS);

  const card = screen.getByRole('button', { name: /^Lake Museum/ });
  expect(card).toHaveTextContent(/Most afternoons/);
  expect(card).not.toHaveTextContent(/Open|Closed/);
});

describe('the order', () => {
  beforeEach(() => {
    addVenue({ name: 'Zoo Hall', ...travel(CENTRE, 0, 100) });
    addVenue({ name: 'Ärchive', ...travel(CENTRE, 0, 300) });
  });

  test('is nearest first, and follows the visitor', async () => {
    deviceLocation.moveTo(CENTRE);
    await renderApp(ADDRESS);
    expect(names()).toEqual(['Zoo Hall', 'Ärchive']);

    deviceLocation.moveTo(travel(CENTRE, 0, 250));
    await settle();
    expect(names()).toEqual(['Ärchive', 'Zoo Hall']);
  });

  test('is alphabetical without location', async () => {
    devicePermissions.deny('location');
    await renderApp(ADDRESS);
    expect(names()).toEqual(['Ärchive', 'Zoo Hall']);
    expect(screen.getAllByText('—')).toHaveLength(2);
  });
});

test('filters combine, and what is unknown never counts as a yes', async () => {
  addVenue({ name: 'Amos', kind: 'museum', wheelchair: 'yes' });
  addVenue({ name: 'Boathouse', hours: 'By appointment', wheelchair: null });
  addVenue({
    name: 'Crypt',
    hours: '10:00–12:15',
    lastEntryMin: 30,
    wheelchair: 'limited',
    kind: 'archive',
  });
  addVenue({ name: 'Töölö Gallery', kind: 'gallery', wheelchair: 'no' });
  await renderApp(ADDRESS);
  const tick = name => press(name, 'checkbox');

  await tick('Step-free');
  expect(names()).toEqual(['Amos']);
  await tick('Step-free');
  await tick('Open now');
  expect(names()).toEqual(['Amos', 'Töölö Gallery']);
  await tick('Archive');
  expect(screen.getByText('No exhibitions match')).toBeVisible();

  await press('Show all');
  expect(names()).toHaveLength(4);
  typeInto('Search exhibitions', 'TOOLO');
  expect(names()).toEqual(['Töölö Gallery']);
});

test('acceptance 10: offline cache, also after a failed refresh and a restart', async () => {
  api.add('media', { exhibitionId: addVenue({}).id });
  await renderApp('more');

  api.switches.offline = true;
  act(() => {
    void refreshPublished();
  });
  await settle(120_000);
  await press('Street', 'tab');
  await press('Exhibitions', 'tab');

  const expectCachedCard = () => {
    expect(names()).toEqual(['Lake Museum']);
    expect(screen.getByText('Open until 18:00')).toBeVisible();
    expect(screen.getByText(/last updated today 12:00/)).toBeVisible();
    expect(screen.getByTestId('thumbnail').props.source.uri).toMatch(/^file:/);
  };
  expectCachedCard();

  await restartApp(ADDRESS);
  await settle(5000);
  expectCachedCard();
});
