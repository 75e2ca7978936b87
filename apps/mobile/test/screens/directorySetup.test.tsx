import { screen, waitFor } from '@testing-library/react-native';
import { openApp } from '../support/app';
import { answerDialog, openTab, pickDate, press, type } from '../support/gestures';
import { expectServerToHold } from '../support/server';
import { createTeam } from '../support/team';

let admin, member;

beforeEach(async () => {
  ({ admin, member } = await createTeam());
});

async function openFromTeamTab(row, person = admin, phone?) {
  const opened = await openApp(person, phone);
  await openTab('Team');
  await press(new RegExp(`^${row}`));
  return opened;
}

describe('tags', () => {
  test('are made with a category and a colour', async () => {
    await openFromTeamTab('Tags');

    await press('Add tag');
    await type('Name', 'North');
    await press('Category');
    await press('Territory');
    await press('Purple');
    await press('Save tag');

    await expectServerToHold(admin, 'tags', [
      { name: 'North', category: 'territory', colour: '#8B5CF6' },
    ]);
  });

  test('cannot be renamed to a name that is taken', async () => {
    await admin.create('tags', { name: 'Hot lead' });
    await admin.create('tags', { name: 'Press' });
    await openFromTeamTab('Tags');

    await press(/^Press/);
    await type('Name', 'hot  LEAD');
    await press('Save tag');

    expect(await screen.findByText('There is already a tag with this name.')).toBeOnTheScreen();
  });

  test('are deleted after saying how many contacts have them', async () => {
    const tag = await admin.create('tags', { name: 'Press' });
    await admin.create('contacts', { first_name: 'Ann', tag_ids: [tag.id] });
    const phone = await openFromTeamTab('Tags');

    await press(/^Press/);
    await press('Delete tag');
    const { message } = await answerDialog(phone, 'Delete');

    expect(message).toMatch('It will be taken off 1 contact.');
    await expectServerToHold(admin, 'tags', [{ status: 'deleted' }]);
  });

  test('stay ticked when a teammate turns out to have made the same one', async () => {
    await member.create('contacts', { first_name: 'Ann' });
    const phone = await openApp(member);
    await press(/Ann/);
    await press('Edit contact');
    await phone.goOffline();
    await admin.create('tags', { name: 'Hot lead' });
    await press('Tags');
    await type('Find or create a tag', 'hotlead');
    await press('Create “hotlead”');

    await phone.goOnline();

    expect(
      await screen.findByRole('checkbox', { name: 'Hot lead', checked: true }),
    ).toBeOnTheScreen();
  });
});

describe('events', () => {
  const addExpo = () => admin.create('events', { name: 'Expo', start_date: '2020-03-09' });

  test('are made with their dates and location', async () => {
    const phone = await openFromTeamTab('Events');

    await press('Add event');
    await type('Name', 'Expo');
    await type('Location', 'Lyon');
    await pickDate(phone, 'First day', new Date(2040, 2, 9));
    await pickDate(phone, 'Last day', new Date(2040, 2, 11));
    await press('Save event');

    await expectServerToHold(admin, 'events', [
      { name: 'Expo', location: 'Lyon', start_date: '2040-03-09', end_date: '2040-03-11' },
    ]);
  });

  test('cannot be added or edited by a member', async () => {
    await addExpo();

    await openFromTeamTab('Events', member);

    expect(await screen.findByText('Only owners and admins can change events.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Add event|Edit Expo)$/)).not.toBeOnTheScreen();
  });

  test('stay current on a phone after a restart', async () => {
    await addExpo();
    const phone = await openFromTeamTab('Events', member);
    await press('Current event');
    await press('Expo');
    await screen.findByRole('button', { name: 'Current event', value: { text: 'Expo' } });

    await openFromTeamTab('Events', member, phone);

    expect(await screen.findByLabelText('Current event')).toHaveAccessibilityValue({
      text: 'Expo',
    });
  });
});

describe('a custom field of choices', () => {
  test('takes them a line each, however untidily they are pasted', async () => {
    await openFromTeamTab('Custom fields');

    await press('Add custom field');
    await type('Label', 'Size');
    await press('Type');
    await press('Choice');
    await type('Choices', ' Small\r\n\r\nLarge \r\nSmall\r\n');
    await press('Save custom field');

    await expectServerToHold(admin, 'fields', [{ label: 'Size', choices: ['Small', 'Large'] }]);
  });

  test('needs at least one', async () => {
    await admin.create('fields', { label: 'Size', type: 'choice', choices: ['Small'] });
    await openFromTeamTab('Custom fields');

    await press(/^Size/);
    await type('Choices', ' ');
    await press('Save custom field');

    expect(await screen.findByText('Add at least one choice.')).toBeOnTheScreen();
  });
});

describe('likely duplicates', () => {
  async function compareTwo() {
    const lee = { last_name: 'Lee', phones: [{ label: 'work', number: '+442079460000' }] };
    await member.create('contacts', { ...lee, first_name: 'A.', company: 'Acme' });
    await member.create('contacts', { ...lee, first_name: 'Ann' });
    const phone = await openFromTeamTab('Likely duplicates');
    await press(/Same phone number/);
    return phone;
  }

  test('are merged into the one that the admin keeps', async () => {
    const phone = await compareTwo();

    await press('Keep Ann Lee');
    await press('Merge contacts');
    await answerDialog(phone, 'Merge');

    await waitFor(async () => {
      const active = (await admin.list('contacts')).filter(({ status }) => status === 'active');
      expect(active).toMatchObject([{ first_name: 'Ann', company: 'Acme' }]);
    });
  });

  test('leave the list when they are not the same person', async () => {
    await compareTwo();

    await press('Not the same person');

    expect(await screen.findByText('No likely duplicates')).toBeOnTheScreen();
  });
});

test('restores a deleted contact', async () => {
  const { id } = await member.create('contacts', { first_name: 'Ann', last_name: 'Lee' });
  await member.delete(`/contacts/${id}`);
  await openFromTeamTab('Deleted contacts');

  await press('Restore Ann Lee');

  await expectServerToHold(admin, 'contacts', [{ id, status: 'active' }]);
});
