import { contactLabel, type Contact } from '@cardhaul/domain';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useWorkspace } from '../useWorkspace';

/** The two ways to settle a likely duplicate. Each calls `onSettled` once it is stored. */
export function useMergeActions(onSettled: () => void) {
  const { dialogs } = useServices();
  const { mergeContacts, update } = useWorkspace();
  const toast = useToast();

  const merge = useAction("Couldn't merge the contacts", async (kept: Contact, other: Contact) => {
    const confirmed = await dialogs.confirm({
      title: `Merge into ${contactLabel(kept)}?`,
      message: "They become one contact for the whole team. This can't be undone.",
      confirmLabel: 'Merge',
    });
    if (!confirmed) return;
    await mergeContacts(other.id, kept.id);
    toast('Contacts merged');
    onSettled();
  });

  const keepBoth = useAction("Couldn't save your choice", async (kept: Contact, other: Contact) => {
    await update('contacts', kept, { distinct_from: [...kept.distinct_from, other.id] });
    toast('Kept as two people');
    onSettled();
  });

  return { merge, keepBoth };
}
