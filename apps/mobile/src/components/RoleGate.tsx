import { canWrite, type Role } from '@cardhaul/domain';
import type { ReactNode } from 'react';
import { useMembership } from '../hooks/useMembership';
import { Notice } from './Notice';

type Props = { allows: (role: Role) => boolean; children: ReactNode };

/** Takes the place of a form's buttons when the role changes while it is open. What was typed stays. */
export function RoleGate({ allows, children }: Props) {
  const { role } = useMembership();
  if (allows(role)) return children;
  return (
    <Notice
      icon="lock-closed"
      title={canWrite(role) ? 'For owners and admins' : 'Read-only access'}
      message="Your role has changed, so you can't save this."
    />
  );
}
