// Evaluates an operator's order against what is published.
import { drawIdOf } from '../../domain/draw';
import { findGame } from '../../domain/game';
import type { ReceiptAnswer, SoldOrder } from '../../domain/receipt';
import { evaluateOrder, planOrder } from '../../domain/wins';
import type { Catalogue } from './catalogue';
import { scheduledDraw } from './schedule';

/** Null for an order that cannot be evaluated. */
export async function checkOrder(
  catalogue: Catalogue,
  order: SoldOrder,
  now: number
): Promise<ReceiptAnswer | null> {
  // The revision is read before the draws, so the answer is at least as new as it says.
  const { games, revision } = await catalogue.offer();
  const plan = planOrder(order, games);
  if (!plan) return null;
  const ids = plan.participations.flatMap(({ lottery, dates }) =>
    dates.map((date) => drawIdOf(lottery.drawnWith, date))
  );
  const published = new Map((await catalogue.drawsById(ids)).map((draw) => [draw.id, draw]));
  const answer = evaluateOrder(
    plan,
    (gameId, date) => {
      const game = findGame(games, gameId);
      return published.get(drawIdOf(gameId, date)) ?? (game && scheduledDraw(game, date));
    },
    now
  );
  return answer.detail ? { ...answer, detail: { ...answer.detail, revision } } : answer;
}
