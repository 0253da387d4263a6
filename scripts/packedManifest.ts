// Around `npm pack`: the packed package.json depends on the backend's packages alone.
// The checkout keeps the app's among `dependencies`, since `expo prebuild` otherwise writes Expo and
// React Native back there, and stops to ask about installing them.
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const BACKEND_PACKAGES = [
  '@date-fns/tz',
  '@exodus/bytes',
  '@fastify/accept-negotiator',
  '@fastify/formbody',
  '@fastify/rate-limit',
  '@fastify/static',
  '@fastify/swagger',
  'better-sqlite3',
  'date-fns',
  'escape-html',
  'fastify',
  'fastify-type-provider-zod',
  'fastq',
  'ipaddr.js',
  'kysely',
  'light-my-request',
  'lru-cache',
  'pg',
  'tsx',
  'zod',
];

type Manifest = Record<'dependencies' | 'devDependencies', Record<string, string>>;

const pathsIn = (folder: string): { manifest: string; original: string } => ({
  manifest: join(folder, 'package.json'),
  original: join(folder, 'package.json.orig'),
});

/** The app's packages become development ones, so a checkout left by a broken-off pack still works. */
export function narrowManifest(folder: string): void {
  const paths = pathsIn(folder);
  const text = readFileSync(paths.manifest, 'utf8');
  const manifest: Manifest = JSON.parse(text);
  const appOnly = Object.keys(manifest.dependencies).filter(
    (name) => !BACKEND_PACKAGES.includes(name)
  );
  if (appOnly.length === 0) return;
  for (const name of appOnly) {
    manifest.devDependencies[name] = manifest.dependencies[name];
    delete manifest.dependencies[name];
  }
  writeFileSync(paths.original, text);
  writeFileSync(paths.manifest, `${JSON.stringify(manifest, null, 2)}\n`);
}

export function restoreManifest(folder: string): void {
  const { manifest, original } = pathsIn(folder);
  if (existsSync(original)) renameSync(original, manifest);
}

if (require.main === module) {
  (process.argv[2] === 'narrow' ? narrowManifest : restoreManifest)(process.cwd());
}
