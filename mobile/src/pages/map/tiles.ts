import type { AtlasManifest } from '@park-guide/core';
import { GridLayer, type Coords, type DoneCallback } from 'leaflet';

/** Tiles whose addresses come from the app, which alone knows where they are kept. */
export class AtlasLayer extends GridLayer {
  private readonly known: Set<string>;
  private readonly waiting = new Map<string, HTMLImageElement>();
  private readonly ask: (tile: string) => void;

  constructor(atlas: AtlasManifest, ask: (tile: string) => void) {
    super({ updateWhenIdle: false });
    this.known = new Set(atlas.tiles);
    this.ask = ask;
  }

  protected override createTile({ z, x, y }: Coords, done: DoneCallback) {
    const tile = `${z}/${x}/${y}`;
    const image = document.createElement('img');
    image.alt = '';
    image.onload = () => done(undefined, image);
    if (this.known.has(tile)) {
      this.waiting.set(tile, image);
      this.ask(tile);
    }
    return image;
  }

  supply(tile: string, url: string) {
    this.waiting.get(tile)?.setAttribute('src', url);
    this.waiting.delete(tile);
  }
}
