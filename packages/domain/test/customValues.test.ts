import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { customValueProblem, parseTypedNumber } from '../src';

describe('a typed number', () => {
  for (const typed of ['1200.50', '1200,50', '1,200.50', '1.200,50', '1 200,50', "1'200.50"]) {
    it(`${typed} is stored as 1200.50`, () => {
      assert.deepEqual(parseTypedNumber(typed), { value: '1200.50' });
    });
  }

  it('may be grouped the Indian way', () => {
    assert.deepEqual(parseTypedNumber('12,00,000'), { value: '1200000' });
  });

  it('is refused with both readings when it is ambiguous', () => {
    assert.deepEqual(parseTypedNumber('1,200'), {
      problem: '1,200 can be read two ways. Write 1200, or 1,2000 for a decimal.',
    });
  });

  it('is refused when it holds words', () => {
    assert.deepEqual(parseTypedNumber('about 12'), {
      problem: 'Enter a number, like 1200 or 12.5.',
    });
  });
});

describe('a stored custom value', () => {
  it('does not suit a date field when there is no such day', () => {
    assert.match(
      customValueProblem({ label: 'Renewal', type: 'date' }, '2027-02-30'),
      /Renewal takes a date/,
    );
  });
});
