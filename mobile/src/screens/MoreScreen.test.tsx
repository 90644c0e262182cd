import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openLink } from '../device/links';
import { PASSWORD } from '../testing/fakeApi';
import {
  api,
  press,
  renderApp,
  restartApp,
  typeInto,
} from '../testing/renderApp';

test('signing in names a mistake, forgives case and spaces, and lasts through a restart', async () => {
  await renderApp('more');
  await press(/^Editor sign-in/);
  typeInto('Email', 'editor');
  await press('Sign in');
  expect(screen.getByText('Email must be an email address')).toBeVisible();

  typeInto('Email', ' Editor@Park.test ');
  typeInto('Password', 'wrong');
  await press('Sign in');
  expect(screen.getByText('Wrong email or password.')).toBeVisible();

  typeInto('Password', PASSWORD);
  await press('Sign in');
  await restartApp('more');
  expect(screen.getByText('Signed in as editor (editor)')).toBeVisible();

  await press('Sign out');
  expect(api.calls).toContain('POST /auth/logout');
  await restartApp('more');
  expect(screen.getByText('Editor sign-in')).toBeVisible();
});

test('clearing the cache drops the content, and keeps the sign-in and the theme', async () => {
  api.add('posts');
  await renderApp('more', { signedInAs: 'editor' });
  await press('Dark', 'tab');
  api.switches.offline = true;
  await press(/^Clear cache/);
  await press('Clear');

  await restartApp('more');
  expect(screen.getByText('Editor Console')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
  expect(screen.getByText('Park Guide, version 9.8.7')).toBeVisible();
  await press('Park', 'tab');
  expect(screen.getByText("Can't load posts")).toBeVisible();
});

test('smart services are listed by category, and only web links open', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  api.add('smart-items', { title: 'Trams' });
  api.add('smart-items', {
    category: 'safety',
    title: 'Ice',
    linkLabel: 'Ice report',
    linkUrl: 'HTTPS://example.org/Ice',
  });
  await renderApp('more/services');
  expect(screen.queryByText('Ice')).toBeNull();

  await press('Safety', 'tab');
  expect(screen.queryByText('Trams')).toBeNull();
  await press('Ice report', 'link');
  openLink('intent://settings');
  expect(openURL.mock.calls).toEqual([['https://example.org/Ice']]);
});
