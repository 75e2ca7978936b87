import { unique } from './lists';
import { isRoleMailbox } from './matching/mailboxes';
import { areClearlyDifferentNames, companyKey, fullNameKey, nameWords } from './matching/names';
import { isSameNumber, numberEnding } from './matching/numbers';
import { phoneDigits } from './phones';
import type { ContactFields } from './records/contact';

/**
 * - `same-person`: a personal email, or a full name together with a phone or company.
 * - `likely`: something is shared, and the names do not rule it out.
 * - `same-number`, `same-address`: colleagues with one switchboard or one role mailbox.
 */
const MATCH_KINDS = ['same-person', 'likely', 'same-number', 'same-address'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

/** A saved contact, or one still in a form. */
export type MatchCandidate = ContactFields & { id?: string; distinct_from?: string[] };
export type Match<Saved extends MatchCandidate> = { contact: Saved; kind: MatchKind };

const nameAndCompany = ({ first_name, last_name, company }: ContactFields) =>
  first_name || last_name || company
    ? `${first_name}|${last_name}|${company ?? ''}`.toLowerCase()
    : '';

export function dedupeKey(contact: ContactFields): string {
  return (
    contact.emails[0]?.toLowerCase() ||
    phoneDigits(contact.phones[0]?.number ?? '') ||
    nameAndCompany(contact)
  );
}

/** Two contacts can match only if they share one of these keys, so an index of them finds all. */
export function matchKeys(contact: ContactFields): string[] {
  const name = fullNameKey(nameWords(contact));
  const company = companyKey(contact.company);
  const reachableAt = [
    ...contact.emails.map((email) => email.toLowerCase()),
    ...contact.phones.map((phone) => numberEnding(phone.number)),
  ];
  const keys = reachableAt.length > 0 ? reachableAt : [dedupeKey(contact)];
  return unique([...keys, name && company && `${name}|${company}`]).filter(Boolean);
}

const isToldApartFrom = (contact: MatchCandidate, other: MatchCandidate) =>
  other.id !== undefined && (other.id === contact.id || contact.distinct_from?.includes(other.id));

function matchKind(first: MatchCandidate, second: MatchCandidate): MatchKind | null {
  if (isToldApartFrom(first, second) || isToldApartFrom(second, first)) return null;

  const [firstName, secondName] = [nameWords(first), nameWords(second)];
  const [firstCompany, secondCompany] = [companyKey(first.company), companyKey(second.company)];
  const secondEmails = second.emails.map((email) => email.toLowerCase());
  const sharedEmails = first.emails.filter(
    (email) => email && secondEmails.includes(email.toLowerCase()),
  );
  const sharesPersonalEmail = sharedEmails.some(
    (email) => !isRoleMailbox(email, [...firstName, ...secondName], firstCompany || secondCompany),
  );
  const sharesPhone = first.phones.some((phone) =>
    second.phones.some((other) => isSameNumber(phone.number, other.number)),
  );
  const sharesCompany = firstCompany !== '' && firstCompany === secondCompany;
  const sharesFullName =
    fullNameKey(firstName) !== '' && fullNameKey(firstName) === fullNameKey(secondName);
  const sharesKey = dedupeKey(first) !== '' && dedupeKey(first) === dedupeKey(second);

  if (sharesPersonalEmail || (sharesFullName && (sharesPhone || sharesCompany)))
    return 'same-person';
  if (!sharesPhone && sharedEmails.length === 0 && !sharesKey) return null;
  if (!areClearlyDifferentNames(firstName, secondName)) return 'likely';
  return sharesPhone ? 'same-number' : 'same-address';
}

/** The contacts that match, strongest first. Pass only active ones. */
export function findMatches<Saved extends MatchCandidate>(
  candidate: MatchCandidate,
  contacts: readonly Saved[],
): Match<Saved>[] {
  return contacts
    .flatMap((contact) => {
      const kind = matchKind(candidate, contact);
      return kind ? [{ contact, kind }] : [];
    })
    .sort((a, b) => MATCH_KINDS.indexOf(a.kind) - MATCH_KINDS.indexOf(b.kind));
}

/** False for colleagues, whom anyone who may scan can save as a different person. */
export const isDuplicate = ({ kind }: { kind: MatchKind }) =>
  kind === 'same-person' || kind === 'likely';

/** The contact to merge into when nobody was asked: only when exactly one is surely this person. */
export function automaticMergeTarget<Saved extends MatchCandidate>(
  matches: Match<Saved>[],
): Saved | undefined {
  const sure = matches.filter(({ kind }) => kind === 'same-person');
  return sure.length === 1 ? sure[0]?.contact : undefined;
}
