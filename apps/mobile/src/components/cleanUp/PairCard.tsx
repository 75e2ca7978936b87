import type { Contact, DuplicatePair } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { duplicateReason } from '../../lib/comparison';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { ContactRow } from '../contacts/ContactRow';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { pair: DuplicatePair<Contact>; onPress: () => void };

export function PairCard({ pair, onPress }: Props) {
  return (
    <Touchable onPress={onPress}>
      <Card flush>
        <View style={styles.heading}>
          <StatusPill label={duplicateReason(pair)} tone="amber" />
          <View style={styles.invitation}>
            <Text variant="label" colour="accent">
              Compare
            </Text>
            <Icon name="chevron-forward" size={16} colour="accent" />
          </View>
        </View>
        <ContactRow contact={pair.first} />
        <Divider />
        <ContactRow contact={pair.second} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    paddingBottom: 0,
  },
  invitation: { flexDirection: 'row', alignItems: 'center' },
});
