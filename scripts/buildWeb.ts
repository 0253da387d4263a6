// Builds the web app into dist/web, unless what is there was built from today's sources.
import { createHash } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import manifest from '../package.json';
import { WEB_BUILD_DIR } from '../server/demo/webBuild';
import { ROOT, runExpo } from './expoCommand';

const FOLDERS =
  'assets components domain hooks i18n navigation public screens services stores theme utils';
const FILES =
  'App.tsx index.ts operator.ts app.config.ts babel.config.js metro.config.js metro.unused.js package-lock.json';
const STAMP = join(WEB_BUILD_DIR, '../web.stamp');

function fingerprint(): string {
  const inFolders = FOLDERS.split(' ').flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((name) =>
      join(folder, name)
    )
  );
  // The lock file stands for the lists of packages, which `npm pack` changes while it runs.
  const settings = { ...manifest, dependencies: null, devDependencies: null };
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const name of [...FILES.split(' '), ...inFolders].sort()) {
    const path = join(ROOT, name);
    if (!name.includes('__tests__') && statSync(path).isFile())
      hash.update(name).update(readFileSync(path));
  }
  return hash.digest('hex');
}

const sources = fingerprint();
const built = existsSync(STAMP) && existsSync(WEB_BUILD_DIR) && readFileSync(STAMP, 'utf8');
if (built !== sources) {
  // Not on standard output, which `npm pack` keeps for the file's name.
  console.error('Building the web app. This takes about a minute.');
  runExpo(['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIR]);
  const decoder = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
  copyFileSync(decoder, join(WEB_BUILD_DIR, 'zxing_reader.wasm'));
  writeFileSync(STAMP, sources);
}
