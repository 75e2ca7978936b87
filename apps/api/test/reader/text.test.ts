import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { decodeGlyphs } from '../../src/reader/image/decode';
import { lowestScore, textOf } from '../../src/reader/image/glyph';
import { placeSpaces } from '../../src/reader/image/spacing';
import { withMark } from '../../src/reader/languages/accents';
import { inJapaneseForm, inTraditionalForm } from '../../src/reader/languages/characterForms';
import { mergeReadings } from '../../src/reader/languages/merge';

const ALPHABET = ['', 'l', 'o', 'O', ' '];

/** Each step gives the chances of some characters. The rest of its chance is the blank's. */
function decode(...steps) {
  const chances = steps.flatMap((step) => {
    const row = ALPHABET.slice(1).map((character) => step[character] ?? 0);
    return [row.reduce((blank, chance) => blank - chance, 1), ...row];
  });
  return decodeGlyphs(new Float32Array(chances), ALPHABET);
}

/** Letters 40 high, each with the gap before it and the recogniser's chance of a space there. */
function spaced(letters, gapWidths, spaceChances) {
  const glyphs = [...letters].map((character, index) => ({
    character,
    score: 1,
    at: 100 * index,
    spaceChance: spaceChances[index],
  }));
  const gaps = gapWidths.map((width, index) => ({
    start: 100 * index - 80,
    end: 100 * index - 80 + width,
  }));
  return textOf(placeSpaces(glyphs, gaps, 40));
}

/** A sure reading, but for the characters that are given scores. */
const reading = (text, scores = {}) =>
  text.split(' ').flatMap((word) =>
    [...word].map((character, index) => ({
      character,
      score: scores[character] ?? 0.97,
      at: 0,
      afterSpace: index === 0,
    })),
  );

const merged = (first, second) => textOf(mergeReadings(first, second));

describe('decoding', () => {
  it('reads a letter that lasts several steps once', () => {
    assert.equal(textOf(decode({ l: 0.9 }, { l: 0.9 }, { o: 0.9 })), 'lo');
  });

  it('reads a pair of letters that a blank parts, however weakly', () => {
    assert.equal(textOf(decode({ l: 0.9 }, { l: 0.4 }, { l: 0.9 })), 'll');
  });

  it('keeps a faint letter that the blank only just beats', () => {
    assert.equal(textOf(decode({ l: 0.35 }, { o: 0.9 })), 'lo');
  });

  it('is sure of a letter whose case alone is in doubt', () => {
    assert.equal(lowestScore(decode({ o: 0.5, O: 0.5 })), 1);
  });
});

describe('spacing', () => {
  it('restores a space that the recogniser nearly missed, where the gap is wide', () => {
    assert.equal(spaced('JoLee', [0, 3, 14, 3, 3], [0, 0, 0.03, 0, 0]), 'Jo Lee');
  });

  it('puts no space in the gap beside a narrow digit', () => {
    assert.equal(spaced('81724', [0, 3, 14, 3, 3], [0, 0, 0, 0, 0]), '81724');
  });

  it('keeps letter-spaced capitals together as words', () => {
    assert.equal(spaced('JOLEE', [0, 18, 45, 18, 19], [0, 0.6, 0.9, 0.5, 0.7]), 'JO LEE');
  });
});

describe('merging two readings', () => {
  it('takes accents from the second and keeps the spaces of the first', () => {
    assert.equal(merged(reading('Rene Lefevre'), reading('RenéLefèvre')), 'René Lefèvre');
  });

  it('takes a letter that the first cannot write, however sure it was', () => {
    assert.equal(merged(reading('StraBe'), reading('Straße', { ß: 0.8 })), 'Straße');
  });

  it('keeps a plain letter that the first was sure of', () => {
    assert.equal(merged(reading('z o.o.'), reading('z 0.0.')), 'z o.o.');
  });

  it('fills in kana that the first skipped', () => {
    assert.equal(merged(reading('株式会社'), reading('株式会社ミナト')), '株式会社ミナト');
  });

  it('keeps the first when the second is noise', () => {
    assert.equal(merged(reading('Sales'), reading('é%', { é: 0.3, '%': 0.2 })), 'Sales');
  });

  it('doubts a letter on which two fair readings differ', () => {
    const glyphs = mergeReadings(reading('Berg', { e: 0.85 }), reading('Borg', { o: 0.85 }));
    assert.ok(lowestScore(glyphs) < 0.6);
  });
});

describe('letter forms', () => {
  it('tells two accents on one letter apart by their shape', () => {
    assert.deepEqual([withMark('C', 'wide', 'čć'), withMark('c', 'acute', 'čć')], ['Č', 'ć']);
  });

  it('does not take the dot of an i for an accent', () => {
    assert.equal(withMark('i', 'dot', 'í'), undefined);
  });

  it('respells Simplified characters for Japan and for Taiwan', () => {
    assert.deepEqual([inJapaneseForm('营'), inTraditionalForm('营')], ['営', '營']);
  });

  it('leaves a character alone that Japanese also has', () => {
    assert.equal(inJapaneseForm('斗'), '斗');
  });
});
