import { toDay } from '../lib/dates';
import { currentEvent, type EventChoice } from '../lib/events';
import { useRecords } from './useRecords';
import { useServices } from './useServices';
import { useTeamSetting } from './useTeamSetting';

/** The event that this phone files new scans under. Choosing null means no event. */
export function useCurrentEvent() {
  const events = useRecords('events');
  const today = toDay(useServices().now());
  const [setting, store] = useTeamSetting('current-event');
  const choice = setting ? (JSON.parse(setting) as EventChoice) : null;

  const choose = (eventId: string | null) =>
    store(JSON.stringify({ eventId, day: today } satisfies EventChoice));
  return { event: currentEvent(events, choice, today), choose };
}
