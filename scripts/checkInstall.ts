// `npm run check:install`: installs the package outside the checkout, from `npm pack` and from the
// committed state by a git URL, and plays the main job against each installation's `demo`.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { allowScripts } from '../package.json';
import { ROOT } from './expoCommand';
import { findChromium } from './findChromium';

function npm(cwd: string, ...args: string[]): string {
  return execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

async function playMainJob(origin: string): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await page.goto(origin);
    for (const id of ['age-yes', 'tab-games', 'play-lotto', 'quick-tip', 'add-to-basket'])
      await page.getByTestId(id).click();
    const [website] = await Promise.all([
      page.waitForEvent('popup'),
      page.getByTestId('hand-over').click(),
    ]);
    await website.getByTestId('demo-pay').click();
    await page.getByTestId('basket-empty').waitFor();
  } finally {
    await browser.close();
  }
}

function packagesIn(folder: string): string[] {
  const { packages } = JSON.parse(
    readFileSync(join(folder, 'node_modules/.package-lock.json'), 'utf8')
  );
  return Object.keys(packages).map((path) => path.replace(/^.*node_modules\//, ''));
}

/** Gives the names of the packages that were installed. */
async function check(label: string, sourceIn: (folder: string) => string): Promise<string[]> {
  const folder = mkdtempSync(join(tmpdir(), 'lottery-install-'));
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ private: true, allowScripts }));
  npm(folder, 'install', '--loglevel=error', sourceIn(folder));
  const demo = spawn(join(folder, 'node_modules/.bin/lottery-companion'), ['demo'], {
    cwd: folder,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const [line] = await Promise.race([once(demo.stdout, 'data'), once(demo, 'exit')]);
    const origin = /http\S+/.exec(String(line))?.[0];
    if (!origin) throw new Error(`Installed ${label}, the demo did not start`);
    await playMainJob(origin);
    const names = packagesIn(folder);
    console.log(
      `Installed ${label}, ${names.length} packages: a slip was built, handed over and paid.`
    );
    return names;
  } finally {
    demo.kill();
    rmSync(folder, { recursive: true, maxRetries: 5 });
  }
}

async function main(): Promise<void> {
  const packed = await check('from npm pack', (folder) =>
    join(folder, npm(ROOT, 'pack', '--silent', '--pack-destination', folder).trim())
  );
  const ofTheApp = packed.filter((name) => /^@?(expo|react)\b/.test(name));
  if (ofTheApp.length > 0) throw new Error(`The backend came with ${ofTheApp.join(', ')}`);
  await check('from a git URL', () => `git+${pathToFileURL(ROOT).href}`);
}

void main();
