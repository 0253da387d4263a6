// Evaluates a sold order against the published draws.
import { drawIdOf } from '../../domain/draw';
import { findGame } from '../../domain/game';
import type { ReceiptAnswer, SoldOrder } from '../../domain/receipt';
import { evaluateOrder, fieldAtFault, planOrder } from '../../domain/wins';
import type { Catalogue } from '../content/catalogue';
import { scheduledDraw } from '../content/schedule';
import type { Clock } from '../http/routing';
import { operatorFailure } from './operator';

export interface EvaluationParts {
  catalogue: Catalogue;
  clock: Clock;
}

export async function evaluateReceipt(
  parts: EvaluationParts,
  order: SoldOrder
): Promise<ReceiptAnswer> {
  // The revision is read before the draws, so the answer is at least as new as it says.
  const { games, revision } = await parts.catalogue.offer();
  const plan = planOrder(order, games);
  if (!plan) throw operatorFailure('notEvaluable', { field: fieldAtFault(order, games) });
  const ids = plan.participations.flatMap(({ lottery, dates }) =>
    dates.map((date) => drawIdOf(lottery.drawnWith, date))
  );
  const published = new Map((await parts.catalogue.drawsById(ids)).map((draw) => [draw.id, draw]));
  const answer = evaluateOrder(
    plan,
    (gameId, date) => {
      const game = findGame(games, gameId);
      return published.get(drawIdOf(gameId, date)) ?? (game && scheduledDraw(game, date));
    },
    parts.clock()
  );
  return answer.detail ? { ...answer, detail: { ...answer.detail, revision } } : answer;
}
