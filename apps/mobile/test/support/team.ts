// Teammates, who work through the real API while the app under test is on one phone.
import { randomUUID } from 'node:crypto';
import { createApi } from '../../src/lib/api';

const apiFor = (token?) =>
  createApi({ apiUrl: process.env.TEST_API_URL, fetch: globalThis.nodeFetch }, { token });

/** Adds `get`, `post`, `patch` and `delete`, which give the answer's body and throw on a refusal. */
function withApi(person) {
  const api = apiFor(person.token);
  return {
    ...person,
    ...api,
    create: (collection, fields) => api.post(`/${collection}`, { id: randomUUID(), ...fields }),
    /** The collection as the server holds it, tombstones included. */
    list: async (collection) => (await api.get(`/${collection}`)).items,
  };
}

/** A new team with its `owner`, `admin`, `member` and `viewer`, or an owner and the given `roles`. */
export async function createTeam(options = {}) {
  const team = await apiFor().post('/test/teams', options);
  const people = team.people.map(withApi);
  const firstOfEachRole = people.toReversed().map((person) => [person.role, person]);
  return { ...team, ...Object.fromEntries(firstOfEachRole), people };
}

/** Someone who is signed in and has no team. */
export const createUser = async () => withApi(await apiFor().post('/test/users', {}));

export async function signInCodeFor(email) {
  const { code } = await apiFor().get(`/test/code?email=${encodeURIComponent(email)}`);
  return code;
}
