import assert from 'node:assert/strict';
import { it } from 'node:test';
import { standInStores } from '../../dev/storeStandIn';
import { createApp } from '../../src/app';
import { addContact, remove } from '../support/records';
import { useTestApi } from '../support/testApi';
import { ROUTE_TABLE } from './routeTable';

const api = useTestApi({ stores: standInStores });

/** A team with one of each kind of caller under its name in the table, and a contact. */
async function setScene() {
  const team = await api.createTeam({ roles: ['admin', 'member', 'viewer', 'admin'] });
  const otherTeam = await api.createTeam({ roles: [] });
  const removed = team.people.at(-1);
  await remove(team.owner, 'members', removed);
  const { signedOut, mailbox } = api;
  const contact = await addContact(team.owner);
  return { ...team, removed, otherOwner: otherTeam.owner, signedOut, otherTeam, contact, mailbox };
}

async function outcomeOf(caller, route, { send, body, ...parameters }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => parameters[name]);
  const answer = await (send?.() ?? caller[method.toLowerCase()](path, body));
  return answer.ok ? 'OK' : (answer.body.error?.code ?? answer.status);
}

for (const [route, expected, prepare = () => ({})] of ROUTE_TABLE) {
  it(`${route} lets in only those that it should`, async () => {
    const scene = await setScene();
    const outcomes = {};
    let request;

    for (const name of Object.keys(expected)) {
      // Reading changes nothing, so every caller can read the same thing.
      if (!request || !route.startsWith('GET')) request = await prepare(scene, scene[name]);
      outcomes[name] = await outcomeOf(scene[name], route, request);
    }

    assert.deepEqual(outcomes, expected);
  });
}

function routesOf({ stack = [] }) {
  return stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : routesOf(handle),
  );
}

it('has a row in the table for every route that the server has', () => {
  const listed = ROUTE_TABLE.map(([route]) => route);

  assert.deepEqual(listed.sort(), routesOf(createApp(api.context).router).sort());
});
