// Slips of the recogniser that the neighbouring characters give away, mended in this order.
import { startsWithCapital } from './scripts';
import { isEnglishWord, isGivenName } from './words/dictionary';
import { CONTACT_LABELS } from './words/labels';
import { PLACES } from './words/places';
import { JOB_QUALIFIERS, JOB_WORDS } from './words/titles';

export type Correction = [slip: RegExp, mended: string | ((slip: string) => string)];

const SHORTEST_TITLE_WORD = 4;

/** "AreaManager" and "AREAMANAGER" have lost a space, but "Accountmanager" is good Dutch. */
function spaceTitle(word: string): string {
  for (let length = SHORTEST_TITLE_WORD; length <= word.length - SHORTEST_TITLE_WORD; length++) {
    const [start, rest] = [word.slice(0, length), word.slice(length)];
    if (!startsWithCapital(rest) || !isEnglishWord(start) || !JOB_QUALIFIERS.has(start)) continue;
    const spaced = spaceTitle(rest);
    if (JOB_WORDS.has(rest) || spaced !== rest) return `${start} ${spaced}`;
  }
  return word;
}

function withCapitalI(word: string): string {
  const name = `I${word.slice(1)}`;
  return isGivenName(name) || PLACES.has(name) ? name : word;
}

const closeMailbox = (start: string) =>
  CONTACT_LABELS.has(start) ? start : start.replace(',', '.').trim();

const MARKS: Record<string, Correction> = {
  trademarksAndControls: [/[®™℠\p{Cc}\p{Cf}]/gu, ''],
  curlyApostrophe: [/[’‘`´]/g, "'"],
  fullWidthForm: [
    /[\u3000\ufb00-\ufb06\uff01-\uff5e\u3200-\u3243]/g,
    (form) => form.normalize('NFKC'),
  ],
  iconAsHanCharacter: [/^\p{sc=Han} ?(?=[\p{sc=Latin}+][\p{sc=Latin}\p{ASCII}]{8,}$)/gu, ''],

  dashBetweenDigits: [/(?<=\d ?)[‐‑‒–—−ー一](?= ?\d)/g, '-'],
  bulletsInNumber: [
    /\b\d{3} ?[•|] ?\d{3} ?[•|] ?\d{4}\b/g,
    (number) => number.replace(/\D+/g, '-'),
  ],
};

const LOOK_ALIKES: Record<string, Correction> = {
  letterOAmongDigits: [/(?<=\d\d[.-]?)[Oo](?=[ .-]?\d\d)|(?<=\d ?|\()O(?=\d\d)/g, '0'],
  letterOInBritishPostcode: [/(?<=\b[A-Z]{1,2}\d\d? )O(?=[A-Z]{2}\b)/g, '0'],
  letterLAmongDigits: [/(?<=[ (+-]\d+)[lI](?=\d+[ )-])/g, '1'],
  zeroInWord: [/(?<=(?:^| )\p{Lu}\p{Ll}+)0(?=\p{Ll}+(?:[ ,]|$))/gu, 'o'],
  zeroInCapitals: [/(?<=(?:^| )\p{Lu}{2,})0(?=\p{Lu}+(?:[ ,]|$))/gu, 'O'],
  zeroForOffice: [/(?<=\d{4} ?)\(0\)(?! ?\d)/g, '(o)'],
  capitalIInWord: [/(?<=(?:^| )\p{Lu})I(?=\p{Ll}{2})|(?<=\p{Ll} )I(?='\p{L}{3})/gu, 'l'],
  capitalIEndingWord: [/(?<=(?:^| )[A-Z][a-z]+[aeiou])I(?= |$)/g, 'l'],
  letterLInCapitals: [/(?<=(?:^| )\p{Lu}{2,})l(?=\p{Lu}*(?:[ ,]|$))/gu, 'I'],
  letterLBeforeConsonant: [/(?<=^| )l(?=[mn]\p{Ll}+\.?(?: |$))/gu, 'I'],
  letterLStartingName: [/(?<=^|\. )l\p{Ll}{2,}(?= \p{Lu})/gu, withCapitalI],
  letterLAfterMc: [/(?<=\bMc)l(?=[lnv])/g, 'I'],
  oneAsInitialOfMailbox: [/(?<=^|[ :])1(?=\.[a-z-]{3,}@)/g, 'l'],
  romanNumeral: [/(?<=\p{Ll} )[Il]{2,3}$/gu, (numeral) => 'I'.repeat(numeral.length)],
  sharpS: [/(?<=\p{Ll})β|(?<=[Ss]tra)B(?=e\b)/gu, 'ß'],
};

const SPACES: Record<string, Correction> = {
  strayInMailbox: [/(?<=^|: ?)[a-z]{2,}(?:[.,]? |,)(?=[a-z][\w.-]* ?@)/g, closeMailbox],
  strayInWww: [/\bw ?w ?w ?\. ?/gi, 'www.'],
  strayInBrackets: [/(?<=\() | (?=\))/g, ''],
  strayInDomain: [/(?<=(?:\w@|www\.)[\w-]+) (?=[\w-]+\.[a-z]{2})(?!(?:com?|net|org)\.)/gi, ''],
  lostAfterComma: [
    /,(?=\p{L})(?!(?:com|net|org)\b)|(?<=[\p{L}.]),(?=\d)|,(?=\d{4}|\d\d?\D)/gu,
    ', ',
  ],
  lostBeforeWebsite: [
    /(?<=\.[a-z]{2,3}|\d{3})(?=www\.|https?:)|[.-](?=www\.)|(?<=^w)\.(?=\w+\.)/gi,
    ' ',
  ],
  lostAfterDomain: [
    /(?<=[a-z]\.(?:com|net|org))(?=[A-Z])|(?<=\.[a-z]{2,3})\.?(?=[A-Z][\w-]+ ?:)/g,
    ' ',
  ],
  lostBeforeEmail: [/(?<=\d{3}[ .-]\d{4})\.?(?=[a-z]{2}[\w.]*@)/g, ' '],
  betweenPostcodeAndPhone: [
    /(?<=\p{L}[ -]?[1-9]\d{2,5}) (?=\d{3}[.-]\d{3}[.-]\d{4}\b|\d{10}\b)/gu,
    ', ',
  ],
  betweenPhoneAndNumber: [/(?<=\d{3}[ ).-]+\d{3}[.-]\d{4}) (?=\d+ \p{Lu})/gu, ', '],
  lostInTitle: [/(?<![\w@.])[A-Z][A-Za-z]{8,}(?![\w@]|\.\w)/g, spaceTitle],
  doubled: [/\s{2,}/g, ' '],
};

export const CORRECTIONS = Object.values({ ...MARKS, ...LOOK_ALIKES, ...SPACES });
