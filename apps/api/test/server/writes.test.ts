import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { updateMembership } from '../../src/db/memberships';
import { withTeamLock } from '../../src/services/teamWrite';
import { sendWhileLocked } from '../support/database';
import { sendNew } from '../support/records';
import { assertRefused } from '../support/refusals';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

const rename = (person, name, key) => person.patch('/team', { name }).set('Idempotency-Key', key);

/** The member's request passes its role check, then waits while their membership is changed. */
async function addTagDuringChange(changes) {
  const { id, member } = await api.createTeam();
  const change = (db) =>
    withTeamLock({ db, teamId: id, now: new Date() }, (write) =>
      updateMembership(write, member.id, changes),
    );
  const [answer] = await sendWhileLocked(api, change, [sendNew(member, 'tags', { name: 'Hot' })]);
  return answer;
}

describe('a write that waited for the lock', () => {
  it('is refused when its sender became a viewer meanwhile', async () => {
    assertRefused(await addTagDuringChange({ role: 'viewer' }), 403, 'READ_ONLY');
  });

  it('is refused when its sender was removed meanwhile', async () => {
    assertRefused(await addTagDuringChange({ status: 'removed' }), 403, 'REMOVED');
  });
});

describe('an Idempotency-Key', () => {
  it('makes a repeat answer the current record, and change nothing', async () => {
    const { owner } = await api.createTeam();
    await rename(owner, 'First', 'one');
    await rename(owner, 'Second', 'two');
    assert.equal((await rename(owner, 'First', 'one')).body.name, 'Second');
  });

  it('is not used up by a write that was refused', async () => {
    const { owner, member } = await api.createTeam();
    const promote = (version) =>
      owner
        .patch(`/members/${member.id}`, { version, role: 'admin' })
        .set('Idempotency-Key', 'one');
    await promote(0).expect(409);
    assert.equal((await promote(1)).body.role, 'admin');
  });

  it("does not swallow a teammate's write that has the same key", async () => {
    const { owner, admin } = await api.createTeam();
    await rename(owner, 'First', 'one');
    assert.equal((await rename(admin, 'Second', 'one')).body.name, 'Second');
  });
});
