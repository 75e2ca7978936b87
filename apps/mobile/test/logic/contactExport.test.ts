import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'papaparse';
import { contactsCsv } from '../../src/lib/export/contactsCsv';
import { exportContacts } from '../../src/lib/export/exportContacts';
import { sampleContact, sampleNote, sampleRecord } from '../support/sampleRecords';

const NO_RECORDS = { notes: [], tags: [], events: [], members: [], fields: [] };
const maya = sampleRecord({ display_name: 'Maya Chen', email: 'maya@team.example' });
const noonOnMarch = (day) => new Date(2027, 2, day, 12).toISOString();

function exportedRow(fields, records = {}, crm = 'salesforce') {
  const csv = contactsCsv([sampleContact(fields)], { ...NO_RECORDS, ...records }, crm);
  return parse(csv, { header: true }).data[0];
}

function exportedCustomValue(type, value) {
  const field = sampleRecord({ label: 'Custom', type });
  return exportedRow({ custom_values: [{ field_id: field.id, value }] }, { fields: [field] })
    .Custom;
}

test('the CSV starts with the mark that makes Excel read accents', () => {
  const bytes = Buffer.from(contactsCsv([], NO_RECORDS, 'hubspot'));
  assert.equal(bytes.subarray(0, 3).toString('hex'), 'efbbbf');
});

test('each CRM gets a column under its own name', () => {
  assert.equal(exportedRow({ job_title: 'Buyer' }, {}, 'hubspot')['Job Title'], 'Buyer');
  assert.equal(exportedRow({ job_title: 'Buyer' }, {}, 'salesforce').Title, 'Buyer');
});

test('commas, quotes and non-Latin text read back the same', () => {
  const company = 'Müller, "Söhne" & 山田';
  assert.equal(exportedRow({ company }).Company, company);
});

for (const formula of ['=1+1', '+SUM(A1)', '-2+3', '@SUM(A1)']) {
  test(`the company "${formula}" does not run as a formula`, () => {
    assert.equal(exportedRow({ company: formula }).Company, `'${formula}`);
  });
}

test('the label of a custom field does not run as a formula', () => {
  const fields = [sampleRecord({ label: '=1+1', type: 'text' })];
  assert.ok("'=1+1" in exportedRow({}, { fields }));
});

test('a phone number is kept as text by white space alone', () => {
  const phones = [{ label: 'work', number: '+442079460000 ext. 12' }];
  assert.equal(exportedRow({ phones }).Phone, '\t+442079460000 ext. 12');
});

test('a formula typed as a phone number does not run', () => {
  const phones = [{ label: 'work', number: '+123+SUM(A1)' }];
  assert.equal(exportedRow({ phones }).Phone, "'+123+SUM(A1)");
});

test('each phone lands in the column of its label, and a second of a kind is kept', () => {
  const labels = ['fax', 'mobile', 'mobile', 'work'];
  const row = exportedRow({
    phones: labels.map((label, index) => ({ label, number: `+10${index}` })),
  });
  const cells = [row.Fax, row['Mobile Phone'], row['Other Phones'], row.Phone];
  assert.deepEqual(cells, ['\t+100', '\t+101', 'mobile +102', '\t+103']);
});

test('tags, event and owner are written as a CRM knows them, not as ids', () => {
  const tags = [sampleRecord({ name: 'Hot lead' }), sampleRecord({ name: 'Press' })];
  const event = sampleRecord({ name: 'Packaging Week' });
  const row = exportedRow(
    { tag_ids: [tags[0].id, 'deleted', tags[1].id], event_id: event.id, owner_id: maya.id },
    { tags, events: [event], members: [maya] },
  );
  assert.deepEqual(
    [row.Tags, row.Event, row['Record Owner']],
    ['Hot lead; Press', 'Packaging Week', maya.email],
  );
});

test('notes share one cell, oldest first, each with its day and author', () => {
  const contact = sampleContact({});
  const notes = [
    sampleNote(contact, null, { kind: 'voice', author_id: 'gone', created_at: noonOnMarch(10) }),
    sampleNote(contact, 'Wants a demo', { author_id: maya.id, created_at: noonOnMarch(9) }),
  ];
  assert.equal(
    exportedRow(contact, { notes, members: [maya] }).Description,
    '2027-03-09 Maya Chen: Wants a demo\n2027-03-10 Former member: (voice note)',
  );
});

test('a negative custom number stays a number', () => {
  assert.equal(exportedCustomValue('number', '-1200.5'), '-1200.5');
});

test('a custom text of digits keeps its leading zeros', () => {
  assert.equal(exportedCustomValue('text', '00420'), '\t00420');
});

test('a vCard export holds a card for each contact and no team notes', () => {
  const contacts = [sampleContact({ first_name: 'Ann' }), sampleContact({ company: 'Globex' })];
  const notes = [sampleNote(contacts[0], 'Hard bargainer')];
  const { text } = exportContacts(contacts, { ...NO_RECORDS, notes }, 'vcards');
  assert.equal(text.match(/^BEGIN:VCARD$/gm).length, 2);
  assert.doesNotMatch(text, /bargainer/);
});
