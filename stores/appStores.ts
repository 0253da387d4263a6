// The app's own stores, on the real device.
import { getLocales } from 'expo-localization';

import { wordingFor } from '../i18n/wording';
import { BACKEND_URL } from '../services/backendAddress';
import { backendClient } from '../services/backendClient';
import { inAppBrowser } from '../services/inAppBrowser';
import { newId } from '../services/randomness';
import { deviceReminders } from '../services/reminders/deviceReminders';
import { deviceKeyValue } from '../services/storage/device';
import { createStores, type Stores } from './createStores';
import { showToast } from './toastStore';

export const stores: Stores = createStores(deviceKeyValue, {
  backend: backendClient(BACKEND_URL),
  browser: inAppBrowser,
  reminders: deviceReminders,
  clock: () => Date.now(),
  newId,
  phoneLanguage: getLocales()[0]?.languageCode === 'en' ? 'en' : 'de',
  onEntered(count) {
    const { t } = wordingFor(stores.preferences.getState().language);
    showToast({ tone: 'good', text: t('handover.toast', { count }) });
  },
});

export const {
  device: useDevice,
  preferences: usePreferences,
  content: useContent,
  basket: useBasket,
  favourites: useFavourites,
  checks: useChecks,
  handover: useHandover,
  reminders: useReminders,
} = stores;
