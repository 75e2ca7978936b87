import { useSyncExternalStore } from 'react';
import { SessionContext } from '../state/SessionState';
import type { Workspace } from '../sync/workspace';
import { useProvided } from './useProvided';

export function useWorkspace(): Workspace {
  const { workspace } = useProvided(SessionContext);
  if (!workspace) throw new Error('This screen needs a team.');
  return workspace;
}

/** Draws again when what `read` gives changes, so it must not make a new object each time. */
export function useWorkspaceValue<Value>(read: (workspace: Workspace) => Value): Value {
  const workspace = useWorkspace();
  return useSyncExternalStore(workspace.subscribe, () => read(workspace));
}
