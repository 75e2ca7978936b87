import { mediaUrl, noteFieldsSchema } from '@cardhaul/domain';
import type { Photo } from '../../device/photos';
import type { KeptFiles } from '../keptFiles';
import type { Submit } from '../outbox/writes';
import type { SyncServices } from '../syncServices';
import { handoverItems, noteItem, type ReviewedContact } from './handover';
import {
  attachmentsOf,
  recordingsOf,
  type ScanJob,
  type ScanNote,
  type ScanPhoto,
} from './scanJob';
import type { ScanRunner } from './scanRunner';
import type { ScanStore } from './scanStore';

type Capture = { photo: Photo } & Partial<Pick<ScanJob, 'code' | 'event_id' | 'tag_ids'>>;

/** Typed words, or a recording in the cache with its length in whole seconds. */
export type NoteInput = { text: string } | { uri: string; seconds: number };

type Parts = {
  services: Pick<SyncServices, 'createId' | 'now' | 'region'>;
  files: KeptFiles;
  store: ScanStore;
  runner: ScanRunner;
  submit: Submit;
};

const UNREAD = { state: 'captured', error: null, waiting: null, extraction: null } as const;

/** All that a person does with a scan. Each call resolves once its result is stored on the phone. */
export function createScanQueue({ services, files, store, runner, submit }: Parts) {
  const saves = new Map<string, Promise<string>>();

  async function keepPhoto({ uri, width, height }: Photo): Promise<ScanPhoto> {
    const extension = /\.(\w{3,4})$/.exec(uri)?.[1] ?? 'jpg';
    return { ...(await files.keep(uri, extension)), width, height, is_resized: false };
  }

  async function keepNote(input: NoteInput): Promise<ScanNote> {
    const stamp = { id: services.createId(), created_at: services.now().toISOString() };
    if ('text' in input) return { ...stamp, kind: 'text', ...noteFieldsSchema.parse(input) };
    const recording = await files.keep(input.uri, 'm4a');
    const audio_url = mediaUrl(recording.id);
    return { ...stamp, kind: 'voice', audio_url, duration_s: input.seconds, recording };
  }

  // Safe to repeat after a kill: the items keep their ids, which the outbox and the server know.
  async function handOver(id: string) {
    const items = store.find(id)?.handover;
    if (!items) throw new Error('This scan was discarded.');
    await submit(items);
    await store.remove(id);
  }

  // One write decides the save. Before it the scan is in the pile; after it, never again.
  async function saveOnce(id: string, reviewed: ReviewedContact) {
    try {
      await runner.resize(id);
      await store.change(id, (scan) => ({
        state: 'saved',
        handover: scan.handover ?? handoverItems(services, scan, reviewed),
      }));
      await handOver(id);
      return id;
    } catch (error) {
      saves.delete(id);
      throw error;
    }
  }

  return {
    /** Gives the scan's id. Resizing and reading follow by themselves. */
    capture: async ({ photo, code = null, event_id = null, tag_ids = [] }: Capture) => {
      const id = services.createId();
      const taken = { captured_at: services.now().toISOString(), region: services.region ?? null };
      const photos = { front: await keepPhoto(photo) };
      await store.add({ ...UNREAD, ...taken, id, event_id, tag_ids, code, photos, notes: [] });
      void runner.run();
      return id;
    },

    /** The two sides are then read again, as one card. */
    addBack: async (id: string, photo: Photo, code?: string | null) => {
      const back = await keepPhoto(photo);
      const replaced = store.find(id)?.photos.back;
      const isAdded = await store.change(id, (scan) => {
        const photos = { front: scan.photos.front, back };
        return scan.state !== 'saved' && { ...UNREAD, photos, code: code ?? scan.code };
      });
      const unused = isAdded ? replaced : back;
      if (unused) await files.remove([unused]);
      void runner.run();
    },

    /** A note that arrives just after the save, as its screen closes, goes to the contact. */
    addNote: async (id: string, input: NoteInput) => {
      const note = await keepNote(input);
      const isOnScan = await store.change(
        id,
        ({ notes, handover }) => !handover && { notes: [...notes, note] },
      );
      if (isOnScan) return;
      if (await saves.get(id)) await submit([noteItem(services, id, note)]);
      else await files.remove(recordingsOf([note]));
    },

    removeNote: async (id: string, noteId: string) => {
      const removed = store.find(id)?.notes.filter((note) => note.id === noteId) ?? [];
      const isRemoved = await store.change(
        id,
        ({ notes, handover }) => !handover && { notes: notes.filter((note) => note.id !== noteId) },
      );
      if (isRemoved) await files.remove(recordingsOf(removed));
    },

    setTags: async (id: string, tag_ids: string[]) => {
      await store.change(id, () => ({ tag_ids }));
    },

    retry: async (id: string) => {
      await store.change(id, ({ state }) => state === 'failed' && UNREAD);
      void runner.run();
    },

    discard: async (id: string) => {
      if (saves.has(id)) return;
      const scan = await store.remove(id);
      if (scan) await files.remove(attachmentsOf(scan));
    },

    /** Works in any state, read or not. Gives the contact's id; a second tap gives the same. */
    save: (id: string, reviewed: ReviewedContact): Promise<string> => {
      const save = saves.get(id) ?? saveOnce(id, reviewed);
      saves.set(id, save);
      return save;
    },

    /** Has a scan read ahead of the backlog, until the returned function is called. */
    hurry: (id: string) => runner.hurry(id),

    /** Finishes the saves that the app's end or a full phone cut short. */
    resumeSaves: async () => {
      const cutShort = store.all().filter(({ id, handover }) => handover && !saves.has(id));
      await Promise.allSettled(cutShort.map(({ id }) => handOver(id)));
    },
  };
}
