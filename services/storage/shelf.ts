// An ordered list of records, read page by page. An edit is stored whole or not at all: it either
// rewrites one page in place, or writes fresh pages and then switches the index to them.
import type * as z from 'zod';

import { serial } from '../../utils/serial';
import { changedSpan } from './changedSpan';
import { decodeIndex, decodePage, encodeIndex, encodePage, intoPages, NewerFormat } from './format';
import type { KeyValue } from './keyValue';

export type StorageFaultKind = 'damaged' | 'unreadable' | 'newer' | 'writeFailed';

export interface ShelfOptions<T> {
  name: string;
  /** Asked for at the first read, since building a schema would hold up the app's start. */
  schema: () => z.ZodType<T>;
  /** Restores the order of pages after the index was lost. */
  compare?: (a: T, b: T) => number;
}

export interface ShelfView<T> {
  records: T[];
  /** Further pages have not been asked for yet. */
  more: boolean;
  /** False while some of what was asked for cannot be read. The list is then not known to be empty. */
  intact: boolean;
}

export interface Shelf<T> {
  /** Reads on until it has `count` records. It reports faults and never throws. */
  read: (count?: number) => Promise<ShelfView<T>>;
  /** Edits what has been read, at least `count` records. Throws if the edit was not stored. */
  update: (edit: (view: ShelfView<T>) => T[], count?: number) => Promise<ShelfView<T>>;
  /** Holds this shelf's work back while `wipe` runs, and forgets what it had read. */
  pauseFor: (wipe: () => Promise<void>) => Promise<void>;
}

interface Page<T> {
  id: number;
  /** Undefined until it has been read. */
  records?: T[];
  tried?: boolean;
  /** The stored text of a damaged page, until it has been set aside. */
  damaged?: string;
}

export function openShelf<T>(
  store: KeyValue,
  { name, schema, compare }: ShelfOptions<T>,
  report: (kind: StorageFaultKind) => void
): Shelf<T> {
  const queue = serial();
  const indexKey = `${name}/index`;
  const pagePrefix = `${name}/page/`;
  const pageKey = (id: number): string => pagePrefix + id;
  let pages: Page<T>[] | undefined;
  let retired: number[] = [];

  const reportRead = (error: unknown): void =>
    report(error instanceof NewerFormat ? 'newer' : 'unreadable');

  async function setAside(key: string, text: string): Promise<void> {
    let copy = 1;
    while ((await store.get(`aside/${key}/${copy}`)) != null) copy += 1;
    await store.set(`aside/${key}/${copy}`, text);
  }

  async function rescue(page: Page<T>): Promise<void> {
    if (page.damaged === undefined) return;
    await setAside(pageKey(page.id), page.damaged);
    await store.set(pageKey(page.id), encodePage(page.records ?? []));
    page.damaged = undefined;
  }

  async function readPage(page: Page<T>): Promise<void> {
    page.tried = true;
    try {
      const text = (await store.get(pageKey(page.id))) ?? '';
      const { records, whole } = decodePage(text, schema());
      page.records = records;
      if (whole) return;
      page.damaged = text;
      report('damaged');
      // On a full disk the page stays as it is, and `commit` tries again before it touches it.
      await rescue(page).catch(() => undefined);
    } catch (error) {
      reportRead(error);
    }
  }

  async function rebuildIndex(damagedText: string | null | undefined): Promise<Page<T>[]> {
    const keys = (await store.keys()).filter((key) => key.startsWith(pagePrefix));
    const found = keys.map((key): Page<T> => ({ id: Number(key.slice(pagePrefix.length)) }));
    found.sort((a, b) => a.id - b.id);
    await Promise.all(found.map(readPage));
    if (compare) {
      found.sort(({ records: a }, { records: b }) =>
        a?.length && b?.length ? compare(a[0], b[0]) : 0
      );
    }
    if (damagedText != null) {
      report('damaged');
      await setAside(indexKey, damagedText);
      await store.set(indexKey, encodeIndex({ pages: found.map(({ id }) => id), retired: [] }));
    }
    return found;
  }

  async function readIndex(): Promise<Page<T>[]> {
    const text = await store.get(indexKey);
    const index = text == null ? undefined : decodeIndex(text);
    retired = index?.retired ?? [];
    return index ? index.pages.map((id) => ({ id })) : rebuildIndex(text);
  }

  function view(): ShelfView<T> {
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
  }

  async function switchPages(all: Page<T>[], replaced: Page<T>[], chunks: T[][]): Promise<void> {
    const firstId =
      [...all.map(({ id }) => id), ...retired].reduce((a, b) => Math.max(a, b), 0) + 1;
    const fresh = chunks.map((records, i): Page<T> => ({ id: firstId + i, records, tried: true }));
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
      for (const page of fresh) await store.set(pageKey(page.id), encodePage(page.records ?? []));
      await store.set(indexKey, encodeIndex({ pages: next.map(({ id }) => id), retired: stale }));
    } catch (error) {
      await discard(fresh.map(({ id }) => id));
      throw error;
    }
    pages = next;
    retired = (await discard(stale)) ? [] : stale;
  }

  async function commit(all: Page<T>[], next: T[]): Promise<void> {
    const readable = all.filter((page) => page.records);
    const span = changedSpan(
      readable.map((page) => page.records ?? []),
      next
    );
    if (!span) return;
    const replaced = readable.slice(span.start, span.end);
    for (const page of replaced) await rescue(page);
    const chunks = intoPages(span.records);
    const staysOnePage = chunks.length === 1 || (chunks.length === 0 && all.length === 1);
    if (replaced.length !== 1 || !staysOnePage) return switchPages(all, replaced, chunks);
    await store.set(pageKey(replaced[0].id), encodePage(span.records));
    replaced[0].records = span.records;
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
          if (!pages) throw new Error(`The shelf ${name} cannot be read, so it is not written`);
          await commit(pages, edit(view()));
        } catch (error) {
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
