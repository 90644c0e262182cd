export type Pen = CanvasRenderingContext2D;

/** The panorama's own units: the horizon is y = 0, and a full turn is `width`. */
export const PANORAMA = { width: 2340, top: -420, bottom: 440 };

export function addStops(gradient: CanvasGradient, colours: string[]) {
  colours.forEach((colour, index) =>
    gradient.addColorStop(index / (colours.length - 1), colour),
  );
  return gradient;
}

export const fade = (pen: Pen, top: number, foot: number, colours: string[]) =>
  addStops(pen.createLinearGradient(0, top, 0, foot), colours);

/** A rolling line between -1 and 1 that meets itself after a full turn. */
export function swell(x: number, phase: number): number {
  const turn = (x / PANORAMA.width) * 2 * Math.PI;
  return (
    0.65 * Math.sin(4 * turn + phase) + 0.35 * Math.sin(9 * turn + 2 * phase)
  );
}

/** Shapes, and dice that fall the same way for the same seed. */
export function createBrush(pen: Pen, seed: number) {
  let state = seed * 7919;
  const between = (least: number, most: number) => {
    state = (state * 48271) % 2147483647;
    return least + (state / 2147483647) * (most - least);
  };
  const shape = (fill: string | CanvasGradient, outline: string) => {
    pen.fillStyle = fill;
    pen.fill(new Path2D(outline));
  };
  return {
    pen,
    between,
    shape,
    oneOf: (colours: string[]) =>
      colours[Math.floor(between(0, colours.length))],
    oval(fill: string, x: number, y: number, across: number, up = across) {
      pen.fillStyle = fill;
      pen.beginPath();
      pen.ellipse(x, y, across, up, 0, 0, 2 * Math.PI);
      pen.fill();
    },
    /** Fills between a line all the way round and the level `to`. */
    band(fill: string, edge: (x: number) => number, to: number) {
      let outline = `M0 ${to}`;
      for (let x = 0; x <= PANORAMA.width; x += 6) {
        outline += `L${x} ${edge(x)}`;
      }
      shape(fill, `${outline}V${to}Z`);
    },
    /** Spreads things round the turn, drawing those near the seam on both sides of it. */
    scatter(count: number, draw: (x: number) => void) {
      const { width } = PANORAMA;
      for (let index = 0; index < count; index++) {
        const x = ((index + between(0, 1)) / count) * width;
        const dice = state;
        for (const at of [x, x < width / 2 ? x + width : x - width]) {
          state = dice;
          pen.save();
          pen.translate(at, 0);
          draw(x);
          pen.restore();
        }
      }
    },
    place(y: number, scale: number) {
      pen.translate(0, y);
      pen.scale(scale, scale);
    },
  };
}

export type Brush = ReturnType<typeof createBrush>;
