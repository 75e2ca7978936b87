import { useMemo } from 'react';
import { sortPile } from '../../lib/pile';
import { plural } from '../../lib/plural';
import { sourceOf } from '../../lib/scanFields';
import { useAction } from '../useAction';
import { useMatchIndex } from '../contacts/useMatchIndex';
import { useScans } from './useScans';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useWorkspace } from '../useWorkspace';

export function usePile() {
  const { haptics } = useServices();
  const workspace = useWorkspace();
  const toast = useToast();
  const scans = useScans();
  const directory = useMatchIndex();
  const entries = useMemo(() => sortPile(scans, directory), [scans, directory]);
  const ready = entries.filter(({ group }) => group === 'ready');

  const saveReady = useAction("Couldn't save them all", async () => {
    await Promise.all(
      ready.map(({ scan, fields }) =>
        workspace.scans.save(scan.id, { ...fields, source: sourceOf(scan) }),
      ),
    );
    haptics.success();
    toast(`Saved ${plural(ready.length, 'contact')}`);
  });

  return {
    entries,
    ready,
    needingLook: entries.filter(({ group }) => group === 'needs-look'),
    saveReady,
  };
}
