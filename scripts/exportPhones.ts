// Exports the iOS and Android release bundles into dist/phones, which needs no phone SDK.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { HARMLESS_USES, isUnused } from '../metro.unused';
import { ROOT, runExpo } from './expoCommand';
import { leftOutUses } from './leftOutUses';

const PHONE_EXPORT_DIR = join(ROOT, 'dist/phones');

/** Undefined if the export holds no such file. */
export function exportedFile(platform: string, ending: string): string | undefined {
  const folder = join(PHONE_EXPORT_DIR, '_expo/static/js', platform);
  const name = readdirSync(folder).find((each) => each.endsWith(ending));
  return name && join(folder, name);
}

function checkLeftOutCode(platform: string): void {
  const { sources, sourcesContent } = JSON.parse(
    readFileSync(exportedFile(platform, '.map') as string, 'utf8')
  ) as { sources: string[]; sourcesContent: (string | null)[] };
  const uses = leftOutUses(
    ROOT,
    sources.map((path, i) => ({ path, code: sourcesContent[i] ?? '' })),
    (originModulePath, name) => isUnused({ originModulePath, dev: false }, name, true)
  ).filter((use) => !HARMLESS_USES.some((harmless) => harmless.test(use)));
  if (uses.length > 0) {
    const problem = `The ${platform} bundle uses code that metro.unused.js leaves out:`;
    throw new Error([problem, ...uses].join('\n  '));
  }
}

export function exportPhones(): void {
  // The Hermes compiler ships for macOS, Windows and x64 Linux only.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  runExpo(
    [
      'export',
      ...platforms,
      '--source-maps',
      '--output-dir',
      PHONE_EXPORT_DIR,
      ...(hasCompiler ? [] : ['--no-bytecode']),
    ],
    {
      env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://backend.example' },
    }
  );
  ['ios', 'android'].forEach(checkLeftOutCode);
}

if (require.main === module) {
  exportPhones();
  console.log('Exported the iOS and Android bundles.');
}
