import { SessionContext } from '../state/SessionState';
import { useProvided } from './useProvided';

/** For calls that need a connection. Records are changed through `useWorkspace` instead. */
export const useApi = () => useProvided(SessionContext).api;
