import { act, screen, waitFor } from '@testing-library/react-native';
import { phoneOf } from '../support/app';
import { answerDialog, press, type } from '../support/gestures';
import { openContact, teamWithContact } from '../support/openContact';
import { expectServerToHold } from '../support/server';

async function teamWithNote() {
  const team = await teamWithContact();
  await team.member.create('notes', {
    contact_id: team.contact.id,
    kind: 'text',
    text: 'Wants a demo',
  });
  return team;
}

async function openNotes(person) {
  const phone = await openContact(person);
  await press('Notes');
  return phone;
}

async function speak(phone, seconds) {
  await press('Record voice note');
  await screen.findByText('Recording');
  await act(async () => phone.audio.recording.onProgress(seconds));
}

/** A member who has been recording for this long, and still is. */
async function memberRecording(seconds) {
  const team = await teamWithContact();
  const phone = await openContact(team.member);
  await speak(phone, seconds);
  return { ...team, phone };
}

test('Acceptance 7: a 20 s voice note appears in the timeline and plays on a second phone', async () => {
  const { member, viewer, phone } = await memberRecording(20);
  await press('Save voice note');
  expect(await screen.findByText('0:20')).toBeOnTheScreen();
  await expectServerToHold(member, 'notes', [{ kind: 'voice', duration_s: 20 }]);

  const secondPhone = await openNotes(viewer);
  await press('Play voice note');

  await waitFor(() => expect(secondPhone.audio.heard?.equals(phone.audio.sound)).toBe(true));
});

test('a recording stops and saves itself at three minutes', async () => {
  const { member } = await memberRecording(180.2);
  await expectServerToHold(member, 'notes', [{ duration_s: 180 }]);
});

test('a recording is kept when the app is left', async () => {
  const { member, phone } = await memberRecording(7);
  await act(async () => phone.leaveApp());
  await expectServerToHold(member, 'notes', [{ duration_s: 7 }]);
});

test('a recording is kept when the screen is left', async () => {
  const { member } = await memberRecording(7);
  await press('Back');
  await expectServerToHold(member, 'notes', [{ duration_s: 7 }]);
});

test('a discarded recording is not saved', async () => {
  const { member, phone } = await memberRecording(7);
  await press('Discard recording');
  await speak(phone, 9);
  await press('Save voice note');
  await expectServerToHold(member, 'notes', [{ duration_s: 9 }]);
});

test('playing a voice note pauses the one that was playing', async () => {
  const { phone } = await memberRecording(7);
  phone.goOffline();
  await press('Save voice note');
  await speak(phone, 9);
  await press('Save voice note');
  await screen.findByText('0:09');

  await press('Play voice note');
  await press('Play voice note');

  expect(screen.getAllByLabelText('Pause voice note')).toHaveLength(1);
});

test('a voice note that is sent just as it starts playing carries on from the server', async () => {
  const { phone } = await memberRecording(7);
  phone.goOffline();
  await press('Save voice note');
  await press('Play voice note');
  await act(async () => phone.goOnline());
  await waitFor(() => expect(phone.files.names().join()).not.toContain('.m4a'));
  phone.audio.heard = null;

  await act(async () => phone.audio.playing.onFailed());

  await waitFor(() => expect(phone.audio.heard?.equals(phone.audio.sound)).toBe(true));
});

test('with the microphone denied, the record button is disabled and says why', async () => {
  const { member } = await teamWithContact();
  const phone = phoneOf(member);
  phone.audio.isAllowed = false;

  await openContact(member, phone);

  expect(await screen.findByText(/^Voice notes need the microphone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Record voice note')).toBeDisabled();
});

test('a note typed offline shows in the timeline at once', async () => {
  const phone = await openContact((await teamWithContact()).member);
  phone.goOffline();
  await type('Add a note', 'Wants a demo');
  await press('Save note');
  expect(await screen.findByText('Wants a demo')).toBeOnTheScreen();
});

test('a note still being typed is saved when the screen is left', async () => {
  const { member } = await teamWithContact();
  await openContact(member);
  await type('Add a note', 'Call after Easter');
  await press('Back');
  await expectServerToHold(member, 'notes', [{ text: 'Call after Easter' }]);
});

test('the author edits a note', async () => {
  const { member } = await teamWithNote();
  await openNotes(member);
  await press('Note options');
  await press('Edit note');
  await type('Note', 'Wants two demos');
  await press('Save');
  await expectServerToHold(member, 'notes', [{ text: 'Wants two demos' }]);
});

test("an admin deletes a teammate's note", async () => {
  const { admin } = await teamWithNote();
  const phone = await openNotes(admin);
  await press('Note options');
  await press('Delete note');
  await answerDialog(phone, 'Delete');
  await expectServerToHold(admin, 'notes', [{ status: 'deleted' }]);
});

test("a member cannot change a teammate's note", async () => {
  const { admin, member, contact } = await teamWithContact();
  await admin.create('notes', { contact_id: contact.id, kind: 'text', text: 'Wants a demo' });
  await openNotes(member);
  await screen.findByText('Wants a demo');
  expect(screen.queryByLabelText('Note options')).not.toBeOnTheScreen();
});

test('a note by a deleted account is by "Former member"', async () => {
  const { admin, member } = await teamWithNote();
  await member.delete('/me');
  await openNotes(admin);
  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});
