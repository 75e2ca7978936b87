import { screen } from '@testing-library/react-native';
import { BLANK_PHOTO } from '../../../api/test/support/cannedPhoto';
import { openApp } from '../support/app';
import { answerDialog, openTab, press, toggle, type } from '../support/gestures';
import { createTeam } from '../support/team';
import { photographCode, scanAsVisitor } from '../support/visitor';

const SAVE = /^Save (card|booth)$/;
const MEGABYTE = 1024 * 1024;

const pdfOfSize = (bytes) => Buffer.from('%PDF-1.4\n'.padEnd(bytes));

async function editElsewhere(person, path, changes) {
  const { version } = await person.get(path);
  return person.patch(path, { version, ...changes });
}

async function openMyCard(person, phone?) {
  const openedPhone = await openApp(person, phone);
  await openTab('Share');
  return openedPhone;
}

async function openBooth(person) {
  const phone = await openMyCard(person);
  await press('Booth');
  await screen.findByText('Booth page');
  return phone;
}

async function openBoothEditor(person) {
  const phone = await openBooth(person);
  await press('Edit');
  return phone;
}

async function addBrochure(phone, name, bytes) {
  phone.documents.offer(name, bytes);
  await press('Add a brochure');
}

async function save() {
  await press(SAVE);
  await screen.findByText('What visitors see');
}

describe('my card', () => {
  test('Acceptance 9: its QR code opens the card and its vCard, until it is unpublished', async () => {
    const { member } = await createTeam();
    await openMyCard(member);
    await press('Publish');
    const code = await photographCode();

    const visit = await scanAsVisitor(code, { download: 'Save contact' });
    expect(visit.text).toContain('Mia Member');
    expect(visit.file).toMatchObject({
      name: 'Mia Member.vcf',
      start: expect.stringContaining('FN:Mia Member'),
    });

    await toggle('Published');
    await screen.findByText('Not published');
    expect((await scanAsVisitor(code)).text).toContain('This page is no longer available');
  });

  test('the offline code holds the vCard itself', async () => {
    const { member } = await createTeam();
    await editElsewhere(member, '/card', { name: 'Jörg Müller' });
    await openMyCard(member);
    await toggle('Offline code');
    const { code } = await scanAsVisitor(await photographCode());
    expect(code).toMatch(/^BEGIN:VCARD\r\nVERSION:3.0\r\nN:Müller;Jörg/);
  });

  test('its QR code opens after a restart with no signal', async () => {
    const { member } = await createTeam();
    await editElsewhere(member, '/card', { published: true });
    const phone = await openMyCard(member);
    const code = await photographCode();
    phone.goOffline();
    await openMyCard(member, phone);
    expect(await photographCode()).toBe(code);
  });

  test('its link can be copied', async () => {
    const { member } = await createTeam();
    const { link } = await editElsewhere(member, '/card', { published: true });
    const phone = await openMyCard(member);
    await press('Copy link');
    expect(phone.clipboard.copy).toHaveBeenCalledWith(link);
  });

  test('publishing with no signal says that it needs a connection', async () => {
    const { member } = await createTeam();
    const phone = await openMyCard(member);
    await screen.findByText('Not published');
    phone.goOffline();
    await press('Publish');
    expect((await answerDialog(phone, 'OK')).message).toMatch(/needs a connection/);
  });

  test("a phone number without a prefix is saved as one from the phone's country", async () => {
    const { member } = await createTeam();
    await openMyCard(member);
    await press('Edit');
    await type('Phone', '020 7946 0018');
    await save();
    expect((await member.get('/card')).phone).toBe('+442079460018');
  });

  test('a picked photo is saved with it', async () => {
    const { member } = await createTeam();
    const phone = await openMyCard(member);
    await press('Edit');
    phone.photos.chosen = [BLANK_PHOTO];
    await press('Add photo');
    await screen.findByText('Change photo');
    await save();
    expect((await member.get('/card')).photo_url).toMatch(/^\/media\//);
  });

  test('a link name that is taken is refused beside its field', async () => {
    const { owner, member } = await createTeam();
    await openMyCard(member);
    await press('Edit');
    await type('Link name', (await owner.get('/card')).slug);
    await press(SAVE);
    expect(await screen.findByText('That link name is taken. Try another.')).toBeOnTheScreen();
  });
});

describe('the booth', () => {
  test('Acceptance 10: a published product and 5 MB brochure reach a visitor', async () => {
    const { owner } = await createTeam();
    const phone = await openBoothEditor(owner);
    await press('Add a product');
    await type('Title', 'Travel anvil');
    await addBrochure(phone, 'Price_list.pdf', pdfOfSize(5 * MEGABYTE));
    await toggle('Published');
    await save();

    const visit = await scanAsVisitor(await photographCode(), { download: 'Price list' });
    expect(visit.text).toMatch(/Products\s+Travel anvil/);
    expect(visit.file).toMatchObject({ name: 'Price list.pdf', size: 5 * MEGABYTE });
  });

  test('a member can share it but not change it', async () => {
    const { owner, member } = await createTeam();
    await editElsewhere(owner, '/booth', { published: true });
    await openBooth(member);
    expect(screen.getByText('Share link')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Edit|Published)$/)).not.toBeOnTheScreen();
  });

  test('an item moves past others of its own kind', async () => {
    const { owner } = await createTeam();
    const sections = [
      { type: 'product', title: 'Anvil' },
      { type: 'service', title: 'Repair' },
      { type: 'product', title: 'Rocket' },
    ];
    await editElsewhere(owner, '/booth', { sections });
    await openBoothEditor(owner);
    await press('Rocket');
    await press('Move up');
    await save();
    const titles = (await owner.get('/booth')).sections.map(({ title }) => title);
    expect(titles).toEqual(['Rocket', 'Repair', 'Anvil']);
  });

  test('saving waits for an upload that is under way', async () => {
    const { owner } = await createTeam();
    const phone = await openBoothEditor(owner);
    const release = phone.documents.holdUploads();
    await addBrochure(phone, 'Prices.pdf', pdfOfSize(1000));
    await screen.findByText('Uploading… 50%');
    await press(SAVE);
    release();
    expect(await screen.findByText('PDF · 1 KB')).toBeOnTheScreen();
  });

  test('a failed upload keeps the edits, and is sent again', async () => {
    const { owner } = await createTeam();
    const phone = await openBoothEditor(owner);
    phone.goOffline();
    await type('Description', 'Anvils since 1949.');
    await addBrochure(phone, 'Prices.pdf', pdfOfSize(1000));
    await press(SAVE);
    await answerDialog(phone, 'OK');
    phone.goOnline();
    await save();
    expect(await owner.get('/booth')).toMatchObject({
      description: 'Anvils since 1949.',
      brochures: [{ title: 'Prices' }],
    });
  });

  test('a PDF over 20 MB is refused by name, before it is sent', async () => {
    const { owner } = await createTeam();
    const phone = await openBoothEditor(owner);
    await addBrochure(phone, 'Catalogue.pdf', pdfOfSize(21 * MEGABYTE));
    expect((await answerDialog(phone, 'OK')).message).toMatch(/^Catalogue.pdf is over 20 MB/);
  });

  test('a refused file stops blocking the save once it is removed', async () => {
    const { owner } = await createTeam();
    const phone = await openBoothEditor(owner);
    await addBrochure(phone, 'Page.pdf', Buffer.from('<!doctype html>'));
    await screen.findByText("This file can't be used");
    await press('Remove brochure 1');
    await save();
    expect((await owner.get('/booth')).brochures).toEqual([]);
  });

  test("a teammate's edit of another field stands beside mine", async () => {
    const { owner, admin } = await createTeam();
    await openBoothEditor(owner);
    await type('Company name', 'Acme Ltd');
    await editElsewhere(admin, '/booth', { description: 'Anvils' });
    await save();
    expect(await owner.get('/booth')).toMatchObject({
      company_name: 'Acme Ltd',
      description: 'Anvils',
    });
  });

  describe('when a teammate has changed the same field', () => {
    async function saveCrossedDescriptions() {
      const { owner, admin } = await createTeam();
      const phone = await openBoothEditor(owner);
      await type('Description', 'Rockets');
      await editElsewhere(admin, '/booth', { description: 'Anvils' });
      await press(SAVE);
      await answerDialog(phone, 'OK');
      await screen.findByText('“Anvils”');
      return owner;
    }

    test('I can keep mine after seeing theirs', async () => {
      const owner = await saveCrossedDescriptions();
      await save();
      expect((await owner.get('/booth')).description).toBe('Rockets');
    });

    test('I can take theirs', async () => {
      await saveCrossedDescriptions();
      await press('Use that instead');
      expect(screen.getByLabelText('Description')).toHaveDisplayValue('Anvils');
    });
  });
});
