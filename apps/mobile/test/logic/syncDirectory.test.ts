import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { storeDirectory } from '../../../../bench/support/storeDirectory';
import { setUpHall, taskFor } from '../support/sync/hall';
import { answerLost, onlyFor } from '../support/sync/networks';

const hall = setUpHall();

const mobile = { label: 'mobile', number: '+447400123456' };
const idsOf = (records) => records.map(({ id }) => id);
const contactFiles = (phone) => phone.files.names().filter((name) => /contacts\/\d+/.test(name));
const contentOf = (phone, name) => phone.files.read(phone.files.uri(name));

async function offlinePhoneWithContact() {
  const { owner, contact } = await hall.twoPhonesWithContact();
  owner.goOffline();
  return { phone: owner, workspace: owner.workspace, contact };
}

async function phoneWithContacts(count) {
  const { id, owner } = await hall.api.createTeam({ roles: [] });
  await storeDirectory(hall.api.settings.DATABASE_URL, { team: id, users: [owner.id] }, count);
  return hall.phoneOf(owner);
}

test('a cold start with no network opens a directory that took several pages to pull', async () => {
  const phone = await phoneWithContacts(1001);
  phone.goOffline();
  await phone.restart();
  assert.equal(phone.list('contacts').length, 1001);
});

test('an edit rewrites only the file that holds its contact', async () => {
  const phone = await phoneWithContacts(450);
  const before = new Set(contactFiles(phone).map((name) => contentOf(phone, name)));
  await phone.workspace.update('contacts', phone.list('contacts')[0], { company: 'Renamed' });
  await phone.sync();
  const isUntouched = contactFiles(phone).map((name) => before.has(contentOf(phone, name)));
  assert.deepEqual(isUntouched, [false, true, true]);
});

test('a damaged file is made good by pulling its collection again', async () => {
  const { member, contact } = await hall.twoPhonesWithContact();
  await member.kill();
  await member.files.writeText(contactFiles(member)[0], '[{"id":');
  await member.launch();
  await member.sync();
  assert.deepEqual(member.list('contacts'), [contact]);
});

test('a contact that was pulled while its answer was lost shows once', async () => {
  const phone = await hall.onePhone();
  phone.network = onlyFor(/^POST/, answerLost);
  const id = await phone.workspace.create('contacts', { first_name: 'Ann' });
  await phone.sync();
  assert.deepEqual(idsOf(phone.list('contacts')), [id]);
});

test('a card merged into an existing contact offline adds its phone and no contact', async () => {
  const { phone, workspace, contact } = await offlinePhoneWithContact();
  await workspace.create('contacts', {
    first_name: 'Ann',
    phones: [mobile],
    merge_into: contact.id,
  });
  assert.deepEqual(
    phone.list('contacts').map(({ phones }) => phones),
    [[mobile]],
  );
});

test('notes follow a contact that is merged offline', async () => {
  const { phone, workspace, contact } = await offlinePhoneWithContact();
  const loserId = await workspace.create('contacts', { first_name: 'Annie' });
  await workspace.create('notes', { contact_id: loserId, kind: 'text', text: 'Call her' });
  await workspace.mergeContacts(loserId, contact.id);
  assert.equal(phone.list('notes')[0].contact_id, contact.id);
});

test('the id of a merged contact leads to the survivor', async () => {
  const { phone, workspace, contact } = await offlinePhoneWithContact();
  const id = await workspace.create('contacts', { first_name: 'Ann', merge_into: contact.id });
  assert.equal(phone.find('contacts', id).id, contact.id);
});

test('a card to be merged into a contact that is gone is shown as a contact of its own', async () => {
  const { phone, workspace } = await offlinePhoneWithContact();
  const id = await workspace.create('contacts', { first_name: 'Bob', merge_into: randomUUID() });
  assert.equal(phone.find('contacts', id).first_name, 'Bob');
});

test('deleting a contact offline takes its tasks off the list', async () => {
  const { phone, workspace, contact } = await offlinePhoneWithContact();
  await workspace.create('tasks', taskFor(phone, contact.id));
  await workspace.remove('contacts', contact.id);
  assert.deepEqual(phone.list('tasks'), []);
});

test('undoing that deletion offline brings the tasks back', async () => {
  const { phone, workspace, contact } = await offlinePhoneWithContact();
  const taskId = await workspace.create('tasks', taskFor(phone, contact.id));
  await workspace.remove('contacts', contact.id);
  await workspace.restoreContact(contact.id);
  assert.deepEqual(idsOf(phone.list('tasks')), [taskId]);
});

test('a contact with an unsent edit stays the same object while other contacts change', async () => {
  const { phone, workspace, contact } = await offlinePhoneWithContact();
  await workspace.update('contacts', contact, { company: 'Acme' });
  const shown = phone.find('contacts', contact.id);
  await workspace.create('contacts', { first_name: 'Bob' });
  assert.equal(phone.find('contacts', contact.id), shown);
});

test('a pull that brings nothing new leaves the list the same object', async () => {
  const { member } = await hall.twoPhonesWithContact();
  const shown = member.list('contacts');
  await member.sync();
  assert.equal(member.list('contacts'), shown);
});

test('a bulk edit shows on every contact at once', async () => {
  const phone = await phoneWithContacts(150);
  phone.goOffline();
  await phone.workspace.updateMany('contacts', phone.list('contacts'), () => ({ company: 'Acme' }));
  assert.ok(phone.list('contacts').every(({ company }) => company === 'Acme'));
});
