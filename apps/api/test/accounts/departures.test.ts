import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { memberName } from '@cardhaul/domain';
import { lockUser } from '../../src/db/users';
import { BLANK_PHOTO, cannedPhoto } from '../support/cannedPhoto';
import { sendWhileLocked, tablesThatMention } from '../support/database';
import { publishPage } from '../support/pages';
import { addAnn, addNote, addTask, pullOne } from '../support/records';
import { assertRefused } from '../support/refusals';
import { useTestApi } from '../support/testApi';
import { accountOf, currentCode, editMember, join } from './scenes';

const api = useTestApi();

const remove = (manager, person) => manager.delete(`/members/${person.id}`);

async function teamThatRemovedItsMember() {
  const team = await api.createTeam();
  await remove(team.admin, team.member).expect(200);
  return team;
}

async function filesThatMention(text) {
  const names = await readdir(api.context.config.mediaDir, { recursive: true });
  return names.filter((name) => name.includes(text));
}

describe('a removed member', () => {
  it('is told that they are no longer in the team', async () => {
    const { member } = await teamThatRemovedItsMember();
    assertRefused(await member.get('/contacts'), 403, 'REMOVED', /no longer in this team/);
  });

  it('sees the removed membership, and nothing of the team', async () => {
    const { team, membership } = await accountOf((await teamThatRemovedItsMember()).member);
    assert.deepEqual([team, membership.status], [null, 'removed']);
  });

  it('leaves behind an invite code that no longer works', async () => {
    const { invite_code } = await teamThatRemovedItsMember();
    assertRefused(await join(await api.createUser(), invite_code), 404, 'NOT_FOUND');
  });

  it('cannot rejoin, even with the new code', async () => {
    const { owner, member } = await teamThatRemovedItsMember();
    assertRefused(await join(member, await currentCode(owner)), 403, 'REMOVED', /Ask an admin/);
  });

  it('stays out after being readmitted, until they enter the code', async () => {
    const { admin, member } = await teamThatRemovedItsMember();
    await editMember(admin, member, { status: 'invited' });
    await member.get('/contacts').expect(403);
    await join(member, await currentCode(admin));
    await member.get('/contacts').expect(200);
  });

  it('is shut out again when their readmission is withdrawn', async () => {
    const { admin, member } = await teamThatRemovedItsMember();
    await editMember(admin, member, { status: 'invited' });
    await remove(admin, member);
    assertRefused(await join(member, await currentCode(admin)), 403, 'REMOVED');
  });

  it('cannot be put back in the team without joining', async () => {
    const { admin, member } = await teamThatRemovedItsMember();
    assertRefused(await editMember(admin, member, { status: 'active' }), 409, 'CONFLICT', /Invite/);
  });

  it('can start a team of their own', async () => {
    const { member } = await teamThatRemovedItsMember();
    await member.post('/teams', { name: 'Solo' });
    assert.equal((await accountOf(member)).membership.status, 'active');
  });
});

describe('someone who left', () => {
  it('has no membership', async () => {
    const { viewer } = await api.createTeam();
    await viewer.post('/team/leave').expect(204);
    assert.equal((await accountOf(viewer)).membership, null);
  });

  it('comes back with the code, as a plain member', async () => {
    const { admin, invite_code } = await api.createTeam();
    await admin.post('/team/leave');
    await join(admin, invite_code);
    assert.equal((await accountOf(admin)).membership.role, 'member');
  });
});

const WAYS_OUT = {
  'being removed': (team, person) => remove(team.admin, person),
  'being marked as removed': (team, person) =>
    editMember(team.admin, person, { status: 'removed' }),
  leaving: (_team, person) => person.post('/team/leave'),
  'deleting the account': (_team, person) => person.delete('/me'),
};

for (const [way, depart] of Object.entries(WAYS_OUT)) {
  describe(way, () => {
    it('gives open tasks to the owner', async () => {
      const team = await api.createTeam();
      const task = await addTask(team.member, await addAnn(team.member));
      await depart(team, team.member);
      assert.equal((await pullOne(team.owner, 'tasks', task)).assignee_id, team.owner.id);
    });

    it('takes the digital card off the web', async () => {
      const team = await api.createTeam();
      const { slug } = await publishPage(team.member, '/card');
      await depart(team, team.member);
      assert.match((await api.signedOut.get(`/c/${slug}`)).text, /no longer available/);
    });

    it('is refused for the owner, and changes nothing', async () => {
      const team = await api.createTeam();
      const before = await accountOf(team.owner);
      assert.ok((await depart(team, team.owner)).clientError);
      assert.deepEqual(await accountOf(team.owner), before);
    });
  });
}

describe('a deleted account', () => {
  it('is signed out', async () => {
    const user = await api.createUser();
    await user.delete('/me').expect(204);
    assertRefused(await user.get('/me'), 401, 'UNAUTHENTICATED');
  });

  it('is deleted even while its user signs in on another phone', async () => {
    const { member } = await api.createTeam();
    const { email } = member;
    await api.signedOut.post('/auth/code', { email });
    const code = api.mailbox.latestCodeFor(email);

    const [deletion, signIn] = await sendWhileLocked(api, (db) => lockUser(db, member.id), [
      member.delete('/me'),
      api.signedOut.post('/auth/verify', { email, code }),
    ]);

    assert.deepEqual([deletion.status, signIn.status], [204, 401]);
  });

  it('leaves its email and name in no table', async () => {
    const { member } = await api.createTeam();
    await member.patch('/me', { display_name: 'Zenobia Quill' });
    await publishPage(member, '/card', { name: 'Zenobia Quill', email: member.email });
    await api.signedOut.post('/auth/code', { email: member.email });
    assert.deepEqual(await tablesThatMention(api, member.email), [
      'cards',
      'sign_in_codes',
      'users',
    ]);

    await member.delete('/me');
    assert.deepEqual(await tablesThatMention(api, member.email), []);
    assert.deepEqual(await tablesThatMention(api, 'Zenobia'), []);
  });

  it("takes its card's photo with it", async () => {
    const { member } = await api.createTeam();
    const { body: photo } = await member.upload(BLANK_PHOTO);
    await publishPage(member, '/card', { photo_url: photo.url });
    await member.delete('/me');
    assert.deepEqual(await filesThatMention(photo.id), []);
  });

  it('leaves its contacts with the team', async () => {
    const { owner, member } = await api.createTeam();
    const contact = await addAnn(member);
    await member.delete('/me');
    assert.equal((await pullOne(owner, 'contacts', contact)).status, 'active');
  });

  it('leaves its notes, by a former member', async () => {
    const { owner, member } = await api.createTeam();
    const note = await addNote(member, await addAnn(owner), 'Keen');
    await member.delete('/me');
    const { text, author_id } = await pullOne(owner, 'notes', note);
    const author = await pullOne(owner, 'members', { id: author_id });
    assert.deepEqual([text, memberName(author)], ['Keen', 'Former member']);
  });

  it('is blanked on the phones of a team that it left earlier', async () => {
    const { owner, member } = await teamThatRemovedItsMember();
    const { cursor } = (await owner.get('/members')).body;
    await member.delete('/me');
    const [blanked] = (await owner.get(`/members?since=${cursor}`)).body.items;
    assert.deepEqual([blanked.id, blanked.email], [member.id, '']);
  });
});

describe('deleting a team', () => {
  it('needs its name typed', async () => {
    const { owner } = await api.createTeam();
    assertRefused(await owner.delete('/team', { name: 'Acne' }), 400, 'INVALID', /name/);
  });

  it('shows its members that they are no longer in it', async () => {
    const { owner, member } = await api.createTeam();
    await owner.delete('/team', { name: ' acme ' }).expect(204);
    assert.equal((await accountOf(member)).membership.status, 'removed');
    assertRefused(await member.get('/contacts'), 403, 'REMOVED');
  });

  it("takes its members' digital cards off the web", async () => {
    const { owner, member } = await api.createTeam();
    const card = await publishPage(member, '/card');
    await owner.delete('/team', { name: 'Acme' });
    await api.signedOut.get(card.path).expect(404);
  });

  it('leaves none of its records or files', async () => {
    const { id, owner } = await api.createTeam();
    const contact = await addAnn(owner);
    await addNote(owner, contact);
    await addTask(owner, contact);
    await owner.extract(cannedPhoto({ first_name: 'Ann' })).expect(200);
    await owner.get('/booth').expect(200);

    await owner.delete('/team', { name: 'Acme' });
    assert.deepEqual(await tablesThatMention(api, id), ['removals']);
    assert.deepEqual(await filesThatMention(id), []);
  });
});
