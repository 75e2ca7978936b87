// A visitor's phone, as a program, since Jest can run neither the decoder nor Chromium itself.
// It decodes the QR code in the SVG on its input, opens any link, and prints what it saw as JSON.
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { launchChromium } from './chromium';

async function decode(svg) {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const [code] = await readBarcodes(
    await sharp(svg).flatten({ background: 'white' }).png().toBuffer(),
  );
  return code.text;
}

async function download(page, linkName) {
  const started = page.waitForEvent('download');
  await page.getByRole('link', { name: linkName }).click();
  const file = await started;
  const bytes = readFileSync(await file.path());
  return {
    name: file.suggestedFilename(),
    size: bytes.length,
    start: bytes.toString('utf8', 0, 1000),
  };
}

async function visit(url, linkName) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false });
    await page.goto(url);
    return {
      text: await page.innerText('main'),
      file: linkName && (await download(page, linkName)),
    };
  } finally {
    await browser.close();
  }
}

async function main() {
  const code = await decode(await buffer(process.stdin));
  const seen = code.startsWith('http') ? await visit(code, process.argv[2]) : {};
  console.log(JSON.stringify({ code, ...seen }));
}

main();
