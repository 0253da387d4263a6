// Which draws a slip plays. Deadlines come from the feed's draws, oldest first.
import {
  datesOn,
  MINUTE_MS,
  shiftDate,
  todayInZoneOf,
  weekdayOf,
  type Weekday,
} from '../common/dates';
import { drawDate, type Draw } from '../content/draw';
import type { AddOnTerms, Game } from '../games/game';
import type { Play } from './slip';

export interface Span {
  weeks: number;
  draws: number;
}

export function spanOf(play: Pick<Play, 'drawDays' | 'weeks'>, game: Game): Span {
  const weeks = game.annual?.draws ?? play.weeks;
  return { weeks, draws: play.drawDays.length * weeks };
}

export function isOpen(draw: Draw, now: number): boolean {
  return draw.status === 'upcoming' && now < Date.parse(draw.deadlineAt);
}

/** Undefined when the feed ends before `now`, as a long-outdated cache does. */
export function firstOpenDraw(
  draws: readonly Draw[],
  days: readonly Weekday[],
  now: number
): Draw | undefined {
  return draws.find((draw) => isOpen(draw, now) && days.includes(weekdayOf(drawDate(draw))));
}

/** The dates on which an annual ticket bought now may start. */
export function startDates(game: Game, draws: readonly Draw[], now: number): string[] {
  const first = firstOpenDraw(draws, game.drawDays, now);
  if (!first || !game.annual) return [];
  return datesOn(game.drawDays, drawDate(first), game.annual.startWithinDraws);
}

/** The date of the first draw that the slip would play if it were entered now. */
export function firstDrawDateOf(
  play: Pick<Play, 'drawDays' | 'annual'>,
  draws: readonly Draw[],
  now: number
): string | undefined {
  const open = firstOpenDraw(draws, play.drawDays, now);
  const next = open && drawDate(open);
  const chosen = play.annual?.firstDrawDate;
  return chosen && (!next || chosen > next) ? chosen : next;
}

export function playedDates(play: Play, game: Game, firstDrawDate: string): string[] {
  return datesOn(play.drawDays, firstDrawDate, spanOf(play, game).draws);
}

/** The add-on's own draw dates. A slip takes part in each of them once. */
export function addOnDates(
  terms: AddOnTerms,
  isDrawn: (date: string) => boolean,
  slipDates: readonly string[],
  weeks: number
): string[] {
  const firstFrom = (date: string): string =>
    isDrawn(date) ? date : firstFrom(shiftDate(date, 1));
  if (terms.per === 'draw') return [...new Set(slipDates.map(firstFrom))];
  const dates = [firstFrom(slipDates[0])];
  while (dates.length < weeks) dates.push(firstFrom(shiftDate(dates[dates.length - 1], 1)));
  return dates;
}

/** The feed drops a past draw until it is published, so its deadline may come from the schedule. */
function deadlineOn(date: string, game: Game, draws: readonly Draw[], later: Draw): string {
  const listed = draws.find((draw) => drawDate(draw) === date);
  if (listed) return listed.deadlineAt;
  const drawClock = Date.parse(`${date}T${game.drawTimes[weekdayOf(date)] ?? '00:00'}:00Z`);
  const clock = new Date(drawClock - game.deadlineOffsetMin * MINUTE_MS).toISOString();
  return clock.slice(0, 19) + (/[+-]\d\d:\d\d$/.exec(later.deadlineAt)?.[0] ?? 'Z');
}

/**
 * The deadline of a closed draw that the player may believe the slip plays: the one that they were
 * shown, or else the one on the day when they added it.
 */
export function missedDeadline(
  play: Play,
  game: Game,
  draws: readonly Draw[],
  when: { now: number; addedAt: number; shownDate?: string | null }
): string | undefined {
  const next = firstOpenDraw(draws, play.drawDays, when.now);
  if (!next || play.annual?.firstDrawDate) return undefined;
  const today = todayInZoneOf(next.deadlineAt, when.now);
  const addedOnDrawDay =
    todayInZoneOf(next.deadlineAt, when.addedAt) === today &&
    play.drawDays.includes(weekdayOf(today));
  const candidates = [when.shownDate, addedOnDrawDay ? today : null];
  const missed = candidates.find((date) => date && date < drawDate(next));
  return missed ? deadlineOn(missed, game, draws, next) : undefined;
}
