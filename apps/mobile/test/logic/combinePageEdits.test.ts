import assert from 'node:assert/strict';
import { test } from 'node:test';
import { combinePageEdits } from '../../src/lib/combinePageEdits';

const booth = (...titles) => ({ sections: titles.map((title) => ({ title })) });

test('the same change on both phones, as after a lost answer, is no clash', () => {
  const { clashes } = combinePageEdits(booth(), booth('Anvil'), booth('Anvil'));
  assert.deepEqual(clashes, []);
});

test("both phones' new items stand", () => {
  const { combined } = combinePageEdits(
    booth('Anvil'),
    booth('Anvil', 'Mine'),
    booth('Theirs', 'Anvil'),
  );
  assert.deepEqual(combined, booth('Theirs', 'Anvil', 'Mine'));
});

test("both phones' removals stand", () => {
  const { combined } = combinePageEdits(booth('A', 'B', 'C'), booth('B', 'C'), booth('A', 'B'));
  assert.deepEqual(combined, booth('B'));
});

test('an item that both rewrote is kept in both wordings', () => {
  const { combined } = combinePageEdits(booth('Anvil'), booth('My anvil'), booth('Their anvil'));
  assert.deepEqual(combined, booth('Their anvil', 'My anvil'));
});

test('an item that I rewrote outlives its removal elsewhere', () => {
  const { combined } = combinePageEdits(booth('Anvil'), booth('My anvil'), booth());
  assert.deepEqual(combined, booth('My anvil'));
});

test('a page that was unpublished meanwhile stays unpublished', () => {
  const opened = { name: 'Ann', published: true };
  const { combined } = combinePageEdits(
    opened,
    { ...opened, name: 'Anne' },
    { ...opened, published: false },
  );
  assert.deepEqual(combined, { name: 'Anne', published: false });
});
