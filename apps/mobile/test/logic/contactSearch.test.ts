import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ContactIndex } from '../../src/lib/search/ContactIndex';
import { createSearch } from '../../src/lib/search/contactSearch';
import { matchHint } from '../../src/lib/search/matchHint';
import { sampleContact, sampleNote, sampleRecord } from '../support/sampleRecords';

const north = sampleRecord({ name: 'Territory North' });
const jorg = sampleContact({
  first_name: 'Jörg',
  last_name: 'Müller',
  job_title: 'Buyer',
  company: 'Acme, Inc.',
  emails: ['j.mueller@acme.example'],
  phones: [{ label: 'work', number: '+442079460000' }],
});
const ann = sampleContact({
  first_name: 'Ann',
  last_name: 'O’Neill-Weiß',
  company: 'AT&T',
  phones: [{ label: 'mobile', number: '+14155550132' }],
  tag_ids: [north.id],
});
const taro = sampleContact({
  first_name: '太郎',
  last_name: '山田',
  company: 'サクラ精機株式会社',
});
const everyone = [jorg, ann, taro];
const note = sampleNote(
  jorg,
  'Met at the café on day two.\nPlanning a line for 2028, wants 40 pumps',
);

function indexFully(index, records) {
  index.update({ contacts: everyone, notes: [note], tags: [north], ...records });
  while (!index.isComplete) index.step();
  return index;
}

const newIndex = (records = {}) => indexFully(new ContactIndex(), records);

const find = (index, contacts, query) => createSearch(index.lookUp(contacts))(query);

const SEARCHES = [
  ['in any case and without accents', 'JORG muller', jorg],
  ['by words from several fields in any order', 'acme muller', jorg],
  ['by an umlaut spelled out', 'joerg', jorg],
  ['by a letter that has no accent to drop', 'weiss', ann],
  ['with either apostrophe', "o'neill", ann],
  ['by a company pasted with its punctuation', ' "Acme, Inc."\u200b', jorg],
  ['by a company with an ampersand', 'at&t', ann],
  ['by job title', 'buyer', jorg],
  ['by email address', 'J.Mueller@acme.example', jorg],
  ['by a national phone number', '020 7946', jorg],
  ['by a number with 00 for the plus', '0044 20 7946', jorg],
  ['by a number with (0) in it', '+44 (0)20 7946-0000', jorg],
  ['by a number with its area code in brackets', '(415) 555-0132', ann],
  ['by a number in full-width digits', '０２０　７９４６', jorg],
  ['by a name and a number together', 'ann 555 01', ann],
  ['by tag', 'north', ann],
  ['by a word of a note', 'cafe', jorg],
  ['by a number in a note', 'pumps 2028', jorg],
  ['by a Japanese name written without a space', '山田太郎', taro],
  ['by part of a Japanese company', '精機', taro],
  ['by katakana typed as hiragana', 'さくら', taro],
  ['by half-width katakana', 'ｻｸﾗ', taro],
];

for (const [how, query, contact] of SEARCHES) {
  test(`a contact is found ${how}`, () => {
    assert.deepEqual(find(newIndex(), everyone, query), [contact]);
  });
}

test('every word of a search has to match', () => {
  assert.deepEqual(find(newIndex(), everyone, 'muller north'), []);
});

test('a search of only punctuation keeps everyone', () => {
  assert.deepEqual(find(newIndex(), everyone, ' +( '), everyone);
});

test('a match in a name comes before a match in a note', () => {
  assert.deepEqual(find(newIndex(), everyone, 'ann'), [ann, jorg]);
});

test('an edited contact is found by its new values only', () => {
  const moved = { ...ann, company: 'Globex' };
  const index = indexFully(newIndex(), { contacts: [jorg, moved, taro] });
  assert.deepEqual([find(index, [moved], 'globex'), find(index, [moved], 'at&t')], [[moved], []]);
});

test('a deleted note is no longer searched', () => {
  const index = indexFully(newIndex(), { notes: [] });
  assert.deepEqual(find(index, everyone, 'pumps'), []);
});

test('a note moved by a merge finds the contact that has it now', () => {
  const index = indexFully(newIndex(), { notes: [{ ...note, contact_id: taro.id }] });
  assert.deepEqual(find(index, everyone, 'pumps'), [taro]);
});

test('a renamed tag is found by its new name', () => {
  const index = indexFully(newIndex(), { tags: [{ ...north, name: 'Nordics' }] });
  assert.deepEqual(find(index, everyone, 'nordics'), [ann]);
});

test('each keystroke finds the same as pasting the text so far', () => {
  const index = newIndex();
  const search = createSearch(index.lookUp(everyone));
  for (const [, query] of SEARCHES) {
    for (let length = 1; length <= query.length; length += 1) {
      const typed = query.slice(0, length);
      assert.deepEqual(search(typed), find(index, everyone, typed), typed);
    }
  }
});

test('one edit among a thousand contacts is indexed in a single step', () => {
  const contacts = Array.from({ length: 1000 }, () => sampleContact({ first_name: 'Sam' }));
  const index = newIndex({ contacts, notes: [] });
  index.update({ contacts: contacts.with(500, { ...contacts[500] }), notes: [], tags: [north] });
  index.step();
  assert.ok(index.isComplete);
});

test('a match that the row already shows needs no hint', () => {
  assert.equal(matchHint(jorg, [note.text], 'muller buyer'), null);
});

test('the hint for a number is the phone number, spaced for reading', () => {
  assert.equal(matchHint(jorg, [], '020 7946'), '+44 20 7946 0000');
});

test('the hint for a word late in a note starts just before it', () => {
  assert.equal(matchHint(jorg, [note.text], 'acme pumps'), '…2028, wants 40 pumps');
});
