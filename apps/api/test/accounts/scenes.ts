import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';

export const accountOf = async (person) => (await person.get('/me').expect(200)).body;

export const join = (person, invite_code) => person.post('/teams/join', { invite_code });

export const currentCode = async (owner) => (await accountOf(owner)).team.invite_code;

export async function pulled(person, collection, id) {
  const { body } = await person.get(`/${collection}`).expect(200);
  return body.items.find((record) => record.id === id);
}

export async function editMember(manager, person, changes) {
  const { version } = await pulled(manager, 'members', person.id);
  return manager.patch(`/members/${person.id}`, { version, ...changes });
}

export async function addContactWithTask(person) {
  const [contactId, taskId] = [randomUUID(), randomUUID()];
  await person.post('/contacts', { id: contactId, first_name: 'Ann' }).expect(201);
  const task = {
    id: taskId,
    title: 'Send the price list',
    contact_id: contactId,
    assignee_id: person.id,
    due_at: addDays(new Date(), 1),
  };
  await person.post('/tasks', task).expect(201);
  return { contactId, taskId };
}

export async function publishCard(person, fields = {}) {
  const { version } = (await person.get('/card')).body;
  return (await person.patch('/card', { version, published: true, ...fields }).expect(200)).body;
}
