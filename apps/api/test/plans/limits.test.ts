import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, it } from 'node:test';
import { standInStores } from '../../dev/storeStandIn';
import { cannedPhoto } from '../support/cannedPhoto';
import { useTestApi } from '../support/testApi';

const api = useTestApi({ stores: standInStores });

afterEach(() => {
  api.context.stores = standInStores;
});

const PHOTO = cannedPhoto({ first_name: 'Ann' });

const teamOfSize = (size) => api.createTeam({ roles: Array(size - 1).fill('member') });

const joinAsNewcomer = async ({ invite_code }) =>
  (await api.createUser()).post('/teams/join', { invite_code });

function upgrade({ owner }) {
  const receipt = { store: 'app_store', token: `cardhaul_pro_yearly.${Date.now()}` };
  return owner.post('/plan/receipts', receipt).expect(200);
}

async function teamThatHasRead(count) {
  const team = await teamOfSize(1);
  await api.context.pool.query(
    `WITH photos AS (
       INSERT INTO media (id, team_id, uploader_id, kind, content_type, size_bytes, width, height, created_at)
       SELECT gen_random_uuid(), $1, $2, 'image', 'image/jpeg', 1, 1, 1, $3 FROM generate_series(1, $4)
       RETURNING id
     )
     INSERT INTO scans (team_id, id, additions_hash, front_media_id, result, created_at)
     SELECT $1, id, '', id, '{}', $3 FROM photos`,
    [team.id, team.owner.id, api.context.now(), count],
  );
  return team;
}

const sortedStatuses = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).toSorted();

it('a team starts on Free, and sees what it has used', async () => {
  api.clock.set(new Date('2030-12-15T12:00:00Z'));
  const { owner } = await teamThatHasRead(3);
  assert.deepEqual((await owner.get('/plan')).body, {
    name: 'free',
    members: { used: 1, limit: 5 },
    card_reads: { used: 3, limit: 100 },
    card_reads_reset_on: '2031-01-01',
    subscription: null,
  });
});

it("only one of two people who join together gets a Free team's fifth place", async () => {
  const team = await teamOfSize(4);
  assert.deepEqual(await sortedStatuses([joinAsNewcomer(team), joinAsNewcomer(team)]), [200, 402]);
});

it('removing a member frees their place', async () => {
  const team = await teamOfSize(5);
  await team.owner.delete(`/members/${team.member.id}`);
  const renewed = (await team.owner.get('/me')).body.team;
  assert.equal((await joinAsNewcomer(renewed)).status, 200);
});

it('a Pro team takes a sixth member', async () => {
  const team = await teamOfSize(5);
  await upgrade(team);
  assert.equal((await joinAsNewcomer(team)).status, 200);
});

it("only one of two cards sent together gets the month's hundredth read", async () => {
  const { owner } = await teamThatHasRead(99);
  assert.deepEqual(await sortedStatuses([owner.extract(PHOTO), owner.extract(PHOTO)]), [200, 402]);
});

it('a read that is repeated counts once', async () => {
  const { owner } = await teamThatHasRead(99);
  const scanId = randomUUID();
  await owner.extract(PHOTO, scanId);
  await owner.extract(PHOTO, scanId).expect(200);
});

it('reads start again with the calendar month', async () => {
  api.clock.set(new Date('2031-01-31T23:59:00Z'));
  const { owner } = await teamThatHasRead(100);
  api.clock.advance({ minutes: 2 });
  await owner.extract(PHOTO).expect(200);
});

it('a contact can still be entered when the reads are used up', async () => {
  const { owner } = await teamThatHasRead(100);
  await owner.post('/contacts', { id: randomUUID(), first_name: 'Ann' }).expect(201);
});

it('a Pro team reads past a hundred cards', async () => {
  const team = await teamThatHasRead(100);
  await upgrade(team);
  await team.owner.extract(PHOTO).expect(200);
});

it('a server with no store credentials limits no reads', async () => {
  const { owner } = await teamThatHasRead(100);
  api.context.stores = {};
  await owner.extract(PHOTO).expect(200);
});

it('a server with no store credentials limits no members', async () => {
  const team = await teamOfSize(5);
  api.context.stores = {};
  assert.equal((await joinAsNewcomer(team)).status, 200);
});
