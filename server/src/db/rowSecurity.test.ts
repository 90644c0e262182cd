import { RESOURCES } from '@park-guide/core';
import { everyRow } from '../testing/everyRow';
import { serverPerFile } from '../testing/testServer';
import { tableOf } from './records';

const server = serverPerFile();

const CONTENT = RESOURCES.map(tableOf);
const REFUSED = { code: '42501' };

const run = (role, text, values?) =>
  server.context.db.transaction(role, sql => sql(text, values));

/** A statement of each kind that would change the table. */
function writesTo(table, [row]) {
  const json = JSON.stringify(row ?? {});
  const statements = [
    `INSERT INTO ${table} SELECT * FROM json_populate_record(NULL::${table}, $json$${json}$json$)`,
    `DELETE FROM ${table}`,
  ];
  const [column] = Object.keys(row ?? {});
  return column
    ? [...statements, `UPDATE ${table} SET ${column} = ${column}`]
    : statements;
}

test('every table has row security, and no request role can pass it', async () => {
  expect(
    await server.sql(`SELECT tablename FROM pg_tables
      WHERE schemaname = 'public' AND (NOT rowsecurity OR tableowner LIKE 'park%')`),
  ).toEqual([]);
  expect(
    await server.sql(`SELECT rolsuper OR rolbypassrls OR rolcanlogin AS mighty
      FROM pg_roles WHERE rolname LIKE 'park%'`),
  ).toEqual(Array(4).fill({ mighty: false }));
});

describe.each(['visitor', 'viewer'])('in SQL as the %s', role => {
  test.each(RESOURCES)('no draft of %s can be read', async resource => {
    const { id } = await server.create(resource);
    await server.create(resource, { published: false });
    expect(await run(role, `SELECT id FROM ${tableOf(resource)}`)).toEqual([
      { id },
    ]);
  });

  test("no draft's child can be read", async () => {
    const draft = async resource =>
      (await server.create(resource, { published: false })).id;
    await server.create('ar-games', { postId: await draft('posts') });
    await server.create('media', { exhibitionId: await draft('exhibitions') });
    await server.create('shops', { buildingId: await draft('buildings') });

    for (const table of ['ar_games', 'media', 'shops']) {
      expect(await run(role, `TABLE ${table}`)).toEqual([]);
    }
  });

  test('nothing but content can be read', async () => {
    const open = [...CONTENT, 'park_settings', 'content_version'];
    const closed = Object.keys(await everyRow(server)).filter(
      table => !open.includes(table),
    );
    expect(closed).toContain('users');
    for (const table of closed) {
      await expect(run(role, `TABLE ${table}`)).rejects.toMatchObject(REFUSED);
    }
  });

  test('no row of any table can be written', async () => {
    await Promise.all(RESOURCES.map(resource => server.create(resource)));
    const before = await everyRow(server);

    for (const [table, rows] of Object.entries(before)) {
      for (const statement of [
        ...writesTo(table, rows),
        `TRUNCATE ${table} CASCADE`,
      ]) {
        await expect(run(role, statement)).rejects.toMatchObject(REFUSED);
      }
    }
    expect(await everyRow(server)).toEqual(before);
  });

  test('the policies refuse writes even after a careless GRANT', async () => {
    await Promise.all(RESOURCES.map(resource => server.create(resource)));
    const rows = await everyRow(server);
    const privileges = `INSERT, UPDATE, DELETE ON ${CONTENT.join()}`;
    await server.sql(`GRANT ${privileges} TO park_${role}`);

    for (const table of CONTENT) {
      const [insert, ...changes] = writesTo(table, rows[table]);
      await expect(run(role, insert)).rejects.toThrow('row-level security');
      for (const change of changes) {
        expect(await run(role, `${change} RETURNING id`)).toEqual([]);
      }
    }
    await server.sql(`REVOKE ${privileges} FROM park_${role}`);
  });
});

test.each([
  ['editor', 'TABLE users'],
  ['editor', 'TABLE refresh_tokens'],
  ['editor', 'DELETE FROM marker_codes'],
  ['accounts', 'TABLE posts'],
  ['accounts', `UPDATE editor_profiles SET role = 'editor'`],
])('the %s role cannot run %s', async (role, statement) => {
  await expect(run(role, statement)).rejects.toMatchObject(REFUSED);
});

test.each([
  ['posts', `title = repeat('x', 61)`],
  ['posts', 'lat = 91'],
  ['posts', `lng = 'NaN'`],
  ['posts', `section = 'other'`],
  ['ar-games', 'target_count = 21'],
  ['media', 'post_id = NULL'],
  ['shops', `floor = '9F'`],
  ['performances', 'ends_at = starts_at'],
  ['smart-items', `link_url = 'file:///notes'`],
])('the schema itself refuses %s with %s', async (resource, change) => {
  await server.create(resource);
  await expect(
    run('editor', `UPDATE ${tableOf(resource)} SET ${change}`),
  ).rejects.toMatchObject({ code: '23514' });
});

test('a failed transaction leaves neither its writes nor its role behind', async () => {
  await server.create('posts');
  const failing = server.context.db.transaction('editor', async sql => {
    await sql('DELETE FROM posts');
    throw new Error('Changed my mind');
  });
  await expect(failing).rejects.toThrow('Changed my mind');
  expect(
    await server.sql('SELECT current_user = session_user AS own FROM posts'),
  ).toEqual([{ own: true }]);
});
