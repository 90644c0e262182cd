import { randomUUID } from 'node:crypto';
import { signedIn } from '@park-guide/core';
import jwt from 'jsonwebtoken';
import { removeAccount, setPassword } from '../auth/accounts';
import { hashPassword } from '../auth/passwords';
import { everyRow } from '../testing/everyRow';
import { addTestAccount, PASSWORD, serverPerFile } from '../testing/testServer';

const server = serverPerFile({ TRUST_PROXY: '1' });

const editor = { email: 'editor@example.org', password: PASSWORD };
const guess = { ...editor, password: 'wrong' };

const login = (who = editor, address = '192.0.2.1') =>
  server.visitor.post('/auth/login').set('X-Forwarded-For', address).send(who);
const tokens = async (who = editor) => (await login(who).expect(200)).body;
const refresh = ({ refreshToken }, key = randomUUID()) =>
  server.visitor
    .post('/auth/refresh')
    .set('Idempotency-Key', key)
    .send({ refreshToken });
const readDrafts = ({ accessToken }) =>
  server.visitor
    .get('/posts?include=drafts')
    .auth(accessToken, { type: 'bearer' });
const newAccount = () =>
  addTestAccount(server.context.db, 'editor', `${randomUUID()}@example.org`);
const asOwner = work => server.context.db.transaction('owner', work);

describe('signing in', () => {
  test('answers tokens and the profile, however the email is typed', async () => {
    const answer = await tokens({ ...editor, email: ' Editor@Example.ORG ' });
    expect(signedIn.parse(answer)).toEqual(answer);
    expect(answer.profile.role).toBe('editor');
    await readDrafts(answer).expect(200);
  });

  test('does not tell a wrong password from an unknown email', async () => {
    const { body } = await login(guess).expect(401);
    await login({ ...editor, email: 'nobody@example.org' }).expect(401, body);
  });

  test('takes all 72 bytes of a password, and nothing after them', async () => {
    const account = await newAccount();
    const { userId } = (await tokens(account)).profile;
    const password = 'ö'.repeat(36);
    const hash = await hashPassword(password, 4);
    await asOwner(sql => setPassword(sql, userId, hash));

    await login({ ...account, password: password.normalize('NFD') }).expect(
      200,
    );
    await login({ ...account, password: `${password}x` }).expect(401);
    await expect(hashPassword(`${password}x`)).rejects.toThrow('72 bytes');
  });
});

describe('throttling', () => {
  test('stops at ten guesses, even when they come at once', async () => {
    const answers = await Promise.all(
      Array.from({ length: 14 }, () => login(guess)),
    );
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);

    const refused = await login().expect(429, /Try again in 15 minutes/);
    expect(Number(refused.get('Retry-After'))).toBeGreaterThan(800);
    await login(editor, '192.0.2.2').expect(200);
    await login({ ...editor, email: 'viewer@example.org' }).expect(200);

    await server.sql(
      `UPDATE sign_in_attempts SET expires_at = now() - interval '1 second'`,
    );
    await login().expect(200);
  });

  test('does not count right passwords', async () => {
    for (let count = 0; count < 12; count++) {
      await login().expect(200);
    }
  });

  // Too long to be anyone's, so no time goes on hashing.
  const password = 'x'.repeat(73);
  test.each([
    [
      'one email from many addresses',
      n => login({ ...editor, password }, `192.0.2.${n}`),
    ],
    [
      'many emails from one address',
      n => login({ email: `${n}@example.org`, password }),
    ],
  ])('stops %s at a hundred', async (_name, attempt) => {
    for (let count = 1; count <= 100; count++) {
      await attempt(count).expect(401);
    }
    await attempt(101).expect(429);
  });
});

describe('an access token', () => {
  test('is refused when forged or expired', async () => {
    const { secret } = server.context;
    const genuine = (await tokens({ ...editor, email: 'viewer@example.org' }))
      .accessToken;
    const { exp, ...lasting } = { ...jwt.decode(genuine), role: 'editor' };
    const claims = { ...lasting, exp };
    const [header, , signature] = genuine.split('.');

    await readDrafts({ accessToken: jwt.sign(claims, secret) }).expect(200);
    for (const accessToken of [
      [header, jwt.sign(claims, 'any').split('.')[1], signature].join('.'),
      jwt.sign(claims, 'another key'),
      jwt.sign(claims, null, { algorithm: 'none' }),
      jwt.sign(claims, secret, { algorithm: 'HS512' }),
      jwt.sign({ ...claims, exp: claims.iat - 1 }, secret),
      jwt.sign(lasting, secret),
      (await tokens()).refreshToken,
    ]) {
      await readDrafts({ accessToken })
        .expect(401)
        .expect('WWW-Authenticate', 'Bearer');
    }
  });

  test('that has expired does not stand in the way of a refresh', async () => {
    await refresh(await tokens())
      .auth('expired', { type: 'bearer' })
      .expect(200);
  });
});

describe('a refresh token', () => {
  test('works once, and its successor carries on', async () => {
    const first = await tokens();
    const answers = await Promise.all([
      refresh(first),
      refresh(first),
      refresh(first),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401]);

    const second = answers.find(answer => answer.ok).body;
    await readDrafts(second).expect(200);
    await refresh(second).expect(200);
  });

  test('works once without a key, too', async () => {
    const first = await tokens();
    await refresh(first).unset('Idempotency-Key').expect(200);
    await refresh(first).unset('Idempotency-Key').expect(401);
  });

  const anHourPasses = () =>
    server.sql(
      `UPDATE refresh_tokens SET used_at = used_at - interval '1 hour'`,
    );

  test('whose answer was lost can be retried until its successor is used', async () => {
    const first = await tokens();
    const lost = (await refresh(first, 'one key')).body;
    await anHourPasses();
    const retried = (await refresh(first, 'one key').expect(200)).body;

    expect(retried.refreshToken).toBe(lost.refreshToken);
    await refresh(retried).expect(200);
    await refresh(first, 'one key').expect(401);
  });

  test('that is reused later ends that sign-in and no other', async () => {
    const [copied, elsewhere] = [await tokens(), await tokens()];
    const successor = (await refresh(copied)).body;
    await anHourPasses();

    await refresh(copied).expect(401);
    await refresh(successor).expect(401);
    await refresh(elsewhere).expect(200);
  });

  test('is not stored in clear', async () => {
    const first = await tokens();
    const second = (await refresh(first)).body;
    const everything = JSON.stringify(await everyRow(server));
    expect(everything).toContain(editor.email);
    for (const secret of [
      PASSWORD,
      first.refreshToken,
      second.refreshToken,
      second.accessToken,
    ]) {
      expect(everything).not.toContain(secret);
    }
  });

  test('ends at logout, with its successors', async () => {
    const first = await tokens();
    const second = (await refresh(first)).body;
    await server.visitor.post('/auth/logout').send(first).expect(204);
    await server.visitor.post('/auth/logout').send(first).expect(204);
    await refresh(second).expect(401);
  });

  test('expires', async () => {
    const old = await tokens();
    await server.sql(
      `UPDATE refresh_tokens SET expires_at = expires_at - interval '31 days'`,
    );
    await refresh(old).expect(401);
  });
});

test.each([
  ['a new password', (sql, userId) => setPassword(sql, userId, 'hash')],
  ['removing the account', removeAccount],
])('%s ends both tokens at once', async (_name, change) => {
  const answer = await tokens(await newAccount());
  await asOwner(sql => change(sql, answer.profile.userId));
  await readDrafts(answer).expect(401);
  await refresh(answer).expect(401);
});
