import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { updateMembership } from '../../src/db/memberships';
import { PAGE_SIZE } from '../../src/db/paging';
import { runAlone } from '../../src/jobs/schedule';
import { createLogger } from '../../src/lib/logger';
import { writeTeam } from '../../src/services/teamWrite';
import { eventually } from '../support/eventually';
import { assertRefused } from '../support/refusals';
import { useTestApi } from '../support/testApi';

const api = useTestApi({ logger: createLogger('silent') });

const rename = (person, name, key) => person.patch('/team', { name }).set('Idempotency-Key', key);
const addTag = (person, id = randomUUID()) => person.post('/tags', { id, name: id });

/** A phone that remembers its cursor, and the id of every record that it is sent. */
function puller(person, collection) {
  const phone = {
    ids: [],
    cursor: '',
    async pull() {
      const { body } = await person.get(`/${collection}?since=${phone.cursor}`).expect(200);
      phone.ids.push(...body.items.map((item) => item.id));
      phone.cursor = body.cursor;
      return body;
    },
  };
  return phone;
}

const addFormerMembers = (team, count) =>
  writeTeam(api.context, team.id, ({ db, revision }) =>
    db.query(
      `WITH added AS (
         INSERT INTO users SELECT gen_random_uuid(), '', '', now() FROM generate_series(1, $3)
         RETURNING id)
       INSERT INTO memberships
         (team_id, user_id, role, status, revision, joined_at, created_at, updated_at)
       SELECT $1, id, 'member', 'removed', $2, now(), now(), now() FROM added`,
      [team.id, revision, count],
    ),
  );

async function isAnyoneWaitingForLock() {
  const { rowCount } = await api.context.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

/** The member's request passes its role check, then waits while their membership is changed. */
async function addTagDuringChange(changes) {
  const { id, member } = await api.createTeam();
  let answer;
  await writeTeam(api.context, id, async (write) => {
    answer = Promise.resolve(addTag(member));
    await eventually(isAnyoneWaitingForLock);
    await updateMembership(write, member.id, changes);
  });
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

describe('pulling', () => {
  it('answers nothing, and the same cursor, when nothing has changed', async () => {
    const phone = puller((await api.createTeam()).viewer, 'members');
    const { cursor } = await phone.pull();
    assert.deepEqual(await phone.pull(), { items: [], cursor, has_more: false });
  });

  it('gives each record once when a page ends in the middle of one write', async () => {
    const team = await api.createTeam({ roles: [] });
    await addFormerMembers(team, PAGE_SIZE);
    const phone = puller(team.owner, 'members');
    const pages = [await phone.pull(), await phone.pull()];
    assert.deepEqual([pages[0].has_more, pages[1].has_more], [true, false]);
    assert.deepEqual([phone.ids.length, new Set(phone.ids).size], [PAGE_SIZE + 1, PAGE_SIZE + 1]);
  });

  it('compresses a large page', async () => {
    const team = await api.createTeam();
    await addFormerMembers(team, 20);
    await team.owner
      .get('/members')
      .set('Accept-Encoding', 'gzip')
      .expect('Content-Encoding', 'gzip');
  });

  it('misses no record while twenty writers save', async () => {
    const { member, viewer } = await api.createTeam();
    const batches = Array.from({ length: 20 }, () => Array.from({ length: 5 }, () => randomUUID()));
    const phone = puller(viewer, 'tags');
    let isWriting = true;
    const writers = Promise.all(
      batches.map(async (ids) => {
        for (const id of ids) await addTag(member, id).expect(201);
      }),
    ).finally(() => (isWriting = false));

    while (isWriting) await phone.pull();
    await writers;
    await phone.pull();
    assert.deepEqual(phone.ids.sort(), batches.flat().sort());
  });
});

describe('a scheduled job', () => {
  it('is skipped while it is already running elsewhere', async (test) => {
    const second = { name: 'purge', run: test.mock.fn() };
    await runAlone(api.context, { name: 'purge', run: () => runAlone(api.context, second) });
    assert.equal(second.run.mock.callCount(), 0);
  });

  it('runs again after it has failed', async (test) => {
    const next = { name: 'purge', run: test.mock.fn() };
    await runAlone(api.context, { name: 'purge', run: () => Promise.reject(new Error('Broken')) });
    await runAlone(api.context, next);
    assert.equal(next.run.mock.callCount(), 1);
  });
});
