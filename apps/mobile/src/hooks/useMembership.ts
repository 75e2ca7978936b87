import { SessionContext } from '../state/SessionState';
import { useProvided } from './useProvided';

export function useMembership() {
  const { account } = useProvided(SessionContext);
  if (!account?.team || !account.membership) throw new Error('This screen needs a team.');
  return { user: account.user, team: account.team, role: account.membership.role };
}
