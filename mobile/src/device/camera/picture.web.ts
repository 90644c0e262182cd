import type { CSSProperties } from 'react';
import type { ViewfinderProps } from './types';

export type Picture = HTMLVideoElement | HTMLCanvasElement;

export interface PictureProps extends Pick<
  ViewfinderProps,
  'view' | 'onError'
> {
  onReady(picture: Picture): void;
}

export const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export async function toJpegUri(picture: Picture): Promise<string> {
  const frame = await createImageBitmap(picture);
  const canvas = document.createElement('canvas');
  canvas.width = frame.width;
  canvas.height = frame.height;
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(frame);
  return canvas.toDataURL('image/jpeg', 0.92);
}
