import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serverPerFile } from '../testing/testServer';

// A global npm folder often has a hidden name, such as .nvm.
const webDir = mkdtempSync(path.join(tmpdir(), '.park-web-'));
const server = serverPerFile({
  WEB_DIR: webDir,
  SENTRY_DSN: 'https://key@errors.example.org/1',
});

function write(dir, name, text) {
  mkdirSync(path.dirname(path.join(dir, name)), { recursive: true });
  writeFileSync(path.join(dir, name), text);
}

beforeAll(() => {
  write(webDir, 'index.html', '<title>Guide</title>');
  write(webDir, 'assets/main-1a2b.js', 'start()');
  write(server.env.DATA_DIR, 'atlas/atlas.json', '{"version":1}');
});
afterAll(() => rmSync(webDir, { recursive: true }));

test.each(['/', '/app'])('%s leads to the app', async start => {
  expect((await server.visitor.get(start)).get('Location')).toBe('/app/');
});

test.each(['/app/', '/app/ar', '/app/street/exhibitions'])(
  '%s is the app',
  async screen => {
    await server.visitor.get(screen).expect(200, '<title>Guide</title>');
  },
);

test('the page may reach only this server and the crash reporter', async () => {
  const policy = (await server.visitor.get('/app/ar')).get(
    'Content-Security-Policy',
  );
  expect(policy).toContain(
    "connect-src 'self' blob: data: https://errors.example.org;",
  );
  expect(policy).not.toMatch(/upgrade-insecure-requests|https:[ ;]/);
});

test('assets and the map are served, and a missing file is not the app', async () => {
  await server.visitor
    .get('/app/assets/main-1a2b.js')
    .expect(200)
    .expect('Cache-Control', /immutable/);
  await server.visitor.get('/app/atlas/atlas.json').expect(200, { version: 1 });
  await server.visitor.get('/app/assets/main-old.js').expect(404);
  await server.visitor.get('/app/atlas/light/1/2/3.png').expect(404);
});

test('nothing beside the served folders can be read', async () => {
  const { text } = await server.visitor.get('/app/atlas/..%2Fsigning-key');
  expect(text).not.toContain(server.context.secret);
});
