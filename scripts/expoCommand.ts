// Runs Expo's command line without telemetry or look-ups of its own.
import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');
export const EXPO_CLI = require.resolve('expo/bin/cli');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Throws with Expo's output if it fails. */
export function runExpo(args: string[], { cwd = ROOT, env }: SpawnSyncOptions = {}): void {
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: { ...process.env, ...EXPO_ENV, CI: '1', ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed\n${stdout}\n${stderr}`);
}
