import { toDay } from '../lib/dates';
import { currentEvent, type EventChoice } from '../lib/events';
import { useNow } from './useNow';
import { useRecords } from './useRecords';
import { useTeamSetting } from './useTeamSetting';

/** The event that this phone files new scans under. Choosing null means no event. */
export function useCurrentEvent() {
  const events = useRecords('events');
  const today = toDay(useNow());
  const [setting, store] = useTeamSetting('current-event');
  const choice = setting ? (JSON.parse(setting) as EventChoice) : null;

  const choose = (eventId: string | null) =>
    store(JSON.stringify({ eventId, day: today } satisfies EventChoice));
  return { event: currentEvent(events, choice, today), choose };
}
