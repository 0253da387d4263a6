// Checks a published Game record against the rules and the rest of the offer.
import { hasDuplicates } from '../../domain/common/counting';
import { addOnRuleFaults } from '../../domain/games/addOns';
import { findGame, pricingFaults, type Game, type GameFault } from '../../domain/games/game';
import { GRID_NAMES } from '../../domain/games/grids';
import { KINDS } from '../../domain/games/tables';

/** Collects a fault for each expectation that does not hold. */
export function faultList(): {
  faults: GameFault[];
  expect: (holds: unknown, field: string, message: string) => void;
} {
  const faults: GameFault[] = [];
  return {
    faults,
    expect: (holds, field, message) => {
      if (!holds) faults.push({ field, message });
    },
  };
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

function addOnFaults(game: Game, offer: readonly Game[]): GameFault[] {
  const { faults, expect } = faultList();
  for (const [id, terms] of Object.entries(game.addOnTerms)) {
    const carrier = findGame(offer, terms.drawnWith);
    const field = `addOnTerms.${id}`;
    expect(carrier && !carrier.annual, `${field}.drawnWith`, 'No such game with draws of its own');
    faults.push(...addOnRuleFaults(id, terms, offer));
    const offered = !game.addOns.includes(id) || game.addOns.includes(terms.requires ?? id);
    expect(offered, `${field}.requires`, "Not among this game's add-ons");
  }
  return faults;
}

export function gameFaults(game: Game, offer: readonly Game[]): GameFault[] {
  const { faults, expect } = faultList();
  const { kind, drawDays, annual } = game;
  const plan = game.prizePlan ?? [];
  expect(isTimeZone(game.timeZone), 'timeZone', 'Not a time zone, such as Europe/Berlin');
  for (const day of drawDays)
    expect(game.drawTimes[day], `drawTimes.${day}`, 'The day has no time');
  const lists = {
    drawDays,
    addOns: game.addOns,
    stakes: game.stakes ?? [],
    systems: game.systems.map(({ id }) => id),
    prizePlan: plan.map((prize) => prize.class),
    'annual.shares': annual?.shares ?? [],
  };
  for (const [field, values] of Object.entries(lists)) {
    expect(!hasDuplicates(values), field, 'Something is named twice');
  }
  game.systems.forEach((system, position) => {
    const fits = GRID_NAMES.every((name) => {
      const { row, highest } = KINDS[kind].grids[name];
      return system[name] >= row && system[name] <= highest;
    });
    expect(fits && KINDS[kind].offers.systems, `systems.${position}`, 'Does not fit the grids');
  });
  faults.push(...KINDS[kind].offerFaults(game, offer));
  return [...pricingFaults(game), ...faults, ...addOnFaults(game, offer)];
}
