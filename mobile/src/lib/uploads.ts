import {
  MAX_MEDIA_BYTES,
  MAX_VIDEO_SEC,
  MB,
  type Media,
} from '@park-guide/core';
import { nanoid } from 'nanoid/non-secure';
import type { PickedFile } from '../device/pickers.types';
import { postFile } from '../device/upload';
import { request } from './api';
import { wasRefused } from './failures';
import { createStore } from './store';
import { noteWrite } from './writes';

export type Owner = { postId: string } | { exhibitionId: string };

/** A file that no second try would get accepted. */
export class UnfitFile extends Error {}

export interface Destination {
  /** The part of the form in which the upload shows. */
  slot: string;
  /** Without one, the file waits for `start`. */
  owner?: Owner;
  onUploaded?(media: Media): unknown;
}

export interface Upload extends Destination {
  /** Also the idempotency key, so that trying again never stores the file twice. */
  id: string;
  file: PickedFile;
  stop: AbortController;
  /** From 0 to 1; null until its turn. */
  progress: number | null;
  failure?: { message: string; final: boolean };
}

function checkLimits({ kind, bytes = 0, durationSec = 0 }: PickedFile) {
  if (bytes > MAX_MEDIA_BYTES[kind]) {
    const size = Math.ceil((bytes / MB) * 10) / 10;
    throw new UnfitFile(
      `This ${kind} is ${size} MB. The limit is ${MAX_MEDIA_BYTES[kind] / MB} MB.`,
    );
  }
  if (Math.floor(durationSec) > MAX_VIDEO_SEC) {
    throw new UnfitFile(
      `This video is longer than ${MAX_VIDEO_SEC / 60} minutes.`,
    );
  }
}

/** Sends files one at a time, so that a gallery keeps the order in which they were picked. */
export function createUploadQueue() {
  const uploads = createStore<Upload[]>([]);
  let sending = false;

  const change = (id: string, changes: Partial<Upload>) =>
    uploads.set(
      uploads
        .get()
        .map(upload => (upload.id === id ? { ...upload, ...changes } : upload)),
    );

  function remove({ id, stop }: Upload) {
    stop.abort();
    uploads.set(uploads.get().filter(upload => upload.id !== id));
  }

  async function send({ id, file, owner, stop, onUploaded }: Upload) {
    checkLimits(file);
    const onProgress = (progress: number) => change(id, { progress });
    onProgress(0);
    const media = await request<Media>('POST', '/media', {
      headers: { 'Idempotency-Key': id },
      transport: (url, headers) =>
        postFile(url, {
          headers,
          fields: { ...owner },
          file,
          signal: stop.signal,
          onProgress,
        }),
    });
    await onUploaded?.(media);
    noteWrite('media', media.id, media);
  }

  async function sendNext() {
    const next = uploads.get().find(({ owner, failure }) => owner && !failure);
    if (sending || !next) {
      return;
    }
    sending = true;
    try {
      await send(next);
      remove(next);
    } catch (error) {
      const final =
        wasRefused(error, 400, 413, 415) || error instanceof UnfitFile;
      change(next.id, {
        progress: null,
        failure: { message: (error as Error).message, final },
      });
    }
    sending = false;
    void sendNext();
  }

  return {
    uploads,
    remove,
    add(files: PickedFile[], destination: Destination) {
      const added = files.map(file => ({
        ...destination,
        file,
        id: nanoid(32),
        stop: new AbortController(),
        progress: null,
      }));
      uploads.set([...uploads.get(), ...added]);
      void sendNext();
    },
    /** Sends the files that were picked before their record existed. */
    start(owner: Owner) {
      uploads.set(uploads.get().map(upload => ({ ...upload, owner })));
      void sendNext();
    },
    retry({ id }: Upload) {
      change(id, { failure: undefined });
      void sendNext();
    },
    clear: () => uploads.get().forEach(remove),
  };
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;
