import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  automaticMergeTarget,
  buildMatchIndex,
  dedupeKey,
  findIndexedMatches,
  likelyDuplicates,
} from '../src';
import { person } from './support';

const phone = '+442079460000';
const matchesOf = (candidate, saved) => findIndexedMatches(candidate, buildMatchIndex(saved));
const kindOf = (candidate, saved) => matchesOf(candidate, [saved])[0]?.kind;

describe('the dedupe key', () => {
  it('is the email when there is one', () => {
    assert.equal(dedupeKey(person('Ann Lee', { email: 'Ann@Acme.test', phone })), 'ann@acme.test');
  });

  it('is the phone digits when there is no email', () => {
    assert.equal(dedupeKey(person('Ann Lee', { phone })), '442079460000');
  });

  it('is the name and company when there is neither', () => {
    assert.equal(dedupeKey(person('Ann Lee', { company: 'Acme' })), 'ann|lee|acme');
  });
});

describe('the same person', () => {
  it('shares a personal email in any case', () => {
    assert.equal(
      kindOf(person('', { email: 'ANN@acme.test' }), person('Ann Lee', { email: 'ann@acme.test' })),
      'same-person',
    );
  });

  it('shares a full name and a phone in any format', () => {
    assert.equal(
      kindOf(person('Ann Lee', { phone: '(020) 7946-0000' }), person('Ann Lee', { phone })),
      'same-person',
    );
  });

  it('shares a full name and a company, with or without its legal form', () => {
    assert.equal(
      kindOf(person('Ann Lee', { company: 'ACME Ltd.' }), person('Ann Lee', { company: 'Acme' })),
      'same-person',
    );
  });

  it('may spell an umlaut out', () => {
    assert.equal(
      kindOf(person('Joerg Mueller', { phone }), person('Jörg Müller', { phone })),
      'same-person',
    );
  });

  it('may have given and family name swapped', () => {
    assert.equal(
      kindOf(person('Wei Chen', { phone }), person('Chen Wei', { phone })),
      'same-person',
    );
  });
});

describe('a likely duplicate', () => {
  for (const name of ['C. Carter', 'Chris Carter', 'Christopher Carler', '']) {
    it(`is "${name}" with the number of Christopher Carter`, () => {
      assert.equal(
        kindOf(person(name, { phone }), person('Christopher Carter', { phone })),
        'likely',
      );
    });
  }

  it('is one name twice with nothing else', () => {
    assert.equal(kindOf(person('Ann Lee'), person('ann lee')), 'likely');
  });

  it('is listed once for each pair', () => {
    const [first, second] = [person('Ann Lee', { phone }), person('A. Lee', { phone })];
    assert.deepEqual(likelyDuplicates([first, person('Bo Berg', { phone }), second]), [
      { first, second, kind: 'likely' },
    ]);
  });
});

describe('colleagues', () => {
  it('share a switchboard', () => {
    assert.equal(kindOf(person('Ann Lee', { phone }), person('Bo Berg', { phone })), 'same-number');
  });

  it('may differ only in the ending of their given names', () => {
    assert.equal(
      kindOf(person('Maria Rossi', { phone }), person('Mario Rossi', { phone })),
      'same-number',
    );
  });

  for (const email of ['info@acme.test', 'sales.emea@acme.test', 'acmetools@mail.test']) {
    it(`share ${email}`, () => {
      const company = 'Acme Tools';
      assert.equal(
        kindOf(person('Ann Lee', { email, company }), person('Bo Berg', { email, company })),
        'same-address',
      );
    });
  }
});

describe('no match', () => {
  it('comes from blank values', () => {
    assert.equal(kindOf(person(''), person('')), undefined);
  });

  it('comes from one name at two companies', () => {
    assert.equal(
      kindOf(person('Ann Lee', { company: 'Acme' }), person('Ann Lee', { company: 'Borealis' })),
      undefined,
    );
  });

  it('comes from the same digits in two countries', () => {
    assert.equal(
      kindOf(person('Ann Lee', { phone: '+12079460000' }), person('Ann Lee', { phone })),
      undefined,
    );
  });

  it('comes from two extensions of one number', () => {
    assert.equal(
      kindOf(person('', { phone: phone + ' ext. 1' }), person('', { phone: phone + ' ext. 2' })),
      undefined,
    );
  });

  it('comes from a contact that was told apart before', () => {
    assert.equal(
      kindOf(
        person('Ann Lee', { id: 'a', phone }),
        person('Ann Lee', { id: 'b', phone, distinct_from: ['a'] }),
      ),
      undefined,
    );
  });
});

describe('merging unasked', () => {
  const ann = person('Ann Lee', { email: 'ann@acme.test' });

  it('picks the one contact that is surely this person', () => {
    assert.equal(automaticMergeTarget(matchesOf({ ...ann }, [ann])), ann);
  });

  it('picks nobody when two are', () => {
    assert.equal(automaticMergeTarget(matchesOf({ ...ann }, [ann, { ...ann }])), undefined);
  });
});
