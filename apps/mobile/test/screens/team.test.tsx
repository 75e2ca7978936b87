import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, openApp } from '../support/app';
import { answerDialog, openTab, press, type, waitUntilGone } from '../support/gestures';
import { createTeam } from '../support/team';

const REMOVED = 'You are no longer in this team';

async function openTeamTab(person) {
  const phone = await openApp(person);
  await openTab('Team');
  await screen.findByText('Team settings');
  return phone;
}

async function openTeamRow(person, label) {
  const phone = await openTeamTab(person);
  await press(label);
  return phone;
}

const membershipOf = async (person) => (await person.get('/me')).membership;
const spaced = (code) => `${code.slice(0, 4)} ${code.slice(4)}`;

async function deleteTeamNamed(name) {
  await press('Delete team');
  await type(/to confirm/, name);
  await press('Delete team for good');
}

describe('the Team tab', () => {
  test("drops an admin's rows as soon as they are made a member", async () => {
    const { owner, admin } = await createTeam();
    const adminRows = /Invite people|Likely duplicates|Deleted contacts/;
    await openTeamTab(admin);
    expect(screen.getAllByText(adminRows)).toHaveLength(3);

    await owner.patch(`/members/${admin.id}`, { version: 1, role: 'member' });

    await waitUntilGone(adminRows);
  });
});

describe('members', () => {
  test("Acceptance 12: after an admin removes a member, that member's app says so and has no contacts", async () => {
    const { admin, member } = await createTeam();
    await admin.create('contacts', { first_name: 'Ann', last_name: 'Lee' });
    const membersPhone = await openApp(member);
    await screen.findByText('Ann Lee');

    const adminsPhone = await openTeamRow(admin, 'Members');
    await press('Mia Member');
    await press('Remove from team');
    await answerDialog(adminsPhone, 'Remove');
    await screen.findByText('Former members');
    await launchApp(membersPhone);

    expect(await screen.findByText(REMOVED)).toBeOnTheScreen();
    expect(screen.queryByText('Ann Lee')).not.toBeOnTheScreen();
    expect(membersPhone.files.names()).toEqual([]);
  });

  test('an admin makes a member a viewer', async () => {
    const { admin, member } = await createTeam({ roles: ['admin', 'member'] });
    const phone = await openTeamRow(admin, 'Members');

    await press('Mia Member');
    await press('Viewer');
    await answerDialog(phone, 'Make viewer');

    await waitUntilGone('Member');
    expect((await membershipOf(member)).role).toBe('viewer');
  });

  test('an admin invites a removed member again', async () => {
    const { admin, member } = await createTeam();
    await admin.delete(`/members/${member.id}`);
    await openTeamRow(admin, 'Members');

    await press('Mia Member');
    await press('Invite again');

    expect(await screen.findByText('Invited')).toBeOnTheScreen();
  });

  test('changing a role offline says that it needs a connection', async () => {
    const phone = await openTeamRow((await createTeam()).owner, 'Members');
    phone.goOffline();

    await press('Mia Member');
    await press('Admin');

    expect((await answerDialog(phone, 'OK')).message).toMatch(/needs a connection/);
  });
});

describe('the invitation', () => {
  test('is shared as a link that holds the code', async () => {
    const { admin, invite_code } = await createTeam();
    const phone = await openTeamRow(admin, 'Invite people');

    await press('Share link');

    expect(phone.sharing.shareLink).toHaveBeenCalledWith(`${phone.apiUrl}/join/${invite_code}`);
  });

  test('shows the new code after renewing', async () => {
    const { admin, invite_code } = await createTeam();
    const phone = await openTeamRow(admin, 'Invite people');

    await press('Renew code');
    await answerDialog(phone, 'Renew');

    await waitUntilGone(spaced(invite_code));
    const { team } = await admin.get('/me');
    expect(screen.getByText(spaced(team.invite_code))).toBeOnTheScreen();
  });
});

describe('team settings', () => {
  test('an admin renames the team', async () => {
    const { admin, member } = await createTeam();
    await openTeamRow(admin, 'Team settings');

    await type('Team name', 'Acme Europe');
    await press('Save');

    await screen.findByText('Name saved');
    expect((await member.get('/me')).team.name).toBe('Acme Europe');
  });

  test('an owner who leaves is taken through transferring the team first', async () => {
    const { owner, admin } = await createTeam();
    const phone = await openTeamRow(owner, 'Team settings');

    await press('Leave team');
    await press('Transfer ownership');
    await press('Adam Admin');
    await answerDialog(phone, 'Transfer');
    await answerDialog(phone, 'Leave');

    await screen.findByText('Create team');
    expect((await membershipOf(admin)).role).toBe('owner');
  });

  test('a team is not deleted when its name is mistyped', async () => {
    await openTeamRow((await createTeam()).owner, 'Team settings');

    await deleteTeamNamed('Acne');

    expect(await screen.findByText("That isn't the team's name.")).toBeOnTheScreen();
  });

  test('leaving warns of work that the team does not have yet', async () => {
    const phone = await openTeamRow((await createTeam()).admin, 'Tags');
    phone.goOffline();
    await press('Add tag');
    await type('Name', 'Hot lead');
    await press('Save tag');
    await screen.findByText('Hot lead');
    await press('Back');

    await press('Team settings');
    await press('Leave team');

    expect((await answerDialog(phone, 'Cancel')).message).toMatch(/You will lose 1 change/);
  });
});

describe('the account', () => {
  test('a new name reaches teammates', async () => {
    const { owner, viewer } = await createTeam();
    await openTeamRow(viewer, 'Account');

    await type('Your name', 'Victor Müller');
    await press('Save');

    await screen.findByText('Name saved');
    const names = (await owner.list('members')).map((member) => member.display_name);
    expect(names).toContain('Victor Müller');
  });

  test('the chosen appearance outlives a restart', async () => {
    const phone = await openTeamRow((await createTeam()).member, 'Account');
    await press('Dark');
    phone.appearance.apply.mockClear();

    await launchApp(phone);

    await waitFor(() => expect(phone.appearance.apply).toHaveBeenCalledWith('dark'));
  });

  test('signing out leads back to the welcome screen', async () => {
    await openTeamRow((await createTeam()).member, 'Account');

    await press('Sign out');

    expect(await screen.findByText('Send code')).toBeOnTheScreen();
  });

  test('an owner who deletes their account can delete the team on the way', async () => {
    const { owner } = await createTeam();
    const phone = await openTeamRow(owner, 'Account');

    await press('Delete account');
    await deleteTeamNamed('Acme');
    await answerDialog(phone, 'Delete account');

    await screen.findByText('Send code');
    await expect(owner.get('/me')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });
});
