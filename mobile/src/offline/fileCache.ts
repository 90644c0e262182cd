import { MB } from '@park-guide/core';
import { settings } from '../config/settings';
import { files } from '../device/files';
import { createStore, type Store } from '../lib/store';

/** Room for the largest video and as much again. */
const FILE_CACHE_BYTES = 400 * MB;

export interface CachedFile {
  state: 'checking' | 'absent' | 'downloading' | 'ready' | 'failed';
  uri: string | null;
  /** From 0 to 1. */
  progress: number;
}

export const lacking = (
  state: CachedFile['state'],
  progress = 0,
): CachedFile => ({ state, uri: null, progress });
export const readyAt = (uri: string): CachedFile => ({
  state: 'ready',
  uri,
  progress: 1,
});

export const remoteUri = (url: string) => settings.apiUrl + url;

/** A draft's address is signed in its query, and a draft is never stored. */
export const isSigned = (url: string) => url.includes('?');

/** The server never reuses an address, so a stored file cannot go out of date. */
const nameOf = (url: string) => url.replace(/[^\w.-]/g, '_');

const entries = new Map<string, Store<CachedFile>>();
const downloads = new Map<string, Promise<void>>();
let covers = new Set<string>();

export function entryOf(url: string): Store<CachedFile> {
  const entry = entries.get(nameOf(url)) ?? createStore(lacking('checking'));
  entries.set(nameOf(url), entry);
  return entry;
}

const listStored = () => files.list().catch(() => []);

/** Removes the files before their viewers hear of it, since those may fetch them again. */
async function discard(names: string[], state: 'absent' | 'failed') {
  await Promise.all(names.map(name => files.remove(name).catch(() => {})));
  names.forEach(name => entries.get(name)?.set(lacking(state)));
}

/** Drops the files unused for longest, and covers last of all. */
async function makeRoom(newcomer: string) {
  const stored = await listStored();
  let excess = stored.reduce(
    (sum, { bytes }) => sum + bytes,
    -FILE_CACHE_BYTES,
  );
  const isCover = (name: string) => Number(covers.has(name));
  stored.sort(
    (a, b) => isCover(a.name) - isCover(b.name) || a.usedMs - b.usedMs,
  );
  const dropped = [];
  for (const { name, bytes } of stored) {
    if (excess > 0 && name !== newcomer) {
      dropped.push(name);
      excess -= bytes;
    }
  }
  // As failed, or two open screens would take turns to push out each other's video.
  await discard(dropped, 'failed');
}

/** Looks on the device every time, since the system may empty a cache when it likes. */
export async function checkFile(url: string): Promise<void> {
  const entry = entryOf(url);
  const before = entry.get();
  const uri = await files.open(nameOf(url)).catch(() => before.uri);
  const changed =
    uri !== before.uri ||
    before.state === 'checking' ||
    before.state === 'failed';
  if (changed && entry.get() === before && before.state !== 'downloading') {
    entry.set(uri ? readyAt(uri) : lacking('absent'));
  }
}

async function download(url: string) {
  const entry = entryOf(url);
  const wanted = () => entry.get().state === 'downloading';
  try {
    const uri = await files.download(remoteUri(url), nameOf(url), share => {
      if (wanted()) {
        entry.set(lacking('downloading', share));
      }
    });
    if (wanted()) {
      entry.set(readyAt(uri));
    } else {
      await discard([nameOf(url)], 'failed');
    }
  } catch {
    entry.set(lacking('failed'));
  }
  downloads.delete(url);
  await makeRoom(nameOf(url));
}

/** One download serves all who ask. How it went is in the file's entry. */
export async function fetchFile(url: string): Promise<void> {
  const entry = entryOf(url);
  if (entry.get().state === 'ready') {
    return;
  }
  entry.set(lacking('downloading', entry.get().progress));
  const running = downloads.get(url) ?? download(url);
  downloads.set(url, running);
  await running;
}

async function discardAllBut(kept: Set<string>, state: 'absent' | 'failed') {
  const stored = (await listStored()).map(({ name }) => name);
  const known = new Set([...stored, ...entries.keys()]);
  await discard(
    [...known].filter(name => !kept.has(name)),
    state,
  );
}

/** Drops what is no longer published, retries what failed, and fetches the covers ahead. */
export async function syncFiles(publishedUrls: string[], coverUrls: string[]) {
  const mine = new Set(coverUrls.map(nameOf));
  covers = mine;
  await discardAllBut(new Set(publishedUrls.map(nameOf)), 'failed');
  await Promise.all(
    publishedUrls
      .filter(url => entries.get(nameOf(url))?.get().state === 'failed')
      .map(checkFile),
  );
  // One at a time, which leaves a weak signal to what is on the screen.
  for (const url of coverUrls) {
    await checkFile(url);
    if (covers !== mine) {
      return;
    }
    await fetchFile(url);
  }
}

export const clearFileCache = () => discardAllBut(new Set(), 'absent');

export const readCachedBase64 = (uri: string) => files.readBase64(uri);
