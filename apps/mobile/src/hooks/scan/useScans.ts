import { useWorkspaceValue } from '../useWorkspace';

/** The pile: every scan not yet saved or discarded, oldest first. */
export const useScans = () => useWorkspaceValue((workspace) => workspace.listScans());
