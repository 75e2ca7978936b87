import type { CardSide } from '@cardhaul/domain';
import type { KeptFiles } from '../keptFiles';
import type { SyncServices } from '../syncServices';
import { sidesOf, type ScanJob, type ScanPhoto } from './scanJob';
import type { ScanStore } from './scanStore';

type Parts = { photos: SyncServices['photos']; files: KeptFiles; store: ScanStore };

const originalsOf = (scan: ScanJob) => sidesOf(scan).filter(({ photo }) => !photo.is_resized);

export const isResized = (scan: ScanJob) => originalsOf(scan).length === 0;

/** The original goes only once the scan names its replacement, so a kill costs nothing. */
async function resizeSide(parts: Parts, id: string, side: CardSide, original: ScanPhoto) {
  const { photos, files, store } = parts;
  const uri = await photos.resize({ uri: files.uri(original) });
  const { file } = await files.keep(uri, 'jpg');
  const resized = { ...original, file, is_resized: true };
  const isUsed = await store.change(
    id,
    (scan) =>
      scan.state !== 'saved' &&
      scan.photos[side] === original && { photos: { ...scan.photos, [side]: resized } },
  );
  await files.remove([isUsed ? original : resized]);
}

/** Brings a scan's photos down to the size that is sent. One that cannot be opened fails the scan. */
export async function resizePhotos(parts: Parts, id: string): Promise<void> {
  const scan = parts.store.find(id);
  if (scan?.state !== 'captured') return;
  try {
    for (const { side, photo } of originalsOf(scan)) await resizeSide(parts, id, side, photo);
  } catch {
    const error = "The photo couldn't be opened.";
    await parts.store.change(id, ({ state }) => state === 'captured' && { state: 'failed', error });
  }
}
