import { fullName } from '@cardhaul/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BLANK_PHOTO, failingPhoto } from '../../../api/test/support/cannedPhoto';
import { openApp, phoneOf } from '../support/app';
import { answerDialog, openTab, press, waitUntilGone } from '../support/gestures';
import {
  cardOf,
  drawnCard,
  holdUpCode,
  openScanTab,
  photograph,
  savedContacts,
  valueOf,
  writeNote,
} from '../support/scanning';
import { expectServerToHold } from '../support/server';
import { createTeam } from '../support/team';

let owner, member;
beforeEach(async () => {
  ({ owner, member } = await createTeam({ roles: ['member'] }));
});

function openWithCameraDenied() {
  const phone = phoneOf(member);
  phone.camera.allowed = false;
  return openScanTab(member, phone);
}

async function startBatch() {
  const phone = await openScanTab(member);
  await press('Batch');
  return phone;
}

async function openPileOf(photos) {
  const phone = await openScanTab(member);
  phone.photos.chosen = photos;
  await press('Import from gallery');
  await screen.findByText(`${photos.length} of ${photos.length} cards processed`);
  return phone;
}

/** Keeps the phone's writes from finishing, until the returned function is called. */
function holdWrites({ storage }) {
  const { setItem } = storage;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  storage.setItem = (key, value) => released.then(() => setItem(key, value));
  return () => act(async () => release());
}

const doubtfulCardOf = (name) => cardOf(name, { company: { value: 'Acne', confidence: 0.4 } });

describe('the camera', () => {
  test('Acceptance 2: a scanned card is prefilled at Review, and once saved reaches a teammate', async () => {
    await photograph(await openScanTab(member), drawnCard('ingrid'));

    expect(await valueOf('First name')).toBe('Ingrid');
    expect(await valueOf('Last name')).toBe('Halvorsen');
    expect(await valueOf('Company')).toBe('Fernhill Packaging Ltd');
    expect(await valueOf('Email')).toBe('ingrid.halvorsen@example.com');

    await press('Save contact');
    await savedContacts(owner, 1);
    await openApp(owner);
    expect(await screen.findByText('Ingrid Halvorsen')).toBeOnTheScreen();
  });

  test('Acceptance 11: when denied, Scan explains, offers Settings and still imports from the gallery', async () => {
    const phone = await openWithCameraDenied();
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();

    await press('Open Settings');
    expect(phone.links.openSettings).toHaveBeenCalled();

    phone.photos.chosen = [drawnCard('tomas')];
    await press('Import from gallery');
    expect(await valueOf('Last name')).toBe('Reyes');
  });

  test('comes up on returning from Settings with permission', async () => {
    const phone = await openWithCameraDenied();
    await screen.findByText('Camera access is off');
    phone.camera.allowed = true;
    await act(async () => phone.returnToApp());
    expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
  });

  test('follows the flash button', async () => {
    const phone = await openScanTab(member);
    await press('Turn flash on');
    expect(phone.camera.viewfinder.flash).toBe(true);
  });

  test('follows the flip button', async () => {
    const phone = await openScanTab(member);
    await press('Flip camera');
    expect(phone.camera.viewfinder.facing).toBe('front');
  });

  test('is let go while another tab is open', async () => {
    const phone = await startBatch();
    await openTab('Contacts');
    expect(phone.camera.viewfinder).toBeNull();
  });

  test('keeps a photo that was still being taken when the pile was opened', async () => {
    const phone = await startBatch();
    const finishPhoto = phone.camera.slowDown();
    phone.camera.scene = cardOf('Ann Lee');
    await press('Take photo');
    await press(/^Open the pile/);
    await act(finishPhoto);
    expect(await screen.findByText('Ann Lee')).toBeOnTheScreen();
  });

  test("stops waiting for a card's back once the tab is left", async () => {
    const phone = await openScanTab(member);
    await press('Both sides');
    await photograph(phone, cardOf('Ann Lee'));
    await screen.findByText('Now turn the card over');
    await openTab('Contacts');
    await openTab('Scan');
    expect(screen.queryByText('Now turn the card over')).not.toBeOnTheScreen();
  });

  test('gives one contact both sides of a card', async () => {
    const phone = await openScanTab(member);
    await press('Both sides');
    await photograph(phone, cardOf('Ann Lee'));
    await screen.findByText('Now turn the card over');
    await photograph(phone, BLANK_PHOTO);
    await press('Save contact');
    const [contact] = await savedContacts(owner, 1);
    expect(contact.images.map(({ side }) => side)).toEqual(['front', 'back']);
  });

  test('lets a badge with a contact code be saved with no network', async () => {
    const phone = await openScanTab(member);
    phone.goOffline();
    await holdUpCode(phone, 'MECARD:N:Lee,Ann;EMAIL:ann@acme.test;;');
    await photograph(phone, BLANK_PHOTO);
    await press('Save contact');
    expect(await screen.findByText('ann@acme.test')).toBeOnTheScreen();
  });

  test("keeps a badge's opaque code as a note", async () => {
    const phone = await openScanTab(member);
    await holdUpCode(phone, 'EXPO-48213');
    await photograph(phone, cardOf('Ann Lee'));
    await press('Save contact');
    await expectServerToHold(owner, 'notes', [{ text: 'Badge code: EXPO-48213' }]);
  });
});

describe('the gallery', () => {
  test('refuses a photo over 10 MB, and names the limit', async () => {
    const phone = await openScanTab(member);
    phone.photos.chosen = [Buffer.alloc(10 * 1024 * 1024 + 1)];
    await press('Import from gallery');
    expect((await answerDialog(phone, 'OK')).message).toContain('up to 10 MB');
  });
});

describe('a batch', () => {
  test('Acceptance 4: two cards scanned offline wait, and reach Review after reconnecting', async () => {
    const phone = await startBatch();
    phone.goOffline();
    await photograph(phone, drawnCard('ingrid'));
    await photograph(phone, drawnCard('tomas'));
    await press(/^Open the pile/);
    await waitFor(() => expect(screen.getAllByText('Waiting for a connection')).toHaveLength(2));

    await act(async () => phone.goOnline());
    await screen.findByText('2 of 2 cards processed');
    await press(/Ingrid Halvorsen/);
    expect(await valueOf('First name')).toBe('Ingrid');
    await press('Save and next');
    expect(await screen.findByDisplayValue('Tomas')).toBeOnTheScreen();
  });

  test('captured offline keeps each note with its person through a restart and a merge', async () => {
    const phone = await startBatch();
    phone.goOffline();
    const conversations = {
      'Wants a demo': 'Ann Lee',
      'Call in May': 'Bo Berg',
      'Came back': 'Ann Lee',
    };
    for (const [note, name] of Object.entries(conversations)) {
      await photograph(phone, cardOf(name));
      await press('Add a note to the last card');
      await writeNote(note);
    }

    await openScanTab(member, phone);
    await act(async () => phone.goOnline());
    await press(/^Open the pile/);
    await screen.findByText('Scanned twice');
    await press('Save all that look right (2)');
    await press('Review 1 card');
    await press('Merge into existing');

    await waitFor(async () => expect(await owner.list('notes')).toHaveLength(3));
    const contacts = await savedContacts(owner, 2);
    const nameOf = (id) => fullName(contacts.find((contact) => contact.id === id));
    const notes = await owner.list('notes');
    expect(Object.fromEntries(notes.map((note) => [note.text, nameOf(note.contact_id)]))).toEqual(
      conversations,
    );
  });

  test('of twenty clear cards is saved in 23 taps', async () => {
    const phone = await openScanTab(member);
    await press('Batch');
    for (let card = 1; card <= 20; card += 1) await photograph(phone, cardOf(`Ann Lee${card}`));
    await press(/^Open the pile/);
    await press('Save all that look right (20)');
    expect(await savedContacts(owner, 20)).toHaveLength(20);
  });

  test('takes its tags on the cards before and after they were chosen', async () => {
    const tag = await owner.create('tags', { name: 'Hall 4' });
    const phone = await startBatch();
    await photograph(phone, cardOf('Ann Lee'));
    await press('Batch tags');
    await press(/Hall 4/);
    await press('Done');
    await photograph(phone, cardOf('Bo Berg'));
    await press(/^Open the pile/);
    await press('Save all that look right (2)');
    expect(await savedContacts(owner, 2)).toMatchObject([
      { tag_ids: [tag.id] },
      { tag_ids: [tag.id] },
    ]);
  });

  test('takes a tag that is ticked while the one before is still being stored', async () => {
    const hall = await owner.create('tags', { name: 'Hall 4' });
    const buyer = await owner.create('tags', { name: 'Buyer' });
    const phone = await startBatch();
    await photograph(phone, cardOf('Ann Lee'));
    await press('Batch tags');
    const finishWrites = holdWrites(phone);
    await press(/Hall 4/);
    await press(/Buyer/);
    await finishWrites();
    await press('Done');
    await press(/^Open the pile/);
    await press('Save all that look right (1)');
    expect(await savedContacts(owner, 1)).toMatchObject([{ tag_ids: [hall.id, buyer.id] }]);
  });
});

describe('the pile', () => {
  test('keeps back a card with an amber field when the rest are saved', async () => {
    await openPileOf([cardOf('Ann Lee'), doubtfulCardOf('Bo Berg')]);
    await press('Save all that look right (1)');
    await waitUntilGone('Ann Lee');
    expect(screen.getByText('1 field to check')).toBeOnTheScreen();
  });

  test('lists a card that could not be read as failed', async () => {
    await openPileOf([cardOf('Ann Lee'), failingPhoto('no-text')]);
    expect(screen.getByText('Failed · 1')).toBeOnTheScreen();
  });

  test('moves on to the next card when one is discarded', async () => {
    const phone = await openPileOf([doubtfulCardOf('Ann Lee'), doubtfulCardOf('Bo Berg')]);
    await press('Review 2 cards');
    await press('Discard scan');
    await answerDialog(phone, 'Discard');
    await press('Save contact');
    expect(await savedContacts(owner, 1)).toMatchObject([{ first_name: 'Bo' }]);
  });
});
