import { COLLECTIONS } from '@cardhaul/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { onServer, setUpHall } from '../support/sync/hall';
import { anyStep, createLedger, saveScan, takeStep } from '../support/sync/randomSteps';

const numRuns = Number(process.env.SYNC_RUNS ?? 5);
const seed = Number(process.env.SYNC_SEED ?? 1);

const hall = setUpHall();

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const timesIn = (records, text) => JSON.stringify(records).split(text).length - 1;

async function threePhonesSharingContact() {
  const team = await hall.api.createTeam({ roles: ['admin', 'admin'] });
  await team.owner.post('/contacts', { id: randomUUID(), first_name: 'Ann' }).expect(201);
  return Promise.all(team.people.map((person) => hall.phoneOf(person)));
}

/** Back at the hotel: a good network, the pile saved, and Retry on whatever was not saved. */
async function finishTheDay(phones) {
  for (const phone of phones) {
    phone.goOffline();
    await phone.restart();
    const { workspace } = phone;
    for (const scan of workspace.listScans()) await saveScan(workspace, scan);
    await workspace.retryNotSaved(workspace.listNotSaved());
    await phone.goOnline();
  }
  await Promise.all(phones.map((phone) => phone.sync()));
}

/** The one refusal that these steps can earn is a merge with a contact deleted meanwhile. */
function assertAllWasSent({ workspace }) {
  assert.deepEqual(workspace.listWaiting(), []);
  assert.deepEqual(
    workspace.listNotSaved().filter(({ op }) => op !== 'merge'),
    [],
  );
}

async function assertPhonesEqualServer(phones) {
  const contacts = byId(await onServer(phones[0], 'contacts'));
  for (const collection of COLLECTIONS) {
    const records = await onServer(phones[0], collection);
    const shown = records.filter(({ contact_id }) => !contact_id || contacts[contact_id]);
    for (const phone of phones) assert.deepEqual(byId(phone.list(collection)), byId(shown));
  }
}

async function assertNothingLostOrDoubled({ person }, ledger) {
  const contacts = byId(
    (await person.get('/contacts')).body.items.map(({ dedupe_key, ...contact }) => contact),
  );
  const notes = (await person.get('/notes')).body.items;
  for (const id of [...ledger.contacts, ...ledger.scans]) assert.ok(contacts[id], `${id} is lost`);
  for (const text of ledger.notes) assert.equal(timesIn(notes, text), 1, text);
  for (const value of ledger.values) {
    const times = timesIn([contacts, notes], value);
    assert.ok(
      times === 1 || (times === 0 && ledger.replaced.has(value)),
      `${value} is there ${times} times`,
    );
  }
  const cards = Object.values(contacts).filter(({ source }) => source === 'card');
  assert.equal(Object.values(contacts).flatMap(({ images }) => images).length, cards.length);
}

test('after any day on bad Wi-Fi, three phones equal the server, with nothing lost or doubled', async () => {
  const anyDay = fc.array(anyStep, { maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(anyDay, async (steps) => {
    const [phones, ledger] = [await threePhonesSharingContact(), createLedger()];
    for (const step of steps) await takeStep(phones[step.phone], step, ledger);
    await finishTheDay(phones);

    phones.forEach(assertAllWasSent);
    await assertPhonesEqualServer(phones);
    await assertNothingLostOrDoubled(phones[0], ledger);
  });
  await fc.assert(property.afterEach(hall.switchOff), { numRuns, seed });
});
