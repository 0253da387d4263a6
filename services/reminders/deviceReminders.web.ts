// A browser cannot schedule notifications.
import { memoryReminders } from './memoryReminders';
import type { ReminderService } from './reminderService';

export const deviceReminders: ReminderService = memoryReminders('unsupported');
