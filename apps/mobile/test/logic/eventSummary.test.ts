import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summariseEvent } from '../../src/lib/eventSummary';
import { sampleContact, sampleRecord } from '../support/sampleRecords';

const metAtShow = (fields = {}) => sampleContact({ event_id: 'show', owner_id: 'mia', ...fields });
const metInMarch = (day, hour) =>
  metAtShow({ created_at: new Date(2027, 2, day, hour).toISOString() });

test("another event's contacts are not counted", () => {
  const contacts = [metAtShow(), metAtShow({ event_id: 'other' })];

  assert.equal(summariseEvent('show', contacts, []).contacts.length, 1);
});

test("contacts are counted by the phone's own days, in order", () => {
  const contacts = [metInMarch(10, 0), metInMarch(9, 23), metInMarch(9, 0)];

  assert.deepEqual(summariseEvent('show', contacts, []).byDay, [
    { key: '2027-03-09', count: 2 },
    { key: '2027-03-10', count: 1 },
  ]);
});

test('the teammate with most contacts comes first', () => {
  const contacts = ['mia', 'adam', 'adam'].map((owner_id) => metAtShow({ owner_id }));

  assert.deepEqual(summariseEvent('show', contacts, []).byTeammate[0], { key: 'adam', count: 2 });
});

test('a company counts once however its name is printed', () => {
  const contacts = ['Müller AG', 'MULLER AG', null].map((company) => metAtShow({ company }));

  assert.equal(summariseEvent('show', contacts, []).companyCount, 1);
});

test('a contact whose task is done needs no follow-up', () => {
  const [called, forgotten] = [metAtShow(), metAtShow()];
  const tasks = [sampleRecord({ contact_id: called.id, status: 'done' })];

  assert.deepEqual(summariseEvent('show', [called, forgotten], tasks).withoutFollowUp, [forgotten]);
});
