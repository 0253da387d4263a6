// Finds the browser for tests and benchmarks.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** CHROMIUM_PATH, else Chromium or Chrome on PATH, else Playwright's own, which it then installs. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync
  );
  if (onPath) return onPath;
  if (!existsSync(chromium.executablePath())) {
    execFileSync(
      process.execPath,
      [require.resolve('@playwright/test/cli'), 'install', 'chromium'],
      { stdio: 'inherit' }
    );
  }
  return chromium.executablePath();
}
