import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { PrerequisiteError } from './prerequisites.js';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches headless Chromium from CHROMIUM_PATH, or from PATH. */
export async function launchChromium({ addCleanup }) {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    PROGRAM_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath)
    throw new PrerequisiteError('Cannot find Chromium. Install it, or set CHROMIUM_PATH.');

  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    handleSIGINT: false,
    handleSIGTERM: false,
  });
  addCleanup(() => browser.close());
  return browser;
}
