import type { TeamEvent } from '@cardhaul/domain';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { formatDay } from './dates';

type EventTiming = 'running' | 'upcoming' | 'past';

/** What someone set as this phone's current event, and on which day. A null id means no event. */
export type EventChoice = { eventId: string | null; day: string };

function eventTiming({ start_date, end_date }: TeamEvent, today: string): EventTiming {
  if (start_date > today) return 'upcoming';
  return (end_date ?? start_date) < today ? 'past' : 'running';
}

/** In each group, the event that starts nearest to today comes first. */
export function groupEvents(
  events: readonly TeamEvent[],
  today: string,
): Record<EventTiming, TeamEvent[]> {
  const latestFirst = [...events].sort((a, b) => b.start_date.localeCompare(a.start_date));
  const only = (timing: EventTiming) =>
    latestFirst.filter((event) => eventTiming(event, today) === timing);
  return { running: only('running'), upcoming: only('upcoming').reverse(), past: only('past') };
}

/**
 * The chosen event, or else the one running today. A choice left over from an earlier show gives
 * way when the next one starts, so that its cards are not filed under the wrong event.
 */
export function currentEvent(
  events: readonly TeamEvent[],
  choice: EventChoice | null,
  today: string,
): TeamEvent | undefined {
  const [running] = groupEvents(events, today).running;
  const chosen = events.find((event) => event.id === choice?.eventId);
  if (!choice || (choice.eventId && !chosen)) return running;

  const isOver = !chosen || eventTiming(chosen, today) === 'past';
  return isOver && running && running.start_date > choice.day ? running : chosen;
}

/** "9 Mar 2027", "9–11 Mar 2027" or "30 Mar – 2 Apr 2027". */
export function formatEventDates({ start_date, end_date }: TeamEvent): string {
  if (!end_date || end_date === start_date) return formatDay(start_date);
  const [start, end] = [parseISO(start_date), parseISO(end_date)];
  if (isSameMonth(start, end)) return `${format(start, 'd')}–${formatDay(end_date)}`;
  const from = isSameYear(start, end) ? format(start, 'd MMM') : formatDay(start_date);
  return `${from} – ${formatDay(end_date)}`;
}

export const describeEvent = (event: TeamEvent) =>
  [formatEventDates(event), event.location].filter(Boolean).join(', ');
