import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { currentEvent, formatEventDates } from '../../src/lib/events';

const SPRING = { id: 'spring', start_date: '2027-03-09', end_date: '2027-03-11' };
const DINNER = { id: 'dinner', start_date: '2027-03-10', end_date: null };
const SUMMER = { id: 'summer', start_date: '2027-06-29', end_date: '2027-07-01' };

const currentOn = (today, choice = null) => currentEvent([SPRING, DINNER, SUMMER], choice, today);

describe('the current event', () => {
  it('is the one whose dates include today, up to its last day', () => {
    assert.deepEqual([currentOn('2027-03-11'), currentOn('2027-03-12')], [SPRING, undefined]);
  });

  it('is the one that started last when two are running', () => {
    assert.equal(currentOn('2027-03-10'), DINNER);
  });

  it('stays as chosen when another starts beside it', () => {
    assert.equal(currentOn('2027-03-10', { eventId: 'spring', day: '2027-03-09' }), SPRING);
  });

  it("stays as chosen while last week's cards are scanned at the office", () => {
    assert.equal(currentOn('2027-03-15', { eventId: 'spring', day: '2027-03-09' }), SPRING);
  });

  it('moves on from an old choice when the next show starts', () => {
    assert.equal(currentOn('2027-06-29', { eventId: 'spring', day: '2027-03-09' }), SUMMER);
  });

  it('is none for someone who chose none during a show', () => {
    assert.equal(currentOn('2027-06-30', { eventId: null, day: '2027-06-29' }), undefined);
  });

  it('goes by the date again when the chosen one is deleted', () => {
    assert.equal(currentOn('2027-03-09', { eventId: 'deleted', day: '2027-03-09' }), SPRING);
  });
});

describe("an event's dates", () => {
  for (const [event, words] of [
    [DINNER, '10 Mar 2027'],
    [SPRING, '9–11 Mar 2027'],
    [SUMMER, '29 Jun – 1 Jul 2027'],
    [{ start_date: '2027-12-31', end_date: '2028-01-02' }, '31 Dec 2027 – 2 Jan 2028'],
  ]) {
    it(`read as ${words}`, () => assert.equal(formatEventDates(event), words));
  }
});
