import { foldText, unique, type Contact, type Task } from '@cardhaul/domain';
import { toDay } from './dates';

function countsOf(keys: string[]): { key: string; count: number }[] {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return [...counts].map(([key, count]) => ({ key, count }));
}

/** What an event brought in. A contact has a follow-up once it has any task, open or done. */
export function summariseEvent(
  eventId: string,
  everyone: readonly Contact[],
  tasks: readonly Task[],
) {
  const contacts = everyone.filter((contact) => contact.event_id === eventId);
  const companies = contacts.flatMap(({ company }) => (company ? foldText(company) : []));
  const days = contacts.map((contact) => toDay(contact.created_at));
  const withTask = new Set(tasks.map((task) => task.contact_id));
  return {
    contacts,
    companyCount: unique(companies).length,
    byDay: countsOf(days.sort()),
    byTeammate: countsOf(contacts.map((contact) => contact.owner_id)).sort(
      (first, second) => second.count - first.count,
    ),
    withoutFollowUp: contacts.filter((contact) => !withTask.has(contact.id)),
  };
}

export type EventSummary = ReturnType<typeof summariseEvent>;
