import { readLink, readWhole } from '.';

test.each([
  [' 12 ', 12],
  ['１２', 12],
  ['12,0', 12],
  ['12.', 12],
  ['007', 7],
  ['−3', -3],
  ['1 200', 1200],
  ['1\u202f200', 1200],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1’000’000', 1_000_000],
])('reads %j as %d', (typed, number) => expect(readWhole(typed)).toBe(number));

test.each([
  ['2,5', 'whole number'],
  ['0.500', 'whole number'],
  ['1 2', 'digits only'],
  ['1,200.300', 'digits only'],
  ['1e3', 'digits only'],
  ['0x10', 'digits only'],
  ['2 min', 'digits only'],
  ['', 'digits only'],
])('refuses %j', (typed, cause) =>
  expect(() => readWhole(typed)).toThrow(cause),
);

test.each([
  [' example.org/visit ', 'https://example.org/visit'],
  ['www.töölö.example:8443', 'https://www.töölö.example:8443'],
  ['http://example.org', 'http://example.org'],
  ['info@example.org', 'info@example.org'],
  ['tel:1.2', 'tel:1.2'],
])('completes the link %j to %j', (typed, link) =>
  expect(readLink(typed)).toBe(link),
);
