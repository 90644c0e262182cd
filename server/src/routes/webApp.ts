import { existsSync } from 'node:fs';
import path from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';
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
  const { webDir } = config;
  // Vite names these after their content.
  const assets = express.static(path.join(webDir, 'assets'), {
    immutable: true,
    maxAge: '1y',
  });

  return Router()
    .use(securityHeaders(config), compression())
    .use('/atlas', express.static(atlasDir))
    .use('/assets', assets)
    .use(express.static(webDir))
    .get('/{*screen}', (req, res) => {
      if (path.extname(req.path)) {
        throw new Refusal(404, 'There is no such file.');
      }
      if (!existsSync(path.join(webDir, 'index.html'))) {
        throw new Refusal(404, 'The browser app is not built. Run npm start.');
      }
      res.sendFile('index.html', { root: webDir });
    });
}
