import type { Api } from '../../lib/api';
import { takeTurns } from '../../lib/turns';
import type { KeptFiles } from '../keptFiles';
import { RetryLoop } from '../retryLoop';
import type { SyncServices } from '../syncServices';
import { isResized, resizePhotos } from './resizePhotos';
import { isUnread, type ScanJob } from './scanJob';
import { ScanReader } from './scanReader';
import type { ScanStore } from './scanStore';

type Parts = {
  api: Api;
  files: KeptFiles;
  photos: SyncServices['photos'];
  store: ScanStore;
  isOffline: () => boolean;
};

/** Takes scans from capture to Review. Resizing has a loop of its own, so it goes on offline. */
export class ScanRunner {
  private readonly reader: ScanReader;
  private readonly hurried = new Set<string>();
  private readonly inTurn = takeTurns();
  private readonly resizing = new RetryLoop(() => this.resizeNext());
  private readonly reading = new RetryLoop(() => this.readNext());

  constructor(private readonly parts: Parts) {
    this.reader = new ScanReader(parts);
  }

  /** Resolves when each scan is read, has failed or has to wait. */
  async run(): Promise<void> {
    const reading = this.reading.run();
    await this.resizing.run();
    await reading;
    await this.reading.idle();
  }

  async stop(): Promise<void> {
    await Promise.all([this.resizing.stop(), this.reading.stop()]);
  }

  hurry(id: string): () => void {
    this.hurried.add(id);
    return () => void this.hurried.delete(id);
  }

  /** One at a time, since an open photo takes tens of megabytes. */
  async resize(id: string): Promise<void> {
    const scan = this.parts.store.find(id);
    if (scan && !isResized(scan)) await this.inTurn(() => resizePhotos(this.parts, id));
  }

  private next(isReady: (scan: ScanJob) => boolean): ScanJob | undefined {
    const ready = this.parts.store.list().filter((scan) => isUnread(scan) && isReady(scan));
    return ready.find(({ id }) => this.hurried.has(id)) ?? ready[0];
  }

  private async resizeNext(): Promise<boolean> {
    const scan = this.next((candidate) => !isResized(candidate));
    if (!scan) return false;
    await this.resize(scan.id);
    void this.reading.run();
    return true;
  }

  private async readNext(): Promise<boolean> {
    const scan = this.next(isResized);
    if (scan) return this.reader.read(scan);
    this.parts.store.setWaitReason(this.parts.isOffline() ? 'offline' : null);
    return false;
  }
}
