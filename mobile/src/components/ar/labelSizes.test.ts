import { composeScene, travel } from '@park-guide/core';
import park from '../../../../parks/sample/park.json';
import samplePosts from '../../../../parks/sample/content/posts.json';
import {
  MAX_ROWS,
  placeOfRow,
  reachOf,
  ringSpace,
  sizeAt,
  TITLE_PADDING,
} from './labelSizes';
import { emsOnTwoLines } from './titleWidth';

const FIELD = { width: 390, height: 600 };

test.each([1, 1.5])(
  'at text size %d, rows of the tallest labels stay apart and within the field',
  textScale => {
    const { lineHeight, band } = sizeAt(0);
    const tallest =
      (2 * lineHeight + band) * textScale + 2 * TITLE_PADDING.down;
    const tops = Array.from({ length: MAX_ROWS }, (_, row) => {
      const { hangs, stem } = placeOfRow(row, textScale);
      return hangs ? stem : -stem - tallest;
    }).sort((a, b) => a - b);
    expect(tops.filter((top, n) => top - tops[n - 1] < tallest)).toEqual([]);

    const { rows } = ringSpace(FIELD, textScale);
    const { above, below } = reachOf(rows, textScale);
    expect(above + below).toBeLessThanOrEqual(FIELD.height);
  },
);

test('a long title is given the width of its longer half, in any script', () => {
  expect(emsOnTwoLines('Lakeside Picnic Forest')).toBeLessThan(8);
  expect(emsOnTwoLines('湖畔野餐森林体验区域')).toBe(5);
  expect(emsOnTwoLines('Töölönlahdenpuisto')).toBeGreaterThan(9);
});

test('a walk round the sample park finds nine in ten of the posts in range named', () => {
  const posts = samplePosts.map(post => ({ ...post, id: post.title }));
  const slots = Array.from({ length: 36 }, (_, step) =>
    composeScene({
      position: travel(park.centre, step * 10, 300),
      posts,
      space: ringSpace(FIELD, 1),
    }),
  ).flatMap(scene => scene.slots);
  const named = slots.filter(slot => slot.kind === 'label');
  expect(
    named.length / slots.flatMap(slot => slot.sights).length,
  ).toBeGreaterThan(0.9);
});
