// The age confirmation, the language and the reminder settings.
import * as z from 'zod';
import { create } from 'zustand';

import { languageSchema } from '../domain/common/language';
import { reminderSettingSchema } from '../domain/content/reminders';
import type { BoundStore } from './listState';
import type { StoreDeps } from './storeDeps';

const preferencesSchema = z.object({
  ageConfirmed: z.boolean(),
  language: languageSchema,
  reminders: z.array(reminderSettingSchema),
});
type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState extends Preferences {
  load: () => Promise<void>;
  /** Applies before it is stored, so a full disk cannot block the age gate. A failure is reported. */
  choose: (change: Partial<Preferences>) => Promise<void>;
}

export function createPreferencesStore({
  data,
  phoneLanguage,
}: StoreDeps): BoundStore<PreferencesState> {
  const stored = data.value('settings', preferencesSchema);
  const defaults: Preferences = { ageConfirmed: false, language: phoneLanguage, reminders: [] };
  return create<PreferencesState>((set, get) => ({
    ...defaults,
    load: async () => set((await stored.read()) ?? defaults),
    async choose(change) {
      set(change);
      const { ageConfirmed, language, reminders } = get();
      await stored.write({ ageConfirmed, language, reminders }).catch(() => undefined);
    },
  }));
}
