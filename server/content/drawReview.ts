// Decides what a sent draw would change, and whether that needs to be named as a correction.
import { dateSchema, weekdayOf } from '../../domain/common/dates';
import { drawDate, drawIdOf, type Draw } from '../../domain/content/draw';
import { findGame, type Game, type GameFault } from '../../domain/games/game';
import { drawDifferences, shown, type Difference } from './differences';
import { drawFaults } from './drawChecks';
import { mergeDraw, stageOf } from './drawMerge';
import { faultList } from './gameChecks';
import { gamesAt, lastDrawnOn, scheduledOn, type OfferHistory } from './history';
import type { SentDraw } from './publicationSchema';
import { scheduledDraw } from './schedule';

const MAX_SHOWN_PER_DRAW = 4;
const NAME_IT = 'If that is meant, name the draw as a correction';
/** Fields that decide no prize. */
const LABELS = ['drawAt', 'deadlineAt', 'jackpotCents', 'description', 'winners'];

export interface DrawContext {
  history: OfferHistory;
  /** Today's offer, with the games of this publication. */
  games: readonly Game[];
  stored: ReadonlyMap<string, Draw>;
  corrections: ReadonlySet<string>;
  now: number;
}

export interface DrawChange {
  draw: Draw;
  differences: Difference[];
  /** What a correction replaces. */
  replaced?: Draw;
  /** Whether that correction can change a prize. */
  changesPrizes: boolean;
  hasOwnTimes: boolean;
  /** A new draw on a day that the schedule has dropped. Add-ons of other games move to it. */
  isExtra: boolean;
}

/** Whether the difference changes something published, rather than adding to it. */
function replaces({ path, before }: Difference, old: Draw, draw: Draw): boolean {
  if (old.status === 'upcoming') return false;
  const step = stageOf(draw.status) - stageOf(old.status);
  if (path[0] === 'status') return step < 0;
  if (path[0] === 'jackpotCents') return before !== 0 && step <= 0;
  const isFinal = old.status === 'payoutsFinal';
  if (path[0] === 'payouts') return isFinal;
  if (path[0] === 'addOnPayouts') return isFinal && (before !== undefined || path.length > 2);
  return before !== undefined;
}

function timeFaults(draw: Draw, old: Draw, isNamed: boolean, now: number): GameFault[] {
  const { faults, expect } = faultList();
  if (draw.status === 'upcoming') return faults;
  const date = draw.drawAt.slice(0, 10);
  expect(
    isNamed || date === drawDate(draw) || date === old.drawAt.slice(0, 10),
    'drawAt',
    `Lies on ${date}, but the id names ${drawDate(draw)} and no such move was announced. ${NAME_IT}`
  );
  expect(
    Date.parse(draw.drawAt) <= now,
    'drawAt',
    `The draw of ${draw.drawAt} is still to come, so it has no results`
  );
  return faults;
}

/** A draw may fit the offer of its own day or today's, such as when it carries a new add-on. */
function offerFaults(draw: Draw, old: Draw, history: OfferHistory): GameFault[] {
  const faultsAt = (moment: number): GameFault[] => drawFaults(draw, old, gamesAt(history, moment));
  const faults = faultsAt(Date.parse(draw.drawAt));
  return faults.length > 0 && faultsAt(Infinity).length > 0 ? faults : [];
}

/** The draw that the record builds on, or why there is none. */
function baseOf(sent: SentDraw, context: DrawContext): { game: Game; old: Draw } | GameFault {
  const { history, games, stored, corrections } = context;
  const date = drawDate(sent);
  const game = findGame(games, sent.gameId ?? sent.id.slice(0, -11));
  if (!game || game.annual) {
    return { field: sent.gameId ? 'gameId' : 'id', message: 'No such game with draws of its own' };
  }
  const isDate = dateSchema.safeParse(date).success && date > '1950' && date < '2200';
  if (sent.id !== drawIdOf(game.id, date) || !isDate) {
    return { field: 'id', message: `Use ${game.id}-<YYYY-MM-DD>` };
  }
  const old = stored.get(sent.id) ?? scheduledOn(history, game.id, date);
  if (old) return { game, old };
  // Slips that were sold for a day may outlast its place in the schedule.
  const former = lastDrawnOn(history, game.id, date);
  if (former && corrections.has(sent.id)) return { game, old: scheduledDraw(former, date) as Draw };
  const message = `${game.name} has no draw on ${date} (${weekdayOf(date)})`;
  return { field: 'id', message: former ? `${message}. ${NAME_IT}` : message };
}

export function reviewDraw(
  sent: SentDraw,
  context: DrawContext
): { faults: GameFault[]; change?: DrawChange } {
  const base = baseOf(sent, context);
  if ('field' in base) return { faults: [base] };
  const { game, old } = base;
  const draw = mergeDraw(sent, old, game);
  const isNamed = context.corrections.has(sent.id);
  const differences = drawDifferences(old, draw);
  const replacing = differences.filter((difference) => replaces(difference, old, draw));
  const unnamed = (isNamed ? [] : replacing.slice(0, MAX_SHOWN_PER_DRAW)).map((difference) => ({
    field: difference.path.join('.'),
    message: `Stored ${shown(difference.before)}, new ${shown(difference.after)}. ${NAME_IT}`,
  }));
  const faults = [
    ...offerFaults(draw, old, context.history),
    ...timeFaults(draw, old, isNamed, context.now),
    ...unnamed,
  ];
  if (faults.length > 0 || differences.length === 0) return { faults };
  const scheduled = scheduledOn(context.history, game.id, drawDate(draw));
  const isOnSchedule =
    draw.drawAt === scheduled?.drawAt && draw.deadlineAt === scheduled.deadlineAt;
  return {
    faults,
    change: {
      draw,
      differences,
      replaced: replacing.length > 0 ? old : undefined,
      changesPrizes: replacing.some(({ path }) => !LABELS.includes(path[path.length - 1])),
      hasOwnTimes: draw.status !== 'upcoming' || !isOnSchedule,
      isExtra: !scheduled && !context.stored.has(sent.id),
    },
  };
}
