import { hasCode } from '../../lib/apiError';
import { errorMessage } from '../../lib/errorMessage';
import { judgeFailure, MOST_FAULTS } from '../failures';
import { dependantsOf } from './dependants';
import { isNewContact, type OutboxItem } from './outboxItem';
import { sendItem, type Sending } from './sendItem';

const KEPT_FAILING = 'Sending failed several times.';

async function deliver(sending: Sending, item: OutboxItem) {
  const collection = sending.pulled[item.table];
  const record = await sendItem(sending, item);
  // A merge changes two records and answers with one. The item shows both until both are here.
  if (item.op === 'merge' || record.status === 'merged') await collection.pull();
  await collection.acknowledge(record);
  await sending.outbox.remove([item]);
}

/** Lists the item as "Not saved", or throws to have it tried again later. */
async function handleFailure({ api, outbox }: Sending, itemId: string, error: unknown) {
  const failure = await judgeFailure(error, api);
  if (failure === 'passing') throw error;
  const [item, ...later] = outbox.waiting.slice(
    outbox.waiting.findIndex(({ id }) => id === itemId),
  );
  if (!item) return;

  if (failure === 'refusal') {
    // Only a contact cannot be done without: the server skips a tag or event that it lacks.
    const dependants = isNewContact(item) ? dependantsOf(item, later) : [];
    return outbox.setAside(item, dependants, errorMessage(error));
  }
  const tried = { ...item, attempts: item.attempts + 1 };
  if (tried.attempts < MOST_FAULTS) {
    await outbox.put([tried]);
    throw error;
  }
  const reason = hasCode(error, 'OFFLINE') ? KEPT_FAILING : errorMessage(error);
  return outbox.setAside(tried, dependantsOf(item, later), reason);
}

/** Sends the oldest waiting change. Answers false when there is none. */
export async function replayNext(sending: Sending): Promise<boolean> {
  const item = sending.outbox.next();
  if (!item) return false;
  try {
    await deliver(sending, item);
  } catch (error) {
    await handleFailure(sending, item.id, error);
  }
  return true;
}
