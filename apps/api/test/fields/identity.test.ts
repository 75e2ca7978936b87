import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isDoubtful } from '@cardhaul/domain';
import { readFields } from '../../src/reader/fields/readFields';
import { fieldsOf, huge, large, lineAt } from './typeset';

const titleOf = (...rows) => fieldsOf([large('Ann Lee'), ...rows]).job_title?.value;
const companyOf = (...rows) => fieldsOf([...rows, '', 'Ann Lee', 'Buyer']).company?.value;

describe('The job title', () => {
  for (const title of ['Vertriebsleiterin', "Chargée d'affaires", 'Satış Müdürü', '首席工程师']) {
    it(`is recognised in "${title}"`, () => {
      assert.ok(!isDoubtful(fieldsOf([large('Ann Lee'), title]).job_title));
    });
  }

  it('is not the department above it', () => {
    assert.equal(titleOf('Export Department', 'Team Leader'), 'Team Leader');
  });

  it('is parted from an East Asian department on its line', () => {
    assert.equal(titleOf('総務部 係長'), '係長');
  });

  it('is found beyond the name in a second script', () => {
    assert.equal(fieldsOf([huge('王建国'), 'Wang Jianguo', '经理']).job_title.value, '经理');
  });

  it('gets its lost spaces back', () => {
    assert.equal(titleOf('AREASALESMANAGER'), 'AREA SALES MANAGER');
  });

  it('is parted from the company on its line', () => {
    assert.equal(titleOf('Founder, Norvale Ltd'), 'Founder');
  });

  it('keeps the field of work on its line', () => {
    assert.equal(titleOf('Director, Human Resources'), 'Director, Human Resources');
  });

  it('is joined when it runs on to a second line', () => {
    assert.equal(titleOf('Head of', 'Coastal Surveys'), 'Head of Coastal Surveys');
  });

  it('is joined when it ends in a word that needs another', () => {
    assert.equal(titleOf('Head of Corporate', 'Finance'), 'Head of Corporate Finance');
  });

  it('keeps a grade in Roman numerals that was read as letters', () => {
    assert.equal(titleOf('Engineer ll'), 'Engineer II');
  });

  it("is not a shop's name that holds a job word", () => {
    const rows = ['Ann Lee', '', huge('CITY AUTO CONSULTANT'), '4 Mill Road', '212-555-0123'];
    assert.equal(fieldsOf(rows).job_title, undefined);
  });

  it('is joined when the job word has a line to itself', () => {
    assert.equal(titleOf('Regional Sales', 'Manager'), 'Regional Sales Manager');
  });

  for (const [kind, printed] of [
    ['a department', 'Export Department'],
    ['a slogan', 'Your partner in print'],
    ['a qualification', 'MBBS, FRCP'],
  ]) {
    it(`is left empty when ${kind} stands in its place`, () => {
      assert.equal(titleOf(printed), undefined);
    });
  }

  it('is in doubt when only its place under the name suggests it', () => {
    const { job_title } = fieldsOf([huge('Norvale Ltd'), '', large('Ann Lee'), 'Cheesemonger']);
    assert.equal(job_title.value, 'Cheesemonger');
    assert.ok(isDoubtful(job_title));
  });
});

describe('The company', () => {
  for (const company of ['Norvale GmbH', 'Norvale S.p.A.', 'PT. Norvale Jaya', '(주)노르베일']) {
    it(`is told by the legal form in "${company}"`, () => {
      assert.equal(companyOf('Quality First', '', company), company);
    });
  }

  it('is the legal name rather than the logo', () => {
    assert.equal(companyOf(huge('NORVALE'), '', 'Norvale Pumps Ltd'), 'Norvale Pumps Ltd');
  });

  it('is the line that the domain spells', () => {
    assert.equal(companyOf('Built To Last', '', 'Amber Hill', 'www.amberhill.com'), 'Amber Hill');
  });

  it('is never made up from a domain', () => {
    assert.equal(companyOf('ann@norvale.com', 'www.norvale.com'), undefined);
  });

  it('is joined with a legal form on the next line', () => {
    assert.equal(companyOf('Norvale Pumpen', 'GmbH & Co. KG'), 'Norvale Pumpen GmbH & Co. KG');
  });

  it('is joined from a logo of two lines', () => {
    assert.equal(companyOf(huge('COPPER'), huge('KETTLE')), 'COPPER KETTLE');
  });

  it('is joined with the smaller words that begin it', () => {
    assert.equal(companyOf('University of', huge('Norvale')), 'University of Norvale');
  });

  it('is parted from the address on its line', () => {
    assert.equal(companyOf('Norvale Ltd, 4 Mill Lane, Reading'), 'Norvale Ltd');
  });

  it('can be named like an address', () => {
    assert.equal(companyOf('Pier 9', '4 Mill Road, Albany', 'www.pier9.com'), 'Pier 9');
  });

  it("is a sole trader's name and trade", () => {
    const { company } = fieldsOf([huge('Ann Lee'), 'Photography', '', 'ann@annlee.com']);
    assert.equal(company.value, 'Ann Lee Photography');
  });

  it('is parted from the name it trades as', () => {
    assert.equal(companyOf('Norvale Pty Ltd trading as Veltro'), 'Norvale Pty Ltd');
  });

  it('is told by the last character of an East Asian shop', () => {
    assert.equal(companyOf('松葉庵'), '松葉庵');
  });

  it('is joined with the long legal form above it', () => {
    assert.equal(companyOf('国立大学法人', large('東雲大学')), '国立大学法人 東雲大学');
  });

  it('leaves out an emblem before it that was read as letters', () => {
    const lines = [
      lineAt(0, 0, huge('Ce')),
      lineAt(90, 0, huge('Norvale Bakery')),
      lineAt(0, 200, { text: '4 Mill Road, Albany' }),
      lineAt(0, 250, { text: '212-555-0123' }),
    ];
    assert.equal(readFields([lines]).fields.company.value, 'Norvale Bakery');
  });

  it('is not a handle after an icon', () => {
    assert.equal(companyOf('ann@norvale.com', 'f /norvale'), undefined);
  });

  it('is not the parent company', () => {
    assert.equal(companyOf(huge('Norvale'), 'A division of Veltro Inc.'), 'Norvale');
  });

  it('is not a certification mark', () => {
    assert.equal(companyOf('An ISO 9001 Certified Company'), undefined);
  });

  it("is not a scanner app's watermark", () => {
    assert.equal(companyOf(huge('Scanned with CamScanner')), undefined);
  });

  it('is in doubt when no word or domain confirms the logo', () => {
    const rows = [huge('Veltro'), '4 Mill Road, Albany', '', 'Ann Lee', 'Buyer'];
    assert.ok(isDoubtful(fieldsOf(rows).company));
  });

  it('is not in doubt when the domain confirms the logo', () => {
    assert.ok(!isDoubtful(fieldsOf([huge('Veltro'), '', 'Ann Lee', 'ann@veltro.com']).company));
  });

  it('is in doubt when it is joined from two lines that could each be a name', () => {
    const rows = [huge('Banc Norvale'), huge('Bank of Norvale'), '', 'Ann Lee', 'Buyer', 'Cardiff'];
    assert.ok(isDoubtful(fieldsOf(rows).company));
  });

  it('is in doubt when only its size suggests it', () => {
    assert.ok(isDoubtful(fieldsOf(['Ann Lee', 'Buyer', '', '', huge('Veltro')]).company));
  });
});
