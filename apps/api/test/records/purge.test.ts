import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { beforeEach, describe, it } from 'node:test';
import { mediaIdOf } from '@cardhaul/domain';
import { purge } from '../../src/jobs/purge';
import { mediaPath } from '../../src/services/mediaFiles';
import { cannedPhoto } from '../support/cannedPhoto';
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

const api = useTestApi();
let admin, member;

beforeEach(async () => {
  ({ admin, member } = await api.createTeam());
});

const SECRET = 'Zebedee';

async function purgeAfter(duration) {
  api.clock.advance(duration);
  await purge(api.context);
}

const isServed = async ({ id }) => (await admin.get(`/media/${id}`)).ok;

async function tablesThatMention(text) {
  const { rows } = await api.context.pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'
     AND query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, false, '')::text ILIKE $1
     ORDER BY tablename`,
    [`%${text}%`],
  );
  return rows.map((row) => row.tablename);
}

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
    assert.deepEqual(await tablesThatMention(SECRET), ['contacts', 'notes', 'scans', 'tasks']);

    await purgeAfter({ days: 31 });

    assert.deepEqual(await tablesThatMention(SECRET), []);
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
