import { randomUUID } from 'node:crypto';
import {
  MARKER_ALPHABET,
  MARKER_DESIGNS,
  UNKNOWN_MARKER,
} from '@park-guide/core';
import { issueMarkerCode } from '../db/markerCodes';
import { serverPerFile } from '../testing/testServer';

const server = serverPerFile();

const scan = code => server.visitor.get(`/markers/${code}`);
const replace = id => server.editor.post(`/posts/${id}/marker`);

test('a post comes with a code that opens it', async () => {
  const { id, markerCode } = await server.create('posts');
  expect(markerCode).toMatch(new RegExp(`^[${MARKER_ALPHABET}]{8}$`));
  await scan(markerCode)
    .expect(200, { postId: id })
    .expect('Cache-Control', 'no-store');
});

test.each(['ABCD1234', 'short', 'a%00b', 'https%3A%2F%2Fexample.org'])(
  '%s is not part of the guide',
  async code => {
    expect((await scan(code)).body).toMatchObject({
      status: 404,
      detail: UNKNOWN_MARKER,
    });
  },
);

test("a draft's code is unknown, to editors too", async () => {
  const { markerCode } = await server.create('posts', { published: false });
  await scan(markerCode).expect(404);
  await server.editor.get(`/markers/${markerCode}`).expect(404);
});

test('replacing a marker ends the old code', async () => {
  const post = await server.create('posts');
  const { body } = await replace(post.id).expect(201);

  await scan(post.markerCode).expect(404);
  await scan(body.markerCode).expect(200, { postId: post.id });
});

test.each(MARKER_DESIGNS)(
  'the design %s stays until another is chosen',
  async design => {
    const { id } = await server.create('posts');
    await replace(id).send({ design });
    const { markerCode } = (await replace(id)).body;

    const { body } = await server.visitor.get('/posts');
    expect(body).toMatchObject([{ markerCode, markerDesign: design }]);
  },
);

test('an edit or a refused replacement keeps the code and design', async () => {
  const { id, markerCode } = await server.create('posts');
  await replace(id)
    .send({ design: 'tartan' })
    .expect(400, /design must be one of/);
  await replace(randomUUID()).expect(404);

  const { body } = await server.editor
    .patch(`/posts/${id}`)
    .send({ title: 'New', markerCode: 'AAAAAAAA', markerDesign: 'leaf' });
  expect(body).toMatchObject({
    title: 'New',
    markerCode,
    markerDesign: 'classic',
  });
});

test("a deleted post's code is never issued again", async () => {
  const { id, markerCode } = await server.create('posts');
  await server.editor.delete(`/posts/${id}`);

  const draws = [markerCode, 'ACDE3467'];
  const issued = await server.context.db.transaction('editor', sql =>
    issueMarkerCode(sql, () => draws.shift()),
  );
  expect(issued).toBe('ACDE3467');
});
