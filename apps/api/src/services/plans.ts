import { FREE_PLAN, isUsedUp, type Plan } from '@cardhaul/domain';
import type { AppContext } from '../context';
import type { TeamScope } from '../db/pool';
import { findCurrentPurchase } from '../db/purchases';
import { countScansSince } from '../db/scans';
import { countActive } from '../db/syncedRows';
import { ApiError } from '../lib/errors';

const hasPlansToSell = ({ stores }: AppContext) => Object.keys(stores).length > 0;

/** In UTC, so that every server process and teammate agrees on when a month turns. */
const monthStart = (now: Date, monthsAhead = 0) =>
  new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthsAhead));

export async function getPlan(context: AppContext, scope: TeamScope): Promise<Plan> {
  const now = context.now();
  const [subscription, members, cardReads] = await Promise.all([
    findCurrentPurchase(scope, now),
    countActive(scope, 'memberships'),
    countScansSince(scope, monthStart(now)),
  ]);
  const unpaidName = hasPlansToSell(context) ? 'free' : 'unlimited';
  const name = subscription ? 'pro' : unpaidName;
  const limits = name === 'free' ? FREE_PLAN : { members: null, cardReadsPerMonth: null };
  return {
    name,
    members: { used: members, limit: limits.members },
    card_reads: { used: cardReads, limit: limits.cardReadsPerMonth },
    card_reads_reset_on: monthStart(now, 1).toISOString().slice(0, 10),
    subscription,
  };
}

export async function checkRoomForMember(context: AppContext, scope: TeamScope) {
  if (!hasPlansToSell(context)) return;
  const { members } = await getPlan(context, scope);
  if (isUsedUp(members)) {
    throw new ApiError(
      'PLAN_LIMIT',
      `This team has the ${FREE_PLAN.members} members that its Free plan allows. Ask its owner to upgrade to Pro.`,
    );
  }
}

export async function checkReadsLeft(context: AppContext, scope: TeamScope) {
  if (!hasPlansToSell(context)) return;
  const { card_reads } = await getPlan(context, scope);
  if (isUsedUp(card_reads)) {
    throw new ApiError(
      'PLAN_LIMIT',
      `Your team has used this month's ${FREE_PLAN.cardReadsPerMonth} free card reads. This card waits for Pro or next month, or you can enter it manually.`,
    );
  }
}
