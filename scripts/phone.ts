// Starts the demo backend on this machine's network address, and Expo against it.
import { networkInterfaces } from 'node:os';

import { startDemo } from '../server/demo/start';
import { demoSettingsSchema, readSettings } from '../server/settings';
import { EXPO_PORT, startExpo } from './expoCommand';

function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found)
    throw new Error('This machine is on no network. Join the phone’s, or set PHONE_HOST.');
  return found.address;
}

async function main(): Promise<void> {
  const host = process.env.PHONE_HOST ?? networkAddress();
  const scheme = process.env.APP_SCHEME ?? 'app';
  // Expo Go's return link, and a development build's.
  const links = [`exp://${host}:${EXPO_PORT}/--/handover`, `${scheme}://handover`];
  const settings = readSettings(demoSettingsSchema, {
    LOG_LEVEL: 'warn',
    ...process.env,
    HOST: host,
    RETURN_URLS: links.join(),
  });
  const { router, origin } = await startDemo(settings);
  console.log(`The demo backend is running at ${origin}`);
  const expo = startExpo([], { EXPO_PUBLIC_API_URL: origin, REACT_NATIVE_PACKAGER_HOSTNAME: host });
  expo.once('exit', () => void router.close());
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
