import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { create } from 'tar';
import { FIRST_RELEASE, rowsOf, scratchPerTest } from '../testing/backups';
import { PASSWORD, signIn, startTestServer } from '../testing/testServer';
import { filesIn, upload } from '../testing/uploads';
import { anyPicture } from '../testing/validRequests';
import { DATABASE, MANIFEST } from './format';
import { readArchive } from './readArchive';
import { restore } from './restore';
import { filesOf } from './tables';
import { writeArchive } from './writeArchive';

const scratch = scratchPerTest();
const account = { email: 'editor@example.org', password: PASSWORD };
const whole = gunzipSync(readFileSync(FIRST_RELEASE));

let server;
let post;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  post = await server.create('posts', { title: 'Made after the backup' });
  await upload(await signIn(server.url, account), await anyPicture(), {
    postId: post.id,
  }).expect(201);
});
afterAll(() => server.stop());

const replaceWith = file =>
  restore(server.context.config, file, { replace: true });

async function expectRefused(attempt, reason) {
  const state = async () => [await rowsOf(server), filesIn(server.env)];
  const before = await state();
  await expect(attempt()).rejects.toThrow(reason);
  expect(await state()).toEqual(before);
}

/** The stored backup with `change` made to it, and the right checksums. */
async function rewritten(change) {
  const { manifest, dump, files } = await readArchive(FIRST_RELEASE, scratch());
  const entries = Object.fromEntries(
    files.map(name => [name, readFileSync(scratch(name))]),
  );
  change({ manifest, dump, entries });
  await writeArchive(scratch('changed.tar'), async add => {
    add(MANIFEST, Buffer.from(JSON.stringify(manifest)));
    add(DATABASE, Buffer.from(JSON.stringify(dump)));
    for (const entry of Object.entries(entries)) {
      add(...entry);
    }
  });
  return scratch('changed.tar');
}

test('a database that holds a park is not overwritten unasked', async () => {
  await expectRefused(
    () => restore(server.context.config, FIRST_RELEASE),
    /already holds a park.*--replace/,
  );
});

test('--replace swaps the park under a running server, ends sign-ins, and keeps later marker codes retired', async () => {
  const { body: tokens } = await server.visitor
    .post('/auth/login')
    .send(account);
  await server.visitor.get('/posts').expect(/Made after/);

  const { tables } = await replaceWith(FIRST_RELEASE);

  expect(
    (await server.visitor.get('/posts').expect(/Fish steps/)).text,
  ).not.toMatch('Made after');
  expect(filesIn(server.env)).toEqual(filesOf(tables).sort());
  await server.visitor.post('/auth/refresh').send(tokens).expect(401);
  expect(await server.sql('SELECT code FROM marker_codes')).toContainEqual({
    code: post.markerCode,
  });
});

const withByteChanged = text => {
  const at = whole.indexOf(text);
  return Buffer.from(whole).fill('?', at, at + 1);
};

test.each([
  ['an empty file', () => '', 'is not a park-guide backup'],
  ['a picture', anyPicture, 'is not a park-guide backup'],
  [
    'another archive',
    () => create({ cwd: 'server' }, ['package.json']).concat(),
    'is not a park-guide backup',
  ],
  ['half a backup', () => whole.subarray(0, whole.length / 2), 'is cut short'],
  [
    'half a gzipped backup',
    () => gzipSync(whole).subarray(0, 9000),
    'is cut short',
  ],
  [
    'a backup cut between two files',
    () => whole.subarray(0, whole.indexOf('park-guide-backup/SHA256SUMS')),
    'is cut short',
  ],
  [
    'a backup cut in its last line',
    () => whole.subarray(0, whole.lastIndexOf(DATABASE)),
    'is cut short',
  ],
  [
    'a backup with a changed row',
    () => withByteChanged('Fish steps'),
    'database.json fails its checksum',
  ],
  [
    'a backup with a changed video',
    () => withByteChanged('mdat'),
    '.mp4 fails its checksum',
  ],
])('%s changes nothing', async (_, make, reason) => {
  writeFileSync(scratch('wrong.tar'), await make());
  await expectRefused(() => replaceWith(scratch('wrong.tar')), reason);
});

test.each([
  [
    'a newer format',
    ({ manifest }) => manifest.format++,
    /newer release.*Upgrade/,
  ],
  [
    'newer tables',
    ({ dump }) => dump.migrations.push('999_later.sql'),
    /newer release.*Upgrade/,
  ],
  [
    'a missing file',
    ({ entries }) => delete entries[Object.keys(entries)[0]],
    'is missing',
  ],
  [
    'rows that break a rule',
    ({ dump }) => (dump.tables.buildings = []),
    'foreign key',
  ],
])('a backup with %s changes nothing', async (_, change, reason) => {
  await expectRefused(async () => replaceWith(await rewritten(change)), reason);
});

test('a missing file or a folder is named', async () => {
  for (const file of [scratch('typo.tar'), scratch()]) {
    await expectRefused(() => replaceWith(file), `There is no file ${file}`);
  }
});

test('entries that are no part of a backup are not unpacked', async () => {
  const strays = {
    '../../../stray': Buffer.from('x'),
    '.DS_Store': Buffer.from('x'),
  };
  const { tables } = await replaceWith(
    await rewritten(({ entries }) => Object.assign(entries, strays)),
  );
  expect(filesIn(server.env)).toEqual(filesOf(tables).sort());
  expect(readdirSync(server.env.DATA_DIR)).not.toContain('stray');
});

test('a backup from before a migration goes through it', async () => {
  await replaceWith(FIRST_RELEASE);
  const expected = { ...(await rowsOf(server)), facility_imports: new Set() };
  await replaceWith(
    await rewritten(({ dump }) => {
      dump.migrations = dump.migrations.filter(name => name < '100');
      delete dump.tables.facility_imports;
    }),
  );
  expect(await rowsOf(server)).toEqual(expected);
});
