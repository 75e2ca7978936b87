import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { COLLECTIONS } from '@cardhaul/domain';
import { BLANK_PHOTO, cannedPhoto } from '../support/cannedPhoto';
import { editPage, uploaded } from '../support/pages';
import {
  ANN,
  addAnn,
  addContact,
  addEvent,
  addField,
  addNote,
  addTag,
  addTask,
  edit,
  fromNow,
  idsOf,
  noteTexts,
  pull,
  sendEdit,
  sendNew,
  taskFields,
  uploadPhoto,
  uploadRecording,
} from '../support/records';
import { assertRefused } from '../support/refusals';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

let us, them, theirs;

beforeEach(async () => {
  us = await api.createOwner();
  them = await api.createOwner();
  const contact = await addAnn(them);
  theirs = {
    contacts: contact,
    notes: await addNote(them, contact),
    tasks: await addTask(them, contact),
    tags: await addTag(them, 'Hot'),
    events: await addEvent(them, { name: 'Secret launch' }),
    fields: await addField(them, { label: 'Secret margin' }),
  };
});

describe("another team's records", () => {
  it('are in none of our pulls', async () => {
    const pulled = await Promise.all(COLLECTIONS.map((collection) => pull(us, collection)));

    assert.deepEqual(idsOf(pulled.flat()), [us.id]);
  });

  it('are neither shown nor changed by creating records under their ids', async () => {
    const ours = { first_name: 'Ours', text: 'Ours', title: 'Ours', name: 'Ours', label: 'Ours' };

    for (const [collection, record] of Object.entries(theirs)) {
      await us
        .post(`/${collection}`, { ...record, ...ours, assignee_id: us.id })
        .expect(201, /Ours/);
      assert.deepEqual(await pull(them, collection), [record]);
    }
  });

  it('are not duplicates of ours', async () => {
    const [contact, tag] = [await addAnn(us), await addTag(us, 'Hot')];

    assert.deepEqual([contact.status, tag.status], ['active', 'active']);
  });

  it('cannot be merged into at Review', async () => {
    await addAnn(us, { job_title: 'Spy', merge_into: theirs.contacts.id });

    assert.deepEqual(await pull(them, 'contacts'), [theirs.contacts]);
  });

  it('cannot be merged with one of ours, either way', async () => {
    const { id } = await addAnn(us);

    await us.post(`/contacts/${id}/merge`, { into: theirs.contacts.id }).expect(404);
    await us.post(`/contacts/${theirs.contacts.id}/merge`, { into: id }).expect(404);
  });

  it('are dropped from a contact that names them', async () => {
    const references = {
      tag_ids: [theirs.tags.id],
      event_id: theirs.events.id,
      custom_values: [{ field_id: theirs.fields.id, value: 'High' }],
      distinct_from: [theirs.contacts.id],
    };

    const created = await addAnn(us, references);
    const edited = await edit(us, 'contacts', created, references);

    for (const { tag_ids, event_id, custom_values, distinct_from } of [created, edited]) {
      assert.deepEqual([tag_ids, event_id, custom_values, distinct_from], [[], null, [], []]);
    }
  });

  it('take no note or task of ours', async () => {
    const contact_id = theirs.contacts.id;
    const task = await addTask(us, await addAnn(us));

    await sendNew(us, 'notes', { contact_id, kind: 'text', text: 'Hello' }).expect(404);
    await sendNew(us, 'tasks', taskFields(us, theirs.contacts)).expect(404);
    await sendEdit(us, 'tasks', task, { contact_id }).expect(404);
  });

  it('are not named in our automatic notes', async () => {
    const lost_values = [
      { field: 'event_id', value: theirs.events.id },
      { field: 'tag_ids', value: theirs.tags.id },
      { field: 'contact_id', value: theirs.contacts.id },
      { field: 'assignee_id', value: them.id },
      { field: `custom_values.${theirs.fields.id}`, value: 'High' },
    ];

    const contact = await edit(us, 'contacts', await addContact(us), { lost_values });

    assert.doesNotMatch((await noteTexts(us, contact))[0], /Secret|Hot|Ann|Olivia/);
  });
});

describe("another team's member", () => {
  it('cannot be given a task', async () => {
    const task = taskFields(them, await addAnn(us), { created_at: fromNow({ hours: -1 }) });

    await sendNew(us, 'tasks', task).expect(400);
  });

  it('cannot be handed our team', async () => {
    const { ok } = await us.post('/team/transfer', { user_id: them.id });

    assert.deepEqual([ok, (await us.get('/me')).body.team.owner_id], [false, us.id]);
  });
});

describe("another team's upload", () => {
  it('cannot be attached to a contact or a note', async () => {
    const contact_id = (await addContact(us)).id;

    await sendNew(us, 'contacts', { ...ANN, images: [await uploadPhoto(them)] }).expect(422);
    await sendNew(us, 'notes', { contact_id, ...(await uploadRecording(them)) }).expect(422);
  });

  it('cannot be put on a card or a booth page', async () => {
    const url = `/media/${(await uploadPhoto(them)).id}`;
    const [card, booth] = [await us.get('/card'), await us.get('/booth')];

    await us.patch('/card', { version: card.body.version, photo_url: url }).expect(422);
    await us.patch('/booth', { version: booth.body.version, logo_url: url }).expect(422);
  });

  it("cannot be put on a booth page's item", async () => {
    const item = { type: 'product', title: 'Anvil', image_url: await uploaded(them, BLANK_PHOTO) };

    assertRefused(await editPage(us, '/booth', { sections: [item] }), 422, 'MEDIA_MISSING');
  });

  it("is not what we get by repeating their scan's id", async () => {
    const scanId = randomUUID();
    await them.extract(cannedPhoto({ company: 'Theirs' }), scanId).expect(200);

    const { body } = await us.extract(cannedPhoto({ company: 'Ours' }), scanId).expect(200);

    assert.equal(body.fields.company.value, 'Ours');
  });
});
