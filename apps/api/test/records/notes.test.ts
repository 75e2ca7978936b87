import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import {
  addAnn,
  addNote,
  addVoiceNote,
  edit,
  noteTexts,
  remove,
  restore,
  sendEdit,
  sendNew,
  uploadPhoto,
} from '../support/records';
import { useTestApi } from '../support/testApi';

const api = useTestApi();
let admin, member;

beforeEach(async () => {
  ({ admin, member } = await api.createTeam());
});

describe('a note', () => {
  it('may be a recording, which teammates can fetch', async () => {
    const note = await addVoiceNote(member, await addAnn(member));

    await admin.get(note.audio_url).expect(200).expect('Content-Type', /audio/);
  });

  it('cannot pass a photo off as its recording', async () => {
    const [contact, photo] = [await addAnn(member), await uploadPhoto(member)];
    const voice = { kind: 'voice', audio_url: `/media/${photo.id}`, duration_s: 5 };

    await sendNew(member, 'notes', { contact_id: contact.id, ...voice }).expect(415);
  });

  it('is kept with a contact that was deleted meanwhile', async () => {
    const deleted = await remove(admin, 'contacts', await addAnn(member));

    await addNote(member, deleted, 'Call in May');

    assert.deepEqual(await noteTexts(admin, await restore(admin, deleted)), ['Call in May']);
  });

  it('is edited by its author', async () => {
    const note = await addNote(member, await addAnn(member));

    assert.equal((await edit(member, 'notes', note, { text: 'Bought' })).text, 'Bought');
  });

  it('is not edited by anyone else, even an admin', async () => {
    const note = await addNote(member, await addAnn(member));

    await sendEdit(admin, 'notes', note, { text: 'Bought' }).expect(403);
  });

  it('loses its text when an admin deletes it', async () => {
    const note = await addNote(member, await addAnn(member));

    const { status, text } = await remove(admin, 'notes', note);

    assert.deepEqual([status, text], ['deleted', null]);
  });

  it('is not deleted by another member', async () => {
    const note = await addNote(admin, await addAnn(member));

    await member.delete(`/notes/${note.id}`).expect(403);
  });
});
