import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isDoubtful } from '@cardhaul/domain';
import { readFields } from '../../src/reader/fields/readFields';
import { fieldsOf, huge, large, lineAt } from './typeset';

const nameIn = ({ first_name, last_name }) => [first_name?.value, last_name?.value];
const nameOf = (...rows) => nameIn(fieldsOf(rows));
const titleOf = (...rows) => fieldsOf([large('Ann Lee'), ...rows]).job_title?.value;
const companyOf = (...rows) => fieldsOf([...rows, '', 'Ann Lee', 'Buyer']).company?.value;

describe('A printed name', () => {
  for (const [behaviour, printed, first, last] of [
    ['loses its honorifics', 'Prof. Dr.-Ing. Uta Brandner', 'Uta', 'Brandner'],
    ['loses the degrees after a comma', 'Ann Lee, Ph.D., FRSA', 'Ann', 'Lee'],
    ['loses degrees that have no comma', 'Ann Lee MBA CPA', 'Ann', 'Lee'],
    ['keeps a family name that looks like a degree', 'Mary Jane Ma', 'Mary Jane', 'Ma'],
    ['loses a nickname and pronouns', 'Robert "Bob" Lee (he/him)', 'Robert', 'Lee'],
    ['keeps its initials', 'V. P. Sharma', 'V. P.', 'Sharma'],
    ['is put in ordinary case from capitals', "MARY-JO McKAY-O'NEIL", 'Mary-Jo', "McKay-O'Neil"],
    ['is put in ordinary case from small letters', 'ann lee', 'Ann', 'Lee'],
    ['keeps the two Turkish letters i apart', 'İPEK YILMAZ', 'İpek', 'Yılmaz'],
    ['starts its family name at a particle', 'Sanne van der Meer', 'Sanne', 'van der Meer'],
    ['keeps two given names together', 'Juan Carlos Pérez Soto', 'Juan Carlos', 'Pérez Soto'],
    ['marks its family name by capitals', 'MOREAU Camille', 'Camille', 'Moreau'],
    ['is turned round at a comma', 'Brandner, Uta', 'Uta', 'Brandner'],
    ['can lead with a Chinese family name', 'Zhang Xiaoming', 'Xiaoming', 'Zhang'],
    ['can lead with a Vietnamese family name', 'Trần Văn Minh', 'Văn Minh', 'Trần'],
    ['is not turned round for a Western Kim', 'Kim Roberts', 'Kim', 'Roberts'],
    ['is divided after one Chinese character', '王建国', '建国', '王'],
    ['is divided after a two-character family name', '司马文静', '文静', '司马'],
    ['is divided at its one Japanese space', '佐々木 あかり', 'あかり', '佐々木'],
    ['is closed up when every character is spaced', '山 本 健 一', '健一', '山本'],
    ['is divided after one Korean syllable', '김 민 수', '민수', '김'],
  ]) {
    it(behaviour, () => {
      assert.deepEqual(nameOf(large(printed), 'Sales Manager'), [first, last]);
    });
  }
});

describe('The name', () => {
  it('is not the larger brand', () => {
    assert.deepEqual(nameOf(huge('Martin Foster'), '', 'Ann Lee', 'Buyer'), ['Ann', 'Lee']);
  });

  it('is the unfamiliar one that the email spells', () => {
    const name = nameOf('Veltro Kasmin', '', 'Oyelaran Tumbe', '', 'otumbe@vk.com');
    assert.deepEqual(name, ['Oyelaran', 'Tumbe']);
  });

  it("is left empty on a shop's card", () => {
    const name = nameOf(huge('The Copper Kettle'), 'Fresh Cakes Daily', '', '212-555-0123');
    assert.deepEqual(name, [undefined, undefined]);
  });

  it('can be made of job words', () => {
    assert.deepEqual(nameOf(large('Dean Carpenter'), 'Buyer'), ['Dean', 'Carpenter']);
  });

  it('is the first of two people', () => {
    assert.deepEqual(nameOf('Ann Lee', 'Owner', '', 'Tom Baker', 'Manager'), ['Ann', 'Lee']);
  });

  it('is in doubt when a second person is as likely', () => {
    assert.ok(isDoubtful(fieldsOf(['Ann Lee', 'Owner', '', 'Ian Lee', 'Manager']).last_name));
  });

  it('is joined from two lines', () => {
    assert.deepEqual(nameOf(huge('ANN'), huge('LEE'), 'Designer', '212-555-0123'), ['Ann', 'Lee']);
  });

  it('gets a lost space back from the email', () => {
    assert.deepEqual(nameOf(large('ANNLEE'), 'ann.lee@norvale.com'), ['Ann', 'Lee']);
  });

  it('is found beside a phone number', () => {
    assert.deepEqual(nameOf('Ann Lee: 212-555-0123'), ['Ann', 'Lee']);
  });

  it('is joined from pieces down a vertical column', () => {
    const lines = [
      lineAt(560, 100, { text: '部長' }),
      lineAt(480, 100, huge('山本')),
      lineAt(480, 240, huge('健一')),
    ].map((line) => ({ ...line, vertical: true }));
    assert.deepEqual(nameIn(readFields([lines]).fields), ['健一', '山本']);
  });
});

describe('A line with both name and title', () => {
  for (const [printed, last, title] of [
    ['Ann Lee | Sales Manager', 'Lee', 'Sales Manager'],
    ['Ann Lee, Sales Manager', 'Lee', 'Sales Manager'],
    ['Ann Lee Sales Manager', 'Lee', 'Sales Manager'],
    ['Rechtsanwältin Uta Brandner', 'Brandner', 'Rechtsanwältin'],
    ['王建国销售经理', '王', '销售经理'],
    ['대표 박지영', '박', '대표'],
  ]) {
    it(`is divided in "${printed}"`, () => {
      const { last_name, job_title } = fieldsOf([printed]);
      assert.deepEqual([last_name?.value, job_title?.value], [last, title]);
    });
  }
});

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

  it('is not the parent company', () => {
    assert.equal(companyOf(huge('Norvale'), 'A division of Veltro Inc.'), 'Norvale');
  });

  it('is not a certification mark', () => {
    assert.equal(companyOf('An ISO 9001 Certified Company'), undefined);
  });

  it("is not a scanner app's watermark", () => {
    assert.equal(companyOf(huge('Scanned with CamScanner')), undefined);
  });

  it('is in doubt when only its size suggests it', () => {
    assert.ok(isDoubtful(fieldsOf(['Ann Lee', 'Buyer', '', '', huge('Veltro')]).company));
  });
});
