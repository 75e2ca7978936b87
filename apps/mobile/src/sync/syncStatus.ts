import type { LocalData } from './localData';
import { isUnread } from './scans/scanJob';

export type SyncStatus = {
  isOffline: boolean;
  /** False until the whole directory has come once: an empty list then means "loading". */
  hasPulled: boolean;
  waitingChanges: number;
  /** Scans that the server has yet to read. */
  waitingScans: number;
  notSaved: number;
  /** Why the last of those was not saved. */
  notSavedReason: string;
};

export function statusOf(data: LocalData, isOffline: boolean): SyncStatus {
  return {
    isOffline,
    hasPulled: data.hasPulled(),
    waitingChanges: data.outbox.waiting.length,
    waitingScans: data.scanStore.list().filter(isUnread).length,
    notSaved: data.outbox.notSaved.length,
    notSavedReason: data.outbox.notSaved.at(-1)?.refusal?.reason ?? '',
  };
}
