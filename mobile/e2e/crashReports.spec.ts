import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from './support/journey';
import { startServer } from './support/server';

test("an uncaught error reaches the server's SENTRY_DSN, with nothing personal", async ({
  browser,
}) => {
  const reports = [];
  const sentry = createServer(async (req, res) => {
    reports.push(await text(req));
    res.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end();
  });
  await once(sentry.listen(0, '127.0.0.1'), 'listening');
  const scratch = process.env.JOURNEY_SCRATCH;
  const dataDir = path.join(scratch, 'crash-reports');
  await cp(path.join(scratch, 'template'), dataDir, { recursive: true });
  const server = await startServer(dataDir, {
    sentryDsn: `http://key@127.0.0.1:${sentry.address().port}/1`,
  });

  try {
    const page = await browser.newPage();
    await page.goto(`${server.url}/app/more`);
    await page.waitForFunction(() => window.onerror);
    await page.evaluate(() =>
      setTimeout(() => {
        throw new Error('Lost ann@example.org at 60.17671');
      }),
    );
    await expect.poll(() => reports).toHaveLength(1);
    expect(reports[0]).toContain('Lost [removed] at [removed]');
    expect(reports[0]).not.toMatch(/ann@|60\.17671/);
    await page.close();
  } finally {
    sentry.close();
    await server.stop();
  }
});
