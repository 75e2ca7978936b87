import { contactLabel } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { findOwedReminders, settleReminders, type OwedReminder } from '../db/reminders';
import { isRecipientRefused, type Mail } from '../lib/mailer';

const WHY_BY_MAIL =
  'This reminder comes by email because your phone had not synced in time. ' +
  'Open Cardhaul to see your tasks.';

function reminderMail({ email, tasks }: OwedReminder): Mail {
  const lines = tasks.map(({ title, contact }) => `${title} (${contactLabel(contact)})`);
  return {
    to: email,
    subject:
      lines.length === 1 ? `Follow-up due: ${lines[0]}` : `${lines.length} follow-ups are due`,
    text: ['Due now:', ...lines.map((line) => `- ${line}`), '', WHY_BY_MAIL].join('\n'),
  };
}

/** Mails each assignee the due tasks that their phone has not pulled. The next run retries an outage. */
export async function mailReminders({ pool, mailer, logger, now }: AppContext): Promise<void> {
  for (const reminder of await findOwedReminders(pool, now())) {
    try {
      await mailer.send(reminderMail(reminder));
    } catch (err) {
      logger.error({ err }, 'Could not mail a reminder');
      if (!isRecipientRefused(err)) continue;
    }
    await settleReminders({ db: pool, teamId: reminder.team_id }, reminder.tasks);
  }
}
