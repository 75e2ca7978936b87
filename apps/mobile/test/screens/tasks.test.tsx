import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { startOfMinute } from 'date-fns/startOfMinute';
import { tomorrowAtNine } from '../../src/lib/taskForm';
import { launchApp, openApp, phoneOf } from '../support/app';
import { answerDialog, openTab, pickDate, press, type } from '../support/gestures';
import { expectServerToHold } from '../support/server';
import { createTeam } from '../support/team';

const TITLE = 'Send the price list';

async function teamWithContact() {
  const team = await createTeam();
  const contact = await team.owner.create('contacts', { first_name: 'Ann', last_name: 'Lee' });
  return { ...team, contact };
}

async function teamWithTaskForMember() {
  const team = await teamWithContact();
  const task = await team.admin.create('tasks', {
    title: TITLE,
    contact_id: team.contact.id,
    assignee_id: team.member.id,
    due_at: tomorrowAtNine(new Date()),
  });
  return { ...team, task };
}

async function openTasks(person, phone = phoneOf(person)) {
  await openApp(person, phone);
  await openTab('Tasks');
  return phone;
}

async function startTaskForAnn() {
  await press('Add task');
  await press('Contact');
  await press('Ann Lee');
  await type('Title', TITLE);
}

const untilRemindersAre = (phone, reminders) =>
  waitFor(() => expect(phone.notifications.pending()).toMatchObject(reminders));

describe('tasks', () => {
  test("Acceptance 8: an admin's task for a member shows under Mine, and under Overdue once due", async () => {
    const { admin, member } = await teamWithContact();
    await openTasks(admin);
    await startTaskForAnn();
    await press('Tomorrow 9:00');
    await press('Assignee');
    await press(member.name);
    await press('Save task');
    await expectServerToHold(admin, 'tasks', [{ assignee_id: member.id }]);

    const phone = await openTasks(member);
    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Mine' })).toBeSelected();
    await press('Overdue');
    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();

    phone.setClock(addDays(new Date(), 2));
    phone.returnToApp();

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  test('a task turns overdue while the screen stays open', async () => {
    const { member, task } = await teamWithTaskForMember();
    const phone = await openTasks(member);
    await screen.findByText('Open');

    phone.setClock(addSeconds(task.due_at, -1));
    phone.returnToApp();

    expect(await screen.findByLabelText('Tasks, 1 overdue')).toBeOnTheScreen();
  });

  test('a due time that has passed is refused', async () => {
    const phone = await openTasks((await teamWithContact()).member);
    await startTaskForAnn();

    await pickDate(phone, 'Due', addMinutes(new Date(), -5));
    await press('Save task');

    expect(await screen.findByText(/due time that hasn't passed/)).toBeOnTheScreen();
  });

  test('an overdue task can be edited without moving its due time', async () => {
    const { member, task } = await teamWithTaskForMember();
    const phone = await openTasks(member);
    phone.setClock(addDays(new Date(), 2));

    await press(TITLE);
    await press('High');
    await press('Save task');

    await expectServerToHold(member, 'tasks', [{ priority: 'high', due_at: task.due_at }]);
  });

  test('a task made offline reaches the team on reconnecting', async () => {
    const { member } = await teamWithContact();
    const phone = await openTasks(member);
    await startTaskForAnn();
    phone.goOffline();
    await press('Save task');
    await screen.findByText(TITLE);

    phone.goOnline();

    await expectServerToHold(member, 'tasks', [{ title: TITLE }]);
  });

  test('Undo reopens a task that was just ticked', async () => {
    const { member } = await teamWithTaskForMember();
    await openTasks(member);

    await press(`Done: ${TITLE}`);
    await press('Undo');

    await expectServerToHold(member, 'tasks', [{ status: 'open', version: 3 }]);
  });

  test('a task is deleted once that is confirmed', async () => {
    const { member } = await teamWithTaskForMember();
    const phone = await openTasks(member);

    await press(TITLE);
    await press('Delete task');
    await answerDialog(phone, 'Delete');

    await expectServerToHold(member, 'tasks', [{ status: 'deleted' }]);
  });

  test('going back from a half-typed task asks first, and can keep it', async () => {
    const phone = await openTasks((await teamWithContact()).member);
    await startTaskForAnn();

    await press('Back');
    await answerDialog(phone, 'Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(TITLE);
  });

  test('a viewer is not offered as an assignee', async () => {
    const { admin, member, viewer } = await createTeam();
    await openTasks(admin);

    await press('Add task');
    await press('Assignee');

    await screen.findByText(member.name);
    expect(screen.queryByText(viewer.name)).not.toBeOnTheScreen();
  });

  test("a viewer sees the team's tasks with nothing to change them by", async () => {
    await openTasks((await teamWithTaskForMember()).viewer);

    await screen.findByText(TITLE);

    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Add task')).not.toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('the first task gets its reminder, though permission was never asked before', async () => {
    const { member } = await teamWithContact();
    const phone = phoneOf(member);
    phone.notifications.status = 'undetermined';
    const due = startOfMinute(addDays(new Date(), 3));
    await openTasks(member, phone);

    await startTaskForAnn();
    await pickDate(phone, 'Due', due);
    await press('Save task');

    await untilRemindersAre(phone, [{ title: TITLE, dueAt: due.toISOString() }]);
  });

  test('a reminder goes when a teammate takes the task over', async () => {
    const { admin, member, task } = await teamWithTaskForMember();
    const phone = await openApp(member);
    await untilRemindersAre(phone, [{ taskId: task.id }]);

    await admin.patch(`/tasks/${task.id}`, { version: task.version, assignee_id: admin.id });

    await untilRemindersAre(phone, []);
  });

  test('reminders go when their owner is removed from the team', async () => {
    const { admin, member, task } = await teamWithTaskForMember();
    const phone = await openApp(member);
    await untilRemindersAre(phone, [{ taskId: task.id }]);

    await admin.delete(`/members/${member.id}`);
    await launchApp(phone);

    await untilRemindersAre(phone, []);
  });

  test('reminders go on signing out', async () => {
    const { member, task } = await teamWithTaskForMember();
    const phone = await openApp(member);
    await untilRemindersAre(phone, [{ taskId: task.id }]);

    await openTab('Team');
    await press('Account');
    await press('Sign out');

    await untilRemindersAre(phone, []);
  });

  test('tapping a reminder opens its task', async () => {
    const { member, task } = await teamWithTaskForMember();
    const phone = await openApp(member);
    await untilRemindersAre(phone, [{ taskId: task.id }]);

    phone.notifications.tap(task.id);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(TITLE);
  });

  test('with notifications denied, tasks are listed under a note that reminders are off', async () => {
    const { member } = await teamWithTaskForMember();
    const phone = phoneOf(member);
    phone.notifications.status = 'denied';

    await openTasks(member, phone);

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
    expect(await screen.findByText(/Reminders are off/)).toBeOnTheScreen();
  });
});

describe("an event's summary", () => {
  test('gives each contact that has no follow-up a task of its own', async () => {
    const { owner, member } = await createTeam();
    const event = await owner.create('events', { name: 'PackTech', start_date: '2026-03-09' });
    await member.create('contacts', { first_name: 'Ann', event_id: event.id });
    await member.create('contacts', { first_name: 'Bob', event_id: event.id });
    await openApp(member);
    await openTab('Team');
    await press('Events');
    await press('PackTech');

    await press('Assign 2 follow-ups');
    await press('Save 2 tasks');

    expect(await screen.findByText('Every contact has a follow-up.')).toBeOnTheScreen();
    await expectServerToHold(member, 'tasks', [{ title: 'Follow up' }, { title: 'Follow up' }]);
  });
});
