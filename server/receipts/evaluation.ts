// Evaluates an order on the terms of its sale, against the published draws.
import { drawIdOf } from '../../domain/content/draw';
import { drawGameId } from '../../domain/games/game';
import type { ReceiptAnswer, SoldOrder } from '../../domain/orders/receipt';
import { evaluateOrder, fieldAtFault, planOrder } from '../../domain/orders/wins';
import type { Catalogue } from '../content/catalogue';
import { gameOn, gamesAt, lastDrawnOn, scheduledOn } from '../content/history';
import type { Offer } from '../content/snapshot';
import type { Clock } from '../http/routing';
import { operatorFailure } from './operator';

export interface EvaluationParts {
  catalogue: Catalogue;
  clock: Clock;
}

/** If the operator gives no time of sale, an order counts as sold when entry closed for its first draw. */
async function saleOf(order: SoldOrder, offer: Offer, catalogue: Catalogue): Promise<number> {
  if (order.soldAt) return Date.parse(order.soldAt);
  const { slip, firstDrawDate } = order;
  const { history } = offer;
  // A game that never changed has the same terms at every moment.
  const versions = history.get(slip.gameId) ?? [];
  if (versions.length < 2) return Date.parse(firstDrawDate);
  const gameId = drawGameId(versions[0].game);
  const [published] = await catalogue.drawsById([drawIdOf(gameId, firstDrawDate)]);
  const first = published ?? scheduledOn(history, gameId, firstDrawDate);
  // Entry has closed at the deadline itself.
  return Date.parse(first?.deadlineAt ?? firstDrawDate) - 1;
}

export async function evaluateReceipt(
  { catalogue, clock }: EvaluationParts,
  order: SoldOrder
): Promise<ReceiptAnswer> {
  // The revision is read before the draws, so the answer is at least as new as it says.
  const offer = await catalogue.offer();
  const { history, fixedDrawIds, revision } = offer;
  const games = gamesAt(history, await saleOf(order, offer, catalogue));
  const plan = planOrder(order, games, ({ id }, date) => {
    const isFixed = fixedDrawIds.has(drawIdOf(id, date));
    return Boolean(isFixed ? lastDrawnOn(history, id, date) : gameOn(history, id, date));
  });
  if (!plan) throw operatorFailure('notEvaluable', { field: fieldAtFault(order, games) });
  const ids = plan.participations.flatMap(({ lottery, dates }) =>
    dates.map((date) => drawIdOf(lottery.drawnWith, date))
  );
  const published = new Map((await catalogue.drawsById(ids)).map((draw) => [draw.id, draw]));
  const answer = evaluateOrder(
    plan,
    (gameId, date) => published.get(drawIdOf(gameId, date)) ?? scheduledOn(history, gameId, date),
    clock()
  );
  return answer.detail ? { ...answer, detail: { ...answer.detail, revision } } : answer;
}
