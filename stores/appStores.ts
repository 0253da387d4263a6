// The app's one set of stores.
import { BACKEND_URL } from '../services/backendAddress';
import { backendClient } from '../services/backendClient';
import { deviceKeyValue } from '../services/storage/device';
import { deviceStores } from './deviceStores';

export const stores = deviceStores(deviceKeyValue, backendClient(BACKEND_URL));

export const {
  device: useDevice,
  clock: useClock,
  preferences: usePreferences,
  content: useContent,
  basket: useBasket,
  favourites: useFavourites,
  drafts: useDrafts,
  checks: useChecks,
  handover: useHandover,
  reminders: useReminders,
} = stores;
