import { screen, waitFor } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { openApp } from '../support/app';
import { press, pullToRefresh, type } from '../support/gestures';
import { createTeam } from '../support/team';

const NAMES = /^(Ann Lee|Jörg Müller|Zoe Park)$/;

/** Zoe is the newest of the three. */
async function teamWithContacts() {
  const team = await createTeam();
  const add = (first_name, last_name, company) =>
    team.member.create('contacts', { first_name, last_name, company });
  const ann = await add('Ann', 'Lee', 'Globex');
  const jorg = await add('Jörg', 'Müller', 'Acme');
  const zoe = await add('Zoe', 'Park', 'Acme');
  return { ...team, ann, jorg, zoe };
}

// The list reuses its rows, so their order in the tree is not their order on the screen.
const placeOf = (element) => element.props.index ?? placeOf(element.parent);

function listedNames() {
  const names = screen.queryAllByText(NAMES).sort((a, b) => placeOf(a) - placeOf(b));
  return names.map((name) => name.props.children);
}

const expectListed = (names) => waitFor(() => expect(listedNames()).toEqual(names));

/** Waits until the server holds exactly these people for whom `isWanted` is true. */
const expectOnServer = (person, isWanted, firstNames) =>
  waitFor(async () => {
    const contacts = (await person.list('contacts')).filter(isWanted);
    expect(contacts.map((contact) => contact.first_name).sort()).toEqual(firstNames);
  });

async function search(query, names) {
  await type('Search contacts', query);
  await expectListed(names);
}

test('Acceptance 6: a member adds a tag, and filtering by it shows only tagged contacts', async () => {
  await openApp((await teamWithContacts()).member);
  await press(/Jörg Müller/);
  await press('Edit tags');
  await type('Find or create a tag', 'Territory North');
  await press('Create “Territory North”');
  await press('Done');
  await press('Back');

  await press('Filter by tag');
  await press('Territory North');

  await expectListed(['Jörg Müller']);
});

test('filtering by owner shows only what that teammate added', async () => {
  const { admin } = await teamWithContacts();
  await admin.create('contacts', { company: 'Initech' });
  await openApp(admin);

  await press('Filter by owner');
  await press('Adam Admin');

  await expectListed([]);
  expect(screen.getByText('Initech')).toBeOnTheScreen();
});

test('a filter lets go when a teammate deletes its event', async () => {
  const { admin, member } = await teamWithContacts();
  const event = await admin.create('events', { name: 'PackTech', start_date: '2027-03-09' });
  await openApp(member);
  await press('Filter by event');
  await press('PackTech');
  await screen.findByText('No contacts match');

  await admin.delete(`/events/${event.id}`);
  await pullToRefresh();

  await expectListed(['Zoe Park', 'Jörg Müller', 'Ann Lee']);
});

test('the list can be sorted by name', async () => {
  await openApp((await teamWithContacts()).member);
  await press('Sort by name');
  await expectListed(['Ann Lee', 'Jörg Müller', 'Zoe Park']);
});

test('a search quotes the note that it found a contact by', async () => {
  const { member, ann } = await teamWithContacts();
  await member.create('notes', { contact_id: ann.id, kind: 'text', text: 'Wants 40 pumps' });
  await openApp(member);
  await search('PUMPS', ['Ann Lee']);

  expect(screen.getByText('Wants 40 pumps')).toBeOnTheScreen();
});

test('tagging selected contacts keeps the tags that they had', async () => {
  const { member, ann } = await teamWithContacts();
  const reseller = await member.create('tags', { name: 'Reseller' });
  const hot = await member.create('tags', { name: 'Hot lead' });
  await member.patch(`/contacts/${ann.id}`, { version: ann.version, tag_ids: [reseller.id] });
  await openApp(member);

  await press('Select contacts');
  await press(/Ann Lee/);
  await press(/Zoe Park/);
  await press('Add tags');
  await press('Hot lead');
  await press('Tag 2 contacts');

  await expectOnServer(member, ({ tag_ids }) => tag_ids.includes(hot.id), ['Ann', 'Zoe']);
  await expectOnServer(member, ({ tag_ids }) => tag_ids.includes(reseller.id), ['Ann']);
});

test('"Select all" sets the event of only the contacts that the search left', async () => {
  const { admin } = await teamWithContacts();
  const event = await admin.create('events', { name: 'PackTech', start_date: '2027-03-09' });
  await openApp(admin);
  await search('acme', ['Zoe Park', 'Jörg Müller']);

  await press('Select contacts');
  await press('Select all');
  await press('Set event');
  await press('PackTech');

  await expectOnServer(admin, ({ event_id }) => event_id === event.id, ['Jörg', 'Zoe']);
});

test('an admin exports the contacts that the list shows', async () => {
  const { sharing } = await openApp((await teamWithContacts()).admin);
  await search('acme muller', ['Jörg Müller']);

  await press('Export contacts');
  await press('CSV for HubSpot');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  const [{ text }] = sharing.shareFile.mock.lastCall;
  expect(parse(text, { header: true }).data).toMatchObject([{ 'Last Name': 'Müller' }]);
});

test('a member is not offered the export', async () => {
  await openApp((await teamWithContacts()).member);
  await screen.findByText('Ann Lee');
  expect(screen.queryByLabelText('Export contacts')).not.toBeOnTheScreen();
});

test('a viewer can neither add nor select contacts', async () => {
  await openApp((await teamWithContacts()).viewer);
  await screen.findByText('Ann Lee');
  expect(screen.queryByLabelText(/^(Add contact|Select contacts)$/)).not.toBeOnTheScreen();
});

test('each selected contact is given a follow-up task', async () => {
  const { member, ann, zoe } = await teamWithContacts();
  await openApp(member);

  await press('Select contacts');
  await press(/Ann Lee/);
  await press(/Zoe Park/);
  await press('Follow up');
  await type('Title', 'Send the brochure');
  await press('Save 2 tasks');

  const contactsWithTasks = async () =>
    new Set((await member.list('tasks')).map((task) => task.contact_id));
  await waitFor(async () => expect(await contactsWithTasks()).toEqual(new Set([ann.id, zoe.id])));
});
