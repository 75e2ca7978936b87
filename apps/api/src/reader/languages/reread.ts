import type { Line } from '../image/line';
import type { Tesseract } from '../image/tesseract';
import { guessScript, mayBeEastAsian, rereadEastAsian, scriptOf } from './eastAsian';
import { languageOf } from './languages';
import { rereadLatin } from './latin';

/** The regions that the card points to, best first, and that of the phone. */
type Origin = { cardRegions: string[]; deviceRegion?: string };

/** Fills in what the recogniser lacks: accents, kana, hangul and Traditional characters. */
export function reread(lines: Line[], { cardRegions, deviceRegion }: Origin, tesseract: Tesseract) {
  const language = languageOf(cardRegions[0] ?? deviceRegion);
  const script =
    cardRegions.length > 0
      ? cardRegions.map((region) => scriptOf(region)).find(Boolean)
      : (guessScript(lines, tesseract) ?? scriptOf(deviceRegion));

  return lines.map((line) =>
    script && mayBeEastAsian(line)
      ? rereadEastAsian(line, script, tesseract)
      : rereadLatin(line, language, tesseract),
  );
}
