import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { PAGE_SIZE } from '../../src/db/paging';
import { writeTeam } from '../../src/services/teamWrite';
import { addTag, idsOf, pullPage } from '../support/records';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

/** A phone that remembers its cursor, and the id of every record that it is sent. */
function puller(person, collection) {
  const phone = {
    ids: [],
    cursor: '',
    async pull() {
      const page = await pullPage(person, collection, phone.cursor);
      phone.ids.push(...idsOf(page.items));
      phone.cursor = page.cursor;
      return page;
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
    const phone = puller(viewer, 'tags');
    const saved = [];
    async function saveFive() {
      for (let count = 1; count <= 5; count++) saved.push(await addTag(member));
    }
    let isWriting = true;
    const writers = Promise.all(Array.from({ length: 20 }, saveFive)).finally(
      () => (isWriting = false),
    );

    while (isWriting) await phone.pull();
    await writers;
    await phone.pull();
    assert.deepEqual(phone.ids.sort(), idsOf(saved).sort());
  });
});
