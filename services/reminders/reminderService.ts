// Reminders of deadlines and of tickets' ends, without a push vendor.

/** `denied` only when the system will not ask again. `unsupported` on the web. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export function isBlocked(permission: ReminderPermission): permission is 'denied' | 'unsupported' {
  return permission === 'denied' || permission === 'unsupported';
}

export interface ReminderContent {
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channel: string;
  /** The order that a tap opens, in place of the game. It is not shown. */
  orderNumber?: string;
}

export interface ReminderService {
  /** Adds one reminder to the game's others. */
  schedule: (gameId: string, fireAt: Date, content: ReminderContent) => Promise<void>;
  /** Removes every reminder of the game, or without one all reminders. */
  cancel: (gameId?: string) => Promise<void>;
  /** The games for which the phone holds a reminder. */
  waitingGames: () => Promise<string[]>;
  permission: () => Promise<ReminderPermission>;
  requestPermission: (channel: string) => Promise<ReminderPermission>;
  /** Calls back for each tapped reminder, the one that started the app included. */
  onTap: (listener: (gameId: string, orderNumber?: string) => void) => () => void;
}
