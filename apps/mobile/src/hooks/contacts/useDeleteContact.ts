import { RESTORE_DAYS, canManage, contactLabel, type Contact, type Task } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { plural } from '../../lib/plural';
import { useAction } from '../useAction';
import { useMembership } from '../useMembership';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useWorkspace } from '../useWorkspace';

/** Asks, deletes the contact, and leaves its screen. */
export function useDeleteContact(contact: Contact, openTasks: Task[]) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { remove, restoreContact } = useWorkspace();
  const { role } = useMembership();
  const toast = useToast();
  const restore = useAction("Couldn't restore the contact", () => restoreContact(contact.id));

  return useAction("Couldn't delete the contact", async () => {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${contactLabel(contact)}?`,
      message: consequences(openTasks),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await remove('contacts', contact.id);
    navigation.goBack();
    toast('Contact deleted', canManage(role) ? { undo: restore.run } : undefined);
  }).run;
}

function consequences(openTasks: Task[]): string {
  const general = `This deletes the contact for the whole team. An admin can restore it for ${RESTORE_DAYS} days.`;
  if (openTasks.length === 0) return general;
  const titles = openTasks.map(({ title }) => `• ${title}`).join('\n');
  return `${general}\n\nIt also deletes ${plural(openTasks.length, 'open task')}:\n${titles}`;
}
