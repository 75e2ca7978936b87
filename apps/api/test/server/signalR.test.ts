import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { describe, it } from 'node:test';
import { acceptSignalR } from '../../src/hub/signalR';

function openSocket(test) {
  test.mock.timers.enable({ apis: ['setInterval', 'setTimeout'] });
  const socket = Object.assign(new EventEmitter(), {
    send: test.mock.fn(),
    terminate: test.mock.fn(),
  });
  acceptSignalR(socket, () => {});
  return socket;
}

describe('a SignalR connection', () => {
  it('is pinged before the client would give up, at 30 seconds', (test) => {
    const socket = openSocket(test);
    socket.emit('message', '{"protocol":"json","version":1}\x1e');
    test.mock.timers.tick(29_000);
    assert.deepEqual(socket.send.mock.calls.at(-1).arguments, ['{"type":6}\x1e']);
  });

  it('is dropped when the phone has been silent for a minute', (test) => {
    const socket = openSocket(test);
    test.mock.timers.tick(60_000);
    assert.equal(socket.terminate.mock.callCount(), 1);
  });
});
