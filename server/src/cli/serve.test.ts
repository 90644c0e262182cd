import { sitePerTest } from '../testing/site';
import { signIn } from '../testing/testServer';
import { POSTGRES_URL } from '../testing/testStorage';

const site = sitePerTest();

// DATABASE_URL gets the sample only when asked; the embedded database, unless asked not to.
const [withSample, withoutSample] = POSTGRES_URL
  ? [['--sample'], []]
  : [[], ['--empty']];

test('the sample and its password come once, and edits to it last', async () => {
  const first = await site.serve(withSample);
  const [, email, password] = /Email: (\S+)\s+Password: (\S+)/.exec(
    first.printed.stdout,
  );
  const editor = await signIn(first.url, { email, password });
  const [deleted, ...kept] = (await editor.get('/exhibitions')).body;
  await editor.delete(`/exhibitions/${deleted.id}`).expect(204);
  await first.stop();

  const second = await site.serve(withSample);
  expect(second.printed.stdout).not.toMatch(/password/i);
  await second.visitor.get('/exhibitions').expect(kept);
});

test('a park that began empty has its facilities, and never gets the sample', async () => {
  await (await site.serve(withoutSample)).stop();
  const { visitor } = await site.serve(withSample);

  await visitor.get('/posts').expect([]);
  await visitor.get('/facilities').expect(/"source":"osm"/);
  expect((await site.cli(['user', 'list'])).stdout).toBe('');
});
