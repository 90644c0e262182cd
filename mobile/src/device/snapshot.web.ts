import {
  IMAGE_TYPES,
  JPEG_QUALITY,
  type Capture,
  type KeepBriefly,
  type Snapshot,
} from './snapshot.types';

/** A desktop's own pixel density is too coarse to print. */
const SCALE = 3;

export const capture: Capture = async (view, format) => {
  const { default: html2canvas } = await import('html2canvas-pro');
  const canvas = await html2canvas(view.current as unknown as HTMLElement, {
    scale: SCALE,
    logging: false,
  });
  return canvas.toDataURL(IMAGE_TYPES[format], JPEG_QUALITY).split(',')[1];
};

export const keepBriefly: KeepBriefly = async (base64, { type }) =>
  `data:${type};base64,${base64}`;

export const snapshot: Snapshot = async (view, { format, name }) =>
  keepBriefly(await capture(view, format), { name, type: IMAGE_TYPES[format] });
