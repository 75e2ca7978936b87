import {
  emailLink,
  formatPhone,
  initialsOf,
  phoneLink,
  shortWebsite,
  type DigitalCard,
} from '@cardhaul/domain';
import { html } from '@remix-run/html-template';
import { ICONS } from './drawings';
import { BRAND_ICON_PATH, renderPage } from './layout';
import { linkRow, saveContactButton } from './parts';

const phoneRow = (phone: string) =>
  linkRow({ href: phoneLink(phone), icon: ICONS.phone, text: formatPhone(phone), detail: 'Phone' });

const emailRow = (email: string) =>
  linkRow({ href: emailLink(email), icon: ICONS.email, text: email, detail: 'Email' });

const websiteRow = (website: string) =>
  linkRow({ href: website, icon: ICONS.website, text: shortWebsite(website), detail: 'Website' });

function waysToReach({ phone, email, website }: DigitalCard) {
  const rows = [phone && phoneRow(phone), email && emailRow(email), website && websiteRow(website)];
  return rows.some(Boolean)
    ? html`<ul class="rows">
        ${rows}
      </ul>`
    : null;
}

export function cardPage(card: DigitalCard): string {
  const path = new URL(card.link).pathname;
  const photoPath = card.photo_url && `${path}/photo.jpg`;
  const preview = {
    title: card.name,
    description: [card.title, card.company].filter(Boolean).join(' · ') || 'Digital business card',
    imageUrl: new URL(photoPath ?? BRAND_ICON_PATH, card.link).href,
    url: card.link,
  };
  const portrait = photoPath
    ? html`<img class="emblem portrait" src="${photoPath}" alt="Photo of ${card.name}" />`
    : html`<div class="emblem portrait" aria-hidden="true">${initialsOf(card.name)}</div>`;

  return renderPage(
    preview,
    html`<header>
        ${portrait}
        <h1 dir="auto">${card.name}</h1>
        ${card.title && html`<p class="job-title" dir="auto">${card.title}</p>`}
        ${card.company && html`<p class="company" dir="auto">${card.company}</p>`}
      </header>
      ${saveContactButton(path)} ${waysToReach(card)}`,
  );
}
