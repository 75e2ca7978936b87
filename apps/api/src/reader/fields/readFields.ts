import { withBadgeCode, type ReadFields, type Reading } from '@cardhaul/domain';
import type { TextLine } from '../textLine';
import { addressCandidates, addressText } from './address';
import { aboutTheWearer, looksLikeBadge } from './badge';
import { toCard } from './card';
import { toCardLines, type Candidates } from './cardLines';
import { readContactDetails } from './details/contactDetails';
import { confidenceIn, likeliest } from './evidence';
import { identityCandidates } from './identity';
import { isSmallPrint } from './kinds';
import { splitMixedLine } from './mixedLines';
import { without } from './phrase';
import { toPhrases } from './tidy';
import { fieldText, savableFields } from './values';

type Hints = {
  /** The device's region, for phone numbers that nothing on the card places. */
  region?: string;
  /** The text of a QR code on the card. */
  code?: string | null;
};

function chooseFields({ names, titles, companies, addresses }: Candidates): Partial<ReadFields> {
  const name = likeliest(names);
  const [title, company, address] = [titles, companies, addresses].map(likeliest);
  return {
    first_name: name && { value: name.name.first, confidence: confidenceIn(name) },
    last_name: name && { value: name.name.last, confidence: confidenceIn(name) },
    job_title: title && { value: fieldText(title.phrase.text), confidence: confidenceIn(title) },
    company: company && {
      value: fieldText(company.phrase.text),
      confidence: confidenceIn(company),
    },
    address: address && {
      value: fieldText(addressText(address.phrase)),
      confidence: confidenceIn(address),
    },
  };
}

/** Reads the lines of a card's front, and of its back if there is one, as one contact. */
export function readFields(sides: TextLine[][], { region, code }: Hints = {}): Reading {
  const { details, rest } = readContactDetails(sides.flatMap(toPhrases), region);
  const isBadge = looksLikeBadge(rest, details);
  const phrases = (isBadge ? aboutTheWearer(rest) : rest)
    .flatMap(splitMixedLine)
    .filter((phrase) => !isSmallPrint(phrase));

  const addresses = isBadge ? [] : addressCandidates(phrases);
  const unaddressed = addresses
    .filter(({ likelihood }) => likelihood > 0.6)
    .reduce((left, { phrase }) => without(left, phrase), phrases);
  const candidates = { addresses, ...identityCandidates(toCard(unaddressed, details, isBadge)) };

  const fields = savableFields({ ...chooseFields(candidates), ...details });
  return {
    fields: code ? withBadgeCode(fields, code, region) : fields,
    lines: toCardLines(rest, candidates, details),
    source: isBadge ? 'badge' : 'card',
    code: code ?? null,
  };
}
