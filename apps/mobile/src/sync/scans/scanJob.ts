import { CARD_SIDES, type Extraction } from '@cardhaul/domain';
import type { Attachment } from '../keptFiles';
import type { OutboxItem } from '../outbox/outboxItem';

export type ScanState = 'captured' | 'uploading' | 'extracting' | 'review' | 'saved' | 'failed';

export type WaitReason = 'offline' | 'busy' | 'plan' | 'role';

/** Show it by `mediaUrl(id)`. Its measurements are the original's, also once it is resized. */
export type ScanPhoto = Attachment & { width: number; height: number; is_resized: boolean };

export type ScanNote = { id: string; created_at: string } & (
  | { kind: 'text'; text: string }
  | { kind: 'voice'; audio_url: string; duration_s: number; recording: Attachment }
);

export type ScanJob = {
  /** Also the id of the contact that it is saved as. */
  id: string;
  state: ScanState;
  /** Why it failed, in words fit to show. */
  error: string | null;
  /** Why a captured scan is held up. Null when it only awaits its turn. */
  waiting: WaitReason | null;
  captured_at: string;
  /** Its place in the pile, which the phone's clock could not be trusted to keep. */
  position: number;
  event_id: string | null;
  tag_ids: string[];
  region: string | null;
  /** The text of the QR code that was in view. */
  code: string | null;
  photos: { front: ScanPhoto; back?: ScanPhoto };
  notes: ScanNote[];
  extraction: Extraction | null;
  /** What a saved scan still has to hand to the outbox. */
  handover?: OutboxItem[];
};

export const isUnread = ({ state }: ScanJob) =>
  state === 'captured' || state === 'uploading' || state === 'extracting';

export const sidesOf = ({ photos }: ScanJob) =>
  CARD_SIDES.flatMap((side) => {
    const photo = photos[side];
    return photo ? [{ side, photo }] : [];
  });

export const recordingsOf = (notes: ScanNote[]) =>
  notes.flatMap((note) => (note.kind === 'voice' ? [note.recording] : []));

export const attachmentsOf = (scan: ScanJob): Attachment[] => [
  ...sidesOf(scan).map(({ photo }) => photo),
  ...recordingsOf(scan.notes),
];
