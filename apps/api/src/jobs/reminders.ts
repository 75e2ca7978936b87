import { contactLabel } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { findOwedReminders, settleReminders, type OwedReminder } from '../db/reminders';

const WHY_BY_MAIL =
  'This reminder comes by email because your phone had not synced in time. ' +
  'Open Cardhaul to see your tasks.';

async function mailReminder(context: AppContext, { team_id, email, tasks }: OwedReminder) {
  const lines = tasks.map(({ title, contact }) => `${title} (${contactLabel(contact)})`);
  await context.mailer.send({
    to: email,
    subject:
      lines.length === 1 ? `Follow-up due: ${lines[0]}` : `${lines.length} follow-ups are due`,
    text: ['Due now:', ...lines.map((line) => `- ${line}`), '', WHY_BY_MAIL].join('\n'),
  });
  await settleReminders({ db: context.pool, teamId: team_id }, tasks);
}

/** Mails each assignee the due tasks that their phone has not pulled. The next run retries a failure. */
export async function mailReminders(context: AppContext): Promise<void> {
  for (const reminder of await findOwedReminders(context.pool, context.now())) {
    try {
      await mailReminder(context, reminder);
    } catch (err) {
      context.logger.error({ err }, 'Could not mail a reminder');
    }
  }
}
