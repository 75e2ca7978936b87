import { html, type SafeHtml } from '@remix-run/html-template';

const icon = (path: string): SafeHtml =>
  html`<svg
    aria-hidden="true"
    width="22"
    height="22"
    viewBox="0 0 24 24"
    fill="none"
    stroke="currentColor"
    stroke-width="1.75"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    <path d="${path}" />
  </svg>`;

/** Two fanned cards inside scan corners, on a 24-unit square. */
export const BRAND_MARK_PATH =
  'M2 7V4a2 2 0 0 1 2-2h3M17 2h3a2 2 0 0 1 2 2v3M22 17v3a2 2 0 0 1-2 2h-3M7 22H4a2 2 0 0 1-2-2v-3M7.5 10.5h10v6h-10zM7.5 14.5 6 9l9.5-2.5 1 4';

export const ICONS = {
  brand: icon(BRAND_MARK_PATH),
  addPerson: icon('M13.5 8a4 4 0 1 1-8 0 4 4 0 0 1 8 0M2.5 20.5a7 5.5 0 0 1 14 0M19 8v6M16 11h6'),
  chevron: icon('m9 5 7 7-7 7'),
  document: icon('M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zv5h5M9 13h6M9 17h4'),
  download: icon('M12 3v12m-5-5 5 5 5-5M4 20h16'),
  email: icon('M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2M3 8l9 5 9-5'),
  phone: icon('M9 2h6a3 3 0 0 1 3 3v14a3 3 0 0 1-3 3H9a3 3 0 0 1-3-3V5a3 3 0 0 1 3-3M11 18h2'),
  unavailable: icon('M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0M5.7 5.7l12.6 12.6'),
  website: icon('M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0H3M12 3c5 5 5 13 0 18-5-5-5-13 0-18'),
};

/** The brand's fanned cards, large and faint, across the top of each page. */
export const COVER = html`<div class="cover">
  <svg
    aria-hidden="true"
    viewBox="0 0 300 168"
    fill="#fff"
    fill-opacity=".07"
    stroke="#fff"
    stroke-opacity=".14"
  >
    <rect x="110" y="64" width="230" height="140" rx="18" transform="rotate(-34 110 204)" />
    <rect x="140" y="72" width="230" height="140" rx="18" transform="rotate(-21 140 212)" />
    <rect x="170" y="86" width="230" height="140" rx="18" transform="rotate(-8 170 226)" />
  </svg>
</div>`;
