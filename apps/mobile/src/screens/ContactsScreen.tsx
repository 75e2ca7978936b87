import { canManage, canWrite } from '@cardhaul/domain';
import { AddButton } from '../components/AddButton';
import { AddContactSheet } from '../components/contacts/AddContactSheet';
import { ContactList } from '../components/contacts/ContactList';
import { ContactListControls } from '../components/contacts/ContactListControls';
import { ExportSheet } from '../components/contacts/ExportSheet';
import { SelectionActions } from '../components/contacts/SelectionActions';
import type { HeaderAction, HeaderProps } from '../components/Header';
import { Screen } from '../components/Screen';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { useContactList } from '../hooks/contacts/useContactList';
import { useContactSelection, type ContactSelection } from '../hooks/contacts/useContactSelection';
import { useMembership } from '../hooks/useMembership';
import { useSheet } from '../hooks/useSheet';
import { plural } from '../lib/plural';

export function ContactsScreen() {
  const { role } = useMembership();
  const list = useContactList();
  const selection = useContactSelection(list.contacts);
  const addSheet = useSheet();
  const exportSheet = useSheet();

  const actions: HeaderAction[] = [];
  if (canWrite(role) && list.contacts.length > 0) {
    actions.push({
      icon: 'checkmark-circle-outline',
      label: 'Select contacts',
      onPress: selection.selectNone,
    });
  }
  if (canManage(role) && list.contacts.length > 0) {
    actions.push({
      icon: 'share-outline',
      label: 'Export contacts',
      onPress: exportSheet.open,
    });
  }
  const header = selection.isActive ? selectionHeader(selection) : { title: 'Contacts', actions };

  return (
    <Screen
      {...header}
      banner={<OfflineBanner />}
      footer={selection.isActive && <SelectionActions selection={selection} />}
    >
      {list.total > 0 && <ContactListControls list={list} />}
      <ContactList list={list} selection={selection} />
      {canWrite(role) && !selection.isActive && (
        <AddButton label="Add contact" onPress={addSheet.open} />
      )}
      <AddContactSheet {...addSheet.props} />
      <ExportSheet {...exportSheet.props} contacts={list.contacts} />
    </Screen>
  );
}

function selectionHeader(selection: ContactSelection): HeaderProps {
  return {
    title: plural(selection.contacts.length, 'selected', 'selected'),
    leading: { label: 'Cancel', onPress: selection.stop },
    actions: [
      selection.hasAll
        ? { label: 'Select none', onPress: selection.selectNone }
        : { label: 'Select all', onPress: selection.selectAll },
    ],
  };
}
