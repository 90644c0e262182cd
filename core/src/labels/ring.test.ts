import fc from 'fast-check';
import { travel, wrap180 } from '../geo';
import { labelLeft, pinX, sideOf } from './projection';
import { composeScene } from './scene';
import { PHONE, postAt, VISITOR } from './testing/postsAround';

const whole = (min, max) => fc.integer({ min, max });

/** Any posts on any phone, laid out and then laid out again after a few steps. */
const anyScene = fc
  .record({
    spreadDeg: fc.constantFrom(2, 40, 120, 360),
    places: fc.array(
      fc.tuple(whole(-500, 500), whole(1, 1100), whole(64, 256)),
      { maxLength: 150, size: 'max' },
    ),
    viewWidth: whole(320, 900),
    rows: whole(1, 5),
    step: fc.tuple(whole(0, 359), whole(0, 40)),
  })
  .map(({ spreadDeg, places, viewWidth, rows, step }) => {
    const posts = places.map(([share, metres, width], id) => ({
      ...postAt(`${id}`, (share / 1000) * spreadDeg, metres),
      width,
    }));
    const space = {
      ...PHONE,
      viewWidth,
      rows,
      widthOf: ({ post }) => post.width,
    };
    const before = composeScene({ position: VISITOR, posts, space });
    return {
      ...space,
      ...composeScene(
        { position: travel(VISITOR, ...step), posts, space },
        before,
      ),
    };
  });

function overlapsAt(headingDeg, { slots, viewWidth }) {
  const drawn = slots
    .filter(slot => sideOf(slot.bearingDeg, headingDeg) === 'ahead')
    .map(({ bearingDeg, width, row }) => {
      const left = labelLeft(
        pinX(wrap180(bearingDeg - headingDeg), viewWidth),
        width,
        viewWidth,
      );
      return { row, left, right: left + width };
    });
  return drawn.filter(a =>
    drawn.some(
      b => a !== b && a.row === b.row && a.left < b.right && b.left < a.right,
    ),
  );
}

test('no two labels overlap, in any scene at any heading', () => {
  fc.assert(
    fc.property(anyScene, scene => {
      // Labels are pushed closest together when one stands at an edge of the view.
      const headings = scene.slots.flatMap(({ bearingDeg }) =>
        [-30, -24, -12, 0, 12, 24, 30].map(turn => bearingDeg + turn),
      );
      expect(headings.flatMap(heading => overlapsAt(heading, scene))).toEqual(
        [],
      );
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('every post in range is reached, labelled or in a crowd that stands near it, once', () => {
  fc.assert(
    fc.property(anyScene, ({ around, here, slots, rows }) => {
      const ids = sights => sights.map(({ post }) => post.id).sort();
      expect(ids([...here, ...slots.flatMap(slot => slot.sights)])).toEqual(
        ids(around),
      );
      expect(slots.filter(({ row }) => row < 0 || row >= rows)).toEqual([]);
      const strays = slots.flatMap(slot =>
        slot.sights.filter(
          sight => Math.abs(wrap180(sight.bearingDeg - slot.bearingDeg)) > 21,
        ),
      );
      expect(strays).toEqual([]);
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('a crowd names the nearest, from the horizon up, and folds the rest', () => {
  const posts = [700, 100, 500, 300, 200, 600, 400].map(metres =>
    postAt(`${metres}`, metres / 400, metres),
  );
  const { slots } = composeScene({ position: VISITOR, posts, space: PHONE });
  expect(
    slots.map(({ kind, row, sights }) => [
      kind,
      row,
      ...sights.map(({ post }) => post.id),
    ]),
  ).toEqual([
    ['label', 0, '100'],
    ['label', 1, '200'],
    ['label', 2, '300'],
    ['label', 3, '400'],
    ['crowd', 4, '500', '600', '700'],
  ]);
});
