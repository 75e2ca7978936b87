import { html, type SafeHtml } from '@remix-run/html-template';
import { sha256 } from '../lib/hash';
import { BRAND_ICON, COVER } from './drawings';
import { STYLES } from './styles';

/** Our own images and one style sheet. No script can run, whatever a page holds. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "img-src 'self'",
  `style-src 'sha256-${sha256(STYLES).toString('base64')}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

export const BRAND_ICON_PATH = '/icon.png';

/** What a chat or mail app shows for the link. */
type Preview = { title: string; description: string; imageUrl?: string; url?: string };

const previewTag = (name: string, content: string | undefined) =>
  content && html`<meta property="og:${name}" content="${content}" />`;

export function renderPage(preview: Preview, content: SafeHtml): string {
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${preview.title}</title>
          <meta name="description" content="${preview.description}" />
          <meta name="theme-color" content="#0b4f4a" />
          <meta name="twitter:card" content="summary" />
          ${[
            previewTag('type', 'website'),
            previewTag('site_name', 'Cardhaul'),
            previewTag('title', preview.title),
            previewTag('description', preview.description),
            previewTag('image', preview.imageUrl),
            previewTag('url', preview.url),
          ]}
          <link rel="icon" href="${BRAND_ICON_PATH}" />
          ${html.raw`<style>${STYLES}</style>`}
        </head>
        <body>
          <main>
            ${COVER}
            <div class="content">${content}</div>
          </main>
          <footer>
            ${BRAND_ICON}<span>Shared with <strong>Cardhaul</strong></span>
          </footer>
        </body>
      </html>`,
  );
}
