import { withBadgeCode, type Reading } from '@cardhaul/domain';
import type { TextLine } from '../textLine';
import { sortPrint } from './card';
import { crossCheck } from './crossCheck';
import { readContactDetails } from './details/contactDetails';
import { likeliestFields, suggestionsFor, toCardLines } from './suggestions';
import { toPhrases } from './tidy';
import { savableFields } from './values';

type Hints = {
  /** The device's region, for phone numbers that nothing on the card places. */
  region?: string;
  /** The text of a QR code on the card. */
  code?: string | null;
};

/** Reads the lines of a card's front, and of its back if there is one, as one contact. */
export function readFields(sides: TextLine[][], { region, code }: Hints = {}): Reading {
  const print = crossCheck(sides.flatMap(toPhrases));
  const { details, phoneLines, rest } = readContactDetails(print, region);
  const card = sortPrint(rest, details, phoneLines);
  const suggestions = suggestionsFor(card);
  const fields = savableFields({ ...likeliestFields(suggestions), ...details });
  return {
    fields: code ? withBadgeCode(fields, code, region) : fields,
    lines: toCardLines(rest, suggestions, details),
    source: card.isBadge ? 'badge' : 'card',
    code: code ?? null,
  };
}
