// Part of the migration to version 2. In version 1, an add-on under any id but five matched a number
// of any length from the right. Its terms now say so.
import { sql, type Kysely } from 'kysely';

const KNOWN_IDS = ['game77', 'super6', 'plus5', 'annuity', 'winnersChance'];

export async function addAddOnRules(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; revision: number; record: string }>`
    select id, revision, record from game_versions
  `.execute(db);
  for (const { id, revision, record } of rows) {
    const game = JSON.parse(record) as { addOnTerms: Record<string, object> };
    for (const [addOn, terms] of Object.entries(game.addOnTerms)) {
      if (!KNOWN_IDS.includes(addOn)) Object.assign(terms, { rule: 'digits', digits: 'any' });
    }
    await sql`
      update game_versions set record = ${JSON.stringify(game)}
      where id = ${id} and revision = ${revision}
    `.execute(db);
  }
}
