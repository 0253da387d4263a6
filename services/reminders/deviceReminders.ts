// Reminders as on-device notifications.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderPermission, ReminderService } from './reminderService';

const CHANNEL_ID = 'deadlines';

// Without a handler, nothing shows while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function channelIsOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function permissionOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<ReminderPermission> {
  // A fresh Android 13 install reports `denied` before it has ever asked.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  // Android still reports `granted` when the app or its channel is silenced in the settings.
  return status === 'denied' || (await channelIsOff()) ? 'denied' : 'granted';
}

let channelName: string | undefined;

async function nameChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android' || name === channelName) return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
  channelName = name;
}

export const deviceReminders: ReminderService = {
  async schedule(gameId, fireAt, { title, body, channel, orderNumber }) {
    await nameChannel(channel);
    await Notifications.scheduleNotificationAsync({
      identifier: [gameId, fireAt.toISOString(), orderNumber].filter(Boolean).join('@'),
      content: { title, body, data: { gameId, ...(orderNumber && { orderNumber }) }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  },

  async cancel(gameId) {
    if (gameId === undefined) return Notifications.cancelAllScheduledNotificationsAsync();
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(`${gameId}@`)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
  },

  async waitingGames() {
    const waiting = await Notifications.getAllScheduledNotificationsAsync();
    return waiting.map(({ content }) => String(content.data?.gameId));
  },

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission(channel) {
    // Android shows its prompt only once a channel exists.
    await nameChannel(channel);
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  onTap(listener) {
    const take = (response: Notifications.NotificationResponse | null): void => {
      const { gameId, orderNumber } = response?.notification.request.content.data ?? {};
      if (typeof gameId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(gameId, typeof orderNumber === 'string' ? orderNumber : undefined);
    };
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
