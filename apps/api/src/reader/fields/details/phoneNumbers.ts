// Finds the stretches of a line that are written like phone numbers.
import { phoneDigits } from '@cardhaul/domain';
import type { Stretch } from '../phrase';
import { EXTENSION_WORDS } from '../words/labels';

export type PrintedNumber = Stretch & { number: string; extension?: string };

const FEWEST_DIGITS = 7;
const MOST_NATIONAL_DIGITS = 13;

const DIGIT_RUN = /(?:\(? ?\+ ?\(?|\()?\d(?:[ ()./~·-]{0,3}\d){5,}/g;
const EXTENSION = /^[ ,(-]*(#|\p{L}+)[ .:]*(\d{1,5})\b(?![ .-]\d{3})\)?/u;

const TIMES = /\b[0-2]?\d[.:][0-5][05] ?[-~] ?[0-2]?\d[.:][0-5][05]\b|^[01]\d[03]0-[0-2]\d[03]0$/;
const DATE =
  /^(?:[0-3]?\d[./-]){2}(?:19|20)\d\d\b|^(?:19|20)\d\d(?:[./-][0-3]?\d){2}\b(?![ .-]?\d)/;
const YEARS = /^(?:19|20)\d\d ?[-/] ?(?:19|20)\d\d$/;

/** Chinese traders print their UnionPay card. */
const BANK_CARD = /^62\d\d(?: ?\d{4}){3}/;

const nationalDigits = (number: string) =>
  phoneDigits(number.replace(/^\(? ?(?:\+|00) ?\d{1,3}\b/, '').replace('(0)', ''));

const isLongEnough = (number: string) => nationalDigits(number).length >= FEWEST_DIGITS;

/** Where a run that holds two numbers divides: at a slash, or at the gap nearest its middle. */
function dividerIn(run: string): RegExpExecArray | undefined {
  const isOnlyEndings = /^\d{1,3}(?: ?\/ ?\d{1,3})+$/.test(run) && !isLongEnough(run);
  const gaps = [...run.matchAll(/ ?[/~·] ?| - | |(?<=\d)(?=\()/g)].filter(
    ({ index }) => isOnlyEndings || isLongEnough(run.slice(0, index)),
  );
  const slash = gaps.find(([gap]) => /[/~·]/.test(gap));
  if (slash ?? nationalDigits(run).length <= MOST_NATIONAL_DIGITS) return slash;

  const imbalance = ({ index }: RegExpExecArray) =>
    Math.abs(nationalDigits(run.slice(0, index)).length - phoneDigits(run.slice(index)).length - 1);
  return gaps
    .filter(({ index }) => isLongEnough(run.slice(index)))
    .sort((first, second) => imbalance(first) - imbalance(second))[0];
}

function divideRun(run: string, start: number): PrintedNumber[] {
  const divider = dividerIn(run);
  if (!divider) return [{ number: run, start, end: start + run.length }];
  const restAt = divider.index + divider[0].length;
  return [
    ...divideRun(run.slice(0, divider.index), start),
    ...divideRun(run.slice(restAt), start + restAt),
  ];
}

/** "020 7946 0101 / 02" is two numbers: the second prints only the digits that differ. */
function withSharedPrefix(printed: PrintedNumber, first: PrintedNumber): PrintedNumber {
  if (printed === first || isLongEnough(printed.number)) return printed;
  const differing = new RegExp(`(?:\\d\\D*){${phoneDigits(printed.number).length}}$`);
  return { ...printed, number: first.number.replace(differing, printed.number) };
}

function withExtension(printed: PrintedNumber, text: string): PrintedNumber {
  const [found = '', word = '', extension] = EXTENSION.exec(text.slice(printed.end)) ?? [];
  const isExtension = word === '#' || EXTENSION_WORDS.has(word);
  return isExtension ? { ...printed, extension, end: printed.end + found.length } : printed;
}

export function findPrintedNumbers(text: string): PrintedNumber[] {
  return [...text.matchAll(DIGIT_RUN)]
    .filter(([run]) => ![TIMES, DATE, YEARS, BANK_CARD].some((pattern) => pattern.test(run)))
    .flatMap(({ 0: run, index }) =>
      divideRun(run, index).map((printed, _, [first = printed]) =>
        withSharedPrefix(printed, first),
      ),
    )
    .filter(({ number }) => isLongEnough(number) && nationalDigits(number).length <= 15)
    .map((printed) => withExtension(printed, text));
}
