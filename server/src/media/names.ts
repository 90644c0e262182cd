import { randomUUID } from 'node:crypto';
import path from 'node:path';

/** A stored file never changes, and its name is never used again. */
export const newName = (extension: string) => `${randomUUID()}.${extension}`;

export const isFileName = (name: string) =>
  /^[\da-f-]{36}\.(jpg|png|mp4|glb)$/.test(name);

export const urlOf = (name: string) => `/files/${name}`;

export const nameOf = (url: string) => path.posix.basename(url);
