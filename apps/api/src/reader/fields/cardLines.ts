import { formatPhone, shortWebsite, type CardLine, type ReadFieldName } from '@cardhaul/domain';
import { addressText } from './address';
import type { ContactDetails } from './details/contactDetails';
import type { Candidate } from './evidence';
import type { NameCandidate } from './name';
import { trimPhrase, type Phrase } from './phrase';
import { fieldText, rounded } from './values';

export type Candidates = {
  names: NameCandidate[];
  titles: Candidate[];
  companies: Candidate[];
  addresses: Candidate[];
};

type Offer = [field: ReadFieldName, text: string, likelihood: number];

/** Less likely readings are still offered as plain lines, but for no field in particular. */
const WORTH_RANKING = 0.05;

function offersOf({ names, titles, companies, addresses }: Candidates, details: ContactDetails) {
  return [
    ...names.map(({ name, likelihood }): Offer => ['first_name', name.first, likelihood]),
    ...names.map(({ name, likelihood }): Offer => [
      'last_name',
      name.last || name.first,
      likelihood,
    ]),
    ...titles.map(({ phrase, likelihood }): Offer => ['job_title', phrase.text, likelihood]),
    ...companies.map(({ phrase, likelihood }): Offer => ['company', phrase.text, likelihood]),
    ...addresses.map(({ phrase, likelihood }): Offer => [
      'address',
      addressText(phrase),
      likelihood,
    ]),
    ...details.emails.map(({ value }): Offer => ['emails', value, 1]),
    ...details.phones.map(({ value }): Offer => ['phones', formatPhone(value), 1]),
    ...details.websites.map(({ value }): Offer => ['websites', shortWebsite(value), 1]),
  ].filter(([, , likelihood]) => likelihood >= WORTH_RANKING);
}

/** All that the card says, as texts fit to drop into a field, for Review to offer. */
export function toCardLines(
  phrases: Phrase[],
  candidates: Candidates,
  details: ContactDetails,
): CardLine[] {
  const lines = new Map<string, CardLine['likelihood']>(
    phrases.map((phrase) => [fieldText(trimPhrase(phrase).text), {}]),
  );
  for (const [field, printed, likelihood] of offersOf(candidates, details)) {
    const text = fieldText(printed);
    const known = lines.get(text);
    lines.set(text, { ...known, [field]: Math.max(known?.[field] ?? 0, rounded(likelihood)) });
  }
  lines.delete('');
  return [...lines].map(([text, likelihood]) => ({ text, likelihood }));
}
