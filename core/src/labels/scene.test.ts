import { travel } from '../geo';
import { composeScene } from './scene';
import { PHONE, postAt, VISITOR } from './testing/postsAround';

const ids = sights => sights.map(({ post }) => post.id);
const rowsOf = ({ slots }) =>
  Object.fromEntries(slots.map(slot => [ids(slot.sights).join(), slot.row]));

function scenesAlong(positions, posts, guideTo?) {
  let scene;
  return positions.map(
    position =>
      (scene = composeScene({ position, posts, space: PHONE, guideTo }, scene)),
  );
}

const wandering = Array.from({ length: 60 }, (_, step) =>
  travel(VISITOR, step * 137, 8),
);
const northBy = (...steps) => steps.map(metres => travel(VISITOR, 0, metres));

test('posts at 999 m and 1,000 m have labels, and one at 1,001 m has none', () => {
  const posts = [999, 1000, 1001].map(metres => postAt(`${metres}`, 0, metres));
  expect(rowsOf(scenesAlong([VISITOR], posts)[0])).toEqual({ 999: 0, 1000: 1 });
});

test('with nothing in range, the nearest post is still known', () => {
  const [scene] = scenesAlong(
    [VISITOR],
    [postAt('far', 0, 9000), postAt('less far', 90, 3000)],
  );
  expect(scene).toMatchObject({
    around: [],
    slots: [],
    nearest: { post: { id: 'less far' } },
  });
});

test('a wandering fix changes which post is nearest, but no row', () => {
  const posts = [-12, -6, 0, 6, 12].map(deg => postAt(`at ${deg}`, deg, 200));
  const scenes = scenesAlong(wandering, posts);
  expect(
    new Set(scenes.map(scene => scene.nearest.post.id)).size,
  ).toBeGreaterThan(1);
  expect(scenes.map(rowsOf)).toEqual(scenes.map(() => rowsOf(scenes[0])));
});

test('after a real walk the nearest post takes the front row', () => {
  const posts = [postAt('a', 0, 100), postAt('b', 0, 300)];
  expect(scenesAlong(northBy(0, 400), posts).map(rowsOf)).toEqual([
    { a: 0, b: 1 },
    { a: 1, b: 0 },
  ]);
});

test('a post 3 m away stays reached while fixes wander by 8 m', () => {
  for (const scene of scenesAlong(wandering, [postAt('bench', 40, 3)])) {
    expect([ids(scene.here), scene.slots]).toEqual([['bench'], []]);
  }
});

test('leaving a post takes a longer step than reaching it', () => {
  const scenes = scenesAlong(northBy(80, 86, 80, 76, 74), [
    postAt('a', 0, 100),
  ]);
  expect(scenes.map(scene => scene.here.length)).toEqual([0, 1, 1, 1, 0]);
});

test('of two posts side by side, the one reached last comes first, and stays first', () => {
  const posts = [postAt('a', 0, 0), postAt('b', 0, 20)];
  expect(
    scenesAlong(northBy(0, 12, 8), posts).map(scene => ids(scene.here)),
  ).toEqual([['a'], ['b', 'a'], ['b', 'a']]);
});

test('guiding singles out one post from any distance until it is reached', () => {
  const posts = [postAt('near', 0, 5), postAt('goal', 0, 4000)];
  const [setOut, arrived] = scenesAlong(northBy(0, 3990), posts, 'goal');
  expect([rowsOf(setOut), setOut.here]).toEqual([{ goal: 0 }, []]);
  expect([arrived.slots, ids(arrived.here)]).toEqual([[], ['goal']]);
});

test('guiding to a post that has been withdrawn shows all the others', () => {
  expect(
    rowsOf(scenesAlong([VISITOR], [postAt('a', 0, 100)], 'gone')[0]),
  ).toEqual({ a: 0 });
});
