import assert from 'node:assert/strict';
import { test } from 'node:test';
import { errorMessage } from '../../src/lib/errorMessage';

const nativeError = (cause) =>
  Object.assign(new Error(`Call to function 'move' has been rejected.\n→ Caused by: ${cause}`), {
    code: 'ERR_UNEXPECTED',
  });

test('a full phone is named as the cause', () => {
  const error = nativeError('java.io.IOException: write failed: ENOSPC (No space left on device)');
  assert.match(errorMessage(error), /^This phone is full/);
});

test("a native module's own words are not shown", () => {
  const error = nativeError('java.lang.IllegalStateException');
  assert.equal(errorMessage(error), 'Something went wrong. Please try again.');
});
