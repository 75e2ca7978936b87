import type { Extraction } from '@cardhaul/domain';
import { z } from 'zod';
import type { Api } from '../../lib/api';
import { hasCode } from '../../lib/apiError';
import { errorMessage } from '../../lib/errorMessage';
import { checkHealth, judgeFailure, MOST_FAULTS } from '../failures';
import { uploadTimeoutMs, type KeptFiles } from '../keptFiles';
import { sidesOf, type ScanJob, type ScanState, type WaitReason } from './scanJob';
import type { ScanStore } from './scanStore';

const NOT_SENT = "The photo couldn't be sent.";

const extractionShape = z.object({ fields: z.object({}), images: z.array(z.unknown()) });

type Parts = { api: Api; files: KeptFiles; store: ScanStore; isOffline: () => boolean };

/** Has the server read one scan, and decides whether a scan that it did not read waits or fails. */
export class ScanReader {
  private readonly faults = new Map<string, number>();

  constructor(private readonly parts: Parts) {}

  /** Answers whether to go on with the next scan, or throws to have this one tried again later. */
  async read(scan: ScanJob): Promise<boolean> {
    const { store } = this.parts;
    await this.awaitConnection();
    try {
      await this.extract(scan);
      store.setWaitReason(null);
      return true;
    } catch (error) {
      const reason = await this.reasonToWait(scan, error);
      store.setWaitReason(reason);
      if (!reason) {
        const message = hasCode(error, 'OFFLINE') ? NOT_SENT : errorMessage(error);
        await this.advance(scan, 'failed', { error: message });
        return true;
      }
      await this.advance(scan, 'captured');
      // Trying again cannot help until the plan or the role changes, and that wakes the queue.
      if (reason === 'plan' || reason === 'role') return false;
      throw error;
    }
  }

  /** A small call finds out that the phone is still offline sooner than a photo would. */
  private async awaitConnection() {
    const { api, store, isOffline } = this.parts;
    if (!isOffline()) return;
    store.setWaitReason('offline');
    await checkHealth(api);
    store.setWaitReason(null);
  }

  // One call both uploads and reads, and fetch tells no progress: "extracting" starts with the call.
  private async extract(scan: ScanJob) {
    await this.advance(scan, 'uploading');
    const options = { ...(await this.pack(scan)), shape: extractionShape };
    if (!(await this.advance(scan, 'extracting'))) return;
    const path = `/scans/${scan.id}/extract`;
    const extraction = await this.parts.api.request<Extraction>('POST', path, options);
    await this.advance(scan, 'review', { extraction });
  }

  private async pack(scan: ScanJob) {
    const form = new FormData();
    if (scan.region) form.append('region', scan.region);
    if (scan.code) form.append('code', scan.code);
    let bytes = 0;
    for (const { side, photo } of sidesOf(scan)) {
      const file = await this.parts.files.openForUpload(photo);
      form.append(side, file);
      bytes += file.size;
    }
    return { form, timeoutMs: uploadTimeoutMs(bytes) };
  }

  /** Does nothing to a scan that was saved, discarded or given a back while it was being read. */
  private advance({ id, photos }: ScanJob, state: ScanState, changes: Partial<ScanJob> = {}) {
    return this.parts.store.change(
      id,
      (latest) => latest.state !== 'saved' && latest.photos === photos && { ...changes, state },
    );
  }

  private async reasonToWait({ id }: ScanJob, error: unknown): Promise<WaitReason | null> {
    if (hasCode(error, 'PLAN_LIMIT')) return 'plan';
    if (hasCode(error, 'READ_ONLY')) return 'role';
    if (hasCode(error, 'BUSY', 'RATE_LIMITED', 'UNAVAILABLE', 'STORAGE_FULL')) return 'busy';
    if (hasCode(error, 'INTERNAL')) return null;
    const failure = await judgeFailure(error, this.parts.api);
    if (failure === 'passing') return 'offline';
    const faults = (this.faults.get(id) ?? 0) + 1;
    const givesUp = failure === 'refusal' || faults === MOST_FAULTS;
    this.faults.set(id, givesUp ? 0 : faults);
    return givesUp ? null : 'offline';
  }
}
