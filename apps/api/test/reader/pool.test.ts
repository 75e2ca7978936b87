import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import { createPool } from '../../src/reader/pool';
import { ReaderThread } from '../../src/reader/readerThread';

function startPool(test, { threads = 1, cards = 60, bytes = 1000 } = {}) {
  const settings = {
    file: path.join(__dirname, 'echoWorker.mjs'),
    execArgv: [],
    cores: 1,
    timeoutMs: 60_000,
  };
  const pool = createPool(
    Array.from({ length: threads }, () => new ReaderThread(settings)),
    { cards, bytes },
  );
  test.after(() => pool.close());

  /** Gives the code that the worker echoed, or else the reason for the refusal. */
  const send = (code, size = 1) =>
    pool.read({ front: Buffer.alloc(size), code }).then(
      (read) => read.code,
      (error) => error.reason,
    );
  return { pool, settings, send };
}

describe('the reader’s queue', () => {
  it('answers each of 50 cards sent at once with its own reading', async (test) => {
    const { send } = startPool(test, { threads: 2 });
    const codes = Array.from({ length: 50 }, (_, index) => `card ${index}`);
    assert.deepEqual(await Promise.all(codes.map((code) => send(code))), codes);
  });

  it('turns a card away when too many are waiting', async (test) => {
    const { send } = startPool(test, { cards: 1 });
    assert.deepEqual(await Promise.all([send('a'), send('b'), send('c')]), ['a', 'b', 'busy']);
  });

  it('turns a card away when the waiting photos would take too much memory', async (test) => {
    const { send } = startPool(test, { bytes: 100 });
    const answers = await Promise.all([send('a'), send('b', 60), send('c', 60), send('d', 10)]);
    assert.deepEqual(answers, ['a', 'b', 'busy', 'd']);
  });

  it('fails only the card on which a worker crashes', async (test) => {
    const { send } = startPool(test);
    assert.deepEqual(await Promise.all([send('crash'), send('next')]), ['crashed', 'next']);
  });

  it('fails only the card on which a worker hangs', async (test) => {
    const { send, settings } = startPool(test);
    settings.timeoutMs = 20;
    assert.equal(await send('freeze'), 'timeout');
    settings.timeoutMs = 60_000;
    assert.equal(await send('next'), 'next');
  });

  it('on closing, finishes the card in hand and turns the rest away', async (test) => {
    const { send, pool } = startPool(test);
    const sent = [send('in hand'), send('waiting')];
    await pool.close();
    assert.deepEqual(await Promise.all([...sent, send('late')]), ['in hand', 'busy', 'busy']);
  });
});
