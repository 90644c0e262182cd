import { createCanvas } from '@napi-rs/canvas';
import fc from 'fast-check';
import { cornersOf } from './boxes';
import { loadTypefaces } from './fonts';
import { placeLabels } from './placeLabels';
import { wrapName } from './wrapName';

test.each([
  'Lạ',
  'Πά',
  'Жы',
  'حد',
  'פא',
  'लध',
  'রম',
  'பக',
  'లబ',
  'ಕಬ',
  'สว',
  'សន',
  'ვა',
  'እን',
  '호수',
  '灣態',
  '风胜',
  'のボ',
  'ཀག',
])('the letters of "%s" are drawn, not two empty boxes', letters => {
  const [first, second] = [...letters].map(letter => {
    const canvas = createCanvas(40, 40);
    const pen = canvas.getContext('2d');
    pen.font = `500 24px ${loadTypefaces(letters, []).italic}`;
    pen.fillText(letter, 4, 30);
    return canvas.toDataURL();
  });
  expect(first).not.toBe(second);
});

test.each([
  ['Oodi', ['Oodi']],
  ['Natural History Museum', ['Natural', 'History', 'Museum']],
  ['Raitioliikennemuseo', ['Raitioliikennemuseo']],
  ['杭州西湖风景名胜区游客中心', ['杭州西湖风景', '名胜区游客中心']],
])('%s breaks between words', (name, lines) => {
  expect(wrapName(name, 8, text => text.length)).toEqual(lines);
});

test('names stay on the map and off each other', () => {
  const frame = { left: 0, top: 0, right: 300, bottom: 300 };
  const spot = fc.record({
    name: fc.stringMatching(/^[a-z]{2,9}( [a-z]{2,9})?$/),
    kind: fc.constantFrom('water', 'park', 'landmark', 'road'),
    sizeM: fc.integer({ min: 10, max: 300 }),
    angleDeg: fc.constantFrom(0, 90),
    x: fc.nat(300),
    y: fc.nat(300),
  });
  const lake = {
    name: 'Lake',
    kind: 'water',
    sizeM: 400,
    angleDeg: 0,
    x: 150,
    y: 150,
  };
  fc.assert(
    fc.property(fc.array(spot, { minLength: 20 }), spots => {
      const labels = placeLabels(
        [...spots, lake],
        { frame, metresPerDp: 1 },
        text => text.length * 6,
      );
      expect(labels[0]).toMatchObject({ name: 'Lake', x: 150, y: 150 });
      const spans = labels.map(label =>
        ['x', 'y'].map(axis =>
          cornersOf(label)
            .map(corner => corner[axis])
            .sort((a, b) => a - b),
        ),
      );
      expect(spans.flat(2).every(dp => dp > 0 && dp < 300)).toBe(true);
      const meet = (a, b) =>
        a !== b &&
        [0, 1].every(
          axis =>
            a[axis][0] < b[axis][3] - 1e-6 && b[axis][0] < a[axis][3] - 1e-6,
        );
      expect(spans.some(a => spans.some(b => meet(a, b)))).toBe(false);
    }),
    { seed: 4, numRuns: 50 },
  );
});
