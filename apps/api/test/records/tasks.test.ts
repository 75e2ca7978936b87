import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import {
  addAnn,
  addTask,
  edit,
  fromNow,
  noteTexts,
  pullOne,
  remove,
  restore,
  sendNew,
  taskFields,
} from '../support/records';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

let owner, admin, member, viewer, ann;

beforeEach(async () => {
  ({ owner, admin, member, viewer } = await api.createTeam());
  ann = await addAnn(member);
});

const statusOf = async (task) => (await pullOne(admin, 'tasks', task)).status;

describe('making a task', () => {
  it('refuses a due time that has passed', async () => {
    await sendNew(
      member,
      'tasks',
      taskFields(member, ann, { due_at: fromNow({ minutes: -1 }) }),
    ).expect(400);
  });

  it('lets a task that syncs late arrive overdue', async () => {
    const times = { created_at: fromNow({ hours: -5 }), due_at: fromNow({ hours: -1 }) };

    assert.equal((await addTask(member, ann, times)).due_at, times.due_at);
  });

  it('gives it to its maker when it names nobody', async () => {
    assert.equal((await addTask(member, ann, { assignee_id: undefined })).assignee_id, member.id);
  });

  it('refuses a viewer as the assignee', async () => {
    await sendNew(admin, 'tasks', taskFields(viewer, ann)).expect(400);
  });

  it('gives the owner a queued task whose assignee was removed meanwhile', async () => {
    await remove(admin, 'members', member);

    const task = await addTask(admin, ann, {
      assignee_id: member.id,
      created_at: fromNow({ hours: -1 }),
    });

    assert.equal(task.assignee_id, owner.id);
  });
});

describe('editing a task', () => {
  it('records when it was ticked on the phone', async () => {
    const edited_at = fromNow({ hours: -1 });

    const done = await edit(member, 'tasks', await addTask(member, ann), {
      status: 'done',
      edited_at,
    });

    assert.deepEqual([done.status, done.done_at], ['done', edited_at]);
  });

  it('forgets that time when the tick is undone', async () => {
    const done = await edit(member, 'tasks', await addTask(member, ann), { status: 'done' });

    assert.equal((await edit(member, 'tasks', done, { status: 'open' })).done_at, null);
  });

  it('gives the owner a task that is reopened after its assignee left', async () => {
    const done = await edit(member, 'tasks', await addTask(member, ann), { status: 'done' });
    await remove(admin, 'members', member);

    assert.equal((await edit(admin, 'tasks', done, { status: 'open' })).assignee_id, owner.id);
  });

  it('notes on the contact the values that lost a conflict', async () => {
    const lost_values = [
      { field: 'assignee_id', value: admin.id },
      { field: 'due_at', value: '2027-03-09T14:30:00.000Z' },
    ];

    await edit(member, 'tasks', await addTask(member, ann), { lost_values });

    const [note] = await noteTexts(member, ann);
    assert.deepEqual(note.split('\n'), [
      'Replaced by a later edit of the task “Send a quote”:',
      'Assigned to: Adam Admin',
      'Due: 9 March 2027 at 14:30 UTC',
    ]);
  });

  it('does not bring a deleted task back', async () => {
    const deleted = await remove(admin, 'tasks', await addTask(member, ann));

    assert.equal((await edit(member, 'tasks', deleted, { status: 'open' })).status, 'deleted');
  });
});

describe("a deleted contact's tasks", () => {
  it('go with it if they are open', async () => {
    const open = await addTask(member, ann);
    const done = await edit(member, 'tasks', await addTask(member, ann), { status: 'done' });

    await remove(member, 'contacts', ann);

    assert.deepEqual([await statusOf(open), await statusOf(done)], ['deleted', 'done']);
  });

  it('come back with it, but for those deleted by themselves', async () => {
    const open = await addTask(member, ann);
    const dropped = await remove(member, 'tasks', await addTask(member, ann));
    await remove(member, 'contacts', ann);

    await restore(admin, ann);

    assert.deepEqual([await statusOf(open), await statusOf(dropped)], ['open', 'deleted']);
  });

  it('include one that arrives after the deletion', async () => {
    await remove(admin, 'contacts', ann);
    const late = await addTask(member, ann);

    await restore(admin, ann);

    assert.deepEqual([late.status, await statusOf(late)], ['deleted', 'open']);
  });

  it('come back done if they were ticked meanwhile', async () => {
    const task = await addTask(member, ann);
    await remove(admin, 'contacts', ann);
    await edit(member, 'tasks', await pullOne(member, 'tasks', task), { status: 'done' });

    await restore(admin, ann);

    assert.equal(await statusOf(task), 'done');
  });

  it('come back to the owner if their assignee left meanwhile', async () => {
    const task = await addTask(member, ann);
    await remove(admin, 'contacts', ann);
    await remove(admin, 'members', member);

    await restore(admin, ann);

    assert.equal((await pullOne(admin, 'tasks', task)).assignee_id, owner.id);
  });
});
