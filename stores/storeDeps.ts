// The services that the stores depend on.
import type { Language } from '../domain/common/language';
import type { BackendClient } from '../services/backendClient';
import type { ReminderService } from '../services/reminders/reminderService';
import type { LocalData } from '../services/storage/localData';
import type { WebsiteBrowser } from '../services/websiteBrowser';

export interface StoreDeps {
  data: LocalData;
  backend: BackendClient;
  browser: WebsiteBrowser;
  reminders: ReminderService;
  /** The backend's time. `createStores` is given the phone's, and corrects it. */
  clock: () => number;
  uptime: () => number;
  newId: () => string;
  phoneLanguage: Language;
  /** Announces how many of the slips that were sent have been entered. */
  onEntered: (entered: number, sent: number) => void;
}
