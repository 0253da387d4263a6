// The numbers that already play a game's draws: in the basket, or on a known ticket.
import { useEffect, useMemo } from 'react';

import type { NumberInPlay } from '../domain/annualTicket';
import { drawGameId, type Game } from '../domain/game';
import type { Play } from '../domain/slip';
import { firstDrawDateOf } from '../domain/term';
import { planOrder } from '../domain/wins';
import { useBasket, useChecks } from '../stores/appStores';
import { useDraws, useGames } from './useOffer';

export function useNumbersInPlay(
  game: Game,
  now: number,
  exceptItemId: string | undefined
): NumberInPlay[] {
  const games = useGames();
  const draws = useDraws(game);
  const items = useBasket((state) => state.records);
  const checks = useChecks((state) => state.records);
  useEffect(() => void useChecks.getState().load(), []);
  return useMemo(() => {
    const lottery = drawGameId(game);
    const planned = (slip: Play, firstDrawDate: string | undefined): NumberInPlay[] => {
      const plan = firstDrawDate ? planOrder({ slip, firstDrawDate }, games) : null;
      const own = plan?.participations.filter((part) => part.lottery.id === lottery) ?? [];
      return own.map(({ dates }) => ({ slipNumber: slip.slipNumber, dates }));
    };
    const inBasket = items
      .filter(({ id }) => id !== exceptItemId)
      .flatMap(({ slip, firstDrawDate }) =>
        planned(slip, slip.annual ? firstDrawDateOf(slip, draws, now) : firstDrawDate)
      );
    const onTickets = checks.flatMap(({ detail, entered }): NumberInPlay[] => {
      if (!detail) return entered ? planned(entered.slip, entered.firstDrawDate) : [];
      const dates = detail.draws.filter((draw) => draw.lottery === lottery).map(({ date }) => date);
      return [{ slipNumber: detail.slip.slipNumber, dates }];
    });
    return [...inBasket, ...onTickets];
  }, [game, games, draws, items, checks, now, exceptItemId]);
}
