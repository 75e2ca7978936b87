import { after, afterEach, before } from 'node:test';
import { prepareDatabase } from '../../dev/database';
import { createApp } from '../../src/app';
import { startServer } from '../../src/server';
import { createClient } from './client';
import { createTestTeam, createTestUser, withPeople } from './people';
import { createTestContext, newTestSettings, removeTestData } from './testContext';

/**
 * Runs the API in this process for the tests of one file, on a database of its own. `overrides`
 * replaces parts of its context, such as `stores`.
 */
export function useTestApi(overrides = {}) {
  const settings = newTestSettings();
  const { context, clock, mailbox } = createTestContext(settings, overrides);
  const withClient = (user) => ({ ...user, ...createClient(api.url, user.token) });
  let server;

  const api = {
    url: '',
    signedOut: null,
    settings,
    context,
    clock,
    mailbox,
    createUser: async (name?) => withClient(await createTestUser(context, name)),
    async createTeam(options?) {
      const team = await createTestTeam(context, options);
      return withPeople(team, team.people.map(withClient));
    },
    createOwner: async () => (await api.createTeam({ roles: [] })).owner,
  };

  before(async () => {
    await prepareDatabase(settings.DATABASE_URL);
    server = await startServer(context, createApp(context));
    api.url = context.config.publicUrl = `http://127.0.0.1:${server.port}`;
    api.signedOut = createClient(api.url);
  });

  afterEach(() => clock.reset());

  after(async () => {
    await server?.close();
    await Promise.all([context.reader.close(), context.pool.end()]);
    await removeTestData(settings);
  });

  return api;
}
