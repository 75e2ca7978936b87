import { canWrite, RESTORE_DAYS, type Contact } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { CardPhotos } from '../components/contactDetail/CardPhotos';
import { ContactDetails } from '../components/contactDetail/ContactDetails';
import { ContactNoteComposer } from '../components/contactDetail/ContactNoteComposer';
import { MoreActionsSheet } from '../components/contactDetail/MoreActionsSheet';
import { NameBlock } from '../components/contactDetail/NameBlock';
import { QuickActions } from '../components/contactDetail/QuickActions';
import { EmptyState } from '../components/EmptyState';
import { FormScreen } from '../components/FormScreen';
import type { HeaderAction } from '../components/Header';
import { NoteTimeline } from '../components/notes/NoteTimeline';
import { Notice } from '../components/Notice';
import { ScrollScreen } from '../components/ScrollScreen';
import { Segments } from '../components/Segments';
import { ContactTasks } from '../components/tasks/ContactTasks';
import { useContactActivity } from '../hooks/contacts/useContactActivity';
import { useMembership } from '../hooks/useMembership';
import { useRecord } from '../hooks/useRecord';
import { useSheet } from '../hooks/useSheet';
import { useToast } from '../hooks/useToast';
import type { ScreenProps } from '../navigation/routes';

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  const { contactId } = route.params;
  const contact = useRecord('contacts', contactId);
  if (contact)
    return <ContactPage key={contactId} contact={contact} wasMerged={contact.id !== contactId} />;
  return (
    <ScrollScreen title="Contact">
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title="This contact was deleted"
        message={`An owner or admin can restore it from the Team tab for ${RESTORE_DAYS} days.`}
      />
    </ScrollScreen>
  );
}

function ContactPage({ contact, wasMerged }: { contact: Contact; wasMerged: boolean }) {
  const navigation = useNavigation();
  const mayWrite = canWrite(useMembership().role);
  const { notes, openTasks } = useContactActivity(contact.id);
  const [segment, setSegment] = useState<'details' | 'notes' | 'tasks'>('details');
  const toast = useToast();
  const moreSheet = useSheet();

  const edit: HeaderAction = {
    icon: 'create-outline',
    label: 'Edit contact',
    onPress: () => navigation.navigate('EditContact', { contactId: contact.id }),
  };
  const more: HeaderAction = {
    icon: 'ellipsis-horizontal',
    label: 'More actions',
    onPress: moreSheet.open,
  };

  function showNewNote() {
    setSegment('notes');
    Keyboard.dismiss();
    toast('Note saved');
  }

  return (
    <FormScreen
      title="Contact"
      actions={mayWrite ? [edit, more] : [more]}
      footer={mayWrite && <ContactNoteComposer contactId={contact.id} onAdded={showNewNote} />}
    >
      <CardPhotos contact={contact} />
      <NameBlock contact={contact} />
      <QuickActions contact={contact} />
      {wasMerged && (
        <Notice
          tone="accent"
          icon="git-merge-outline"
          message="Merged with a duplicate. The details, notes and tasks of both are here."
        />
      )}
      <Segments
        options={[
          { value: 'details', label: 'Details' },
          { value: 'notes', label: 'Notes', count: notes.length },
          { value: 'tasks', label: 'Tasks', count: openTasks.length },
        ]}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'details' && <ContactDetails contact={contact} />}
      {segment === 'notes' && <NoteTimeline notes={notes} />}
      {segment === 'tasks' && <ContactTasks contactId={contact.id} />}
      <MoreActionsSheet {...moreSheet.props} contact={contact} openTasks={openTasks} />
    </FormScreen>
  );
}
