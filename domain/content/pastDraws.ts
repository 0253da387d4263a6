// Which spans of the draws feed hold a game's results, and which draw to show from them.
import { range } from '../common/counting';
import { datesOn, DAY_MS } from '../common/dates';
import { findGame, type Game } from '../games/game';
import { addOnLottery, type Lottery } from '../games/lotteries';
import { drawDate, type Draw } from './draw';

/** What every start asks for: enough for the latest results. */
const RECENT_DAYS = 8;
const FIRST_PAGE_DAYS = 90;

/** Both dates are included. */
export interface DateSpan {
  from: string;
  to: string;
}

/** Without `to` it runs on into the coming draws. */
export type ArchivePage = Pick<DateSpan, 'from'> & Partial<DateSpan>;

function daysBefore(now: number, days: number): string {
  return new Date(now - days * DAY_MS).toISOString().slice(0, 10);
}

export function recentStart(now: number): string {
  return daysBefore(now, RECENT_DAYS);
}

/**
 * The pages that hold every draw back to `date`, newest first: three months, then calendar years.
 * Every phone asks for the same spans, so the backend can answer from its cache.
 */
export function archivePages(date: string, now: number): ArchivePage[] {
  if (date >= recentStart(now)) return [];
  const from = daysBefore(now, FIRST_PAGE_DAYS);
  const years = date < from ? range(Number(date.slice(0, 4)), Number(from.slice(0, 4))) : [];
  return [{ from }, ...years.reverse().map((y) => ({ from: `${y}-01-01`, to: `${y}-12-31` }))];
}

/** Newest first. Where lists overlap, the earlier list decides. */
export function pastDrawsIn(lists: readonly (readonly Draw[])[]): Draw[] {
  const byId = new Map([...lists].reverse().flatMap((list) => list.map((d) => [d.id, d] as const)));
  const past = [...byId.values()].filter(({ status }) => status !== 'upcoming');
  return past.sort((a, b) => (a.id < b.id ? 1 : -1));
}

/** The first draw within the span, or without one the latest. `past` is newest first. */
export function drawWithin(past: readonly Draw[], span: DateSpan | undefined): Draw | undefined {
  if (!span) return past.at(0);
  return past.filter((draw) => drawDate(draw) >= span.from && drawDate(draw) <= span.to).at(-1);
}

export interface AddOnsElsewhere {
  carrier: Game;
  lotteries: Lottery[];
  /** The other game's first draw in this span counts. An earlier schedule may have had one before `to`. */
  span: DateSpan;
}

/** The game's add-ons that are drawn with another game, for its draw on `date`. */
export function addOnsElsewhere(
  game: Game,
  games: readonly Game[],
  date: string
): AddOnsElsewhere[] {
  const addOns = game.addOns.map((id) => addOnLottery(id, game.addOnTerms[id]));
  return [...new Set(addOns.map(({ drawnWith }) => drawnWith))].flatMap((id) => {
    const carrier = findGame(games, id);
    if (!carrier || id === game.id) return [];
    const [to] = datesOn(carrier.drawDays, date, 1);
    const lotteries = addOns.filter(({ drawnWith }) => drawnWith === id);
    return [{ carrier, lotteries, span: { from: date, to } }];
  });
}
