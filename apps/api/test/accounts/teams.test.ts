import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addAnn, addTask, pullOne } from '../support/records';
import { assertRefused } from '../support/refusals';
import { useTestApi } from '../support/testApi';
import { accountOf, editMember, join } from './scenes';

const api = useTestApi();

const roleOf = async (person) => (await accountOf(person)).membership.role;

const setRoleInDatabase = (person, role) =>
  api.context.pool.query('UPDATE memberships SET role = $2 WHERE user_id = $1', [person.id, role]);

describe('creating a team', () => {
  it('makes its creator the owner', async () => {
    const user = await api.createUser();
    const { body: team } = await user.post('/teams', { name: 'Acme' }).expect(201);
    assert.deepEqual([team.owner_id, await roleOf(user)], [user.id, 'owner']);
  });

  it('gives an invite code with no look-alike characters', async () => {
    assert.match((await api.createTeam()).invite_code, /^[^0O1IL2Z5S8B]{8}$/);
  });

  it('makes one team of a double tap', async () => {
    const user = await api.createUser();
    const create = () => user.post('/teams', { name: 'Acme' });
    const answers = await Promise.all([create(), create()]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
  });
});

describe('joining a team', () => {
  it('makes a member, however the code is typed', async () => {
    const { invite_code } = await api.createTeam();
    const user = await api.createUser();
    await join(user, ` ${invite_code.slice(0, 4)} ${invite_code.slice(4).toLowerCase()}`);
    assert.equal(await roleOf(user), 'member');
  });

  it('is refused to someone who is in a team', async () => {
    const [{ invite_code }, { member }] = await Promise.all([api.createTeam(), api.createTeam()]);
    assertRefused(await join(member, invite_code), 409, 'CONFLICT', /already in a team/);
  });

  it('is refused with a code that has been renewed', async () => {
    const { admin, invite_code } = await api.createTeam();
    await admin.post('/team/invite-code').expect(200);
    assertRefused(await join(await api.createUser(), invite_code), 404, 'NOT_FOUND');
  });

  it('is throttled after ten wrong guesses, for the guesser alone', async () => {
    const { invite_code } = await api.createTeam();
    const guesser = await api.createUser();
    for (let guess = 1; guess <= 10; guess++) await join(guesser, '00000000').expect(404);
    assertRefused(await join(guesser, invite_code), 429, 'RATE_LIMITED');
    await join(await api.createUser(), invite_code).expect(200);
  });
});

describe('a team', () => {
  it('shows its invite code only to owners and admins', async () => {
    const { people, invite_code } = await api.createTeam();
    const accounts = await Promise.all(people.map(accountOf));
    assert.deepEqual(
      accounts.map(({ team }) => team.invite_code),
      [invite_code, invite_code, null, null],
    );
  });

  it('can be renamed by an admin', async () => {
    const { admin, member } = await api.createTeam();
    await admin.patch('/team', { name: 'Acme Europe' });
    assert.equal((await accountOf(member)).team.name, 'Acme Europe');
  });

  it("pulls a member's new name", async () => {
    const { owner, member } = await api.createTeam();
    const { cursor } = (await owner.get('/members')).body;
    await member.patch('/me', { display_name: 'Mia Müller' });
    const { body } = await owner.get(`/members?since=${cursor}`);
    assert.deepEqual(
      body.items.map((item) => item.display_name),
      ['Mia Müller'],
    );
  });
});

describe('changing a role', () => {
  it('takes effect on the next request', async () => {
    const { owner, admin } = await api.createTeam();
    await editMember(owner, admin, { role: 'viewer' });
    assertRefused(await admin.patch('/team', { name: 'Mine' }), 403, 'READ_ONLY');
  });

  it('answers a stale version with the current member', async () => {
    const { owner, member } = await api.createTeam();
    const response = await owner.patch(`/members/${member.id}`, { version: 0, role: 'admin' });
    assertRefused(response, 409, 'STALE_VERSION');
    assert.equal(response.body.current.role, 'member');
  });

  it("gives a new viewer's open tasks to the owner", async () => {
    const { owner, admin, member } = await api.createTeam();
    const task = await addTask(member, await addAnn(member));
    await editMember(admin, member, { role: 'viewer' });
    assert.equal((await pullOne(owner, 'tasks', task)).assignee_id, owner.id);
  });

  it('takes the whole member back, with the new role in it', async () => {
    const { owner, member } = await api.createTeam();
    await editMember(owner, member, { role: 'admin', status: 'active' });
    assert.equal(await roleOf(member), 'admin');
  });

  it('cannot demote the owner', async () => {
    const { owner } = await api.createTeam();
    assertRefused(await editMember(owner, owner, { role: 'admin' }), 403, 'FORBIDDEN', /transfer/);
  });

  it('cannot make a second owner', async () => {
    const { owner, admin } = await api.createTeam();
    assertRefused(await editMember(owner, admin, { role: 'owner' }), 400, 'INVALID', /transfer/);
  });
});

describe('ownership', () => {
  it('passes to a teammate, and the former owner becomes an admin', async () => {
    const { owner, member } = await api.createTeam();
    await owner.post('/team/transfer', { user_id: member.id });
    assert.deepEqual([await roleOf(member), await roleOf(owner)], ['owner', 'admin']);
  });

  it('passes only once when two transfers race', async () => {
    const { owner, admin, member } = await api.createTeam();
    const transfers = [admin, member].map(({ id }) =>
      owner.post('/team/transfer', { user_id: id }),
    );
    const answers = await Promise.all(transfers);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 403]);
  });

  it('cannot pass to someone who has left', async () => {
    const { owner, member } = await api.createTeam();
    await member.post('/team/leave');
    assertRefused(await owner.post('/team/transfer', { user_id: member.id }), 409, 'CONFLICT');
  });

  it('cannot be doubled, even by SQL', async () => {
    const { admin } = await api.createTeam();
    await assert.rejects(setRoleInDatabase(admin, 'owner'), { constraint: 'at_most_one_owner' });
  });

  it('cannot be dropped, even by SQL', async () => {
    const { owner } = await api.createTeam();
    await assert.rejects(setRoleInDatabase(owner, 'admin'), { constraint: 'at_least_one_owner' });
  });
});
