import { EmptyState } from '../EmptyState';
import { ScrollScreen } from '../ScrollScreen';

type Props = { title: string };

/** Takes a screen's place when the role changes while it is open. */
export function ManagersOnly({ title }: Props) {
  return (
    <ScrollScreen title={title}>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title="For owners and admins"
        message="Ask one of them to merge or restore contacts."
      />
    </ScrollScreen>
  );
}
