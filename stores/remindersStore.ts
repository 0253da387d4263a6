// Keeps the phone's scheduled reminders equal to what the settings and the feed call for.
import { create } from 'zustand';

import { findGame } from '../domain/game';
import { planReminders, reminderFor, type ReminderSetting } from '../domain/reminders';
import { wordingFor } from '../i18n/wording';
import type { ReminderPermission } from '../services/reminders/reminderService';
import { serial } from '../utils/serial';
import type { ClockState } from './clockStore';
import { drawsOf, gamesOf, type ContentState } from './contentStore';
import type { Platform } from './platform';
import type { PreferencesState } from './preferencesStore';
import type { Bound } from './shelfState';

export interface RemindersState {
  permission: ReminderPermission;
  /** The phone refused to schedule. */
  failed: boolean;
  /** With `always`, also where nothing changed: a newly allowed exact alarm needs scheduling anew. */
  sync: (options?: { always: boolean }) => Promise<void>;
  choose: (gameId: string, change: Partial<ReminderSetting>) => Promise<void>;
}

interface Neighbours {
  preferences: Bound<PreferencesState>;
  content: Bound<ContentState>;
  clock: Bound<ClockState>;
}

export function createRemindersStore(
  { reminders }: Platform,
  { preferences, content, clock }: Neighbours
): Bound<RemindersState> {
  const queue = serial();
  const scheduled = new Map<string, string>();

  async function reschedule(always: boolean): Promise<void> {
    const { reminders: settings, language } = preferences.getState();
    const { t, format } = wordingFor(language);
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
        const { t } = wordingFor(preferences.getState().language);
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
