import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { BLANK_PHOTO } from '../support/cannedPhoto';
import { editPage, pdfOfSize, publishPage, uploaded } from '../support/pages';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

describe('a digital card', () => {
  it("starts as an unpublished draft with the person's name and team", async () => {
    const { member } = await api.createTeam();
    const { name, company, published } = (await member.get('/card')).body;
    assert.deepEqual(
      { name, company, published },
      { name: 'Mia Member', company: 'Acme', published: false },
    );
  });

  it('is drafted once when two phones first ask together', async () => {
    const { member } = await api.createTeam();
    const answers = await Promise.all([member.get('/card').expect(200), member.get('/card')]);
    assert.deepEqual(answers[0].body, answers[1].body);
  });

  it('tidies values as people type them', async () => {
    const { member } = await api.createTeam();
    const typed = { phone: '+44 (0)20 7946 0018', email: ' ', website: 'Acme.com' };
    const { phone, email, website } = (await editPage(member, '/card', typed)).body;
    assert.deepEqual([phone, email, website], ['+442079460018', null, 'https://acme.com']);
  });

  it('refuses a javascript: address as its website', async () => {
    const { member } = await api.createTeam();
    const { body } = await editPage(member, '/card', { website: 'javascript:alert(1)' });
    assert.equal(body.error.message, 'Enter a web address like company.com.');
  });

  it('can still be unpublished by someone who has been made a viewer', async () => {
    const { owner, member } = await api.createTeam();
    await publishPage(member, '/card');
    await owner.patch(`/members/${member.id}`, { version: 1, role: 'viewer' }).expect(200);
    const { body } = await editPage(member, '/card', { published: false });
    assert.equal(body.published, false);
  });
});

describe('the booth', () => {
  it('answers a stale edit with what was saved first', async () => {
    const { owner, admin } = await api.createTeam();
    const saved = await editPage(admin, '/booth', { description: 'Anvils' });
    const stale = await owner.patch('/booth', { version: 1, description: 'Rockets' }).expect(409);
    assert.deepEqual(stale.body.current, saved.body);
  });

  it("takes a brochure's size from its file", async () => {
    const { owner } = await api.createTeam();
    const brochure = {
      title: 'Prices',
      pdf_url: await uploaded(owner, pdfOfSize(3000)),
      size_bytes: 1,
    };
    const { body } = await editPage(owner, '/booth', { brochures: [brochure] });
    assert.equal(body.brochures[0].size_bytes, 3000);
  });

  it('refuses an eleventh brochure', async () => {
    const { owner } = await api.createTeam();
    const brochure = { title: 'Prices', pdf_url: await uploaded(owner, pdfOfSize(100)) };
    const { body } = await editPage(owner, '/booth', { brochures: Array(11).fill(brochure) });
    assert.equal(body.error.message, 'A booth page can have up to 10 brochures.');
  });

  it('refuses a picture as a brochure', async () => {
    const { owner } = await api.createTeam();
    const brochure = { title: 'Prices', pdf_url: await uploaded(owner, BLANK_PHOTO) };
    const { body } = await editPage(owner, '/booth', { brochures: [brochure] });
    assert.equal(body.error.message, 'That file is not a PDF.');
  });
});
