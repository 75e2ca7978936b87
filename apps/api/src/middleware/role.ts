import type { Request } from 'express';
import { ApiError, noLongerInTeam } from '../lib/errors';
import { sha256 } from '../lib/hash';
import { checkRole, type Caller, type RoleRule } from '../services/teamWrite';
import { requireSession } from './session';

/** Bound to the sender and the route, so that a key used twice by mistake swallows no other write. */
function idempotencyKeyOf(request: Request, userId: string): Buffer | undefined {
  const key = request.get('Idempotency-Key');
  return key ? sha256([userId, request.method, request.originalUrl, key].join(' ')) : undefined;
}

/** Lets in any active member of a team, viewers too. */
export function requireMember(request: Request): Caller {
  const { userId, membership, hasHadTeam } = requireSession(request);
  if (!membership) {
    throw hasHadTeam ? noLongerInTeam() : new ApiError('FORBIDDEN', 'Create or join a team first.');
  }
  return { userId, ...membership, idempotencyKey: idempotencyKeyOf(request, userId) };
}

export function requireRole(request: Request, allows: RoleRule): Caller {
  const caller = requireMember(request);
  checkRole(caller.role, allows);
  return { ...caller, allows };
}
