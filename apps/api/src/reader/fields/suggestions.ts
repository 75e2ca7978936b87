import {
  formatPhone,
  shortWebsite,
  type CardLine,
  type ReadFieldName,
  type ReadFields,
} from '@cardhaul/domain';
import { addressText } from './address';
import type { Card } from './card';
import { companyText } from './company';
import type { ContactDetails } from './details/contactDetails';
import { confidenceIn, likeliest, type Candidate } from './evidence';
import { identityCandidates } from './identity';
import { trimPhrase, type Phrase } from './phrase';
import { SINGLE_FIELDS, rounded, type SingleField } from './values';

/** A candidate, with its text as the field would hold it. */
type Suggestion = Candidate & { text: string };
type Suggestions = Record<SingleField, Suggestion[]>;

/** A less likely reading is still offered as a plain line, but for no field in particular. */
const WORTH_RANKING = 0.05;

/** With a space after each abbreviation, and no comma at the end or brackets around the whole. */
const fieldText = (text: string) =>
  text
    .replace(/(?<=\p{Ll}\.)(?=\p{Lu}\p{Ll})/gu, ' ')
    .replace(/[ ,&]+$/, '')
    .replace(/^[("“]([^()]*)[)"”]$/, '$1');

const suggest = <Item extends Candidate>(candidates: Item[], textOf: (candidate: Item) => string) =>
  candidates.map((candidate) => ({ ...candidate, text: fieldText(textOf(candidate)) }));

export function suggestionsFor(card: Card): Suggestions {
  const { names, titles, companies } = identityCandidates(card);
  return {
    first_name: suggest(names, ({ name }) => name.first),
    last_name: suggest(names, ({ name }) => name.last),
    job_title: suggest(titles, ({ phrase }) => phrase.text),
    company: suggest(companies, ({ phrase }) => companyText(phrase)),
    address: suggest(card.addresses, ({ phrase }) => addressText(phrase)),
  };
}

export function likeliestFields(suggestions: Suggestions): Pick<ReadFields, SingleField> {
  const fields: Pick<ReadFields, SingleField> = {};
  for (const field of SINGLE_FIELDS) {
    const best = likeliest(suggestions[field]);
    if (best)
      fields[field] = { value: best.text, confidence: confidenceIn(best, suggestions[field]) };
  }
  return fields;
}

/** All that the card says, as texts fit to drop into a field, for Review to offer. */
export function toCardLines(
  print: Phrase[],
  suggestions: Suggestions,
  details: ContactDetails,
): CardLine[] {
  const lines = new Map<string, CardLine['likelihood']>(
    print.map((phrase) => [fieldText(trimPhrase(phrase).text), {}]),
  );
  function rank(field: ReadFieldName, text: string, likelihood = 1) {
    const known = lines.get(text);
    if (likelihood > (known?.[field] ?? WORTH_RANKING))
      lines.set(text, { ...known, [field]: rounded(likelihood) });
  }

  for (const field of SINGLE_FIELDS) {
    for (const { text, likelihood } of suggestions[field]) rank(field, text, likelihood);
  }
  for (const { value } of details.emails) rank('emails', value);
  for (const { value } of details.phones) rank('phones', formatPhone(value));
  for (const { value } of details.websites) rank('websites', shortWebsite(value));
  lines.delete('');
  return [...lines].map(([text, likelihood]) => ({ text, likelihood }));
}
