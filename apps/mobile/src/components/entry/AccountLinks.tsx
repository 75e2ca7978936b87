import { useAction } from '../../hooks/useAction';
import { useDeleteAccount } from '../../hooks/team/useDeparture';
import { useSession } from '../../hooks/useSession';
import { Button } from '../Button';
import { EntryLinks } from './EntryLinks';

/** The ways out for someone who has no team, and so no Account screen. */
export function AccountLinks() {
  const signOut = useAction("Couldn't sign out", useSession().signOut);
  const deleteAccount = useDeleteAccount();
  return (
    <EntryLinks>
      <Button variant="plain" label="Sign out" disabled={signOut.pending} onPress={signOut.run} />
      <Button
        variant="plain"
        label="Delete account"
        disabled={deleteAccount.pending}
        onPress={deleteAccount.run}
      />
    </EntryLinks>
  );
}
