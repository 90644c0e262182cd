import { sitePerTest } from '../testing/site';

const site = sitePerTest();

const email = 'aino@example.org';
const add = ['user', 'add', email, '--role', 'editor'];

test('accounts are managed while the server runs', async () => {
  const { visitor } = await site.serve();
  const login = password =>
    visitor.post('/auth/login').send({ email, password });

  const typed = [
    'user',
    'add',
    'Aino@Example.org',
    '--role',
    'viewer',
    '--name',
    'Aino K',
  ];
  expect(await site.cli(typed, '\ufefffirst password\r\n')).toMatchObject({
    code: 0,
  });
  await login('first password').expect(200, /"role":"viewer"/);
  expect(await site.cli(add, 'other password')).toMatchObject({
    code: 1,
    stderr: `error: ${email} already has an account.\n`,
  });
  expect((await site.cli(['user', 'list'])).stdout).toBe(
    `${email}\tviewer\tAino K\n`,
  );

  await site.cli(['user', 'password', email], 'second password\n');
  await login('first password').expect(401);
  await login('second password').expect(200);

  await site.cli(['user', 'remove', email]);
  await login('second password').expect(401);
  expect((await site.cli(['user', 'remove', email])).stderr).toContain(
    'has no account',
  );
});

test.each([
  ['at least 8 characters', add, ''],
  ['at most 72 bytes', add, 'x'.repeat(73)],
  ['must be one line', add, 'password\npassword\n'],
  ['must be an email address', ['user', 'add', 'aino', '--role', 'editor'], ''],
  ['editor, viewer', ['user', 'add', email, '--role', 'admin'], ''],
])('user add fails with "%s"', async (reason, args, input) => {
  expect(await site.cli(args, input)).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining(reason),
  });
});
