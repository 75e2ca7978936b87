// The way here from a QR code that the app drew is in apps/mobile/test/screens/sharing.test.tsx.
import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import axe from 'axe-core';
import {
  largePicture,
  pdfOfSize,
  publishFullBooth,
  publishPage,
  uploaded,
} from '../apps/api/test/support/pages';
import { useTestApi } from '../apps/api/test/support/testApi';
import { launchChromium } from './support/chromium';

const api = useTestApi();

const SMALL_PHONE = { width: 320, height: 568 };
const MARKUP = `"'></title><u>Hi</u><script>alert(1)</script> &amp; javascript:alert(1)`;

let browser;
let page;

before(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ viewport: SMALL_PHONE });
});
after(() => browser?.close());

async function cardLink(text = 'Head of Sales') {
  const owner = await api.createOwner();
  const card = await publishPage(owner, '/card', {
    name: text,
    title: text,
    company: text,
    phone: '+442079460018',
    website: `acme.com/${text.replaceAll(' ', '')}`,
    photo_url: await uploaded(owner, largePicture()),
  });
  return card.link;
}

async function boothLink(text) {
  const owner = await api.createOwner();
  const booth = await publishPage(owner, '/booth', {
    company_name: text,
    description: text,
    logo_url: await uploaded(owner, largePicture()),
    sections: [{ type: 'product', title: text, text }],
    brochures: [{ title: text, pdf_url: await uploaded(owner, pdfOfSize(100)) }],
  });
  return booth.link;
}

const EVERY_PAGE = {
  'a card page': cardLink,
  'a booth page': async () => (await publishFullBooth(await api.createOwner())).link,
  'the invitation page': () => `${api.url}/join/ABCD2345`,
  'the unavailable page': () => `${api.url}/c/nobody-here`,
};

for (const [name, linkTo] of Object.entries(EVERY_PAGE)) {
  for (const colorScheme of ['light', 'dark']) {
    it(`axe finds no violation on ${name} in ${colorScheme} mode`, async () => {
      await page.emulateMedia({ colorScheme });
      await page.goto(await linkTo());
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate('axe.run()');
      assert.deepEqual(violations, []);
    });
  }
}

for (const [name, linkWith] of Object.entries({ card: cardLink, booth: boothLink })) {
  it(`markup in any field of a ${name} stays text`, async () => {
    await page.goto(await linkWith(MARKUP));
    assert.equal(await page.innerText('h1'), MARKUP);
    assert.equal(await page.locator('u, script, [href^="javascript:"]').count(), 0);
  });

  it(`long words on a ${name} page fit a small phone`, async () => {
    await page.goto(await linkWith('Verpackungsautomatisierungsgesellschaft'.repeat(2)));
    assert.equal(await page.evaluate('document.documentElement.scrollWidth'), SMALL_PHONE.width);
  });

  it(`a ${name} page's security policy lets its picture load`, async () => {
    await page.goto(await linkWith('Acme'));
    assert.ok((await page.evaluate('document.images[0].naturalWidth')) > 0);
  });
}
