import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { LIMITS, formatPhone } from '@cardhaul/domain';
import fc from 'fast-check';
import {
  ANN,
  activeContacts,
  addAnn,
  addContact,
  addEvent,
  addNote,
  addTask,
  edit,
  idsOf,
  merge,
  noteTexts,
  pull,
  pullOne,
  remove,
  sendEdit,
  uploadPhoto,
  workPhone,
} from '../support/records';
import { useTestApi } from '../support/testApi';

const api = useTestApi();
let admin, member;

beforeEach(async () => {
  ({ admin, member } = await api.createTeam());
});

const phoneEnding = (ending) => workPhone(`+4420794600${String(ending).padStart(2, '0')}`);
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

describe('merging two saved contacts', () => {
  it('moves notes and tasks to the survivor', async () => {
    const loser = await addAnn(member);
    await addNote(member, loser);
    await addTask(member, loser);

    const survivor = await merge(admin, loser, await addContact(admin));

    const moved = [...(await pull(member, 'notes')), ...(await pull(member, 'tasks'))];
    assert.deepEqual(
      moved.map((record) => record.contact_id),
      [survivor.id, survivor.id],
    );
  });

  it('sends a queued task along a chain of merges', async () => {
    const first = await addAnn(member);
    const second = await merge(admin, first, await addContact(admin));
    const third = await merge(admin, second, await addContact(admin));

    assert.equal((await addTask(member, first)).contact_id, third.id);
  });

  it('answers an edit of the merged id with the survivor', async () => {
    const loser = await addAnn(member);
    const survivor = await merge(admin, loser, await addContact(admin));

    const { body } = await sendEdit(member, 'contacts', loser, { job_title: 'CEO' }).expect(409);

    assert.deepEqual(body.current, survivor);
  });

  it('keeps the survivor when the merged id is deleted', async () => {
    const loser = await addAnn(member);
    const survivor = await merge(admin, loser, await addContact(admin));

    await remove(member, 'contacts', loser);

    assert.deepEqual(await activeContacts(member), [survivor]);
  });

  it('keeps one contact when two admins merge in opposite directions', async () => {
    const [first, second] = [await addAnn(member), await addContact(member)];
    const survivor = await merge(admin, first, second);

    assert.deepEqual(await merge(admin, second, first), survivor);
  });

  it('refuses to merge into a deleted contact', async () => {
    const [live, deleted] = [await addAnn(member), await addContact(member)];
    await remove(member, 'contacts', deleted);

    await admin.post(`/contacts/${live.id}/merge`, { into: deleted.id }).expect(409);
  });

  it('remembers who was said not to be the loser', async () => {
    const loser = await addAnn(member);
    const namesake = await addAnn(admin, { distinct_from: [loser.id] });

    const survivor = await merge(admin, loser, await addContact(admin));

    assert.deepEqual(survivor.distinct_from, [namesake.id]);
  });

  it('leaves "not the same person" to owners and admins', async () => {
    const [first, second] = [await addAnn(member), await addContact(member)];

    await sendEdit(member, 'contacts', first, { distinct_from: [second.id] }).expect(403);
  });
});

describe('any mix of saves and merges', () => {
  const anyCard = fc.record({
    first_name: fc.constantFrom('Ann', 'Bob', ''),
    last_name: fc.constantFrom('Lee', 'Stone'),
    job_title: fc.constantFrom('Buyer', 'Director', ''),
    company: fc.constantFrom('Acme', 'Globex', ''),
    emails: fc.subarray(['ann@acme.example', 'info@acme.example']),
    phones: fc.subarray([1, 2, 3].map(phoneEnding)),
  });
  const anyCards = fc.array(anyCard, { minLength: 4, maxLength: 4 });
  const anyMerges = fc.array(fc.shuffledSubarray([0, 1, 2, 3], { minLength: 2, maxLength: 2 }), {
    maxLength: 3,
  });

  const wordsOnCard = ({ first_name, last_name, job_title, company, emails, phones }) => [
    ...[first_name, last_name, job_title, company, ...emails].filter(Boolean),
    ...phones.map((phone) => formatPhone(phone.number)),
  ];

  async function wordsKeptFor(person, saved) {
    const contact = await pullOne(person, 'contacts', saved);
    if (contact.merged_into) return wordsKeptFor(person, { id: contact.merged_into });
    return [...wordsOnCard(contact), ...(await noteTexts(person, contact))].join('\n');
  }

  it('keeps every value of every card, on its contact or in a note', async () => {
    const keepsEverything = fc.asyncProperty(anyCards, anyMerges, async (cards, merges) => {
      const { owner } = await api.createTeam({ roles: [] });
      const saved = [];
      for (const card of cards) saved.push(await addContact(owner, card));
      for (const [from, to] of merges) await merge(owner, saved[from], saved[to]);

      for (const [index, card] of cards.entries()) {
        const kept = await wordsKeptFor(owner, saved[index]);
        assert.deepEqual(
          wordsOnCard(card).filter((word) => !kept.includes(word)),
          [],
        );
      }
    });

    await fc.assert(keepsEverything, { seed: 400, numRuns: 25 });
  });
});
