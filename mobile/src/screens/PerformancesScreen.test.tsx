import { screen } from '@testing-library/react-native';
import { api, renderApp, settle } from '../testing/renderApp';

async function setParkClock(time) {
  jest.setSystemTime(Date.parse(`2027-06-25T${time}+03:00`));
  await settle(1000);
}

test('acceptance 8: performance status', async () => {
  api.add('performances', {
    startsAt: '2027-06-25T19:00:00+03:00',
    endsAt: '2027-06-25T20:00:00+03:00',
  });
  await renderApp('park/performances');
  expect(screen.getByText('19:00–20:00')).toBeVisible();
  expect(screen.getByText('Upcoming')).toBeVisible();

  await setParkClock('19:30');
  expect(screen.getByText('Live')).toBeVisible();

  await setParkClock('20:01');
  expect(screen.getByText('Past')).toBeVisible();
});

test("shows are grouped by the park's date, not the phone's", async () => {
  for (const day of [27, 24, 26]) {
    api.add('performances', {
      startsAt: `2027-06-${day}T00:30:00+03:00`,
      endsAt: `2027-06-${day}T01:30:00+03:00`,
    });
  }
  await renderApp('park/performances');

  const days = screen
    .getAllByRole('heading', { name: /Jun/ })
    .map(heading => heading.props.children);
  expect(days).toEqual(['Tomorrow · Sat 26 Jun', 'Sun 27 Jun']);
  expect(screen.getByText('Times are in park time (Helsinki)')).toBeVisible();
});

test('a cancelled show is struck through and says so', async () => {
  api.add('performances', { title: 'Rained off', status: 'cancelled' });
  await renderApp('park/performances');
  expect(screen.getByText('Rained off')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
  expect(screen.getByText('Cancelled')).toBeVisible();
});
