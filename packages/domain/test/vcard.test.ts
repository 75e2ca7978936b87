import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import ICAL from 'ical.js';
import { toVCard } from '../src';

const readBack = (fields, property) =>
  new ICAL.Component(ICAL.parse(toVCard(fields))).getFirstPropertyValue(property);

describe('an exported vCard, read by an independent parser', () => {
  it('is version 3.0', () => {
    assert.equal(readBack({ first_name: 'Ann' }, 'version'), '3.0');
  });

  it('keeps commas and semicolons in a name', () => {
    assert.deepEqual(readBack({ first_name: 'Ann; Marie', last_name: 'Lee, Jr.' }, 'n'), [
      'Lee, Jr.',
      'Ann; Marie',
      '',
      '',
      '',
    ]);
  });

  it('keeps commas and semicolons in a company', () => {
    assert.equal(readBack({ company: 'Lee, Berg; Partners' }, 'org'), 'Lee, Berg; Partners');
  });

  it('keeps the line breaks of an address', () => {
    assert.equal(
      readBack({ address: 'Hauptstraße 1\n10115 Berlin' }, 'adr')[2],
      'Hauptstraße 1\n10115 Berlin',
    );
  });

  it('shows a Japanese name family name first', () => {
    assert.equal(readBack({ first_name: '花子', last_name: '山田' }, 'fn'), '山田 花子');
  });

  it('keeps a long non-Latin title whole', () => {
    const job_title = '海外営業本部 😀 Руководитель '.repeat(5).trim();
    assert.equal(readBack({ job_title }, 'title'), job_title);
  });

  it('lets no text start a property of its own', () => {
    assert.equal(readBack({ company: 'Acme\r\nNOTE:planted' }, 'note'), null);
  });

  it('is named after the company when there is no person', () => {
    assert.equal(readBack({ company: 'Acme' }, 'fn'), 'Acme');
  });
});

describe('the text of a vCard', () => {
  it('has no line over 75 bytes', () => {
    const lines = toVCard({ job_title: '部長'.repeat(60) }).split('\r\n');
    assert.deepEqual(
      lines.filter((line) => Buffer.byteLength(line) > 75),
      [],
    );
  });

  it('has an extension in the form that a phone dials', () => {
    assert.equal(
      readBack({ phones: [{ label: 'work', number: '+442079460000 ext. 12' }] }, 'tel'),
      '+442079460000,12',
    );
  });
});
