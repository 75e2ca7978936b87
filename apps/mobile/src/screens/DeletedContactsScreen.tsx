import { RESTORE_DAYS, canManage, contactLabel } from '@cardhaul/domain';
import { differenceInDays } from 'date-fns/differenceInDays';
import { ContactRow } from '../components/contacts/ContactRow';
import { Divider } from '../components/Divider';
import { CleanUpList } from '../components/duplicates/CleanUpList';
import { ManagersOnly } from '../components/duplicates/ManagersOnly';
import { EmptyState } from '../components/EmptyState';
import { Pill } from '../components/Pill';
import { useAction } from '../hooks/useAction';
import { useDeletedContacts, type DeletedContact } from '../hooks/useDeletedContacts';
import { useMembership } from '../hooks/useMembership';
import { useNow } from '../hooks/useNow';
import { useToast } from '../hooks/useToast';
import { useWorkspace } from '../hooks/useWorkspace';
import { plural } from '../lib/plural';

const TITLE = 'Deleted contacts';

function timeLeft({ deleted_at }: DeletedContact, now: Date): string {
  const days = RESTORE_DAYS - differenceInDays(now, deleted_at);
  return days > 1 ? `${plural(days, 'day')} left` : 'Last day';
}

export function DeletedContactsScreen() {
  const { role } = useMembership();
  const { restoreContact } = useWorkspace();
  const contacts = useDeletedContacts();
  const now = useNow();
  const toast = useToast();
  const restore = useAction("Couldn't restore the contact", async (contact: DeletedContact) => {
    await restoreContact(contact.id);
    toast(`${contactLabel(contact)} restored`);
  });

  if (!canManage(role)) return <ManagersOnly title={TITLE} />;
  return (
    <CleanUpList
      title={TITLE}
      introduction={`Restoring a contact brings back its notes and tasks. After ${RESTORE_DAYS} days it is erased for good.`}
      data={contacts}
      keyExtractor={(contact) => contact.id}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => (
        <ContactRow
          contact={item}
          hint={timeLeft(item, now)}
          trailing={
            <Pill
              label="Restore"
              spokenLabel={`Restore ${contactLabel(item)}`}
              onPress={() => restore.run(item)}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon="trash-outline"
          title="No deleted contacts"
          message={`A deleted contact waits here for ${RESTORE_DAYS} days, in case you want it back.`}
        />
      }
    />
  );
}
