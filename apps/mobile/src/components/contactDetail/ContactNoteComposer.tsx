import { mediaUrl } from '@cardhaul/domain';
import type { Recording } from '../../hooks/notes/useVoiceRecorder';
import { useWorkspace } from '../../hooks/useWorkspace';
import { NoteComposer } from '../notes/NoteComposer';

type Props = { contactId: string; onAdded: () => void };

export function ContactNoteComposer({ contactId: contact_id, onAdded }: Props) {
  const { create, keepFile } = useWorkspace();

  async function addText(text: string) {
    await create('notes', { contact_id, kind: 'text', text });
    onAdded();
  }

  async function addVoice({ uri, seconds }: Recording) {
    const file = await keepFile(uri, 'm4a');
    const audio = { audio_url: mediaUrl(file.id), duration_s: seconds };
    await create('notes', { contact_id, kind: 'voice', ...audio }, [file]);
    onAdded();
  }

  return <NoteComposer onText={addText} onVoice={addVoice} />;
}
