import type { Files } from './files.types';

// Async, so that a page served without HTTPS, which has no `caches`, gets a rejection.
const shelf = async () => caches.open('media');
const keyOf = (name: string) => `/stored/${name}`;

const blobUrls = new Map<string, string>();

function urlFor(name: string, blob: Blob): string {
  const url = blobUrls.get(name) ?? URL.createObjectURL(blob);
  blobUrls.set(name, url);
  return url;
}

const STALL_MS = 15_000;

const fetchBlob = (url: string, onProgress: (share: number) => void) =>
  new Promise<Blob>((resolve, reject) => {
    const request = new XMLHttpRequest();
    const giveUpSoon = () => setTimeout(() => request.abort(), STALL_MS);
    let stall = giveUpSoon();
    request.onprogress = ({ loaded, total }) => {
      clearTimeout(stall);
      stall = giveUpSoon();
      onProgress(total ? loaded / total : 0);
    };
    request.onloadend = () => {
      clearTimeout(stall);
      if (request.status === 200) {
        resolve(request.response);
      } else {
        reject(new Error(`The download failed (${request.status})`));
      }
    };
    request.open('GET', url);
    request.responseType = 'blob';
    request.send();
  });

export const files: Files = {
  async list() {
    return (await (await shelf()).matchAll()).map(({ headers }) => ({
      name: headers.get('X-Name') ?? '',
      bytes: Number(headers.get('Content-Length')),
      usedMs: Number(headers.get('X-Stored-At')),
    }));
  },

  async open(name) {
    const response = await (await shelf()).match(keyOf(name));
    return response ? urlFor(name, await response.blob()) : null;
  },

  async download(url, name, onProgress) {
    const blob = await fetchBlob(url, onProgress);
    const headers = {
      'X-Name': name,
      'X-Stored-At': String(Date.now()),
      'Content-Length': String(blob.size),
    };
    // A browser that will not store the file can still show it.
    await shelf()
      .then(cache => cache.put(keyOf(name), new Response(blob, { headers })))
      .catch(() => {});
    return urlFor(name, blob);
  },

  async remove(name) {
    await (await shelf()).delete(keyOf(name));
    URL.revokeObjectURL(blobUrls.get(name) ?? '');
    blobUrls.delete(name);
  },

  async readBase64(uri) {
    const blob = await (await fetch(uri)).blob();
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result).split(',')[1]);
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob);
    });
  },
};
