import { createCalibrationHint } from './calibrationHint';

/** The hint over five seconds, ten times a second. */
const watch = (hint, fromSec, accuracyAt) =>
  Array.from({ length: 50 }, (_, tick) =>
    hint(accuracyAt(tick), fromSec + tick / 10),
  );

test('shows only when the accuracy is worse than 30°', () => {
  const hint = createCalibrationHint();
  expect(watch(hint, 0, () => 30)).not.toContain(true);
  expect(watch(hint, 5, () => 31).indexOf(true)).toBe(5);
  expect(watch(hint, 10, () => 30).indexOf(false)).toBe(20);
});

test('does not flicker while the accuracy hovers at the limit', () => {
  const hint = createCalibrationHint();
  const hovering = tick => (tick % 6 < 3 ? 29 : 31);
  expect(watch(hint, 0, hovering)).not.toContain(true);
  watch(hint, 5, () => 60);
  expect(watch(hint, 10, hovering)).not.toContain(false);
});

test('is not stalled by the clock being set back', () => {
  const hint = createCalibrationHint();
  hint(60, 3600);
  expect(watch(hint, 0, () => 60).indexOf(true)).toBe(5);
});
