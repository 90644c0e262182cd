import { RESOURCES } from '@park-guide/core';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import { versionReader } from './cache/versionReader';
import type { Context } from './context';
import { auditLog } from './middleware/auditLog';
import { authenticate } from './middleware/auth';
import { answerProblems, noSuchRoute } from './middleware/problems';
import { describeApi } from './openapi/document';
import { authRoutes } from './routes/auth';
import { contentRoutes } from './routes/content';
import { markerRoutes } from './routes/markers';
import { mediaRoutes } from './routes/media';
import { parkRoutes } from './routes/park';
import { publishedRoutes } from './routes/published';
import { webAppRoutes } from './routes/webApp';

const neverStored: RequestHandler = (_req, res, next) => {
  res.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  next();
};

export function createApp(context: Context, atlasDir: string): Express {
  const { config, db, log } = context;
  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', config.trustedProxies);
  const reachDatabase = versionReader(db);
  let api: object | undefined;

  // These come before the token is read, so an expired one does not matter.
  app.use(auditLog(log));
  app.get('/', (_req, res) => res.redirect('/app/'));
  app.use('/app', webAppRoutes(config, atlasDir));
  app.use(['/auth', '/health'], neverStored);
  app.use(authRoutes(context));
  app.get('/health', async (_req, res) => {
    await reachDatabase();
    res.status(204).end();
  });

  app.use(authenticate(context), publishedRoutes(context));

  app.use(neverStored, compression());
  app.get('/openapi.json', (_req, res) => res.json((api ??= describeApi())));
  app.use(markerRoutes(context), mediaRoutes(context), parkRoutes(context));
  app.use(RESOURCES.map(resource => contentRoutes(context, resource)));

  return app.use(noSuchRoute, answerProblems(log));
}
