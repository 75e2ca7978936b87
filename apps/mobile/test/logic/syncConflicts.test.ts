import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noteTextsOnServer, onServer, setUpHall, taskFor } from '../support/sync/hall';
import { answerLost } from '../support/sync/networks';

const hall = setUpHall();

const HOUR_MS = 3_600_000;
const work = { label: 'work', number: '+442079460000' };
const mobile = { label: 'mobile', number: '+447400123456' };

/** The member edits offline. The owner's edit reaches the server before theirs does. */
async function editOnBoth(
  { owner, member },
  collection,
  opened,
  { members, owners, memberClockMs = -HOUR_MS },
) {
  member.goOffline();
  member.clockOffsetMs = memberClockMs;
  await member.workspace.update(collection, opened, members);
  await owner.workspace.update(collection, opened, owners);
  await owner.sync();
  await member.goOnline();
  const [record] = await onServer(owner, collection);
  return { record, notes: await noteTextsOnServer(owner) };
}

async function contactEditedOnBoth({ original = {}, ...edits }) {
  const scene = await hall.twoPhonesWithContact(original);
  return editOnBoth(scene, 'contacts', scene.contact, edits);
}

async function createForBoth({ owner, member }, collection, values) {
  const id = await owner.workspace.create(collection, values);
  await owner.sync();
  await member.sync();
  return member.find(collection, id);
}

const TWO_TITLES = { members: { job_title: 'Buyer' }, owners: { job_title: 'Director' } };

test('edits to different fields both stand, with no note', async () => {
  const { record, notes } = await contactEditedOnBoth({
    members: { job_title: 'Buyer' },
    owners: { company: 'Acme' },
  });
  assert.deepEqual([record.job_title, record.company, notes], ['Buyer', 'Acme', []]);
});

test('an earlier edit that arrives late loses, and its value becomes a note', async () => {
  const { record, notes } = await contactEditedOnBoth(TWO_TITLES);
  assert.equal(record.job_title, 'Director');
  assert.match(notes.join(), /Buyer/);
});

test('a later edit wins, and the value that it replaces becomes a note', async () => {
  const { record, notes } = await contactEditedOnBoth({ ...TWO_TITLES, memberClockMs: HOUR_MS });
  assert.equal(record.job_title, 'Buyer');
  assert.match(notes.join(), /Director/);
});

test('the same new value on both sides is no conflict', async () => {
  const same = { job_title: 'Buyer' };
  assert.deepEqual((await contactEditedOnBoth({ members: same, owners: same })).notes, []);
});

test('both sides’ additions to a list and removals from it stand', async () => {
  const { record } = await contactEditedOnBoth({
    original: { emails: ['a@acme.com', 'b@acme.com'] },
    members: { emails: ['b@acme.com', 'c@acme.com'] },
    owners: { emails: ['a@acme.com', 'd@acme.com'] },
  });
  assert.deepEqual(record.emails, ['d@acme.com', 'c@acme.com']);
});

test('a phone given a new label stays one phone beside a teammate’s new one', async () => {
  const fax = { ...work, label: 'fax' };
  const { record } = await contactEditedOnBoth({
    original: { phones: [work] },
    members: { phones: [fax] },
    owners: { phones: [work, mobile] },
  });
  assert.deepEqual(record.phones, [fax, mobile]);
});

test('edits to two custom fields both stand', async () => {
  const scene = await hall.twoPhonesWithContact();
  const valueOfNewField = async (label, value) => {
    const field = await createForBoth(scene, 'fields', { label, type: 'text' });
    return { field_id: field.id, value };
  };
  const [budget, stand] = [
    await valueOfNewField('Budget', 'High'),
    await valueOfNewField('Stand', 'B12'),
  ];
  const { record } = await editOnBoth(scene, 'contacts', scene.contact, {
    members: { custom_values: [stand] },
    owners: { custom_values: [budget] },
  });
  assert.deepEqual(record.custom_values, [budget, stand]);
});

test('a task’s losing title becomes a note on its contact', async () => {
  const scene = await hall.twoPhonesWithContact();
  const task = await createForBoth(scene, 'tasks', taskFor(scene.owner, scene.contact.id));
  const edits = { members: { title: 'Phone her' }, owners: { title: 'Write to her' } };
  assert.match((await editOnBoth(scene, 'tasks', task, edits)).notes.join(), /Phone her/);
});

test('a form left open does not undo what a teammate changed meanwhile', async () => {
  const { owner, member, contact } = await hall.twoPhonesWithContact({ company: 'Acme' });
  await owner.workspace.update('contacts', contact, { company: 'Acme Group' });
  await owner.sync();
  await member.sync();
  await member.workspace.update('contacts', contact, { company: 'Acme', job_title: 'Buyer' });
  await member.sync();
  assert.equal((await onServer(owner, 'contacts'))[0].company, 'Acme Group');
});

test('a conflict whose answer was lost is noted once', async () => {
  const { owner, member, contact } = await hall.twoPhonesWithContact();
  await owner.workspace.update('contacts', contact, TWO_TITLES.owners);
  await owner.sync();
  await member.sync();
  member.network = answerLost;
  member.clockOffsetMs = -HOUR_MS;
  await member.workspace.update('contacts', contact, TWO_TITLES.members);
  await member.sync();
  await member.goOnline();
  assert.equal((await noteTextsOnServer(owner)).length, 1);
});

test('an edit of a contact that was merged meanwhile goes to the survivor', async () => {
  const { owner, member, contact } = await hall.twoPhonesWithContact();
  member.goOffline();
  await member.workspace.update('contacts', contact, { company: 'Acme' });
  const survivorId = await owner.workspace.create('contacts', { first_name: 'Annabel' });
  await owner.workspace.mergeContacts(contact.id, survivorId);
  await owner.sync();
  await member.goOnline();
  const [survivor] = await onServer(owner, 'contacts');
  assert.deepEqual([survivor.id, survivor.company], [survivorId, 'Acme']);
});

test('an edit of a contact that was deleted meanwhile is kept with it', async () => {
  const { owner, member, contact } = await hall.twoPhonesWithContact();
  member.goOffline();
  await member.workspace.update('contacts', contact, { company: 'Acme' });
  await owner.person.delete(`/contacts/${contact.id}`).expect(200);
  await member.goOnline();
  const { body: restored } = await owner.person.post(`/contacts/${contact.id}/restore`);
  assert.equal(restored.company, 'Acme');
});

test('a tag that two phones made offline can be taken off again by the later one', async () => {
  const { owner, member, contact } = await hall.twoPhonesWithContact();
  member.goOffline();
  const tagId = await member.workspace.create('tags', { name: 'hot lead' });
  await member.workspace.update('contacts', contact, { tag_ids: [tagId] });
  await member.workspace.update('contacts', member.find('contacts', contact.id), { tag_ids: [] });
  await owner.workspace.create('tags', { name: 'Hot Lead' });
  await owner.sync();
  await member.goOnline();
  assert.deepEqual((await onServer(owner, 'contacts'))[0].tag_ids, []);
});
