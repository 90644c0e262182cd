import type { Size } from '@park-guide/core';
import { create } from 'qrcode';
import { scenery } from '../../../styles/scenery';
import type { Pen } from './brush.web';

const CELL = 7;
const MARGIN = 4 * CELL;

/** A real QR code, so that the reader has to find it as it would a printed one. */
export function paintHeldMarker(
  pen: Pen,
  code: string,
  raised: number,
  view: Size,
) {
  const { modules } = create(code);
  const side = modules.size * CELL;
  pen.save();
  pen.translate(
    Math.round((view.width - side) / 2),
    Math.round((view.height - side) / 2 + view.height * (1 - raised) ** 3),
  );
  pen.fillStyle = scenery.reedHead;
  pen.fillRect(side / 2 - 8, side, 16, view.height);

  pen.save();
  pen.shadowColor = scenery.shadow;
  pen.shadowBlur = 40;
  pen.fillStyle = scenery.paper;
  pen.beginPath();
  pen.roundRect(-MARGIN, -MARGIN, side + 2 * MARGIN, side + 3 * MARGIN, 16);
  pen.fill();
  pen.restore();

  // The print comes into focus only at the top, or it would be read before it was seen.
  pen.filter = raised < 1 ? `blur(${2 * CELL}px)` : 'none';
  pen.fillStyle = scenery.ink;
  pen.beginPath();
  modules.data.forEach((dark, index) => {
    if (dark) {
      const [column, row] = [
        index % modules.size,
        Math.floor(index / modules.size),
      ];
      pen.rect(column * CELL, row * CELL, CELL, CELL);
    }
  });
  pen.fill();
  pen.font = 'bold 18px monospace';
  pen.textAlign = 'center';
  pen.fillText(code, side / 2, side + MARGIN + 10);
  pen.restore();
}
