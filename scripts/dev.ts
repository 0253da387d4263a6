// `npm run dev`: the web app with hot reload. metro.config.js passes its calls on to the demo.
import { dirname } from 'node:path';

import { startDemo } from '../server/demo/start';
import { demoSettingsSchema, readSettings } from '../server/settings';
import { EXPO_PORT, startExpo } from './expoCommand';

async function main(): Promise<void> {
  const settings = readSettings(demoSettingsSchema, {
    LOG_LEVEL: 'warn',
    ...process.env,
    RETURN_URLS: ['localhost', '127.0.0.1']
      .map((host) => `http://${host}:${EXPO_PORT}/handover`)
      .join(),
  });
  // Expo serves the app, so the demo's only static file is the barcode decoder.
  const decoderDir = dirname(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  const { router, origin } = await startDemo(settings, decoderDir);
  console.log(`Open http://localhost:${EXPO_PORT}. The demo backend is running at ${origin}`);
  // Headless, or Expo would download React Native's desktop debugger. The browser has its own.
  const env = { DEV_BACKEND_URL: origin, EXPO_UNSTABLE_HEADLESS: '1' };
  startExpo(['--localhost'], env).once('exit', () => void router.close());
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
