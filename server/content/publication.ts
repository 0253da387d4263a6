// Reads what the back office sends, and names every record and field at fault.
import * as z from 'zod';

import { drawSchema, type Draw } from '../../domain/draw';
import { newsItemSchema, type NewsItem } from '../../domain/feed';
import { findGame, gameSchema, type Game, type GameFault } from '../../domain/game';
import { Refusal } from '../http/refusal';
import { drawFaults } from './drawChecks';
import { gameFaults } from './gameChecks';

export const publicationSchema = z.strictObject({
  games: z.array(gameSchema).optional(),
  draws: z.array(drawSchema).optional(),
  news: z.array(newsItemSchema).optional(),
});

export type Publication = Required<z.infer<typeof publicationSchema>>;

export const contentFaultSchema = z.object({
  record: z.string(),
  field: z.string(),
  message: z.string(),
});
type ContentFault = z.infer<typeof contentFaultSchema>;

const MOST_FAULTS = 20;

function refuse(faults: ContentFault[]): never {
  const problems = faults.slice(0, MOST_FAULTS);
  const lines = problems.map(({ record, field, message }) =>
    [record, field, message].filter(Boolean).join(': ')
  );
  if (faults.length > MOST_FAULTS) lines.push(`and ${faults.length - MOST_FAULTS} more`);
  throw new Refusal(422, 'invalidContent', lines.join('\n'), { problems });
}

function recordName(list: string, position: number, id: unknown): string {
  return `${list}[${position}]${typeof id === 'string' ? ` (${id.slice(0, 100)})` : ''}`;
}

export function readPublication(body: unknown): Publication {
  const result = publicationSchema.safeParse(body);
  if (result.success) return { games: [], draws: [], news: [], ...result.data };
  return refuse(
    result.error.issues.map(({ path: [list = 'body', position, ...field], message }) => {
      if (typeof position !== 'number') return { record: String(list), field: '', message };
      const id = (body as Record<PropertyKey, ({ id?: unknown } | null)[]>)[list][position]?.id;
      return { record: recordName(String(list), position, id), field: field.join('.'), message };
    })
  );
}

function newsFaults(item: NewsItem, games: readonly Game[]): GameFault[] {
  if (Date.parse(item.validTo) < Date.parse(item.validFrom)) {
    return [{ field: 'validTo', message: 'It lies before validFrom' }];
  }
  const known = item.gameId == null || findGame(games, item.gameId);
  return known ? [] : [{ field: 'gameId', message: 'No such game' }];
}

function faultsIn<T extends Game | Draw | NewsItem>(
  list: string,
  records: readonly T[],
  check: (record: T) => GameFault[]
): ContentFault[] {
  const seen = new Set<string>();
  return records.flatMap((record, position) => {
    const faults = seen.has(record.id) ? [{ field: 'id', message: 'Named twice' }] : check(record);
    seen.add(record.id);
    return faults.map((fault) => ({ record: recordName(list, position, record.id), ...fault }));
  });
}

/** `offer` is every game as it would stand after this publication. */
export function checkPublication(
  { games, draws, news }: Publication,
  offer: readonly Game[]
): void {
  const untouched = offer.filter((game) => !findGame(games, game.id));
  const offerFaults = [
    ...faultsIn('games', games, (game) => gameFaults(game, offer)),
    ...faultsIn('published games', untouched, (game) => gameFaults(game, offer)),
  ];
  if (offerFaults.length > 0) refuse(offerFaults);
  const faults = [
    ...faultsIn('draws', draws, (draw) => drawFaults(draw, offer)),
    ...faultsIn('news', news, (item) => newsFaults(item, offer)),
  ];
  if (faults.length > 0) refuse(faults);
}
