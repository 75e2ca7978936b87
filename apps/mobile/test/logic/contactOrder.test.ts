import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_FILTER, filterContacts } from '../../src/lib/search/contactFilter';
import { createContactSorter } from '../../src/lib/search/contactOrder';
import { sampleContact } from '../support/sampleRecords';

test('sorting by recent puts the newest contact first', () => {
  const monday = sampleContact({ created_at: '2027-03-08T09:00:00.000Z' });
  const tuesday = sampleContact({ created_at: '2027-03-09T09:00:00.000Z' });
  assert.deepEqual(createContactSorter('recent')([monday, tuesday]), [tuesday, monday]);
});

test('sorting by name ignores case and accents', () => {
  const [zoe, emile, dirk] = ['Zoe', 'Émile', 'dirk'].map((first_name) =>
    sampleContact({ first_name }),
  );
  assert.deepEqual(createContactSorter('name')([zoe, emile, dirk]), [dirk, emile, zoe]);
});

test('a contact without a name sorts by its company', () => {
  const ann = sampleContact({ first_name: 'Ann' });
  const globex = sampleContact({ company: 'Globex' });
  assert.deepEqual(createContactSorter('name')([globex, ann]), [ann, globex]);
});

test('after any run of changes, a sorter agrees with sorting afresh', () => {
  const pool = [...'dabcabed'].map((first_name) => sampleContact({ first_name }));
  const property = fc.property(fc.array(fc.shuffledSubarray(pool)), (lists) => {
    const sort = createContactSorter('name');
    for (const list of lists) assert.deepEqual(sort(list), createContactSorter('name')(list));
  });
  fc.assert(property, { seed: 1 });
});

test('a contact has to pass every filter that is set', () => {
  const wanted = sampleContact({ tag_ids: ['hot'], event_id: 'expo', owner_id: 'ann' });
  const nearMisses = [{ tag_ids: [] }, { event_id: null }, { owner_id: 'bo' }].map((change) => ({
    ...wanted,
    ...change,
  }));
  const filter = { tagId: 'hot', eventId: 'expo', ownerId: 'ann' };
  assert.deepEqual(filterContacts([wanted, ...nearMisses], filter), [wanted]);
});

test('a filter that is not set lets anything through', () => {
  const tagged = sampleContact({ tag_ids: ['hot'], event_id: 'expo', owner_id: 'ann' });
  assert.deepEqual(filterContacts([tagged], { ...NO_FILTER, tagId: 'hot' }), [tagged]);
});
