import { canManage, isUsedUp, type Plan } from '@cardhaul/domain';
import { Notice } from '../components/Notice';
import { PlanSummary } from '../components/plan/PlanSummary';
import { ProOffer } from '../components/plan/ProOffer';
import { UsageRow } from '../components/plan/UsageRow';
import { RowGroup } from '../components/RowGroup';
import { SavedQueryFallback } from '../components/SavedQueryFallback';
import { ScrollScreen } from '../components/ScrollScreen';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { useMembership } from '../hooks/useMembership';
import { useSavedQuery } from '../hooks/useSavedQuery';
import { useServices } from '../hooks/useServices';
import { formatDay } from '../lib/dates';

export function PlanScreen() {
  const query = useSavedQuery<Plan>('plan');
  return (
    <ScrollScreen title="Plan" banner={<OfflineBanner />}>
      {query.data ? (
        <PlanDetails plan={query.data} />
      ) : (
        <SavedQueryFallback subject="the plan" query={query} />
      )}
    </ScrollScreen>
  );
}

function PlanDetails({ plan }: { plan: Plan }) {
  const { billing } = useServices();
  const mayBuy = canManage(useMembership().role);
  const canUpgrade = plan.name === 'free' && billing !== undefined;
  return (
    <>
      <PlanSummary plan={plan} />
      {isUsedUp(plan.card_reads) && (
        <Notice
          tone="danger"
          title="No card reads left this month"
          message="New scans are kept, and wait to be read. You can still enter, edit and export contacts."
        />
      )}
      <RowGroup
        title="Usage"
        footnote={`Card reads count from zero again on ${formatDay(plan.card_reads_reset_on)}.`}
      >
        <UsageRow icon="people-outline" label="Members" allowance={plan.members} />
        <UsageRow icon="scan-outline" label="Card reads" allowance={plan.card_reads} />
      </RowGroup>
      {plan.subscription?.renews && (
        <Notice message="Whoever bought Pro can change or cancel it under Subscriptions in their store account." />
      )}
      {canUpgrade && mayBuy && <ProOffer billing={billing} />}
      {canUpgrade && !mayBuy && (
        <Notice message="An owner or admin can upgrade the team to Pro, which has no limits." />
      )}
    </>
  );
}
