// The notifications that the settings call for, in the player's language.
import {
  MAX_REMINDERS,
  planReminders,
  reminderFor,
  type ReminderSetting,
} from '../domain/content/reminders';
import { findGame } from '../domain/games/game';
import { planEndReminders } from '../domain/orders/endReminders';
import type { RunningOrder } from '../domain/orders/orderWatch';
import type { I18n } from '../i18n/i18n';
import type { ReminderContent } from '../services/reminders/reminderService';
import { drawsOf, gamesOf, type ContentState } from './contentStore';

/** Tickets' ends come first, but leave most of the room to the deadlines. */
const MAX_END_REMINDERS = 16;

export interface PlannedNotification {
  gameId: string;
  fireAt: number;
  content: ReminderContent;
}

export interface ReminderFacts {
  settings: readonly ReminderSetting[];
  feed: ContentState;
  orders: readonly RunningOrder[];
  now: number;
}

export function planNotifications(
  { t, format }: I18n,
  { settings, feed, orders, now }: ReminderFacts
): PlannedNotification[] {
  const games = gamesOf(feed);
  const ends = planEndReminders(orders, games, now)
    .filter(({ gameId }) => reminderFor(settings, gameId).enabled)
    .slice(0, MAX_END_REMINDERS)
    .map(({ gameId, fireAt, orderNumber, lastDate }) => {
      const body = t('reminders.endNotification', { date: format.date(lastDate) });
      return { gameId, fireAt, body, orderNumber };
    });
  const deadlines = planReminders(
    settings.filter(({ gameId }) => !findGame(games, gameId)?.annual),
    (gameId) => drawsOf(feed, findGame(games, gameId)),
    now,
    MAX_REMINDERS - ends.length
  ).map(({ gameId, fireAt, deadlineAt, last }) => {
    const time = format.clock(deadlineAt);
    const body = t(last ? 'reminders.lastNotification' : 'reminders.notification', { time });
    return { gameId, fireAt, body };
  });
  return [...ends, ...deadlines].map(({ gameId, fireAt, ...content }) => {
    const title = findGame(games, gameId)?.name ?? gameId;
    return { gameId, fireAt, content: { ...content, title, channel: t('reminders.title') } };
  });
}
