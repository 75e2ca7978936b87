import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { LIMITS, mergeContactFields } from '../src';
import { person } from './support';

const merge = (survivor, loser) =>
  mergeContactFields(person('Ann Lee', survivor), person('Ann Lee', loser));

const anyContact = fc.record({
  job_title: fc.constantFrom(null, 'Buyer', 'Director'),
  company: fc.constantFrom(null, 'Acme', 'Borealis'),
  emails: fc.subarray(['a@acme.test', 'b@acme.test', 'c@acme.test']),
  phone: fc.constantFrom('+442079460000', '+4930123456'),
});

describe('a merge', () => {
  it('fills an empty field', () => {
    assert.equal(merge({}, { company: 'Acme' }).fields.company, 'Acme');
  });

  it('reports the value that it could not keep', () => {
    assert.deepEqual(merge({ job_title: 'Buyer' }, { job_title: 'Director' }).lostValues, [
      { field: 'job_title', value: 'Director' },
    ]);
  });

  it('reports nothing for a difference in case or punctuation', () => {
    assert.deepEqual(merge({ company: 'Acme Ltd.' }, { company: 'ACME LTD' }).lostValues, []);
  });

  it('keeps the international spelling of a number that both hold', () => {
    assert.deepEqual(merge({ phone: '020 7946 0000' }, { phone: '+442079460000' }).fields.phones, [
      { label: 'work', number: '+442079460000' },
    ]);
  });

  it('keeps an extension beside its switchboard', () => {
    assert.equal(
      merge({ phone: '+442079460000' }, { phone: '+442079460000 ext. 12' }).fields.phones.length,
      2,
    );
  });

  it('reports a second value of one custom field', () => {
    const budget = (value) => ({ custom_values: [{ field_id: 'budget', value }] });
    assert.deepEqual(merge(budget('10'), budget('20')).lostValues, [
      { field: 'custom_values.budget', value: '20' },
    ]);
  });

  it('reports what does not fit in a full list', () => {
    const emails = Array.from({ length: LIMITS.valuesPerList }, (_, index) => index + '@acme.test');
    assert.deepEqual(merge({ emails }, { email: 'more@acme.test' }).lostValues, [
      { field: 'emails', value: 'more@acme.test' },
    ]);
  });

  it('keeps or reports every value of both contacts', () => {
    const losesNothing = fc.property(anyContact, anyContact, (survivor, loser) => {
      const result = JSON.stringify(merge(survivor, loser));
      const values = [survivor, loser].flatMap(Object.values).flat().filter(Boolean);
      assert.deepEqual(
        values.filter((value) => !result.includes(value)),
        [],
      );
    });
    fc.assert(losesNothing, { seed: 1 });
  });

  it('changes nothing when repeated', () => {
    const isStable = fc.property(anyContact, anyContact, (survivor, loser) => {
      const once = merge(survivor, loser).fields;
      assert.deepEqual(merge(once, loser).fields, once);
    });
    fc.assert(isStable, { seed: 1 });
  });
});
