import escapeHtml from 'escape-html';
import sharp from 'sharp';

type CardDetails = {
  name: string;
  jobTitle?: string;
  company?: string;
  email?: string;
  phone?: string;
  mobile?: string;
  website?: string;
  address?: string;
};

// Each list starts with fonts of the same measure, one for Linux and one for macOS and Windows.
const SANS = "'Liberation Sans', Arial, sans-serif";
const SERIF = "'Liberation Serif', 'Times New Roman', serif";

const DESIGNS = [sideBand, midnight, letterpress, topBand] as const;
const INKS = ['#0f5c63', '#1d3461', '#7a2e2e', '#2f5d3a', '#5b3a82'] as const;

/** Draws a fictional business card as a 1400 by 800 JPEG. Each whole number gives a design. */
export function drawCard(details: CardDetails, design = 0): Promise<Buffer> {
  const layOut = DESIGNS[design % DESIGNS.length] ?? DESIGNS[0];
  const ink = INKS[design % INKS.length] ?? INKS[0];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1400" height="800" font-family="${SANS}">
    ${layOut(details, ink)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}

function sideBand(card: CardDetails, ink: string): string {
  return `
    <rect width="1400" height="800" fill="#fff"/>
    <rect x="1130" width="270" height="800" fill="${ink}"/>
    <g fill="#fff" opacity="0.14">
      <circle cx="1400" cy="800" r="400"/><circle cx="1400" cy="800" r="220"/>
    </g>
    <g font-weight="bold" fill="${ink}">${text(card.company, 100, 135, 46)}</g>
    <g font-weight="bold" fill="#15191e">${text(card.name, 100, 310, 72)}</g>
    <g fill="#59616b">${text(card.jobTitle, 100, 375, 38)}</g>
    <g fill="#2b3138">${contactBlock(card, 100)}</g>`;
}

function midnight(card: CardDetails, ink: string): string {
  return `
    <rect width="1400" height="800" fill="#12161f"/>
    <path d="M0 800V380L420 800Z" fill="${ink}"/>
    <path d="M0 320L480 800" stroke="#d8b878" stroke-width="4"/>
    <g font-family="${SERIF}" fill="#fff">${text(card.name, 100, 170, 82)}</g>
    <g fill="#d8b878">${text(card.jobTitle, 100, 238, 38)}</g>
    <g text-anchor="end">
      <g font-weight="bold" fill="#d8b878">${text(card.company, 1300, 420, 44)}</g>
      <g fill="#e4e7ec">${contactBlock(card, 1300)}</g>
    </g>`;
}

function letterpress(card: CardDetails, ink: string): string {
  return `
    <rect width="1400" height="800" fill="#f7f2e7"/>
    <rect x="32" y="32" width="1336" height="736" fill="none" stroke="${ink}" stroke-width="3"/>
    <path d="M620 425H780" stroke="${ink}" stroke-width="3"/>
    <g text-anchor="middle" fill="#2a2622">
      <g font-family="${SERIF}">
        <g font-weight="bold" fill="${ink}">${text(card.company, 700, 145, 50)}</g>
        ${text(card.name, 700, 305, 84)}
        <g font-style="italic">${text(card.jobTitle, 700, 372, 42)}</g>
      </g>
      ${contactBlock(card, 700)}
    </g>`;
}

function topBand(card: CardDetails, ink: string): string {
  return `
    <rect width="1400" height="800" fill="#fbfcfd"/>
    <path d="M0 0H1400V250L0 200Z" fill="${ink}" opacity="0.25"/>
    <path d="M0 0H1400V150L0 200Z" fill="${ink}"/>
    <g font-weight="bold" fill="#fff">${text(card.company, 100, 112, 48)}</g>
    <g fill="#15191e">${text(card.name, 100, 335, 74)}</g>
    <g font-weight="bold" fill="${ink}">${text(card.jobTitle, 100, 398, 36)}</g>
    <g text-anchor="end" fill="#2b3138">${contactBlock(card, 1300)}</g>`;
}

/** The ways to get in touch, one a line, standing on the card's bottom margin. */
function contactBlock({ phone, mobile, email, website, address }: CardDetails, x: number): string {
  const rows = [phone && `Tel ${phone}`, mobile && `Mobile ${mobile}`, email, website, address];
  return rows
    .filter(Boolean)
    .reverse()
    .map((row, index) => text(row, x, 712 - index * 52, 33))
    .join('');
}

function text(words: string | undefined, x: number, y: number, size: number): string {
  if (!words) return '';
  const sizeThatFits = Math.min(size, 1850 / words.length);
  return `<text x="${x}" y="${y}" font-size="${sizeThatFits}">${escapeHtml(words)}</text>`;
}
