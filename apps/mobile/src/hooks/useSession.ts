import { useCallback } from 'react';
import { countWork } from '../lib/unsent/countWork';
import { SessionContext } from '../state/SessionState';
import { useProvided } from './useProvided';
import { useServices } from './useServices';

export function useSession() {
  const { status, account, workspace, actions } = useProvided(SessionContext);
  const { dialogs } = useServices();

  /** Asks first when there is work that the team does not have yet. */
  const signOut = useCallback(async () => {
    const changes = workspace
      ? workspace.listWaiting().length + workspace.listNotSaved().length
      : 0;
    const unsent = countWork(changes, workspace?.listScans().length ?? 0);
    const question = {
      title: 'Sign out with unsent work?',
      message: `Your team doesn't have ${unsent} yet. Your work stays on this phone until you sign in again.`,
      confirmLabel: 'Sign out',
      destructive: true,
    };
    if (!unsent || (await dialogs.confirm(question))) await actions.signOut();
  }, [actions, dialogs, workspace]);

  return { ...actions, status, account, signOut };
}
