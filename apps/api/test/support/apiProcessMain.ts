// The process that `startApiProcess` runs: the real API, with routes under /test to set scenes.
import express from 'express';
import { startServerForBrowsers } from '../../dev/browserAccess';
import { prepareDatabase } from '../../dev/database';
import { standInStores } from '../../dev/storeStandIn';
import { createApp } from '../../src/app';
import { createLogger } from '../../src/lib/logger';
import { exitWithMessage } from '../../src/lifecycle';
import { createTestTeam, createTestUser } from './people';
import { createTestContext, newTestSettings, removeTestData } from './testContext';

function sceneRouter({ context, clock, mailbox }) {
  return express
    .Router()
    .use(express.json())
    .get('/code', (request, response) => {
      response.json({ code: mailbox.latestCodeFor(request.query.email) });
    })
    .post('/users', async (request, response) => {
      response.json(await createTestUser(context, request.body?.name));
    })
    .post('/teams', async (request, response) => {
      response.json(await createTestTeam(context, request.body));
    })
    .put('/clock', (request, response) => {
      clock.set(request.body.time);
      response.json({ time: clock.now() });
    });
}

async function main({ sharedSettings, stores = false, readerWorkers = 1, logLevel = 'error' }) {
  const settings = sharedSettings ?? newTestSettings();
  const parts = createTestContext(
    { ...settings, READER_WORKERS: String(readerWorkers) },
    { stores: stores ? standInStores : {}, logger: createLogger(logLevel) },
  );
  const { context } = parts;
  await prepareDatabase(settings.DATABASE_URL);
  const app = express.Router().use('/test', sceneRouter(parts)).use(createApp(context));
  const server = await startServerForBrowsers(context, app);
  context.config.publicUrl = `http://127.0.0.1:${server.port}`;

  // Also happens when the parent is killed, so that no database is left behind.
  process.once('disconnect', async () => {
    context.logger.level = 'silent';
    await context.reader.close();
    if (!sharedSettings) await removeTestData(settings);
    process.exit(0);
  });
  process.on('SIGINT', () => {});
  process.send({ url: context.config.publicUrl, settings });
}

main(JSON.parse(process.argv[2])).catch(exitWithMessage);
