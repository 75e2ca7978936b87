import type { Plan, Receipt } from '@cardhaul/domain';
import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';
import type { AppContext } from '../context';
import { savePurchase, type Purchase } from '../db/purchases';
import { ApiError } from '../lib/errors';
import type { Subscription } from '../stores/store';
import { getPlan } from './plans';
import { writeAsMember, writeTeam, type Caller, type TeamWrite } from './teamWrite';

// Both stores retry a failed payment for up to 60 days, and Google lets a buyer pause for 3 months.
const DAYS_TO_WATCH_AFTER_LAPSE = 100;

const refused = (message: string) => new ApiError('RECEIPT_REFUSED', message);

function storeUnreachable(cause: unknown): never {
  const message = "The store couldn't be reached. Try Restore purchases in a few minutes.";
  throw new ApiError('UNAVAILABLE', message, { cause });
}

function askStore({ stores }: AppContext, receipt: Receipt): Promise<Subscription | null> {
  const store = stores[receipt.store];
  if (!store) throw refused("This server doesn't take purchases from that store.");
  return store.findSubscription(receipt.token).catch(storeUnreachable);
}

const isPaidUp = (subscription: Subscription, now: Date) =>
  subscription.inGoodStanding && subscription.expiresAt > now;

/** Checked at its expiry, and daily until then, which catches a refund. */
function paidUpTerms({ productId, expiresAt, renews }: Subscription, now: Date) {
  return {
    product_id: productId,
    expires_at: expiresAt.toISOString(),
    renews,
    check_at: min([expiresAt, addDays(now, 1)]).toISOString(),
  };
}

function lapsedTerms(purchase: Purchase, now: Date) {
  const endedAt = min([purchase.expires_at, now]);
  const mayResume = now < addDays(endedAt, DAYS_TO_WATCH_AFTER_LAPSE);
  return {
    expires_at: endedAt.toISOString(),
    renews: false,
    check_at: mayResume ? addDays(now, 1).toISOString() : null,
  };
}

async function bindToTeam(write: TeamWrite, purchase: Purchase): Promise<void> {
  if (!(await savePurchase(write.db, purchase))) {
    throw refused('That subscription already belongs to another team.');
  }
  write.changed('plan');
}

export async function redeemReceipt(
  context: AppContext,
  caller: Caller,
  receipt: Receipt,
): Promise<Plan> {
  const subscription = await askStore(context, receipt);
  if (!subscription) throw refused("The store doesn't know that purchase of Cardhaul Pro.");
  if (!isPaidUp(subscription, context.now())) {
    throw refused("That subscription has ended, or its payment hasn't gone through.");
  }

  await writeAsMember(context, caller, async (write) => {
    const { token, replacesToken } = subscription;
    const terms = paidUpTerms(subscription, write.now);
    const purchase = { store: receipt.store, token, team_id: write.teamId, ...terms };
    await bindToTeam(write, purchase);
    if (!replacesToken) return;
    // The store may still vouch for the replaced token, so no other team may have that one either.
    const ended = { ...lapsedTerms(purchase, write.now), check_at: null };
    await bindToTeam(write, { ...purchase, token: replacesToken, ...ended });
  });
  // Google refunds what is not acknowledged in three days. Should this fail, the daily check does it.
  await subscription
    .acknowledge?.()
    .catch((err: unknown) => context.logger.warn({ err }, 'Could not acknowledge a purchase yet'));
  return getPlan(context, { db: context.pool, teamId: caller.teamId });
}

export async function recheckPurchase(context: AppContext, purchase: Purchase): Promise<void> {
  const now = context.now();
  const found = await askStore(context, purchase);
  const subscription = found && isPaidUp(found, now) ? found : null;
  const terms = subscription ? paidUpTerms(subscription, now) : lapsedTerms(purchase, now);
  await subscription?.acknowledge?.();
  await writeTeam(context, purchase.team_id, (write) =>
    bindToTeam(write, { ...purchase, ...terms }),
  );
}
