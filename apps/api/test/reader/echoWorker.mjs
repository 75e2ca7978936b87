// Stands in for the reader's worker: it answers with the card's code, or does what the code says.
import { parentPort } from 'node:worker_threads';

parentPort.on('message', (request) => {
  if (request === 'stop') process.exit();
  if (request.code === 'crash') throw new Error('Out of order');
  if (request.code === 'freeze') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  parentPort.postMessage({ card: { code: request.code, photos: [] } });
});
