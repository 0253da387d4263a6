// Money, numbers, dates and times in each language's form.
import { format as formatDate } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';

import { MINUTE_MS, offsetOf } from '../domain/common/dates';
import type { Language } from '../domain/common/language';
import { memoize } from '../utils/memoize';

const FORMS = {
  de: {
    tag: 'de-DE',
    locale: de,
    shortDay: 'dd.MM.',
    day: 'EEEEEE, dd.MM.',
    date: 'EEEEEE, dd.MM.yyyy',
    longDate: 'd. MMMM yyyy',
    stamp: 'dd.MM.yyyy, HH:mm',
  },
  en: {
    tag: 'en-GB',
    locale: enGB,
    shortDay: 'd MMM',
    day: 'EEE d MMM',
    date: 'EEE d MMM yyyy',
    longDate: 'd MMMM yyyy',
    stamp: 'd MMM yyyy, HH:mm',
  },
};

const MILLION = 1_000_000;

export interface Formats {
  count: (value: number) => string;
  money: (cents: number) => string;
  /** Without decimals where there are none. */
  prize: (cents: number) => string;
  /** Millions, rounded down so that no jackpot is overstated. */
  jackpot: (cents: number) => string;
  odds: (chance: number) => string;
  shortOdds: (chance: number) => string;
  shortDay: (date: string) => string;
  day: (date: string) => string;
  date: (date: string) => string;
  longDate: (date: string) => string;
  /** The operator's clock time, marked as such when the phone's differs. */
  clock: (instant: string) => string;
  /** A moment on the phone's own clock. */
  stamp: (time: number) => string;
  countdown: (ms: number) => string;
}

/** Built on first use: on a phone each costs milliseconds. */
function numberForm(tag: string, options: Intl.NumberFormatOptions): (value: number) => string {
  let form: Intl.NumberFormat | undefined;
  return (value) => (form ??= new Intl.NumberFormat(tag, options)).format(value);
}

export function formatsFor(language: Language, t: TFunction): Formats {
  const { tag, locale, ...patterns } = FORMS[language];
  const count = numberForm(tag, { maximumFractionDigits: 2 });
  const euros = numberForm(tag, { style: 'currency', currency: 'EUR' });
  const money = (cents: number): string => euros(cents / 100);
  const prize = (cents: number): string => money(cents).replace(/[.,]00(?!\d)/, '');
  const odds = (chance: number): string =>
    t('format.odds', { value: count(Math.round(1 / chance)) });
  const calendar = (pattern: string) => (date: string) => {
    const [year, month, day] = date.slice(0, 10).split('-').map(Number);
    return formatDate(new Date(year, month - 1, day, 12), pattern, { locale });
  };
  return {
    count,
    money,
    prize,
    odds,
    jackpot(cents) {
      const millions = Math.floor(cents / (10 * MILLION)) / 10;
      return millions < 1 ? prize(cents) : t('format.millionEuros', { value: count(millions) });
    },
    shortOdds(chance) {
      const millions = 1 / chance / MILLION;
      if (millions < 1) return odds(chance);
      const value = count(millions < 10 ? Math.round(millions * 10) / 10 : Math.round(millions));
      return t('format.odds', { value: t('format.million', { value }) });
    },
    shortDay: memoize(calendar(patterns.shortDay)),
    day: memoize(calendar(patterns.day)),
    date: memoize(calendar(patterns.date)),
    longDate: calendar(patterns.longDate),
    clock(instant) {
      const phoneOffset = -new Date(instant).getTimezoneOffset() * MINUTE_MS;
      const form = phoneOffset === offsetOf(instant) ? 'format.clock' : 'format.operatorClock';
      return t(form, { time: instant.slice(11, 16) });
    },
    stamp: (time) => formatDate(time, patterns.stamp, { locale }),
    countdown(ms) {
      const seconds = Math.max(0, Math.floor(ms / 1000));
      const [days, hours, minutes] = [
        seconds / 86_400,
        (seconds / 3600) % 24,
        (seconds / 60) % 60,
      ].map(Math.floor);
      if (days > 0) return t('format.days', { count: days, hours });
      if (hours > 0) return t('format.hours', { hours, minutes });
      return t('format.minutes', { minutes, seconds: seconds % 60 });
    },
  };
}
