import type { ProProductId } from '@cardhaul/domain';

export const PLAN_TITLES = { free: 'Free', pro: 'Pro', unlimited: 'Unlimited' };

export const PRODUCT_WORDS: Record<ProProductId, { title: string; period: string }> = {
  cardhaul_pro_monthly: { title: 'Monthly', period: 'a month' },
  cardhaul_pro_yearly: { title: 'Yearly', period: 'a year' },
};
