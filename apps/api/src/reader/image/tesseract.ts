import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import createCore, { type Engine } from 'tesseract.js-core/tesseract-core-simd-lstm';
import type { Glyph } from './glyph';
import type { Ink } from './ink';
import { toGreymap } from './photo';
import { STRIP_HEIGHT } from './strip';

/** Each is a package under @tesseract.js-data. */
export type TesseractModel = 'deu' | 'fra' | 'spa' | 'por' | 'pol' | 'jpn' | 'kor' | 'chi_tra';

/** Reads one line. It is slow, but knows letters that the recogniser lacks. */
export type Tesseract = (ink: Ink, model: TesseractModel) => Glyph[];

type Word = { symbols: { text: string; confidence: number; bbox: { x0: number; x1: number } }[] };
type TesseractLine = { text: string; words: Word[] };
type Page = { blocks: { paragraphs: { lines: TesseractLine[] }[] }[] };

const PADDING = 12;
/** Rows beyond the print that are kept, for accents and hooks. */
const ROOM = { above: 11, below: 5 };
const NEURAL_ENGINE = 1;
const SINGLE_LINE = 7;
const SETTINGS = [
  `tessedit_pageseg_mode ${SINGLE_LINE}`,
  'tessedit_do_invert 0',
  'preserve_interword_spaces 1',
  'user_defined_dpi 300',
];

/** Uses the engine without tesseract.js, which would need a thread for each language. */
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
    core.FS.writeFile('/input', drawInk(ink));
    engine.SetImageFile(1, 0);
    engine.Recognize(null);
    const { blocks } = JSON.parse(engine.GetJSONText()) as Page;
    return blocks
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap(({ lines }) => lines)
      .flatMap(glyphsOf);
  };
}

/** The ink in black on white, without what reaches in from the lines above and below. */
function drawInk({ amounts, width, rows }: Ink): Buffer {
  const paddedWidth = width + 2 * PADDING;
  const greys = Buffer.alloc(paddedWidth * STRIP_HEIGHT, 255);
  const bottom = Math.min(STRIP_HEIGHT, rows.end + ROOM.below);
  for (let y = Math.max(0, rows.start - ROOM.above); y < bottom; y += 1) {
    const row = amounts.subarray(y * width, (y + 1) * width).map((amount) => 255 * (1 - amount));
    greys.set(row, y * paddedWidth + PADDING);
  }
  return toGreymap(greys, paddedWidth);
}

function glyphsOf({ text, words }: TesseractLine): Glyph[] {
  // Tesseract makes a word of nearly every East Asian character. Only the text has the real spaces.
  const spaced = text.match(/ *\S/gu) ?? [];
  return words
    .flatMap(({ symbols }) => symbols)
    .map(({ text: character, confidence, bbox }, index) => ({
      character,
      // Its confidence is on a logarithmic scale, where 99 is sure and 94 is a toss-up.
      score: Math.min(1, Math.exp((confidence - 99.2) / 8)),
      at: (bbox.x0 + bbox.x1) / 2 - PADDING,
      afterSpace: spaced[index]?.startsWith(' ') ?? false,
    }));
}
