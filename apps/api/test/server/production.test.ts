import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { createDatabase } from '../../dev/database';
import { drawCard } from '../../dev/drawCard';
import { BLANK_PHOTO } from '../support/cannedPhoto';
import { createClient } from '../support/client';
import { eventually } from '../support/eventually';
import { newEmail } from '../support/people';
import { assertRefused } from '../support/refusals';
import { beginUpload } from '../support/slowUpload';
import { newTestSettings, removeTestData } from '../support/testContext';
import { build, runBuiltServer, startBuiltServer, startMailServer } from './builtServer';

const settings = newTestSettings();
let mail, server;

before(async () => {
  build();
  await createDatabase(settings.DATABASE_URL);
  mail = await startMailServer();
  settings.SMTP_URL = mail.url;
  server = await startBuiltServer(settings);
});

after(async () => {
  server?.child.kill('SIGKILL');
  mail?.stop();
  await removeTestData(settings);
});

const as = (token?) => createClient(server.url, token);

async function signUp(email = newEmail()) {
  await as().post('/auth/code', { email }).expect(204);
  const [code] = /(?<=code is )\d{8}/.exec(mail.latestTo(email));
  const { token } = (await as().post('/auth/verify', { email, code }).expect(200)).body;
  const { body: team } = await as(token).post('/teams', { name: 'Acme' }).expect(201);
  return { email, code, token, inviteCode: team.invite_code };
}

async function failedStart(changes) {
  const failing = runBuiltServer({ ...settings, ...changes });
  assert.equal(await failing.exited, 1);
  return failing.output;
}

describe('the built server', () => {
  it('signs a user in over SMTP, from the configured sender', async () => {
    const { email } = await signUp();
    assert.match(mail.latestTo(email), /^From: Cardhaul <cardhaul@example.com>/m);
  });

  it('reads a card with the real reader', async () => {
    const photo = await drawCard({ name: 'Anna Berg', email: 'anna@example.com' });
    const { body } = await as((await signUp()).token).extract(photo);
    assert.equal(body.fields.emails[0].value, 'anna@example.com');
  });

  it('says so while the mail server is down, and mails again once it is back', async () => {
    mail.stop();
    const whileDown = await as().post('/auth/code', { email: newEmail() });
    await mail.start();
    assertRefused(whileDown, 503, 'UNAVAILABLE', /couldn't send the email/);
    await signUp();
  });

  it('logs JSON lines that hold no token, code or contact details', async () => {
    const secrets = await signUp();
    await as(secrets.token).post('/contacts', { id: randomUUID(), last_name: 'Quill' }).expect(201);
    await as().post('/auth/code', { email: 'quill@refused.example' }).expect(503);
    await as().get(`/join/${secrets.inviteCode}`).expect(200);
    await eventually(() => server.output.includes('/join/:code'));

    const lines = server.output.trim().split('\n');
    assert.ok(lines.every((line) => JSON.parse(line).level));
    assert.doesNotMatch(
      server.output,
      new RegExp([...Object.values(secrets), 'quill'].join('|'), 'i'),
    );
  });

  it('killed during an upload, keeps what it acknowledged and takes that upload again', async () => {
    const [{ token }, id] = [await signUp(), randomUUID()];
    const { body: acknowledged } = await as(token).upload(BLANK_PHOTO).expect(201);
    await beginUpload(server.url, token, id);
    server.child.kill('SIGKILL');

    server = await startBuiltServer(settings);
    await as(token).get(acknowledged.url).expect(200);
    await as(token).upload(BLANK_PHOTO, id).expect(201);
  });

  it('finishes a request that is under way at SIGTERM, and then exits cleanly', async () => {
    const upload = await beginUpload(server.url, (await signUp()).token);
    server.child.kill('SIGTERM');
    await eventually(() => server.output.includes('Shutting down'));
    assert.deepEqual([await upload.finish(), await server.exited], [201, 0]);
  });
});

describe('a server that cannot start says why in one line', () => {
  it('naming each setting that is missing or wrong', async () => {
    assert.equal(
      await failedStart({ PORT: 'eighty', AUTH_SECRET: ' ' }),
      'PORT must be a whole number from 0 to 65535; AUTH_SECRET is not set.\n',
    );
  });

  it('naming DATABASE_URL when it cannot connect', async () => {
    const output = await failedStart({ DATABASE_URL: newTestSettings().DATABASE_URL });
    assert.match(output, /^Cannot connect to PostgreSQL at DATABASE_URL: .+\n$/);
  });
});
