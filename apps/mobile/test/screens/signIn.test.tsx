import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { launchApp, openApp, phoneOf } from '../support/app';
import { answerDialog, press, type } from '../support/gestures';
import { createPhone } from '../support/phone';
import { createTeam, createUser, signInCodeFor } from '../support/team';

const EMPTY_DIRECTORY = /No contacts yet/;

async function askForCode() {
  const email = `${randomUUID()}@example.com`;
  await type('Work email', email);
  await press('Send code');
  await screen.findByText('Check your email');
  return signInCodeFor(email);
}

const signInAsNewUser = async () => type('Code', await askForCode());

const otherThan = (code) => code.replace(/^./, (digit) => (Number(digit) + 1) % 10);

describe('signing in', () => {
  test('Acceptance 1: a new email signs in, creates the team "Acme" and sees no contacts yet', async () => {
    await launchApp();
    await signInAsNewUser();

    await type('Your name', 'Ann Lee');
    await type('Team name', 'Acme');
    await press('Create team');

    expect(await screen.findByText(EMPTY_DIRECTORY)).toBeOnTheScreen();
  });

  test('an email without a domain is explained beside its field', async () => {
    await launchApp();

    await type('Work email', 'ann@');
    await press('Send code');

    expect(await screen.findByText(/like name@company.com/)).toBeOnTheScreen();
  });

  test('asking for a code with no connection says that it needs one', async () => {
    const phone = await launchApp();
    phone.goOffline();

    await type('Work email', 'ann@example.com');
    await press('Send code');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('a code pasted with spaces signs in without another tap', async () => {
    await launchApp();
    const code = await askForCode();

    await type('Code', ` ${code.slice(0, 4)} ${code.slice(4)} `);

    expect(await screen.findByText('Create or join a team')).toBeOnTheScreen();
  });

  test('after five wrong codes the person is told how long to wait', async () => {
    await launchApp();
    await type('Code', otherThan(await askForCode()));

    for (let tries = 1; tries <= 5; tries++) await press('Sign in');

    expect(await screen.findByText(/15 minutes/)).toBeOnTheScreen();
  });
});

describe('joining a team', () => {
  test("an invite code in lower case opens that team's directory", async () => {
    const team = await createTeam({ roles: [] });
    await team.owner.create('contacts', { first_name: 'Jörg', last_name: 'Müller' });
    await launchApp(phoneOf(await createUser()));

    await press('Join');
    await type('Invite code', team.invite_code.toLowerCase());
    await press('Join team');

    expect(await screen.findByText('Jörg Müller')).toBeOnTheScreen();
  });

  test('an invitation link opened before signing in only fills in its code', async () => {
    const team = await createTeam({ roles: [] });
    const phone = createPhone();
    phone.links.initial.mockResolvedValue(`cardhaul://join/${team.invite_code}`);
    await launchApp(phone);

    await signInAsNewUser();

    expect(await screen.findByText('Join this team?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(team.invite_code);
    expect(await team.owner.list('members')).toHaveLength(1);
  });

  test('teammates see the name that was given on joining', async () => {
    const team = await createTeam({ roles: [] });
    const phone = await launchApp(phoneOf(await createUser()));
    await screen.findByText('Create or join a team');
    phone.receiveLink(`cardhaul://join/${team.invite_code}`);
    await screen.findByText('Join this team?');

    await type('Your name', 'Ann Lee');
    await press('Join team');

    await screen.findByText(EMPTY_DIRECTORY);
    expect(await team.owner.list('members')).toContainEqual(
      expect.objectContaining({ display_name: 'Ann Lee' }),
    );
  });

  test('someone who has a team is told why an invitation link does nothing', async () => {
    const { owner } = await createTeam({ roles: [] });
    const phone = await openApp(owner);

    phone.receiveLink('cardhaul://join/ABCD2345');

    expect(await answerDialog(phone, 'OK')).toMatchObject({ title: "You're already in a team" });
  });

  test('a team that was joined on another phone opens at the next start', async () => {
    const user = await createUser();
    const phone = await launchApp(phoneOf(user));
    await screen.findByText('Create or join a team');

    await user.post('/teams', { name: 'Acme' });
    await launchApp(phone);

    expect(await screen.findByText(EMPTY_DIRECTORY)).toBeOnTheScreen();
  });

  test('a removed member can go on to create a team of their own', async () => {
    const { owner, member } = await createTeam({ roles: ['member'] });
    await owner.delete(`/members/${member.id}`);
    await launchApp(phoneOf(member));

    await press('Create or join a team');
    await type('Team name', 'Fresh start');
    await press('Create team');

    expect(await screen.findByText(EMPTY_DIRECTORY)).toBeOnTheScreen();
  });
});
