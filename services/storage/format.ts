// The stored format: per shelf one index and its pages. A page is a header line, then a record a line.
import * as z from 'zod';

const FORMAT_VERSION = 1;
/** Small enough that one edit writes little, large enough that 10,000 records need few keys. */
const PAGE_CHARACTERS = 24_000;
const HEADER = JSON.stringify({ version: FORMAT_VERSION });

export class NewerFormat extends Error {}

const indexSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  pages: z.array(z.int()),
  /** Replaced pages that a kill may have left behind. */
  retired: z.array(z.int()),
});
export type ShelfIndex = Omit<z.infer<typeof indexSchema>, 'version'>;

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

function refuseNewer(header: unknown): void {
  const version = (header as { version?: unknown } | null | undefined)?.version;
  if (typeof version === 'number' && version > FORMAT_VERSION) throw new NewerFormat();
}

export function encodeIndex(index: ShelfIndex): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...index });
}

/** Undefined for a damaged index. */
export function decodeIndex(text: string): ShelfIndex | undefined {
  const index = parseLine(text);
  refuseNewer(index);
  return indexSchema.safeParse(index).data;
}

export function encodePage(records: readonly unknown[]): string {
  return [HEADER, ...records.map((record) => JSON.stringify(record))].join('\n');
}

/** A damaged line costs only its own record. */
export function decodePage<T>(
  text: string,
  schema: z.ZodType<T>
): { records: T[]; whole: boolean } {
  const [header, ...lines] = text.split('\n');
  refuseNewer(parseLine(header));
  const records = lines.flatMap((line) => {
    const result = schema.safeParse(parseLine(line));
    return result.success ? [result.data] : [];
  });
  return { records, whole: header === HEADER && records.length === lines.length };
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
