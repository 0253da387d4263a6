// Wires the stores to the device's browser, notifications, clock and language.
import { getLocales } from 'expo-localization';

import { i18nFor } from '../i18n/i18n';
import type { BackendClient } from '../services/backendClient';
import { inAppBrowser } from '../services/inAppBrowser';
import { newId } from '../services/randomness';
import { deviceReminders } from '../services/reminders/deviceReminders';
import type { KeyValue } from '../services/storage/keyValue';
import { uptime } from '../services/uptime';
import { createStores, type Stores } from './createStores';
import { showToast } from './toastStore';

export function deviceStores(keyValue: KeyValue, backend: BackendClient): Stores {
  const stores: Stores = createStores(keyValue, {
    backend,
    browser: inAppBrowser,
    reminders: deviceReminders,
    clock: () => Date.now(),
    uptime,
    newId,
    phoneLanguage: getLocales()[0]?.languageCode === 'en' ? 'en' : 'de',
    onEntered(entered, sent) {
      const { t } = i18nFor(stores.preferences.getState().language);
      if (entered === sent) showToast({ tone: 'good', text: t('handover.toast', { count: sent }) });
      else showToast({ tone: 'error', text: t('handover.enteredSome', { entered, sent }) });
    },
  });

  return stores;
}
