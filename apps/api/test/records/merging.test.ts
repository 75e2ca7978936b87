import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { formatPhone } from '@cardhaul/domain';
import fc from 'fast-check';
import {
  activeContacts,
  addAnn,
  addContact,
  addNote,
  addTask,
  merge,
  noteTexts,
  phoneEnding,
  pull,
  pullOne,
  remove,
  sendEdit,
} from '../support/records';
import { useTestApi } from '../support/testApi';

const api = useTestApi();
let admin, member;

beforeEach(async () => {
  ({ admin, member } = await api.createTeam());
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
