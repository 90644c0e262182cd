import { randomUUID } from 'node:crypto';
import { RESOURCES, resources } from '@park-guide/core';
import { serverPerFile } from '../testing/testServer';

const server = serverPerFile();

const shown = async resource => (await server.visitor.get(`/${resource}`)).body;
const stored = async resource =>
  (await server.editor.get(`/${resource}?include=drafts`)).body;

describe.each(RESOURCES)('/%s', resource => {
  if (resource !== 'media') {
    test('a new record is a draft with the fields that were sent', async () => {
      const sent = await server.fields(resource, { published: undefined });
      const { body } = await server.editor
        .post(`/${resource}`)
        .send(sent)
        .expect(201);

      expect(body).toMatchObject({ ...sent, published: false });
      expect(resources[resource].record.parse(body)).toEqual(body);
      expect(await shown(resource)).toEqual([]);
      expect(await stored(resource)).toEqual([body]);
    });
  }

  test('visitors see a record from publishing until deletion', async () => {
    const draft = await server.create(resource, { published: false });
    const path = `/${resource}/${draft.id}`;

    const { body } = await server.editor
      .patch(path)
      .send({ published: true })
      .expect(200);
    expect(body).toEqual({
      ...draft,
      published: true,
      updatedAt: body.updatedAt,
    });
    expect(body.updatedAt > draft.updatedAt).toBe(true);
    expect(await shown(resource)).toEqual([body]);

    await server.editor.delete(path).expect(204);
    expect(await shown(resource)).toEqual([]);
    await server.editor.delete(path).expect(404);
    await server.editor.patch(path).send({ published: true }).expect(404);
  });

  test('a record can be sent back as it came', async () => {
    const record = await server.create(resource);
    const { body } = await server.editor
      .patch(`/${resource}/${record.id}`)
      .send(record);
    expect(body).toEqual({ ...record, updatedAt: expect.any(String) });
  });
});

test('an editor who does not ask for drafts gets none', async () => {
  await server.create('posts', { published: false });
  expect((await server.editor.get('/posts')).body).toEqual([]);
});

test('text is stored as typed, and its limit counts code points', async () => {
  const typed = {
    title: '🦆'.repeat(60),
    body: `'); DROP TABLE posts; -- <b>$1</b> \\ 호수`,
  };
  await server.editor.post('/posts').send(await server.fields('posts', typed));
  expect(await shown('posts')).toMatchObject([typed]);
});

test('lists inside a record come back as they were sent', async () => {
  const floors = ['B1', 'NULL', '"{a,b}"', '\\'];
  const exceptions = [
    { from: '2027-01-07', to: '2027-02-26', hours: null, reason: 'Repairs' },
  ];
  await server.editor
    .post('/buildings')
    .send(await server.fields('buildings', { floors }));
  await server.editor
    .post('/exhibitions')
    .send(await server.fields('exhibitions', { exceptions }));

  expect(await shown('buildings')).toMatchObject([{ floors }]);
  expect(await shown('exhibitions')).toMatchObject([{ exceptions }]);
});

test('a time in any zone is answered in UTC', async () => {
  const { id } = await server.create('performances');
  const { body } = await server.editor
    .patch(`/performances/${id}`)
    .send({ endsAt: '2027-06-25T21:30:00+03:00' });
  expect(body.endsAt).toBe('2027-06-25T18:30:00.000Z');
});

test('an edit keeps a record in its place in the list', async () => {
  const first = await server.create('posts');
  const second = await server.create('posts');
  await server.editor.patch(`/posts/${first.id}`).send({ title: 'Zebra' });
  expect(await shown('posts')).toMatchObject([
    { id: first.id },
    { id: second.id },
  ]);
});

test('what only the server sets cannot be written', async () => {
  const id = randomUUID();
  const sent = await server.fields('facilities', { id, source: 'osm' });
  const { body } = await server.editor.post('/facilities').send(sent);
  expect(body.id).not.toBe(id);
  expect(body.source).toBe('manual');
});

test('of several edits based on one version, one wins and the rest get 409', async () => {
  const { id, updatedAt } = await server.create('posts');
  const answers = await Promise.all(
    ['A', 'B', 'C', 'D'].map(title =>
      server.editor.patch(`/posts/${id}`).send({ title, updatedAt }),
    ),
  );
  const [won, ...lost] = answers.sort((a, b) => a.status - b.status);

  expect(answers.map(answer => answer.status)).toEqual([200, 409, 409, 409]);
  expect(lost[0].body.errors[0].field).toBe('updatedAt');
  expect(await stored('posts')).toEqual([won.body]);
});
