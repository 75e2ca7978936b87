import { canWrite, isOverdue } from '@cardhaul/domain';
import { useMemo } from 'react';
import { isUnread } from '../sync/scans/scanJob';
import { useMembership } from './useMembership';
import { useNow } from './useNow';
import { useRecords } from './useRecords';
import { useScans } from './scan/useScans';

/** What is waiting for this person: their own scans, and their own tasks. */
export function useTabBadges() {
  const { user, role } = useMembership();
  const tasks = useRecords('tasks');
  const now = useNow();

  const scans = useScans();
  const scansToReview = canWrite(role) ? scans.filter((scan) => !isUnread(scan)).length : 0;
  const overdueTasks = useMemo(
    () => tasks.filter((task) => task.assignee_id === user.id && isOverdue(task, now)).length,
    [tasks, user.id, now],
  );
  return { scansToReview, overdueTasks };
}
