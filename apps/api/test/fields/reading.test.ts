import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { contactFieldsSchema } from '@cardhaul/domain';
import fc from 'fast-check';
import { readFields } from '../../src/reader/fields/readFields';
import { fieldsOf, huge, large, read, typeset, valuesOf } from './typeset';

const addressOf = (...rows) => fieldsOf(rows).address?.value;

const badgeWith = (...rows) =>
  read([large('Harbour World'), '3-5 May 2027', '', ...rows, '', large('EXHIBITOR')]);

function offersFor(field, { lines }) {
  return lines
    .filter(({ likelihood }) => likelihood[field])
    .sort((first, second) => second.likelihood[field] - first.likelihood[field])
    .map(({ text }) => text);
}

describe('The address', () => {
  it('can have its number between the street and the town', () => {
    assert.equal(addressOf('Jl. Pemuda 18 Klaten'), 'Jl. Pemuda 18 Klaten');
  });

  it('leaves out French opening hours above it', () => {
    assert.equal(
      addressOf('Du lundi au samedi, 6h30 à 19h30', '14 rue Haute, 37000 Tours'),
      '14 rue Haute, 37000 Tours',
    );
  });

  it('is joined from its lines', () => {
    const address = addressOf('1200 Mill Road', 'Suite 4', 'Albany, NY 12207');
    assert.equal(address, '1200 Mill Road, Suite 4, Albany, NY 12207');
  });

  it('keeps to its own column', () => {
    const address = addressOf(['Mühlweg 4', 'Tel. 069 90009 123'], ['60311 Frankfurt', 'Einkauf']);
    assert.equal(address, 'Mühlweg 4, 60311 Frankfurt');
  });

  it('takes in an unknown village between street and postcode', () => {
    assert.equal(
      addressOf('4 Mill Lane', 'Upper Wick', 'GL11 6DE'),
      '4 Mill Lane, Upper Wick, GL11 6DE',
    );
  });

  it('loses its label', () => {
    assert.equal(addressOf('Head Office: 4 Mill Lane, Reading'), '4 Mill Lane, Reading');
  });

  it('loses the phone number on its line', () => {
    assert.equal(addressOf('4 Mill Lane, Albany - Tel: 518-555-0123'), '4 Mill Lane, Albany');
  });

  it('leaves out a person named like a street', () => {
    assert.equal(addressOf('Robert Lane', '4 Mill Road, Albany'), '4 Mill Road, Albany');
  });

  it('is the first of two offices', () => {
    const address = addressOf('4 Mill Road', 'Albany, NY 12207', '9 Bay Street', 'Tampa, FL 33602');
    assert.equal(address, '4 Mill Road, Albany, NY 12207');
  });

  it('is recognised in Japanese, with its postal mark mended', () => {
    assert.equal(addressOf('T541-0053 大阪市中央区本町3-5-7'), '〒541-0053 大阪市中央区本町3-5-7');
  });
});

describe('A badge', () => {
  it('is told by its event and role', () => {
    assert.equal(badgeWith(huge('Ann Lee')).source, 'badge');
  });

  it('is not the card of someone who works in events', () => {
    const { source } = read([
      huge('Harbour Expo'),
      '',
      'Ann Lee',
      'Speaker',
      'ann@harbour.com',
      '212-555-0123',
    ]);
    assert.equal(source, 'card');
  });

  it('has its large given name joined to the family name', () => {
    const { fields } = badgeWith(huge('ANN'), large('Fairbank'), 'Veltro');
    assert.deepEqual([fields.first_name.value, fields.last_name.value], ['Ann', 'Fairbank']);
  });

  it('is named by the whole name under a nickname', () => {
    const { fields } = badgeWith(huge('Bob'), large('Robert Fairbank'), 'Veltro');
    assert.deepEqual([fields.first_name.value, fields.last_name.value], ['Robert', 'Fairbank']);
  });

  it('has its company under the name, before the town', () => {
    assert.equal(badgeWith(huge('Ann Lee'), 'Veltro', 'Albany, NY').fields.company.value, 'Veltro');
  });

  it('gives neither its event nor its sponsor as the company', () => {
    const { fields } = badgeWith(huge('Ann Lee'), '', 'Sponsored by', large('Veltro Inc.'));
    assert.equal(fields.company, undefined);
  });

  it('has its company under the name, not in the undated logo above', () => {
    const { fields } = read([huge('RetailTech Live'), huge('Ann Lee'), 'Veltro', '', 'VISITOR']);
    assert.equal(fields.company.value, 'Veltro');
  });

  it('names a wearer whose unfamiliar name is smaller than the logo', () => {
    const { fields } = read([
      huge('Veltro'),
      '',
      large('Tjebbe Verkuijlen'),
      'Norvale BV',
      'VISITOR',
    ]);
    assert.equal(fields.last_name.value, 'Verkuijlen');
  });

  it('gives no ribbon as the job title', () => {
    const { fields } = badgeWith(huge('Ann Lee'), large('SPEAKER'), large('PAST PRESIDENT'));
    assert.equal(fields.job_title, undefined);
  });

  it('keeps a job that is also the name of a role', () => {
    assert.equal(badgeWith(huge('Ann Lee'), 'Buyer', 'Veltro').fields.job_title.value, 'Buyer');
  });
});

describe('A reading', () => {
  const front = typeset([large('Ann Lee'), 'Buyer', '+1 212 555 0123']);
  const back = typeset([huge('Norvale Ltd'), '', 'Tel. +1 (212) 555-0123']);

  it('makes one contact of both sides', () => {
    const { fields } = readFields([front, back]);
    assert.deepEqual([fields.last_name.value, fields.company.value], ['Lee', 'Norvale Ltd']);
  });

  it('has a number once when both sides print it', () => {
    assert.deepEqual(valuesOf(readFields([front, back]).fields.phones), ['+12125550123']);
  });

  it("lets a QR code outrank the print, and keeps the rest of the print's fields", () => {
    const { fields } = readFields([front], { code: 'MECARD:N:Leigh,Anne;;' });
    assert.deepEqual([fields.last_name.value, fields.job_title.value], ['Leigh', 'Buyer']);
  });

  it('offers the likeliest line for a field first', () => {
    const reading = read([huge('NORVALE'), '', 'Ann Lee', 'Buyer', '', 'Norvale Pumps Ltd']);
    assert.deepEqual(offersFor('company', reading), ['Norvale Pumps Ltd', 'NORVALE']);
  });

  it("offers a second person's name in parts that fit the fields", () => {
    const reading = read([large('Ann Lee'), 'Owner', '', 'TOM BAKER']);
    assert.deepEqual(offersFor('last_name', reading), ['Lee', 'Baker']);
  });

  it('still carries a line that fits no field', () => {
    const { lines } = read([large('Ann Lee'), 'Buyer', '', '', 'We come to you!']);
    assert.ok(lines.some(({ text }) => text === 'We come to you!'));
  });

  it('is empty for a card without print', () => {
    assert.deepEqual(readFields([[]]).fields, { emails: [], phones: [], websites: [] });
  });

  it('holds only values that a contact can, whatever is printed', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        'Ann Lee',
        ' Manager',
        ' Ltd',
        '@a.com',
        'www.',
        '212 555 0123',
        ' Road, ',
        '王',
        'W'.repeat(120),
      ),
    );
    const row = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(''));
    const isSavable = (rows) => {
      const { emails, phones, websites, ...singles } = fieldsOf(rows);
      contactFieldsSchema.partial().parse({
        ...Object.fromEntries(Object.entries(singles).map(([field, { value }]) => [field, value])),
        emails: valuesOf(emails),
        websites: valuesOf(websites),
        phones: phones.map(({ label, value }) => ({ label, number: value })),
      });
    };
    fc.assert(fc.property(fc.array(row), isSavable), { seed: 1 });
  });
});
