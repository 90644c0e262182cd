import { randomUUID } from 'node:crypto';
import { startCluster } from '../testing/cluster';
import { eventually } from '../testing/processes';
import { keepDoing, sitePerTest } from '../testing/site';
import { signIn } from '../testing/testServer';
import { POSTGRES_URL } from '../testing/testStorage';
import { filesFor, filesIn, upload } from '../testing/uploads';
import { anyPicture } from '../testing/validRequests';

const describeOnPostgres = POSTGRES_URL ? describe : describe.skip;

const item = { category: 'city', title: 'Library bus', published: true };

describeOnPostgres('two servers on one database', () => {
  const site = sitePerTest();

  /** Started together, so they race to migrate and to make the signing key. */
  const startBoth = () => Promise.all([site.serve(), site.serve()]);

  test('share migrations, sign-ins, idempotency and throttling', async () => {
    const [a, b] = (await startBoth()).map(server => server.visitor);
    const account = await site.addEditor();
    const { body: tokens } = await a.post('/auth/login').send(account);
    await b.post('/auth/refresh').send(tokens).expect(200);
    await a.post('/auth/refresh').send(tokens).expect(401);

    const headers = {
      Authorization: `Bearer ${tokens.accessToken}`,
      'Idempotency-Key': 'one',
    };
    const answers = await Promise.all(
      [a, b, a, b].map(server =>
        server.post('/smart-items').set(headers).send(item).expect(201),
      ),
    );
    const list = await a.get('/smart-items').expect([answers[1].body]);
    await b
      .get('/smart-items')
      .set('If-None-Match', list.get('ETag'))
      .expect(304);

    for (let guess = 0; guess < 10; guess++) {
      await [a, b][guess % 2]
        .post('/auth/login')
        .set('X-Forwarded-For', `192.0.2.${guess}`)
        .send({ ...account, password: 'wrong' })
        .expect(401);
    }
    await a.post('/auth/login').send(account).expect(429);
    await b.post('/auth/login').send(account).expect(429);
  });

  test('share uploads, previews and deletions', async () => {
    const [a, b] = await startBoth();
    const account = await site.addEditor();
    const [atA, atB] = await Promise.all(
      [a, b].map(({ url }) => signIn(url, account)),
    );
    const { body: draft } = await atA
      .post('/exhibitions')
      .send({ name: 'Archive', lat: 60, lng: 24 });
    const picture = await anyPicture();

    const [{ body: media }, retried] = await Promise.all(
      [atA, atB].map(editor =>
        upload(editor, picture, { exhibitionId: draft.id })
          .set('Idempotency-Key', 'one')
          .expect(201),
      ),
    );
    expect(retried.body.id).toBe(media.id);
    expect(filesIn(site.env)).toEqual(filesFor([media]));
    await b.visitor.get(media.url).expect(200);

    await atB.delete(`/exhibitions/${draft.id}`).expect(204);
    await a.visitor.get(media.url).expect(404);
    expect(filesIn(site.env)).toEqual([]);
  });

  test('load the sample once between them', async () => {
    const servers = await Promise.all(
      [1, 2].map(() => site.serve(['--sample'])),
    );
    expect(
      servers.filter(({ printed }) => printed.stdout.includes('Password')),
    ).toHaveLength(1);
    const { body } = await servers[0].visitor.get('/media');
    expect(filesIn(site.env)).toEqual(filesFor(body));
  });

  test('never show what the other has unpublished, even under load', async () => {
    const [a, b] = await startBoth();
    const editor = await signIn(a.url, await site.addEditor());
    const { id } = (await editor.post('/smart-items').send(item)).body;
    const read = () => b.visitor.get('/smart-items').expect(200);
    const crowd = Array(6).fill(read).map(keepDoing);

    for (let round = 0; round < 100; round++) {
      const published = round % 2 === 1;
      await editor.patch(`/smart-items/${id}`).send({ published }).expect(200);
      expect((await read()).body).toHaveLength(Number(published));
    }
    expect(await Promise.all(crowd.map(stop => stop()))).toEqual(
      Array(6).fill(undefined),
    );
  });
});

describeOnPostgres('when PostgreSQL restarts under load', () => {
  const site = sitePerTest();
  let cluster;
  beforeAll(async () => {
    cluster = await startCluster();
  });
  afterAll(() => cluster.remove());

  test('the server answers 503, recovers, and has lost nothing', async () => {
    site.env.DATABASE_URL = cluster.url;
    const server = await site.serve();
    const editor = await signIn(server.url, await site.addEditor());
    const statuses = new Set();
    const saved = [];

    const read = async () =>
      statuses.add((await server.visitor.get('/smart-items')).status);
    async function write(key = randomUUID()) {
      const { status, body } = await editor
        .post('/smart-items')
        .set('Idempotency-Key', key)
        .send(item);
      statuses.add(status);
      return status === 503 ? write(key) : saved.push(body.id);
    }
    const load = [read, read, write, write].map(keepDoing);
    const moreAreSaved = (goal = saved.length + 10) =>
      eventually(() => saved.length >= goal);

    for (const mode of ['fast', 'immediate']) {
      await moreAreSaved();
      await cluster.stop(mode);
      await server.visitor
        .get('/health')
        .expect(503)
        .expect('Retry-After', '2');
      await server.visitor
        .get('/posts')
        .expect(503, /database is not available/);
      await cluster.start();
    }
    await moreAreSaved();

    expect(await Promise.all(load.map(stop => stop()))).toEqual(
      Array(4).fill(undefined),
    );
    expect(statuses).toEqual(new Set([200, 201, 503]));
    const { body } = await server.visitor.get('/smart-items');
    expect(body.map(({ id }) => id).sort()).toEqual(saved.sort());
    expect(server.printed.stderr).not.toContain(new URL(cluster.url).password);
  });
});

describeOnPostgres('a wrong DATABASE_URL', () => {
  const site = sitePerTest();

  test.each([
    [{ pathname: 'postgres' }, 'must own the database'],
    [{ pathname: 'typo' }, '"typo" does not exist'],
    [{ password: 'mistyped' }, 'password authentication failed'],
  ])('with %j is explained, without its password', async (change, reason) => {
    const url = Object.assign(new URL(site.env.DATABASE_URL), change);
    site.env.DATABASE_URL = url.href;
    const { code, stderr } = await site.cli(['user', 'list']);
    expect([code, stderr]).toEqual([1, expect.stringContaining(reason)]);
    expect(stderr).not.toContain(url.password);
  });
});
