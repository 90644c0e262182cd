import { randomBytes } from 'node:crypto';
import { disk } from '@dr.pogodin/react-native-fs';
import { act, screen } from '@testing-library/react-native';
import { fakeCamera } from 'react-native-vision-camera';
import { setAppState } from '../testing/appState';
import { api, press, renderApp, settle } from '../testing/renderApp';
import { webPage } from '../testing/webPages';

const CODE = 'MEAD4W77';

async function openGame({ offline = false } = {}) {
  const { id: postId } = api.add('posts', { markerCode: CODE });
  api.add('ar-games', {
    postId,
    modelMediaId: api.add('media', { postId, kind: 'model' }).id,
    targetCount: 4,
  });
  await renderApp(`park/posts/${postId}`);
  api.switches.offline = offline;
  await press(/^Play AR game/);
  await settle();
}

async function startGame() {
  await openGame();
  webPage('game').emit('loaded');
  act(() => fakeCamera.show(CODE));
}

const targets = () => screen.queryAllByRole('button', { name: /^Target/ });
const modelShown = () => webPage('game').received.at(-1).anchor !== null;

test('a large model reaches the scene whole', async () => {
  const model = randomBytes(1_000_001);
  disk.serve = () => model;
  await openGame();
  const { received } = webPage('game');
  expect(received.map(({ type }) => type)).toEqual([
    'piece',
    'piece',
    'piece',
    'load',
  ]);
  expect(
    received.map(({ base64 }) => base64).join('') === model.toString('base64'),
  ).toBe(true);
});

test("another post's marker starts nothing", async () => {
  await openGame();
  webPage('game').emit('loaded');
  act(() => fakeCamera.show('ANTHER34'));
  expect(targets()).toHaveLength(0);
  await settle(3000);
  expect(screen.getByText('60 s')).toBeVisible();
});

test('marker seen, gone 2 s, seen: the model hides and returns', async () => {
  await startGame();
  expect([modelShown(), targets().length]).toEqual([true, 4]);
  await settle(2000);
  expect([modelShown(), targets().length]).toEqual([false, 0]);
  act(() => fakeCamera.show(CODE));
  expect([modelShown(), targets().length]).toEqual([true, 4]);
});

test('taps score, the background stops the clock, and 60 s of play ends with the score', async () => {
  await startGame();
  await press('Target 1');
  await press('Target 3');
  await settle(9900);

  await setAppState('background');
  await settle(120_000);
  await setAppState('active');
  expect(screen.getByText('50 s')).toBeVisible();

  await settle(50_000);
  expect(screen.getByText("Time's up! You scored 2 points")).toBeVisible();
});

test('a game that was never downloaded needs a connection', async () => {
  await openGame({ offline: true });
  expect(screen.getByText('This game needs a connection')).toBeVisible();
});
