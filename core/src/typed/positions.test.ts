import fc from 'fast-check';
import { formatPosition, Misread, readPosition } from '.';

const read = typed => formatPosition(readPosition(typed));

test.each([
  '60.18, 24.93',
  '60.18,24.93',
  ' 60.18\t24.93\r\n',
  '60,18 24,93',
  '60,18, 24,93',
  '60,18;24,93',
  '60,18,24,93',
  '(60.18, 24.93)',
  '\u202a６０．１８，２４．９３\u202c',
  '60,18000° N, 24,93000° E',
  'N 60.18 E 24.93',
  '24.93E 60.18N',
  'lat: 60.18, lng: 24.93',
  'Longitude 24.93 Latitude 60.18',
  '60°10\'48.0"N 24°55\'48.0"E',
  '60º 10′ 48″ N, 24º 55′ 48″ E',
  'N 60° 10.8’ E 24° 55.8’',
  'geo:60.18,24.93?z=17',
  'https://maps.example/@60.18,24.93,17z',
  'https://maps.example/place/X/@60.1,24.9,17z/data=!3d60.18!4d24.93',
  'https://maps.example/?ll=60.18%2C24.93',
  'https://maps.example/?mlat=60.18&mlon=24.93#map=17/60.1/24.9',
  'https://maps.example/#map=17/60.18/24.93',
])('reads %j', typed => expect(read(typed)).toBe('60.18, 24.93'));

test.each([
  '-25.5, -49.25',
  '−25,5 –49,25',
  '25.5 S 49.25 W',
  "-25°30' -49°15'",
])('reads %j as south and west', typed =>
  expect(read(typed)).toBe('-25.5, -49.25'),
);

test.each([
  ['60.18', 'only one number'],
  ['60,18', 'only one number'],
  ['60,18,24', 'two ways'],
  ['121.56, 25.03', 'latitude between'],
  ['60.18, 249.3', 'longitude between'],
  ['60.18 N, 24.93 N', 'a latitude and a longitude'],
  ['-25.5 S, -49.25 W', 'a latitude and a longitude'],
  ["60°70' 24°55'", 'a latitude and a longitude'],
  ['60.18, 24.93, 12', 'a latitude and a longitude'],
  ['by the lake', 'a latitude and a longitude'],
  ['https://maps.example/x7Kq', 'no coordinates'],
])('refuses %j', (typed, cause) =>
  expect(() => readPosition(typed)).toThrow(cause),
);

test('reads back any position that it wrote, with points or commas', () => {
  const degrees = limit =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map(n => n / 1e6);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      const text = formatPosition({ lat, lng });
      expect(readPosition(text)).toEqual({ lat, lng });
      expect(readPosition(text.replaceAll('.', ','))).toEqual({ lat, lng });
    }),
    { seed: 1 },
  );
});

test('any text gives a place on Earth or a message', () => {
  const unit = fc.constantFrom(...'0169.,; -°\'"nsew');
  fc.assert(
    fc.property(fc.string({ unit }), typed => {
      try {
        const { lat, lng } = readPosition(typed);
        return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
      } catch (error) {
        return error instanceof Misread;
      }
    }),
    { seed: 1, numRuns: 3000 },
  );
});
