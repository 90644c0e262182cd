import path from 'node:path';
import { createHeadingFilter } from './filter';
import {
  errorsDeg,
  LAB_FIELD,
  readRecordings,
  score,
} from './testing/recordings';

const folder = process.env.REFERENCE_DATA;

function replay(names) {
  const runs = readRecordings(path.join(folder, 'heading'), names).map(
    recording => {
      const { frames, bearingOf } = recording;
      const filter = createHeadingFilter(LAB_FIELD);
      const headings = frames.map(({ sample }) =>
        filter.update({ ...sample, attitude: undefined }),
      );
      return {
        flagged: headings.map(({ accuracyDeg }) => accuracyDeg > 30),
        ours: errorsDeg(
          recording,
          headings.map(({ bearingDeg }) => bearingDeg),
        ),
        phone: errorsDeg(
          recording,
          frames.map(
            ({ sample }) =>
              bearingOf(sample.attitude) + LAB_FIELD.declinationDeg,
          ),
        ),
      };
    },
  );
  return {
    ours: score(runs.map(run => run.ours)),
    phone: score(runs.map(run => run.phone)),
    shareFlagged(overDeg) {
      const flags = runs.flatMap(run =>
        run.flagged.filter((_, index) => Math.abs(run.ours[index]) > overDeg),
      );
      return flags.filter(Boolean).length / flags.length;
    },
  };
}

(folder ? describe : describe.skip)(
  "on real recordings, beside the phone's compass",
  () => {
    test('is as true and twice as steady in a clean field', () => {
      const { ours, phone, shareFlagged } = replay(/^ar-clean/);
      expect(ours.meanDeg).toBeLessThan(phone.meanDeg);
      expect(ours.jitterDeg).toBeLessThan(phone.jitterDeg / 2);
      expect(shareFlagged(0)).toBeLessThan(0.03);
    });

    test('is twice as true and five times as steady in a disturbed one', () => {
      const { ours, phone, shareFlagged } = replay(/^ar-disturbed/);
      expect(ours.meanDeg).toBeLessThan(phone.meanDeg / 2);
      expect(ours.jitterDeg).toBeLessThan(phone.jitterDeg / 5);
      expect(shareFlagged(30)).toBeGreaterThan(0.8);
    });
  },
);
