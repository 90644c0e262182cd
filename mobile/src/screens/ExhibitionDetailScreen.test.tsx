import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { bundleAtlas, FAR_SHORE } from '../testing/bundledAtlas';
import { deviceLocation } from '../testing/deviceLocation';
import { CENTRE } from '../testing/fakeApi';
import { api, press, renderApp, settle } from '../testing/renderApp';

const openVenue = values =>
  renderApp(`street/exhibitions/${api.add('exhibitions', values).id}`);
const table = () =>
  screen.queryAllByRole('listitem').map(row => row.props['aria-label']);

test('the table has the next seven days’ real hours, with today marked', async () => {
  api.park = { ...api.park, holidays: ['2027-06-26'] };
  await openVenue({
    hours: 'Tue–Sun 10–18, Thu 10–12 and 13–20',
    closedDays: 'Holidays',
    exceptions: [
      {
        from: '2027-06-29',
        to: '2027-06-29',
        hours: '12–15',
        reason: 'a private event',
      },
    ],
  });

  expect(table()).toEqual([
    'Today, Fri 25 Jun: 10:00–18:00',
    'Sat 26 Jun: Closed, Holiday',
    'Sun 27 Jun: 10:00–18:00',
    'Mon 28 Jun: Closed',
    'Tue 29 Jun: 12:00–15:00, A private event',
    'Wed 30 Jun: 10:00–18:00',
    'Thu 1 Jul: 10:00–12:00, 13:00–20:00',
  ]);
});

test('with Sundays and holidays off, a holiday is closed in badge and table', async () => {
  api.park = { ...api.park, holidays: ['2027-06-25'] };
  await openVenue({ hours: 'Mo-Su 09:00-17:00; Su,PH off' });

  expect(screen.getByText('Closed today · opens Sat 09:00')).toBeVisible();
  expect(table().slice(0, 3)).toEqual([
    'Today, Fri 25 Jun: Closed, Holiday',
    'Sat 26 Jun: 09:00–17:00',
    'Sun 27 Jun: Closed',
  ]);
});

test('a closure shows even when the usual hours are not understood', async () => {
  await openVenue({
    hours: 'By appointment',
    exceptions: [
      {
        from: '2027-06-25',
        to: '2027-06-25',
        hours: null,
        reason: 'renovation',
      },
    ],
  });

  expect(screen.getByText('By appointment')).toBeVisible();
  expect(screen.getByText('Closed today for renovation')).toBeVisible();
  expect(table()).toEqual(['Today, Fri 25 Jun: Closed, Renovation']);
});

test('the walk round the lake, not the distance across it, decides the last-entry warning', async () => {
  await bundleAtlas();
  deviceLocation.moveTo(CENTRE);
  await openVenue({ ...FAR_SHORE, hours: '10:00–12:40', lastEntryMin: 30 });
  await settle(1000);

  expect(screen.getByText('350 m')).toBeVisible();
  expect(await screen.findByText(/^1[34] min walk$/)).toBeVisible();
  expect(
    screen.getByText(/arrive at 12:1[34], too late for last entry at 12:10/),
  ).toBeVisible();
});

test('what an editor left out is not made up', async () => {
  await openVenue({});

  expect(screen.getByText('Wheelchair access not known')).toBeVisible();
  expect(
    screen.queryByRole('button', { name: /Website|Call|Full screen/ }),
  ).toBeNull();
});

test('directions, website and phone go to other apps', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openVenue({
    website: 'https://museum.example/visit',
    phone: '+358 9 123 456',
  });

  await press('Directions');
  await press('Website');
  await press('Call +358 9 123 456');
  expect(openURL.mock.calls.flat()).toEqual([
    expect.stringContaining('60.176700,24.936400'),
    'https://museum.example/visit',
    'tel:+3589123456',
  ]);
});
