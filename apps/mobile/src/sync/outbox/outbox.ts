import { takeTurns } from '../../lib/turns';
import type { KeptFiles } from '../keptFiles';
import type { Shelf } from '../teamStorage';
import type { OutboxItem } from './outboxItem';

/** `position` keeps the order across a restart; the phone's clock could not be trusted to. */
type OutboxEntry = { position: number; item: OutboxItem };

type Lists = { waiting: OutboxItem[]; notSaved: OutboxItem[] };

/** The changes that the server has not acknowledged. Each is stored before it shows here. */
export class Outbox {
  private readonly entries = new Map<string, OutboxEntry>();
  private readonly inTurn = takeTurns();
  private nextPosition = 0;
  private lists?: Lists;

  constructor(
    private readonly shelf: Shelf<OutboxEntry>,
    private readonly files: KeptFiles,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    const stored = [...(await this.shelf.readAll()).values()];
    for (const entry of stored.sort((first, second) => first.position - second.position)) {
      this.entries.set(entry.item.id, entry);
      this.nextPosition = entry.position + 1;
    }
  }

  /** In the order that they were made. */
  get waiting(): OutboxItem[] {
    return this.sorted().waiting;
  }

  get notSaved(): OutboxItem[] {
    return this.sorted().notSaved;
  }

  get size(): number {
    return this.entries.size;
  }

  next(): OutboxItem | undefined {
    for (const { item } of this.entries.values()) {
      if (!item.refusal) return item;
    }
    return undefined;
  }

  /** Adds new items at the end. One that is already here is replaced, and keeps its place. */
  put(items: OutboxItem[]): Promise<void> {
    return this.inTurn(async () => {
      const entries = items.map((item) => ({
        position: this.entries.get(item.id)?.position ?? this.nextPosition++,
        item,
      }));
      await this.shelf.writeMany(entries.map((entry) => [entry.item.id, entry]));
      for (const entry of entries) this.entries.set(entry.item.id, entry);
      this.changed();
    });
  }

  /** Forgets items that were acknowledged or dismissed, and then their files. */
  remove(items: OutboxItem[]): Promise<void> {
    return this.inTurn(async () => {
      await this.shelf.remove(items.map(({ id }) => id));
      for (const { id } of items) this.entries.delete(id);
      this.changed();
      await this.files.remove(items.flatMap(({ attachments }) => attachments));
    });
  }

  /** Lists an item as "Not saved", together with those that cannot go without it. */
  setAside(failed: OutboxItem, dependants: OutboxItem[], reason: string): Promise<void> {
    const refusal = { reason, cause_id: failed.id };
    return this.put([failed, ...dependants].map((item) => ({ ...item, refusal })));
  }

  /** Puts "Not saved" items back in their places, with all that were set aside along with them. */
  requeue(items: OutboxItem[]): Promise<void> {
    const causes = new Set(items.map(({ refusal }) => refusal?.cause_id));
    const together = this.notSaved.filter(({ refusal }) => causes.has(refusal?.cause_id));
    return this.put(together.map((item) => ({ ...item, attempts: 0, refusal: undefined })));
  }

  private sorted(): Lists {
    if (!this.lists) {
      const items = [...this.entries.values()].map(({ item }) => item);
      this.lists = {
        waiting: items.filter((item) => !item.refusal),
        notSaved: items.filter((item) => item.refusal),
      };
    }
    return this.lists;
  }

  private changed() {
    this.lists = undefined;
    this.onChange();
  }
}
