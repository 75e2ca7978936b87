import { mediaUrl, type CardSide } from '@cardhaul/domain';
import type { ScanJob } from '../../sync/scans/scanJob';
import { useMediaSource } from '../useMediaSource';
import { useSyncStatus } from '../useSyncStatus';

/** The server's copy is upright. The phone's own stands in while that loads, and when offline. */
export function useScanPhoto(scan: ScanJob, side: CardSide, { thumbnail = false } = {}) {
  const { isOffline } = useSyncStatus();
  const ownUrl = mediaUrl((scan.photos[side] ?? scan.photos.front).id);
  const upright = isOffline
    ? undefined
    : scan.extraction?.images.find((image) => image.side === side);
  const url = upright?.blob_url ?? ownUrl;
  return {
    url,
    upright,
    source: useMediaSource(url, { thumbnail }),
    placeholder: useMediaSource(ownUrl),
  };
}
