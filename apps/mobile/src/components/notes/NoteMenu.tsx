import { canManage, canWrite, type Note } from '@cardhaul/domain';
import { useAction } from '../../hooks/useAction';
import { useMembership } from '../../hooks/useMembership';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { useWorkspace } from '../../hooks/useWorkspace';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { IconButton } from '../IconButton';
import { EditNoteSheet } from './EditNoteSheet';

type Props = { note: Note };

/** The author edits or deletes a note; an owner or admin deletes anyone's. */
export function NoteMenu({ note }: Props) {
  const { user, role } = useMembership();
  const { dialogs } = useServices();
  const { remove } = useWorkspace();
  const menuSheet = useSheet();
  const editSheet = useSheet();
  const deleteNote = useAction("Couldn't delete the note", async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this note?',
      message: "It goes for the whole team, and can't be restored.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await remove('notes', note.id);
  });

  const isOwn = canWrite(role) && note.author_id === user.id && !note.automatic;
  if (!isOwn && !canManage(role)) return null;

  const actions: SheetAction[] = [
    { icon: 'trash-outline', label: 'Delete note', destructive: true, onPress: deleteNote.run },
  ];
  if (isOwn && note.kind === 'text') {
    actions.unshift({
      icon: 'create-outline',
      label: 'Edit note',
      onPress: editSheet.open,
    });
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Note options"
        colour="mutedText"
        size={18}
        onPress={menuSheet.open}
      />
      <ActionSheet {...menuSheet.props} actions={actions} />
      <EditNoteSheet {...editSheet.props} note={note} />
    </>
  );
}
