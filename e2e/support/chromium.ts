import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return folders
    .flatMap((folder) => PROGRAM_NAMES.map((name) => join(folder, name)))
    .find(existsSync);
}

/** Starts the machine's own Chromium, headless, with any further command-line switches. */
export function launchChromium(args: string[] = []) {
  const executablePath = process.env.CHROMIUM_PATH || findOnPath();
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args });
}
