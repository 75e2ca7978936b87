import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isDoubtful } from '@cardhaul/domain';
import { readFields } from '../../src/reader/fields/readFields';
import { fieldsOf, huge, large, lineAt } from './typeset';

const nameIn = ({ first_name, last_name }) => [first_name?.value, last_name?.value];
const nameOf = (...rows) => nameIn(fieldsOf(rows));

describe('A printed name', () => {
  for (const [behaviour, printed, first, last] of [
    ['loses its honorifics', 'Prof. Dr.-Ing. Uta Brandner', 'Uta', 'Brandner'],
    ['loses the degrees after a comma', 'Ann Lee, Ph.D., FRSA', 'Ann', 'Lee'],
    ['loses degrees that have no comma', 'Ann Lee MBA CPA', 'Ann', 'Lee'],
    ['keeps a family name that looks like a degree', 'Mary Jane Ma', 'Mary Jane', 'Ma'],
    ['loses a nickname and pronouns', 'Robert "Bob" Lee (he/him)', 'Robert', 'Lee'],
    ['loses a shortened rank that is in no list', 'Insp. Ann Lee', 'Ann', 'Lee'],
    ['keeps a given name that ends in a dot', 'Jiju. K. Nair', 'Jiju. K.', 'Nair'],
    ['loses a dotted degree that is in no list', 'Ann Lee, P.Geo.', 'Ann', 'Lee'],
    ['can be one word with degrees', 'Sumarno, S.E., M.Kom', 'Sumarno', undefined],
    ['keeps initials that spell an honorific', 'Dr. M. S. Sharma', 'M. S.', 'Sharma'],
    ['keeps its initials', 'V. P. Sharma', 'V. P.', 'Sharma'],
    ['is put in ordinary case from capitals', "MARY-JO McKAY-O'NEIL", 'Mary-Jo', "McKay-O'Neil"],
    ['is put in ordinary case from small letters', 'ann lee', 'Ann', 'Lee'],
    ['keeps the two Turkish letters i apart', 'İPEK YILMAZ', 'İpek', 'Yılmaz'],
    ['starts its family name at a particle', 'Sanne van der Meer', 'Sanne', 'van der Meer'],
    ['keeps two given names together', 'Juan Carlos Pérez Soto', 'Juan Carlos', 'Pérez Soto'],
    ['marks its family name by capitals', 'MOREAU Camille', 'Camille', 'Moreau'],
    ['is turned round at a comma', 'Brandner, Uta', 'Uta', 'Brandner'],
    ['can set a Korean family name before a comma', 'Seo, Jae-Hyun', 'Jae-Hyun', 'Seo'],
    ['can set a Korean family name after a comma', 'Jae Hyun, Seo', 'Jae Hyun', 'Seo'],
    ['starts its family name at "son of"', 'Ravi a/l Muthu', 'Ravi', 'a/l Muthu'],
    ['gets back a capital I that was read as l', 'Ms. llse Mcllroy', 'Ilse', 'McIlroy'],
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

  it('is in doubt when its initial may be an honorific', () => {
    assert.ok(isDoubtful(fieldsOf([large('M. Pierre Moreau'), 'Directeur']).first_name));
  });

  it('is not the name of a shop under its kind', () => {
    const rows = [large('Trattoria'), huge('Da Beppe'), '', 'Via Roma 4', 'Siena', '0577 555012'];
    assert.deepEqual(nameOf(...rows), [undefined, undefined]);
  });

  it('is a rare Japanese name that has its one space', () => {
    assert.deepEqual(nameOf('主任', large('石動 拓海'), '', '03-5550-1234'), ['拓海', '石動']);
  });

  it('is whom the card says to call', () => {
    assert.deepEqual(nameOf('Call Dave on 212-555-0123'), ['Dave', undefined]);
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
    ['Proprietor: K. Velusami', 'Velusami', 'Proprietor'],
    ['王建国销售经理', '王', '销售经理'],
    ['대표 박지영', '박', '대표'],
  ]) {
    it(`is divided in "${printed}"`, () => {
      const { last_name, job_title } = fieldsOf([printed]);
      assert.deepEqual([last_name?.value, job_title?.value], [last, title]);
    });
  }
});
