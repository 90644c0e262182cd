import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import compression from 'compression';
import express, { Router, type Response } from 'express';
import helmet from 'helmet';
import type { Config } from '../config';
import { Refusal } from '../errors';

const LOCAL = ["'self'", 'blob:', 'data:'];

const securityHeaders = ({ sentryDsn }: Config) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: LOCAL,
        imgSrc: LOCAL,
        mediaSrc: LOCAL,
        connectSrc: sentryDsn ? [...LOCAL, new URL(sentryDsn).origin] : LOCAL,
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    // For the proxy that holds the certificate to decide.
    strictTransportSecurity: false,
  });

/** The browser app and the park's map, mounted at /app. */
export function webAppRoutes(config: Config, atlasDir: string): Router {
  const { webDir, sentryDsn = '' } = config;
  // Vite names these after their content.
  const assets = express.static(path.join(webDir, 'assets'), {
    immutable: true,
    maxAge: '1y',
  });

  // An installed app is built already, so its one setting goes in as it is served.
  async function sendWithSettings(res: Response, name: string) {
    const file = path.join(webDir, name);
    if (!existsSync(file)) {
      throw new Refusal(404, 'The browser app is not built. Run npm start.');
    }
    const text = await readFile(file, 'utf8');
    res
      .type(path.extname(name))
      .set('Cache-Control', 'no-cache')
      .send(text.replace('__SENTRY_DSN__', encodeURIComponent(sentryDsn)));
  }

  return Router()
    .use(securityHeaders(config), compression())
    .use('/atlas', express.static(atlasDir))
    .use('/assets', assets)
    .get('/sw.js', (_req, res) => sendWithSettings(res, 'sw.js'))
    .get('/index.html', (_req, res) => sendWithSettings(res, 'index.html'))
    .use(express.static(webDir, { index: false }))
    .get('/{*screen}', (req, res) => {
      if (path.extname(req.path)) {
        throw new Refusal(404, 'There is no such file.');
      }
      return sendWithSettings(res, 'index.html');
    });
}
