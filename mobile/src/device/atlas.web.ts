import type { AtlasManifest } from '@park-guide/core';
import type { AtlasFiles } from './atlas.types';

const FOLDER = `${import.meta.env.BASE_URL}atlas/`;
const MANIFEST = `${FOLDER}atlas.json`;

// The service worker keeps each address for good, so a new map needs new ones.
const urlOf = ({ version }: AtlasManifest, file: string) =>
  `${FOLDER}${file}?v=${version}`;

async function get(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}`);
  }
  return response;
}

// On a first visit, requests pass the worker by until it has taken over the page.
const workerInCharge = () =>
  new Promise<unknown>(resolve =>
    navigator.serviceWorker.controller
      ? resolve(null)
      : navigator.serviceWorker.addEventListener('controllerchange', resolve, {
          once: true,
        }),
  );

export const atlasFiles: AtlasFiles = {
  readManifest: async () => (await get(MANIFEST)).json(),
  readPaths: async atlas => (await get(urlOf(atlas, 'paths.json'))).json(),

  async tileUrl(atlas, scheme, tile) {
    const wanted = urlOf(atlas, `${scheme}/${tile}.png`);
    if (navigator.onLine || !isSecureContext || (await caches.match(wanted))) {
      return wanted;
    }
    // The theme can change at dusk, out of signal; the other one's map beats none.
    return urlOf(atlas, `${scheme === 'dark' ? 'light' : 'dark'}/${tile}.png`);
  },

  async download(atlas, scheme, signal) {
    if (!isSecureContext) {
      return;
    }
    await workerInCharge();
    const widestFirst = atlas.tiles.toSorted(
      (a, b) => parseInt(a, 10) - parseInt(b, 10),
    );
    const files = [
      'paths.json',
      ...widestFirst.map(tile => `${scheme}/${tile}.png`),
    ];
    // One at a time, so that what the visitor is waiting for comes first.
    for (const url of [MANIFEST, ...files.map(file => urlOf(atlas, file))]) {
      if (!(await caches.match(url))) {
        await (await get(url, { signal, priority: 'low' })).blob();
      }
    }
  },
};
