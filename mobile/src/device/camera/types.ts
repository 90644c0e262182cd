import type { Size, SeenCode } from '@park-guide/core';
import type { Ref } from 'react';

export interface CameraHandle {
  /** Resolves to the URI of a JPEG. */
  takePhoto(): Promise<string>;
}

export interface CameraProps {
  /** Null while the camera is not running. */
  ref?: Ref<CameraHandle>;
  /**
   * Called when the picture starts, then for each frame read. iOS reports no
   * frames without a code, so tell that a code has gone by a timeout.
   */
  onCodes?(codes: SeenCode[]): void;
  onError?(error: Error): void;
}

export interface ViewfinderProps extends CameraProps {
  view: Size;
}
