import type { Media } from '@park-guide/core';

/** What the parts of a gallery share. */
export interface Slides {
  items: readonly Media[];
  index: number;
  onIndex(index: number): void;
}

export const placeOf = (items: readonly Media[], index: number) =>
  `${index + 1} of ${items.length}`;

export const describeSlide = (items: readonly Media[], index: number) =>
  items[index].altText || `Picture ${placeOf(items, index)}`;

/** Buttons go round, so that neither is disabled while it has the focus. */
export const stepped = (items: readonly Media[], index: number, by: number) =>
  (index + by + items.length) % items.length;
