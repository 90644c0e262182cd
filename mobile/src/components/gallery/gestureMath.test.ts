import {
  keptInFrame,
  MAX_SCALE,
  NO_ZOOM,
  pageAfterSwipe,
  resisted,
  zoomedAbout,
} from './gestureMath';

test.each([
  ['a short slow drag springs back', 1, 1.3, 0, 1],
  ['a drag past half turns the page', 1, 1.6, 0, 2],
  ['a short flick turns the page', 1, 0.9, -3, 0],
  ['a hard flick turns only one', 1, 1.4, 40, 2],
  ['the first page has none before it', 0, -0.8, -5, 0],
])('%s', (_, index, position, pagesPerSec, page) => {
  expect(pageAfterSwipe(index, 5, position, pagesPerSec)).toBe(page);
});

test('a drag beyond either end meets resistance', () => {
  expect([-0.75, 0.5, 2.75].map(position => resisted(position, 3))).toEqual([
    -0.25, 0.5, 2.25,
  ]);
});

test('a pinch keeps the same detail under the fingers, within the limits', () => {
  const zoom = zoomedAbout({ scale: 2, x: 30, y: -10 }, 1.5, 80, 50);
  expect([(80 - zoom.x) / zoom.scale, (50 - zoom.y) / zoom.scale]).toEqual([
    25, 30,
  ]);
  expect(
    [0.1, 99].map(factor => zoomedAbout(NO_ZOOM, factor, 0, 0).scale),
  ).toEqual([1, MAX_SCALE]);
});

test('a zoomed picture slides only along the sides that overflow', () => {
  const dragged = { scale: 2, x: 999, y: 999 };
  expect(
    keptInFrame(
      dragged,
      { width: 1200, height: 800 },
      { width: 400, height: 700 },
    ),
  ).toEqual({ scale: 2, x: 200, y: 0 });
});
