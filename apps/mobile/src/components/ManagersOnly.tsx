import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

/** `task` is what the screen is for, such as "invite people". */
type Props = { title: string; task: string };

/** Takes a screen's place when the role changes while it is open. */
export function ManagersOnly({ title, task }: Props) {
  return (
    <ScrollScreen title={title}>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title="For owners and admins"
        message={`Ask one of them to ${task}.`}
      />
    </ScrollScreen>
  );
}
