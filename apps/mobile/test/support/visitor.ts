import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { screen } from '@testing-library/react-native';

const SCAN_AND_VISIT = path.join(__dirname, '../../../../e2e/support/scanAndVisit.ts');

/** The QR code on screen, as an SVG of the very strokes that the app has drawn. */
export async function photographCode() {
  const square = await screen.findByLabelText(/^QR code for/);
  const { d, strokeWidth } = square.find((node) => node.type === 'RNSVGPath').props;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000" viewBox="-40 -40 500 500">
    <path d="${d}" stroke="black" stroke-width="${strokeWidth}"/>
  </svg>`;
}

/**
 * Scans a code with another phone. Gives the `code`, the `text` of the page that it opens in
 * Chromium, and the `file` that comes of tapping the link named `download`.
 */
export async function scanAsVisitor(svg, { download = '' } = {}) {
  const running = promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    SCAN_AND_VISIT,
    download,
  ]);
  running.child.stdin.end(svg);
  return JSON.parse((await running).stdout);
}
