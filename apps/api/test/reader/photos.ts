import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const DESK = '#8a7a68';

export const svg = (content, width = 1600, height = 1200) =>
  Buffer.from(
    `<svg width="${width}" height="${height}" font-family="'Liberation Sans', Arial, sans-serif" font-size="36">
      <rect width="100%" height="100%" fill="#fff"/>${content}
    </svg>`,
  );

/** A card as a phone sees it: on a desk or on `behind`, `degrees` clockwise. */
export async function photograph(
  card,
  { degrees = 3, cardWidth = 1150, width = 1600, height = 1200, behind = '' } = {},
) {
  const sized = await sharp(card).resize(cardWidth).toBuffer();
  const input = await sharp(sized)
    .rotate(degrees, { background: '#0000' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const desk = svg(`<rect width="100%" height="100%" fill="${DESK}"/>${behind}`, width, height);
  return sharp(desk).composite([{ input }]).jpeg({ quality: 80 }).toBuffer();
}

export async function withQrCode(card, text) {
  const wasm = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  const { image } = await writeBarcode(text, { format: 'QRCode', scale: 6 });
  const input = Buffer.from(await image.arrayBuffer());
  return sharp(card)
    .composite([{ input, left: 850, top: 480 }])
    .toBuffer();
}
