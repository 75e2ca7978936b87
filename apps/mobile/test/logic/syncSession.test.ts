import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { syncInBackground } from '../../src/sync/background';
import { onServer, setUpHall, taskFor } from '../support/sync/hall';
import { answerLost, dropped, onlyFor, watched, working } from '../support/sync/networks';
import { startRelay } from '../support/sync/relay';
import { until } from '../support/sync/until';

const hall = setUpHall();

const untilStatus = ({ session }, status) => until(session, () => session.state.status === status);
const untilContactShows = (phone) =>
  until(phone.workspace, () => phone.list('contacts').length > 0);
const addContact = (person) =>
  person.post('/contacts', { id: randomUUID(), first_name: 'Ann' }).expect(201);

const teamDataOn = ({ files, storage, person }) =>
  [...files.names(), ...storage.values.keys()].filter((name) => name.includes(person.id));

async function codeFor(phone, { email }) {
  await phone.account.requestCode(email);
  return hall.api.mailbox.latestCodeFor(email);
}

async function signIn(phone, person) {
  phone.network = working;
  await phone.account.verifyCode(person.email, await codeFor(phone, person));
  await phone.sync();
}

async function memberWithUnsentContact() {
  const scene = await hall.twoPhonesWithContact();
  scene.member.network = onlyFor(/^POST/, dropped);
  await scene.member.workspace.create('contacts', { first_name: 'Bob' });
  return scene;
}

/** Its other calls still work, and it polls only when the test calls `passInterval`. */
async function phoneWithSocketDown(context) {
  const intervals = context.mock.method(globalThis, 'setInterval', () => {});
  const relay = await startRelay(hall.api.url);
  context.after(relay.close);
  const { owner } = await hall.api.createTeam({ roles: [] });
  const phone = await hall.phoneOf(owner, relay.url);
  phone.network = (url, init) => working(url.replace(relay.url, hall.api.url), init);
  await relay.cut();
  await phone.sync();
  return { relay, phone, passInterval: intervals.mock.calls[0].arguments[0] };
}

test('a teammate’s save arrives by itself', async () => {
  const { owner, member } = await hall.twoPhones();
  await addContact(owner.person);
  await untilContactShows(member);
  assert.equal(member.list('contacts')[0].first_name, 'Ann');
});

test('a socket that was cut comes back, and the phone catches up', async (context) => {
  const { phone, relay } = await phoneWithSocketDown(context);
  await addContact(phone.person);
  relay.isCut = false;
  await untilContactShows(phone);
  assert.equal(phone.list('contacts')[0].first_name, 'Ann');
});

test('while the socket is down, a poll brings a teammate’s save', async (context) => {
  const { phone, passInterval } = await phoneWithSocketDown(context);
  await addContact(phone.person);
  passInterval();
  await untilContactShows(phone);
  assert.equal(phone.list('contacts')[0].first_name, 'Ann');
});

test('the digital card opens offline without ever having been looked at', async () => {
  const phone = await hall.onePhone();
  phone.goOffline();
  await phone.restart();
  assert.match(phone.workspace.queryClient.getQueryData(['card']).link, /\/c\//);
});

test('a new role takes effect while the app is open', async () => {
  const { owner, member } = await hall.twoPhones();
  const { id, version } = owner.find('members', member.person.id);
  await owner.person.patch(`/members/${id}`, { version, role: 'viewer' }).expect(200);
  const role = () => member.session.state.account.membership.role;
  await until(member.session, () => role() !== 'member');
  assert.equal(role(), 'viewer');
});

test('work that an ended session left unsent goes when the same person signs in again', async () => {
  const { owner, member } = await memberWithUnsentContact();
  await member.person.delete('/auth/session');
  member.foreground.send();
  await untilStatus(member, 'signedOut');
  await signIn(member, member.person);
  assert.equal((await onServer(owner, 'contacts')).length, 2);
});

test('one person’s unsent work is neither shown nor sent for the next', async () => {
  const { owner, member, contact } = await memberWithUnsentContact();
  await member.account.signOut();
  await signIn(member, owner.person);
  assert.deepEqual(member.list('contacts'), [contact]);
});

test('signing out takes the team’s records and cached photos off the phone', async () => {
  const { member } = await hall.twoPhonesWithContact();
  await member.account.signOut();
  assert.deepEqual([teamDataOn(member), member.imageCacheClears], [[], 1]);
});

test('a removed member’s phone keeps nothing of the team', async () => {
  const { owner, member } = await memberWithUnsentContact();
  await owner.person.delete(`/members/${member.person.id}`).expect(200);
  await until(member.session, () => member.session.state.account.membership.status === 'removed');
  assert.deepEqual([teamDataOn(member), member.imageCacheClears], [[], 1]);
});

test('a removed member stays removed on a cold start with no network', async () => {
  const { owner, member } = await hall.twoPhones();
  await owner.person.delete(`/members/${member.person.id}`).expect(200);
  await untilStatus(member, 'removed');
  member.goOffline();
  await member.restart();
  assert.equal(member.session.state.status, 'removed');
});

test('deleting the account also removes its unsent work', async () => {
  const { member } = await memberWithUnsentContact();
  await member.account.deleteAccount();
  assert.deepEqual(teamDataOn(member), []);
});

test('a team whose creation was never confirmed is opened all the same', async () => {
  const phone = await hall.phoneOf(await hall.api.createUser());
  phone.network = onlyFor(/^POST/, answerLost);
  await phone.account.createTeam('Acme');
  assert.equal(phone.session.state.status, 'inTeam');
});

test('a code still signs in when the connection dropped just after it was accepted', async () => {
  const [phone, user] = [await hall.phoneOf(), await hall.api.createUser()];
  const { verifyCode } = phone.account;
  const code = await codeFor(phone, user);
  phone.network = onlyFor(/^GET \/me/, dropped);
  await assert.rejects(verifyCode(user.email, code), /needs a connection/);
  phone.network = working;
  await verifyCode(user.email, code);
  assert.equal(phone.session.state.status, 'noTeam');
});

test('the background task sends the outbox while the app is closed', async () => {
  const { member } = await memberWithUnsentContact();
  await member.kill();
  member.network = working;
  await syncInBackground(member.services);
  assert.equal((await onServer(member, 'contacts')).length, 2);
});

test('the background task and the open app send a change once between them', async () => {
  const { member } = await memberWithUnsentContact();
  const network = (member.network = watched());
  await Promise.all([syncInBackground(member.services), member.sync()]);
  assert.deepEqual(
    network.requests.filter((request) => /^POST/.test(request)),
    ['POST /contacts'],
  );
});

test('a task pulled in the background gets its reminder', async () => {
  const { owner, member, contact } = await hall.twoPhonesWithContact();
  await member.kill();
  const id = await owner.workspace.create('tasks', taskFor(member, contact.id));
  await owner.sync();
  await syncInBackground(member.services);
  assert.deepEqual(
    member.notifications.pending().map(({ taskId }) => taskId),
    [id],
  );
});
