import { aroundTheName } from './badge';
import type { Card } from './card';
import { companyCandidates } from './company';
import { isConvincing, likeliest, type Candidate } from './evidence';
import { hasJobWord } from './kinds';
import { nameCandidates } from './name';
import { transcriptionOf } from './names/joinedNames';
import { joinPhrases, sharesPrint, without, type Phrase } from './phrase';
import { titleCandidates } from './title';

const leaving = (card: Card, taken?: Phrase) => ({
  ...card,
  phrases: without(card.phrases, taken),
});

/** The chosen name together with its transcription, since a title may stand by either. */
function printOfName(names: Candidate[], { phrases }: Card): Phrase | undefined {
  const name = likeliest(names)?.phrase;
  const transcription = name && transcriptionOf(name, without(phrases, name));
  return transcription ? { ...joinPhrases(name, transcription), text: name.text } : name;
}

/**
 * Weighs the print for name, title and company, each choosing from what the one before left. A
 * title without a known job word is told only by its place, so the company chooses before it.
 */
export function identityCandidates(card: Card) {
  const names = nameCandidates(card, likeliest(companyCandidates(card))?.phrase);
  const name = printOfName(names, card);
  const phrases = name ? aroundTheName(card.phrases, name, card.eventPrint) : card.phrases;
  const unnamed = leaving({ ...card, phrases }, name);

  const titles = titleCandidates(unnamed, name);
  const knownTitle = likeliest(titles.filter(({ phrase }) => hasJobWord(phrase)))?.phrase;
  const otherNames = names.filter(isConvincing).map(({ phrase }) => phrase);
  const companies = companyCandidates(leaving(unnamed, knownTitle), {
    name,
    title: knownTitle,
    otherNames,
  });
  const company = likeliest(companies)?.phrase;
  return {
    names,
    companies,
    titles: titles.filter(({ phrase }) => !company || !sharesPrint(phrase, company)),
  };
}
