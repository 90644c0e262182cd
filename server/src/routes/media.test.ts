import { randomUUID } from 'node:crypto';
import { makeClip, makeModel } from '../testing/mediaFiles';
import { eventually } from '../testing/processes';
import { PASSWORD } from '../testing/testServer';
import {
  beginUpload,
  filesFor,
  filesIn,
  mediaServer,
  upload,
} from '../testing/uploads';
import { anyPicture } from '../testing/validRequests';

const { server } = mediaServer();

let picture;
let postId;
beforeEach(async () => {
  picture = await anyPicture();
  postId = (await server.create('posts')).id;
});

const send = (fields = { postId }, file = picture) =>
  upload(server.editor, file, fields);
const add = async (fields, file) => (await send(fields, file).expect(201)).body;
const expectOnDisk = records =>
  expect(filesIn(server.env)).toEqual(filesFor(records));

describe('an upload', () => {
  test('joins the end of its gallery, even when several come at once', async () => {
    const exhibitionId = (await server.create('exhibitions')).id;
    const altText = 'Töölö <b>호수</b> 🦢';
    const first = await add({ exhibitionId, postId: '', altText });
    expect(first).toMatchObject({
      exhibitionId,
      postId: null,
      altText,
      published: true,
      sortOrder: 0,
    });

    const rest = await Promise.all([1, 2, 3].map(() => add({ exhibitionId })));
    expect(rest.map(media => media.sortOrder).sort()).toEqual([1, 2, 3]);
    expectOnDisk([first, ...rest]);
  });

  test("may put the file first, and the file's name is not used", async () => {
    const { body } = await server.editor
      .post('/media')
      .attach('file', picture, { filepath: '../../järvi.html' })
      .field({ postId })
      .expect(201);
    expect(body.url).toMatch(/^\/files\/[\da-f-]{36}\.jpg$/);
    expectOnDisk([body]);
  });

  test.each([
    ['no parent', () => send({}), 'postId'],
    ['two parents', () => send({ postId, exhibitionId: postId }), 'postId'],
    ['a malformed id', () => send({ postId: '7' }), 'postId'],
    ['a deleted post', () => send({ postId: randomUUID() }), 'postId'],
    [
      'a deleted exhibition',
      () => send({ exhibitionId: randomUUID() }),
      'exhibitionId',
    ],
    [
      'a long alt text',
      () => send({ postId, altText: 'x'.repeat(301) }),
      'altText',
    ],
    [
      'a vast alt text',
      () => send({ postId, altText: 'x'.repeat(9000) }),
      'altText',
    ],
    [
      'an unknown field',
      () => send({ postId, url: '/files/other.jpg' }),
      'url',
    ],
    ['no file', () => server.editor.post('/media').field({ postId }), 'file'],
    ['two files', () => send().attach('file', picture, 'b.jpg'), 'file'],
    [
      'a misnamed file',
      () =>
        server.editor
          .post('/media')
          .field({ postId })
          .attach('photo', picture, 'a.jpg'),
      'file',
    ],
  ])('with %s gets a 400 that names the field', async (_, request, field) => {
    const { body } = await request().expect(400);
    expect(body.errors).toEqual([{ field, message: expect.any(String) }]);
    expectOnDisk([]);
  });

  test('as JSON gets a 415', async () => {
    await server.editor
      .post('/media')
      .send({ postId })
      .expect(415, /must be multipart\/form-data/);
    expectOnDisk([]);
  });

  test('that is cut off leaves nothing', async () => {
    const account = { email: 'editor@example.org', password: PASSWORD };
    const sending = await beginUpload(
      server,
      account,
      await makeClip(),
      postId,
    );
    sending.cut();
    await eventually(() => filesIn(server.env).length === 0);
    await server.visitor.get('/media').expect([]);
  });

  test('is stored once, however often it is retried with its key', async () => {
    const retry = file => send({ postId }, file).set('Idempotency-Key', 'one');
    const answers = await Promise.all([retry(), retry(), retry()]);
    const { body } = await retry().expect(201);
    expect(answers.map(answer => answer.body)).toEqual([body, body, body]);

    await retry(await anyPicture()).expect(409);
    await server.visitor.get('/media').expect([body]);
    expectOnDisk([body]);
  });
});

describe('deleting', () => {
  test('a media record deletes its two files and no others', async () => {
    const [gone, kept] = [await add(), await add()];
    await server.editor.delete(`/media/${gone.id}`).expect(204);
    await server.visitor.get(gone.url).expect(404);
    expectOnDisk([kept]);
  });

  test('a post or an exhibition deletes the files of all its media', async () => {
    const exhibitionId = (await server.create('exhibitions')).id;
    const kept = await add({ exhibitionId });
    const cover = await add();
    const clip = await add({ postId }, await makeClip());
    const model = await add({ postId }, await makeModel());
    await server.create('ar-games', { postId, modelMediaId: model.id });
    await server.editor
      .patch(`/posts/${postId}`)
      .send({ coverMediaId: cover.id })
      .expect(200);

    await server.editor.delete(`/media/${model.id}`).expect(409);
    expectOnDisk([kept, cover, clip, model]);
    await server.editor.delete(`/posts/${postId}`).expect(204);
    expectOnDisk([kept]);
    await server.editor.delete(`/exhibitions/${exhibitionId}`).expect(204);
    expectOnDisk([]);
  });
});
