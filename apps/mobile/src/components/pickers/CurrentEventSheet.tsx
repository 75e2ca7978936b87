import { useAction } from '../../hooks/useAction';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import type { SheetProps } from '../Sheet';
import { EventSheet } from './EventSheet';

export function CurrentEventSheet(sheet: SheetProps) {
  const { event, choose } = useCurrentEvent();
  const change = useAction("Couldn't set the event", choose);
  return (
    <EventSheet
      {...sheet}
      title="File new contacts under"
      value={event?.id ?? null}
      onChange={change.run}
    />
  );
}
