// Deadline reminders, without a push vendor.

/** `denied` only when the system will not ask again. `unsupported` on the web. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface ReminderText {
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channel: string;
}

export interface ReminderService {
  /** Adds one reminder to the game's others. */
  schedule: (gameId: string, fireAt: Date, text: ReminderText) => Promise<void>;
  /** Removes every reminder of the game, or without one all reminders. */
  cancel: (gameId?: string) => Promise<void>;
  /** The games for which the phone holds a reminder. */
  waitingGames: () => Promise<string[]>;
  permission: () => Promise<ReminderPermission>;
  requestPermission: (channel: string) => Promise<ReminderPermission>;
  /** Calls back for each tapped reminder, the one that started the app included. */
  onTap: (listener: (gameId: string) => void) => () => void;
}
