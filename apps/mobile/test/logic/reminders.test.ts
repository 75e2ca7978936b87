import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clearReminders, scheduleReminders } from '../../src/lib/reminders';
import { fakeNotifications } from '../support/fakes/notifications';
import { sampleContact, sampleRecord } from '../support/sampleRecords';

const ann = sampleContact({ first_name: 'Ann', last_name: 'Lee' });
const atMinute = (minute) => new Date(Date.UTC(2027, 2, 9, 12, minute)).toISOString();

const myTask = (fields = {}) =>
  sampleRecord({
    title: 'Call',
    contact_id: ann.id,
    assignee_id: 'me',
    status: 'open',
    due_at: atMinute(30),
    ...fields,
  });

function schedule(notifications, tasks, { minute = 0 } = {}) {
  const now = () => new Date(atMinute(minute));
  return scheduleReminders({ notifications, now }, { userId: 'me', tasks, contacts: [ann] });
}

async function phoneRemindingOf(...tasks) {
  const notifications = fakeNotifications();
  await schedule(notifications, tasks);
  return notifications;
}

test('a reminder names the task and its contact, at the due time', async () => {
  const task = myTask();

  const phone = await phoneRemindingOf(task);

  assert.deepEqual(phone.pending(), [
    { taskId: task.id, title: 'Call', body: 'Due now for Ann Lee', dueAt: task.due_at },
  ]);
});

test("a teammate's task gets no reminder", async () => {
  const phone = await phoneRemindingOf(myTask({ assignee_id: 'someone else' }));

  assert.deepEqual(phone.pending(), []);
});

test('a task that arrives overdue gets no reminder', async () => {
  const phone = await phoneRemindingOf(myTask({ due_at: atMinute(-1) }));

  assert.deepEqual(phone.pending(), []);
});

test('a reminder moves with its due time', async () => {
  const task = myTask();
  const phone = await phoneRemindingOf(task);

  await schedule(phone, [{ ...task, due_at: atMinute(90) }]);

  assert.deepEqual(
    phone.pending().map(({ dueAt }) => dueAt),
    [atMinute(90)],
  );
});

test('finishing a task cancels its reminder', async () => {
  const task = myTask();
  const phone = await phoneRemindingOf(task);

  await schedule(phone, [{ ...task, status: 'done' }]);

  assert.deepEqual(phone.pending(), []);
});

test('a reminder that the system is late in showing is left to come', async () => {
  const task = myTask();
  const phone = await phoneRemindingOf(task);

  await schedule(phone, [task], { minute: 32 });

  assert.equal(phone.pending().length, 1);
});

test('a sync that changed nothing schedules nothing again', async (context) => {
  const task = myTask();
  const phone = await phoneRemindingOf(task);
  const scheduling = context.mock.method(phone, 'schedule');

  await schedule(phone, [task]);

  assert.equal(scheduling.mock.callCount(), 0);
});

test('of more tasks than iOS can hold, the 60 soonest get reminders', async () => {
  const latestFirst = Array.from({ length: 100 }, (_, index) =>
    myTask({ due_at: atMinute(100 - index) }),
  );

  const phone = await phoneRemindingOf(...latestFirst);

  assert.equal(phone.pending().length, 60);
  assert.equal(phone.pending().at(-1).dueAt, atMinute(60));
});

test('signing out while reminders are being scheduled leaves none', async () => {
  const phone = fakeNotifications();

  await Promise.all([schedule(phone, [myTask()]), clearReminders(phone)]);

  assert.deepEqual(phone.pending(), []);
});
