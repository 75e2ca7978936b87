import { canManage, mediaIdOf, type NewNote, type Note, type NoteEdit } from '@cardhaul/domain';
import { findNote, saveNote } from '../db/notes';
import { ApiError, notFound } from '../lib/errors';
import { requireSurvivor } from './contactLookup';
import { applyEdit, phoneTime, type Created } from './edits';
import { requireMedia } from './media';
import type { MemberWrite, TeamWrite } from './teamWrite';

const NO_CONTENT = { text: null, audio_url: null, duration_s: null };

async function requireNote(write: MemberWrite, id: string): Promise<Note> {
  const note = await findNote(write, id);
  if (!note) throw notFound('note');
  return note;
}

export async function createNote(write: MemberWrite, input: NewNote): Promise<Created<Note>> {
  const existing = await findNote(write, input.id);
  if (existing) return { record: existing, isNew: false };

  const contact = await requireSurvivor(write, input.contact_id);
  if (input.kind === 'voice') {
    await requireMedia(write, mediaIdOf(input.audio_url), 'audio');
  }
  const record = await saveNote(write, {
    ...NO_CONTENT,
    ...input,
    contact_id: contact.id,
    author_id: write.userId,
    automatic: false,
    status: 'active',
    created_at: phoneTime(write, input.created_at),
  });
  return { record, isNew: true };
}

export async function editNote(write: MemberWrite, id: string, edit: NoteEdit): Promise<Note> {
  const note = await requireNote(write, id);
  if (write.isRepeat) return note;
  if (note.author_id !== write.userId) {
    throw new ApiError('FORBIDDEN', 'Only the person who wrote a note can edit it.');
  }
  if (note.status === 'deleted') throw new ApiError('NOT_FOUND', 'That note has been deleted.');
  if (note.kind === 'voice' || note.automatic) {
    throw new ApiError('INVALID', 'Only a typed note can be edited.');
  }
  return saveNote(write, applyEdit(write, note, edit));
}

/** Leaves a tombstone without the text. A recording is then unattached, and the purge removes it. */
export const eraseNote = (write: TeamWrite, note: Note) =>
  saveNote(write, { ...note, ...NO_CONTENT, status: 'deleted' });

export async function deleteNote(write: MemberWrite, id: string): Promise<Note> {
  const note = await requireNote(write, id);
  if (note.status === 'deleted') return note;
  if (note.author_id !== write.userId && !canManage(write.role)) {
    throw new ApiError('FORBIDDEN', "Only a note's author, an owner or an admin can delete it.");
  }
  return eraseNote(write, note);
}
