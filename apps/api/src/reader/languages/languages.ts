import type { TesseractModel } from '../image/tesseract';

/** A language that is written in Latin letters with accents. */
export type Language = {
  regions: string;
  /** The Tesseract model that knows its letters, or some of them. */
  model?: TesseractModel;
  /** Its letters that no model knows, commonest first. They are told by their marks alone. */
  markedLetters?: string;
};

const LANGUAGES: Record<string, Language> = {
  german: { regions: 'DE AT CH LI', model: 'deu' },
  french: { regions: 'FR BE LU MC MA DZ TN SN CI CM', model: 'fra' },
  spanish: { regions: 'ES MX AR CO CL PE VE EC GT CU BO DO HN PY SV NI CR PA UY PR', model: 'spa' },
  portuguese: { regions: 'PT BR AO MZ', model: 'por' },
  polish: { regions: 'PL', model: 'pol' },
  // The German model happens to know the dotless ı.
  turkish: { regions: 'TR AZ', model: 'deu', markedLetters: 'üşçğöİ' },
  italian: { regions: 'IT SM', markedLetters: 'àèòùìé' },
  swedishAndFinnish: { regions: 'SE FI', markedLetters: 'äöåéü' },
  danishAndNorwegian: { regions: 'DK NO', markedLetters: 'åéöäü' },
  czech: { regions: 'CZ', markedLetters: 'íáěéýřčšžůúňó' },
  slovak: { regions: 'SK', markedLetters: 'áíčýšžúéňôóä' },
  southSlavic: { regions: 'HR SI RS BA ME', markedLetters: 'čćšž' },
  hungarian: { regions: 'HU', markedLetters: 'áéóöíüú' },
  romanian: { regions: 'RO MD', markedLetters: 'ășțî' },
  // Its stacked marks cannot be told apart, so the letters under them are only flagged as doubtful.
  vietnamese: { regions: 'VN', markedLetters: '' },
};

/** The accented letters that each model knows. */
export const MODEL_LETTERS: [TesseractModel, string][] = [
  ['deu', 'äöü'],
  ['fra', 'éèàêôîâëïûù'],
  ['spa', 'áéíóúñ'],
  ['por', 'ãéáíóêõúôâ'],
  ['pol', 'żóśćńź'],
];

export function languageOf(region = ''): Language | undefined {
  return Object.values(LANGUAGES).find(({ regions }) => regions.split(' ').includes(region));
}
