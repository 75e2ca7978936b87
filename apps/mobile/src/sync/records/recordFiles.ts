import type { Files } from '../../device/files';
import type { AnyRecord } from './table';

const RECORDS_PER_FILE = 200;

export type SavedRecords = { items: AnyRecord[]; cursor: string | null; isComplete: boolean };
type Index = { cursor: string | null; isComplete: boolean; parts: number };

export const isSameList = (first: readonly unknown[], second: readonly unknown[]) =>
  first === second ||
  (first.length === second.length && first.every((item, index) => item === second[index]));

const partOf = (items: AnyRecord[], part: number) =>
  items.slice(part * RECORDS_PER_FILE, (part + 1) * RECORDS_PER_FILE);

/**
 * One collection on disk. A record keeps its place for ever, so a change rewrites only the small
 * file that holds it. The cursor is written last: after a kill it is behind, never ahead.
 */
export class RecordFiles {
  private writtenItems: AnyRecord[] = [];
  private writtenIndex = '';

  constructor(
    private readonly files: Files,
    private readonly folder: string,
  ) {}

  /** Undefined when a file is missing or damaged; the collection is then pulled afresh. */
  async read(): Promise<SavedRecords | undefined> {
    try {
      const { cursor, isComplete, parts } = await this.readJson<Index>('index');
      const reads = Array.from({ length: parts }, (_, part) => this.readJson<AnyRecord[]>(part));
      this.writtenItems = (await Promise.all(reads)).flat();
      return { items: this.writtenItems, cursor, isComplete };
    } catch {
      return undefined;
    }
  }

  async write({ items, cursor, isComplete }: SavedRecords): Promise<void> {
    const parts = Math.ceil(items.length / RECORDS_PER_FILE);
    if (items !== this.writtenItems) await this.writeChangedParts(items, parts);
    const index = JSON.stringify({ cursor, isComplete, parts } satisfies Index);
    if (index !== this.writtenIndex) await this.files.writeText(this.pathOf('index'), index);
    this.writtenIndex = index;
  }

  private async writeChangedParts(items: AnyRecord[], parts: number) {
    const changed = Array.from({ length: parts }, (_, part) => part).filter(
      (part) => !isSameList(partOf(items, part), partOf(this.writtenItems, part)),
    );
    for (const part of changed) {
      // Writing holds the JavaScript thread, so taps get a turn between files.
      if (part !== changed[0]) await new Promise((resolve) => setTimeout(resolve));
      await this.files.writeText(this.pathOf(part), JSON.stringify(partOf(items, part)));
    }
    this.writtenItems = items;
  }

  private async readJson<Value>(name: string | number): Promise<Value> {
    return JSON.parse((await this.files.readText(this.pathOf(name))) ?? '') as Value;
  }

  private pathOf(name: string | number) {
    return `${this.folder}/${name}.json`;
  }
}
