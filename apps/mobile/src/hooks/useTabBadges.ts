import { isOverdue } from '@cardhaul/domain';
import { useMemo } from 'react';
import { useMembership } from './useMembership';
import { useNow } from './useNow';
import { useRecords } from './useRecords';
import { useScans } from './useScans';

/** What is waiting for this person: their own scans, and their own tasks. */
export function useTabBadges() {
  const userId = useMembership().user.id;
  const tasks = useRecords('tasks');
  const now = useNow();

  const scansToReview = useScans().filter((scan) => scan.state === 'review').length;
  const overdueTasks = useMemo(
    () => tasks.filter((task) => task.assignee_id === userId && isOverdue(task, now)).length,
    [tasks, userId, now],
  );
  return { scansToReview, overdueTasks };
}
