// The one storage layer behind every store: shelves of records, single values, and the wipe.
import type * as z from 'zod';

import type { KeyValue } from './keyValue';
import type { MigrationStep } from './migrate';
import { openShelf, type Shelf, type ShelfOptions, type StorageFaultKind } from './shelf';

export interface StorageFault {
  /** The shelf's name. */
  name: string;
  kind: StorageFaultKind;
}

export interface StoredValue<T> {
  read: () => Promise<T | undefined>;
  /** Throws if it was not stored, as over a value that cannot be read. */
  write: (value: T) => Promise<void>;
}

export interface LocalData {
  shelf: <T>(options: ShelfOptions<T>) => Shelf<T>;
  value: <T>(
    name: string,
    schema: z.ZodType<T>,
    migrations?: readonly MigrationStep[]
  ) => StoredValue<T>;
  wipe: () => Promise<void>;
}

export function openLocalData(store: KeyValue, report: (fault: StorageFault) => void): LocalData {
  const pauses: Shelf<unknown>['pauseFor'][] = [];

  function shelf<T>(options: ShelfOptions<T>): Shelf<T> {
    const opened = openShelf(store, options, (kind) => report({ name: options.name, kind }));
    pauses.push(opened.pauseFor);
    return opened;
  }

  return {
    shelf,

    value(name, schema, migrations) {
      const single = shelf({ name, schema: () => schema, migrations, idOf: () => name });
      return {
        read: async () => (await single.read()).records[0],
        async write(value) {
          await single.update(({ intact }) => {
            if (!intact) throw new Error(`The value ${name} cannot be read, so it is not replaced`);
            return [value];
          });
        },
      };
    },

    /** Runs once every shelf is idle, and holds them all until it is done. */
    wipe() {
      const removeAll = async (): Promise<void> => {
        const keys = [...(await store.keys())];
        if (keys.length > 0) await store.remove(keys);
      };
      return pauses.reduce<() => Promise<void>>((inner, pause) => () => pause(inner), removeAll)();
    },
  };
}
