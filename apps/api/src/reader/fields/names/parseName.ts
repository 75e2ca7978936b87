import { hasEastAsian } from '../scripts';
import { NAME_LABELS } from '../words/people';
import { parseEastAsianName } from './eastAsianName';
import { parseLatinName } from './latinName';
import type { PersonName } from './personName';

/** The text as a person's name, if it is written like one. */
export function parseName(text: string): PersonName | undefined {
  const [, label = '', labelled = ''] =
    /^([^:]+:|call |ask for |falar com ) ?(.+?)(?: on| at)?$/i.exec(text) ?? [];
  if (NAME_LABELS.has(label)) {
    const name = parseName(labelled);
    return name && { ...name, isIntroduced: true };
  }
  return hasEastAsian(text) ? parseEastAsianName(text) : parseLatinName(text);
}
