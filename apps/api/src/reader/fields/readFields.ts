import { withBadgeCode, type ReadFields, type Reading } from '@cardhaul/domain';
import type { TextLine } from '../textLine';
import { addressCandidates, addressText } from './address';
import { findEventPrint, looksLikeBadge } from './badge';
import { spellingsIn } from './card';
import { toCardLines, type Candidates } from './cardLines';
import { crossCheck } from './crossCheck';
import { readContactDetails } from './details/contactDetails';
import { confidenceIn, isConvincing, likeliest } from './evidence';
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
  const printed = crossCheck(sides.flatMap(toPhrases));
  const { details, phoneLines, rest } = readContactDetails(printed, region);
  const isBadge = looksLikeBadge(rest, details);
  const eventPrint = isBadge ? findEventPrint(rest) : [];
  const phrases = rest
    .filter((phrase) => !eventPrint.includes(phrase))
    .flatMap(splitMixedLine)
    .filter((phrase) => !isSmallPrint(phrase));

  const addresses = isBadge ? [] : addressCandidates(phrases);
  const addressed = addresses.filter(isConvincing).map(({ phrase }) => phrase);
  const card = {
    phrases: addressed.reduce(without, phrases),
    addresses: addressed,
    isBadge,
    eventPrint,
    phoneLines,
    ...spellingsIn(details),
  };
  const candidates = { addresses, ...identityCandidates(card) };

  const fields = savableFields({ ...chooseFields(candidates), ...details });
  return {
    fields: code ? withBadgeCode(fields, code, region) : fields,
    lines: toCardLines(rest, candidates, details),
    source: isBadge ? 'badge' : 'card',
    code: code ?? null,
  };
}
