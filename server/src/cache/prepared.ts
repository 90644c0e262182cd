import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { Request, Response } from 'express';
import { digest } from '../auth/digests';

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);
// The top qualities take seconds on a large list, while visitors wait.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } };

/** A JSON answer, ready to send in each encoding. */
export interface Prepared {
  tag: string;
  identity: Buffer;
  gzip: Buffer;
  br: Buffer;
}

/** The tag follows the content, so it holds across servers and unrelated edits. */
export async function prepare(
  value: unknown,
  earlier?: Prepared,
): Promise<Prepared> {
  const identity = Buffer.from(JSON.stringify(value));
  const tag = `"${digest(identity).slice(0, 22)}"`;
  if (tag === earlier?.tag) {
    return earlier;
  }
  const [gzipped, br] = await Promise.all([
    gzip(identity),
    brotli(identity, BROTLI),
  ]);
  return { tag, identity, gzip: gzipped, br };
}

export function sendPrepared(req: Request, res: Response, answer: Prepared) {
  res.setHeader('ETag', `W/${answer.tag}`);
  res.setHeader('Cache-Control', 'no-cache');
  res.setHeader('Vary', 'Accept-Encoding');
  // Not req.fresh: fetch() adds "no-cache" to a conditional request, and that would win.
  if (req.headers['if-none-match']?.includes(answer.tag)) {
    res.writeHead(304).end();
    return;
  }

  const encoding = (['br', 'gzip'] as const).find(name =>
    req.acceptsEncodings(name),
  );
  if (encoding) {
    res.setHeader('Content-Encoding', encoding);
  }
  const body = answer[encoding ?? 'identity'];
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('X-Content-Type-Options', 'nosniff');
  res.setHeader('Content-Length', body.length);
  res.end(body);
}
