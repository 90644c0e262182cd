import { addBreadcrumb, captureException, init } from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import { settings } from '../config/settings';
import { press, renderApp } from '../testing/renderApp';
import { request } from './api';
import { startCrashReports } from './crashReports';

const mockScreen = jest.fn();
jest.mock('../screens/SmartServicesScreen', () => ({
  SmartServicesScreen: () => mockScreen(),
}));

function startWith(sentryDsn) {
  init.mockClear();
  Object.assign(settings, { sentryDsn });
  startCrashReports();
  return init.mock.calls[0]?.[0];
}

const DSN = 'https://key@sentry.test/1';

test('reports are off without a DSN, and never stored for later with one', () => {
  expect(startWith('')).toBeUndefined();
  expect(startWith(DSN)).toMatchObject({ dsn: DSN, enableNative: false });
});

test('an event carries no position, token or email', () => {
  const { beforeSend, beforeBreadcrumb } = startWith(DSN);
  const event = beforeSend({
    user: { email: 'ann@park.test' },
    exception: {
      values: [
        { value: 'ann@park.test at 60.17671,24.93642 with eyJhb.eyJzd.c2ln' },
      ],
    },
  });
  expect(JSON.stringify(event)).not.toMatch(/ann|60\.1|24\.9|eyJ/);
  expect(
    beforeBreadcrumb({ category: 'console', message: 'anything' }),
  ).toBeNull();
});

test('a failed request leaves a breadcrumb without the marker code', async () => {
  const { beforeBreadcrumb } = startWith(DSN);
  await expect(request('GET', '/markers/ACDE3467')).rejects.toThrow();
  expect(beforeBreadcrumb(addBreadcrumb.mock.lastCall[0]).data).toEqual({
    method: 'GET',
    resource: 'markers',
    status: 404,
  });
});

test('a crash in one screen is reported, spares the others, and can be retried', async () => {
  startWith(DSN);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crash = new Error('Broken screen');
  mockScreen.mockImplementation(() => {
    throw crash;
  });
  await renderApp('more/services');
  expect(captureException).toHaveBeenCalledWith(crash);

  await press('Park', 'tab');
  expect(screen.getByText('No posts yet')).toBeVisible();

  mockScreen.mockImplementation(() => null);
  await press('More', 'tab');
  await press('Try again');
  expect(screen.queryByText('This screen ran into a problem')).toBeNull();
});
