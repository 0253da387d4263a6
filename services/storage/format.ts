// The stored format: per list one index and its pages. A page is a header line, then a record a line.
import * as z from 'zod';

import { readRecord, versionOf, type RecordType } from './migrate';

const INDEX_VERSION = 1;
/** Small enough that one edit writes little, large enough that 10,000 records need few keys. */
const PAGE_CHARACTERS = 24_000;
const QUARANTINED_LINE = /^aside (\d+|\?) (\d+) ([^]*)$/;

export class NewerFormat extends Error {}

const indexSchema = z.object({
  version: z.literal(INDEX_VERSION),
  pages: z.array(z.int()),
  /** Replaced pages that a kill may have left behind. */
  retired: z.array(z.int()),
});
export type ListIndex = Omit<z.infer<typeof indexSchema>, 'version'>;

/** A line that could not be read, kept as it was found. */
export interface QuarantinedLine {
  text: string;
  /** The version that wrote it. Unknown if its page's header was damaged. */
  version?: number;
  /** Where it stood in its page. */
  place: number;
}

export interface PageContent<T> {
  records: T[];
  quarantine: QuarantinedLine[];
}

export function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/** Undefined if the header names no version. Throws if it names a later one than `newest`. */
function versionIn(header: unknown, newest: number): number | undefined {
  const version = (header as { version?: unknown } | null | undefined)?.version;
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) return undefined;
  if (version > newest) throw new NewerFormat();
  return version;
}

export function encodeIndex(index: ListIndex): string {
  return JSON.stringify({ version: INDEX_VERSION, ...index });
}

/** Undefined for a damaged index. */
export function decodeIndex(text: string): ListIndex | undefined {
  const index = parseLine(text);
  return versionIn(index, INDEX_VERSION) ? indexSchema.safeParse(index).data : undefined;
}

export function encodePage<T>(
  { records, quarantine }: PageContent<T>,
  type: RecordType<T>
): string {
  return [
    JSON.stringify({ version: versionOf(type) }),
    ...records.map((record) => JSON.stringify(record)),
    ...quarantine.map(({ version = '?', place, text }) => `aside ${version} ${place} ${text}`),
  ].join('\n');
}

/** A damaged line costs only its own record. `damaged` ignores lines quarantined earlier. */
export function decodePage<T>(
  page: string,
  type: RecordType<T>
): PageContent<T> & { damaged: boolean } {
  const lines = page.split('\n');
  const version = versionIn(parseLine(lines[0]), versionOf(type));
  const content: PageContent<T> = { records: [], quarantine: [] };
  let damaged = version === undefined;
  lines.slice(damaged ? 0 : 1).forEach((text, place) => {
    const quarantine = QUARANTINED_LINE.exec(text);
    if (quarantine) {
      content.quarantine.push({
        version: Number(quarantine[1]) || undefined,
        place: Number(quarantine[2]),
        text: quarantine[3],
      });
      return;
    }
    const record = readRecord(parseLine(text), version, type);
    if (record === undefined) {
      content.quarantine.push({ version, place, text });
      damaged = true;
    } else if (record !== null) content.records.push(record);
  });
  return { ...content, damaged };
}

/** Cuts the records at `places` out of a stored page. Every other line stays as it was written. */
export function withoutRecords<T>(page: string, type: RecordType<T>, places: number[]): string {
  const lines = page.split('\n');
  const version = versionIn(parseLine(lines[0]), versionOf(type));
  const recordLines = [...lines.keys()]
    .slice(version === undefined ? 0 : 1)
    .filter((line) => readRecord(parseLine(lines[line]), version, type) != null);
  const cut = new Set(places.map((place) => recordLines[place]));
  return lines.filter((_, line) => !cut.has(line)).join('\n');
}

/** Splits evenly, so that a page that has just overflowed leaves room on both halves. */
export function intoPages<T>(records: readonly T[]): T[][] {
  const sizes = records.map((record) => JSON.stringify(record).length + 1);
  const total = sizes.reduce((sum, size) => sum + size, 0);
  const target = total / Math.ceil(total / PAGE_CHARACTERS);
  const pages: T[][] = [];
  let filled = Infinity;
  records.forEach((record, position) => {
    if (filled >= target || filled + sizes[position] > PAGE_CHARACTERS) {
      pages.push([]);
      filled = 0;
    }
    pages[pages.length - 1].push(record);
    filled += sizes[position];
  });
  return pages;
}
