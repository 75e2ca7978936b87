import { countWork } from '../lib/unsent/countWork';
import { SessionContext } from '../state/SessionState';
import { useProvided } from './useProvided';
import { useServices } from './useServices';

export function useSession() {
  const { status, account, workspace, actions } = useProvided(SessionContext);
  const { dialogs } = useServices();

  /** What only this phone has, such as "3 changes and 1 scan". Empty when there is nothing. */
  function unsentWork(): string {
    if (!workspace) return '';
    const changes = workspace.listWaiting().length + workspace.listNotSaved().length;
    return countWork(changes, workspace.listScans().length);
  }

  /** Asks first when there is unsent work. */
  async function signOut() {
    const unsent = unsentWork();
    const question = {
      title: 'Sign out with unsent work?',
      message: `Your team doesn't have ${unsent} yet. Your work stays on this phone, and is sent when you sign in again.`,
      confirmLabel: 'Sign out',
      destructive: true,
    };
    if (!unsent || (await dialogs.confirm(question))) await actions.signOut();
  }

  return { ...actions, status, account, unsentWork, signOut };
}
