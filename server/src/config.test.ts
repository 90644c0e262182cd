import { readConfig } from './config';

test('by default the server is reachable only from this machine', () => {
  expect(readConfig({})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: 0,
    jwtSecret: undefined,
  });
});

test('blank settings and stray spaces change nothing', () => {
  expect(readConfig({ HOST: '', DATABASE_URL: ' ', PORT: ' 3000\r' })).toEqual(
    readConfig({}),
  );
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['JWT_SECRET', 'hunter2'],
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/park'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  const read = () => readConfig({ [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});
