import { signUrl } from '../media/signatures';
import { makeClip, makeModel } from '../testing/mediaFiles';
import { mediaServer, upload } from '../testing/uploads';
import { anyPicture } from '../testing/validRequests';

const { server, accept } = mediaServer();

const unsigned = url => url.split('?')[0];

async function draftPicture() {
  const post = await server.create('posts', { published: false });
  return (await upload(server.editor, await anyPicture(), { postId: post.id }))
    .body;
}

test.each([
  ['image/jpeg', anyPicture],
  ['video/mp4', makeClip],
  ['model/gltf-binary', makeModel],
])(
  'a file is served as %s, with its length, and can be revalidated',
  async (type, make) => {
    const { url, served } = await accept(await make());
    const { headers } = await server.visitor.head(url).expect(200);
    expect(headers).toMatchObject({
      'content-type': type,
      'content-length': String(served.length),
      'accept-ranges': 'bytes',
      'cache-control': 'no-cache, no-transform',
      'x-content-type-options': 'nosniff',
    });
    await server.visitor
      .get(url)
      .set('If-None-Match', headers.etag)
      .expect(304);
  },
);

test('a file answers Range requests', async () => {
  const { url, served } = await accept(await makeClip());
  const size = served.length;
  const ask = range =>
    server.visitor.get(url).set('Range', `bytes=${range}`).responseType('blob');

  for (const [range, from, to] of [
    ['0-1', 0, 1],
    ['1000-', 1000, size - 1],
    ['-10', size - 10, size - 1],
  ]) {
    const { body } = await ask(range)
      .expect(206)
      .expect('Content-Range', `bytes ${from}-${to}/${size}`);
    expect(body.equals(served.subarray(from, to + 1))).toBe(true);
  }
  await ask(`${size}-`).expect(416).expect('Content-Range', `bytes */${size}`);
});

test('a file is visible exactly when its record and its parent are', async () => {
  const media = await accept(await anyPicture());
  const { etag } = (await server.visitor.get(media.url)).headers;

  for (const record of [`/media/${media.id}`, `/posts/${media.postId}`]) {
    await server.editor.patch(record).send({ published: false }).expect(200);
    for (const url of [media.url, media.thumbUrl]) {
      await server.visitor.get(url).set('If-None-Match', etag).expect(404);
      await server.viewer.get(url).expect(404);
      await server.editor
        .get(url)
        .expect(200)
        .expect('Cache-Control', /no-store/);
    }
    await server.editor.patch(record).send({ published: true }).expect(200);
    await server.visitor.get(media.url).expect(200);
  }
});

test("an editor gets signed addresses for a draft's files, and plain ones once it is published", async () => {
  const draft = await draftPicture();
  const listed = async () =>
    (await server.editor.get('/media?include=drafts')).body[0];
  for (const url of [draft.url, draft.thumbUrl, (await listed()).url]) {
    await server.visitor
      .get(url)
      .expect(200)
      .expect('Cache-Control', /no-store/);
    await server.visitor.get(unsigned(url)).expect(404);
  }
  await server.editor.patch(`/posts/${draft.postId}`).send({ published: true });
  expect((await listed()).url).toBe(unsigned(draft.url));
});

test('a signature opens one file, for 15 to 30 minutes', async () => {
  const draft = await draftPicture();
  const url = unsigned(draft.url);
  const signedAgo = minutes =>
    signUrl(server.context.secret, url, Date.now() - minutes * 60_000);

  await server.visitor.get(signedAgo(14)).expect(200);
  for (const wrong of [
    signedAgo(30),
    signUrl('another key', url),
    draft.url.replace('expires=', 'expires=9'),
    draft.url.replace(url, unsigned(draft.thumbUrl)),
    draft.url.slice(0, -1),
  ]) {
    await server.visitor.get(wrong).expect(404);
  }
});

test.each(['incoming', '..%2Fsigning-key', '%00.jpg'])(
  '/files/%s is no file, even for an editor',
  async name => {
    await server.editor.get(`/files/${name}`).expect(404, /no such file/);
  },
);
