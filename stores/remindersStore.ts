// Keeps the phone's scheduled reminders equal to what the settings and the feed call for.
import { create } from 'zustand';

import { planReminders, reminderFor, type ReminderSetting } from '../domain/content/reminders';
import { findGame } from '../domain/games/game';
import { i18nFor } from '../i18n/i18n';
import { logFailure } from '../services/log';
import type { ReminderPermission } from '../services/reminders/reminderService';
import { taskQueue } from '../utils/taskQueue';
import type { ClockState } from './clockStore';
import { drawsOf, gamesOf, type ContentState } from './contentStore';
import type { BoundStore } from './listState';
import type { PreferencesState } from './preferencesStore';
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
  clock: BoundStore<ClockState>;
}

export function createRemindersStore(
  { reminders }: StoreDeps,
  { preferences, content, clock }: OtherStores
): BoundStore<RemindersState> {
  const queue = taskQueue();
  const scheduled = new Map<string, string>();

  async function reschedule(always: boolean): Promise<void> {
    const { reminders: settings, language } = preferences.getState();
    const { t, format } = i18nFor(language);
    const feed = content.getState();
    const gameOf = (id: string): ReturnType<typeof findGame> => findGame(gamesOf(feed), id);
    const { now, offsetMs } = clock.getState();
    const plan = planReminders(settings, (id) => drawsOf(feed, gameOf(id)), now());
    const changed = settings
      // Without the feed, what is scheduled is the best that is known.
      .filter(({ gameId, enabled }) => !enabled || drawsOf(feed, gameOf(gameId)).length > 0)
      .map(({ gameId }) => {
        const title = gameOf(gameId)?.name ?? gameId;
        const own = plan.filter((reminder) => reminder.gameId === gameId);
        return {
          gameId,
          title,
          own,
          fingerprint: JSON.stringify([language, title, own, offsetMs]),
        };
      })
      .filter(({ gameId, fingerprint }) => always || scheduled.get(gameId) !== fingerprint);
    // Cancel all before adding any: iOS drops whatever exceeds its limit, even for a moment.
    for (const { gameId } of changed) {
      scheduled.delete(gameId);
      await reminders.cancel(gameId);
    }
    for (const { gameId, title, own, fingerprint } of changed) {
      for (const { fireAt, deadlineAt, last } of own) {
        // The phone fires by its own clock.
        await reminders.schedule(gameId, new Date(fireAt - offsetMs), {
          title,
          body: t(last ? 'reminders.lastNotification' : 'reminders.notification', {
            time: format.clock(deadlineAt),
          }),
          channel: t('reminders.title'),
        });
      }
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
