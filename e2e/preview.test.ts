import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { drawCard } from '../apps/api/dev/drawCard';
import { launchChromium } from './support/chromium';
import { startDevServers } from './support/devServers';

// Metro's first bundle takes minutes on a small machine.
const PATIENCE_MS = 400_000;

let dev, browser, page;

before(async () => {
  dev = await startDevServers();
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: 390, height: 800 } });
  page.setDefaultTimeout(PATIENCE_MS);
});

after(async () => {
  await browser?.close();
  await dev?.stop();
});

const press = (name) => page.getByLabel(name, { exact: true }).click();

async function signInAsDemoMember() {
  const email = await dev.printed(/member@\S+/);
  await dev.printed(/Waiting on/);
  await page.goto(dev.previewUrl);
  await page.getByLabel('Work email').fill(email);
  await press('Send code');
  await page.getByLabel('Code', { exact: true }).fill(await dev.printed(/(?<=code is )\d{8}/));
}

async function importCard(details) {
  await press('Scan');
  const chooser = page.waitForEvent('filechooser');
  await press('Import from gallery');
  await (
    await chooser
  ).setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer: await drawCard(details) });
}

it(
  'npm run dev leads from a demo login to a scanned contact on the server',
  { timeout: PATIENCE_MS },
  async () => {
    await signInAsDemoMember();
    await importCard({ name: 'Nora Lindqvist', email: 'nora@example.com' });
    const answer = page.waitForResponse(
      (response) => response.url().endsWith('/contacts') && response.status() === 201,
    );
    await press('Save contact');

    const { first_name, last_name, emails } = await (await answer).json();
    assert.deepEqual([first_name, last_name, emails], ['Nora', 'Lindqvist', ['nora@example.com']]);
  },
);
