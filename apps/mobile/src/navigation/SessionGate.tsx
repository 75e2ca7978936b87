import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useLinkedInviteCode } from '../hooks/team/useLinkedInviteCode';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { clearReminders } from '../lib/reminders';
import { RemovedScreen } from '../screens/RemovedScreen';
import { TeamChoiceScreen } from '../screens/TeamChoiceScreen';
import { SignInStack } from './SignInStack';
import { TeamStack } from './TeamStack';

/** Shows the part of the app that the session allows. The splash stays up while it loads. */
export function SessionGate() {
  return useSession().status === 'loading' ? null : <LoadedSession />;
}

function LoadedSession() {
  const { appState, notifications } = useServices();
  const { status, account, refreshAccount } = useSession();
  const isInTeam = status === 'inTeam';
  const isTeamless = status === 'noTeam' || status === 'removed';
  const inviteCode = useLinkedInviteCode(isInTeam);

  useEffect(() => hideSplash(), []);

  useEffect(() => {
    if (!isInTeam) void clearReminders(notifications);
  }, [isInTeam, notifications]);

  // With no team nothing syncs, so only this notices a team that was joined on another phone.
  useEffect(() => {
    if (!isTeamless) return;
    const refresh = () => void Promise.allSettled([refreshAccount()]);
    refresh();
    return appState.onForeground(refresh);
  }, [isTeamless, appState, refreshAccount]);

  if (isInTeam) return <TeamStack key={account?.team?.id} />;
  if (status === 'signedOut') return <SignInStack isInvited={inviteCode !== null} />;
  if (status === 'removed' && !inviteCode) return <RemovedScreen />;
  return <TeamChoiceScreen key={inviteCode} inviteCode={inviteCode} />;
}
