import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { BLANK_PHOTO_SIZE } from '../support/cannedPhoto';
import {
  ANN,
  addAnn,
  addContact,
  addEvent,
  addField,
  edit,
  fromNow,
  noteTexts,
  pull,
  pullPage,
  remove,
  restore,
  sendEdit,
  sendNew,
  uploadPhoto,
  workPhone,
} from '../support/records';
import { useTestApi } from '../support/testApi';

const api = useTestApi();
let admin, member;

beforeEach(async () => {
  ({ admin, member } = await api.createTeam());
});

describe('saving a contact', () => {
  it('gives teammates the same record, owned by whoever saved it', async () => {
    const saved = await addAnn(member, { source: 'card' });

    assert.deepEqual(await pull(admin, 'contacts'), [saved]);
    assert.equal(saved.owner_id, member.id);
  });

  it('stores untidy input as if it were clean', async () => {
    const saved = await addContact(member, {
      emails: [' Ann@ACME.example '],
      phones: [workPhone('+44 (0)20 7946-0000')],
      websites: ['acme.example'],
    });

    assert.deepEqual(
      [saved.dedupe_key, saved.phones, saved.websites],
      ['ann@acme.example', [workPhone('+442079460000')], ['https://acme.example']],
    );
  });

  it('needs a name, company, email or phone', async () => {
    const { body } = await sendNew(member, 'contacts', { job_title: 'Buyer' }).expect(400);

    assert.equal(body.error.message, 'Add a name, company, email or phone.');
  });

  it('answers a repeat of the id with the current record', async () => {
    const edited = await edit(admin, 'contacts', await addAnn(member), { job_title: 'Buyer' });

    await member.post('/contacts', { ...ANN, id: edited.id }).expect(200, edited);
  });

  it('keeps the time of capture', async () => {
    const created_at = fromNow({ days: -2 });

    assert.equal((await addAnn(member, { created_at })).created_at, created_at);
  });

  it('counts a time of capture in the future as now', async () => {
    const saved = await addAnn(member, { created_at: fromNow({ years: 1 }) });

    assert.equal(saved.created_at, saved.updated_at);
  });

  it('attaches an uploaded photo with its size', async () => {
    const photo = await uploadPhoto(member);

    const { images } = await addAnn(member, { images: [photo] });

    assert.deepEqual(images, [{ ...photo, ...BLANK_PHOTO_SIZE, blob_url: `/media/${photo.id}` }]);
  });

  it('asks for a photo that the server does not have', async () => {
    const images = [{ id: randomUUID(), side: 'front' }];

    const { body } = await sendNew(member, 'contacts', { ...ANN, images });

    assert.equal(body.error.code, 'MEDIA_MISSING');
  });
});

describe('editing a contact', () => {
  it('changes only the fields sent, and raises the version', async () => {
    const edited = await edit(member, 'contacts', await addAnn(member), { job_title: 'Buyer' });

    assert.deepEqual([edited.job_title, edited.emails, edited.version], ['Buyer', ANN.emails, 2]);
  });

  it('answers a stale version with the current record', async () => {
    const opened = await addAnn(member);
    const current = await edit(admin, 'contacts', opened, { job_title: 'Buyer' });

    const { body } = await sendEdit(member, 'contacts', opened, { job_title: 'CEO' }).expect(409);

    assert.deepEqual(body.current, current);
  });

  it('applies an edit once, however often its key is sent', async () => {
    const contact = await addAnn(member);
    const changes = { job_title: 'Buyer', lost_values: [{ field: 'job_title', value: 'CEO' }] };
    const send = () => sendEdit(member, 'contacts', contact, changes).set('Idempotency-Key', 'one');

    await send().expect(200, (await send()).body);

    assert.equal((await noteTexts(member, contact)).length, 1);
  });

  it('refuses to take away the last thing that names the contact', async () => {
    await sendEdit(member, 'contacts', await addContact(member), { company: '' }).expect(400);
  });

  it('records when the field was edited on the phone', async () => {
    const edited_at = fromNow({ hours: -3 });

    const edited = await edit(member, 'contacts', await addAnn(member), {
      company: 'Acme',
      edited_at,
    });

    assert.deepEqual(edited.field_edited_at, { company: edited_at });
  });

  it('counts an edit time in the future as now', async () => {
    const changes = { company: 'Acme', edited_at: fromNow({ years: 1 }) };

    const edited = await edit(member, 'contacts', await addAnn(member), changes);

    assert.equal(edited.field_edited_at.company, edited.updated_at);
  });

  it('never dates an edit before the value that it replaces', async () => {
    const first = await edit(admin, 'contacts', await addAnn(member), { company: 'Acme' });

    const second = await edit(member, 'contacts', first, {
      company: 'Apex',
      edited_at: fromNow({ years: -20 }),
    });

    assert.deepEqual(second.field_edited_at, first.field_edited_at);
  });

  it('dates only the custom value that changed', async () => {
    const kept = { field_id: (await addField(admin)).id, value: 'Kept' };
    const added = { field_id: (await addField(admin)).id, value: 'Added' };
    const contact = await addAnn(member, { custom_values: [kept] });

    const edited = await edit(member, 'contacts', contact, { custom_values: [kept, added] });

    assert.deepEqual(Object.keys(edited.field_edited_at), [`custom_values.${added.field_id}`]);
  });

  it('notes the values that lost a conflict, with names for ids and dates in words', async () => {
    const event = await addEvent(admin, { name: 'PackTech' });
    const field = await addField(admin, { label: 'Decides on', type: 'date' });
    const lost_values = [
      { field: 'job_title', value: 'Buyer' },
      { field: 'address', value: null },
      { field: 'event_id', value: event.id },
      { field: `custom_values.${field.id}`, value: '2027-03-09' },
    ];

    const contact = await edit(member, 'contacts', await addAnn(member), { lost_values });

    const [note] = await noteTexts(member, contact);
    assert.deepEqual(note.split('\n'), [
      'Replaced by a later edit:',
      'Job title: Buyer',
      'Address: (left empty)',
      'Event: PackTech',
      'Decides on: 9 March 2027',
    ]);
  });
});

describe('a deleted contact', () => {
  it('reaches teammates as a tombstone', async () => {
    const contact = await addAnn(member);
    const { cursor } = await pullPage(admin, 'contacts');

    await remove(member, 'contacts', contact);

    const { items } = await pullPage(admin, 'contacts', cursor);
    assert.deepEqual(
      items.map(({ id, status }) => [id, status]),
      [[contact.id, 'deleted']],
    );
  });

  it('is not changed by being deleted again', async () => {
    const deleted = await remove(member, 'contacts', await addAnn(member));

    assert.deepEqual(await remove(admin, 'contacts', deleted), deleted);
  });

  it('keeps an edit that arrives late, and stays deleted', async () => {
    const deleted = await remove(admin, 'contacts', await addAnn(member));

    const edited = await edit(member, 'contacts', deleted, { job_title: 'Buyer' });

    assert.deepEqual([edited.job_title, edited.status], ['Buyer', 'deleted']);
  });

  it('comes back whole when restored', async () => {
    const deleted = await remove(member, 'contacts', await addAnn(member));

    const { status, deleted_at, emails } = await restore(admin, deleted);

    assert.deepEqual([status, deleted_at, emails], ['active', null, ANN.emails]);
  });

  it('stays restored when the deletion is sent again', async () => {
    const contact = await addAnn(member);
    const sendDeletion = () =>
      member.delete(`/contacts/${contact.id}`).set('Idempotency-Key', 'one');
    await sendDeletion();
    await restore(admin, contact);

    assert.equal((await sendDeletion()).body.status, 'active');
  });
});
