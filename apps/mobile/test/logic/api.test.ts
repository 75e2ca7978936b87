import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createApi } from '../../src/lib/api';

test('an answer whose body never ends, even when aborted, counts as offline', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const fetch = async () => new Response(new ReadableStream());
  const call = createApi({ apiUrl: 'https://cardhaul.test', fetch }).get('/contacts');
  await setImmediate();
  context.mock.timers.runAll();
  await assert.rejects(call, { code: 'OFFLINE' });
});
