// What the kinds' modules start from: rows at the game's price, and no type or stake to choose.
import type { GameFault } from '../game';
import type { Grid, Grids, KindSpec } from '../specs';

export const NO_GRID: Grid = { highest: 0, row: 0, drawn: 0 };

export function faultUnless(holds: unknown, field: string, message: string): GameFault[] {
  return holds ? [] : [{ field, message }];
}

export function plainKind(grids: Grids): Omit<KindSpec, 'rule'> {
  const oneRow = { numbers: grids.numbers.row, extraNumbers: grids.extraNumbers.row };
  return {
    grids,
    offers: { systems: oneRow.numbers > 0, types: [], stakes: false },
    isAnnual: false,
    firstChoices: () => ({}),
    picksNeeded: (_, system) => system ?? oneRow,
    panelPrice: (game, _, rows) => rows * game.panelPrice,
    lowestPrice: (game) => game.panelPrice,
    hasValidType: (panel) => panel.kenoType == null,
    hasValidStake: (panel) => panel.stakeCents == null,
    couldBeSold: () => true,
    pricingFaults: () => [],
    offerFaults: () => [],
  };
}
