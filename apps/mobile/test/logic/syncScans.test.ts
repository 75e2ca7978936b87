import { LIMITS } from '@cardhaul/domain';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cannedPhoto, failingPhoto } from '../../../api/test/support/cannedPhoto';
import { RECORDING, noteTextsOnServer, onServer, setUpHall } from '../support/sync/hall';
import {
  apiRefusal,
  dropped,
  neverAnswered,
  onlyFor,
  watched,
  working,
} from '../support/sync/networks';
import { until } from '../support/sync/until';

const hall = setUpHall();

const ANN = { first_name: 'Ann', source: 'card' };
const ANNS_CARD = cannedPhoto({ first_name: 'Ann' });

const scanOn = (phone) => phone.workspace.listScans()[0];
const capture = (phone, bytes = ANNS_CARD) =>
  phone.workspace.scans.capture({ photo: phone.photograph(bytes) });

async function scanned(bytes = ANNS_CARD, network = working) {
  const phone = await hall.onePhone();
  phone.network = network;
  const id = await capture(phone, bytes);
  await phone.sync();
  return { phone, id, scans: phone.workspace.scans };
}

const scannedOffline = () => scanned(ANNS_CARD, dropped);

async function phoneStuckReading() {
  const phone = await hall.onePhone();
  phone.network = onlyFor(/extract/, neverAnswered);
  await capture(phone);
  await until(phone.workspace, () => scanOn(phone).state === 'extracting');
  return phone;
}

test('a card scanned offline says that it waits for a connection', async () => {
  const { phone } = await scannedOffline();
  assert.equal(scanOn(phone).waiting, 'offline');
});

test('a card scanned offline is resized without waiting for a connection', async () => {
  const { phone } = await scannedOffline();
  assert.equal(scanOn(phone).photos.front.is_resized, true);
});

test('a scan that a kill cut off while it was being read is read after the restart', async () => {
  const phone = await phoneStuckReading();
  phone.goOffline();
  await phone.restart();
  await phone.goOnline();
  assert.equal(scanOn(phone).state, 'review');
});

test('what was read can be reviewed after a restart with no network', async () => {
  const { phone } = await scanned();
  phone.goOffline();
  await phone.restart();
  assert.equal(scanOn(phone).extraction.fields.first_name.value, 'Ann');
});

test('a scan whose stored reading was damaged is read again', async () => {
  const { phone, id } = await scanned();
  const reading = phone.files.names().find((name) => name.endsWith(`${id}.json`));
  await phone.files.writeText(reading, '{"fields":{"first_na');
  await phone.restart();
  await phone.sync();
  assert.equal(scanOn(phone).extraction.fields.first_name.value, 'Ann');
});

test('what was read takes no room in AsyncStorage', async () => {
  const { phone } = await scanned();
  assert.doesNotMatch([...phone.storage.values.values()].join(), /confidence/);
});

test('a photo with no text fails the scan, and says why', async () => {
  const { phone } = await scanned(failingPhoto('no-text'));
  assert.equal(scanOn(phone).state, 'failed');
  assert.match(scanOn(phone).error, /No text/);
});

test('a failed scan is read when it is retried', async () => {
  const crash = apiRefusal(500, 'INTERNAL', 'Something went wrong on our side.');
  const { phone, id, scans } = await scanned(ANNS_CARD, onlyFor(/extract/, crash));
  await phone.goOnline();
  await scans.retry(id);
  await phone.sync();
  assert.equal(scanOn(phone).state, 'review');
});

for (const [reason, refusal] of Object.entries({
  busy: apiRefusal(503, 'BUSY', 'The reader is busy.'),
  plan: apiRefusal(402, 'PLAN_LIMIT', 'The card reads are used up.'),
  role: apiRefusal(403, 'READ_ONLY', 'Read-only access'),
})) {
  test(`a scan that the server puts off waits, with "${reason}" as its reason`, async () => {
    const { phone } = await scanned(ANNS_CARD, onlyFor(/extract/, refusal));
    await until(phone.workspace, () => ['captured', 'failed'].includes(scanOn(phone).state));
    assert.equal(scanOn(phone).waiting, reason);
  });
}

test('a scan whose Review is open is read ahead of the backlog', async () => {
  const { phone, scans } = await scannedOffline();
  const fresh = await capture(phone);
  scans.hurry(fresh);
  await phone.sync();
  const network = (phone.network = watched());
  await phone.sync();
  assert.equal(
    network.requests.find((request) => /extract/.test(request)),
    `POST /scans/${fresh}/extract`,
  );
});

test('a scan that is stuck holds up no other change', async () => {
  const phone = await phoneStuckReading();
  await phone.workspace.create('contacts', { first_name: 'Bob' });
  await until(phone.workspace, () => phone.workspace.listWaiting().length === 0);
  assert.equal((await onServer(phone, 'contacts')).length, 1);
});

test('a card given its back is read again with both sides', async () => {
  const { phone, id, scans } = await scanned();
  await scans.addBack(id, phone.photograph(ANNS_CARD));
  await phone.sync();
  assert.deepEqual(
    scanOn(phone).extraction.images.map(({ side }) => side),
    ['front', 'back'],
  );
});

test('saving a card that was read does not send its photo again', async () => {
  const network = watched();
  const { phone, id, scans } = await scanned(ANNS_CARD, network);
  await scans.save(id, ANN);
  await phone.sync();
  assert.equal((await onServer(phone, 'contacts'))[0].images.length, 1);
  assert.ok(!network.requests.includes('POST /media'));
});

test('a scan saved offline, unread, gets its photo to the server later', async () => {
  const { phone, id, scans } = await scannedOffline();
  await scans.save(id, ANN);
  await phone.goOnline();
  const [contact] = await onServer(phone, 'contacts');
  await phone.person.get(contact.images[0].blob_url).expect(200);
});

test('a contact typed in for a file that is no photo is saved without it', async () => {
  const { phone, id, scans } = await scanned(Buffer.from('not a photo'));
  await scans.save(id, ANN);
  await phone.sync();
  assert.deepEqual((await onServer(phone, 'contacts'))[0].images, []);
});

test('a contact whose photo has gone from the phone still arrives, with its note', async () => {
  const { phone, id, scans } = await scannedOffline();
  await scans.addNote(id, { text: 'Wants a demo' });
  await scans.save(id, ANN);
  await phone.files.remove(phone.keptFiles()[0]);
  await phone.goOnline();
  assert.deepEqual(await noteTextsOnServer(phone), ['Wants a demo']);
});

test('a contact whose photo is too large to send still arrives, with its note', async () => {
  const { phone, id, scans } = await scanned(Buffer.concat([ANNS_CARD], LIMITS.imageBytes + 1));
  await scans.addNote(id, { text: 'Wants a demo' });
  await scans.save(id, ANN);
  await phone.sync();
  assert.deepEqual(await noteTextsOnServer(phone), ['Wants a demo']);
});

test('the notes of a scan land on the contact that it is merged into', async () => {
  const { phone, id, scans } = await scannedOffline();
  const existing = await phone.workspace.create('contacts', { first_name: 'Ann' });
  await scans.addNote(id, { text: 'Wants a demo' });
  await scans.addNote(id, { uri: phone.files.putInCache(RECORDING, 'm4a'), seconds: 20 });
  await scans.save(id, { ...ANN, merge_into: existing });
  await phone.goOnline();
  const notes = await onServer(phone, 'notes');
  assert.deepEqual(
    notes.map((note) => note.contact_id),
    [existing, existing],
  );
});

test('a note that is finished just after the save still reaches the contact', async () => {
  const { phone, id, scans } = await scanned();
  await scans.save(id, ANN);
  await scans.addNote(id, { text: 'Wants a demo' });
  await phone.sync();
  assert.deepEqual(await noteTextsOnServer(phone), ['Wants a demo']);
});

test('a double tap on Save queues one contact', async () => {
  const { phone, id, scans } = await scannedOffline();
  await Promise.all([scans.save(id, ANN), scans.save(id, ANN)]);
  assert.equal(phone.workspace.listWaiting().length, 1);
});

for (const writes of [0, 1, 2, 3]) {
  test(`killed ${writes} writes into a save, the card and its note exist exactly once`, async () => {
    const { phone, id, scans } = await scanned();
    phone.goOffline();
    await scans.addNote(id, { text: 'Wants a demo' });
    phone.killAfterWrites(writes);
    await assert.rejects(scans.save(id, ANN));
    await phone.restart();
    const pile = phone.workspace.listScans();
    const cards = [...pile, ...phone.list('contacts')];
    const notes = [...pile.flatMap((scan) => scan.notes), ...phone.list('notes')];
    assert.deepEqual([cards.length, notes.length, phone.keptFiles().length], [1, 1, 1]);
  });
}

test('a save that a full phone cut short goes through once there is room', async (context) => {
  const { phone, id, scans } = await scanned();
  const refuse = () => Promise.reject(new Error('No space left on device'));
  context.mock.method(phone.storage, 'multiSet', refuse, { times: 1 });
  await assert.rejects(scans.save(id, ANN));
  await phone.sync();
  assert.equal((await onServer(phone, 'contacts')).length, 1);
});

test('discarding a scan removes its photo and its recording', async () => {
  const { phone, id, scans } = await scanned();
  await scans.addNote(id, { uri: phone.files.putInCache(RECORDING, 'm4a'), seconds: 20 });
  await scans.discard(id);
  assert.deepEqual(phone.keptFiles(), []);
});
