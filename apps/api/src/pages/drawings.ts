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

/** The app's icon: two fanned cards inside scan corners. */
export const BRAND_ICON = html`<svg
  xmlns="http://www.w3.org/2000/svg"
  aria-hidden="true"
  viewBox="-20 -20 136 136"
  fill="none"
  stroke-linecap="round"
>
  <rect x="-20" y="-20" width="136" height="136" rx="30" fill="#0b4f4a" />
  <path
    d="M4 24V16A12 12 0 0 1 16 4h8M72 4h8a12 12 0 0 1 12 12v8M92 72v8a12 12 0 0 1-12 12h-8M24 92h-8A12 12 0 0 1 4 80v-8"
    stroke="#fff"
    stroke-width="5.5"
  />
  <rect x="19" y="26" width="54" height="34" rx="5" fill="#7fd1c1" transform="rotate(-14 46 43)" />
  <g transform="rotate(4 50 55)">
    <rect x="22" y="38" width="56" height="35" rx="5" fill="#fff" />
    <circle cx="35.5" cy="55.5" r="6" fill="#0b4f4a" />
    <path d="M48.5 51.5h21M48.5 59.5h13" stroke="#0b4f4a" stroke-width="3.6" />
  </g>
</svg>`;

export const ICONS = {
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
