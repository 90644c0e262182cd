import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { issueMarkerCode } from '../db/markerCodes';
import { syncFacilities } from '../park/syncFacilities';
import { FIRST_RELEASE } from '../testing/backups';
import { fixture } from '../testing/mediaFiles';
import { signIn, startTestServer } from '../testing/testServer';
import { download } from '../testing/uploads';
import { restore } from './restore';

// Release 0.1.0 wrote the backup and gave these answers. Neither file is ever made
// anew: a release that fails here would lose a park's data.
const then = JSON.parse(readFileSync(fixture('0.1.0/answers.json'), 'utf8'));

let server;
let editor;
beforeAll(async () => {
  server = await startTestServer();
  await restore(server.context.config, FIRST_RELEASE, { replace: true });
  editor = await signIn(server.url, then.accounts.editor);
});
afterAll(() => server.stop());

const asOwner = work => server.context.db.transaction('owner', work);

test.each(Object.entries(then.records))(
  '%s keep every field, and drafts stay hidden',
  async (resource, records) => {
    const { text } = await editor.get(`/${resource}?include=drafts`);
    expect(JSON.parse(text.replace(/\?expires=[^"]+/g, ''))).toMatchObject(
      records,
    );
    const { body: visible } = await server.visitor.get(`/${resource}`);
    expect(visible.map(({ id }) => id)).toEqual(then.visible[resource]);
  },
);

test('every file is served from its old address, byte for byte', async () => {
  for (const [url, checksum] of Object.entries(then.files)) {
    expect(
      createHash('sha256')
        .update(await download(editor, url))
        .digest('hex'),
    ).toBe(checksum);
  }
});

test.each(Object.entries(then.accounts))(
  'the %s signs in with the old password',
  async (role, account) => {
    const { body } = await server.visitor
      .post('/auth/login')
      .send(account)
      .expect(200);
    expect(body.profile.role).toBe(role);
  },
);

test('a printed marker still opens its post, and a replaced one is never issued again', async () => {
  const [{ id, markerCode }] = then.records.posts;
  await server.visitor.get(`/markers/${markerCode}`).expect({ postId: id });
  await server.visitor.get(`/markers/${then.retiredMarker}`).expect(404);

  const draws = [then.retiredMarker, 'ACDE3467'];
  expect(await asOwner(sql => issueMarkerCode(sql, () => draws.shift()))).toBe(
    'ACDE3467',
  );
});

test("the holidays stay, and so do editors' changes to imported facilities", async () => {
  expect((await server.visitor.get('/park')).body.holidays).toEqual(
    then.holidays,
  );
  await asOwner(sql => syncFacilities(sql, then.parkFacilities));
  expect((await editor.get('/facilities?include=drafts')).body).toMatchObject(
    then.records.facilities,
  );
});
