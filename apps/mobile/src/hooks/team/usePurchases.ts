import type { Plan, ProProductId, Receipt } from '@cardhaul/domain';
import { useQuery } from '@tanstack/react-query';
import type { Billing } from '../../device/billing';
import { hasCode } from '../../lib/apiError';
import { useAction } from '../useAction';
import { useApi } from '../useApi';
import { useSavedQuery } from '../useSavedQuery';
import { useToast } from '../useToast';

const PAID_BUT_UNCONFIRMED =
  "The store has your payment, but we couldn't confirm it yet. Tap Restore purchases in a few minutes.";

export function usePurchases(billing: Billing) {
  const api = useApi();
  const toast = useToast();
  const { setData: setPlan } = useSavedQuery<Plan>('plan');
  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.products() });

  async function redeem(receipt: Receipt) {
    setPlan(await api.post<Plan>('/plan/receipts', receipt));
    toast('Your team is on Pro');
  }

  const purchase = useAction("Couldn't upgrade to Pro", async (id: ProProductId) => {
    // Nobody should pay while our server is out of reach, or just after a teammate has paid.
    const plan = await api.get<Plan>('/plan');
    if (plan.name !== 'free') return setPlan(plan);

    const receipt = await billing.purchase(id);
    if (!receipt) return;
    try {
      await redeem(receipt);
    } catch (cause) {
      throw hasCode(cause, 'OFFLINE', 'UNAVAILABLE')
        ? new Error(PAID_BUT_UNCONFIRMED, { cause })
        : cause;
    }
  });

  const restore = useAction("Couldn't restore Pro", async () => {
    const outcomes = await Promise.allSettled((await billing.restore()).map(redeem));
    if (outcomes.some(({ status }) => status === 'fulfilled')) return;
    const refusal = outcomes.find((outcome) => outcome.status === 'rejected');
    throw refusal?.reason ?? new Error('This store account has no subscription to Cardhaul Pro.');
  });

  return { products, purchase, restore };
}
