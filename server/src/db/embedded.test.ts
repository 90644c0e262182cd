import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { readConfig } from '../config';
import { eventually } from '../testing/processes';
import { keepDoing, sitePerTest } from '../testing/site';
import { signIn } from '../testing/testServer';
import { POSTGRES_URL } from '../testing/testStorage';
import { openEngine } from './engine';
import { tryLock } from './folderLock';
import { withDatabase } from './open';

const describeUnlessPostgres = POSTGRES_URL ? describe.skip : describe;

describeUnlessPostgres('the embedded database', () => {
  const site = sitePerTest();
  const inData = name => path.join(site.env.DATA_DIR, name);

  test('survives kill -9 while being created, and is closed to other users', async () => {
    rmSync(inData('database'), { recursive: true });
    const doomed = site.spawn();
    await eventually(
      () =>
        existsSync(inData('database')) &&
        readdirSync(inData('database')).length > 0,
    );
    await doomed.stop('SIGKILL');

    await (await site.serve()).visitor.get('/health').expect(204);
    const modeOf = name => statSync(inData(name)).mode.toString(8).slice(-3);
    expect(['run', 'database', 'signing-key'].map(modeOf)).toEqual([
      '700',
      '700',
      '600',
    ]);
  });

  // A PGlite with another major version must not ship without a way to convert folders.
  test("is PostgreSQL 19, and leaves another version's folder alone", async () => {
    const version = inData('database/PG_VERSION');
    expect(readFileSync(version, 'utf8')).toBe('19\n');

    writeFileSync(version, '17\n');
    const { code, stderr } = await site.cli(['user', 'list']);
    expect(code).toBe(1);
    expect(stderr).toMatch(/is a PostgreSQL 17 database.* Run "backup"/);
    expect(readFileSync(version, 'utf8')).toBe('17\n');
  });

  test('syncs to the disk at each commit, and not for a read', async () => {
    const engine = await openEngine(inData('database'));
    const { stream_ops: hooks } = engine.Module.NODEFS;
    const { fsync } = hooks;
    const synced = [];
    hooks.fsync = stream => synced.push(stream.path) && fsync(stream);
    try {
      await engine.exec('SELECT FROM marker_codes');
      expect(synced).toEqual([]);
      await engine.exec(`INSERT INTO marker_codes VALUES ('ACDE3467')`);
      expect(synced).toEqual([expect.stringContaining('/pg_wal/')]);
    } finally {
      await engine.close();
    }
  });

  test('refuses a second server, even on a path too long for a socket', async () => {
    const deep = inData('Töölö park '.repeat(12).trim());
    mkdirSync(deep);
    renameSync(inData('database'), path.join(deep, 'database'));
    site.env.DATA_DIR = deep;

    const first = await site.serve();
    await expect(site.serve()).rejects.toThrow(
      `Another park-guide is using ${deep}`,
    );
    await first.visitor.get('/health').expect(204);
  });

  test("keeps a command's transactions apart from the running server's", async () => {
    const server = await site.serve();
    const editor = await signIn(server.url, await site.addEditor());
    await editor
      .post('/smart-items')
      .send({ category: 'city', title: 'Draft' })
      .expect(201);
    const readers = [
      () => server.visitor.get('/smart-items').expect(200, []),
      () =>
        editor
          .get('/smart-items?include=drafts')
          .expect(200, /"published":false/),
    ].map(keepDoing);

    await withDatabase(readConfig(site.env), async db => {
      for (let round = 0; round < 100; round++) {
        const abandoned = db.transaction('editor', async sql => {
          const [row] = await sql(
            'UPDATE smart_items SET published = true RETURNING current_user, $1::int AS round',
            [round],
          );
          expect(row).toEqual({ current_user: 'park_editor', round });
          await sql('SELECT 1 / $1::int', [0]);
        });
        await expect(abandoned).rejects.toThrow('division by zero');
      }
    });
    expect(await Promise.all(readers.map(stop => stop()))).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('has a lock that two contenders never both get', async () => {
    const dir = inData('run');
    mkdirSync(dir);
    for (let round = 0; round < 20; round++) {
      const winners = (await Promise.all([dir, dir, dir].map(tryLock))).filter(
        Boolean,
      );
      expect(winners.length).toBeLessThan(2);
      winners[0]?.();
    }
    const unlock = await tryLock(dir);
    expect(await tryLock(dir)).toBeNull();
    unlock();
  });
});
