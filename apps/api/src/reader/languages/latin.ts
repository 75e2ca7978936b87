import { meanScore, NOISE_BELOW, textOf } from '../image/glyph';
import type { Line } from '../image/line';
import { highest } from '../image/statistics';
import type { Tesseract, TesseractModel } from '../image/tesseract';
import { addAccents, doubtLostAccents, lostAccents, mayHideAccents, withMark } from './accents';
import { MODEL_LETTERS, type Language } from './languages';
import { isSpecial, mergeReadings } from './merge';

const WORD = /\p{sc=Latin}{3}/u;
const EMAIL_WEBSITE_OR_PHONE = /@|www\.|\w\.[a-z]{2,3}$|(?:\d\W{0,2}){9}/;

/** Gives a line of Latin print its accents. */
export function rereadLatin(
  line: Line,
  language: Language | undefined,
  tesseract: Tesseract,
): Line {
  const text = textOf(line.glyphs);
  const isProse = WORD.test(text) && !EMAIL_WEBSITE_OR_PHONE.test(text);
  if (!isProse || meanScore(line.glyphs) < NOISE_BELOW) return line;

  const { model, markedLetters } = language ?? {};
  const reread = model && mayHideAccents(line) ? readAgain(line, model, tesseract) : line;
  if (markedLetters !== undefined) return doubtLostAccents(addAccents(reread, markedLetters));
  return readForeignAccents(reread, tesseract);
}

function readAgain(line: Line, model: TesseractModel, tesseract: Tesseract): Line {
  return { ...line, glyphs: mergeReadings(line.glyphs, tesseract(line.ink, model)) };
}

/** Names travel. Each model whose letters would explain the marks that are left is given a try. */
function readForeignAccents(line: Line, tesseract: Tesseract): Line {
  const lost = lostAccents(line);
  if (lost.length === 0) return line;
  const readings = MODEL_LETTERS.filter(([, letters]) =>
    lost.every(([glyph, mark]) => withMark(glyph.character, mark, letters)),
  )
    .map(([model]) => readAgain(line, model, tesseract))
    .filter((reading) => lostAccents(reading).length < lost.length);
  const best = highest(readings, ({ glyphs }) => meanScore(glyphs.filter(isSpecial)));
  return doubtLostAccents(best ?? line);
}
