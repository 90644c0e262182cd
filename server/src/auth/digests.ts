import { createHash, createHmac } from 'node:crypto';

export const digest = (data: string | Buffer) =>
  createHash('sha256').update(data).digest('base64url');

/** The first part names the purpose, so that no digest passes for another kind. */
export const keyedDigest = (secret: string, ...parts: string[]) =>
  createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');
