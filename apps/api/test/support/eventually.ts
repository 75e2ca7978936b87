import { setTimeout } from 'node:timers/promises';

const GIVE_UP_MS = 60_000;

/** Waits for something that another process or connection does, and gives what `look` found. */
export async function eventually(look) {
  const signal = AbortSignal.timeout(GIVE_UP_MS);
  for (;;) {
    const found = await look();
    if (found) return found;
    await setTimeout(20, null, { signal });
  }
}
