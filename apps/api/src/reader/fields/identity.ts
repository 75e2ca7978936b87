import type { Card } from './card';
import { companyCandidates } from './company';
import { likeliest } from './evidence';
import { hasJobWord } from './kinds';
import { nameCandidates } from './name';
import { without, type Phrase } from './phrase';
import { titleCandidates } from './title';

const leaving = (card: Card, taken?: Phrase) => ({
  ...card,
  phrases: without(card.phrases, taken),
});

/**
 * Weighs the print for name, title and company, each choosing from what the surer ones left. A
 * title without a known job word is told only by its place, so the company chooses before it.
 */
export function identityCandidates(card: Card) {
  const names = nameCandidates(card);
  const name = likeliest(names)?.phrase;
  const unnamed = leaving(card, name);

  const titles = titleCandidates(unnamed, name);
  const knownTitle = likeliest(titles.filter(({ phrase }) => hasJobWord(phrase)))?.phrase;
  const companies = companyCandidates(leaving(unnamed, knownTitle), name);
  if (knownTitle) return { names, titles, companies };

  const company = likeliest(companies)?.phrase;
  return { names, companies, titles: titleCandidates(leaving(unnamed, company), name) };
}
