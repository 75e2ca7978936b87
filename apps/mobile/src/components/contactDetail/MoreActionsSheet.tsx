import { canWrite, contactLabel, toVCard, type Contact, type Task } from '@cardhaul/domain';
import { useAction } from '../../hooks/useAction';
import { useCopy } from '../../hooks/useCopy';
import { useDeleteContact } from '../../hooks/contacts/useDeleteContact';
import { useMembership } from '../../hooks/useMembership';
import { useServices } from '../../hooks/useServices';
import { contactAsText } from '../../lib/contactDetails';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import type { SheetProps } from '../Sheet';

type Props = SheetProps & { contact: Contact; openTasks: Task[] };

export function MoreActionsSheet({ contact, openTasks, ...sheet }: Props) {
  const { addressBook, sharing } = useServices();
  const { role } = useMembership();
  const copy = useCopy('Details copied');
  const deleteContact = useDeleteContact(contact, openTasks);
  const name = contactLabel(contact);
  const saveToPhone = useAction("Couldn't save to your phone", () => addressBook.add(contact));
  const exportVCard = useAction("Couldn't export the contact", () =>
    sharing.shareFile({ name, type: 'vcf', text: toVCard(contact) }),
  );

  const actions: SheetAction[] = [
    { icon: 'person-add-outline', label: 'Save to phone', onPress: saveToPhone.run },
    { icon: 'share-outline', label: 'Export vCard', onPress: exportVCard.run },
    { icon: 'copy-outline', label: 'Copy details', onPress: () => copy(contactAsText(contact)) },
  ];
  if (canWrite(role)) {
    actions.push({
      icon: 'trash-outline',
      label: 'Delete contact',
      destructive: true,
      onPress: deleteContact,
    });
  }
  return <ActionSheet {...sheet} title={name} actions={actions} />;
}
