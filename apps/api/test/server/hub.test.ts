// Writes go to the API in this process, and sockets to a second one, as behind a load balancer.
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { startApiProcess } from '../support/apiProcess';
import { createClient } from '../support/client';
import { eventually } from '../support/eventually';
import { createHubClient } from '../support/hubClient';
import { addTag } from '../support/records';
import { assertRefused } from '../support/refusals';
import { useTestApi } from '../support/testApi';
import { startDatabaseProxy } from './databaseProxy';

const renameTeam = (person) => person.patch('/team', { name: 'Acme Europe' }).expect(200);

describe('with two server processes', () => {
  const api = useTestApi();
  let database, second;

  before(async () => {
    database = await startDatabaseProxy(api.settings.DATABASE_URL);
    const settings = { ...api.settings, DATABASE_URL: database.url };
    second = await startApiProcess({ sharing: { settings }, logLevel: 'silent' });
  });

  after(async () => {
    await second.stop();
    database.stop();
  });

  async function connect({ token }) {
    const connection = createHubClient(second.url, token);
    const phone = { heard: [], isClosed: false };
    connection.on('changed', (names) => void phone.heard.push(names));
    connection.onclose(() => (phone.isClosed = true));
    await connection.start();
    return phone;
  }

  const nextHeard = (phone) => eventually(() => phone.heard.shift());

  describe('the hub', () => {
    it('tells a teammate which collections changed', async () => {
      const { member, viewer } = await api.createTeam();
      const phone = await connect(viewer);
      await addTag(member);
      assert.deepEqual(await nextHeard(phone), ['tags']);
    });

    it("says nothing of another team's changes", async () => {
      const [ours, theirs] = await Promise.all([api.createTeam(), api.createTeam()]);
      const phone = await connect(ours.member);
      await addTag(theirs.member);
      await renameTeam(ours.owner);
      assert.deepEqual(await nextHeard(phone), ['team']);
    });

    it('refuses someone who is signed out', async () => {
      await assert.rejects(connect({ token: 'made-up' }));
    });

    it('refuses someone who has no team', async () => {
      await assert.rejects(connect(await api.createUser()));
    });

    it("closes the oldest of a session's sockets when it opens a sixth", async () => {
      const { member } = await api.createTeam();
      const oldest = await connect(member);
      for (let count = 2; count <= 6; count++) await connect(member);
      assert.ok(await eventually(() => oldest.isClosed));
    });

    const endings = {
      'is removed': ({ admin, member }) => admin.delete(`/members/${member.id}`),
      'signs out': ({ member }) => member.delete('/auth/session'),
      'loses their team': ({ owner }) => owner.delete('/team', { name: 'Acme' }),
    };
    for (const [ending, end] of Object.entries(endings)) {
      it(`closes the socket of a member who ${ending}`, async () => {
        const team = await api.createTeam();
        const phone = await connect(team.member);
        await end(team);
        assert.ok(await eventually(() => phone.isClosed));
      });
    }

    it("keeps the other members' sockets open after a removal", async () => {
      const { admin, member, viewer } = await api.createTeam();
      const [removed, staying] = [await connect(member), await connect(viewer)];
      await admin.delete(`/members/${member.id}`);
      await eventually(() => removed.isClosed);
      await nextHeard(staying);
      await addTag(admin);
      assert.deepEqual(await nextHeard(staying), ['tags']);
    });
  });

  describe('when PostgreSQL restarts', () => {
    it('requests are told why they fail, and then work again', async () => {
      const phone = createClient(second.url, (await api.createUser()).token);
      database.stop();
      const duringOutage = await phone.get('/me');
      await database.start();
      assertRefused(duringOutage, 503, 'UNAVAILABLE', /database/);
      await phone.get('/me').expect(200);
    });

    it('sockets are told to catch up on what they missed, and then hear changes again', async () => {
      const { owner, member } = await api.createTeam();
      const phone = await connect(member);
      database.stop();
      await addTag(owner);
      await database.start();
      assert.ok((await nextHeard(phone)).includes('tags'));
      await renameTeam(owner);
      assert.deepEqual(await nextHeard(phone), ['team']);
    });
  });
});
