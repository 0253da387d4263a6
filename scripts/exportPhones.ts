// Exports the iOS and Android release bundles into dist/phones, which needs no phone SDK.
import { join } from 'node:path';

import { ROOT, runExpo } from './expoCommand';

export const PHONE_EXPORT_DIR = join(ROOT, 'dist/phones');

export function exportPhones(...flags: string[]): void {
  // The Hermes compiler ships for macOS, Windows and x64 Linux only.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  runExpo(
    [
      'export',
      ...platforms,
      ...flags,
      '--output-dir',
      PHONE_EXPORT_DIR,
      ...(hasCompiler ? [] : ['--no-bytecode']),
    ],
    {
      env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://backend.example' },
    }
  );
}

if (require.main === module) {
  exportPhones();
  console.log('Exported the iOS and Android bundles.');
}
