// Keeps the phone's scheduled reminders equal to what the settings and the feed call for.
import { create } from 'zustand';

import { planReminders, reminderFor, type ReminderSetting } from '../domain/content/reminders';
import { findGame } from '../domain/games/game';
import { i18nFor } from '../i18n/i18n';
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
    for (const { gameId, enabled } of settings) {
      const game = gameOf(gameId);
      // Without the feed, what is scheduled is the best that is known.
      if (enabled && drawsOf(feed, game).length === 0) continue;
      const own = plan.filter((reminder) => reminder.gameId === gameId);
      const fingerprint = JSON.stringify([language, game?.name, own, offsetMs]);
      if (!always && scheduled.get(gameId) === fingerprint) continue;
      scheduled.delete(gameId);
      await reminders.cancel(gameId);
      for (const { fireAt, deadlineAt } of own) {
        // The phone fires by its own clock.
        await reminders.schedule(gameId, new Date(fireAt - offsetMs), {
          title: game?.name ?? gameId,
          body: t('reminders.notification', { time: format.clock(deadlineAt) }),
          channel: t('reminders.title'),
        });
      }
      scheduled.set(gameId, fingerprint);
    }
  }

  return create<RemindersState>((set, get) => ({
    permission: 'undetermined',
    failed: false,

    sync: ({ always } = { always: false }) =>
      queue(async () => {
        try {
          const permission = await reminders.permission();
          set({ permission });
          if (permission === 'granted') await reschedule(always);
          set({ failed: false });
        } catch {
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
