import { travel } from '@park-guide/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { fakeSensors } from 'react-native-sensors';
import { fakeCamera } from 'react-native-vision-camera';
import {
  addPost,
  arrows,
  face,
  labels,
  openedPost,
  openScan,
  WIDTH,
} from '../components/ar/testing/scan';
import * as theme from '../context/ThemeContext';
import { setAppState } from '../testing/appState';
import { deviceLocation } from '../testing/deviceLocation';
import { CENTRE } from '../testing/fakeApi';
import { press, settle } from '../testing/renderApp';

const offCentre = title => Math.abs(labels()[title].x - WIDTH / 2);

async function tapLabel(title) {
  fireEvent.press(labels()[title].button);
  await settle();
}

test('acceptance 4: AR label placement', async () => {
  addPost('Fish area');
  await openScan();
  expect(offCentre('Fish area')).toBeLessThan(1);
  expect(labels()['Fish area'].name).toBe('Fish area, 120 metres');
  expect(arrows()).toEqual([]);

  await face(90);
  expect(labels()).toEqual({});
  expect(arrows()).toEqual(['Turn left for Fish area, 120 metres']);
});

test('facing 90° from the start, the left arrow is there in the first frame', async () => {
  addPost('Fish area');
  await openScan();
  await setAppState('background');
  expect([fakeCamera.running(), fakeSensors.running()]).toEqual([0, []]);

  await setAppState('active');
  expect([labels(), arrows()]).toEqual([{}, []]);
  act(() => fakeSensors.face(90, CENTRE));
  expect([labels(), arrows()]).toEqual([
    {},
    ['Turn left for Fish area, 120 metres'],
  ]);
});

test('a north label stays central across 0°, and through pitch, roll and altitude', async () => {
  addPost('Fish area');
  await openScan();
  for (const heading of [359, 1, 359, 1]) {
    await face(heading);
    expect(offCentre('Fish area')).toBeLessThan(8);
  }
  for (const elevationDeg of [-20, -2, 2, 20]) {
    await face(0, { elevationDeg, rollDeg: 3 });
    expect(offCentre('Fish area')).toBeLessThan(2);
  }
  const { x, row } = labels()['Fish area'];
  for (const altitude of [0, 300, null]) {
    deviceLocation.moveTo(CENTRE, { altitude });
    await settle(5000);
    expect(labels()['Fish area']).toMatchObject({ x, row });
  }
});

test('five posts within 2° keep five rows under noise, with no render', async () => {
  [0, 1, 2, 3, 4].forEach(index =>
    addPost(`Post ${index}`, index / 2, 300 + index),
  );
  await openScan();
  const rows = () => Object.values(labels()).map(label => label.row);
  const [before, x] = [rows(), labels()['Post 0'].x];
  expect(new Set(before).size).toBe(5);

  const renders = jest.spyOn(theme, 'useTheme');
  for (const heading of [1, 359, 1]) {
    await face(heading);
    expect(rows()).toEqual(before);
  }
  expect(labels()['Post 0'].x).toBeLessThan(x - 5);
  expect(renders).not.toHaveBeenCalled();

  await tapLabel('Post 3');
  expect(openedPost()).toBe('Post 3');
  expect(renders).toHaveBeenCalled();
  renders.mockRestore();
});

test('of posts at 999 m and 1,001 m, only the first shows', async () => {
  addPost('Inside', 0, 999);
  addPost('Outside', 0, 1001);
  await openScan();
  expect(Object.keys(labels())).toEqual(['Inside']);
  await face(270);
  expect(arrows()).toEqual(['Turn right for Inside, 999 metres']);
});

test('a crowd folds into +N, which lists its posts', async () => {
  [1, 2, 3, 4, 5, 6, 7, 8].forEach(index =>
    addPost(`Post ${index}`, 0, index * 100),
  );
  await openScan();
  await tapLabel('+3 more posts this way');
  expect(screen.getAllByRole('button', { name: /o'clock$/ })).toHaveLength(3);
  await press("Post 6, 600 metres, 12 o'clock");
  expect(openedPost()).toBe('Post 6');
});

test('an edge arrow names the nearest on its side and counts the rest', async () => {
  addPost('Far right', 60, 500);
  addPost('Near right', 170, 80);
  addPost('Left', 190, 300);
  await openScan();
  expect(arrows()).toEqual([
    'Turn left for Left, 300 metres',
    'Turn right for Near right, 80 metres, and 1 more',
  ]);
  expect(screen.getByLabelText('Radar: 3 posts around you')).toBeVisible();
});

test('a quick turn through a crowd ends with the right arrows', async () => {
  for (let index = 0; index < 36; index++) {
    addPost(`Post ${index}`, index * 10 + 5, 100 + index);
  }
  await openScan();
  for (const heading of [20, 40, 60, 80, 100]) {
    act(() => fakeSensors.face(heading, CENTRE));
    await settle(16);
  }
  await settle(1000);
  expect(arrows()).toEqual([
    'Turn left for Post 0, 100 metres, and 14 more',
    'Turn right for Post 13, 113 metres, and 14 more',
  ]);
  expect(Object.keys(labels())).toEqual(
    [7, 8, 9, 10, 11, 12].map(index => `Post ${index}`),
  );
});

test('the list tells each post by the clock, and follows a turn', async () => {
  addPost('Fish area', 60);
  await openScan();
  await press('List');
  expect(
    screen.getByLabelText("Fish area, 120 metres, 2 o'clock"),
  ).toBeVisible();
  await face(150);
  expect(
    screen.getByLabelText("Fish area, 120 metres, 9 o'clock"),
  ).toBeVisible();
});

test('a post 3 m away is a steady "You\'re here" while fixes wander 8 m', async () => {
  addPost('Bench', 0, 3);
  await openScan();
  for (const toward of [180, 0, 90, 270]) {
    deviceLocation.moveTo(travel(CENTRE, toward, 8));
    await settle(5000);
    expect(screen.getByLabelText("Bench, You're here")).toBeVisible();
    expect([labels(), arrows()]).toEqual([{}, []]);
  }
});

test('Guide me singles out a post from any distance, until it is reached', async () => {
  addPost('Near');
  const far = addPost('Far', 0, 3000);
  await openScan({ path: `ar?guideTo=${far.id}` });
  expect(Object.keys(labels())).toEqual(['Far']);
  expect(screen.getByText('3.0 km away')).toBeVisible();

  deviceLocation.moveTo(far);
  expect(await screen.findByLabelText("Far, You're here")).toBeVisible();

  deviceLocation.moveTo(CENTRE);
  await settle(300);
  expect(Object.keys(labels())).toEqual(['Near']);
});

test('guiding starts from the list, and can be stopped', async () => {
  addPost('Meadow');
  addPost('Hill', 10);
  await openScan();
  await press('List');
  await press('Guide me to Hill');
  expect(Object.keys(labels())).toEqual(['Hill']);
  await press('Stop guiding');
  expect(Object.keys(labels()).sort()).toEqual(['Hill', 'Meadow']);
});

test('labels can be dragged into line, and reset', async () => {
  addPost('Fish area');
  await openScan();
  act(() =>
    fireGestureHandler(
      getByGestureTestId('align'),
      [0, 0, 30, 65, 65].map(translationX => ({ translationX })),
    ),
  );
  await settle(300);
  expect(labels()['Fish area'].x).toBeCloseTo(WIDTH / 2 + 65, 0);
  expect(screen.getByText('Labels moved by 10°')).toBeVisible();

  await press('Reset labels');
  await settle(300);
  expect(offCentre('Fish area')).toBeLessThan(1);
});

test('twenty trips to the Map leave one live camera and one subscription', async () => {
  await openScan();
  for (let trip = 0; trip < 20; trip++) {
    await press('Map', 'tab');
    expect(fakeCamera.running()).toBe(0);
    await press('AR', 'tab');
  }
  expect([fakeCamera.running(), fakeCamera.mostAtOnce]).toEqual([1, 1]);
  expect([fakeSensors.running(), deviceLocation.watches.size]).toEqual([
    ['orientation'],
    1,
  ]);
});
