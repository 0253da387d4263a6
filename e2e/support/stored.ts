// What a test starts from: receipts sold at an outlet, and favourites on the phone.
import { join } from 'node:path';

import { favouriteSchema } from '../../domain/slips/favourite';
import { openSqlite } from '../../server/database/connect';
import { openBooks } from '../../server/demo/website/books';
import { openLocalData } from '../../services/storage/localData';

export function sellOnPaper(player, orderNumber, order) {
  const books = openBooks(openSqlite(join(player.dataDir, 'demo-website.sqlite')), new Map());
  books.saveOrders([[orderNumber, order]]);
  books.close();
}

/** Starts the app on Favourites. `slips` holds each one's slip by its name. */
export async function startWithFavourites(player, slips) {
  const values = new Map();
  const store = {
    get: async (key) => values.get(key),
    set: async (key, value) => void values.set(key, value),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    keys: async () => [...values.keys()],
  };
  await openLocalData(store, console.error)
    .list({ name: 'favourites', schema: () => favouriteSchema })
    .update(() =>
      Object.entries(slips).map(([name, slip], sortOrder) => ({ id: name, name, slip, sortOrder }))
    );
  await player.start();
  await player.page.evaluate(
    (entries) =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('keyval', 'readwrite');
          for (const [key, value] of entries) transaction.objectStore('keyval').put(value, key);
          transaction.oncomplete = () => resolve();
        };
      }),
    [...values]
  );
  await player.restart();
  await player.tap('tab-favourites');
}
