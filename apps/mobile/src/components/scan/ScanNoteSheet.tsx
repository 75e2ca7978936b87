import { useWorkspace } from '../../hooks/useWorkspace';
import type { NoteInput } from '../../sync/scans/scanQueue';
import { NoteComposer } from '../notes/NoteComposer';
import { Sheet, type SheetProps } from '../Sheet';

type Props = SheetProps & { scanId: string };

export function ScanNoteSheet({ scanId, ...sheet }: Props) {
  const { scans } = useWorkspace();

  async function add(note: NoteInput) {
    await scans.addNote(scanId, note);
    sheet.onClose();
  }

  return (
    <Sheet title="What did you talk about?" {...sheet}>
      <NoteComposer key={scanId} onText={(text) => add({ text })} onVoice={add} />
    </Sheet>
  );
}
