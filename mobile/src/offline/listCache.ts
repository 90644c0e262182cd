import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as z from 'zod';

const FORMAT = 1;

// Android cannot read back a row over 2 MB. This many characters stay under 1 MB in any script.
const PIECE_LENGTH = 300_000;

const storage = createAsyncStorage('lists');

/** The row under a list's key. A longer `json` goes on in `key#1`, `key#2`… */
const headRow = z.object({
  format: z.literal(FORMAT),
  key: z.string(),
  json: z.string(),
  fetchedAt: z.iso.datetime(),
  etag: z.string().nullable(),
  morePieces: z.int().min(0).max(10_000),
});

export type CacheEntry = Omit<
  z.output<typeof headRow>,
  'format' | 'morePieces'
>;

const pieceKeys = (key: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${key}#${index + 1}`);

const readHead = async (key: string) =>
  headRow.parse(JSON.parse((await storage.getItem(key)) ?? ''));

/** Rejects when the entry is missing or damaged. */
export async function readEntry(key: string): Promise<CacheEntry> {
  const head = await readHead(key);
  const keys = pieceKeys(key, head.morePieces);
  const rows = keys.length ? await storage.getMany(keys) : {};
  return {
    ...head,
    json: head.json + keys.map(name => JSON.parse(rows[name] ?? '')).join(''),
  };
}

export async function writeEntry(entry: CacheEntry): Promise<void> {
  const piece = (index: number) =>
    entry.json.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH);
  const keys = pieceKeys(
    entry.key,
    Math.floor(entry.json.length / PIECE_LENGTH),
  );
  await storage.setMany({
    ...Object.fromEntries(
      keys.map((name, index) => [name, JSON.stringify(piece(index + 1))]),
    ),
    [entry.key]: JSON.stringify({
      ...entry,
      format: FORMAT,
      json: piece(0),
      morePieces: keys.length,
    }),
  });
  const spare = (await storage.getAllKeys()).filter(
    name => name.startsWith(`${entry.key}#`) && !keys.includes(name),
  );
  if (spare.length) {
    await storage.removeMany(spare);
  }
}

/** Records that the server still has the stored version. */
export async function confirmEntry({
  key,
  etag,
  fetchedAt,
}: Omit<CacheEntry, 'json'>): Promise<void> {
  const head = await readHead(key);
  if (head.etag === etag) {
    await storage.setItem(key, JSON.stringify({ ...head, fetchedAt }));
  }
}

export const clearListCache = () => storage.clear();
