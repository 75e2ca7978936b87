import { replaceEqualDeep } from '@tanstack/react-query';
import type { ApiError } from '../lib/apiError';
import { openConnection } from './connection';
import { openLocalData } from './localData';
import type { OutboxItem } from './outbox/outboxItem';
import { replayNext } from './outbox/replay';
import { createWrites } from './outbox/writes';
import { createPublisher } from './publisher';
import { createPulls } from './pulls';
import { RetryLoop } from './retryLoop';
import { createScanQueue } from './scans/scanQueue';
import { ScanRunner } from './scans/scanRunner';
import type { Owner, SyncServices } from './syncServices';
import { statusOf } from './syncStatus';
import { startTriggers } from './triggers';

const LONG_OUTBOX = 100;

type SessionLink = {
  token: string;
  refreshAccount: () => Promise<void>;
  onError: (error: ApiError) => void;
};

/** One user's records, outbox and scans in one team. Opens from the phone alone; `start` syncs. */
export async function openWorkspace(services: SyncServices, owner: Owner, session: SessionLink) {
  const publisher = createPublisher((): boolean => outbox.size > LONG_OUTBOX);
  const { subscribe, publishNow, cached } = publisher;
  const connection = openConnection(services, { ...session, onChange: publishNow });
  const { api, isOffline } = connection;
  const data = await openLocalData(services, owner, api, publisher);
  const { files, outbox, pulled, queryClient, records, scanStore: store } = data;
  subscribe(() => records.expire());

  const pulls = createPulls({ pulled, queryClient, refreshAccount: session.refreshAccount });
  const runner = new ScanRunner({ api, files, store, isOffline, photos: services.photos });
  const replay = new RetryLoop(() => replayNext({ api, files, outbox, pulled }));

  async function showAndSend(storing: Promise<void>) {
    await storing;
    publishNow();
    void replay.run();
  }
  const submit = (items: OutboxItem[]) => showAndSend(outbox.put(items));

  const scans = createScanQueue({ services, files, store, runner, submit });
  await scans.resumeSaves();

  async function send() {
    await scans.resumeSaves();
    await Promise.all([replay.run(), runner.run()]);
  }

  const attachmentsById = cached(() => new Map(data.attachments().map((each) => [each.id, each])));
  let status = statusOf(data, isOffline());
  let stopTriggers: (() => void) | undefined;

  return {
    ...createWrites(services, submit),
    keepFile: files.keep,
    scans,
    settings: data.settings,
    retryNotSaved: (items: OutboxItem[]) => showAndSend(outbox.requeue(items)),
    dismissNotSaved: (items: OutboxItem[]) => showAndSend(outbox.remove(items)),

    owner,
    queryClient,
    records,
    subscribe,
    listScans: () => store.list(),
    listWaiting: () => outbox.waiting,
    listNotSaved: () => outbox.notSaved,
    status: cached(() => (status = replaceEqualDeep(status, statusOf(data, isOffline())))),
    /** The phone's own copy of a photo or recording, for as long as it has one. */
    localUri: (mediaId: string) => {
      const attachment = attachmentsById().get(mediaId);
      return attachment && files.uri(attachment);
    },

    /** Resolves after the pull. Sending carries on meanwhile. */
    refresh: () => {
      void send();
      return pulls.pull();
    },
    /** One whole round. Resolves when all is sent and pulled, or has to wait. */
    syncNow: async () => {
      await send();
      await pulls.pull();
    },
    start: () => {
      stopTriggers = startTriggers(services, session.token, { pull: pulls.pull, send, connection });
    },
    close: async () => {
      stopTriggers?.();
      // Not awaited, since a pull of the account may be what is closing the workspace.
      void pulls.stop();
      const stopped = Promise.all([replay.stop(), runner.stop()]);
      connection.close();
      await stopped;
      await data.close();
      publishNow();
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
