import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  contactEditSchema,
  emailSchema,
  foldText,
  joinTeamSchema,
  newContactSchema,
  normalisePhone,
  normaliseWebsite,
  phoneLink,
  timeSchema,
} from '../src';

const id = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const refusalOf = (fields) =>
  newContactSchema.safeParse({ id, ...fields }).error?.issues[0].message;

describe('a phone number', () => {
  const spellings = [
    '020 7946 0000',
    '+44 (0)20 7946 0000',
    '(+44) 20.7946.0000',
    '0044 20 7946 0000',
    '\u202a+44 20 7946‑0000\u202c',
    '０２０ ７９４６ ００００',
  ];
  for (const typed of spellings) {
    it(`typed as ${typed} in Britain is +442079460000`, () => {
      assert.equal(normalisePhone(typed, 'GB'), '+442079460000');
    });
  }

  it('with 00 for a plus is understood in America too', () => {
    assert.equal(normalisePhone('0044 20 7946 0000', 'US'), '+442079460000');
  });

  it('keeps its extension', () => {
    assert.equal(normalisePhone('020 7946 0000 x12', 'GB'), '+442079460000 ext. 12');
  });

  it('is given no country in which it is not valid', () => {
    assert.equal(normalisePhone('020 7946 0000', 'US'), null);
  });

  it('is dialled with a pause before its extension', () => {
    assert.equal(phoneLink('+442079460000 ext. 12'), 'tel:+442079460000,12');
  });
});

describe('a website', () => {
  it('is given a scheme', () => {
    assert.equal(normaliseWebsite(' WWW.Acme.test/ '), 'https://www.acme.test');
  });

  it('is never a script address', () => {
    assert.equal(normaliseWebsite('javascript://acme.test/%0Aalert(1)'), null);
  });
});

describe('typed text', () => {
  it('is an email when pasted with its name', () => {
    assert.equal(emailSchema.parse('Ann Lee <Ann@Acme.test> '), 'ann@acme.test');
  });

  it('is an invite code in any case and spacing', () => {
    assert.deepEqual(joinTeamSchema.parse({ invite_code: ' abcd 2345' }), {
      invite_code: 'ABCD2345',
    });
  });

  it('is compared without accents', () => {
    assert.equal(foldText('Jörg Łukasz İnan Straße'), 'jorg lukasz inan strasse');
  });

  it('is a time in UTC whatever its offset', () => {
    assert.equal(timeSchema.parse('2027-03-09T10:00:00+01:00'), '2027-03-09T09:00:00.000Z');
  });
});

describe('a contact', () => {
  it('needs one of name, company, email or phone', () => {
    assert.equal(
      refusalOf({ first_name: ' ', job_title: 'Buyer' }),
      'Add a name, company, email or phone.',
    );
  });

  it('is refused with the field that holds a NUL', () => {
    assert.equal(refusalOf({ company: 'Ac\0me' }), "Company has a character that can't be saved.");
  });

  it('is refused with the field that holds half an emoji', () => {
    assert.equal(
      refusalOf({ first_name: 'Ann \ud83d' }),
      "First name has a character that can't be saved.",
    );
  });

  it('may hold a whole emoji', () => {
    assert.equal(refusalOf({ first_name: 'Ann 😀' }), undefined);
  });

  it('is edited only in the fields that the edit names', () => {
    assert.deepEqual(contactEditSchema.parse({ version: 1, company: '' }), {
      version: 1,
      company: null,
    });
  });
});
