// IndexedDB, because localStorage is full at about 4,100 favourites.
import { delMany, get, keys, set } from 'idb-keyval';

import type { KeyValue } from './keyValue';

export const deviceKeyValue: KeyValue = { get, set, remove: delMany, keys };
