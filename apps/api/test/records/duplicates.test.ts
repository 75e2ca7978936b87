import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { LIMITS } from '@cardhaul/domain';
import {
  ANN,
  activeContacts,
  addAnn,
  addContact,
  addEvent,
  addNote,
  edit,
  idsOf,
  merge,
  noteTexts,
  phoneEnding,
  pullOne,
  remove,
  uploadPhoto,
} from '../support/records';
import { lowerLimit } from '../support/refusals';
import { useTestApi } from '../support/testApi';

const api = useTestApi();
let admin, member;

beforeEach(async () => {
  ({ admin, member } = await api.createTeam());
});

const SWITCHBOARD = { company: 'Acme', phones: [phoneEnding(0)] };
const pullSurvivor = (merged) => pullOne(member, 'contacts', { id: merged.merged_into });

describe('saving someone who is in the directory', () => {
  it('merges on a personal email, filling empty fields and uniting phones', async () => {
    await addAnn(admin, { phones: [phoneEnding(1)] });

    const again = await addAnn(member, { job_title: 'Buyer', phones: [phoneEnding(2)] });

    const { job_title, phones, version } = await pullSurvivor(again);
    assert.deepEqual([job_title, phones, version], ['Buyer', [phoneEnding(1), phoneEnding(2)], 2]);
  });

  it('keeps both photos', async () => {
    const photos = [await uploadPhoto(admin), await uploadPhoto(member)];
    await addAnn(admin, { images: [photos[0]] });

    const again = await addAnn(member, { images: [photos[1]] });

    assert.deepEqual(idsOf((await pullSurvivor(again)).images), idsOf(photos));
  });

  it('keeps the newest photos when there are more than a contact can have', async (test) => {
    lowerLimit(test, 'photosPerContact', 1);
    await addAnn(admin, { images: [await uploadPhoto(admin)] });
    const newest = await uploadPhoto(member);

    const again = await addAnn(member, { images: [newest] });

    assert.deepEqual(idsOf((await pullSurvivor(again)).images), [newest.id]);
  });

  it('notes a new job title and a second event', async () => {
    const [spring, autumn] = [
      await addEvent(admin),
      await addEvent(admin, { name: 'Autumn Fair' }),
    ];
    const first = await addAnn(admin, { job_title: 'Buyer', event_id: spring.id });

    await addAnn(member, { job_title: 'Director', event_id: autumn.id });

    assert.deepEqual(await noteTexts(member, first), [
      'Kept from a merged duplicate:\nJob title: Director\nEvent: Autumn Fair',
    ]);
  });

  it('notes a phone that no longer fits in the list', async () => {
    const phones = Array.from({ length: LIMITS.valuesPerList }, (_, ending) => phoneEnding(ending));
    const first = await addAnn(admin, { phones });

    await addAnn(member, { phones: [phoneEnding(99)] });

    assert.match((await noteTexts(member, first))[0], /Phone: \+44 20 7946 0099$/);
  });

  it('leaves one contact with every phone and note after ten simultaneous saves', async () => {
    const saveWithNote = async (_, n) =>
      addNote(member, await addAnn(member, { phones: [phoneEnding(n)] }), `Note ${n}`);

    await Promise.all(Array.from({ length: 10 }, saveWithNote));

    const contacts = await activeContacts(admin);
    assert.deepEqual(
      contacts.map((contact) => contact.phones.length),
      [10],
    );
    assert.equal((await noteTexts(admin, contacts[0])).length, 10);
  });

  it('keeps two colleagues who share a switchboard apart', async () => {
    await addAnn(member, SWITCHBOARD);

    await addContact(member, { ...SWITCHBOARD, first_name: 'Bob', last_name: 'Stone' });

    assert.equal((await activeContacts(member)).length, 2);
  });

  it('does not guess between two contacts that both match', async () => {
    const first = await addAnn(admin);
    await addAnn(admin, { distinct_from: [first.id] });

    assert.equal((await addAnn(member)).status, 'active');
  });

  it('does not merge into a deleted contact', async () => {
    await remove(member, 'contacts', await addAnn(member));

    assert.equal((await addAnn(member)).status, 'active');
  });

  it('matches on an email that an edit added', async () => {
    const first = await edit(admin, 'contacts', await addContact(admin), { emails: ANN.emails });

    assert.equal((await addAnn(member)).merged_into, first.id);
  });
});

describe("Review's choice", () => {
  it('lets a member merge into a contact that the server would not have picked', async () => {
    const chosen = await addContact(admin, SWITCHBOARD);

    const saved = await addAnn(member, { ...SWITCHBOARD, merge_into: chosen.id });

    assert.equal(saved.merged_into, chosen.id);
  });

  it('follows a target that was merged meanwhile', async () => {
    const chosen = await addContact(admin);
    const survivor = await merge(admin, chosen, await addContact(admin));

    assert.equal((await addAnn(member, { merge_into: chosen.id })).merged_into, survivor.id);
  });

  it('saves the lead by itself when the target was deleted meanwhile', async () => {
    const chosen = await remove(admin, 'contacts', await addAnn(admin));

    assert.equal((await addAnn(member, { merge_into: chosen.id })).status, 'active');
  });

  it("remembers an admin's Save as new", async () => {
    const first = await addAnn(member);

    const second = await addAnn(admin, { distinct_from: [first.id] });

    assert.deepEqual([second.status, second.distinct_from], ['active', [first.id]]);
  });

  it('still saves as new when the look-alike was merged meanwhile', async () => {
    const first = await addAnn(member);
    const survivor = await merge(admin, first, await addContact(admin));

    const second = await addAnn(admin, { distinct_from: [first.id] });

    assert.deepEqual([second.status, second.distinct_from], ['active', [survivor.id]]);
  });

  it("merges a member's Save as new rather than lose the lead", async () => {
    const first = await addAnn(admin);

    assert.equal((await addAnn(member, { distinct_from: [first.id] })).merged_into, first.id);
  });

  it('lets a member say that a colleague is a different person', async () => {
    const ann = await addAnn(admin, SWITCHBOARD);
    const bob = { ...SWITCHBOARD, first_name: 'Bob', last_name: 'Stone', distinct_from: [ann.id] };

    assert.deepEqual((await addContact(member, bob)).distinct_from, [ann.id]);
  });
});
