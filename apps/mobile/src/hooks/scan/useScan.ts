import { useEffect } from 'react';
import { useWorkspace, useWorkspaceValue } from '../useWorkspace';

/** A scan that someone is looking at, which is therefore read ahead of the backlog. */
export function useScan(id: string) {
  const { scans } = useWorkspace();
  useEffect(() => scans.hurry(id), [scans, id]);
  return useWorkspaceValue((workspace) => workspace.listScans().find((scan) => scan.id === id));
}
