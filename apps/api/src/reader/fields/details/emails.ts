import { foldText, isEmail, normaliseEmail, type ReadValue } from '@cardhaul/domain';
import { DOUBTFUL, legibilityOf } from '../evidence';
import { slicePhrase, stretchOf, type Phrase, type Stretch } from '../phrase';
import { PRINTED_DOMAIN, hasRealEnding, repairDomain } from './domains';

const MAILBOX =
  /[\p{sc=Latin}\d](?:[\p{sc=Latin}\d._+'-]|(?<=\w{2}[._])(?<!mail\.|\d\.) | (?=[._]\w))*/u;
const AT_SIGN = / ?(?:@|[([]at[)\]]|(?<=\w)©(?=\w)) ?/;
const EMAIL = new RegExp(`(${MAILBOX.source})${AT_SIGN.source}(${PRINTED_DOMAIN})`, 'giu');

const ATTACHED_LABEL = /^(?:[Ee]-?[Mm]ail|E-?MAIL|Mail)[.-]?(?=\w{2})|^E[.-](?=[a-z]{2})/;

export const mailboxOf = (email: string) => email.slice(0, email.indexOf('@'));
export const domainOf = (email: string) => email.slice(email.indexOf('@') + 1);

export function findEmails(phrase: Phrase): (ReadValue & Stretch)[] {
  return [...phrase.text.matchAll(EMAIL)].flatMap((match) => {
    const [printed, printedMailbox = '', printedDomain = ''] = match;
    const mailbox = printedMailbox.replace(ATTACHED_LABEL, '').replaceAll(' ', '');
    const domain = repairDomain(printedDomain);
    const value = normaliseEmail(foldText(`${mailbox}@${domain}`));
    const isHandle = /^\p{Lu}\p{L}* @\S/u.test(printed) && !hasRealEnding(domain);
    if (!isEmail(value) || isHandle) return [];

    const { start, end } = stretchOf(match);
    const legibility = legibilityOf(slicePhrase(phrase, start, end));
    const confidence = Math.min(legibility, hasRealEnding(domain) ? 1 : DOUBTFUL);
    return [{ value, confidence, start, end }];
  });
}
