import fc from 'fast-check';
import {
  clockHour,
  compassPoint,
  horizonY,
  labelLeft,
  pinX,
  sideOf,
} from './projection';

test.each([
  [0, 195],
  [-15, 97.5],
  [30, 390],
  [-30, 0],
])('%d° off the heading is %d dp across a 390 dp view', (turnDeg, x) => {
  expect(pinX(turnDeg, 390)).toBeCloseTo(x);
});

test.each([
  [30, 0, 'ahead'],
  [330, 0, 'ahead'],
  [30.000000001, 0, 'ahead'],
  [30.01, 0, 'right'],
  [0, 90, 'left'],
  [0, 359, 'ahead'],
  [10, 200, 'right'],
  [350, 160, 'left'],
])('a bearing of %d° from a heading of %d° is %s', (bearing, heading, side) => {
  expect(sideOf(bearing, heading)).toBe(side);
});

test('a label is whole, on its pin, and centred wherever there is room', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 390 }),
      fc.integer({ min: 48, max: 280 }),
      (x, width) => {
        const left = labelLeft(x, width, 390);
        expect(left).toBeGreaterThanOrEqual(Math.max(0, x - width));
        expect(left).toBeLessThanOrEqual(Math.min(390 - width, x));
        const hasRoom = Math.min(x, 390 - x) >= width / 2 + 8;
        expect(left + width / 2 === x).toBe(hasRoom);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('the horizon is central when level, and sinks as the camera rises', () => {
  expect(horizonY(0, 800)).toBe(400);
  expect(horizonY(10, 800)).toBeGreaterThan(500);
});

test.each([
  [0, 0, 12],
  [60, 0, 2],
  [0, 90, 9],
  [350, 0, 12],
  [14, 0, 12],
  [10, 190, 6],
])(
  "a bearing of %d° from a heading of %d° is %d o'clock",
  (bearing, heading, hour) => expect(clockHour(bearing, heading)).toBe(hour),
);

test('compass points wrap round north', () => {
  expect([0, 359, 45, 200, 293].map(compassPoint)).toEqual([
    'north',
    'north',
    'north-east',
    'south',
    'north-west',
  ]);
});
