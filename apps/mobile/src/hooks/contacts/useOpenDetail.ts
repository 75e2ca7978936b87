import type { Detail } from '../../lib/contactDetails';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

/** Gives a function that calls, mails or opens one of a contact's details. */
export function useOpenDetail(): (detail: Detail) => void {
  const { links } = useServices();
  return useAction("Couldn't open that", async ({ link }: Detail) => {
    if (link) await links.open(link);
  }).run;
}
