import { useEffect, useState } from 'react';
import type { Photo } from '../../device/photos';
import { pickPhotos } from '../../lib/pickPhotos';
import type { TabProps } from '../../navigation/routes';
import { useAction } from '../useAction';
import { useBatchTags } from './useBatchTags';
import { useCurrentEvent } from '../useCurrentEvent';
import { useScans } from './useScans';
import { useServices } from '../useServices';
import { useShutter } from './useShutter';
import { useWorkspace } from '../useWorkspace';

export type CaptureMode = 'single' | 'two-sided' | 'batch';

const MOST_PHOTOS_AT_ONCE = 50;

/** Turns photos, taken or imported, into scans, and goes wherever the mode leads next. */
export function useCapture({ navigation, route }: TabProps<'Scan'>) {
  const services = useServices();
  const { scans } = useWorkspace();
  const pile = useScans();
  const { event } = useCurrentEvent();
  const batch = useBatchTags();
  const [mode, setMode] = useState<CaptureMode>('single');
  const [lastScanId, setLastScanId] = useState<string>();
  const front = pile.find(({ id }) => id === route.params?.backOf);

  const askForBack = (backOf: string) => navigation.setParams({ backOf });

  // Whoever comes back later has another card in hand, which must not become this one's back.
  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ backOf: undefined })),
    [navigation],
  );

  function finishCard(scanId: string) {
    navigation.setParams({ backOf: undefined });
    if (mode !== 'batch' && navigation.isFocused()) navigation.navigate('Review', { scanId });
  }

  async function addToPile(photo: Photo, code: string | null) {
    const scanId = await scans.capture({
      photo,
      code,
      event_id: event?.id ?? null,
      tag_ids: batch.tagIds,
    });
    batch.include(scanId);
    setLastScanId(scanId);
    services.haptics.tick();
    return scanId;
  }

  async function addSide(photo: Photo, code: string | null) {
    if (front) {
      await scans.addBack(front.id, photo, code);
      services.haptics.tick();
      finishCard(front.id);
      return;
    }
    const scanId = await addToPile(photo, code);
    if (mode === 'two-sided' && navigation.isFocused()) askForBack(scanId);
    else finishCard(scanId);
  }

  const shutter = useShutter(addSide, { queuesPresses: mode === 'batch' && !front });

  const importPhotos = useAction("Couldn't import the photo", async () => {
    const [first, ...others] = await pickPhotos(services, front ? 1 : MOST_PHOTOS_AT_ONCE);
    if (!first) return;
    if (others.length === 0) return addSide(first, null);
    for (const photo of [first, ...others]) await addToPile(photo, null);
    navigation.navigate('Pile');
  });

  function changeMode(chosen: CaptureMode) {
    if (chosen !== mode) batch.startAnew();
    setMode(chosen);
  }

  return {
    mode,
    setMode: changeMode,
    batchTagIds: batch.tagIds,
    setBatchTagIds: batch.choose,
    lastScan: pile.find(({ id }) => id === lastScanId),
    awaitsBack: front !== undefined,
    askForBack,
    skipBack: () => front && finishCard(front.id),
    takePhoto: shutter.press,
    isTakingPhoto: shutter.isBusy,
    importPhotos: importPhotos.run,
  };
}

export type Capture = ReturnType<typeof useCapture>;
