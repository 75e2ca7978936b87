import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useLinkedInviteCode } from '../hooks/useLinkedInviteCode';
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
  const { notifications } = useServices();
  const { status, account } = useSession();
  const isInTeam = status === 'inTeam';
  const inviteCode = useLinkedInviteCode(isInTeam);

  useEffect(() => hideSplash(), []);

  useEffect(() => {
    if (!isInTeam) void clearReminders(notifications);
  }, [isInTeam, notifications]);

  if (isInTeam) return <TeamStack key={account?.team?.id} />;
  if (status === 'signedOut') return <SignInStack isInvited={inviteCode !== null} />;
  if (status === 'removed' && !inviteCode) return <RemovedScreen />;
  return <TeamChoiceScreen key={inviteCode} inviteCode={inviteCode} />;
}
