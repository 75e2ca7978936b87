import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { BLANK_PHOTO } from '../support/cannedPhoto';
import { MEGABYTE, editPage, pdfOfSize, publishPage, uploaded } from '../support/pages';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

const newSlug = () => randomUUID();

describe('a digital card', () => {
  test("starts as an unpublished draft with the person's name and team", async () => {
    const { member } = await api.createTeam();
    const { name, company, published } = (await member.get('/card')).body;
    assert.deepEqual(
      { name, company, published },
      { name: 'Mia Member', company: 'Acme', published: false },
    );
  });

  test('is drafted once when two phones first ask together', async () => {
    const { member } = await api.createTeam();
    const answers = await Promise.all([member.get('/card').expect(200), member.get('/card')]);
    assert.deepEqual(answers[0].body, answers[1].body);
  });

  test('tidies values as people type them', async () => {
    const { member } = await api.createTeam();
    const typed = { phone: '+44 (0)20 7946 0018', email: ' ', website: 'Acme.com' };
    const { phone, email, website } = (await editPage(member, '/card', typed)).body;
    assert.deepEqual([phone, email, website], ['+442079460018', null, 'https://acme.com']);
  });

  test('refuses a javascript: address as its website', async () => {
    const { member } = await api.createTeam();
    const { body } = await editPage(member, '/card', { website: 'javascript:alert(1)' });
    assert.equal(body.error.message, 'Enter a web address like company.com.');
  });

  test("can't show another team's picture", async () => {
    const [ours, theirs] = [await api.createTeam(), await api.createTeam()];
    const photo_url = await uploaded(theirs.owner, BLANK_PHOTO);
    const { body } = await editPage(ours.member, '/card', { photo_url });
    assert.equal(body.error.code, 'MEDIA_MISSING');
  });

  test("can't be published by a viewer", async () => {
    const { viewer } = await api.createTeam();
    const { body } = await editPage(viewer, '/card', { published: true });
    assert.equal(body.error.code, 'READ_ONLY');
  });

  test('can still be unpublished by someone who has been made a viewer', async () => {
    const { owner, member } = await api.createTeam();
    await publishPage(member, '/card');
    await owner.patch(`/members/${member.id}`, { version: 1, role: 'viewer' }).expect(200);
    const { body } = await editPage(member, '/card', { published: false });
    assert.equal(body.published, false);
  });

  test('goes off the web when its owner is removed from the team', async () => {
    const { owner, member } = await api.createTeam();
    const card = await publishPage(member, '/card');
    await owner.delete(`/members/${member.id}`);
    await api.signedOut.get(card.path).expect(404);
  });

  test('goes off the web when the team is deleted', async () => {
    const { owner, member } = await api.createTeam();
    const card = await publishPage(member, '/card');
    await owner.delete('/team', { name: 'Acme' });
    await api.signedOut.get(card.path).expect(404);
  });

  test("takes its photo with it when its owner's account is deleted", async () => {
    const { owner, member } = await api.createTeam();
    const photo_url = await uploaded(member, BLANK_PHOTO);
    await publishPage(member, '/card', { photo_url });
    await member.delete('/me');
    await owner.get(photo_url).expect(404);
  });
});

describe('the booth', () => {
  test("can't be edited by a member", async () => {
    const { member } = await api.createTeam();
    const { body } = await editPage(member, '/booth', { description: 'Anvils' });
    assert.equal(body.error.code, 'FORBIDDEN');
  });

  test('answers a stale edit with what was saved first', async () => {
    const { owner, admin } = await api.createTeam();
    const saved = await editPage(admin, '/booth', { description: 'Anvils' });
    const stale = await owner.patch('/booth', { version: 1, description: 'Rockets' }).expect(409);
    assert.deepEqual(stale.body.current, saved.body);
  });

  test("takes a brochure's size from its file", async () => {
    const { owner } = await api.createTeam();
    const brochure = {
      title: 'Prices',
      pdf_url: await uploaded(owner, pdfOfSize(3000)),
      size_bytes: 1,
    };
    const { body } = await editPage(owner, '/booth', { brochures: [brochure] });
    assert.equal(body.brochures[0].size_bytes, 3000);
  });

  test('refuses an eleventh brochure', async () => {
    const { owner } = await api.createTeam();
    const brochure = { title: 'Prices', pdf_url: await uploaded(owner, pdfOfSize(100)) };
    const { body } = await editPage(owner, '/booth', { brochures: Array(11).fill(brochure) });
    assert.equal(body.error.message, 'A booth page can have up to 10 brochures.');
  });

  test('refuses a picture as a brochure', async () => {
    const { owner } = await api.createTeam();
    const brochure = { title: 'Prices', pdf_url: await uploaded(owner, BLANK_PHOTO) };
    const { body } = await editPage(owner, '/booth', { brochures: [brochure] });
    assert.equal(body.error.message, 'That file is not a PDF.');
  });

  test("refuses another team's picture on an item", async () => {
    const [ours, theirs] = [await api.createTeam(), await api.createTeam()];
    const item = {
      type: 'product',
      title: 'Anvil',
      image_url: await uploaded(theirs.owner, BLANK_PHOTO),
    };
    const { body } = await editPage(ours.owner, '/booth', { sections: [item] });
    assert.equal(body.error.code, 'MEDIA_MISSING');
  });

  test('takes a PDF of exactly 20 MB', async () => {
    const { owner } = await api.createTeam();
    await owner.upload(pdfOfSize(20 * MEGABYTE)).expect(201);
  });

  test('refuses a PDF over 20 MB', async () => {
    const { owner } = await api.createTeam();
    await owner.upload(pdfOfSize(20 * MEGABYTE + 1)).expect(413);
  });

  test('refuses an HTML file named .pdf', async () => {
    const { owner } = await api.createTeam();
    const page = Buffer.from('<!doctype html><h1>Prices</h1>');
    await owner.post('/media').attach('file', page, 'prices.pdf').expect(415);
  });
});

describe('a slug', () => {
  test('starts as the name with a random suffix', async () => {
    const { owner } = await api.createTeam({ name: 'Müller & Söhne' });
    assert.match((await owner.get('/booth')).body.slug, /^muller-sohne-[0-9a-f]{8}$/);
  });

  for (const name of [
    '株式会社山田製作所',
    'Donaudampfschifffahrtselektrizitätenhauptbetriebswerk AG',
  ]) {
    test(`starts as one that can be saved again, for ${name}`, async () => {
      const { owner } = await api.createTeam({ name });
      const { slug, version } = (await owner.get('/booth')).body;
      await owner.patch('/booth', { slug, version }).expect(200);
    });
  }

  test('is taken as people type it', async () => {
    const { member } = await api.createTeam();
    const { body } = await editPage(member, '/card', { slug: ' Jörg Müller ' });
    assert.equal(body.link, `${api.url}/c/jorg-muller`);
  });

  test('redirects to the one that replaced it', async () => {
    const { member } = await api.createTeam();
    const printed = await publishPage(member, '/card');
    const renamed = await publishPage(member, '/card', { slug: newSlug() });
    await api.signedOut.get(printed.path).expect(302).expect('Location', renamed.path);
  });

  test('can be taken back by the page that had it', async () => {
    const { member } = await api.createTeam();
    const { slug, path } = await publishPage(member, '/card');
    await editPage(member, '/card', { slug: newSlug() });
    await editPage(member, '/card', { slug });
    await api.signedOut.get(path).expect(200);
  });

  test('is not given to anyone else after it is replaced', async () => {
    const { owner, member } = await api.createTeam();
    const { slug } = await publishPage(member, '/card');
    await editPage(member, '/card', { slug: newSlug() });
    const { body } = await editPage(owner, '/card', { slug });
    assert.equal(body.error.message, 'That link name is taken. Try another.');
  });

  test('is not given to anyone else after its account is deleted', async () => {
    const { owner, member } = await api.createTeam();
    const { slug } = await publishPage(member, '/card');
    await member.delete('/me').expect(204);
    const { body } = await editPage(owner, '/card', { slug });
    assert.equal(body.error.code, 'CONFLICT');
  });

  test('is refused once a page has had 25', async () => {
    const { member } = await api.createTeam();
    for (let count = 1; count < 25; count += 1)
      await publishPage(member, '/card', { slug: newSlug() });
    const { body } = await editPage(member, '/card', { slug: newSlug() });
    assert.match(body.error.message, /up to 25 link names/);
  });
});
