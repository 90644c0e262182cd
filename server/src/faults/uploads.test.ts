import { readdirSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { MB } from '@park-guide/core';
import { ABANDONED_AFTER_MS } from '../media/staging';
import { makeClip, padClip } from '../testing/mediaFiles';
import { eventually } from '../testing/processes';
import { sitePerTest } from '../testing/site';
import { signIn } from '../testing/testServer';
import { beginUpload, filesFor, filesIn, upload } from '../testing/uploads';
import { anyPicture } from '../testing/validRequests';

const site = sitePerTest();

async function serveOnePost() {
  const server = await site.serve();
  const account = await site.addEditor();
  const editor = await signIn(server.url, account);
  const { body } = await editor.post('/posts').send({
    title: 'Jetty',
    section: 'fun',
    lat: 60,
    lng: 24,
    published: true,
  });
  return {
    server,
    send: file => upload(editor, file, { postId: body.id }),
    begin: async () => beginUpload(server, account, await makeClip(), body.id),
  };
}

function letUploadsGrowOld() {
  const incoming = path.join(site.env.DATA_DIR, 'media/incoming');
  const then = new Date(Date.now() - ABANDONED_AFTER_MS);
  for (const name of readdirSync(incoming)) {
    utimesSync(path.join(incoming, name), then, then);
  }
}

test('kill -9 while one upload arrives and another commits leaves no stray file, and no row without its file', async () => {
  const { server, send, begin } = await serveOnePost();
  const { body: acknowledged } = await send(await anyPicture()).expect(201);
  await site.sql(`
    CREATE FUNCTION dawdle() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_sleep(5); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER slow_commit AFTER INSERT ON media
      INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION dawdle()`);
  await begin();
  send(await anyPicture()).end(() => {});
  await eventually(
    () => filesIn(site.env).filter(name => name.endsWith('.jpg')).length === 4,
  );
  await server.stop('SIGKILL');

  letUploadsGrowOld();
  const { visitor } = await site.serve();
  await eventually(() =>
    filesIn(site.env).every(name => name.endsWith('.jpg')),
  );
  const { body: media } = await visitor.get('/media');
  expect(media).toContainEqual(acknowledged);
  expect(filesIn(site.env)).toEqual(filesFor(media));
});

test('kill -9 between a deletion and the removal of its files is made good at the next start', async () => {
  const { server, send } = await serveOnePost();
  await send(await anyPicture()).expect(201);
  await site.sql('DELETE FROM posts');
  await server.stop('SIGKILL');
  expect(filesIn(site.env)).toHaveLength(2);

  await (await site.serve()).stop();
  expect(filesIn(site.env)).toEqual([]);
});

test('SIGTERM lets an upload finish', async () => {
  const { server, begin } = await serveOnePost();
  const sending = await begin();
  const ended = server.stop('SIGTERM');
  await eventually(() =>
    server.visitor.get('/health').then(() => false, Boolean),
  );

  expect(await sending.finish()).toBe(201);
  expect((await ended).code).toBe(0);
  expect(filesIn(site.env)).toHaveLength(2);
});

test('a disk that fills during an upload gives a 507, and the server carries on', async () => {
  // Room for the embedded database's 16 MB log files.
  site.env.MAX_FILE_BLOCKS = '40000';
  const { server, send } = await serveOnePost();
  const clip = await makeClip();

  await send(padClip(clip, 48 * MB)).expect(507, /disk is full/);
  expect(filesIn(site.env)).toEqual([]);
  const { body } = await send(clip).expect(201);
  await server.visitor.get('/media').expect([body]);
});
