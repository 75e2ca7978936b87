import assert from 'node:assert/strict';
import { LIMITS } from '@cardhaul/domain';

/** Checks a refusal's status and code, and that its message names the cause. */
export function assertRefused(response, status, code, message = /./) {
  assert.deepEqual([response.status, response.body.error?.code], [status, code]);
  assert.match(response.body.error.message, message);
}

/** Lets one test reach a limit without making a thousand records. */
export function lowerLimit(test, name, value) {
  const usual = LIMITS[name];
  LIMITS[name] = value;
  test.after(() => (LIMITS[name] = usual));
}
