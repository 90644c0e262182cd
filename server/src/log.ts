import { pino, type Logger } from 'pino';
import type { Config } from './config';
import { codeOf } from './errors';

export type Log = Logger;

/** JSON lines on standard error. */
export const createLog = ({ logLevel }: Config): Log =>
  pino(
    {
      level: logLevel,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: level => ({ level }) },
      serializers: {
        // An error's other properties can hold a request body or a whole row.
        err: (error: Error) => ({ code: codeOf(error), stack: error.stack }),
      },
    },
    process.stderr,
  );
