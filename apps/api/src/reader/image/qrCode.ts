import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { toGreymap, toSharp, type Picture } from './photo';

// Unless it is handed its own code, the library fetches it from a CDN.
const wasm = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** The text of each QR code in the photo. */
export async function readQrCodes(photo: Picture): Promise<string[]> {
  const greys = await toSharp(photo).extractChannel('green').raw().toBuffer();
  const codes = await readBarcodes(toGreymap(greys, photo.width), { formats: ['QRCodeModel2'] });
  return codes.map((code) => code.text);
}
