// Records that are read by their id, each in a page of its own, so that one costs the same among any number.
import { taskQueue } from '../../utils/taskQueue';
import { decodePage, encodePage, NewerFormat } from './format';
import type { KeyValue } from './keyValue';
import type { RecordType } from './migrate';
import type { StorageFaultKind } from './pagedList';
import { withQuarantineReleased } from './quarantine';

export interface Found<T> {
  record?: T;
  /** False if it could not be read. It is then not known to be absent. */
  intact: boolean;
}

export interface KeyedRecords<T> {
  /** It reports faults and never throws. */
  read: (ids: readonly string[]) => Promise<Found<T>[]>;
  /** Stores the record, or removes it if there is none. Throws if it could not. */
  write: (id: string, record: T | undefined) => Promise<void>;
  pauseFor: (wipe: () => Promise<void>) => Promise<void>;
}

export function openKeyedRecords<T>(
  store: KeyValue,
  options: RecordType<T> & { name: string },
  report: (kind: StorageFaultKind) => void
): KeyedRecords<T> {
  const queue = taskQueue();
  const keyOf = (id: string): string => `${options.name}/id/${id}`;

  async function readOne(id: string): Promise<Found<T>> {
    try {
      const text = await store.get(keyOf(id));
      if (text == null) return { intact: true };
      const page = decodePage(text, options);
      if (page.damaged) {
        report('damaged');
        await store.set(keyOf(id), encodePage(page, options)).catch(() => undefined);
      }
      const { records } = withQuarantineReleased(page, options, () => false) ?? page;
      return { record: records[0], intact: true };
    } catch (error) {
      report(error instanceof NewerFormat ? 'newer' : 'unreadable');
      return { intact: false };
    }
  }

  return {
    read: (ids) => queue(() => Promise.all(ids.map(readOne))),

    write: (id, record) =>
      queue(async () => {
        try {
          if (record === undefined) await store.remove([keyOf(id)]);
          else
            await store.set(keyOf(id), encodePage({ records: [record], quarantine: [] }, options));
        } catch (error) {
          report('writeFailed');
          throw error;
        }
      }),

    pauseFor: queue,
  };
}
