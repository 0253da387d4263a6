// Retries a page's quarantined lines: those that could not be read.
import { parseLine, type PageContent } from './format';
import { readRecord, type RecordType } from './migrate';

/**
 * Puts back what can be read by now, and forgets what the player has replaced in the meantime.
 * Undefined if nothing changes.
 */
export function withQuarantineReleased<T>(
  page: PageContent<T>,
  type: RecordType<T>,
  isReplaced: (record: Partial<T>) => boolean
): PageContent<T> | undefined {
  const records = [...page.records];
  const quarantine = page.quarantine.filter(({ text, version, place }) => {
    const stored = parseLine(text);
    const record = readRecord(stored, version, type);
    if (record === null || isReplaced(record ?? stored ?? {})) return false;
    if (record !== undefined) records.splice(place, 0, record);
    return record === undefined;
  });
  return quarantine.length < page.quarantine.length ? { records, quarantine } : undefined;
}
