import { showStatus } from './performances';

const show = {
  status: 'scheduled',
  startsAt: '2027-06-25T19:00:00Z',
  endsAt: '2027-06-25T20:00:00Z',
};

test.each([
  ['18:59:59.999', 'upcoming'],
  ['19:00:00', 'live'],
  ['20:00:00', 'live'],
  ['20:00:00.001', 'past'],
])('at %s a show from 19 to 20 is %s, unless cancelled', (time, status) => {
  const now = Date.parse(`2027-06-25T${time}Z`);
  expect(showStatus(show, now)).toBe(status);
  expect(showStatus({ ...show, status: 'cancelled' }, now)).toBe('cancelled');
});
