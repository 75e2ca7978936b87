import type { Extraction } from '@cardhaul/domain';
import { takeTurns } from '../../lib/turns';
import type { SyncServices } from '../syncServices';
import { openShelf, type Shelf } from '../teamStorage';
import type { ScanJob, WaitReason } from './scanJob';

type StoredScan = Omit<ScanJob, 'extraction' | 'waiting'>;

/** The scans on this phone. What the reader found goes in a file: hundreds would fill AsyncStorage. */
export class ScanStore {
  private readonly scans = new Map<string, ScanJob>();
  private readonly shelf: Shelf<StoredScan>;
  private readonly inTurn = takeTurns();
  private waitReason: WaitReason | null = null;
  private nextPosition = 0;
  private pile?: ScanJob[];

  constructor(
    private readonly device: Pick<SyncServices, 'files' | 'storage'>,
    private readonly path: string,
    private readonly onChange: () => void,
  ) {
    this.shelf = openShelf(device, path);
  }

  async load(): Promise<void> {
    const stored = [...(await this.shelf.readAll()).values()];
    stored.sort((first, second) => first.position - second.position);
    for (const scan of await Promise.all(stored.map((scan) => this.resume(scan)))) {
      this.remember(scan);
      this.nextPosition = scan.position + 1;
    }
  }

  all(): ScanJob[] {
    return [...this.scans.values()];
  }

  /** Those not saved yet, oldest first. */
  list(): ScanJob[] {
    this.pile ??= this.all().filter(({ state }) => state !== 'saved');
    return this.pile;
  }

  find(id: string): ScanJob | undefined {
    return this.scans.get(id);
  }

  add(scan: Omit<ScanJob, 'position'>): Promise<void> {
    return this.inTurn(() => this.write({ ...scan, position: this.nextPosition++ }));
  }

  /** Stores what `changesFor` makes of the scan as it then is. Answers whether anything changed. */
  change(id: string, changesFor: (scan: ScanJob) => Partial<ScanJob> | false): Promise<boolean> {
    return this.inTurn(async () => {
      const scan = this.scans.get(id);
      const changes = scan && changesFor(scan);
      if (changes) await this.write({ ...scan, ...changes });
      return Boolean(changes);
    });
  }

  /** Gives the scan as it last was. */
  remove(id: string): Promise<ScanJob | undefined> {
    return this.inTurn(async () => {
      const scan = this.scans.get(id);
      await this.device.files.remove(this.fileOf(id));
      await this.shelf.remove([id]);
      this.scans.delete(id);
      this.changed();
      return scan;
    });
  }

  /** What holds up one scan holds up them all. */
  setWaitReason(reason: WaitReason | null): void {
    if (reason === this.waitReason) return;
    this.waitReason = reason;
    for (const scan of this.all()) {
      if (scan.state === 'captured') this.remember(scan);
    }
    this.changed();
  }

  /** A scan that the app's end cut off, or whose reading is lost or damaged, is read again. */
  private async resume(stored: StoredScan): Promise<ScanJob> {
    const scan = { ...stored, waiting: null, extraction: null };
    if (stored.state === 'failed' || stored.state === 'saved') return scan;
    const extraction = stored.state === 'review' ? await this.readExtraction(scan.id) : null;
    return { ...scan, extraction, state: extraction ? 'review' : 'captured' };
  }

  private async readExtraction(id: string): Promise<Extraction | null> {
    try {
      return JSON.parse((await this.device.files.readText(this.fileOf(id))) ?? '') as Extraction;
    } catch {
      return null;
    }
  }

  private async write(scan: ScanJob) {
    const { extraction, waiting, ...stored } = scan;
    if (extraction && extraction !== this.scans.get(scan.id)?.extraction) {
      await this.device.files.writeText(this.fileOf(scan.id), JSON.stringify(extraction));
    }
    await this.shelf.write(scan.id, stored);
    this.remember(scan);
    this.changed();
  }

  private remember(scan: ScanJob) {
    const waiting = scan.state === 'captured' ? this.waitReason : null;
    this.scans.set(scan.id, { ...scan, waiting });
  }

  private changed() {
    this.pile = undefined;
    this.onChange();
  }

  private fileOf(id: string) {
    return `${this.path}/${id}.json`;
  }
}
