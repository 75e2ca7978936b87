import type { Contact, Tag } from '@cardhaul/domain';
import type { IndexedContact } from './ContactIndex';
import { parseQuery, searchable, type SearchTerm } from './searchTerms';

type Test = (indexed: IndexedContact) => boolean;

/** Finds contacts in the order given, but first those whose name or company matches. */
export function createSearch(contacts: IndexedContact[], tags: readonly Tag[]) {
  // While a word is being typed, the words before it need no second pass.
  const remembered = new Map<string, IndexedContact[]>();

  function matching(terms: SearchTerm[]): IndexedContact[] {
    const last = terms.at(-1);
    if (!last) return contacts;
    const key = JSON.stringify(terms);
    const found = remembered.get(key) ?? matching(terms.slice(0, -1)).filter(termTest(last, tags));
    remembered.set(key, found);
    return found;
  }

  return (query: string): Contact[] => {
    if (query.length <= 1) remembered.clear();
    const terms = parseQuery(query);
    return namedFirst(matching(terms), terms);
  };
}

function termTest({ words, digits }: SearchTerm, tags: readonly Tag[]): Test {
  const hasWords = allOf(words.map((word) => wordTest(word, tags)));
  if (digits === null) return hasWords;
  return (indexed) => indexed.phones.includes(digits) || hasWords(indexed);
}

// Tags are matched here rather than indexed, so that renaming one re-indexes nothing.
function wordTest(word: string, tags: readonly Tag[]): Test {
  const tagIds = tags.filter((tag) => searchable(tag.name).includes(word)).map((tag) => tag.id);
  if (tagIds.length === 0) return ({ text }) => text.includes(word);
  const isWanted = (tagId: string) => tagIds.includes(tagId);
  return ({ text, contact }) => text.includes(word) || contact.tag_ids.some(isWanted);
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
