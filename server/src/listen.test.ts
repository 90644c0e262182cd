import { listen } from './listen';

test('a port that is taken is named, with the way out', async () => {
  const host = '127.0.0.1';
  const first = await listen(() => {}, { host, port: 0 });
  const port = Number(new URL(first.url).port);

  await expect(listen(() => {}, { host, port })).rejects.toThrow(
    `Port ${port} is in use. Set PORT to another.`,
  );
  await first.drain();
});
