import { ROLES, memberName, type Member, type Role } from '@cardhaul/domain';

export const ROLE_NAMES: Record<Role, string> = {
  owner: 'Owner',
  admin: 'Admin',
  member: 'Member',
  viewer: 'Viewer',
};

const byName = (first: Member, second: Member) =>
  memberName(first).localeCompare(memberName(second));
const byRole = (first: Member, second: Member) =>
  ROLES.indexOf(first.role) - ROLES.indexOf(second.role);

/** The owner first, then by role and name. */
export const currentMembers = (members: readonly Member[]) =>
  members
    .filter((member) => member.status === 'active')
    .sort((first, second) => byRole(first, second) || byName(first, second));

/** Those who could come back. A deleted account has no email, and cannot. */
export const formerMembers = (members: readonly Member[]) =>
  members.filter((member) => member.status !== 'active' && member.email !== '').sort(byName);
