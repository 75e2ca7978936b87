import type { Contact } from '@cardhaul/domain';
import type { IndexedContact } from './ContactIndex';
import { parseQuery, type SearchTerm } from './searchTerms';

type Test = (indexed: IndexedContact) => boolean;
type Result = { terms: SearchTerm[]; found: IndexedContact[] };

/** Finds contacts in the order given, but first those whose name or company matches. */
export function createSearch(contacts: IndexedContact[]) {
  const everyone: Result = { terms: [], found: contacts };
  const results = new Map<string, Result>();

  return (query: string): Contact[] => {
    const terms = parseQuery(query);
    // One more letter nearly always narrows a search, so it looks only through the last result.
    const shorter = results.get(query.slice(0, -1));
    const start = shorter?.terms.every((term) => isImpliedBy(terms, term)) ? shorter : everyone;
    const newTerms = terms.filter((term) => !isImpliedBy(start.terms, term));
    const found = start.found.filter(allOf(newTerms.map(termTest)));

    if (!shorter) results.clear();
    results.set(query, { terms, found });
    return namedFirst(found, terms);
  };
}

/** Whether every contact that matches `terms` is sure to match `looser` too. */
function isImpliedBy(terms: SearchTerm[], looser: SearchTerm): boolean {
  return terms.some(
    ({ words, digits }) =>
      looser.words.every((part) => words.some((word) => word.includes(part))) &&
      (digits === null || (looser.digits !== null && digits.includes(looser.digits))),
  );
}

function termTest({ words, digits }: SearchTerm): Test {
  const hasWords = allOf(words.map(wordTest));
  if (digits === null) return hasWords;
  return (indexed) => indexed.phones.includes(digits) || hasWords(indexed);
}

function wordTest(word: string): Test {
  return ({ text }) => text.includes(word);
}

function namedFirst(found: IndexedContact[], terms: SearchTerm[]): Contact[] {
  const isNamed = allOf(terms.flatMap((term) => term.words).map(headingTest));
  const named: Contact[] = [];
  const others: Contact[] = [];
  found.forEach((indexed) => (isNamed(indexed) ? named : others).push(indexed.contact));
  return named.concat(others);
}

function headingTest(word: string): Test {
  const wordStart = ` ${word}`;
  return ({ heading }) => heading.includes(wordStart);
}

function allOf([first = () => true, ...others]: Test[]): Test {
  if (others.length === 0) return first;
  const rest = allOf(others);
  return (indexed) => first(indexed) && rest(indexed);
}
