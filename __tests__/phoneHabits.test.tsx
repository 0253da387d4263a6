// What only a phone does: its browser tab, its keyboard and its gestures.
import { screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput } from 'react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';

import { app, setUpPhoneApp } from '../testing/phoneApp';
import { phone } from '../testing/phoneState';

setUpPhoneApp();

if (Platform.OS === 'android') {
  describe('a browser tab left by the Home button', () => {
    const comeBackByIcon = () => app.rest(phone.leaveTab);

    test('is kept, and does not stand in for the next checkout', async () => {
      await app.start(1);
      await app.handOver();
      await comeBackByIcon();
      expect(phone.leftTab).toBe(phone.pages[0]);
      await app.tap('handover-continue');
      expect(new Set(phone.pages).size).toBe(2);
      expect((await app.api.redeem(phone.pages[1])).status).toBe(200);
    });

    test('does not show My account in place of the checkout', async () => {
      await app.start(1);
      await app.tap('tab-home', 'open-account', 'account-open');
      await comeBackByIcon();
      await app.tap('back', 'tab-basket');
      expect((await app.handOver()).items).toHaveLength(1);
    });
  });
}

test("a favourite's name takes the focus once its sheet shows, and not before", async () => {
  const { focus } = TextInput.prototype;
  await app.start();
  await app.tap('jackpot-lotto', 'quick-tip');
  focus.mockClear();
  await app.tap('save-favourite');
  expect(screen.getByTestId('favourite-name').props.autoFocus).toBeFalsy();
  expect(focus).not.toHaveBeenCalled();
  await app.rest(screen.UNSAFE_getByType(Modal).props.onShow);
  expect(focus.mock.contexts.map(({ props }) => props.testID)).toEqual(['favourite-name']);
});

test('with Reduce Motion, iOS still swipes back', async () => {
  await app.start();
  await app.tap('open-settings');
  const swipes = screen.UNSAFE_queryAllByType(PanGestureHandler);
  expect(swipes.some(({ props }) => props.enabled)).toBe(Platform.OS === 'ios');
});
