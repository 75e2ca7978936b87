import { phoneDigits } from '../phones';

// Fewer digits than this are too few to tell one subscriber from another.
const SUBSCRIBER_DIGITS = 7;

function partsOf(number: string) {
  const [line = '', extension = ''] = number.split(' ext. ');
  const digits = phoneDigits(line).replace(/^0+/, '');
  return { digits, extension, isInternational: line.startsWith('+') };
}

/** The last digits of a number, which stay the same however it is written. */
export const numberEnding = (number: string) => partsOf(number).digits.slice(-SUBSCRIBER_DIGITS);

export const hasExtension = (number: string) => partsOf(number).extension !== '';

/** Compares stored numbers. One kept as printed may lack the other's country and area codes. */
export function isSameNumber(firstNumber: string, secondNumber: string): boolean {
  const first = partsOf(firstNumber);
  const second = partsOf(secondNumber);
  if (first.extension && second.extension && first.extension !== second.extension) return false;
  if (first.digits === second.digits) return first.digits !== '';
  const [short, long] =
    first.digits.length < second.digits.length ? [first, second] : [second, first];
  return (
    !short.isInternational &&
    short.digits.length >= SUBSCRIBER_DIGITS &&
    long.digits.endsWith(short.digits)
  );
}
