import { html } from '@remix-run/html-template';
import { ICONS } from './drawings';
import { renderPage } from './layout';

const preview = {
  title: 'This page is no longer available',
  description: 'Check the address, or ask the person who shared it for a new link.',
};

/** One page for unpublished and unknown slugs alike, so that neither can be told from the other. */
export const UNAVAILABLE_PAGE = renderPage(
  preview,
  html`<header>
    <div class="emblem">${ICONS.unavailable}</div>
    <h1>${preview.title}</h1>
    <p class="prose">${preview.description}</p>
  </header>`,
);
