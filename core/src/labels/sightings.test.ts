import { createSightings } from './sightings';

const VIEW = { width: 400, height: 800 };
const [A, B, LINK] = ['AAAA3333', 'CCCC4444', 'https://example.org/'];
const at = (value, offCentre = 0) => ({
  value,
  x: 200,
  y: 400 + offCentre,
  size: 90,
});

function startCamera() {
  const sightings = createSightings();
  let nowMs = 0;
  return {
    /** What this many frames, at 30 a second, lead to. */
    frames: (count, ...codes) =>
      Array.from({ length: count }, () =>
        sightings.see(codes, VIEW, (nowMs += 33)),
      ).filter(Boolean),
    wait: ms => (nowMs += ms),
    pause: sightings.pause,
  };
}

test('a code is answered at once, and once however long it stays', () => {
  const camera = startCamera();
  expect(camera.frames(1, at(A))).toEqual([A]);
  expect(camera.frames(300, at(A))).toEqual([]);
});

test('a code that has been out of view is answered again, with or without empty frames', () => {
  const camera = startCamera();
  camera.frames(1, at(A));
  camera.frames(20);
  expect(camera.frames(1, at(A))).toEqual([]);
  camera.frames(70);
  expect(camera.frames(1, at(A))).toEqual([A]);
  camera.wait(2500);
  expect(camera.frames(1, at(A))).toEqual([A]);
});

test('coming back with A still in view does nothing, and then B is answered', () => {
  const camera = startCamera();
  camera.frames(1, at(A));
  camera.pause();
  camera.wait(60_000);
  camera.frames(15);
  expect(camera.frames(30, at(A))).toEqual([]);
  expect(camera.frames(30, at(B, 80))).toEqual([B]);
});

test('of two in view the more central is answered, and the other only once it is aimed at', () => {
  const camera = startCamera();
  expect(camera.frames(30, at(B, 200), at(A, -30))).toEqual([A]);
  expect(camera.frames(2, at(B, 200))).toEqual([]);
  expect(camera.frames(30, at(B, 10), at(A, -220))).toEqual([B]);
});

test('a marker comes before a foreign code beside it', () => {
  expect(startCamera().frames(30, at(LINK), at(A, 200))).toEqual([A]);
  expect(startCamera().frames(30, at(LINK))).toEqual([LINK]);
});
