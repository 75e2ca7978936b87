import type { Detail } from '../lib/contactDetails';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Calls, mails, opens or copies one of a contact's details. */
export function useDetailActions() {
  const { clipboard, links } = useServices();
  const toast = useToast();

  const open = useAction("Couldn't open that", async ({ link }: Detail) => {
    if (link) await links.open(link);
  });
  const copy = useAction("Couldn't copy that", async (text: string) => {
    await clipboard.copy(text);
    toast('Copied');
  });

  return { open: open.run, copy: copy.run };
}
