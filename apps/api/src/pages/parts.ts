import { html, type SafeHtml } from '@remix-run/html-template';
import { ICONS } from './drawings';

type LinkRow = { href: string; icon: SafeHtml; text: string; detail: string; endIcon?: SafeHtml };

export const linkRow = ({ href, icon, text, detail, endIcon = ICONS.chevron }: LinkRow) =>
  html`<li>
    <a href="${href}">
      <span class="row-icon">${icon}</span>
      <span class="row-text"><bdi>${text}</bdi> <small>${detail}</small></span>
      ${endIcon}
    </a>
  </li>`;

export const paragraphs = (text: string) =>
  text.match(/.+/g)?.map((line) => html`<p class="prose" dir="auto">${line}</p>`);

// No `download` attribute: without it, an iPhone opens the contact instead of filing it away.
export const saveContactButton = (pagePath: string) =>
  html`<a class="button" href="${pagePath}/contact.vcf">${ICONS.addPerson}Save contact</a>`;
