import { useWorkspaceValue } from './useWorkspace';

export const useSyncStatus = () => useWorkspaceValue((workspace) => workspace.status());
