import { readNew, readPatch } from './input';
import { readTypedCode } from './markers';

const post = { title: 'Pier', section: 'play', lat: 60, lng: 25 };

test('text as people paste it is stored like clean text', () => {
  const pasted = {
    ...post,
    title: '\ufeff To\u0308o\u0308lo\u0308\u00a0',
    body: 'One\r\nTwo\r\n',
  };
  expect(readNew('posts', pasted)).toMatchObject({
    title: 'Töölö',
    body: 'One\nTwo',
    published: false,
  });
});

test('limits count code points', () => {
  expect(
    readNew('posts', { ...post, title: '🌲'.repeat(60) }).title,
  ).toHaveLength(120);
  expect(() => readNew('posts', { ...post, title: '🌲'.repeat(61) })).toThrow(
    'title must be at most 60 characters',
  );
});

test('a patch changes only what it names, and never a read-only field', () => {
  expect(
    readPatch('posts', { published: true, markerCode: 'AAAAAAAA', id: 'x' }),
  ).toStrictEqual({ published: true });
});

test('a misspelt field is refused, not dropped', () => {
  expect(() => readPatch('posts', { publised: false })).toThrow(
    'publised is not a known field',
  );
});

test.each([
  [' acde-3467 ', 'ACDE3467'],
  ['ＡＣＤＥ – ３４６７', 'ACDE3467'],
  ['ACDE346', null],
])('the typed code "%s" is %s', (typed, code) => {
  expect(readTypedCode(typed)).toBe(code);
});

test('a phone number copied from an address book is taken', () => {
  expect(
    readPatch('exhibitions', { phone: '\u202a(+358) 9\u20114321\u202c' }),
  ).toEqual({ phone: '(+358) 9\u20114321' });
});
