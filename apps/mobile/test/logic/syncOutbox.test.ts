import { LIMITS, mediaUrl } from '@cardhaul/domain';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApi } from '../../src/lib/api';
import { RECORDING, noteTextsOnServer, onServer, setUpHall } from '../support/sync/hall';
import {
  answerLost,
  apiRefusal,
  dropped,
  loginJson,
  loginPage,
  neverAnswered,
  onlyFor,
  working,
} from '../support/sync/networks';
import { until } from '../support/sync/until';

const hall = setUpHall();

const firstNames = (contacts) => contacts.map((contact) => contact.first_name);
const serverFault = apiRefusal(500, 'INTERNAL', 'Something went wrong on our side.');
const untilSent = ({ workspace }) =>
  until(workspace, () => workspace.status().waitingChanges === 0);

async function syncSixTimes(phone) {
  for (let round = 0; round < 6; round += 1) await phone.sync();
}

async function phoneWithUnsentContact(network = dropped) {
  const phone = await hall.onePhone();
  phone.network = network;
  const contactId = await phone.workspace.create('contacts', { first_name: 'Ann' });
  return { phone, contactId };
}

async function phoneWhoseContactKeptFailing() {
  const { phone, contactId } = await phoneWithUnsentContact();
  await phone.workspace.create('notes', { contact_id: contactId, kind: 'text', text: 'Call her' });
  await phone.workspace.create('contacts', { first_name: 'Bob' });
  phone.network = onlyFor(/"Ann"/, serverFault);
  await syncSixTimes(phone);
  return phone;
}

async function addVoiceNote({ workspace, files }, contact_id, bytes) {
  const recording = await workspace.keepFile(files.putInCache(bytes, 'm4a'), 'm4a');
  const note = { contact_id, kind: 'voice', audio_url: mediaUrl(recording.id), duration_s: 20 };
  await workspace.create('notes', note, [recording]);
}

test('changes made offline survive a restart and reach the server in order', async () => {
  const { phone, contactId } = await phoneWithUnsentContact();
  for (const company of ['First', 'Second', 'Third']) {
    phone.clockOffsetMs -= 60_000;
    await phone.workspace.update('contacts', phone.find('contacts', contactId), { company });
  }
  await phone.restart();
  await phone.goOnline();
  assert.equal((await onServer(phone, 'contacts'))[0].company, 'Third');
});

test('a change that cannot be stored is refused, and is not shown', async () => {
  const phone = await hall.onePhone();
  phone.killAfterWrites(0);
  await assert.rejects(phone.workspace.create('contacts', { first_name: 'Ann' }));
  assert.deepEqual(phone.list('contacts'), []);
});

test('a change that breaks a rule is refused at once, without waiting for the server', async () => {
  const { workspace } = await hall.onePhone();
  await assert.rejects(workspace.create('contacts', { emails: ['ann'] }), /Enter an email address/);
});

test('saving a form that nobody changed queues nothing', async () => {
  const { member, contact } = await hall.twoPhonesWithContact({ emails: ['ann@acme.com'] });
  member.goOffline();
  await member.workspace.update('contacts', contact, {
    first_name: 'Ann ',
    emails: ['Ann@acme.com'],
  });
  assert.deepEqual(member.workspace.listWaiting(), []);
});

test('a deletion whose answer was lost is not repeated after a teammate restored the contact', async () => {
  const { owner, member, contact } = await hall.twoPhonesWithContact();
  member.network = answerLost;
  await member.workspace.remove('contacts', contact.id);
  await member.sync();
  await owner.person.post(`/contacts/${contact.id}/restore`).expect(200);
  await member.goOnline();
  assert.deepEqual(firstNames(await onServer(member, 'contacts')), ['Ann']);
});

test('a failed send is tried again without anyone asking', async () => {
  const { phone } = await phoneWithUnsentContact();
  await phone.sync();
  phone.network = working;
  await untilSent(phone);
  assert.deepEqual(firstNames(await onServer(phone, 'contacts')), ['Ann']);
});

test('a call that nothing answers ends as offline', async () => {
  const api = createApi({ apiUrl: hall.api.url, fetch: neverAnswered });
  await assert.rejects(api.request('GET', '/health', { timeoutMs: 1 }), { code: 'OFFLINE' });
});

const PORTALS = {
  200: loginPage(200),
  401: loginPage(401),
  403: loginPage(403),
  'in JSON': loginJson,
};

for (const [answer, portal] of Object.entries(PORTALS)) {
  test(`a Wi-Fi login page that answers ${answer} counts as offline`, async () => {
    const { phone } = await phoneWithUnsentContact(portal);
    await syncSixTimes(phone);
    const { isOffline, waitingChanges } = phone.workspace.status();
    assert.deepEqual({ isOffline, waitingChanges }, { isOffline: true, waitingChanges: 1 });
  });
}

test('while the whole server is unwell, changes wait however often they fail', async () => {
  const { phone } = await phoneWithUnsentContact(serverFault);
  await syncSixTimes(phone);
  assert.equal(phone.workspace.status().waitingChanges, 1);
});

test('a change that a healthy server fails five times stops blocking the others', async () => {
  const phone = await phoneWhoseContactKeptFailing();
  assert.deepEqual(firstNames(await onServer(phone, 'contacts')), ['Bob']);
});

test('retrying a change that was not saved also sends what depended on it', async () => {
  const phone = await phoneWhoseContactKeptFailing();
  await phone.restart();
  await phone.workspace.retryNotSaved(phone.workspace.listNotSaved().slice(0, 1));
  await phone.goOnline();
  assert.deepEqual(await noteTextsOnServer(phone), ['Call her']);
});

test('the edit of someone who became a viewer is listed as not saved, with the reason', async () => {
  const { owner, member, contact } = await hall.twoPhonesWithContact();
  member.goOffline();
  await member.workspace.update('contacts', contact, { company: 'Acme' });
  const { id, version } = owner.find('members', member.person.id);
  await owner.person.patch(`/members/${id}`, { version, role: 'viewer' }).expect(200);
  await member.goOnline();
  const reasons = member.workspace.listNotSaved().map(({ refusal }) => refusal.reason);
  assert.deepEqual(reasons, ['Read-only access']);
});

test('a voice note recorded offline can be played from the server after a restart', async () => {
  const { phone, contactId } = await phoneWithUnsentContact();
  await addVoiceNote(phone, contactId, RECORDING);
  await phone.restart();
  await phone.goOnline();
  const [note] = await onServer(phone, 'notes');
  assert.deepEqual((await phone.person.get(note.audio_url)).body, RECORDING);
});

test('a recording leaves the phone once its note is acknowledged', async () => {
  const { phone, contactId } = await phoneWithUnsentContact();
  await addVoiceNote(phone, contactId, RECORDING);
  await phone.goOnline();
  assert.deepEqual(phone.keptFiles(), []);
});

test('a recording that is too large is listed as not saved, and stays on the phone', async () => {
  const { phone, contactId } = await phoneWithUnsentContact();
  await addVoiceNote(phone, contactId, Buffer.concat([RECORDING, Buffer.alloc(LIMITS.audioBytes)]));
  await phone.goOnline();
  assert.match(phone.workspace.status().notSavedReason, /10 MB/);
  assert.equal(phone.keptFiles().length, 1);
});
