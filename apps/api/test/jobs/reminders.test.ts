import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { mailReminders } from '../../src/jobs/reminders';
import { createLogger } from '../../src/lib/logger';
import { addAnn, addTask, edit, fromNow, pull } from '../support/records';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

let admin, member, ann;

beforeEach(async () => {
  ({ admin, member } = await api.createTeam());
  ann = await addAnn(member);
});

describe('a reminder mail', () => {
  const assignToMember = (fields = {}) =>
    addTask(admin, ann, { assignee_id: member.id, ...fields });
  const subjectsFor = (person) => api.mailbox.to(person.email).map((mail) => mail.subject);

  async function runJobAfter(duration, overrides = {}) {
    api.clock.advance(duration);
    await mailReminders({ ...api.context, ...overrides });
  }

  it('goes once to an assignee whose phone has not pulled the task', async () => {
    await assignToMember();
    await pull(admin, 'tasks');

    await runJobAfter({ days: 2 });
    await runJobAfter({ minutes: 1 });

    assert.deepEqual(subjectsFor(member), ['Follow-up due: Send a quote (Ann Lee)']);
  });

  it('waits for the due time', async () => {
    await assignToMember();

    await runJobAfter({ hours: 20 });

    assert.deepEqual(subjectsFor(member), []);
  });

  it('is not sent once the phone has pulled the task', async () => {
    await assignToMember();
    await pull(member, 'tasks');

    await runJobAfter({ days: 2 });

    assert.deepEqual(subjectsFor(member), []);
  });

  it('is sent when the phone knows only an earlier due time', async () => {
    const task = await assignToMember();
    await pull(member, 'tasks');
    await edit(admin, 'tasks', task, { due_at: fromNow({ hours: 1 }) });

    await runJobAfter({ hours: 2 });

    assert.equal(subjectsFor(member).length, 1);
  });

  it('is not sent for a task that is done', async () => {
    await edit(admin, 'tasks', await assignToMember(), { status: 'done' });

    await runJobAfter({ days: 2 });

    assert.deepEqual(subjectsFor(member), []);
  });

  it('lists all the tasks that fall due together', async () => {
    await assignToMember();
    await assignToMember({ title: 'Call back' });

    await runJobAfter({ days: 2 });

    assert.deepEqual(subjectsFor(member), ['2 follow-ups are due']);
  });

  it('is not tried again for a mailbox that does not exist', async () => {
    await assignToMember();
    const refusal = Object.assign(new Error('No such user'), {
      command: 'RCPT TO',
      responseCode: 550,
    });
    const mailer = { send: () => Promise.reject(refusal) };
    await runJobAfter({ days: 2 }, { mailer, logger: createLogger('silent') });

    await runJobAfter({ minutes: 1 });

    assert.deepEqual(subjectsFor(member), []);
  });

  it('is sent later when the mail server was down', async () => {
    await assignToMember();
    const mailer = { send: () => Promise.reject(new Error('Connection refused')) };
    await runJobAfter({ days: 2 }, { mailer, logger: createLogger('silent') });

    await runJobAfter({ minutes: 1 });

    assert.equal(subjectsFor(member).length, 1);
  });
});
