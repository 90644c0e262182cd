import { serverPerFile } from '../testing/testServer';

const server = serverPerFile();

const post = { title: 'Meadow', section: 'fun', lat: 60, lng: 24 };
const json = change => JSON.stringify({ ...post, ...change });

test.each([
  ['cut-off JSON', '{"title": "Mea', 400, 'body must be a valid JSON object'],
  ['a list', '[]', 400, 'body must be a JSON object'],
  [
    'a NUL',
    json({ body: 'a\0b' }),
    400,
    'body must not contain a NUL character',
  ],
  [
    'half an emoji',
    json({ title: '\ud83e' }),
    400,
    'title must be well-formed Unicode',
  ],
  ['latitude 90.1', json({ lat: 90.1 }), 400, 'lat must be between -90 and 90'],
  [
    'longitude -181',
    json({ lng: -181 }),
    400,
    'lng must be between -180 and 180',
  ],
  ['a number as text', json({ lat: '60,1' }), 400, 'lat must be a number'],
  [
    'a long title',
    json({ title: 'x'.repeat(61) }),
    400,
    'title must be at most 60 characters',
  ],
  ['a blank title', json({ title: ' \n' }), 400, 'title is required'],
  [
    'a misspelt field',
    json({ publised: true }),
    400,
    'publised is not a known field',
  ],
  [
    'Latin-1',
    Buffer.from(json({ title: 'Töölö' }), 'latin1'),
    400,
    'body must be encoded as UTF-8',
  ],
  [
    'a huge body',
    json({ body: 'x'.repeat(600_000) }),
    413,
    'body must be at most 512 kB',
  ],
])(
  '%s is refused by name and changes nothing',
  async (_name, sent, status, detail) => {
    const before = await server.create('posts');

    for (const request of [
      server.editor.post('/posts'),
      server.editor.patch(`/posts/${before.id}`),
    ]) {
      const answer = await request
        .type('json')
        .serialize(bytes => bytes)
        .send(sent);
      expect(answer).toMatchObject({
        status,
        type: 'application/problem+json',
        body: { status, detail },
      });
    }
    await server.editor.get('/posts?include=drafts').expect([before]);
  },
);

test.each([
  ['/posts/17', 'id must be a UUID'],
  ["/shops/' OR 1=1", 'id must be a UUID'],
  ['/facilities/a%00b', "id must be a facility's id"],
  ['/posts/%E0%A4', "Failed to decode param '%E0%A4'"],
])('%s has a bad id', async (path, detail) => {
  for (const request of [
    server.editor.patch(path).send({}),
    server.editor.delete(path),
  ]) {
    expect((await request).body).toMatchObject({ status: 400, detail });
  }
});

test('each missing field is named', async () => {
  const { body } = await server.editor.post('/posts').expect(400);
  expect(body.errors).toEqual(
    Object.keys(post).map(field => ({ field, message: 'is required' })),
  );
});

test('a form is not mistaken for an empty edit', async () => {
  const { id } = await server.create('posts');
  const { body } = await server.editor
    .patch(`/posts/${id}`)
    .type('form')
    .send('{"published":false}');
  expect(body).toMatchObject({
    status: 415,
    detail: 'Content-Type must be application/json',
  });
});

test('JSON saved with a byte order mark and Windows line ends is read', async () => {
  const saved = `\ufeff${json({ body: 'One\r\nTwo' })}\r\n`;
  const { body } = await server.editor.post('/posts').type('json').send(saved);
  expect(body).toMatchObject({ ...post, body: 'One\nTwo' });
});

test.each([
  ['/posts?include=all', 400],
  ['/ponds', 404],
])('GET %s answers a problem', async (path, status) => {
  expect(await server.visitor.get(path)).toMatchObject({
    status,
    type: 'application/problem+json',
  });
});
