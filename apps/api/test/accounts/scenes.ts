import { pullOne, sendEdit } from '../support/records';

export const accountOf = async (person) => (await person.get('/me').expect(200)).body;

export const join = (person, invite_code) => person.post('/teams/join', { invite_code });

export const currentCode = async (owner) => (await accountOf(owner)).team.invite_code;

export const editMember = async (manager, person, changes) =>
  sendEdit(manager, 'members', await pullOne(manager, 'members', person), changes);
