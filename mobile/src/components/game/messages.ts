/** A marker's centre and side, in dp from the scene's top left. */
export interface Anchor {
  x: number;
  y: number;
  size: number;
}

export type ToScene =
  | { type: 'piece'; base64: string }
  | { type: 'load'; animated: boolean }
  | { type: 'anchor'; anchor: Anchor | null };

export type FromScene = 'loaded' | 'failed';
