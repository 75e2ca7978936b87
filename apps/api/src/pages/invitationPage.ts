import { html } from '@remix-run/html-template';
import { BRAND_ICON } from './drawings';
import { BRAND_ICON_PATH, renderPage } from './layout';

/** The same for every code, real or not, so that it tells a guesser nothing. */
export function invitationPage(code: string, publicUrl: string): string {
  const preview = {
    title: 'Join your team on Cardhaul',
    description: 'Every card your team collects, in one place.',
    imageUrl: publicUrl + BRAND_ICON_PATH,
  };
  return renderPage(
    preview,
    html`<header>
        <div class="emblem app-icon">${BRAND_ICON}</div>
        <h1>${preview.title}</h1>
        <p class="prose">${preview.description}</p>
      </header>
      <a class="button" href="cardhaul://join/${code}">Open in Cardhaul</a>
      <p class="prose">
        No app yet? Install Cardhaul on your phone, sign in, and join with this invite code.
      </p>
      <p class="invite-code">${code}</p>`,
  );
}
