import { foldText, isEmail, normaliseEmail, type ReadValue } from '@cardhaul/domain';
import { DOUBTFUL, legibilityOf } from '../evidence';
import { below } from '../layout';
import { joinPhrases, slicePhrase, stretchOf, without, type Phrase, type Stretch } from '../phrase';
import { PRINTED_DOMAIN, hasRealEnding, isBelievable, repairDomain } from './domains';

const MAILBOX = /[\p{sc=Latin}\d](?:[\p{sc=Latin}\d._+'-]|(?<=_) | (?=[._]\w))*/u;
const AT_SIGN = / ?(?:@|[([]at[)\]]|(?<=\w)©(?=\w)) ?/;
const EMAIL = new RegExp(`(${MAILBOX.source})${AT_SIGN.source}(${PRINTED_DOMAIN})`, 'giu');

const ATTACHED_LABEL = /^(?:e-mail[.-]?|email[.-])(?=\w{2})/i;

const SHARED_MAILBOXES = ['info', 'sales', 'contact', 'office', 'hello', 'admin', 'support'];

export const mailboxOf = (email: string) => email.slice(0, email.indexOf('@'));
export const domainOf = (email: string) => email.slice(email.indexOf('@') + 1);

/** An "E" for email can run into the address, as in "Einfo@" or, for Ann Lee, "Eann@". */
function withoutLabel(mailbox: string, phrases: Phrase[]): string {
  const openings = [...SHARED_MAILBOXES, ...phrases.flatMap(({ words }) => words.slice(0, -1))];
  const opens = (text: string) => openings.some((word) => word.length > 2 && text.startsWith(word));
  const afterLetter = /^E[.-]?([a-z].*)/.exec(mailbox)?.[1];
  return afterLetter && !afterLetter.startsWith('mail') && opens(afterLetter)
    ? afterLetter
    : mailbox.replace(ATTACHED_LABEL, '');
}

function breaksAtTheAt({ text: upper }: Phrase, { text: lower }: Phrase): boolean {
  const isBroken = upper.endsWith('@') || (lower.startsWith('@') && /^[a-z][\w.-]*$/.test(upper));
  return isBroken && !hasRealEnding(upper) && hasRealEnding(lower.replace('@', ''));
}

/** A narrow card breaks a long address over two lines. */
export function joinWrappedEmail(phrases: Phrase[]): Phrase[] {
  for (const upper of phrases) {
    const lower = below(upper, phrases);
    if (lower && breaksAtTheAt(upper, lower)) {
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
