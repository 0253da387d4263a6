// The one storage layer behind every store: lists of records, records by id, single values, and the wipe.
import type * as z from 'zod';

import { openKeyedRecords, type KeyedRecords } from './keyedRecords';
import type { KeyValue } from './keyValue';
import type { MigrationStep, RecordType } from './migrate';
import {
  openPagedList,
  type PagedList,
  type ListOptions,
  type StorageFaultKind,
} from './pagedList';

export interface StorageFault {
  /** The list's name. */
  name: string;
  kind: StorageFaultKind;
}

export interface StoredValue<T> {
  read: () => Promise<T | undefined>;
  /** Throws if it was not stored, as over a value that cannot be read. */
  write: (value: T) => Promise<void>;
}

export interface LocalData {
  list: <T>(options: ListOptions<T>) => PagedList<T>;
  keyed: <T>(options: RecordType<T> & { name: string }) => KeyedRecords<T>;
  value: <T>(
    name: string,
    schema: z.ZodType<T>,
    migrations?: readonly MigrationStep[]
  ) => StoredValue<T>;
  wipe: () => Promise<void>;
}

export function openLocalData(store: KeyValue, report: (fault: StorageFault) => void): LocalData {
  const pauses: PagedList<unknown>['pauseFor'][] = [];
  // A list without an index looks among all keys for its pages, before it writes any. So one look
  // serves every list, which matters beside thousands of keyed records.
  let scan: Promise<readonly string[]> | undefined;
  const listStore: KeyValue = {
    ...store,
    keys: () =>
      (scan ??= store.keys().catch((error: unknown) => {
        scan = undefined;
        throw error;
      })),
  };

  function list<T>(options: ListOptions<T>): PagedList<T> {
    const opened = openPagedList(listStore, options, (kind) =>
      report({ name: options.name, kind })
    );
    pauses.push(opened.pauseFor);
    return opened;
  }

  return {
    list,

    keyed(options) {
      const { name } = options;
      const opened = openKeyedRecords(store, options, (kind) => report({ name, kind }));
      pauses.push(opened.pauseFor);
      return opened;
    },

    value(name, schema, migrations) {
      const single = list({ name, schema: () => schema, migrations, idOf: () => name });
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

    /** Runs once every list is idle, and holds them all until it is done. */
    wipe() {
      const removeAll = async (): Promise<void> => {
        scan = undefined;
        const keys = [...(await store.keys())];
        if (keys.length > 0) await store.remove(keys);
      };
      const pauseFrom = (at: number): Promise<void> =>
        at < pauses.length ? pauses[at](() => pauseFrom(at + 1)) : removeAll();
      return pauseFrom(0);
    },
  };
}
