import { StyleSheet, View } from 'react-native';
import type { EventSummary } from '../../lib/eventSummary';
import { spacing } from '../../theme';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

type Props = { summary: EventSummary };

export function FigureCards({ summary: { contacts, companyCount, withoutFollowUp } }: Props) {
  const contactCount = contacts.length;
  const followedUp = Math.floor((100 * (contactCount - withoutFollowUp.length)) / contactCount);
  return (
    <View style={styles.cards}>
      <Figure
        icon="id-card-outline"
        label="Contacts"
        value={contactCount.toLocaleString('en-GB')}
      />
      <Figure
        icon="business-outline"
        label="Companies"
        value={companyCount.toLocaleString('en-GB')}
      />
      <Figure icon="checkbox-outline" label="Have a task" value={`${followedUp}%`} />
    </View>
  );
}

function Figure({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.card}>
      <IconTile icon={icon} />
      <View>
        <Text variant="title">{value}</Text>
        <Text variant="caption" colour="mutedText">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    minWidth: 88,
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
