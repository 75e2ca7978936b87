import { canManage, contactLabel, RESTORE_DAYS } from '@cardhaul/domain';
import { CleanUpList } from '../components/cleanUp/CleanUpList';
import { DeletedCard } from '../components/cleanUp/DeletedCard';
import { EmptyState } from '../components/EmptyState';
import { ManagersOnly } from '../components/ManagersOnly';
import { useAction } from '../hooks/useAction';
import { useDeletedContacts, type DeletedContact } from '../hooks/contacts/useDeletedContacts';
import { useMembership } from '../hooks/useMembership';
import { useToast } from '../hooks/useToast';
import { useWorkspace } from '../hooks/useWorkspace';

const TITLE = 'Deleted contacts';

export function DeletedContactsScreen() {
  const { role } = useMembership();
  const { restoreContact } = useWorkspace();
  const contacts = useDeletedContacts();
  const toast = useToast();
  const restore = useAction("Couldn't restore the contact", async (contact: DeletedContact) => {
    await restoreContact(contact.id);
    toast(`${contactLabel(contact)} restored`);
  });

  if (!canManage(role)) return <ManagersOnly title={TITLE} task="restore a contact" />;
  return (
    <CleanUpList
      title={TITLE}
      introduction={`Restoring a contact brings back its notes and tasks. After ${RESTORE_DAYS} days it is erased for good.`}
      data={contacts}
      keyExtractor={(contact) => contact.id}
      renderItem={({ item }) => <DeletedCard contact={item} onRestore={() => restore.run(item)} />}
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
