import { useState } from 'react';
import { Button } from '../components/Button';
import { EntryScreen } from '../components/entry/EntryScreen';
import { AccountLinks } from '../components/entry/AccountLinks';
import { TeamChoiceScreen } from './TeamChoiceScreen';

export function RemovedScreen() {
  const [isChoosingTeam, setIsChoosingTeam] = useState(false);
  if (isChoosingTeam) return <TeamChoiceScreen inviteCode={null} />;
  return (
    <EntryScreen
      title="You are no longer in this team"
      message="Its contacts, notes and tasks have been taken off this phone. If that's a surprise, ask the team's owner."
    >
      <Button label="Create or join a team" onPress={() => setIsChoosingTeam(true)} />
      <AccountLinks />
    </EntryScreen>
  );
}
