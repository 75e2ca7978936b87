import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseBadgeCode, withBadgeCode } from '../src';

const vcard = (...lines) => ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD'].join('\r\n');
const fieldsOf = (code) => parseBadgeCode(code, 'GB').fields;
const annWith = (...lines) => fieldsOf(vcard('N:Lee;Ann', ...lines));
const nameOf = (code) => [fieldsOf(code).first_name?.value, fieldsOf(code).last_name?.value];
const read = (value) => ({ value, confidence: 0.7 });

describe('a vCard code', () => {
  it('gives the name without its honorific', () => {
    assert.deepEqual(nameOf(vcard('N:Lee;Ann;;Dr.;PhD', 'FN:Dr. Ann Lee PhD')), ['Ann', 'Lee']);
  });

  it('may hold only a formatted name', () => {
    assert.deepEqual(nameOf(vcard('FN:Dr. Jan van der Berg')), ['Jan', 'van der Berg']);
  });

  it('may end its lines with line feeds alone', () => {
    assert.deepEqual(nameOf('begin:vcard\nn:Lee;Ann\nend:vcard'), ['Ann', 'Lee']);
  });

  it('may be quoted-printable UTF-8 over two lines', () => {
    assert.deepEqual(
      nameOf(vcard('N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=', '=BCller;J=C3=B6rg')),
      ['Jörg', 'Müller'],
    );
  });

  it('may pad a quoted-printable line break with spaces', () => {
    assert.deepEqual(nameOf(vcard('N;ENCODING=QUOTED-PRINTABLE:Le=  ', 'e;Ann')), ['Ann', 'Lee']);
  });

  it('may be quoted-printable Windows-1252', () => {
    assert.deepEqual(
      nameOf(vcard('N;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:=8Aimek;J=F6rg')),
      ['Jörg', 'Šimek'],
    );
  });

  it('leaves out a value in a character set that it cannot decode', () => {
    assert.equal(
      annWith('TITLE;CHARSET=X-UNKNOWN;ENCODING=QUOTED-PRINTABLE:=95=94').job_title,
      undefined,
    );
  });

  it('may fold a long line', () => {
    assert.equal(annWith('TITLE:Head of Pur', ' chasing').job_title.value, 'Head of Purchasing');
  });

  it('gives the company without its department', () => {
    assert.equal(annWith('ORG:Lee\\; Berg\\, Ltd;Sales').company.value, 'Lee; Berg, Ltd');
  });

  it('gives the work address rather than the home one', () => {
    assert.equal(
      annWith('ADR;HOME:;;1 Lane;Leeds', 'ADR;WORK:;;2 Road;York;;YO1 7HH;').address.value,
      '2 Road, York, YO1 7HH',
    );
  });

  it('may group and escape a web address as Gmail does', () => {
    assert.equal(annWith('item1.URL:http\\://acme.test').websites[0].value, 'http://acme.test');
  });

  it('labels a work fax as a fax', () => {
    assert.equal(annWith('TEL;WORK;FAX:020 7946 0000').phones[0].label, 'fax');
  });

  it('may give a phone as a tel: address with an extension', () => {
    assert.equal(
      annWith('TEL;VALUE=uri;TYPE="work,voice":tel:+44-20-7946-0000;ext=12').phones[0].value,
      '+442079460000 ext. 12',
    );
  });

  it('keeps a number of no known country as written, and doubtful', () => {
    assert.deepEqual(annWith('TEL:555 12').phones, [
      { label: 'other', value: '555 12', confidence: 0.5 },
    ]);
  });

  it('leaves out words in place of a number', () => {
    assert.deepEqual(annWith('TEL:none').phones, []);
  });

  it('takes no name from a company card', () => {
    assert.deepEqual(nameOf(vcard('N:;;;;', 'FN:Acme Tools', 'ORG:Acme Tools')), [
      undefined,
      undefined,
    ]);
  });

  it('keeps its note', () => {
    assert.equal(
      parseBadgeCode(vcard('N:Lee;Ann', 'NOTE:Hall 4\\nStand 12')).note,
      'Hall 4\nStand 12',
    );
  });
});

describe('other codes', () => {
  it('a MECARD gives its name family name first', () => {
    assert.deepEqual(nameOf('MECARD:N:Lee,Ann;EMAIL:ann@acme.test;;'), ['Ann', 'Lee']);
  });

  it('a BIZCARD labels its phones', () => {
    assert.deepEqual(
      fieldsOf('BIZCARD:N:Ann;X:Lee;B:02079460000;M:07400123456;;').phones.map(
        ({ label }) => label,
      ),
      ['work', 'mobile'],
    );
  });

  it('a web address is a website', () => {
    assert.deepEqual(parseBadgeCode('HTTPS://Acme.test/Ann'), {
      kind: 'website',
      website: 'https://acme.test/Ann',
    });
  });

  it('a script address is only text', () => {
    assert.equal(parseBadgeCode('javascript:alert(1)').kind, 'text');
  });

  it('an opaque id is text without its control characters', () => {
    assert.deepEqual(parseBadgeCode('A17\u001f204\0'), { kind: 'text', text: 'A17 204' });
  });
});

describe('a code beside the print', () => {
  const printed = {
    last_name: read('Lea'),
    company: read('Acme'),
    emails: [],
    phones: [],
    websites: [read('https://acme.test')],
  };

  it('outranks the print for a field it holds', () => {
    assert.equal(withBadgeCode(printed, 'MECARD:N:Lee,Ann;;').last_name.value, 'Lee');
  });

  it('leaves the print the fields it lacks', () => {
    assert.equal(withBadgeCode(printed, 'MECARD:N:Lee,Ann;;').company.value, 'Acme');
  });

  it('leaves the print a kind of phone that it lacks', () => {
    const phones = [
      { label: 'mobile', ...read('+447400000000') },
      { label: 'fax', ...read('+442079460001') },
    ];
    const fields = withBadgeCode({ ...printed, phones }, 'BIZCARD:N:Ann;M:+447400123456;;');
    assert.deepEqual(
      fields.phones.map(({ value }) => value),
      ['+447400123456', '+442079460001'],
    );
  });

  it('adds its web address to the printed one', () => {
    assert.deepEqual(
      withBadgeCode(printed, 'https://expo.test/17').websites.map(({ value }) => value),
      ['https://acme.test', 'https://expo.test/17'],
    );
  });
});
