import type { TextLine } from '../textLine';
import { readContactDetails } from './details/contactDetails';
import { toPhrases } from './tidy';

/** Where a card may be from, best evidence first and the device's region last. */
export const regionsOfCard = (lines: TextLine[], deviceRegion?: string): string[] =>
  readContactDetails(toPhrases(lines, 0), deviceRegion).regions;
