import { parkRecord, RESOURCES, toParkTime } from '@park-guide/core';
import { TEST_PARK } from '../testing/examples';
import { serverPerFile } from '../testing/testServer';

const server = serverPerFile();

const tagOf = async path => (await server.visitor.get(path)).get('ETag');
const askAgain = (path, tag) =>
  server.visitor
    .get(path)
    .set({ 'If-None-Match': tag, 'Cache-Control': 'no-cache' });

test('a launch with nothing changed is ten 304s, under 5 kB both ways together', async () => {
  let bytes = 0;
  for (const name of [...RESOURCES, 'park']) {
    const path = `/${name}`;
    const { req } = await askAgain(path, await tagOf(path)).expect(304);
    bytes += req.socket.bytesRead + req.socket.bytesWritten;
  }
  expect(bytes).toBeGreaterThan(1000);
  expect(bytes).toBeLessThan(5000);
});

test('a tag changes with its own published list, and with nothing else', async () => {
  const { id } = await server.create('posts');
  const tag = await tagOf('/posts');

  await server.create('posts', { published: false });
  await server.create('shops');
  await askAgain('/posts', tag).expect(304);

  await server.editor.patch(`/posts/${id}`).send({ published: false });
  await askAgain('/posts', tag).expect(200, []);
});

test('a change made in SQL shows at once', async () => {
  await server.create('posts');
  await server.visitor.get('/posts');
  await server.sql(`UPDATE posts SET title = 'By hand'`);
  expect((await server.visitor.get('/posts')).body).toMatchObject([
    { title: 'By hand' },
  ]);
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', undefined],
])('a client that accepts %s gets %s', async (accepted, encoding) => {
  const post = await server.create('posts');
  const answer = await server.visitor
    .get('/posts')
    .set('Accept-Encoding', accepted);
  expect(answer.get('Content-Encoding')).toBe(encoding);
  expect(answer.body).toEqual([post]);
});

test('drafts reach no cache', async () => {
  const draft = await server.create('posts', { published: false });
  await server.editor
    .get('/posts?include=drafts')
    .expect([draft])
    .expect('Cache-Control', 'no-store');
  await server.visitor.get('/posts').expect([]);
});

describe('/park', () => {
  test('tells park time without a zone database', async () => {
    const { body } = await server.visitor.get('/park');
    expect(parkRecord.parse(body)).toMatchObject(TEST_PARK);

    const year = new Date().getUTCFullYear() + 1;
    expect(toParkTime(Date.UTC(year, 0, 5), body.offsets)).toBe(
      `${year}-01-05T02:00:00`,
    );
    expect(toParkTime(Date.UTC(year, 6, 5), body.offsets)).toBe(
      `${year}-07-05T03:00:00`,
    );
  });

  test.each([
    [
      ['2027-12-25', '2027-01-01', '2027-12-25'],
      ['2027-01-01', '2027-12-25'],
    ],
    [[], []],
  ])("an editor's holidays %j replace the folder's", async (sent, holidays) => {
    const tag = await tagOf('/park');
    const { body } = await server.editor
      .patch('/park')
      .send({ holidays: sent });
    expect(body.holidays).toEqual(holidays);
    await askAgain('/park', tag).expect(200, body);
  });

  test('a day that does not exist is refused', async () => {
    await server.editor
      .patch('/park')
      .send({ holidays: ['2027-02-29'] })
      .expect(400, /holidays.0 must be a date/);
  });
});
