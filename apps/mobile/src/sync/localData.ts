import { COLLECTIONS } from '@cardhaul/domain';
import type { Api } from '../lib/api';
import { openKeptFiles } from './keptFiles';
import { Outbox } from './outbox/outbox';
import type { Publisher } from './publisher';
import { createQueryClient, keepSavedQueries, onQueryData } from './queries';
import { PulledCollection, type PulledCollections } from './records/pulledCollection';
import { RecordFiles } from './records/recordFiles';
import { RecordView } from './records/recordView';
import { attachmentsOf } from './scans/scanJob';
import { ScanStore } from './scans/scanStore';
import type { Owner, SyncServices } from './syncServices';
import { homeOf, openShelf } from './teamStorage';

/** Reads all that the phone holds for one user in one team. It makes no call by itself. */
export async function openLocalData(
  services: SyncServices,
  owner: Owner,
  api: Api,
  { publishNow, publishSoon }: Publisher,
) {
  const home = homeOf(owner);
  const queryClient = createQueryClient();
  const files = openKeptFiles(services, `${home}/media`);
  const outbox = new Outbox(openShelf(services, `${home}/outbox`), files, publishSoon);
  const scanStore = new ScanStore(services, `${home}/scans`, publishNow);
  const settingsShelf = openShelf<string | null>(services, `${home}/settings`);
  const collections = COLLECTIONS.map((name) => {
    const saved = new RecordFiles(services.files, `${home}/records/${name}`);
    return new PulledCollection(name, api, queryClient, saved);
  });
  const pulled = Object.fromEntries(
    collections.map((each) => [each.name, each]),
  ) as PulledCollections;

  const [settings, stopSavingQueries] = await Promise.all([
    settingsShelf.readAll(),
    keepSavedQueries(queryClient, api, openShelf(services, `${home}/records`)),
    ...[outbox, scanStore, ...collections].map((part) => part.load()),
  ]);
  onQueryData(queryClient, publishSoon);

  const attachments = () => [
    ...[...outbox.waiting, ...outbox.notSaved].flatMap((item) => item.attachments),
    ...scanStore.all().flatMap(attachmentsOf),
  ];
  await files.sweep(attachments());

  return {
    queryClient,
    files,
    outbox,
    pulled,
    scanStore,
    attachments,
    records: new RecordView(pulled, outbox, owner),
    hasPulled: () => collections.every(({ held }) => held.isComplete),
    settings: {
      get: (name: string) => settings.get(name) ?? null,
      set: async (name: string, value: string | null) => {
        await settingsShelf.write(name, value);
        settings.set(name, value);
        publishNow();
      },
    },
    /** Resolves once no more of the server's records will be written. */
    close: async () => {
      stopSavingQueries();
      await Promise.all(collections.map((collection) => collection.close()));
    },
  };
}

export type LocalData = Awaited<ReturnType<typeof openLocalData>>;
