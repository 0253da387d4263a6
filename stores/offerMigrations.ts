// The steps that bring the cached offer up to date.
import type { MigrationStep } from '../services/storage/migrate';

const KNOWN_IDS = ['game77', 'super6', 'plus5', 'annuity', 'winnersChance'];

/** In version 1, an add-on under any other id matched a number of any length from the right. */
const stateAddOnRules: MigrationStep = (cache) => ({
  ...cache,
  data: (cache.data as { addOnTerms: Record<string, object> }[]).map((game) => ({
    ...game,
    addOnTerms: Object.fromEntries(
      Object.entries(game.addOnTerms).map(([id, terms]) => [
        id,
        KNOWN_IDS.includes(id) ? terms : { rule: 'digits', digits: 'any', ...terms },
      ])
    ),
  })),
});

export const OFFER_MIGRATIONS: readonly MigrationStep[] = [stateAddOnRules];
