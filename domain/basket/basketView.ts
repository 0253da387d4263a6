// The one view of the basket. The screen draws it, and a tap on its button sends its `items`.
import { sumOf } from '../common/counting';
import { todayInZoneOf } from '../common/dates';
import type { Draw } from '../content/draw';
import { findGame, type Game } from '../games/game';
import { entryRegister, type Entry } from '../slips/overlap';
import type { Slip } from '../slips/slip';
import { missedDeadline, playedDates } from '../slips/term';
import { hasAccepted, isAmong, withAccepted, withEnteredVersions, type BasketItem } from './basket';
import {
  itemProblems,
  MAX_HANDOVER_SLIPS,
  openDatesOf,
  type HandoverItem,
  type ItemProblem,
  type OpenDates,
} from './handover';
import { isUnsettled, mayBeCancelled, type HandoverRecord, type Wait } from './settlement';

/** Why the backend turned the last basket down. */
export interface BasketRefusal {
  problems: readonly ItemProblem[];
  /** The offer has been fetched since, and so knows better. */
  superseded: boolean;
}

export interface BasketFacts {
  /** Newest first. */
  items: readonly BasketItem[];
  /** Undefined while the offer has never been loaded. */
  games: readonly Game[] | undefined;
  drawsOf: (game: Game) => readonly Draw[];
  records: readonly HandoverRecord[];
  waits: Readonly<Record<string, Wait | undefined>>;
  refusal: BasketRefusal | undefined;
  /** Entered orders that have draws to come. */
  orders: readonly Entry[];
  online: boolean;
  /** A step of a handover is under way. */
  busy: boolean;
  now: number;
}

export interface BasketLine {
  item: BasketItem;
  game: Game | undefined;
  costCents: number;
  firstDrawDate: string | undefined;
  /** What must be accepted or mended before anything is sent. */
  problems: ItemProblem[];
  /** The deadline of a closed draw that the player may believe the slip plays. Worked out on demand. */
  missedDeadline: () => { at: string; today: boolean } | undefined;
  /** An unsettled handover holds this slip, or its version before an edit. */
  inFlight?: 'itself' | 'earlier';
  /** That handover cannot be cancelled, so a new one leaves this slip behind. */
  held: boolean;
  earlierEntered: boolean;
  /** Where the same numbers already play in one of its draws. */
  overlap?: 'entered' | 'basket';
}

/** `review` brings the waiting changes into view. The last three say why the button cannot act. */
export type BasketAction = 'send' | 'review' | 'busy' | 'offline' | 'held';

export interface BasketView {
  /** Those that need a look come first. */
  lines: BasketLine[];
  /** What one handover takes, at the price and first draw that each line shows. */
  items: HandoverItem[];
  totalCents: number;
  heldCount: number;
  rounds: number;
  action: BasketAction;
}

interface Handovers {
  sent: Map<string, HandoverItem>;
  sentIds: Set<string>;
  heldIds: Set<string>;
  enteredIds: Set<string>;
}

function handoversOf({ records, waits, refusal }: BasketFacts): Handovers {
  const unsettled = records.filter(isUnsettled);
  const sent = new Map(unsettled.flatMap(({ items }) => items).map((item) => [item.id, item]));
  const held = unsettled.filter((record) => !mayBeCancelled(record, waits[record.key]));
  const entered = [
    ...records.flatMap(({ outcome }) => outcome?.orders ?? []),
    ...(refusal?.problems ?? []).filter(({ problem }) => problem === 'alreadySent'),
  ];
  return {
    sent,
    sentIds: new Set(sent.keys()),
    heldIds: new Set(held.flatMap(({ items }) => items.map(({ id }) => id))),
    enteredIds: new Set(entered.map(({ itemId }) => itemId)),
  };
}

interface SlipOffer {
  game: Game | undefined;
  draws: readonly Draw[];
  open: OpenDates;
}

/** Slips with the same game, days and chosen start share theirs, so a large basket has few. */
function offerFinder({ games = [], drawsOf, now }: BasketFacts): (slip: Slip) => SlipOffer {
  const known = new Map<string, SlipOffer>();
  return (slip) => {
    const key = `${slip.gameId} ${slip.drawDays.join()} ${slip.annual?.firstDrawDate}`;
    const found = known.get(key);
    if (found) return found;
    const game = findGame(games, slip.gameId);
    const draws = game ? drawsOf(game) : [];
    const offer = { game, draws, open: openDatesOf(slip, game, draws, now) };
    known.set(key, offer);
    return offer;
  };
}

function lineOf(
  item: BasketItem,
  { game, draws, open }: SlipOffer,
  facts: BasketFacts,
  handovers: Handovers
): BasketLine {
  const { games, refusal, now } = facts;
  const sent = handovers.sent.get(item.id);
  const held = isAmong(item, handovers.heldIds);
  const { enteredIds = [] } = withEnteredVersions(item, handovers.enteredIds);
  const entered = enteredIds.includes(item.id);

  function problemsOf(): ItemProblem[] {
    if (held) return [];
    if (entered) return [{ itemId: item.id, problem: 'alreadySent' }];
    if (!refusal || refusal.superseded)
      return games ? itemProblems(item, game, draws, now, open) : [];
    return refusal.problems.filter((p) => p.itemId === item.id && !hasAccepted(item, p));
  }

  const problems = problemsOf();
  const shown = (held && sent) || withAccepted(item, problems);
  const firstDrawDate = shown.firstDrawDate ?? open.firstDrawDate;
  const line: BasketLine = {
    item,
    game,
    costCents: shown.slip.costCents,
    firstDrawDate,
    problems,
    held,
    earlierEntered: !entered && enteredIds.length > 0,
    missedDeadline() {
      if (!game || held || firstDrawDate !== open.firstDrawDate) return undefined;
      const when = { now, addedAt: Date.parse(item.addedAt), shownDate: item.firstDrawDate };
      const at = missedDeadline(item.slip, game, draws, when);
      return at ? { at, today: at.startsWith(todayInZoneOf(at, now)) } : undefined;
    },
  };
  if (isAmong(item, handovers.sentIds)) line.inFlight = sent ? 'itself' : 'earlier';
  return line;
}

/** Of two equal slips in the basket, the newer one gets the note. */
function markOverlaps(lines: readonly BasketLine[], { orders, games = [] }: BasketFacts): void {
  const [entered, inBasket] = [entryRegister(), entryRegister()];
  const repeated = lines.flatMap(({ item: { repeats } }): Entry[] =>
    repeats ? [{ slip: repeats.slip, dates: () => repeats.dates }] : []
  );
  for (const order of [...orders, ...repeated]) {
    const game = findGame(games, order.slip.gameId);
    if (game) entered.add(order, game);
  }
  for (const line of [...lines].reverse()) {
    const { item, game, firstDrawDate } = line;
    if (!game || !firstDrawDate) continue;
    const entry = { slip: item.slip, dates: () => playedDates(item.slip, game, firstDrawDate) };
    // A slip that is held back or was entered has its own note, and may be the order itself.
    if (!line.held && !line.problems.some(({ problem }) => problem === 'alreadySent')) {
      if (entered.overlaps(entry, game)) line.overlap = 'entered';
      else if (inBasket.overlaps(entry, game)) line.overlap = 'basket';
    }
    inBasket.add(entry, game);
  }
}

function actionOf(free: readonly BasketLine[], { busy, online }: BasketFacts): BasketAction {
  if (busy) return 'busy';
  if (free.length === 0) return 'held';
  if (!online) return 'offline';
  return free.some(needsLook) ? 'review' : 'send';
}

export function needsLook({ problems }: BasketLine): boolean {
  return problems.length > 0;
}

export function basketView(facts: BasketFacts): BasketView {
  const handovers = handoversOf(facts);
  const offerOf = offerFinder(facts);
  const lines = facts.items.map((item) => lineOf(item, offerOf(item.slip), facts, handovers));
  markOverlaps(lines, facts);
  const free = lines.filter((line) => !line.held);
  const round = free.slice(0, MAX_HANDOVER_SLIPS);
  return {
    lines: [...lines.filter(needsLook), ...lines.filter((line) => !needsLook(line))],
    items: round.map(({ item: { id, slip }, firstDrawDate }) => ({ id, slip, firstDrawDate })),
    totalCents: sumOf(round, (line) => line.costCents),
    heldCount: lines.length - free.length,
    rounds: Math.ceil(free.length / MAX_HANDOVER_SLIPS),
    action: actionOf(free, facts),
  };
}

/** Whether a tap on this view would send exactly these items. */
export function wouldSend(view: BasketView, items: readonly HandoverItem[]): boolean {
  return !view.lines.some(needsLook) && JSON.stringify(view.items) === JSON.stringify(items);
}
