import {
  formatFileSize,
  groupSections,
  initialsOf,
  mediaIdOf,
  type BoothPage,
  type BoothSection,
  type Brochure,
} from '@cardhaul/domain';
import { html, type SafeHtml } from '@remix-run/html-template';
import { ICONS } from './drawings';
import { IMAGE_PLACES } from './images';
import { BRAND_ICON_PATH, renderPage } from './layout';
import { linkRow, paragraphs, saveContactButton } from './parts';

type Chapter = { anchor: string; heading: string; content: SafeHtml };

function itemCard(path: string, { title, text, image_url }: BoothSection) {
  const { width, height } = IMAGE_PLACES.item;
  const source = image_url && `${path}/images/${mediaIdOf(image_url)}.jpg`;
  return html`<li>
    ${source && html`<img src="${source}" alt="" width="${width}" height="${height}" loading="lazy" />`}
    <div>
      <h3 dir="auto">${title}</h3>
      ${paragraphs(text)}
    </div>
  </li>`;
}

function brochureRow(path: string, { title, pdf_url, size_bytes }: Brochure) {
  return linkRow({
    href: `${path}/brochures/${mediaIdOf(pdf_url)}.pdf`,
    icon: ICONS.document,
    text: title,
    detail: `PDF · ${formatFileSize(size_bytes)}`,
    endIcon: ICONS.download,
  });
}

function chaptersOf(path: string, { sections, brochures }: BoothPage): Chapter[] {
  const chapters = groupSections(sections).map(({ type, heading, items }) => ({
    anchor: type,
    heading,
    content: html`<ul class="items">
      ${items.map((item) => itemCard(path, item))}
    </ul>`,
  }));
  if (brochures.length === 0) return chapters;
  const content = html`<ul class="rows">
    ${brochures.map((brochure) => brochureRow(path, brochure))}
  </ul>`;
  return [...chapters, { anchor: 'brochures', heading: 'Brochures', content }];
}

function tableOfContents(chapters: Chapter[]) {
  if (chapters.length < 2) return null;
  return html`<nav aria-label="On this page">
    ${chapters.map(({ anchor, heading }) => html`<a href="#${anchor}">${heading}</a>`)}
  </nav>`;
}

const chapterSection = ({ anchor, heading, content }: Chapter) =>
  html`<section id="${anchor}">
    <h2>${heading}</h2>
    ${content}
  </section>`;

export function boothPage(booth: BoothPage): string {
  const path = new URL(booth.link).pathname;
  const chapters = chaptersOf(path, booth);
  const preview = {
    title: booth.company_name,
    description: booth.description.split('\n')[0] || 'Products, services and brochures',
    imageUrl: new URL(booth.logo_url ? `${path}/preview.jpg` : BRAND_ICON_PATH, booth.link).href,
    url: booth.link,
  };
  const logo = booth.logo_url
    ? html`<img class="emblem logo" src="${path}/logo.jpg" alt="${booth.company_name} logo" />`
    : html`<div class="emblem" aria-hidden="true">${initialsOf(booth.company_name)}</div>`;

  return renderPage(
    preview,
    html`<header>
        ${logo}
        <h1 dir="auto">${booth.company_name}</h1>
        ${paragraphs(booth.description)}
      </header>
      ${saveContactButton(path)} ${tableOfContents(chapters)} ${chapters.map(chapterSection)}`,
  );
}
