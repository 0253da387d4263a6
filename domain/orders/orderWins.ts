// An order's wins one by one, with those whose amount is still to come, and the draws worth showing.
import type { Annuity } from '../games/game';
import type { ClassCount } from '../games/specs';
import type { PlayedDraw, Prize, ReceiptDetail } from './receipt';
import { ownDraws, prizesIn } from './receiptCheck';

/** One class in one draw. */
export interface Win extends ClassCount {
  draw: PlayedDraw;
  /** The panels that hit it, counted from 1. */
  panels: number[];
  /** Undefined until the draw's payouts are final. */
  prize?: Prize;
}

type MarkedPanel = NonNullable<PlayedDraw['result']>['panels'][number];

/** The classes that a panel has hit, whether or not their amounts are known. */
export function classesHit({ classes, unpaidClasses = [] }: MarkedPanel): ClassCount[] {
  return [...classes, ...unpaidClasses];
}

export function winsIn(detail: ReceiptDetail, draw: PlayedDraw): Win[] {
  const wins = new Map<number, Win>();
  draw.result?.panels.forEach((panel, position) => {
    for (const hit of classesHit(panel)) {
      const { count = 0, panels = [] } = wins.get(hit.class) ?? {};
      wins.set(hit.class, {
        draw,
        class: hit.class,
        count: count + hit.count,
        panels: [...panels, position + 1],
        prize: prizesIn(detail, draw).find((prize) => prize.class === hit.class),
      });
    }
  });
  return [...wins.values()].sort(
    (a, b) => (b.prize?.amountCents ?? 0) - (a.prize?.amountCents ?? 0) || a.class - b.class
  );
}

/** On each date the slip's own lottery stays ahead of its add-ons. */
function latestFirst(draws: readonly PlayedDraw[]): PlayedDraw[] {
  return [...draws].sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
}

export function winsOf(detail: ReceiptDetail): Win[] {
  return latestFirst(detail.draws).flatMap((draw) => winsIn(detail, draw));
}

/** One entry for each annuity that is paid. */
export function annuitiesOf(prizes: readonly Prize[]): Annuity[] {
  return prizes.flatMap(({ annuity, count }) =>
    annuity ? Array.from({ length: count }, () => annuity) : []
  );
}

/** The draws that do not fold away: the latest, those with a win, and past ones that may yet be one. */
export function notableDraws(detail: ReceiptDetail): PlayedDraw[] {
  const latest = latestFirst(ownDraws(detail)).find(({ result }) => result);
  return latestFirst(detail.draws).filter((draw) =>
    draw.state === 'final'
      ? draw === latest || prizesIn(detail, draw).length > 0
      : draw.state !== 'upcoming'
  );
}
