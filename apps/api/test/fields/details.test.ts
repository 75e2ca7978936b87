import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isDoubtful } from '@cardhaul/domain';
import { readFields } from '../../src/reader/fields/readFields';
import { regionsOfCard } from '../../src/reader/fields/regionsOfCard';
import { blurred, fieldsOf, large, lineAt, typeset, valuesOf } from './typeset';

const emailsOf = (...rows) => valuesOf(fieldsOf(rows).emails);
const websitesOf = (...rows) => valuesOf(fieldsOf(rows).websites);
const numbersOf = (rows, region) => valuesOf(fieldsOf(rows, region).phones);
const labelsOf = (rows, region) => fieldsOf(rows, region).phones.map(({ label }) => label);

describe('An email', () => {
  for (const [slip, printed] of [
    ['capitals', 'ANN.LEE@NORVALE.COM'],
    ['a label that runs into it', 'E-mail.ann.lee@norvale.com'],
    ['spaces around the @', 'ann.lee @ norvale.com'],
    ['a space after a dot', 'ann. lee@norvale. com'],
    ['commas for dots', 'ann,lee@norvale,com'],
    ['a lost dot', 'ann.lee@norvalecom'],
    ['a misread ending', 'ann.lee@norvale.corn'],
    ['a phone number that runs into it', '212-555-0123ann.lee@norvale.com'],
    ['a website that runs into it', 'ann.lee@norvale.com-www.norvale.com'],
  ]) {
    it(`is read despite ${slip}`, () => {
      assert.deepEqual(emailsOf(printed), ['ann.lee@norvale.com']);
    });
  }

  it('gets back an initial l that was read as 1', () => {
    assert.deepEqual(emailsOf('1.moreau@norvale.com'), ['l.moreau@norvale.com']);
  });

  it('is joined when it breaks at the @', () => {
    assert.deepEqual(emailsOf('ann.lee@', 'norvale.com'), ['ann.lee@norvale.com']);
  });

  it('loses a one-letter label that runs into the name', () => {
    assert.deepEqual(emailsOf('Ann Lee', 'Eann@norvale.com'), ['ann@norvale.com']);
  });

  it('keeps the E of a name', () => {
    assert.deepEqual(emailsOf('Erin Lee', 'Erin@norvale.com'), ['erin@norvale.com']);
  });

  it('is not made of a social handle', () => {
    assert.deepEqual(emailsOf('Instagram @norvale.official'), []);
  });

  it('is in doubt when a letter was hard to read', () => {
    assert.ok(isDoubtful(fieldsOf([blurred('qwist@norvale.com', 'w')]).emails[0]));
  });

  it('is in doubt when its ending does not exist', () => {
    assert.ok(isDoubtful(fieldsOf(['ann@norvale.xq']).emails[0]));
  });
});

describe('A website', () => {
  it('gets a scheme', () => {
    assert.deepEqual(websitesOf('Web: WWW.NORVALE.COM'), ['https://www.norvale.com']);
  });

  it('keeps its own scheme and path', () => {
    assert.deepEqual(websitesOf('http://norvale.edu/~Lee'), ['http://norvale.edu/~Lee']);
  });

  it('needs no www', () => {
    assert.deepEqual(websitesOf('ann@norvale.io | norvale.io'), ['https://norvale.io']);
  });

  it('is never made up from an email', () => {
    assert.deepEqual(websitesOf('ann@norvale.com'), []);
  });

  it('is not an abbreviation that ends like a domain', () => {
    assert.deepEqual(websitesOf('M.Tech, B.Com', 'Norvale Co.Ltd', 'ASP.NET Developer'), []);
  });
});

describe('Words that a card prints twice', () => {
  it('repair an email from the name', () => {
    const emails = emailsOf('Ann Fairbank', blurred('ann.falrbank@norvale.com', 'l'));
    assert.deepEqual(emails, ['ann.fairbank@norvale.com']);
  });

  it('repair a name from the email', () => {
    const fields = fieldsOf([blurred('Ann Fairhank', 'h'), 'ann.fairbank@norvale.com']);
    assert.equal(fields.last_name.value, 'Fairbank');
  });

  it('repair a website from the company', () => {
    const websites = websitesOf(large('Amber Hill'), blurred('www.arnberhill.com', 'rn'));
    assert.deepEqual(websites, ['https://www.amberhill.com']);
  });

  it('confirm a letter that was hard to read', () => {
    const { emails } = fieldsOf([blurred('ann@norvale.com', 'v'), 'www.norvale.com']);
    assert.ok(!isDoubtful(emails[0]));
  });

  it('may differ when both were read clearly', () => {
    assert.deepEqual(emailsOf('ann@norvala.com', 'www.norvale.com'), ['ann@norvala.com']);
  });

  it('are not needed to repair a well-known mail provider', () => {
    assert.deepEqual(emailsOf(blurred('ann@gmall.com', 'l')), ['ann@gmail.com']);
  });
});

describe('A phone number', () => {
  for (const [form, printed] of [
    ['a bracketed trunk zero', '+44 (0)20 7946 0101'],
    ['00 for the plus', 'Tel. 0044 20 7946 0101'],
    ['a country code without a plus', 'Tel. 44 20 7946 0101'],
    ['a bracketed country code', '(+44) 20.7946.0101'],
    ['a letter O for a zero', '+44 20 7946 O101'],
    ['full-width digits', '＋４４ ２０ ７９４６ ０１０１'],
  ]) {
    it(`is normalised from ${form}`, () => {
      assert.deepEqual(numbersOf([printed]), ['+442079460101']);
    });
  }

  for (const [evidence, printed] of [
    ['another number', 'Fax +44 20 7946 0102'],
    ['the country in the address', '4 Mill Lane, Reading, United Kingdom'],
    ['the form of the postcode', 'Reading RG1 4QX'],
    ['the domain', 'www.norvale.co.uk'],
  ]) {
    it(`takes its country from ${evidence} before the device`, () => {
      assert.equal(numbersOf(['020 7946 0101', printed], 'DE')[0], '+442079460101');
    });
  }

  it("takes the device's country when the card shows none", () => {
    assert.deepEqual(numbersOf(['020 7946 0101'], 'GB'), ['+442079460101']);
  });

  it('takes no country from a domain that is sold to everyone', () => {
    assert.deepEqual(regionsOfCard(typeset(['ann@norvale.io']), 'GB'), ['GB']);
  });

  it('stays as printed, and in doubt, when it fits no country', () => {
    const [phone] = fieldsOf(['Tel. 7946-0101']).phones;
    assert.equal(phone.value, '7946-0101');
    assert.ok(isDoubtful(phone));
  });

  it('is guessed, and in doubt, when it ends in a range of lines', () => {
    const [phone] = fieldsOf(['Tel. +44 20 7946 0101-5']).phones;
    assert.equal(phone.value, '+442079460101');
    assert.ok(isDoubtful(phone));
  });

  it('keeps its extension', () => {
    assert.deepEqual(numbersOf(['Tél. 01 99 00 12 34, poste 56'], 'FR'), ['+33199001234 ext. 56']);
  });

  it('is parted from the next one on its line', () => {
    assert.deepEqual(numbersOf(['212 555 0123 212 555 0124']), ['+12125550123', '+12125550124']);
  });

  it('is parted from the postcode before it', () => {
    assert.deepEqual(numbersOf(['Albany, NY 12207 518-555-0123']), ['+15185550123']);
  });

  it('lends its first digits to the endings printed after it', () => {
    const numbers = numbersOf(['+44 20 7946 0101/02/03']);
    assert.deepEqual(numbers, ['+442079460101', '+442079460102', '+442079460103']);
  });

  it('lends its area code to a local number after it', () => {
    assert.equal(numbersOf(['020 7946 0101, 7946 0202'], 'GB')[1], '+442079460202');
  });

  it('is not split at the slash after an area code', () => {
    assert.deepEqual(numbersOf(['Tel. 069 / 90009 123'], 'DE'), ['+496990009123']);
  });

  for (const [kind, printed] of [
    ['a tax number', 'Steuernummer 069 900 09123'],
    ['a bank account', 'IBAN DE12 5001 0517 0648 4898 90'],
    ['opening hours', 'Mo-Fr 09.00-12.30 14.00-18.00'],
    ["a barcode's digits", '4012 8876 1123'],
    ['a date', '03.04.2026'],
    ['a post box', 'Postfach 030 1234'],
    ['a long postcode', 'Albany, NY 12207-1234'],
  ]) {
    it(`is not made of ${kind}`, () => {
      assert.deepEqual(numbersOf([printed], 'DE'), []);
    });
  }
});

describe("A phone's label", () => {
  it('comes from the word before the number', () => {
    assert.deepEqual(labelsOf(['Home 212-555-0123 Office fax 212-555-0124']), ['home', 'fax']);
  });

  it('can be one letter', () => {
    assert.deepEqual(labelsOf(['M 212 555 0123 F 212 555 0124']), ['mobile', 'fax']);
  });

  it('can follow the number', () => {
    assert.deepEqual(labelsOf(['212.555.0123 cell 212.555.0124 fax']), ['mobile', 'fax']);
  });

  it('can stand above the number', () => {
    assert.deepEqual(labelsOf(['Facsimile', '212-555-0123']), ['fax']);
  });

  it('can stand in a column of its own', () => {
    const lines = [lineAt(0, 0, { text: 'Fax' }), lineAt(200, 0, { text: '+1 212 555 0123' })];
    assert.equal(readFields([lines]).fields.phones[0].label, 'fax');
  });

  it('is understood in East Asian scripts', () => {
    assert.deepEqual(labelsOf(['传真：010-6500 1234'], 'CN'), ['fax']);
  });

  it('is work for a line that is both phone and fax', () => {
    assert.deepEqual(labelsOf(['Tel/Fax: 212-555-0123']), ['work']);
  });

  it('follows the numbering plan when none is printed', () => {
    assert.deepEqual(labelsOf(['+49 171 39200 12', '+33 1 99 00 12 34']), ['mobile', 'work']);
  });
});
