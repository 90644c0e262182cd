import { randomUUID } from 'node:crypto';
import { deleteExpired } from '../db/upkeep';
import { addTestAccount, signIn, serverPerFile } from '../testing/testServer';

const server = serverPerFile();

const item = { category: 'city', title: 'Library bus' };
let key;
beforeEach(() => {
  key = randomUUID();
});

const send = (body, as = server.editor) =>
  as.post('/smart-items').set('Idempotency-Key', key).send(body);
const stored = () => server.sql('SELECT id FROM smart_items');

test('retries, even at the same moment, write once and get one answer', async () => {
  const answers = await Promise.all([send(item), send(item), send(item)]);
  answers.push(await send(item));

  expect(await stored()).toEqual([{ id: answers[0].body.id }]);
  for (const answer of answers) {
    expect(answer).toMatchObject({ status: 201, text: answers[0].text });
  }
});

test('a retried replacement gives the marker that works', async () => {
  const { id } = await server.create('posts');
  const replace = () =>
    server.editor.post(`/posts/${id}/marker`).set('Idempotency-Key', key);
  const { body } = await replace();

  expect((await replace()).body).toEqual(body);
  await server.visitor.get(`/markers/${body.markerCode}`).expect(200);
});

test('a key cannot be used for another request', async () => {
  await send(item);
  await send({ ...item, title: 'Other' }).expect(409, /Idempotency-Key/);
  expect(await stored()).toHaveLength(1);
});

test('a refused request does not use up its key', async () => {
  const shop = { buildingId: randomUUID(), floor: '1F', name: 'Bakery' };
  await server.editor
    .post('/shops')
    .set('Idempotency-Key', key)
    .send(shop)
    .expect(400);
  await send(item).expect(201);
});

test("one editor's key means nothing to another", async () => {
  const account = await addTestAccount(
    server.context.db,
    'editor',
    'second@example.org',
  );
  await send(item);
  await send(item, await signIn(server.url, account)).expect(201);
  expect(await stored()).toHaveLength(2);
});

test('upkeep forgets a key only once it has expired', async () => {
  await send(item);
  await deleteExpired(server.context.db);
  await send(item);
  expect(await stored()).toHaveLength(1);

  await server.sql(
    `UPDATE idempotency_keys SET expires_at = now() - interval '1 second'`,
  );
  await deleteExpired(server.context.db);
  await send(item);
  expect(await stored()).toHaveLength(2);
});

test('an over-long key is refused', async () => {
  key = 'k'.repeat(256);
  await send(item).expect(400, /Idempotency-Key must be 1 to 255/);
});
