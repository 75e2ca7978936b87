// Gives a printed number its country. The full numbering plans are used, because the small ones
// that the app carries would accept most tax numbers and postcodes too.
import { normalisePhone, phoneDigits } from '@cardhaul/domain';
import { parsePhoneNumberFromString as parseNumber } from 'libphonenumber-js/max';

const isInUse = (number: string | null): number is string =>
  number !== null && parseNumber(number)?.isValid() === true;

export const isMobileNumber = (number: string) => parseNumber(number)?.getType() === 'MOBILE';

/** Too short to hold an area code, and without the 0 that would begin one. */
const looksLocal = (number: string) => /^[1-9]/.test(number) && phoneDigits(number).length <= 9;

const hasCountryPrefix = (number: string) => /^[( ]*(?:\+|00)/.test(number);

const asInternational = (number: string) =>
  normalisePhone(`+${phoneDigits(number.replace('(0)', '')).replace(/^00/, '')}`);

function asNational(number: string, region: string): string | null {
  const placed = normalisePhone(phoneDigits(number), region);
  const lacksAreaCode =
    placed && looksLocal(number) && /^\(?0/.test(parseNumber(placed)?.formatNational() ?? '');
  return lacksAreaCode ? null : placed;
}

/** The stored form: by its prefix, else in the likeliest region, else by a code without a plus. */
export function placeNumber(number: string, regions: string[]): string | undefined {
  if (hasCountryPrefix(number)) return [asInternational(number)].find(isInUse);

  const readings = regions.map((region) => asNational(number, region));
  const startsWithCode = /^\(?[1-9]\d{0,2}\D/.test(number) && phoneDigits(number).length > 10;
  return [...readings, startsWithCode ? asInternational(number) : null].find(isInUse);
}

/** A local number shares the area code of one printed before it. */
export function withAreaCodeOf(earlier: string[], number: string): string | undefined {
  if (!looksLocal(number)) return undefined;
  return earlier
    .filter((other) => !isMobileNumber(other))
    .map((other) => {
      const [country, area] = parseNumber(other)?.formatInternational().split(' ') ?? [];
      return `${country}${area}${phoneDigits(number)}`;
    })
    .find(isInUse);
}

const MISREADINGS: Record<string, [slip: RegExp, mended: string]> = {
  rangeOfLines: [/(?<=\d{4}) ?-\d\d?$/, ''],
  zeroForPlus: [/^0(?=(?:\D*\d){12})/, ''],
  fourForPlus: [/^4(?=\d\d\D(?:\D*\d){9})/, '+'],
  iconAsDigit: [/^\d (?=(?:\D*\d){10})/, ''],
};

/** A guess at a number that is in use nowhere as it stands. */
export function placeMisreadNumber(number: string, regions: string[]): string | undefined {
  return Object.values(MISREADINGS)
    .filter(([slip]) => slip.test(number))
    .map(([slip, mended]) => placeNumber(number.replace(slip, mended), regions))
    .find(Boolean);
}

/** Old, new and private numbers are in no plan, but one of full length can still be stored. */
export function placeUnlistedNumber(number: string, [region]: string[]): string | undefined {
  if (hasCountryPrefix(number)) return asInternational(number) ?? undefined;
  return (region && !looksLocal(number) && asNational(number, region)) || undefined;
}
