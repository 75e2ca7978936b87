import { contactLabel, RESTORE_DAYS } from '@cardhaul/domain';
import { differenceInDays } from 'date-fns/differenceInDays';
import { StyleSheet, View } from 'react-native';
import type { DeletedContact } from '../../hooks/contacts/useDeletedContacts';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { ContactRow } from '../contacts/ContactRow';
import { Divider } from '../Divider';
import { Pill } from '../Pill';
import { Text } from '../Text';

type Props = { contact: DeletedContact; onRestore: () => void };

export function DeletedCard({ contact, onRestore }: Props) {
  const { now } = useServices();
  const daysLeft = RESTORE_DAYS - differenceInDays(now(), contact.deleted_at);
  return (
    <Card flush>
      <ContactRow contact={contact} />
      <Divider />
      <View style={styles.foot}>
        <Text variant="detail" colour="mutedText">
          {daysLeft > 1 ? `${daysLeft} days left` : 'Last day'}
        </Text>
        <Pill
          icon="arrow-undo"
          label="Restore"
          spokenLabel={`Restore ${contactLabel(contact)}`}
          onPress={onRestore}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
