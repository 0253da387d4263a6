import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { reminderFor } from '../domain/content/reminders';
import { app, setUpPhoneApp } from '../testing/phoneApp';
import { phone } from '../testing/phoneState';
import { storesOn } from '../testing/stores';

setUpPhoneApp();

const shows = (text) => expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();
const fireTimes = () =>
  [...phone.notifications.values()].map(({ trigger }) => trigger.date.toISOString());

describe('reminders', () => {
  const switchOn = (gameId) => app.tap('open-settings', 'open-reminders', `reminder-${gameId}`);

  test('11. Reminder', async () => {
    app.setClock('2027-03-26T12:00:00+01:00');
    await app.start();
    expect(phone.notifications.size).toBe(0);
    await switchOn('lotto');
    expect(screen.getByTestId('lead-lotto-60')).toBeChecked();
    // Saturday closes at 19:00 in winter time, and Wednesday at 18:00 in summer time.
    expect(fireTimes().slice(0, 3)).toEqual([
      '2027-03-27T17:00:00.000Z',
      '2027-03-31T15:00:00.000Z',
      '2027-04-03T16:00:00.000Z',
    ]);
    expect(fireTimes()).toHaveLength(16);
    const [{ content, trigger }] = phone.notifications.values();
    expect(content).toMatchObject({
      title: 'LOTTO 6aus49',
      body: expect.stringContaining('Entry closes at 19:00'),
    });
    expect(phone.lasting.channels.has(trigger.channelId)).toBe(Platform.OS === 'android');
    expect(await phone.lasting.notificationHandler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
    });
  });

  test('they follow the lead and the language, skip past times, and end with the local data', async () => {
    app.setClock('2027-01-06T16:30:00+01:00');
    await app.start();
    await switchOn('lotto');
    expect(fireTimes()[0]).toBe('2027-01-06T16:00:00.000Z');
    await app.tap('lead-lotto-120', 'back', 'language-de');
    expect(fireTimes()[0]).toBe('2027-01-09T16:00:00.000Z');
    expect([...phone.notifications.values()][0].content.body).toContain(
      'Annahmeschluss ist um 19:00'
    );
    await app.tap('delete-data', 'confirm-delete');
    expect([phone.notifications.size, screen.queryAllByTestId('age-yes').length]).toEqual([0, 1]);
  });

  test('a lasting denial greys the toggles, until the player comes back with it allowed', async () => {
    phone.notificationAnswer = { status: 'denied', granted: false, canAskAgain: false };
    await app.start();
    await switchOn('keno');
    expect(screen.getByTestId('reminder-keno')).toBeDisabled();
    shows('Notifications are switched off');
    phone.notificationPermission = { status: 'granted', granted: true };
    await app.foreground();
    expect(screen.getByTestId('reminder-keno')).toBeEnabled();
    expect(screen.queryByTestId('reminder-annuityYear')).toBeNull();
  });

  test('the last one of each game asks to open the app, and the limit of 64 loses none', async () => {
    const bodiesOf = (gameId) =>
      [...phone.notifications.values()]
        .filter(({ content }) => content.data.gameId === gameId)
        .map(({ content }) => content.body);
    const asksToOpen = (body) => body.includes('Open the app');
    await app.start();
    await switchOn('lotto');
    await app.tap('reminder-jackpot', 'reminder-keno');
    expect(phone.notifications.size).toBe(64);
    for (const bodies of ['lotto', 'jackpot', 'keno'].map(bodiesOf)) {
      expect(bodies.findIndex(asksToOpen)).toBe(bodies.length - 1);
    }
    await app.tap('reminder-keno');
    expect(['lotto', 'jackpot', 'keno'].map((id) => bodiesOf(id).length)).toEqual([17, 16, 0]);
    expect(bodiesOf('lotto').findIndex(asksToOpen)).toBe(16);
  });

  test('without draws the switch is off and says why, until they load', async () => {
    const { preferences } = storesOn(app.disk.connect());
    await preferences
      .getState()
      .choose({ ageConfirmed: true, reminders: [{ ...reminderFor([], 'lotto'), enabled: true }] });
    phone.notificationPermission = phone.notificationAnswer;
    app.intercept = async ({ url }, send) =>
      url.includes('gameId=lotto') ? { status: 502, data: {}, headers: {} } : send();
    await app.launch();
    await app.tap('open-settings', 'open-reminders');
    expect(screen.getByTestId('reminder-lotto')).not.toBeChecked();
    expect(screen.getByTestId('reminder-lotto')).toBeDisabled();
    expect(screen.getByTestId('reminder-keno')).toBeEnabled();
    shows('No reminder until the next draws are loaded');
    app.intercept = undefined;
    await app.tap('retry');
    expect(screen.getByTestId('reminder-lotto')).toBeChecked();
    expect(phone.notifications.size).toBe(17);
  });

  if (Platform.OS === 'android') {
    test.each([
      ['the channel', { channelOff: true }],
      [
        'the whole app',
        { notificationPermission: { status: 'denied', granted: true, canAskAgain: true } },
      ],
    ])('with %s silenced in the settings, the switches are off', async (_, change) => {
      await app.start();
      await switchOn('lotto');
      Object.assign(phone, change);
      await app.foreground();
      expect(screen.getByTestId('reminder-lotto')).not.toBeChecked();
      shows('Notifications are switched off');
    });
  }

  test('a tap above an open editor leaves that slip as it is', async () => {
    await app.start();
    await app.tap('jackpot-lotto', 'number-7');
    await app.rest(() =>
      phone.emit('notification', {
        notification: { request: { content: { data: { gameId: 'keno' } } } },
      })
    );
    await app.tap('quick-tip', 'add-to-basket');
    expect(await app.stored('basket')).toMatchObject([{ slip: { gameId: 'keno' } }]);
    shows('1 of 6 picked');
  });

  test('a tap opens the game, also from a cold start', async () => {
    phone.tappedNotification = {
      notification: { request: { content: { data: { gameId: 'keno' } } } },
    };
    await app.start();
    expect(screen.getByTestId('number-70')).toBeOnTheScreen();
  });
});
