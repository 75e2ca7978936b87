import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import createCore, { type Engine } from 'tesseract.js-core/tesseract-core-simd-lstm';
import type { Glyph } from './glyph';
import type { Ink } from './ink';
import { STRIP_HEIGHT } from './strip';

/** Each is a package under @tesseract.js-data. */
export type TesseractModel =
  'eng' | 'deu' | 'fra' | 'spa' | 'por' | 'pol' | 'jpn' | 'kor' | 'chi_tra';

/** Reads one line. It is slower than the recogniser, but knows letters that the recogniser lacks. */
export type Tesseract = (ink: Ink, model: TesseractModel) => Glyph[];

type Word = { symbols: { text: string; confidence: number; bbox: { x0: number; x1: number } }[] };
type Page = { blocks: { paragraphs: { lines: { words: Word[] }[] }[] }[] };

const PADDING = 12;
const NEURAL_ENGINE = 1;
const SINGLE_LINE = 7;
const SETTINGS = [
  `tessedit_pageseg_mode ${SINGLE_LINE}`,
  'tessedit_do_invert 0',
  'user_defined_dpi 300',
];

export async function loadTesseract(): Promise<Tesseract> {
  const core = await createCore({ print() {}, printErr() {} });
  core.FS.writeFile('/settings', SETTINGS.join('\n'));
  const engines = new Map<TesseractModel, Engine>();

  function startEngine(model: TesseractModel): Engine {
    const file = require.resolve(
      `@tesseract.js-data/${model}/4.0.0_best_int/${model}.traineddata.gz`,
    );
    core.FS.writeFile(`/${model}.traineddata`, gunzipSync(readFileSync(file)));
    const engine = new core.TessBaseAPI();
    if (engine.Init(null, model, NEURAL_ENGINE, '/settings') !== 0) {
      throw new Error(`Tesseract could not load ${file}`);
    }
    engines.set(model, engine);
    return engine;
  }

  return (ink, model) => {
    const engine = engines.get(model) ?? startEngine(model);
    core.FS.writeFile('/input', toGreymap(ink));
    engine.SetImageFile(1, 0);
    engine.Recognize(null);
    return glyphsOf(JSON.parse(engine.GetJSONText()) as Page);
  };
}

/** The ink as a black-on-white PGM file, without what reaches in from the lines above and below. */
function toGreymap({ amounts, width, rows }: Ink): Buffer {
  const paddedWidth = width + 2 * PADDING;
  const greys = Buffer.alloc(paddedWidth * STRIP_HEIGHT, 255);
  for (let y = Math.max(0, rows.start - 11); y < Math.min(STRIP_HEIGHT, rows.end + 5); y += 1) {
    const row = amounts.subarray(y * width, (y + 1) * width).map((amount) => 255 * (1 - amount));
    greys.set(row, y * paddedWidth + PADDING);
  }
  return Buffer.concat([Buffer.from(`P5 ${paddedWidth} ${STRIP_HEIGHT} 255\n`), greys]);
}

function glyphsOf({ blocks }: Page): Glyph[] {
  const lines = blocks.flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
  return lines
    .flatMap(({ words }) => words)
    .flatMap(({ symbols }) =>
      symbols.map(({ text, confidence, bbox }, index) => ({
        character: text,
        // Its confidence is on a logarithmic scale, where 99 is sure and 94 is a toss-up.
        score: Math.min(1, Math.exp((confidence - 99.2) / 8)),
        at: (bbox.x0 + bbox.x1) / 2,
        afterSpace: index === 0,
      })),
    );
}
