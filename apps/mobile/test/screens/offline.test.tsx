import { act, screen } from '@testing-library/react-native';
import { cannedPhoto } from '../../../api/test/support/cannedPhoto';
import { sessionOf } from '../../src/sync/session';
import { launchApp, openApp, phoneOf } from '../support/app';
import { answerDialog, openTab, press, type, waitUntilGone } from '../support/gestures';
import { expectServerToHold } from '../support/server';
import { uploadThroughExpo } from '../support/sync/expoUploads';
import { createTeam, signInCodeFor } from '../support/team';

const NOTE = 'Wants a demo in May';

afterEach(() => jest.restoreAllMocks());

const workspaceOn = (phone) => sessionOf(phone).state.workspace;

const expectNoteOnServer = (person) => expectServerToHold(person, 'notes', [{ text: NOTE }]);

async function setRole({ owner, member }, role) {
  const { version } = (await owner.list('members')).find(({ id }) => id === member.id);
  await owner.patch(`/members/${member.id}`, { version, role });
}

async function memberOffline() {
  const team = await createTeam({ roles: ['member'] });
  const contact = await team.owner.create('contacts', { first_name: 'Jörg', last_name: 'Müller' });
  await team.owner.create('contacts', { first_name: 'Ann', last_name: 'Lee' });
  const phone = await openApp(team.member);
  await act(() => workspaceOn(phone).syncNow());
  phone.goOffline();
  return { ...team, contact, phone };
}

async function memberWithUnsentNote() {
  const scene = await memberOffline();
  const note = { contact_id: scene.contact.id, kind: 'text', text: NOTE };
  await act(() => workspaceOn(scene.phone).create('notes', note));
  return scene;
}

async function viewerLookingAtRefusedNote() {
  const scene = await memberWithUnsentNote();
  await setRole(scene, 'viewer');
  await act(async () => scene.phone.goOnline());
  await press(/1 change not saved/);
  return scene;
}

test('the directory can be searched after a cold start with no network', async () => {
  const { phone } = await memberOffline();

  await launchApp(phone);
  await screen.findByText('Ann Lee');
  await type('Search contacts', 'muller');

  await waitUntilGone('Ann Lee');
  expect(screen.getByText('Jörg Müller')).toBeOnTheScreen();
});

describe('the offline banner', () => {
  test('counts what is unsent', async () => {
    await memberWithUnsentNote();
    expect(await screen.findByText(/Offline · 1 change to send/)).toBeOnTheScreen();
  });

  test('opens the list of unsent work', async () => {
    await memberWithUnsentNote();
    await press(/^Offline/);

    expect(await screen.findByText(/^New note/)).toBeOnTheScreen();
  });

  test('goes away once the phone has reconnected and sent its work', async () => {
    const { owner, phone } = await memberWithUnsentNote();
    await screen.findByText('Offline');

    await act(async () => phone.goOnline());

    await expectNoteOnServer(owner);
    await waitUntilGone(/Offline|Sending/);
  });
});

describe('a change that was not saved', () => {
  test('is listed with its reason and its text', async () => {
    await viewerLookingAtRefusedNote();

    expect(await screen.findByText('Read-only access')).toBeOnTheScreen();
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test('is sent by Retry once the reason has gone', async () => {
    const scene = await viewerLookingAtRefusedNote();
    await setRole(scene, 'member');

    await press('Retry');

    await expectNoteOnServer(scene.owner);
  });

  test('is dismissed only after asking', async () => {
    const { phone } = await viewerLookingAtRefusedNote();

    await press('Dismiss');
    await answerDialog(phone, 'Dismiss');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

test('an expired session signs out, and its unsent work goes after signing in again', async () => {
  const { owner, member, phone } = await memberWithUnsentNote();
  await member.delete('/auth/session');
  await act(async () => phone.goOnline());

  await type('Work email', member.email);
  await press('Send code');
  await screen.findByText('Check your email');
  await type('Code', await signInCodeFor(member.email));

  await expectNoteOnServer(owner);
});

test('signing out with unsent work asks first', async () => {
  const { phone } = await memberWithUnsentNote();

  await openTab('Team');
  await press(/Account/);
  await press('Sign out');

  expect((await answerDialog(phone, 'Cancel')).message).toMatch(/1 change/);
});

test("a scan sent through Expo's own form encoder is read", async () => {
  const { owner } = await createTeam({ roles: [] });
  const phone = phoneOf(owner);
  uploadThroughExpo(phone);
  const workspace = workspaceOn(await openApp(owner, phone));
  const uri = phone.files.putInCache(cannedPhoto({ first_name: 'Ann' }), 'jpg');

  await act(() => workspace.scans.capture({ photo: { uri, width: 700, height: 400 } }));
  await act(() => workspace.syncNow());

  expect(workspace.listScans()[0].extraction.fields.first_name.value).toBe('Ann');
});
