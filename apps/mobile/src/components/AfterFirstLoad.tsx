import type { ReactNode } from 'react';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

/** `subject` is what the list holds, such as "contacts". */
type Props = { subject: string; children: ReactNode };

/** Holds back a list's empty state until this phone has had the team's records once. */
export function AfterFirstLoad({ subject, children }: Props) {
  const { hasPulled, isOffline } = useSyncStatus();
  if (hasPulled) return children;
  if (!isOffline) return <Loading label={`Loading your team's ${subject}…`} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title="Waiting for a connection"
      message={`Your team's ${subject} load as soon as you're online. After that they stay on this phone.`}
    />
  );
}
