import { canManage, canWrite, type TeamEvent } from '@cardhaul/domain';
import { EventField } from '../components/pickers/EventField';
import { RowGroup } from '../components/RowGroup';
import { EventRow } from '../components/setup/EventRow';
import { SetupList } from '../components/setup/SetupList';
import { useAction } from '../hooks/useAction';
import { useContactCount } from '../hooks/contacts/useContactCount';
import { useCurrentEvent } from '../hooks/useCurrentEvent';
import { useMembership } from '../hooks/useMembership';
import { useNow } from '../hooks/useNow';
import { useRecords } from '../hooks/useRecords';
import { toDay } from '../lib/dates';
import { groupEvents } from '../lib/events';
import type { ScreenProps } from '../navigation/routes';

export function EventsScreen({ navigation }: ScreenProps<'Events'>) {
  const { role } = useMembership();
  const events = useRecords('events');
  const { running, upcoming, past } = groupEvents(events, toDay(useNow()));
  const current = useCurrentEvent();
  const choose = useAction("Couldn't set the event", current.choose);
  const contactCount = useContactCount();

  const edit = (eventId?: string) => navigation.navigate('EditEvent', { eventId });
  const renderRow = (event: TeamEvent) => (
    <EventRow
      key={event.id}
      event={event}
      contactCount={contactCount(event.id)}
      onOpen={() => navigation.navigate('EventSummary', { eventId: event.id })}
      onEdit={canManage(role) ? () => edit(event.id) : undefined}
    />
  );

  return (
    <SetupList
      title="Events"
      noun="event"
      icon="calendar-outline"
      purpose="Cards scanned on the days of a trade show or conference are filed under it."
      isEmpty={events.length === 0}
      mayAdd={canManage(role)}
      onAdd={edit}
    >
      {canWrite(role) && (
        <EventField
          label="Current event"
          hint="New contacts on this phone are filed under it."
          value={current.event?.id ?? null}
          onChange={choose.run}
        />
      )}
      <RowGroup title="Happening now">{running.map(renderRow)}</RowGroup>
      <RowGroup title="Upcoming">{upcoming.map(renderRow)}</RowGroup>
      <RowGroup title="Past">{past.map(renderRow)}</RowGroup>
    </SetupList>
  );
}
