// Times in a game's zone, and the ways in which people write them. The only user of zone data.
import { TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

import { dateSchema } from '../../domain/common/dates';

/** "Always" and "forever" still have to be four-digit years with a whole offset in every zone. */
const EARLIEST = Date.parse('1950-01-01T12:00:00Z');
const LATEST = Date.parse('9999-01-01T12:00:00Z');

const GERMAN_DATE = /^(\d\d?)\.(\d\d?)\.(\d{4})/;
const YEAR_FIRST = /^(\d{4})[-/](\d\d?)[-/](\d\d?)/;
const CLOCK = /^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?(?:\s*Uhr)?/i;
const OFFSET = /^(?:Z|UTC|GMT)?(?:([+-](?:0\d|1[0-4]))(?::?([0-5]\d))?)?$/i;

export interface WrittenTime {
  date: string;
  /** `HH:MM:SS`. Undefined where only a date was written. */
  clock?: string;
  /** `+HH:MM`. Undefined where the game's zone applies. */
  offset?: string;
}

/** An ISO time with the zone's offset. */
export function zonedTime(instant: number, timeZone: string): string {
  return formatISO(new TZDate(Math.min(Math.max(instant, EARLIEST), LATEST), timeZone));
}

/** Splits `HH:MM:SS` from whatever follows it. */
export function readClock(text: string): { clock: string; rest: string } | undefined {
  const [whole, hour, minute, second = '00'] = CLOCK.exec(text) ?? [];
  if (!whole) return undefined;
  return { clock: `${hour.padStart(2, '0')}:${minute}:${second}`, rest: text.slice(whole.length) };
}

/** Takes German dates, and those with the year first. Undefined for anything that could be read in two ways. */
export function readTime(written: string): WrittenTime | undefined {
  const text = written
    .trim()
    .replace(GERMAN_DATE, '$3-$2-$1')
    .replace(YEAR_FIRST, (_, y, m, d) => `${y}-${m.padStart(2, '0')}-${d.padStart(2, '0')}`);
  const date = text.slice(0, 10);
  if (!dateSchema.safeParse(date).success) return undefined;
  if (text === date) return { date };
  const time = readClock(text.slice(10).replace(/^(T|,?\s+)/i, ''));
  const zone = time && OFFSET.exec(time.rest.trim());
  if (!time || !zone) return undefined;
  const [given, hours = '+00', minutes = '00'] = zone;
  return { date, clock: time.clock, offset: given ? `${hours}:${minutes}` : undefined };
}

export function instantOf({ date, clock = '00:00', offset }: WrittenTime, zone: string): number {
  if (offset) return Date.parse(`${date}T${clock}${offset}`);
  const [year, month, day, hour, minute, second = 0] = `${date}-${clock}`.split(/[-:]/).map(Number);
  return new TZDate(year, month - 1, day, hour, minute, second, zone).getTime();
}
