import { eventually } from '../testing/processes';
import { sitePerTest } from '../testing/site';
import { signIn } from '../testing/testServer';
import { send, uploadTo } from '../testing/validRequests';

const site = sitePerTest();

test('a flood of sign-ins neither stalls nor locks out visitors at the same address', async () => {
  const server = await site.serve();
  const statuses = [];
  const count = status => statuses.filter(seen => seen === status).length;
  for (let n = 0; n < 150; n++) {
    server.visitor
      .post('/auth/login')
      .send({ email: `${n}@example.org`, password: 'a guess' })
      .end((_error, answer) => statuses.push(answer?.status));
  }
  await eventually(() => count(429) >= 100);

  // Progress is counted in password checks, so the machine's speed cancels out.
  const checkedBefore = count(401);
  for (let read = 0; read < 20; read++) {
    await server.visitor.get('/posts').expect(200);
  }
  expect(count(401) - checkedBefore).toBeLessThan(10);
  expect(statuses.length).toBeLessThan(150);

  await Promise.all(
    Array.from({ length: 200 }, () =>
      server.visitor.get('/facilities').expect(200),
    ),
  );
});

test('the log tells who wrote, and holds no secret and no visitor', async () => {
  site.env.JWT_SECRET = 'a signing key that must stay out of the log';
  const server = await site.serve();
  const { visitor } = server;
  const account = await site.addEditor();

  const { body: first } = await visitor.post('/auth/login').send(account);
  const { body: second } = await visitor.post('/auth/refresh').send(first);
  await visitor
    .post('/auth/login')
    .type('json')
    .send(`{"password": ${account.password}}`)
    .expect(400);
  await visitor.post(`/auth/logout?token=${second.refreshToken}`).send(second);
  const editor = await signIn(server.url, account);
  const { body: draft } = await editor
    .post('/posts')
    .send({ title: 'Draft', section: 'fun', lat: 60, lng: 24 });
  const { body: media } = await send(editor, await uploadTo(draft.id));
  await visitor.get(media.url).expect(200);
  await visitor.get('/markers/ACDE3467');

  const { stdout, stderr } = await server.stop();
  expect(stderr).toContain(
    `"method":"POST","path":"/posts","status":201,"user":"${first.profile.userId}"`,
  );
  for (const secret of [
    site.env.JWT_SECRET,
    ...Object.values(account),
    ...[first, second].flatMap(tokens => [
      tokens.accessToken,
      tokens.refreshToken,
    ]),
    media.url.split('?')[1],
    'ACDE3467',
    'postgres://',
  ]) {
    expect(stdout + stderr).not.toContain(secret);
  }
});
