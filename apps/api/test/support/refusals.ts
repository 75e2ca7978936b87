import assert from 'node:assert/strict';

/** Checks a refusal's status and code, and that its message names the cause. */
export function assertRefused(response, status, code, message = /./) {
  assert.deepEqual([response.status, response.body.error?.code], [status, code]);
  assert.match(response.body.error.message, message);
}
