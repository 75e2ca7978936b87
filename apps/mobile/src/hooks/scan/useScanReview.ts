import { useMemo } from 'react';
import type { SaveChoice } from '../../lib/contactForm';
import { contactFieldsOf, readFieldsOf, sourceOf } from '../../lib/scanFields';
import type { ScanJob } from '../../sync/scans/scanJob';
import { useAction } from '../useAction';
import { useContactForm } from '../contacts/useContactForm';
import { useDiscardGuard } from '../useDiscardGuard';
import { useServices } from '../useServices';
import { useWorkspace } from '../useWorkspace';

export type ReviewExits = { onSaved: (contactId: string) => void; onDiscarded: () => void };

/** The form that a scan fills in, and what can be done with the scan at Review. */
export function useScanReview(scan: ScanJob, { onSaved, onDiscarded }: ReviewExits) {
  const { dialogs, haptics } = useServices();
  const { scans } = useWorkspace();
  const { id, extraction, code, region, event_id, tag_ids } = scan;
  const read = useMemo(
    () => readFieldsOf({ extraction, code, region }),
    [extraction, code, region],
  );
  const opened = useMemo(() => ({ ...contactFieldsOf(read), event_id }), [read, event_id]);
  const form = useContactForm(opened);
  const allowLeaving = useDiscardGuard(form.isDirty);

  const save = useAction("Couldn't save the contact", (choice: SaveChoice) =>
    form.handleSubmit(async (fields) => {
      const contactId = await scans.save(id, {
        ...fields,
        ...choice,
        tag_ids,
        source: sourceOf(scan),
      });
      haptics.success();
      allowLeaving();
      onSaved(contactId);
    })(),
  );

  const discard = useAction("Couldn't discard the scan", async () => {
    const confirmed = await dialogs.confirm({
      title: 'Discard this scan?',
      message: 'Its photo and notes will be deleted.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (!confirmed) return;
    await scans.discard(id);
    allowLeaving();
    onDiscarded();
  });

  return {
    form,
    reading: read ? { fields: read, lines: extraction?.lines ?? [] } : undefined,
    save,
    discard,
    retry: useAction("Couldn't try again", () => scans.retry(id)),
    setTags: useAction("Couldn't tag the scan", (tagIds: string[]) => scans.setTags(id, tagIds)),
  };
}
