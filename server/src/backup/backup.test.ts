import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { jest } from '@jest/globals';
import pg from 'pg';
import { readConfig } from '../config';
import { onDemand } from '../db/open';
import { FIRST_RELEASE, rowsOf, scratchPerTest } from '../testing/backups';
import { everyRow } from '../testing/everyRow';
import { runCli } from '../testing/processes';
import { PASSWORD, signIn, startTestServer } from '../testing/testServer';
import { createStorage, POSTGRES_URL } from '../testing/testStorage';
import { filesIn, upload } from '../testing/uploads';
import { anyPicture } from '../testing/validRequests';
import { backUp } from './backup';
import { readArchive } from './readArchive';
import { restore } from './restore';
import { CARRIED_TABLES } from './tables';

const scratch = scratchPerTest();

// On PostgreSQL, the second of these moves a park there from the embedded database.
describe.each([
  ['the test database', {}],
  ...(POSTGRES_URL ? [['the embedded database', { embedded: true }]] : []),
])('a backup of a running server on %s', (_, storageOptions) => {
  let server;
  let config;
  beforeAll(async () => {
    server = await startTestServer({}, storageOptions);
    config = server.context.config;
  });
  beforeEach(() => restore(config, FIRST_RELEASE, { replace: true }));
  afterAll(() => server.stop());

  const bytesIn = env =>
    filesIn(env).map(name => [
      name,
      readFileSync(path.join(env.DATA_DIR, 'media', name), 'base64'),
    ]);

  test('carries every row and file to a new installation', async () => {
    const target = await createStorage();
    try {
      const file = scratch('Töölö backups/park.tar');
      const summary = expect.stringContaining(
        '(posts: 3, exhibitions: 2, media: 6, accounts: 2)',
      );
      expect(await runCli(server.env, ['backup', file])).toEqual({
        code: 0,
        stdout: summary,
        stderr: '',
      });
      expect(await runCli(target.env, ['restore', file])).toEqual({
        code: 0,
        stdout: summary,
        stderr: '',
      });

      expect(
        await rowsOf({ context: { db: onDemand(readConfig(target.env)) } }),
      ).toEqual(await rowsOf(server));
      expect(bytesIn(target.env)).toEqual(bytesIn(server.env));
      expect(statSync(file).mode.toString(8).slice(-3)).toBe('600');
      expect(readFileSync(file).includes(server.context.secret)).toBe(false);
    } finally {
      await target.remove();
    }
  });

  test('leaves out only sign-ins and bookkeeping', async () => {
    const tables = Object.keys(await everyRow(server));
    expect(
      tables.filter(name => !CARRIED_TABLES.includes(name)).sort(),
    ).toEqual([
      'content_version',
      'deleted_files',
      'idempotency_keys',
      'refresh_tokens',
      'schema_migrations',
      'sign_in_attempts',
    ]);
  });

  test('is whole when an editor deletes and uploads just after its snapshot', async () => {
    const editor = await signIn(server.url, {
      email: 'editor@example.org',
      password: PASSWORD,
    });
    const [{ id }] = (await editor.get('/exhibitions')).body;
    const { end } = pg.Pool.prototype;
    const afterSnapshot = jest
      .spyOn(pg.Pool.prototype, 'end')
      .mockImplementationOnce(async function () {
        await editor.delete(`/exhibitions/${id}`).expect(204);
        await upload(editor, await anyPicture(), {
          postId: (await server.create('posts')).id,
        }).expect(201);
        return end.call(this);
      });
    await backUp(config, scratch('park.tar')).finally(() =>
      afterSnapshot.mockRestore(),
    );

    const { dump, files } = await readArchive(scratch('park.tar'), scratch());
    expect(dump.tables.exhibitions).toHaveLength(1);
    expect(files.sort()).toEqual(filesIn(server.env));
  });

  test('never overwrites a file', async () => {
    writeFileSync(scratch('park.tar'), 'last night');
    await expect(backUp(config, scratch('park.tar'))).rejects.toThrow(
      'already exists',
    );
    expect(readFileSync(scratch('park.tar'), 'utf8')).toBe('last night');
  });

  test('names the record whose file is lost, and writes nothing', async () => {
    rmSync(
      path.join(
        config.mediaDir,
        filesIn(server.env).find(name => name.endsWith('.mp4')),
      ),
    );
    await expect(backUp(config, scratch('park.tar'))).rejects.toThrow(
      'lacks files of "Fish steps".',
    );
    expect(readdirSync(scratch())).toEqual([]);
  });

  test('that fills the disk fails, and leaves nothing', async () => {
    const { code, stderr } = await runCli(
      { ...server.env, MAX_FILE_BLOCKS: '20', TSX_DISABLE_CACHE: '1' },
      ['backup', scratch('park.tar')],
    );
    expect([code, stderr]).toEqual([1, expect.stringMatching(/^error: EFBIG/)]);
    expect(readdirSync(scratch())).toEqual([]);
  });
});

test('a backup with the wrong DATA_DIR says so, and creates no database', async () => {
  const config = readConfig({ DATA_DIR: scratch('typo') });
  await expect(backUp(config, scratch('park.tar'))).rejects.toThrow(
    `There is no park in ${config.dataDir}`,
  );
  expect(existsSync(config.dataDir)).toBe(false);
});
