import { foldText, isEmail, normaliseEmail, type ReadValue } from '@cardhaul/domain';
import { DOUBTFUL, legibilityOf } from '../evidence';
import { below } from '../layout';
import { joinPhrases, slicePhrase, stretchOf, without, type Phrase, type Stretch } from '../phrase';
import { PRINTED_DOMAIN, hasRealEnding, isBelievable, repairDomain } from './domains';

const MAILBOX = /[\p{sc=Latin}\d](?:[\p{sc=Latin}\d._+'-]|(?<=_) | (?=[._]\w))*/u;
const AT_SIGN = / ?(?:@|[([]at[)\]]|(?<=\w)©(?=\w)) ?/;
const EMAIL = new RegExp(`(${MAILBOX.source})${AT_SIGN.source}(${PRINTED_DOMAIN})`, 'giu');

const ATTACHED_LABEL = /^(?:[Ee]-?[Mm]ail|E-?MAIL|Mail)[.-]?(?=\w{2})|^E[.-](?=[a-z]{2})/;

const SHARED_MAILBOXES = ['info', 'sales', 'contact', 'office', 'hello', 'admin', 'support'];

export const mailboxOf = (email: string) => email.slice(0, email.indexOf('@'));
export const domainOf = (email: string) => email.slice(email.indexOf('@') + 1);

/** An "E" for email can run into the address, as in "Einfo@" or, for Ann Lee, "Eann@". */
function withoutLabel(mailbox: string, phrases: Phrase[]): string {
  const openings = [...SHARED_MAILBOXES, ...phrases.flatMap(({ words }) => words.slice(0, -1))];
  const opens = (text: string) => openings.some((word) => word.length > 2 && text.startsWith(word));
  const hasLetterLabel = /^E[a-z]/.test(mailbox) && opens(mailbox.slice(1));
  return hasLetterLabel ? mailbox.slice(1) : mailbox.replace(ATTACHED_LABEL, '');
}

/** A narrow card breaks a long address at its @. */
export function joinWrappedEmails(phrases: Phrase[]): Phrase[] {
  for (const upper of phrases) {
    const lower = /^\S+$|@$/.test(upper.text) ? below(upper, phrases) : undefined;
    if (
      lower &&
      /^[^@]*\w(?:@\n|\n@)[\w-]+(?:\.\w+)+$/.test(`${upper.text}\n${lower.text}`) &&
      !hasRealEnding(upper.text) &&
      hasRealEnding(lower.text.replace('@', ''))
    ) {
      const joined = { ...joinPhrases(upper, lower, ''), parts: [] };
      return without(phrases, lower).map((phrase) => (phrase === upper ? joined : phrase));
    }
  }
  return phrases;
}

export function findEmails(phrase: Phrase, phrases: Phrase[]): (ReadValue & Stretch)[] {
  return [...phrase.text.matchAll(EMAIL)].flatMap((match) => {
    const [printed, printedMailbox = '', printedDomain = ''] = match;
    const mailbox = withoutLabel(printedMailbox, phrases).replaceAll(' ', '');
    const domain = repairDomain(printedDomain);
    const value = normaliseEmail(foldText(`${mailbox}@${domain}`));
    const isHandle = /^\p{Lu}\p{L}* @\S/u.test(printed) && !hasRealEnding(domain);
    if (!isEmail(value) || isHandle) return [];

    const { start, end } = stretchOf(match);
    const legibility = legibilityOf(slicePhrase(phrase, start, end));
    const confidence = Math.min(legibility, isBelievable(domain, phrases) ? 1 : DOUBTFUL);
    return [{ value, confidence, start, end }];
  });
}
