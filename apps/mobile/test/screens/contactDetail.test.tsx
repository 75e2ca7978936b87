import { act, screen, waitFor } from '@testing-library/react-native';
import { answerDialog, openTab, press } from '../support/gestures';
import { openContact, teamWithContact } from '../support/openContact';
import { expectServerToHold } from '../support/server';

const WORK = { label: 'work', number: '+442079460000' };
const MOBILE = { label: 'mobile', number: '+447700900123' };
const FAX = { label: 'fax', number: '+442079460001' };

const openAsMember = async (fields?) => openContact((await teamWithContact(fields)).member);

const catchUp = (phone) => act(async () => phone.returnToApp());

async function chooseAction(label) {
  await press('More actions');
  await press(label);
}

test('Acceptance 5: a viewer has no edit, delete or note buttons, and Scan is read-only', async () => {
  await openContact((await teamWithContact()).viewer);
  await press('Notes');
  await press('More actions');
  await screen.findByText('Export vCard');

  const writingControls =
    /^(Edit contact|Edit tags|Delete contact|Add a note|Record voice note|Follow up)$/;
  expect(screen.queryAllByLabelText(writingControls)).toHaveLength(0);

  await press('Close');
  await press('Back');
  await openTab('Scan');
  expect(await screen.findByText('Read-only access')).toBeOnTheScreen();
});

test('a contact says who added it', async () => {
  await openContact((await teamWithContact({ source: 'card' })).admin);
  expect(await screen.findByText('Scanned by Mia Member')).toBeOnTheScreen();
});

test('Call dials the only number that is not a fax', async () => {
  const phone = await openAsMember({ phones: [FAX, WORK] });
  await press('Call');
  expect(phone.links.open).toHaveBeenCalledWith('tel:+442079460000');
});

test('Call asks which of several numbers to dial', async () => {
  const phone = await openAsMember({ phones: [WORK, MOBILE] });
  await press('Call');
  await press('+44 7700 900123');
  await waitFor(() => expect(phone.links.open.mock.calls).toEqual([['tel:+447700900123']]));
});

test('a value is copied from its row', async () => {
  const phone = await openAsMember({ emails: ['jorg@acme.example'] });
  await press('Copy jorg@acme.example');
  expect(phone.clipboard.copy).toHaveBeenCalledWith('jorg@acme.example');
});

test('Export vCard hands a card to the share sheet', async () => {
  const phone = await openAsMember();
  await chooseAction('Export vCard');
  const file = {
    name: 'Jörg Müller',
    type: 'vcf',
    text: expect.stringContaining('FN:Jörg Müller'),
  };
  await waitFor(() => expect(phone.sharing.shareFile).toHaveBeenCalledWith(file));
});

test("Save to phone hands the contact to the phone's address book", async () => {
  const phone = await openAsMember({ phones: [WORK] });
  await chooseAction('Save to phone');
  await waitFor(() =>
    expect(phone.addressBook.added).toMatchObject([{ last_name: 'Müller', phones: [WORK] }]),
  );
});

test('the question before deleting a contact names its open tasks', async () => {
  const { member, contact } = await teamWithContact();
  const due_at = '2100-01-01T09:00:00Z';
  await member.create('tasks', {
    title: 'Send the quote',
    contact_id: contact.id,
    assignee_id: contact.owner_id,
    due_at,
  });
  const phone = await openContact(member);

  await chooseAction('Delete contact');

  expect((await answerDialog(phone, 'Cancel')).message).toContain('1 open task:\n• Send the quote');
});

test('a contact deleted offline is deleted for the team on reconnecting', async () => {
  const { member } = await teamWithContact();
  const phone = await openContact(member);
  phone.goOffline();
  await chooseAction('Delete contact');
  await answerDialog(phone, 'Delete');
  await screen.findByText('No contacts yet — scan your first card');

  await act(async () => phone.goOnline());

  await expectServerToHold(member, 'contacts', [{ status: 'deleted' }]);
});

test('an open contact says so when a teammate deletes it', async () => {
  const { admin, member, contact } = await teamWithContact();
  const phone = await openContact(member);

  await admin.delete(`/contacts/${contact.id}`);
  await catchUp(phone);

  expect(await screen.findByText('This contact was deleted')).toBeOnTheScreen();
});

test('an open contact gives way to the one that a teammate merges it into', async () => {
  const { admin, member, contact } = await teamWithContact();
  const survivor = await admin.create('contacts', { first_name: 'George', last_name: 'Miller' });
  const phone = await openContact(member);

  await admin.post(`/contacts/${contact.id}/merge`, { into: survivor.id });
  await catchUp(phone);

  await screen.findByText(/^Merged with a duplicate/);
  expect(screen.getByRole('heading', { name: 'George Miller' })).toBeOnTheScreen();
});
