import { randomUUID } from 'node:crypto';
import { serverPerFile } from '../testing/testServer';

const server = serverPerFile();

const shown = async resource => (await server.visitor.get(`/${resource}`)).body;
const edit = (resource, id, change) =>
  server.editor.patch(`/${resource}/${id}`).send(change);

describe('400', () => {
  const media = async given => (await server.create('media', given)).id;

  test.each([
    ['shops', 'floor', () => '9F', "must be one of the building's floors"],
    ['shops', 'buildingId', randomUUID, 'must be a building that exists'],
    [
      'performances',
      'endsAt',
      () => '2027-06-25T19:00:00+03:00',
      'must be later than the start',
    ],
    [
      'posts',
      'coverMediaId',
      randomUUID,
      'must be an uploaded file that exists',
    ],
    [
      'posts',
      'coverMediaId',
      () => media({ kind: 'model' }),
      'must be an image',
    ],
    [
      'posts',
      'photoFrameMediaId',
      () => media({}),
      'must be a transparent PNG',
    ],
    ['ar-games', 'modelMediaId', () => media({}), 'must be a 3D model'],
    [
      'ar-games',
      'modelMediaId',
      randomUUID,
      'must be an uploaded file that exists',
    ],
    ['ar-games', 'postId', randomUUID, 'must be a post that exists'],
  ])(
    '%s refuses a wrong %s, new or edited (%#)',
    async (resource, field, make, message) => {
      const record = await server.create(resource);
      const wrong = { [field]: await make() };
      const answers = [
        await server.editor.post(`/${resource}`).send({ ...record, ...wrong }),
        await edit(resource, record.id, wrong),
      ];

      for (const { body } of answers) {
        expect(body).toMatchObject({
          status: 400,
          errors: [{ field, message }],
        });
      }
      expect(await shown(resource)).toContainEqual(record);
    },
  );

  test('a shop cannot move to a building that lacks its floor', async () => {
    const shop = await server.create('shops');
    const other = await server.create('buildings', { floors: ['G'] });
    await edit('shops', shop.id, { buildingId: other.id }).expect(400);
  });
});

describe('409', () => {
  test('a floor stays while it has shops, even drafts', async () => {
    const { buildingId } = await server.create('shops', { published: false });
    const { body } = await edit('buildings', buildingId, {
      floors: ['B1'],
    }).expect(409);

    expect(body.detail).toBe(
      'floors must keep 1F, where there are still shops',
    );
    await edit('buildings', buildingId, { floors: ['1F', '2F'] }).expect(200);
  });

  test('a new shop and the removal of its floor never both succeed', async () => {
    for (let round = 0; round < 5; round++) {
      const shop = await server.fields('shops');
      const answers = await Promise.all([
        server.editor.post('/shops').send(shop),
        edit('buildings', shop.buildingId, { floors: ['B1'] }),
      ]);
      expect(answers.map(answer => answer.status).join()).toMatch(
        /^(201,409|400,200)$/,
      );
    }
  });

  test("a model stays while a game uses it, and so does the model's post", async () => {
    const model = await server.create('media', { kind: 'model' });
    const game = await server.create('ar-games', { modelMediaId: model.id });

    await server.editor.delete(`/media/${model.id}`).expect(409, /AR game/);
    await server.editor.delete(`/posts/${model.postId}`).expect(409);
    await server.editor.delete(`/ar-games/${game.id}`).expect(204);
    await server.editor.delete(`/media/${model.id}`).expect(204);
  });
});

describe.each([
  ['media', 'posts', 'postId'],
  ['media', 'exhibitions', 'exhibitionId'],
  ['ar-games', 'posts', 'postId'],
  ['shops', 'buildings', 'buildingId'],
])('%s of %s', (child, parent, link) => {
  test('show only while the parent does, and go when it goes', async () => {
    const { id } = await server.create(parent);
    const record = await server.create(child, { [link]: id });
    expect(await shown(child)).toEqual([record]);

    await edit(parent, id, { published: false });
    expect(await shown(child)).toEqual([]);

    await server.editor.delete(`/${parent}/${id}`).expect(204);
    await server.editor.get(`/${child}?include=drafts`).expect(200, []);
  });
});

test('deleting a cover and photo frame leaves the post without them', async () => {
  const { id, postId } = await server.create('media', {
    url: '/files/frame.png',
  });
  await edit('posts', postId, {
    coverMediaId: id,
    photoFrameMediaId: id,
  }).expect(200);
  await server.editor.delete(`/media/${id}`).expect(204);
  expect(await shown('posts')).toMatchObject([
    { coverMediaId: null, photoFrameMediaId: null },
  ]);
});

test('a post can be deleted together with its own cover', async () => {
  const { id, postId } = await server.create('media');
  await edit('posts', postId, { coverMediaId: id }).expect(200);
  await server.editor.delete(`/posts/${postId}`).expect(204);
  expect(await server.sql('SELECT FROM media')).toEqual([]);
});
