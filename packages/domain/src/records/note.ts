import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, paragraphsSchema, timeSchema } from './inputs';
import { mediaUrlSchema } from './media';
import { editShape, type SyncedRecord } from './synced';

export type Note = SyncedRecord & {
  contact_id: string;
  author_id: string;
  kind: 'text' | 'voice';
  text: string | null;
  audio_url: string | null;
  duration_s: number | null;
  /** Written by the server, to keep a value that a merge or a conflict displaced. */
  automatic: boolean;
  status: 'active' | 'deleted';
};

export const noteFieldsSchema = z.object({
  text: paragraphsSchema('A note', LIMITS.noteText).min(1, "A note can't be empty."),
});

const newNoteShape = { id: idSchema, contact_id: idSchema, created_at: timeSchema.optional() };

export const newNoteSchema = z.discriminatedUnion(
  'kind',
  [
    noteFieldsSchema.extend({ ...newNoteShape, kind: z.literal('text').default('text') }),
    z.object({
      ...newNoteShape,
      kind: z.literal('voice'),
      audio_url: mediaUrlSchema,
      duration_s: z
        .number('A voice note needs its length in seconds.')
        .overwrite(Math.round)
        .min(1, 'A voice note lasts at least a second.')
        .max(LIMITS.voiceNoteSeconds, 'A voice note can be up to 3 minutes.'),
    }),
  ],
  'A note is of the kind text or voice.',
);
export type NewNote = z.output<typeof newNoteSchema>;

export const noteEditSchema = noteFieldsSchema.partial().extend(editShape);
export type NoteEdit = z.output<typeof noteEditSchema>;
