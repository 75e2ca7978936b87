import {
  addToMatchIndex,
  contactLabel,
  findIndexedMatches,
  fullName,
  isDuplicate,
  type ContactFields,
  type MatchIndex,
  type ReadFields,
} from '@cardhaul/domain';
import type { ScanJob, WaitReason } from '../sync/scans/scanJob';
import { plural } from './plural';
import { contactFieldsOf, countDoubts, readFieldsOf } from './scanFields';

export const PILE_GROUPS = ['needs-look', 'ready', 'waiting', 'failed'] as const;
export type PileGroup = (typeof PILE_GROUPS)[number];

/** `remark` says why a scan is not ready. */
export type PileEntry = {
  scan: ScanJob;
  group: PileGroup;
  fields: ContactFields;
  remark: string | null;
};

export const UNREADABLE = "Couldn't read this card";

const WAIT_REMARKS: Record<WaitReason, string> = {
  offline: 'Waiting for a connection',
  busy: 'Waiting for the server',
  plan: 'Waiting for more card reads',
  role: 'Waiting until you can scan again',
};

export const waitRemark = ({ waiting }: ScanJob) =>
  waiting ? WAIT_REMARKS[waiting] : 'Reading the card…';

type Known = { directory: MatchIndex<ContactFields>; earlierScans: MatchIndex<ContactFields> };

function reasonToLook(read: ReadFields, fields: ContactFields, known: Known): string | null {
  const saved = findIndexedMatches(fields, known.directory).find(isDuplicate);
  if (saved) return `Matches ${contactLabel(saved.contact)}`;
  if (findIndexedMatches(fields, known.earlierScans).some(isDuplicate)) return 'Scanned twice';
  if (!fullName(fields)) return 'No name found';
  const doubts = countDoubts(read);
  return doubts > 0 ? `${plural(doubts, 'field')} to check` : null;
}

function entryOf(scan: ScanJob, known: Known): PileEntry {
  const read = readFieldsOf(scan);
  const fields = { ...contactFieldsOf(read), event_id: scan.event_id, tag_ids: scan.tag_ids };
  // A badge's print may add to its code, so the code stands alone only when no reading is coming.
  const isBeingRead = !scan.extraction && !scan.waiting && scan.state !== 'failed';
  if (read && !isBeingRead) {
    const remark = reasonToLook(read, fields, known);
    return { scan, fields, group: remark ? 'needs-look' : 'ready', remark };
  }
  if (scan.state === 'failed') return { scan, fields, group: 'failed', remark: UNREADABLE };
  return { scan, fields, group: 'waiting', remark: waitRemark(scan) };
}

/** A scan is ready when it has a name, no amber field and no duplicate. The order is kept. */
export function sortPile(
  scans: readonly ScanJob[],
  directory: MatchIndex<ContactFields>,
): PileEntry[] {
  const earlierScans: MatchIndex<ContactFields> = new Map();
  const entries: PileEntry[] = [];
  for (const scan of scans) {
    const entry = entryOf(scan, { directory, earlierScans });
    if (entry.group === 'ready') addToMatchIndex(earlierScans, entry.fields);
    entries.push(entry);
  }
  return entries;
}

/** The scan that "Save and next" opens: the next with something to review, going round once. */
export function nextToReview(scans: readonly ScanJob[], current: ScanJob): ScanJob | undefined {
  const others = scans.filter((scan) => scan.id !== current.id && readFieldsOf(scan));
  return others.find(({ position }) => position > current.position) ?? others[0];
}
