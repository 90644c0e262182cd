import path from 'node:path';
import { readInput } from '@park-guide/core';
import * as z from 'zod';
import { packageRoot } from './paths';

const PORT_RULE = 'must be a whole number from 0 to 65535';

const settings = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .refine(port => port <= 65535, PORT_RULE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  PARK_DIR: z.string().default(path.join(packageRoot, 'parks/sample')),
  WEB_DIR: z.string().default(path.join(packageRoot, 'dist/web')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  JWT_SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
  SENTRY_DSN: z.url('must be a URL').optional(),
  TRUST_PROXY: z
    .string()
    .regex(/^\d$/, 'must be the number of proxies in front of the server')
    .transform(Number)
    .default(0),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], {
      error: 'must be info, warn, error or silent',
    })
    .default('info'),
});

/** The settings. One that is blank counts as not set. */
export function readConfig(env: NodeJS.ProcessEnv = process.env) {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const set = readInput(settings, Object.fromEntries(given));
  return {
    port: set.PORT,
    host: set.HOST,
    dataDir: path.resolve(set.DATA_DIR),
    mediaDir: path.resolve(set.DATA_DIR, 'media'),
    parkDir: path.resolve(set.PARK_DIR),
    webDir: path.resolve(set.WEB_DIR),
    databaseUrl: set.DATABASE_URL,
    jwtSecret: set.JWT_SECRET,
    sentryDsn: set.SENTRY_DSN,
    trustedProxies: set.TRUST_PROXY,
    logLevel: set.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof readConfig>;
