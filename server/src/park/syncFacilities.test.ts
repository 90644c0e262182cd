import { serverPerFile } from '../testing/testServer';
import { syncFacilities } from './syncFacilities';

const server = serverPerFile();
afterEach(() => server.sql('DELETE FROM facility_imports'));

const imported = (n, changes = {}) => ({
  id: `osm-n${n}`,
  kind: 'parking',
  name: `Car park ${n}`,
  lat: 60.1767123,
  lng: 24.9364567,
  source: 'osm',
  capacity: null,
  ...changes,
});
const load = (...facilities) =>
  server.context.db.transaction('owner', sql =>
    syncFacilities(sql, facilities),
  );
const edit = (n, changes) =>
  server.editor.patch(`/facilities/osm-n${n}`).send(changes).expect(200);
const byName = ({ body }) => body.sort((a, b) => a.name.localeCompare(b.name));
const shown = () => server.visitor.get('/facilities').then(byName);
const stored = () =>
  server.editor.get('/facilities?include=drafts').then(byName);

test('a newer import adds, changes and removes what no editor has touched', async () => {
  await load(imported(1), imported(2));
  const newer = [imported(2, { capacity: 30, lat: 60.18 }), imported(3)];
  await load(...newer);
  expect(await shown()).toMatchObject(newer);
});

test('the same import again changes nothing, so phones keep their copy', async () => {
  await load(imported(1));
  await edit(1, { name: 'Ours' });
  const { headers } = await server.visitor.get('/facilities');
  await load(imported(1));
  await server.visitor
    .get('/facilities')
    .set('If-None-Match', headers.etag)
    .expect(304);
});

test("an editor's own facility outlasts every import", async () => {
  await load(imported(1));
  const { id } = await server.create('facilities');
  await load();
  expect(await shown()).toMatchObject([{ id, source: 'manual' }]);
});

test("an edited field stays the editor's while the others follow the imports", async () => {
  await load(imported(1));
  await edit(1, { name: 'North gate' });
  await load(imported(1, { name: 'Renamed', capacity: 5 }));
  await load(imported(1, { name: 'Renamed again', capacity: 6 }));
  expect(await shown()).toMatchObject([{ name: 'North gate', capacity: 6 }]);
});

test('a pin that an editor moved north is not moved east by an import', async () => {
  await load(imported(1));
  await edit(1, { lat: 60.177 });
  await load(imported(1, { lng: 24.94 }));
  expect(await shown()).toMatchObject([imported(1, { lat: 60.177 })]);
});

test('edited, hidden and deleted facilities stay so as they change, vanish and return', async () => {
  const all = changes => [1, 2, 3].map(n => imported(n, changes));
  await load(...all());
  await edit(1, { name: 'Boathouse' });
  await edit(2, { published: false });
  await server.editor.delete('/facilities/osm-n3').expect(204);

  for (const facilities of [all({ capacity: 1 }), [], all({ capacity: 2 })]) {
    await load(...facilities);
    expect(await stored()).toMatchObject([
      { name: 'Boathouse', published: true },
      { id: 'osm-n2', published: false },
    ]);
  }
});

test('two servers can load one import at once', async () => {
  await Promise.all([load(imported(1)), load(imported(1))]);
  expect(await shown()).toMatchObject([imported(1)]);
});
