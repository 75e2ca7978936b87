import { useAction } from './useAction';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Gives a function that copies a text, and then says so in a toast such as "Link copied". */
export function useCopy(confirmation: string): (text: string) => void {
  const { clipboard } = useServices();
  const toast = useToast();
  return useAction("Couldn't copy that", async (text: string) => {
    await clipboard.copy(text);
    toast(confirmation);
  }).run;
}
