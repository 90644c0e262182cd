import type { MediaKind } from '@park-guide/core';

export interface PickedFile {
  kind: MediaKind;
  name: string;
  /** Unset where the picker cannot tell; the server checks both anyway. */
  bytes?: number;
  durationSec?: number;
  /** What `FormData` takes to send the file without JavaScript reading it. */
  part: Blob | { uri: string; name: string; type: string };
}

/** Gives none when the editor cancels. */
export type PickFiles = (
  kind: MediaKind,
  options: { several: boolean },
) => Promise<PickedFile[]>;
