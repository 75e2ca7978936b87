import { likelihoodOf, type Candidate } from './evidence';
import { hasBusinessWord, hasJobWord, hasLegalForm, isPlace, isSlogan } from './kinds';
import { after, areAligned, below } from './layout';
import { parseName } from './names/parseName';
import { joinPhrases, sharesPrint, slicePhrase, trimPhrase, type Phrase } from './phrase';
import { hasDigit, hasEastAsian, shareScript } from './scripts';
import { splitWords } from './wordList';
import { ADDRESS_LABELS, PREMISES_WORDS, STREET_WORDS } from './words/addresses';
import { ENDORSEMENT_WORDS } from './words/companies';
import { IDENTIFIER_LABELS } from './words/labels';
import { COUNTRIES, PLACES } from './words/places';

const POSTCODES = [
  /(?:^|[ ,-])(?:\d{4,5}|\d{3} \d\d|\d\d-\d{3}|\d{4}-\d{3}|\d{4} ?[A-Z]{2}),? ?\p{Lu}\p{L}[\p{L} ]/u, // Before the town
  /\p{L}{2}[ .,:–-]*(?:\d{5,6}|\d{3} \d{3}|\d{5}-\d{3,4}|\d{3}-\d{4})(?![\d-])/u, // After it
  /\b[A-Z]{2,3},? \d{4}$/, // Australia
  /\b[A-Z]{1,2}\d[A-Z\d]? ?[\dO][A-Z]{2}\b/, // Britain
  /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/, // Canada
  /^[〒T]? ?\d{3}-\d{4}/, // Japan
];

const EAST_ASIAN_UNITS =
  /[都道府県省市区區县縣町村郡镇鎮乡鄉路街巷弄号號楼樓層层階栋棟室]|丁目|番地|[시도구군읍면동로길층호](?=[ ,\d]|$)/g;
const HOUSE_NUMBER =
  /^(?:#|No\.?:? ?)?\d[\dA-Za-z/-]*,? \p{L}|\p{L}[.,]? ?\d{1,4} ?[A-Za-z]?(?:[/-]\d+)?(?:,| ?-|$)/u;

const hasStreet = ({ text, words }: Phrase) =>
  STREET_WORDS.isIn(words) || /^(?:C\/|R\. )/.test(text);

function hasPostcode(phrase: Phrase): boolean {
  const afterHouseNumber = hasStreet(phrase) ? phrase.text.replace(/^\d+ /, '') : phrase.text;
  return POSTCODES.some((postcode) => postcode.test(afterHouseNumber));
}

function isWellKnownName(text: string): boolean {
  const name = parseName(text);
  return (
    name !== undefined && (name.isIntroduced || (name.hasKnownGivenName && name.hasKnownFamilyName))
  );
}

function withoutLabel(phrase: Phrase): Phrase {
  const label =
    /^[^:\d]+:|^(?:Address|Add\.|A\.? (?=\d)|地址|住所|주소)/i.exec(phrase.text)?.[0] ?? '';
  return ADDRESS_LABELS.ends(splitWords(label))
    ? trimPhrase(slicePhrase(phrase, label.length))
    : phrase;
}

function addressLikelihood(phrase: Phrase): number {
  const { text, words } = phrase;
  const eastAsianUnits = text.match(EAST_ASIAN_UNITS)?.length ?? 0;
  const isNumbered = hasDigit(text);
  return likelihoodOf(-3, {
    labelled: [withoutLabel(phrase) !== phrase, 3],
    street: [hasStreet(phrase), 2.3],
    premises: [PREMISES_WORDS.isIn(words), 1.7],
    postcode: [hasPostcode(phrase), 2.3],
    houseNumber: [HOUSE_NUMBER.test(text) || (isNumbered && STREET_WORDS.begins(words)), 1.7],
    namesPlace: [PLACES.isIn(words), 1.3],
    onlyAPlace: [isPlace(phrase), 1.5],
    commas: [text.includes(','), 1.2],
    eastAsianUnits: [eastAsianUnits >= (isNumbered ? 2 : 4), 5],
    legalForm: [hasLegalForm(phrase), isNumbered && hasStreet(phrase) ? -1 : -5],
    person: [!isNumbered && isWellKnownName(text), -3],
    businessWord: [!isNumbered && hasBusinessWord(phrase), text.includes(',') ? -1 : -2],
    jobWord: [!isNumbered && hasJobWord(phrase), -4],
    identifier: [IDENTIFIER_LABELS.isIn(words) || ENDORSEMENT_WORDS.isIn(words), -2],
    slogan: [isSlogan(phrase), -1.5],
    largePrint: [phrase.size > 1.35, -2],
  });
}

/** A line too weak to be an address alone still belongs to one that it adjoins. */
const COULD_BELONG = 0.17;

/** Addresses past this are equally likely, so that of several offices the first is chosen. */
const UNMISTAKABLE = 0.95;

/** A line that says nothing, such as a village's name, belongs if the address goes on under it. */
function liesWithin(address: Phrase, line: Phrase, lines: Phrase[]): boolean {
  const saysSomething = [hasBusinessWord, hasLegalForm, hasJobWord].some((has) => has(line));
  const isModest = line.words.length <= 4 && line.size < 1.15;
  return (
    !saysSomething && isModest && !hasPostcode(address) && below(line, lines, 1.5) !== undefined
  );
}

function lineUnder(address: Phrase, lines: Phrase[], phrases: Phrase[]): Phrase | undefined {
  const lower = below(address, phrases);
  if (!lower) return undefined;
  const isInColumn = areAligned(address, lower) || address.isRemnant || lower.isRemnant;
  return isInColumn && (lines.includes(lower) || liesWithin(address, lower, lines))
    ? lower
    : undefined;
}

function startsAnother(next: Phrase, last: Phrase, address: Phrase): boolean {
  const hasEnded =
    (hasStreet(address) && hasPostcode(last) && !hasEastAsian(last.text)) ||
    COUNTRIES.ends(last.words);
  const isItsTown = hasStreet(last) && !hasStreet(next) && hasPostcode(next);
  const listsBranches = [last, next].every((line) => line.isRemnant && hasStreet(line));
  const isLabelled = withoutLabel(next) !== next;
  return (
    (hasEnded && hasDigit(next.text) && !isItsTown) ||
    listsBranches ||
    isLabelled ||
    !shareScript(next.text, last.text)
  );
}

function withRestOfAddress(address: Phrase, lines: Phrase[], phrases: Phrase[]): Phrase {
  const last = address.parts.at(-1) ?? address;
  const next = after(last, lines, 2) ?? lineUnder(address, lines, phrases);
  if (!next || sharesPrint(next, address) || startsAnother(next, last, address)) return address;
  const separator = address.text.endsWith(',') || hasEastAsian(next.text) ? ' ' : ', ';
  return withRestOfAddress(joinPhrases(address, next, separator), lines, phrases);
}

/** Every block of lines that could be an address, each joined into one phrase. */
export function addressCandidates(phrases: Phrase[]): Candidate[] {
  const lines = phrases.filter((phrase) => addressLikelihood(phrase) > COULD_BELONG);
  const addresses: Phrase[] = [];
  for (const line of lines) {
    if (addresses.some((address) => sharesPrint(address, line))) continue;
    // A town above an address is the heading of that office.
    addresses.push(PLACES.covers(line.words) ? line : withRestOfAddress(line, lines, phrases));
  }
  return addresses.map((phrase) => ({
    phrase,
    likelihood: Math.min(addressLikelihood(phrase), UNMISTAKABLE),
  }));
}

export const addressText = (phrase: Phrase) =>
  withoutLabel(phrase).text.replace(/^[T7テ干] ?(?=\d{3}-\d{4} ?\p{sc=Han})/u, '〒');
