import { unique } from '@cardhaul/domain';
import { useRef, useState } from 'react';
import { errorMessage } from '../../lib/errorMessage';
import { takeTurns } from '../../lib/turns';
import { useServices } from '../useServices';
import { useWorkspace } from '../useWorkspace';

/** Tags chosen once for a batch: for the cards to come, and for those of it still on the pile. */
export function useBatchTags() {
  const { dialogs } = useServices();
  const { scans, listScans } = useWorkspace();
  const [tagIds, setTagIds] = useState<string[]>([]);
  const [inTurn] = useState(takeTurns);
  const scanIds = useRef(new Set<string>());

  async function retag(batch: Set<string>, before: string[], chosen: string[]) {
    for (const scan of listScans().filter(({ id }) => batch.has(id))) {
      const ownTags = scan.tag_ids.filter((id) => !before.includes(id));
      await scans.setTags(scan.id, unique([...chosen, ...ownTags]));
    }
  }

  // Retagging a large batch outlasts the next tick, which must wait its turn and not be dropped.
  function choose(chosen: string[]) {
    setTagIds(chosen);
    const batch = new Set(scanIds.current);
    inTurn(() => retag(batch, tagIds, chosen)).catch((error: unknown) =>
      dialogs.alert("Couldn't tag the batch", errorMessage(error)),
    );
  }

  function startAnew() {
    setTagIds([]);
    scanIds.current.clear();
  }

  return { tagIds, choose, include: (scanId: string) => scanIds.current.add(scanId), startAnew };
}
