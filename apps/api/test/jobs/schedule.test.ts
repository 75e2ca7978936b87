import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runAlone } from '../../src/jobs/schedule';
import { createLogger } from '../../src/lib/logger';
import { useTestApi } from '../support/testApi';

const api = useTestApi({ logger: createLogger('silent') });

describe('a scheduled job', () => {
  it('is skipped while it is already running elsewhere', async (test) => {
    const second = { name: 'purge', run: test.mock.fn() };
    await runAlone(api.context, { name: 'purge', run: () => runAlone(api.context, second) });
    assert.equal(second.run.mock.callCount(), 0);
  });

  it('runs again after it has failed', async (test) => {
    const next = { name: 'purge', run: test.mock.fn() };
    await runAlone(api.context, { name: 'purge', run: () => Promise.reject(new Error('Broken')) });
    await runAlone(api.context, next);
    assert.equal(next.run.mock.callCount(), 1);
  });
});
