// An ordered list of records, read page by page. An edit is stored whole or not at all: it either
// rewrites one page in place, or writes fresh pages and then switches the index to them.
import { taskQueue } from '../../utils/taskQueue';
import { logFailure } from '../log';
import { changedSpan, deletedPlaces } from './changedSpan';
import {
  decodeIndex,
  decodePage,
  encodeIndex,
  encodePage,
  intoPages,
  NewerFormat,
  withoutRecords,
  type QuarantinedLine,
  type PageContent,
} from './format';
import type { KeyValue } from './keyValue';
import type { RecordType } from './migrate';
import { withQuarantineReleased } from './quarantine';

/** Among more keys, a list that was never written gets an index, to spare each start the search. */
const FEW_KEYS = 200;

export type StorageFaultKind = 'damaged' | 'unreadable' | 'newer' | 'writeFailed';

export interface ListOptions<T> extends RecordType<T> {
  name: string;
  /** A record's identity. A quarantined record is dropped once another has the same one. */
  idOf?: (record: Partial<T>) => unknown;
  /** Restores the order of pages after the index was lost. */
  compare?: (a: T, b: T) => number;
}

export interface ListView<T> {
  records: T[];
  /** Further pages have not been asked for yet. */
  more: boolean;
  /** False while some of what was asked for cannot be read. The list is then not known to be empty. */
  intact: boolean;
}

export interface PagedList<T> {
  /** Reads on until it has `count` records. It reports faults and never throws. */
  read: (count?: number) => Promise<ListView<T>>;
  /** Edits what has been read, at least `count` records. Throws if the edit was not stored. */
  update: (edit: (view: ListView<T>) => T[], count?: number) => Promise<ListView<T>>;
  /** Queues this list's reads and writes behind `wipe`, and forgets what it had read. */
  pauseFor: (wipe: () => Promise<void>) => Promise<void>;
}

interface Page<T> {
  id: number;
  /** Undefined until it has been read. */
  records?: T[];
  tried?: boolean;
  /** Stored in the page, so that one write both restores a record and removes its line. */
  quarantine?: QuarantinedLine[];
}

export function openPagedList<T>(
  store: KeyValue,
  options: ListOptions<T>,
  report: (kind: StorageFaultKind) => void
): PagedList<T> {
  const { name, compare, idOf } = options;
  const queue = taskQueue();
  const indexKey = `${name}/index`;
  const pagePrefix = `${name}/page/`;
  const pageKey = (id: number): string => pagePrefix + id;
  let pages: Page<T>[] | undefined;
  let retired: number[] = [];

  function reportRead(error: unknown): void {
    logFailure('storage.read', error);
    report(error instanceof NewerFormat ? 'newer' : 'unreadable');
  }

  async function keepDamagedIndex(text: string): Promise<void> {
    let copy = 1;
    while ((await store.get(`aside/${indexKey}/${copy}`)) != null) copy += 1;
    await store.set(`aside/${indexKey}/${copy}`, text);
  }

  async function writePage(page: Page<T>, content: PageContent<T>): Promise<void> {
    await store.set(pageKey(page.id), encodePage(content, options));
    Object.assign(page, content);
  }

  async function readPage(page: Page<T>): Promise<void> {
    page.tried = true;
    try {
      const { damaged, ...content } = decodePage(
        (await store.get(pageKey(page.id))) ?? '',
        options
      );
      Object.assign(page, content);
      if (!damaged) return;
      report('damaged');
      // On a full disk the page stays as it is, and is reported again at the next start.
      await writePage(page, content).catch(() => undefined);
    } catch (error) {
      reportRead(error);
    }
  }

  async function releaseQuarantine(all: Page<T>[]): Promise<void> {
    const holding = all.filter(({ quarantine }) => quarantine?.length);
    if (holding.length === 0) return;
    const ids = new Set(idOf && all.flatMap(({ records = [] }) => records.map(idOf)));
    for (const page of holding) {
      const { records = [], quarantine = [] } = page;
      const next = withQuarantineReleased({ records, quarantine }, options, (one) =>
        ids.has(idOf?.(one))
      );
      // On a full disk the lines stay quarantined until a later read.
      if (next) await writePage(page, next).catch(() => undefined);
    }
  }

  async function rebuildIndex(damagedText: string | null | undefined): Promise<Page<T>[]> {
    const allKeys = await store.keys();
    const keys = allKeys.filter((key) => key.startsWith(pagePrefix));
    const found = keys.map((key): Page<T> => ({ id: Number(key.slice(pagePrefix.length)) }));
    found.sort((a, b) => a.id - b.id);
    await Promise.all(found.map(readPage));
    if (compare) {
      found.sort(({ records: a }, { records: b }) =>
        a?.length && b?.length ? compare(a[0], b[0]) : 0
      );
    }
    const index = encodeIndex({ pages: found.map(({ id }) => id), retired: [] });
    if (damagedText != null) {
      report('damaged');
      await keepDamagedIndex(damagedText);
      await store.set(indexKey, index);
    } else if (allKeys.length > FEW_KEYS) await store.set(indexKey, index).catch(() => undefined);
    return found;
  }

  async function readIndex(): Promise<Page<T>[]> {
    const text = await store.get(indexKey);
    const index = text == null ? undefined : decodeIndex(text);
    retired = index?.retired ?? [];
    return index ? index.pages.map((id) => ({ id })) : rebuildIndex(text);
  }

  function view(): ListView<T> {
    const tried = pages?.filter((page) => page.tried) ?? [];
    return {
      records: tried.flatMap((page) => page.records ?? []),
      more: tried.length < (pages?.length ?? 0),
      intact: pages !== undefined && tried.every((page) => page.records),
    };
  }

  async function load(count: number): Promise<void> {
    try {
      pages ??= await readIndex();
    } catch (error) {
      return reportRead(error);
    }
    let known = 0;
    for (const page of pages) {
      if (known >= count && !page.tried) break;
      if (!page.records) await readPage(page);
      known += page.records?.length ?? 0;
    }
    await releaseQuarantine(pages);
  }

  async function switchPages(all: Page<T>[], replaced: Page<T>[], chunks: T[][]): Promise<void> {
    const firstId =
      [...all.map(({ id }) => id), ...retired].reduce((a, b) => Math.max(a, b), 0) + 1;
    const contents: PageContent<T>[] = [
      ...chunks.map((records) => ({ records, quarantine: [] })),
      // Each page's lines move to a page of their own, since together they could outgrow one.
      ...replaced.flatMap(({ quarantine }) =>
        quarantine?.length ? [{ records: [], quarantine }] : []
      ),
    ];
    const fresh = contents.map((_, i): Page<T> => ({ id: firstId + i, tried: true }));
    const gone = new Set(replaced);
    const at = Math.max(0, all.indexOf(replaced[0]));
    const next = [
      ...all.slice(0, at),
      ...fresh,
      ...all.slice(at).filter((page) => !gone.has(page)),
    ];
    const stale = [...retired, ...replaced.map(({ id }) => id)];
    const discard = (ids: number[]): Promise<boolean> =>
      ids.length === 0
        ? Promise.resolve(true)
        : store.remove(ids.map(pageKey)).then(
            () => true,
            () => false
          );
    try {
      for (const [i, page] of fresh.entries()) await writePage(page, contents[i]);
      await store.set(indexKey, encodeIndex({ pages: next.map(({ id }) => id), retired: stale }));
    } catch (error) {
      await discard(fresh.map(({ id }) => id));
      throw error;
    }
    pages = next;
    retired = (await discard(stale)) ? [] : stale;
  }

  async function rewrite(all: Page<T>[], replaced: Page<T>[], records: T[]): Promise<void> {
    const chunks = intoPages(records);
    const quarantine = replaced[0]?.quarantine ?? [];
    const staysEmpty = chunks.length === 0 && (all.length === 1 || quarantine.length > 0);
    const inPlace = replaced.length === 1 && (chunks.length === 1 || staysEmpty);
    if (!inPlace) return switchPages(all, replaced, chunks);
    await writePage(replaced[0], { records, quarantine });
  }

  /** Needs no free space, unlike a rewrite: migrated records may be larger than the stored ones. */
  async function deleteLines(page: Page<T>, places: number[], records: T[]): Promise<void> {
    const text = await store.get(pageKey(page.id));
    await store.set(pageKey(page.id), withoutRecords(text ?? '', options, places));
    page.records = records;
  }

  async function commit(all: Page<T>[], next: T[]): Promise<void> {
    const readable = all.filter((page) => page.records);
    const span = changedSpan(
      readable.map((page) => page.records ?? []),
      next
    );
    if (!span) return;
    const replaced = readable.slice(span.start, span.end);
    try {
      await rewrite(all, replaced, span.records);
    } catch (error) {
      const [page, ...others] = replaced;
      const places = others.length === 0 && deletedPlaces(page?.records ?? [], span.records);
      if (!places) throw error;
      await deleteLines(page, places, span.records);
    }
  }

  return {
    read: (count = Infinity) =>
      queue(async () => {
        await load(count);
        return view();
      }),

    update: (edit, count = Infinity) =>
      queue(async () => {
        await load(count);
        try {
          if (!pages) throw new Error(`The list ${name} cannot be read, so it is not written`);
          await commit(pages, edit(view()));
        } catch (error) {
          logFailure('storage.write', error);
          report('writeFailed');
          throw error;
        }
        return view();
      }),

    pauseFor: (wipe) =>
      queue(async () => {
        pages = undefined;
        await wipe();
      }),
  };
}
