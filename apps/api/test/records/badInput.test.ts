import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import {
  addContact,
  addField,
  fromNow,
  sendEdit,
  sendNew,
  taskFields,
  uploadPhoto,
  uploadRecording,
  workPhone,
} from '../support/records';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

const BAD_VALUES = [
  null,
  true,
  -1,
  1e308,
  '',
  'nul\0',
  '\ud800',
  'x'.repeat(10_001),
  "'; DROP TABLE contacts; --",
  '0000-00-00',
  '2027-02-30T25:00:00Z',
  '1900-01-01T00:00:00+23:59',
  randomUUID(),
  [null],
  ['nul\0'],
  [{}],
  { toString: 1 },
];

let owner, goodBodies;

beforeEach(async () => {
  ({ owner } = await api.createTeam({ roles: [] }));
  const [contact, field] = [await addContact(owner), await addField(owner, { type: 'date' })];
  const created_at = fromNow({ hours: -1 });
  goodBodies = {
    contacts: {
      first_name: 'Ann',
      address: '1 High Street',
      emails: [],
      phones: [workPhone('+442079460000')],
      websites: ['acme.example'],
      event_id: null,
      tag_ids: [],
      custom_values: [{ field_id: field.id, value: '2027-03-09' }],
      images: [await uploadPhoto(owner)],
      merge_into: null,
      distinct_from: [],
      source: 'card',
      created_at,
    },
    notes: { contact_id: contact.id, kind: 'text', text: 'Hello', created_at },
    tasks: taskFields(owner, contact, { priority: 'low', status: 'open', created_at }),
    tags: { name: 'Hot', category: 'other', colour: '#000' },
    events: { name: 'Expo', start_date: '2027-03-09', end_date: null, location: 'Lyon' },
    fields: { label: 'Size', type: 'choice', choices: ['Small'] },
  };
});

/** The body with each of its values spoilt in turn, those of a list's first record too. */
function spoilt(body) {
  return Object.entries(body).flatMap(([name, value]) => {
    const insideList = typeof value?.[0] === 'object' ? spoilt(value[0]).map((item) => [item]) : [];
    return [...BAD_VALUES, ...insideList].map((bad) => ({ ...body, [name]: bad }));
  });
}

/** zod's own messages, which are written for programmers, start with these words. */
const UNWORDED = /^(Invalid|Too big|Too small)/;

function assertHandled({ status, body }, sent) {
  const isHandled = status < 400 || (status < 500 && !UNWORDED.test(body.error.message));
  assert.ok(isHandled, `${status} for ${JSON.stringify(sent).slice(0, 500)}`);
}

async function sendEachEdit(collection, record, edits) {
  let current = record;
  for (const changes of edits) {
    const answer = await sendEdit(owner, collection, current, changes);
    assertHandled(answer, changes);
    if (answer.ok) current = answer.body;
  }
}

for (const collection of ['contacts', 'notes', 'tasks', 'tags', 'events', 'fields']) {
  describe(`/${collection}`, () => {
    it('takes or clearly refuses any bad value in an edit', async () => {
      const { body: record } = await sendNew(owner, collection, goodBodies[collection]).expect(201);

      await sendEachEdit(collection, record, spoilt(goodBodies[collection]));
    });

    it('takes or clearly refuses any bad value in a new record', async () => {
      for (const body of spoilt(goodBodies[collection])) {
        assertHandled(await sendNew(owner, collection, body), body);
      }
    });

    it('refuses a body that is no object', async () => {
      await owner.post(`/${collection}`).expect(400);
      await owner.patch(`/${collection}/${randomUUID()}`, []).expect(400);
    });

    it('refuses a bad id', async () => {
      await sendNew(owner, collection, { ...goodBodies[collection], id: 'seven' }).expect(400);
      await owner.delete(`/${collection}/%00`).expect(400);
    });
  });
}

it('takes or clearly refuses a bad version, edit time or lost value', async () => {
  const edits = [
    ...spoilt({ version: 1 }),
    ...spoilt({ edited_at: fromNow({}) }),
    ...spoilt({ lost_values: [{ field: 'due_at', value: 'soon' }] }),
    ...['event_id', 'contact_id', 'custom_values.seven', '__proto__'].map((field) => ({
      lost_values: [{ field, value: 'seven' }],
    })),
  ];

  await sendEachEdit('contacts', await addContact(owner), edits);
});

it('takes or clearly refuses any bad value in a voice note', async () => {
  for (const body of spoilt(await uploadRecording(owner))) {
    assertHandled(await sendNew(owner, 'notes', { ...goodBodies.notes, ...body }), body);
  }
});

it('takes or clearly refuses a merge into anything but another contact', async () => {
  const { id } = await addContact(owner);

  for (const into of [...BAD_VALUES, id]) {
    assertHandled(await owner.post(`/contacts/${id}/merge`, { into }), into);
  }
});
