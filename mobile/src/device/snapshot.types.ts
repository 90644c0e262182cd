import type { RefObject } from 'react';
import type { View } from 'react-native';

export const IMAGE_TYPES = { png: 'image/png', jpg: 'image/jpeg' };
export const JPEG_QUALITY = 0.92;

type Format = keyof typeof IMAGE_TYPES;

/** The view must be on screen, with `collapsable={false}`. */
type Subject = RefObject<View | null>;

/** A picture of a view, in base64. */
export type Capture = (view: Subject, format: Format) => Promise<string>;

/** Gives the address of a file that lasts long enough to be shared or saved. */
export type KeepBriefly = (
  base64: string,
  file: { name: string; type: string },
) => Promise<string>;

/** A picture of a view in a temporary file. `name` includes the extension. */
export type Snapshot = (
  view: Subject,
  options: { format: Format; name: string },
) => Promise<string>;
