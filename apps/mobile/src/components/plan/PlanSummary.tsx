import { FREE_PLAN, type Plan } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { formatDay } from '../../lib/dates';
import { radius, spacing, type Theme } from '../../theme';
import { Text } from '../Text';
import { PLAN_TITLES, PRODUCT_WORDS } from './productWords';

type Props = { plan: Plan };

const STORE_NAMES = { app_store: 'the App Store', google_play: 'Google Play' };

function describe({ name, subscription }: Plan): string {
  if (subscription) {
    const { product_id, store, renews, expires_at } = subscription;
    const paidFor = `${PRODUCT_WORDS[product_id].title} subscription through ${STORE_NAMES[store]}.`;
    return `${paidFor} ${renews ? 'Renews' : 'Ends'} on ${formatDay(expires_at)}.`;
  }
  if (name === 'unlimited') return 'No limits, and nothing to pay.';
  return `Up to ${FREE_PLAN.members} members, and ${FREE_PLAN.cardReadsPerMonth} card reads a month.`;
}

export function PlanSummary({ plan }: Props) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.summary}>
      <Text variant="label" colour="onPrimary">
        Your team's plan
      </Text>
      <Text role="heading" variant="display" colour="onPrimary">
        {PLAN_TITLES[plan.name]}
      </Text>
      <Text colour="onPrimary">{describe(plan)}</Text>
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    summary: {
      gap: spacing.xs,
      padding: spacing.xl,
      borderRadius: radius.xl,
      backgroundColor: colours.primary,
    },
  });
