import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import sharp from 'sharp';
import { eventually } from '../testing/processes';
import { keepDoing, sitePerTest } from '../testing/site';
import { signIn } from '../testing/testServer';
import { send, uploadTo } from '../testing/validRequests';

const site = sitePerTest();

const post = {
  title: 'Meadow',
  section: 'fun',
  lat: 60,
  lng: 24,
  published: true,
};
const idsOf = records => records.map(record => record.id).sort();

test('kill -9 during writes and uploads loses nothing acknowledged, and retries write once', async () => {
  let server = await site.serve();
  const account = await site.addEditor();
  let editor = await signIn(server.url, account);
  const saved = {
    '/posts': [(await editor.post('/posts').send(post)).body],
    '/media': [],
  };
  const unanswered = new Map();

  async function write(request, key = randomUUID()) {
    unanswered.set(key, request);
    const { body } = await send(editor, request)
      .set('Idempotency-Key', key)
      .expect(201);
    saved[request.path].push(body);
    unanswered.delete(key);
  }
  const addPost = () => write({ method: 'post', path: '/posts', body: post });
  const addPicture = async () => write(await uploadTo(saved['/posts'][0].id));

  for (const uploads of [2, 5, 9]) {
    const goal = saved['/media'].length + uploads;
    const writers = [addPost, addPost, addPicture, addPicture].map(keepDoing);
    await eventually(() => saved['/media'].length >= goal);
    await server.stop('SIGKILL');
    await Promise.all(writers.map(stop => stop()));
    expect(unanswered.size).toBeGreaterThan(0);

    server = await site.serve();
    editor = await signIn(server.url, account);
    for (const [key, request] of [...unanswered]) {
      await write(request, key);
    }
    for (const [list, records] of Object.entries(saved)) {
      expect(idsOf((await server.visitor.get(list)).body)).toEqual(
        idsOf(records),
      );
    }
  }

  for (const url of saved['/media'].flatMap(media => [
    media.url,
    media.thumbUrl,
  ])) {
    const { body } = await server.visitor.get(url).expect(200);
    await expect(sharp(body).stats()).resolves.toBeDefined();
  }
});

test('SIGTERM turns new connections away, answers the open request, and exits 0', async () => {
  const server = await site.serve();
  const { body } = await server.visitor
    .post('/auth/login')
    .send(await site.addEditor());
  const slow = http.request(`${server.url}/posts`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${body.accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const ended = server.stop('SIGTERM');
  await eventually(() =>
    server.visitor.get('/health').then(
      () => false,
      error => error.message.includes('ECONNREFUSED'),
    ),
  );
  const [answer] = await once(slow.end(JSON.stringify(post)), 'response');

  expect(answer.resume().statusCode).toBe(201);
  expect((await ended).code).toBe(0);
});
