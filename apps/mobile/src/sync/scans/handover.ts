import { parseBadgeCode } from '@cardhaul/domain';
import { insertItem, type NewValues } from '../outbox/newItems';
import type { OutboxItem } from '../outbox/outboxItem';
import type { SyncServices } from '../syncServices';
import { recordingsOf, sidesOf, type ScanJob, type ScanNote } from './scanJob';

type Stamps = Pick<SyncServices, 'createId' | 'now'>;

/** What Review settled on. The event and tags are the scan's unless they are given. */
export type ReviewedContact = Omit<NewValues<'contacts'>, 'id' | 'images' | 'created_at'>;

export const noteItem = (stamps: Stamps, contactId: string, note: ScanNote) =>
  insertItem(stamps, 'notes', { ...note, contact_id: contactId }, recordingsOf([note]));

/** What the QR code says beyond any contact details, such as the organiser's id for the visitor. */
function codeNotes({ code, extraction }: ScanJob): string[] {
  const badge = parseBadgeCode(code ?? extraction?.code ?? '');
  if (badge.kind === 'text' && badge.text) return [`Badge code: ${badge.text}`];
  return badge.kind === 'contact' && badge.note ? [badge.note] : [];
}

/** The outbox items that make a scan a contact with its photos and notes. */
export function handoverItems(
  stamps: Stamps,
  scan: ScanJob,
  reviewed: ReviewedContact,
): OutboxItem[] {
  // Reading stored the photos. Naming them by the server's ids saves sending them again.
  const photos = sidesOf(scan).map(({ side, photo }) => {
    const stored = scan.extraction?.images.find((image) => image.side === side);
    const { id, width, height } = stored ?? photo;
    return { id, side, file: photo.file, width, height };
  });
  const { id, event_id, tag_ids, captured_at } = scan;
  const contact = { event_id, tag_ids, ...reviewed, id, images: photos, created_at: captured_at };
  return [
    insertItem(stamps, 'contacts', contact, photos),
    ...codeNotes(scan).map((text) =>
      insertItem(stamps, 'notes', { contact_id: id, kind: 'text', text, created_at: captured_at }),
    ),
    ...scan.notes.map((note) => noteItem(stamps, id, note)),
  ];
}
