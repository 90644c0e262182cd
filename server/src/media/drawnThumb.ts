import sharp from 'sharp';
import { THUMB_SIZE } from './image';
import { saveAs } from './prepared';

const SYMBOLS = {
  video: '<path d="M74 34v22l18-11z" fill="#04222B"/>',
  model:
    '<path d="M80 31l12 7v14l-12 7-12-7V38zM68 38l12 7 12-7M80 45v14" fill="none"/>',
};

function draw(symbol: string) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 90" width="${THUMB_SIZE}">
      <path d="M0 0h160v90H0z" fill="#0B3C49"/>
      <path d="M0 58q40-14 80 0t80 0v32H0z" fill="#00707A"/>
      <path d="M0 72q40 12 80 0t80 0v18H0z" fill="#008B8B"/>
      <circle cx="80" cy="45" r="23" fill="#40E0D0"/>
      <g stroke="#04222B" stroke-width="2.5" stroke-linejoin="round">${symbol}</g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

const THUMBS = { video: draw(SYMBOLS.video), model: draw(SYMBOLS.model) };

/** The server decodes no video and renders no model, so each kind has one symbol. */
export const drawThumb = async (kind: keyof typeof THUMBS, dir: string) =>
  saveAs(dir, 'jpg', await THUMBS[kind]);
