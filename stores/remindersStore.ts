// Keeps the phone's scheduled reminders equal to what the settings, feed and tickets call for.
import { create } from 'zustand';

import { reminderFor, type ReminderSetting } from '../domain/content/reminders';
import { findGame } from '../domain/games/game';
import { isRunning } from '../domain/orders/orderWatch';
import { i18nFor } from '../i18n/i18n';
import { logFailure } from '../services/log';
import type { ReminderPermission } from '../services/reminders/reminderService';
import { taskQueue } from '../utils/taskQueue';
import type { ChecksState } from './checksStore';
import type { ClockState } from './clockStore';
import { drawsOf, gamesOf, type ContentState } from './contentStore';
import type { BoundStore } from './listState';
import type { PreferencesState } from './preferencesStore';
import { planNotifications } from './reminderPlan';
import type { StoreDeps } from './storeDeps';

export interface RemindersState {
  permission: ReminderPermission;
  /** The phone refused to schedule. */
  failed: boolean;
  /** Games that are switched on, but for which the phone holds no reminder. */
  unscheduled: string[];
  /** With `always`, also where nothing changed: a newly allowed exact alarm needs scheduling anew. */
  sync: (options?: { always: boolean }) => Promise<void>;
  choose: (gameId: string, change: Partial<ReminderSetting>) => Promise<void>;
}

interface OtherStores {
  preferences: BoundStore<PreferencesState>;
  content: BoundStore<ContentState>;
  checks: BoundStore<ChecksState>;
  clock: BoundStore<ClockState>;
}

export function createRemindersStore(
  { reminders }: StoreDeps,
  { preferences, content, checks, clock }: OtherStores
): BoundStore<RemindersState> {
  const queue = taskQueue();
  const scheduled = new Map<string, string>();

  async function reschedule(always: boolean): Promise<void> {
    const { reminders: settings, language } = preferences.getState();
    if (settings.some(({ enabled }) => enabled)) await checks.getState().loadWatched();
    const feed = content.getState();
    const { now, offsetMs } = clock.getState();
    const orders = checks.getState().watched.filter(isRunning);
    const plan = planNotifications(i18nFor(language), { settings, feed, orders, now: now() });
    const changed = settings
      // Without the feed, what is scheduled is the best that is known.
      .filter(
        ({ gameId, enabled }) =>
          !enabled || drawsOf(feed, findGame(gamesOf(feed), gameId)).length > 0
      )
      .map(({ gameId }) => {
        const own = plan.filter((reminder) => reminder.gameId === gameId);
        return { gameId, own, fingerprint: JSON.stringify([own, offsetMs]) };
      })
      .filter(({ gameId, fingerprint }) => always || scheduled.get(gameId) !== fingerprint);
    // Cancel all before adding any: iOS drops whatever exceeds its limit, even for a moment.
    for (const { gameId } of changed) {
      scheduled.delete(gameId);
      await reminders.cancel(gameId);
    }
    for (const { gameId, own, fingerprint } of changed) {
      // The phone fires by its own clock.
      for (const reminder of own)
        await reminders.schedule(gameId, new Date(reminder.fireAt - offsetMs), reminder.content);
      scheduled.set(gameId, fingerprint);
    }
  }

  async function unscheduledGames(): Promise<string[]> {
    const waiting = await reminders.waitingGames();
    return preferences
      .getState()
      .reminders.filter(({ gameId, enabled }) => enabled && !waiting.includes(gameId))
      .map(({ gameId }) => gameId);
  }

  return create<RemindersState>((set, get) => ({
    permission: 'undetermined',
    failed: false,
    unscheduled: [],

    sync: ({ always } = { always: false }) =>
      queue(async () => {
        try {
          const permission = await reminders.permission();
          set({ permission });
          if (permission === 'granted') await reschedule(always);
          set({ failed: false, unscheduled: await unscheduledGames() });
        } catch (error) {
          logFailure('reminders.sync', error);
          set({ failed: true });
        }
      }),

    async choose(gameId, change) {
      if (change.enabled && get().permission !== 'granted') {
        const { t } = i18nFor(preferences.getState().language);
        const permission = await reminders.requestPermission(t('reminders.title'));
        set({ permission });
        if (permission !== 'granted') return;
      }
      const { reminders: settings, choose } = preferences.getState();
      const others = settings.filter((setting) => setting.gameId !== gameId);
      await choose({ reminders: [...others, { ...reminderFor(settings, gameId), ...change }] });
      await get().sync({ always: true });
    },
  }));
}
