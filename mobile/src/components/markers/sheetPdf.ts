// Hermes has both, though React Native declares neither.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

const PT_PER_MM = 72 / 25.4;

// In millimetres. The block of four also fits US Letter.
const PAGE = { width: 210, height: 297 };
export const PRINTED = { width: 90, height: 120 };
const GAP = 8;
export const PER_PAGE = 4;

/** A JPEG's size is in its start-of-frame segment. */
function sizeOf(jpeg: string) {
  const word = (at: number) =>
    jpeg.charCodeAt(at) * 256 + jpeg.charCodeAt(at + 1);
  for (let at = 2; at < jpeg.length; at += 2 + word(at + 2)) {
    if (word(at) >= 0xffc0 && word(at) <= 0xffc2) {
      return `/Width ${word(at + 7)} /Height ${word(at + 5)}`;
    }
  }
  throw new Error('A marker could not be drawn.');
}

const stream = (entries: string, bytes: string) =>
  `<< ${entries} /Length ${bytes.length} >>\nstream\n${bytes}\nendstream`;

/** Draws one of a page's pictures, with a hairline to cut along. */
function place(slot: number) {
  const { width, height } = PRINTED;
  const x = PAGE.width / 2 + (slot % 2 ? GAP / 2 : -GAP / 2 - width);
  const y = PAGE.height / 2 + (slot < 2 ? GAP / 2 : -GAP / 2 - height);
  return `q ${width} 0 0 ${height} ${x} ${y} cm /M${slot} Do Q ${x} ${y} ${width} ${height} re S`;
}

/**
 * A PDF of A4 pages with four JPEGs on each; base64 in and out. Inside, a string
 * holds one byte a character, so its length is an offset in the file.
 */
export function sheetPdf(jpegs: readonly string[]): string {
  const objects = ['<< /Type /Catalog /Pages 2 0 R >>', ''];
  const add = (body: string) => `${objects.push(body)} 0 R`;
  const scale = PT_PER_MM.toFixed(5);
  const pages: string[] = [];

  for (let first = 0; first < jpegs.length; first += PER_PAGE) {
    const images = jpegs.slice(first, first + PER_PAGE).map((base64, slot) => {
      const jpeg = atob(base64);
      const entries = `/Type /XObject /Subtype /Image ${sizeOf(jpeg)} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`;
      return `/M${slot} ${add(stream(entries, jpeg))}`;
    });
    const drawing = [
      `${scale} 0 0 ${scale} 0 0 cm 0.7 G 0.1 w`,
      ...images.map((_, slot) => place(slot)),
    ];
    const contents = add(stream('', drawing.join('\n')));
    pages.push(
      add(
        `<< /Type /Page /Parent 2 0 R /Resources << /XObject << ${images.join(' ')} >> >> /Contents ${contents} >>`,
      ),
    );
  }
  const box = [0, 0, PAGE.width, PAGE.height].map(mm =>
    (mm * PT_PER_MM).toFixed(2),
  );
  objects[1] = `<< /Type /Pages /Kids [${pages.join(' ')}] /Count ${pages.length} /MediaBox [${box.join(' ')}] >>`;

  let file = '%PDF-1.4\n%\xff\xff\xff\xff\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((body, at) => {
    index += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${at + 1} 0 obj\n${body}\nendobj\n`;
  });
  return btoa(
    `${file}${index}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF\n`,
  );
}
