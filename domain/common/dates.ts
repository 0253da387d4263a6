// Calendar dates (`YYYY-MM-DD` in the operator's zone), counted without any zone data.
import * as z from 'zod';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const weekdaySchema = z.enum(WEEKDAYS);
export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Use a time with its offset, such as 2027-01-09T19:25:00+01:00',
});

export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function weekdayOf(date: string): Weekday {
  return WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7];
}

/** The first `count` dates on or after `start` that fall on one of `days`. */
export function datesOn(days: readonly Weekday[], start: string, count: number): string[] {
  const dates: string[] = [];
  if (days.length === 0) return dates;
  const startDay = WEEKDAYS.indexOf(weekdayOf(start));
  for (let offset = 0; dates.length < count; offset += 1) {
    if (days.includes(WEEKDAYS[(startDay + offset) % 7])) dates.push(shiftDate(start, offset));
  }
  return dates;
}

/** The UTC offset that an ISO time carries, in milliseconds. */
export function offsetOf(instant: string): number {
  return Date.parse(instant.replace(/[+-]\d\d:\d\d$/, 'Z')) - Date.parse(instant);
}

/** The date at `now` in the zone whose offset `instant` carries. */
export function todayInZoneOf(instant: string, now: number): string {
  return new Date(now + offsetOf(instant)).toISOString().slice(0, 10);
}
