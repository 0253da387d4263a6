// The executable's commands. Each loads only the code that it runs.
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Router } from './http/routing';
import {
  demoSettingsSchema,
  publishSettingsSchema,
  readSettings,
  settingsSchema,
} from './settings';

const USAGE = `Usage: lottery-companion <command>

  demo                 The sample offer, the demo website and the app's web build
  serve                The backend alone, for production
  publish <file.json>  Send games, draws and news to a running backend
    --dry-run          Print what would change, and change nothing
    --correct <id>     Let the file replace a draw's results or a game's past. May be repeated.
  try-handover         Hand a test basket to a running backend, and follow it
  try-order <number>   Look an order up at the website, and name what is at fault

Settings come from the environment: see docs/operating.md.`;

/** Requests in flight get this long to finish. */
const SHUTDOWN_GRACE_MS = 10_000;
/** Node's default of 511 drops connections when a draw night's players arrive together. */
const WAITING_CONNECTIONS = 4096;

function closeOnSignal(router: Router): void {
  const close = (): void => {
    setTimeout(() => router.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    setInterval(() => router.server.closeIdleConnections(), 100).unref();
    void router.close();
  };
  process.once('SIGINT', close).once('SIGTERM', close);
}

async function serve(): Promise<void> {
  const settings = readSettings(settingsSchema, process.env);
  const { buildBackend } = await import('./backend');
  const { connectDatabase } = await import('./database/connect');
  const file = join(settings.DATA_DIR, 'backend.sqlite');
  const db = await connectDatabase({ url: settings.DATABASE_URL, file });
  const router = await buildBackend({ db, settings });
  router.addHook('onClose', () => db.destroy());
  await router.listen({ port: settings.PORT, host: settings.HOST, backlog: WAITING_CONNECTIONS });
  closeOnSignal(router);
}

async function demo(): Promise<void> {
  const { startDemo } = await import('./demo/start');
  const settings = readSettings(demoSettingsSchema, { LOG_LEVEL: 'warn', ...process.env });
  const { router, origin } = await startDemo(settings);
  closeOnSignal(router);
  console.log(`The demo is running at ${origin}`);
}

async function publish(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean' }, correct: { type: 'string', multiple: true } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const { publishFile } = await import('./publishFile');
  const { BACKEND_URL, PORT, BACKOFFICE_SECRET } = readSettings(publishSettingsSchema, process.env);
  const backend = { url: BACKEND_URL ?? `http://127.0.0.1:${PORT}`, secret: BACKOFFICE_SECRET };
  const options = { dryRun: values['dry-run'], corrections: values.correct };
  console.log(await publishFile(positionals[0], backend, options));
}

async function run([command, ...rest]: string[]): Promise<void> {
  if (command === 'demo' && rest.length === 0) return demo();
  if (command === 'serve' && rest.length === 0) return serve();
  if (command === 'publish') return publish(rest);
  if (command === 'try-handover' && rest.length === 0)
    return (await import('./trials')).tryHandover(process.env);
  if (command === 'try-order' && rest.length > 0)
    return (await import('./trials')).tryOrder(process.env, rest.join(' '));
  if (command === '--help' || command === '-h') return console.log(USAGE);
  throw new Error(USAGE);
}

run(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE' ? `${error.message}. Set another PORT.` : error.message
  );
  process.exit(1);
});
