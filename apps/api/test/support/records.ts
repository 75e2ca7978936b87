// Records made and read through the API, as `person` would. Each helper expects success.
import { randomUUID } from 'node:crypto';
import { add } from 'date-fns/add';
import { BLANK_PHOTO } from './cannedPhoto';

export const ANN = { first_name: 'Ann', last_name: 'Lee', emails: ['ann.lee@acme.example'] };

/** The first box of an m4a file, which is all that its type is judged by. */
const RECORDING = Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom', 'latin1');

export const fromNow = (duration) => add(new Date(), duration).toISOString();
export const workPhone = (number) => ({ label: 'work', number });
export const phoneEnding = (ending) => workPhone(`+4420794600${String(ending).padStart(2, '0')}`);
export const idsOf = (records) => records.map((record) => record.id);

export const sendNew = (person, collection, fields) =>
  person.post(`/${collection}`, { id: randomUUID(), ...fields });

export const sendEdit = (person, collection, { id, version }, changes) =>
  person.patch(`/${collection}/${id}`, { version, ...changes });

const create = async (person, collection, fields) =>
  (await sendNew(person, collection, fields).expect(201)).body;

export const edit = async (person, collection, record, changes) =>
  (await sendEdit(person, collection, record, changes).expect(200)).body;

export const remove = async (person, collection, { id }) =>
  (await person.delete(`/${collection}/${id}`).expect(200)).body;

export const merge = async (person, loser, survivor) =>
  (await person.post(`/contacts/${loser.id}/merge`, { into: survivor.id }).expect(200)).body;

export const restore = async (person, { id }) =>
  (await person.post(`/contacts/${id}/restore`).expect(200)).body;

/** Without fields, a contact that matches no other. */
export const addContact = (person, fields = {}) =>
  create(person, 'contacts', { company: randomUUID(), ...fields });

export const addAnn = (person, fields = {}) => create(person, 'contacts', { ...ANN, ...fields });

export const addTag = (person, name = randomUUID()) => create(person, 'tags', { name });

export const addEvent = (person, fields = {}) =>
  create(person, 'events', { name: 'Expo', start_date: '2027-03-09', ...fields });

export const addField = (person, fields = {}) =>
  create(person, 'fields', { label: 'Supplier', type: 'text', ...fields });

export const addNote = (person, contact, text = 'Wants a demo') =>
  create(person, 'notes', { contact_id: contact.id, kind: 'text', text });

export const taskFields = (assignee, contact, fields = {}) => ({
  title: 'Send a quote',
  contact_id: contact.id,
  assignee_id: assignee.id,
  due_at: fromNow({ days: 1 }),
  ...fields,
});

export const addTask = (person, contact, fields = {}) =>
  create(person, 'tasks', taskFields(person, contact, fields));

export async function uploadPhoto(person) {
  const { body } = await person.upload(BLANK_PHOTO).expect(201);
  return { id: body.id, side: 'front' };
}

export async function uploadRecording(person) {
  const { body } = await person.upload(RECORDING).expect(201);
  return { kind: 'voice', audio_url: body.url, duration_s: 20 };
}

export const addVoiceNote = async (person, contact) =>
  create(person, 'notes', { contact_id: contact.id, ...(await uploadRecording(person)) });

export const pullPage = async (person, collection, since = '') =>
  (await person.get(`/${collection}`).query({ since }).expect(200)).body;

export const pull = async (person, collection) => (await pullPage(person, collection)).items;

export const pullOne = async (person, collection, { id }) =>
  (await pull(person, collection)).find((record) => record.id === id);

export const activeContacts = async (person) =>
  (await pull(person, 'contacts')).filter((contact) => contact.status === 'active');

export const noteTexts = async (person, contact) =>
  (await pull(person, 'notes'))
    .filter((note) => note.contact_id === contact.id)
    .map((note) => note.text);
