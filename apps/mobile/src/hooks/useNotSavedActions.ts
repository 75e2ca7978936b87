import { plural } from '../lib/plural';
import type { OutboxItem } from '../sync/outbox/outboxItem';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

export function useNotSavedActions(items: OutboxItem[]) {
  const { retryNotSaved, dismissNotSaved } = useWorkspace();
  const { dialogs } = useServices();

  const retry = useAction("Couldn't try again", () => retryNotSaved(items));

  const dismiss = useAction("Couldn't dismiss this", async () => {
    const isSure = await dialogs.confirm({
      title: `Dismiss ${items.length === 1 ? 'this change' : plural(items.length, 'change')}?`,
      message: "What you entered is removed from this phone, and your team won't get it.",
      confirmLabel: 'Dismiss',
      destructive: true,
    });
    if (isSure) await dismissNotSaved(items);
  });

  return { retry, dismiss };
}
