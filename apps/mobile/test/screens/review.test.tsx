import { act, screen, waitFor } from '@testing-library/react-native';
import { BLANK_PHOTO, failingPhoto } from '../../../api/test/support/cannedPhoto';
import { toDay } from '../../src/lib/dates';
import { openApp } from '../support/app';
import { answerDialog, pickDate, press, type } from '../support/gestures';
import {
  cardOf,
  drawnCard,
  openScanTab,
  photograph,
  savedContacts,
  valueOf,
} from '../support/scanning';
import { expectServerToHold } from '../support/server';
import { createTeam } from '../support/team';

const AMBER = 'Check this';
const SWITCHBOARD = '+442079460000';
const ANN = {
  first_name: 'Ann',
  last_name: 'Lee',
  emails: ['ann.lee@acme.test'],
  phones: [{ label: 'work', number: SWITCHBOARD }],
};

let owner, member;
beforeEach(async () => {
  ({ owner, member } = await createTeam({ roles: ['member'] }));
});

async function review(photo, person = member) {
  const phone = await openScanTab(person);
  await photograph(phone, photo);
  return phone;
}

async function editAnn(fields = {}) {
  await owner.create('contacts', { ...ANN, ...fields });
  const phone = await openApp(member);
  await press(/^Ann Lee/);
  await press('Edit contact');
  return phone;
}

async function enterByHand() {
  await openApp(member);
  await press('Add contact');
  await press(/Enter manually/);
}

const addEventToday = () =>
  owner.create('events', { name: 'Tool Expo', start_date: toDay(new Date()) });

const expectSaved = (fields) => expectServerToHold(owner, 'contacts', [fields]);

describe('Review', () => {
  const doubtfulCompany = { company: { value: 'Acne', confidence: 0.59 } };

  test('shows amber only the value under 0.6', async () => {
    await review(
      cardOf('Ann Lee', { ...doubtfulCompany, job_title: { value: 'Buyer', confidence: 0.6 } }),
    );
    const amber = await screen.findAllByHintText(AMBER);
    expect(amber.map((field) => field.props.value)).toEqual(['Acne']);
  });

  test('drops the amber once the value is corrected', async () => {
    await review(cardOf('Ann Lee', doubtfulCompany));
    await type('Company', 'Acme');
    expect(screen.queryByText(AMBER)).not.toBeOnTheScreen();
  });

  test('names the fields to check above the form', async () => {
    await review(cardOf('Ann Lee', doubtfulCompany));
    expect(await screen.findByText('1 field to check: company')).toBeOnTheScreen();
  });

  test('fills a field from a line of the card, likeliest first', async () => {
    const lines = [
      { text: 'Since 1921', likelihood: {} },
      { text: 'Acme Tools', likelihood: { company: 0.5 } },
    ];
    await review(cardOf('Ann Lee', {}, { lines }));
    await press('Company: choose from the card');
    const [likeliest] = await screen.findAllByLabelText(/^Use /);
    await press(likeliest.props.accessibilityLabel);
    expect(await valueOf('Company')).toBe('Acme Tools');
  });

  test("preselects today's event", async () => {
    const event = await addEventToday();
    await review(cardOf('Ann Lee'));
    await press('Save contact');
    await expectSaved({ event_id: event.id });
  });

  test('offers Retry for a blank photo', async () => {
    await review(BLANK_PHOTO);
    await screen.findByText("Couldn't read this card");
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('keeps the photo of an unreadable card that is entered manually', async () => {
    await review(failingPhoto('no-text'));
    await screen.findByText("Couldn't read this card");
    await press('Enter manually');
    await type('Company', 'Acme');
    await press('Save contact');
    await expectSaved({ company: 'Acme', images: [{ side: 'front' }] });
  });

  test('lets a late reading fill only the fields that nobody typed in', async () => {
    const phone = await openScanTab(member);
    phone.goOffline();
    await photograph(phone, cardOf('Ann Lee'));
    await press('Enter manually');
    await type('First name', 'Annie');
    await act(async () => phone.goOnline());
    await screen.findByDisplayValue('ann.lee@acme.test');
    expect(await valueOf('First name')).toBe('Annie');
  });
});

describe('a duplicate at Review', () => {
  test('Acceptance 3: merging a card with a known email unites the phones and adds no contact', async () => {
    await owner.create('contacts', {
      last_name: 'Reyes',
      emails: ['user@example.com'],
      phones: ANN.phones,
    });
    await review(drawnCard('tomas'));
    expect(await screen.findByText('Already in your contacts')).toBeOnTheScreen();

    await press('Merge into existing');
    await screen.findByText('+1 415 555 0134');
    await waitFor(async () => {
      const active = (await owner.list('contacts')).filter(({ status }) => status === 'active');
      expect(active).toMatchObject([
        { phones: [{ number: SWITCHBOARD }, { number: '+14155550134' }] },
      ]);
    });
  });

  test('cannot be saved as new by a member', async () => {
    await owner.create('contacts', ANN);
    await review(cardOf('Ann Lee'));
    await screen.findByText('Merge into existing');
    expect(screen.queryByText('Save as new')).not.toBeOnTheScreen();
  });

  test('can be saved as new by an owner', async () => {
    const ann = await owner.create('contacts', ANN);
    await review(cardOf('Ann Lee'), owner);
    await press('Save as new');
    const added = (await savedContacts(owner, 2)).find(({ id }) => id !== ann.id);
    expect(added.distinct_from).toEqual([ann.id]);
  });

  test('is a colleague, whom a member may save, when only the switchboard is shared', async () => {
    await owner.create('contacts', ANN);
    await review(cardOf('Bo Berg', { phones: [SWITCHBOARD] }));
    await screen.findByText('Same number as Ann Lee');
    await press('Save contact');
    expect(await savedContacts(owner, 2)).toContainEqual(
      expect.objectContaining({ first_name: 'Bo' }),
    );
  });
});

describe('the contact form', () => {
  test("stores a typed phone number in the phone's own country", async () => {
    await editAnn();
    await press('Add phone');
    await type('Phone 2', '07400 123456');
    await press('Save changes');
    await expectSaved({ phones: [{ number: SWITCHBOARD }, { number: '+447400123456' }] });
  });

  test('gives no country to a number that was kept as printed and left alone', async () => {
    await editAnn({ phones: [{ number: '020 7946 0000' }] });
    await type('Company', 'Acme');
    await press('Save changes');
    await expectSaved({ company: 'Acme', phones: [{ number: '020 7946 0000' }] });
  });

  test('gives a website its scheme', async () => {
    await editAnn();
    await press('Add website');
    await type('Website', 'acme.test');
    await press('Save changes');
    await expectSaved({ websites: ['https://acme.test'] });
  });

  test('removes an email', async () => {
    await editAnn();
    await press('Remove email');
    await press('Save changes');
    await expectSaved({ emails: [] });
  });

  test('says beside a mistyped email what is wrong', async () => {
    await editAnn();
    await type('Email', 'ann@acme');
    await press('Save changes');
    expect(await screen.findByHintText(/Enter an email address/)).toHaveDisplayValue('ann@acme');
  });

  test('needs one of name, company, email or phone', async () => {
    await enterByHand();
    await press('Save contact');
    expect(await screen.findByText('Add a name, company, email or phone.')).toBeOnTheScreen();
  });

  test("files a contact entered by hand under today's event", async () => {
    const event = await addEventToday();
    await enterByHand();
    await type('Company', 'Acme');
    await press('Save contact');
    await expectSaved({ event_id: event.id });
  });

  test('gives up its Save button when the person becomes a viewer', async () => {
    await editAnn();
    await owner.patch(`/members/${member.id}`, { version: 1, role: 'viewer' });
    await screen.findByText('Read-only access');
    expect(screen.queryByText('Save changes')).not.toBeOnTheScreen();
  });

  test('takes a custom number as people type it', async () => {
    await owner.create('fields', { label: 'Budget', type: 'number' });
    await editAnn();
    await type('Budget', '1.200,50');
    await press('Save changes');
    await expectSaved({ custom_values: [{ value: '1200.50' }] });
  });

  test('refuses a custom number that can be read two ways', async () => {
    await owner.create('fields', { label: 'Budget', type: 'number' });
    await editAnn();
    await type('Budget', '1,200');
    await press('Save changes');
    expect(await screen.findByText(/can be read two ways/)).toBeOnTheScreen();
  });

  test('takes a custom date from the calendar', async () => {
    await owner.create('fields', { label: 'Renewal', type: 'date' });
    const phone = await editAnn();
    await pickDate(phone, /^Renewal/, new Date(2030, 2, 9));
    await press('Save changes');
    await expectSaved({ custom_values: [{ value: '2030-03-09' }] });
  });

  test('takes a custom choice from its list', async () => {
    await owner.create('fields', { label: 'Interest', type: 'choice', choices: ['Hot', 'Cold'] });
    await editAnn();
    await press(/^Interest/);
    await press('Hot');
    await press('Save changes');
    await expectSaved({ custom_values: [{ value: 'Hot' }] });
  });

  test('asks before dropping typed work', async () => {
    const phone = await editAnn();
    await type('Company', 'Acme');
    await press('Back');
    await answerDialog(phone, 'Keep editing');
    expect(await valueOf('Company')).toBe('Acme');
  });
});
