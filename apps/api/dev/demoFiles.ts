// The demo booth's pictures and brochure, drawn here so that the repository holds no binary files.
import sharp from 'sharp';

const drawPng = (width: number, height: number, shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  )
    .png()
    .toBuffer();

export const drawLogo = () =>
  drawPng(
    400,
    400,
    `<path d="M200 20 356 110v180l-156 90-156-90V110z" fill="#1d3f72"/>
     <path d="M200 110l78 45v90l-78 45-78-45v-90z" fill="#fff"/>
     <path d="M200 200l156-90v180z" fill="#f2793a"/>`,
  );

export const drawRobotArm = () =>
  drawPng(
    1200,
    800,
    `<rect width="1200" height="800" fill="#dce6f4"/>
     <rect y="660" width="1200" height="140" fill="#c3d2e8"/>
     <path d="M400 600 470 260 800 210l60 170" fill="none" stroke="#f2793a" stroke-width="84" stroke-linejoin="round"/>
     <path d="M790 490v-90h150v90" fill="none" stroke="#1d3f72" stroke-width="36" stroke-linejoin="round"/>
     <g fill="#1d3f72">
       <rect x="270" y="570" width="260" height="110" rx="24"/>
       <circle cx="470" cy="260" r="64"/><circle cx="800" cy="210" r="56"/>
     </g>
     <rect x="805" y="560" width="120" height="120" rx="12" fill="#fff"/>`,
  );

export const drawDashboard = () =>
  drawPng(
    1200,
    800,
    `<rect width="1200" height="800" fill="#1d3f72"/>
     <rect x="180" y="140" width="840" height="520" rx="36" fill="#fff"/>
     <path d="M250 220h220M250 270h120" stroke="#c3d2e8" stroke-width="24" stroke-linecap="round"/>
     <path d="M290 600V500M445 600V460M600 600V480M755 600V390M910 600V330" stroke="#dce6f4" stroke-width="90"/>
     <path d="M290 450l155-50 155 30 155-100 155-80" fill="none" stroke="#f2793a" stroke-width="18" stroke-linecap="round" stroke-linejoin="round"/>`,
  );

/** A one-page PDF that shows `title`, which must be plain ASCII. */
export function writeBrochure(title: string): Buffer {
  const text = `BT /F1 28 Tf 72 740 Td (${title}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 595 842] >>',
    '<< /Type /Page /Parent 2 0 R /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
  return Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`);
}
