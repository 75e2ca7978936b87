export const ROLES = ['owner', 'admin', 'member', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

/** Scanning, and changing contacts, notes and tasks. */
export const canWrite = (role: Role) => role !== 'viewer';

/** Members, tags, events, fields, the booth, merges, restoring and exporting. */
export const canManage = (role: Role) => role === 'owner' || role === 'admin';
