import { unique } from '@cardhaul/domain';
import { useRef, useState } from 'react';
import { useAction } from '../useAction';
import { useScans } from './useScans';
import { useWorkspace } from '../useWorkspace';

/** Tags chosen once for a batch: for the cards to come, and for those of it still on the pile. */
export function useBatchTags() {
  const { scans } = useWorkspace();
  const pile = useScans();
  const [tagIds, setTagIds] = useState<string[]>([]);
  const scanIds = useRef(new Set<string>());

  const choose = useAction("Couldn't tag the batch", async (chosen: string[]) => {
    setTagIds(chosen);
    for (const scan of pile.filter(({ id }) => scanIds.current.has(id))) {
      const ownTags = scan.tag_ids.filter((id) => !tagIds.includes(id));
      await scans.setTags(scan.id, unique([...chosen, ...ownTags]));
    }
  });

  function startAnew() {
    setTagIds([]);
    scanIds.current.clear();
  }

  return {
    tagIds,
    choose: choose.run,
    include: (scanId: string) => scanIds.current.add(scanId),
    startAnew,
  };
}
