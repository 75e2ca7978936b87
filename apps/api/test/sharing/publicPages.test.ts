import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { mediaIdOf } from '@cardhaul/domain';
import sharp from 'sharp';
import { BLANK_PHOTO } from '../support/cannedPhoto';
import {
  editPage,
  largePicture,
  pdfOfSize,
  publishFullBooth,
  publishPage,
  uploaded,
} from '../support/pages';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

const UNAVAILABLE = /This page is no longer available/;

const visit = (path) => api.signedOut.get(path);

/** The paths of the vCard, images and brochures that a page refers to. */
async function filesOf({ path }) {
  const { text } = await visit(path);
  return [...new Set(text.match(new RegExp(`${path}/[^"]+`, 'g')))];
}

const statusesOf = (paths) => Promise.all(paths.map(async (path) => (await visit(path)).status));

async function publishCard(fields = {}) {
  const { member } = await api.createTeam();
  return publishPage(member, '/card', fields);
}

async function publishCardWithPhoto() {
  const { member } = await api.createTeam();
  const photo_url = await uploaded(member, largePicture());
  return { member, card: await publishPage(member, '/card', { photo_url }) };
}

describe('a card page', () => {
  it('allows no script, and nothing from elsewhere', async () => {
    const card = await publishCard();
    await visit(card.path).expect(
      'Content-Security-Policy',
      /^default-src 'none'; img-src 'self'; style-src 'sha256-/,
    );
  });

  it('gives link previews a full address for the photo', async () => {
    const { card } = await publishCardWithPhoto();
    const { text } = await visit(card.path);
    assert.ok(text.includes(`<meta property="og:image" content="${card.link}/photo.jpg"`));
  });

  it('is under 30 KB with every field at its longest', async () => {
    const card = await publishCard({
      name: '"'.repeat(100),
      title: '"'.repeat(200),
      company: '"'.repeat(200),
      email: `${'&'.repeat(240)}@acme.com`,
      website: `https://acme.com/${'"'.repeat(480)}`,
      phone: '+442079460018',
    });
    const { text } = await visit(card.path).expect(200);
    assert.ok(Buffer.byteLength(text) < 30_000, `It is ${Buffer.byteLength(text)} bytes.`);
  });

  it('sizes the photo for its place', async () => {
    const { card } = await publishCardWithPhoto();
    const { width, height } = await sharp((await visit(`${card.path}/photo.jpg`)).body).metadata();
    assert.deepEqual([width, height], [400, 400]);
  });

  it('lets no email address add a header to the mail it opens', async () => {
    const card = await publishCard({ email: 'ann?bcc=eve@acme.com' });
    await visit(card.path).expect(/href="mailto:ann%3Fbcc%3Deve@acme.com"/);
  });

  it('ends its vCard and photo when it is unpublished', async () => {
    const { member, card } = await publishCardWithPhoto();
    const files = await filesOf(card);
    assert.deepEqual(await statusesOf(files), [200, 200]);
    await editPage(member, '/card', { published: false });
    assert.deepEqual(await statusesOf(files), [404, 404]);
  });

  it("can't be told from an unknown one while it is unpublished", async () => {
    const { member } = await api.createTeam();
    const draft = await visit(`/c/${(await member.get('/card')).body.slug}`).expect(
      404,
      UNAVAILABLE,
    );
    await visit('/c/nobody-here').expect(404, draft.text);
  });

  for (const mangled of ['/c/%00', '/c/ann%E0', '/c/ann/lee', '/c/']) {
    it(`is unavailable at the mangled address ${mangled}`, async () => {
      await visit(mangled).expect(404, UNAVAILABLE);
    });
  }
});

describe("a card's vCard", () => {
  const vCardOf = (card) => visit(`${card.path}/contact.vcf`);

  it('is version 3.0, as text/vcard in UTF-8', async () => {
    await vCardOf(await publishCard())
      .expect('Content-Type', 'text/vcard; charset=utf-8')
      .expect(/^BEGIN:VCARD\r\nVERSION:3.0\r\n/);
  });

  it('holds the photo', async () => {
    const { card } = await publishCardWithPhoto();
    await vCardOf(card).expect(/^PHOTO;ENCODING=b;TYPE=JPEG:\/9j\//m);
  });

  for (const [name, parts] of [
    ['Anne Marie van der Berg', 'van der Berg;Anne Marie'],
    ['山田 太郎', '山田;太郎'],
    ['Sukarno', ';Sukarno'],
  ]) {
    it(`files ${name} under the right family name`, async () => {
      await vCardOf(await publishCard({ name })).expect(
        new RegExp(`^N:${parts};;;\r\nFN:${name}\r$`, 'm'),
      );
    });
  }
});

describe('a booth page', () => {
  it('ends its vCard, images and brochures when it is unpublished', async () => {
    const { owner } = await api.createTeam();
    const files = await filesOf(await publishFullBooth(owner));
    assert.deepEqual(await statusesOf(files), Array(5).fill(200));
    await editPage(owner, '/booth', { published: false });
    assert.deepEqual(await statusesOf(files), Array(5).fill(404));
  });

  it("gives out none of the team's other files", async () => {
    const { owner } = await api.createTeam();
    const { path } = await publishFullBooth(owner);
    const id = mediaIdOf(await uploaded(owner, BLANK_PHOTO));
    const guesses = [`${path}/images/${id}.jpg`, `${path}/brochures/${id}.pdf`];
    assert.deepEqual(await statusesOf(guesses), [404, 404]);
  });

  it("names a brochure's download after its title", async () => {
    const { owner } = await api.createTeam();
    const pdf_url = await uploaded(owner, pdfOfSize(100));
    const { path } = await publishPage(owner, '/booth', {
      brochures: [{ title: '"Prices" 2027/28', pdf_url }],
    });
    const { headers } = await visit(`${path}/brochures/${mediaIdOf(pdf_url)}.pdf`);
    assert.equal(
      headers['content-disposition'],
      String.raw`attachment; filename="\"Prices\" 2027-28.pdf"`,
    );
  });

  it('is gone once its team is deleted', async () => {
    const { owner } = await api.createTeam();
    const booth = await publishPage(owner, '/booth');
    await owner.delete('/team', { name: 'Acme' });
    await visit(booth.path).expect(404, UNAVAILABLE);
  });
});

describe('the invitation page', () => {
  it('opens the app with the code', async () => {
    await visit('/join/abcd-2345').expect(200, /href="cardhaul:\/\/join\/ABCD2345"/);
  });

  it('is the same for a real code and a made-up one', async () => {
    const { invite_code } = await api.createTeam();
    const { text } = await visit(`/join/${invite_code}`);
    await visit('/join/ABCD2345').expect(200, text.replaceAll(invite_code, 'ABCD2345'));
  });

  it('is unavailable for text that is no code', async () => {
    await visit('/join/%3Cb%3Ehello').expect(404, UNAVAILABLE);
  });
});
