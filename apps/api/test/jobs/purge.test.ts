import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { beforeEach, describe, it } from 'node:test';
import { mediaIdOf } from '@cardhaul/domain';
import { purge } from '../../src/jobs/purge';
import { createLogger } from '../../src/lib/logger';
import { mediaPath, writeMediaFile } from '../../src/services/mediaFiles';
import { cannedPhoto } from '../support/cannedPhoto';
import { tablesThatMention } from '../support/database';
import {
  addAnn,
  addNote,
  addTask,
  addVoiceNote,
  pullPage,
  remove,
  restore,
  uploadPhoto,
} from '../support/records';
import { useTestApi } from '../support/testApi';

const api = useTestApi({ logger: createLogger('silent') });
let teamId, owner, admin, member;

beforeEach(async () => {
  ({ id: teamId, owner, admin, member } = await api.createTeam());
});

const SECRET = 'Zebedee';

async function purgeAfter(duration) {
  api.clock.advance(duration);
  await purge(api.context);
}

const isServed = async ({ id }) => (await admin.get(`/media/${id}`)).ok;

describe('a deleted contact', () => {
  it('can still be restored, with its photo, after 29 days', async () => {
    const photo = await uploadPhoto(member);
    const contact = await addAnn(member, { images: [photo] });
    api.clock.advance({ days: 10 });
    await remove(member, 'contacts', contact);

    await purgeAfter({ days: 29 });

    assert.equal((await restore(admin, contact)).first_name, 'Ann');
    assert.ok(await isServed(photo));
  });

  it('leaves no word about the person in the database after 30 days', async () => {
    const { body: scan } = await member.extract(cannedPhoto({ first_name: SECRET }));
    const contact = await addAnn(member, { first_name: SECRET, company: 'Acme' });
    await addAnn(member, { first_name: SECRET, images: scan.images });
    await addNote(member, contact, `${SECRET} wants a demo`);
    await addTask(member, contact, { title: `Call ${SECRET}` });
    await remove(member, 'contacts', contact);
    assert.deepEqual(await tablesThatMention(api, SECRET), ['contacts', 'notes', 'scans', 'tasks']);

    await purgeAfter({ days: 31 });

    assert.deepEqual(await tablesThatMention(api, SECRET), []);
  });

  it('takes its photos and even a recent recording off the disk', async () => {
    const photo = await uploadPhoto(member);
    const contact = await remove(member, 'contacts', await addAnn(member, { images: [photo] }));
    api.clock.advance({ days: 20 });
    const { audio_url, team_id } = await addVoiceNote(member, contact);
    const files = [photo.id, mediaIdOf(audio_url)].map((id) =>
      mediaPath(api.context.config, { id, team_id }),
    );
    assert.deepEqual(files.filter(existsSync), files);

    await purgeAfter({ days: 11 });

    assert.deepEqual(files.filter(existsSync), []);
  });

  it('is blanked on phones too', async () => {
    const contact = await remove(member, 'contacts', await addAnn(member));
    const { cursor } = await pullPage(admin, 'contacts');

    await purgeAfter({ days: 31 });

    const [{ id, status, first_name, deleted_at }] = (await pullPage(admin, 'contacts', cursor))
      .items;
    assert.deepEqual([id, status, first_name, deleted_at], [contact.id, 'deleted', '', null]);
  });

  it('cannot be restored once purged', async () => {
    const contact = await remove(member, 'contacts', await addAnn(member));
    await purgeAfter({ days: 31 });

    const { body } = await admin.post(`/contacts/${contact.id}/restore`).expect(404);

    assert.equal(body.error.message, 'That contact was deleted more than 30 days ago.');
  });
});

describe('an upload', () => {
  it('waits 30 days to be attached, and then goes', async () => {
    const photo = await uploadPhoto(member);

    await purgeAfter({ days: 29 });
    assert.equal(await isServed(photo), true);

    await purgeAfter({ days: 2 });
    assert.equal(await isServed(photo), false);
  });

  it('keeps its thumbnail', async () => {
    const { id } = await uploadPhoto(member);

    await purgeAfter({ days: 1 });

    await admin.get(`/media/${id}/thumbnail`).expect(200);
  });

  it('stays while a contact, a note or the booth uses it', async () => {
    const [photo, logo] = [await uploadPhoto(member), await uploadPhoto(admin)];
    const { audio_url } = await addVoiceNote(member, await addAnn(member, { images: [photo] }));
    const { version } = (await admin.get('/booth')).body;
    await admin.patch('/booth', { version, logo_url: `/media/${logo.id}` }).expect(200);

    await purgeAfter({ days: 31 });

    const uploads = [photo, logo, { id: mediaIdOf(audio_url) }];
    assert.deepEqual(await Promise.all(uploads.map(isServed)), [true, true, true]);
  });
});

describe('what a killed process left on the disk', () => {
  /** A removal that fails leaves behind what a kill just after the commit would. */
  async function withoutRemovingFiles(test, work) {
    const { mock } = test.mock.method(fs, 'rm', () => Promise.reject(new Error('Killed')));
    await work();
    mock.restore();
  }

  async function fileUploadedBy(person) {
    const { id } = await uploadPhoto(person);
    return mediaPath(api.context.config, { id, team_id: teamId });
  }

  it('of a deleted team goes at the next purge', async (test) => {
    const file = await fileUploadedBy(member);
    await withoutRemovingFiles(test, () => owner.delete('/team', { name: 'Acme' }));

    await purgeAfter({ hours: 1 });

    assert.equal(existsSync(file), false);
  });

  it('of a deleted account goes at the next purge', async (test) => {
    const file = await fileUploadedBy(member);
    await withoutRemovingFiles(test, () => member.delete('/me'));

    await purgeAfter({ hours: 1 });

    assert.equal(existsSync(file), false);
  });

  it("is not confused with another database's files", async () => {
    const file = mediaPath(api.context.config, { id: randomUUID(), team_id: randomUUID() });
    await writeMediaFile(api.context.config, file, Buffer.from('A photo'));

    await purgeAfter({ days: 31 });

    assert.equal(existsSync(file), true);
  });
});
