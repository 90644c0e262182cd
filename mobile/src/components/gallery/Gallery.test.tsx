import { disk } from '@dr.pogodin/react-native-fs';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { api, press, renderApp, settle } from '../../testing/renderApp';

let pictures;

beforeEach(async () => {
  const { id } = api.add('exhibitions');
  pictures = ['The front steps', 'The great hall', null].map(
    (altText, sortOrder) =>
      api.add('media', { exhibitionId: id, altText, sortOrder }),
  );
  await renderApp(`street/exhibitions/${id}`);
  await settle();
});

const shown = () => screen.getAllByRole('img').at(-1).props['aria-label'];
const fetchedWhole = () =>
  pictures.map(({ url }) =>
    disk.downloads.some(address => address.endsWith(url)),
  );

async function gesture(name, event) {
  fireGestureHandler(getByGestureTestId(name), [{}, event, event]);
  await settle(500);
}

test('the thumbnail shows until the whole picture has loaded', () => {
  const thumbnails = () => screen.getAllByTestId('thumbnail').length;
  const before = thumbnails();
  fireEvent(screen.getByTestId('whole-picture'), 'load');
  expect(thumbnails()).toBe(before - 1);
});

test('a swipe, a button or a thumbnail turns the page, and only pictures seen are fetched whole', async () => {
  expect(shown()).toBe('The front steps');
  expect(fetchedWhole()).toEqual([true, false, false]);

  await gesture('swipe', { translationX: -500, velocityX: 0 });
  expect(shown()).toBe('The great hall');
  await settle();
  expect(fetchedWhole()).toEqual([true, true, false]);

  await press('Next picture');
  expect(shown()).toBe('Picture 3 of 3');
  await press('Show picture 1 of 3');
  expect(shown()).toBe('The front steps');
});

test('full screen gives the caption, and zooms by pinch or by button', async () => {
  const zoomOut = () => screen.getByRole('button', { name: 'Zoom out' });
  await press('Full screen');
  expect(screen.getByText('The front steps')).toBeVisible();
  expect(zoomOut()).toBeDisabled();

  await gesture('pinch', { scale: 2, focalX: 100, focalY: 100 });
  expect(zoomOut()).toBeEnabled();
  await press('Zoom out');
  expect(zoomOut()).toBeDisabled();

  await press('Close');
  expect(screen.queryByText('The front steps')).toBeNull();
});
