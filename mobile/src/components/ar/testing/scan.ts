import { travel } from '@park-guide/core';
import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { fakeSensors } from 'react-native-sensors';
import { fakeCamera } from 'react-native-vision-camera';
import { deviceLocation } from '../../../testing/deviceLocation';
import { CENTRE } from '../../../testing/fakeApi';
import { api, renderApp, settle } from '../../../testing/renderApp';

export const WIDTH = 390;
const EVEN_HIDDEN = { includeHiddenElements: true };

beforeEach(() => {
  Dimensions.set({
    window: { width: WIDTH, height: 800, scale: 2, fontScale: 1 },
  });
  fakeSensors.reset();
});

export const addPost = (title, bearingDeg = 0, metres = 120) =>
  api.add('posts', {
    title,
    body: `About ${title}`,
    ...travel(CENTRE, bearingDeg, metres),
  });

export async function face(bearingDeg, pose?) {
  act(() => fakeSensors.face(bearingDeg, CENTRE, pose));
  await settle(300);
}

export async function openScan({ facing = 0, path = 'ar' } = {}) {
  deviceLocation.moveTo(CENTRE);
  await renderApp(path);
  await face(facing);
}

export async function showCodes(...codes) {
  act(() => fakeCamera.show(...codes));
  await settle(33);
}

/** The labels on screen, by title. Reanimated keeps their styles outside React's tree. */
export function labels() {
  return Object.fromEntries(
    screen.queryAllByTestId('label', EVEN_HIDDEN).flatMap(view => {
      const { display, transform, width, bottom, top } = getAnimatedStyle(view);
      const button = within(view).getByRole('button', EVEN_HIDDEN);
      const name = button.props.accessibilityLabel;
      const x = transform[0].translateX + width / 2;
      return display === 'none'
        ? []
        : [[name.split(',')[0], { name, button, x, row: bottom ?? -top }]];
    }),
  );
}

export const arrows = () =>
  screen
    .queryAllByRole('button', { name: /^Turn / })
    .map(arrow => arrow.props.accessibilityLabel);

export const openedPost = () =>
  screen.queryByText(/^About /)?.props.children.replace('About ', '');
