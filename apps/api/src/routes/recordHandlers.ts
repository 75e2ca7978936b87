// Every collection answers in one shape, so they share their handlers.
import { idSchema, type Page } from '@cardhaul/domain';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context';
import type { TeamScope } from '../db/pool';
import { requireMember, requireRole } from '../middleware/role';
import type { Created } from '../services/edits';
import { writeAsMember, type MemberWrite, type RoleRule } from '../services/teamWrite';

export const NO_BODY = z.unknown();

export function handlePull(
  context: AppContext,
  pull: (scope: TeamScope & { userId: string }, since: unknown) => Promise<Page<unknown>>,
): RequestHandler {
  return async (request, response) => {
    const { teamId, userId } = requireMember(request);
    response.json(await pull({ db: context.pool, teamId, userId }, request.query.since));
  };
}

export function handleCreate<Body>(
  context: AppContext,
  allows: RoleRule,
  schema: z.ZodType<Body>,
  create: (write: MemberWrite, body: Body) => Promise<Created<unknown>>,
): RequestHandler {
  return async (request, response) => {
    const caller = requireRole(request, allows);
    const body = schema.parse(request.body);
    const { record, isNew } = await writeAsMember(context, caller, (write) => create(write, body));
    response.status(isNew ? 201 : 200).json(record);
  };
}

/** For a route that changes the record at `:id`, and answers with it. */
export function handleChange<Body>(
  context: AppContext,
  allows: RoleRule,
  schema: z.ZodType<Body>,
  change: (write: MemberWrite, id: string, body: Body) => Promise<unknown>,
): RequestHandler {
  return async (request, response) => {
    const caller = requireRole(request, allows);
    const id = idSchema.parse(request.params.id);
    const body = schema.parse(request.body);
    response.json(await writeAsMember(context, caller, (write) => change(write, id, body)));
  };
}
