import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useServices } from '../hooks/useServices';
import { createAccountActions, type AccountActions } from '../sync/accountActions';
import { createQueryClient } from '../sync/queries';
import { sessionOf, type SessionState } from '../sync/session';

export const SessionContext = createContext<(SessionState & { actions: AccountActions }) | null>(
  null,
);

type SessionProviderProps = { children: ReactNode };

export function SessionProvider({ children }: SessionProviderProps) {
  const session = sessionOf(useServices());
  const state = useSyncExternalStore(session.subscribe, () => session.state);
  const actions = useMemo(() => createAccountActions(session), [session]);
  const value = useMemo(() => ({ ...state, actions }), [state, actions]);
  const [teamlessQueries] = useState(createQueryClient);

  useEffect(() => {
    void session.hold();
    return () => void session.release();
  }, [session]);

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={state.workspace?.queryClient ?? teamlessQueries}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
