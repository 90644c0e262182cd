import type { SeenCode, Size } from '@park-guide/core';

interface Point {
  x: number;
  y: number;
}

const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** A code's centre and side, whatever its tilt or the order of its corners. */
export function codeAt(value: string, corners: readonly Point[]): SeenCode {
  const x = mean(corners.map(corner => corner.x));
  const y = mean(corners.map(corner => corner.y));
  const reach = mean(corners.map(c => Math.hypot(c.x - x, c.y - y)));
  return { value, x, y, size: reach * Math.SQRT2 };
}

/** From the pixels of an upright frame to a view that the frame is cropped to fill. */
export function codeInView(code: SeenCode, frame: Size, view: Size): SeenCode {
  const scale = Math.max(view.width / frame.width, view.height / frame.height);
  return {
    value: code.value,
    x: view.width / 2 + (code.x - frame.width / 2) * scale,
    y: view.height / 2 + (code.y - frame.height / 2) * scale,
    size: code.size * scale,
  };
}
