// Which deadline reminders should be waiting on the phone.
import * as z from 'zod';

import { MINUTE_MS } from '../common/dates';
import { isOpen } from '../slips/term';
import type { Draw } from './draw';

export const LEAD_MINUTES = [30, 60, 120] as const;
/** iOS keeps only the soonest 64. */
export const MAX_REMINDERS = 64;

/** An annual ticket's setting stands for the reminder before a ticket's end, and has no lead. */
export const reminderSettingSchema = z.object({
  gameId: z.string(),
  enabled: z.boolean(),
  leadMin: z.literal(LEAD_MINUTES),
  pushToken: z.string(),
});
export type ReminderSetting = z.infer<typeof reminderSettingSchema>;

export function reminderFor(settings: readonly ReminderSetting[], gameId: string): ReminderSetting {
  const unset = { gameId, enabled: false, leadMin: 60, pushToken: '' } as const;
  return settings.find((setting) => setting.gameId === gameId) ?? unset;
}

export interface PlannedReminder {
  gameId: string;
  fireAt: number;
  deadlineAt: string;
  /** No other follows for this game until the app is opened again. */
  last: boolean;
}

export function planReminders(
  settings: readonly ReminderSetting[],
  drawsOf: (gameId: string) => readonly Draw[],
  now: number,
  room: number
): PlannedReminder[] {
  const soonest = settings
    .filter((setting) => setting.enabled)
    .flatMap(({ gameId, leadMin }) =>
      drawsOf(gameId)
        .filter((draw) => isOpen(draw, now))
        .map(({ deadlineAt }) => ({
          gameId,
          deadlineAt,
          fireAt: Date.parse(deadlineAt) - leadMin * MINUTE_MS,
        }))
    )
    .filter(({ fireAt }) => fireAt > now)
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, room);
  const lastOf = new Map(soonest.map((reminder) => [reminder.gameId, reminder]));
  return soonest.map((reminder) => ({
    ...reminder,
    last: lastOf.get(reminder.gameId) === reminder,
  }));
}
