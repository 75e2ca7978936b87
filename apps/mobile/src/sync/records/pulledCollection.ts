import type { CollectionName, Page } from '@cardhaul/domain';
import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { Api } from '../../lib/api';
import { isEqual } from '../../lib/isEqual';
import { takeTurns } from '../../lib/turns';
import { fetchAfresh } from '../queries';
import type { RecordFiles, SavedRecords } from './recordFiles';
import { EMPTY_TABLE, findIn, withRecords, type AnyRecord, type Table } from './table';

const PAGE_TIMEOUT_MS = 60_000;

const pageShape = z.object({
  items: z.custom(Array.isArray),
  cursor: z.string(),
  has_more: z.boolean(),
});

type Arrival = SavedRecords;
type Held = Arrival & Table<AnyRecord>;

const NOTHING_HELD: Held = { ...EMPTY_TABLE, cursor: null, isComplete: false };

/** A slow page may bring an older version than an acknowledgement already has. */
function isNews(record: AnyRecord, known: AnyRecord | undefined): boolean {
  if (!known || record.version > known.version) return true;
  return record.version === known.version && !isEqual(known, record);
}

function foldIn(held: Held, { items, cursor, isComplete }: Arrival): Held {
  const news = items.filter((record) => isNews(record, findIn(held, record.id)));
  return { ...withRecords(held, news), cursor, isComplete: held.isComplete || isComplete };
}

/** The server's last word on one collection: one query, saved to files with its cursor. */
export class PulledCollection {
  private readonly queryKey: string[];
  private readonly inTurn = takeTurns();
  private hasMore = false;
  private isClosed = false;

  constructor(
    readonly name: CollectionName,
    private readonly api: Api,
    private readonly queryClient: QueryClient,
    private readonly files: RecordFiles,
  ) {
    this.queryKey = ['records', name];
    queryClient.setQueryDefaults(this.queryKey, {
      queryFn: () => this.fetchPage(),
      // Only what changed ever arrives, so it is folded into what the query holds.
      structuralSharing: (held = NOTHING_HELD, arrival) => foldIn(held as Held, arrival as Arrival),
    });
  }

  get held(): Held {
    return this.queryClient.getQueryData(this.queryKey) ?? NOTHING_HELD;
  }

  readonly find = (id: string) => findIn(this.held, id);

  async load(): Promise<void> {
    this.queryClient.setQueryData(this.queryKey, await this.files.read());
  }

  /** Brings in every change that the server had committed when this was called. */
  async pull(): Promise<void> {
    do {
      await fetchAfresh(this.queryClient, this.queryKey);
      await this.save();
    } while (this.hasMore);
  }

  /** Takes the answer to a write. Resolves once it is on disk. */
  async acknowledge(record: AnyRecord): Promise<void> {
    if (record.version > (this.find(record.id)?.version ?? -1)) {
      this.queryClient.setQueryData<Arrival>(this.queryKey, { ...this.held, items: [record] });
    }
    await this.save();
  }

  /** Resolves once nothing more will be written. */
  close(): Promise<void> {
    return this.inTurn(() => {
      this.isClosed = true;
    });
  }

  private async fetchPage(): Promise<Arrival> {
    const since = this.held.cursor;
    const path = since ? `/${this.name}?since=${encodeURIComponent(since)}` : `/${this.name}`;
    const options = { shape: pageShape, timeoutMs: PAGE_TIMEOUT_MS };
    const page = await this.api.request<Page<AnyRecord>>('GET', path, options);
    this.hasMore = page.has_more;
    return { items: page.items, cursor: page.cursor, isComplete: !page.has_more };
  }

  private save(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.isClosed) await this.files.write(this.held);
    });
  }
}

export type PulledCollections = Record<CollectionName, PulledCollection>;
