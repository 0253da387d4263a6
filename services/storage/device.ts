// The phone's key-value store.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValue } from './keyValue';

export const deviceKeyValue: KeyValue = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
};
