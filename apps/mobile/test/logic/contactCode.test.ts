import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contactCode } from '../../src/lib/contactCode';

const CARD = {
  name: 'Ann Lee',
  title: 'Buyer',
  company: 'Acme',
  phone: '+442079460018',
  email: 'ann@acme.com',
  website: 'https://acme.com',
};

const propertiesOf = (vCard) => vCard.match(/^(FN|ORG|TITLE|TEL|EMAIL|URL)/gm);

test('the offline code holds the whole card', () => {
  assert.deepEqual(propertiesOf(contactCode(CARD)), ['FN', 'ORG', 'TITLE', 'TEL', 'EMAIL', 'URL']);
});

test('a card too long for a QR code gives its name, phone and email', () => {
  const long = {
    title: '長'.repeat(200),
    company: '長'.repeat(200),
    website: `https://a.jp/${'長'.repeat(400)}`,
  };
  assert.deepEqual(propertiesOf(contactCode({ ...CARD, ...long })), ['FN', 'TEL', 'EMAIL']);
});
