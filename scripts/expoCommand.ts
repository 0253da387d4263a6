// Runs Expo's command line without telemetry or look-ups of its own.
import { spawn, spawnSync, type ChildProcess, type SpawnSyncOptions } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');
const EXPO_CLI = require.resolve('expo/bin/cli');
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
export const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

/** Expo's development server, in this terminal. */
export function startExpo(args: string[], env: Record<string, string>): ChildProcess {
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--port', EXPO_PORT, ...args], {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV, ...env },
  });
  process.once('SIGTERM', () => expo.kill());
  return expo;
}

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
