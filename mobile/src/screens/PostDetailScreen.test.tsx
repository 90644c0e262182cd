import { travel } from '@park-guide/core';
import { screen } from '@testing-library/react-native';
import { deviceLocation } from '../testing/deviceLocation';
import {
  api,
  press,
  renderApp,
  restartApp,
  settle,
} from '../testing/renderApp';

test('a post opens from its section with its text and distance, and says when it is withdrawn', async () => {
  const post = api.add('posts', {
    title: 'Windy hill',
    section: 'fun',
    body: '<b>Kites</b> welcome',
  });
  api.add('posts', { title: 'Fish area' });
  await deviceLocation.moveTo(travel(post, 90, 240));
  await renderApp('park');

  await press('Fun Play', 'radio');
  expect(screen.queryByText('Fish area')).toBeNull();
  await press(/^Windy hill/);
  expect(screen.getByRole('heading', { name: 'Windy hill' })).toBeVisible();
  expect(screen.getByText('<b>Kites</b> welcome')).toBeVisible();
  expect(screen.getByText('240 m')).toBeVisible();

  api.content.update('posts', post.id, { published: false });
  await settle(5 * 60_000);
  expect(screen.getByText('This post is no longer in the guide')).toBeVisible();
});

test('a video needs a connection until it has been played once', async () => {
  const { id } = api.add('posts');
  api.add('media', { postId: id, kind: 'video', durationSec: 65 });
  await renderApp(`park/posts/${id}`);

  api.switches.offline = true;
  await press('Play video · 1:05');
  expect(screen.getByText('This video needs a connection')).toBeVisible();

  api.switches.offline = false;
  await press('Try again');
  api.switches.offline = true;
  await restartApp(`park/posts/${id}`);
  await press(/^Play video/);
  expect(screen.getByTestId('video').props.source.uri).toMatch(
    /^file:.*\.mp4$/,
  );
});
