import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contactAsText, customText } from '../../src/lib/contactDetails';
import { sampleContact } from '../support/sampleRecords';

const CUSTOM_VALUES = [
  ['number', '-1200000.12345', '-1,200,000.12345'],
  ['number', '2027', '2027'],
  ['date', '2027-03-09', '9 Mar 2027'],
  ['text', '0012345', '0012345'],
];

for (const [type, value, shown] of CUSTOM_VALUES) {
  test(`the custom ${type} ${value} is shown as ${shown}`, () => {
    const contact = sampleContact({ custom_values: [{ field_id: 'field', value }] });
    assert.equal(customText(contact, { id: 'field', type }), shown);
  });
}

test('a copied contact that is only a company names it once', () => {
  const contact = sampleContact({ company: 'Acme', emails: ['info@acme.example'] });
  assert.equal(contactAsText(contact), 'Acme\nEmail: info@acme.example');
});
