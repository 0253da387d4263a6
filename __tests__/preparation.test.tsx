// Screens that are prepared while the app is idle can be neither seen nor heard, and ask for nothing.
import { screen } from '@testing-library/react-native';

import { app, setUpPhoneApp } from '../testing/phoneApp';
import { phone } from '../testing/phoneState';
import { GAMES } from '../testing/samples';

setUpPhoneApp();

const mounted = (testId) => screen.queryAllByTestId(testId, { includeHiddenElements: true }).length;

test('preparing mounts tabs out of sight, and sends, stores and says nothing', async () => {
  await app.start();
  const before = [[...app.requests], app.disk.writes, [...app.spoken]];
  expect(mounted('play-keno')).toBe(0);
  await app.idle();
  expect(phone.idleWork.size).toBe(0);
  expect([app.requests, app.disk.writes, app.spoken]).toEqual(before);
  expect(['play-keno', 'basket-empty', 'number-1', 'operator'].map(mounted)).toEqual([1, 1, 0, 0]);
  expect(screen.queryByTestId('play-keno')).toBeNull();

  await app.tap('tab-basket');
  expect(app.spoken.slice(before[2].length)).toEqual(['Your basket is empty']);
});

test('a prepared tab opens with the price that was published since', async () => {
  await app.start();
  await app.idle();
  await app.api.publish({ games: [{ ...GAMES.lotto, panelPrice: 150 }] });
  await app.foreground();
  await app.tap('tab-games');
  expect(screen.getByTestId('play-lotto')).toHaveTextContent(/€1\.50/);
});

test('preparing Reminders shows no prompt, and they open with the permission as it is by then', async () => {
  await app.start();
  const unasked = phone.notificationPermission;
  await app.idle();
  expect(phone.notificationPermission).toBe(unasked);

  phone.notificationPermission = { status: 'denied', granted: false, canAskAgain: false };
  await app.tap('open-settings', 'open-reminders');
  expect(screen.getByTestId('reminder-lotto')).toBeDisabled();
  expect(screen.getByText(/Notifications are switched off/)).toBeOnTheScreen();
});
