import { canWrite } from '@cardhaul/domain';
import { EmptyState } from '../components/EmptyState';
import { OpenPileButton } from '../components/scan/OpenPileButton';
import { Scanner } from '../components/scan/Scanner';
import { ScrollScreen } from '../components/ScrollScreen';
import { useMembership } from '../hooks/useMembership';
import type { TabProps } from '../navigation/routes';

export function ScanScreen(tab: TabProps<'Scan'>) {
  const { role } = useMembership();
  if (canWrite(role)) return <Scanner {...tab} />;
  return (
    <ScrollScreen title="Scan">
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title="Read-only access"
        message="You can search and read the team's contacts. To scan cards, ask an admin to make you a member."
      >
        <OpenPileButton />
      </EmptyState>
    </ScrollScreen>
  );
}
