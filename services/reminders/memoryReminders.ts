// The reminder service that only records its calls: for tests, and for the web, which cannot schedule.
import type { ReminderPermission, ReminderService, ReminderContent } from './reminderService';

export interface MemoryReminders extends ReminderService {
  scheduled: () => { gameId: string; fireAt: Date; content: ReminderContent }[];
}

export function memoryReminders(permission: ReminderPermission): MemoryReminders {
  let scheduled: ReturnType<MemoryReminders['scheduled']> = [];
  return {
    scheduled: () => scheduled,
    async schedule(gameId, fireAt, content) {
      scheduled.push({ gameId, fireAt, content });
    },
    async cancel(gameId) {
      scheduled = scheduled.filter((reminder) => reminder.gameId !== (gameId ?? reminder.gameId));
    },
    waitingGames: async () => scheduled.map(({ gameId }) => gameId),
    permission: async () => permission,
    requestPermission: async () => permission,
    onTap: () => () => undefined,
  };
}
