// Merges a partial draw record into the stored or scheduled draw.
import { MINUTE_MS } from '../../domain/common/dates';
import { DRAW_STATUSES, type Draw, type PayoutRow } from '../../domain/content/draw';
import type { Game } from '../../domain/games/game';
import { mapValues } from './differences';
import type { SentDraw, SentTable } from './publicationSchema';
import { instantOf, zonedTime } from './times';

export function stageOf(status: Draw['status']): number {
  return DRAW_STATUSES.indexOf(status);
}

export function hasEntries(part: object | null | undefined): boolean {
  return Object.values(part ?? {}).flat().length > 0;
}

/** Without a status, the record's content implies one, never earlier than the draw's own. */
function statusOf(sent: SentDraw, base: Draw): Draw['status'] {
  if (sent.status) return sent.status;
  if ([sent.payouts, sent.addOnPayouts].some(hasEntries)) return 'payoutsFinal';
  const { numbers, extraNumbers, addOnResults, endings, superNumber } = sent;
  const hasResults =
    superNumber != null || [numbers, extraNumbers, addOnResults, endings].some(hasEntries);
  return hasResults && base.status === 'upcoming' ? 'drawn' : base.status;
}

/** The draw without the fields that belong to later statuses. */
function keptAt(status: Draw['status'], draw: Draw): Draw {
  if (stageOf(status) >= stageOf(draw.status)) return draw;
  const unpaid = { ...draw, payouts: [], addOnPayouts: undefined };
  if (status === 'drawn') return unpaid;
  const none = { numbers: [], extraNumbers: [], addOnResults: {} };
  return { ...unpaid, ...none, superNumber: undefined, endings: undefined };
}

function described(table: SentTable, stored: readonly PayoutRow[] = []): PayoutRow[] {
  return table.map((row) => ({
    ...row,
    description:
      row.description ??
      stored.find((old) => old.class === row.class)?.description ??
      `Gewinnklasse ${row.class}`,
  }));
}

function timesOf(sent: SentDraw, base: Draw, game: Game): Pick<Draw, 'drawAt' | 'deadlineAt'> {
  const [drawAt, deadlineAt] = (['drawAt', 'deadlineAt'] as const).map((field) => {
    const written = sent[field];
    return written ? instantOf(written, game.timeZone) : Date.parse(base[field]);
  });
  // Moving a draw keeps its deadline, unless the draw now lies before it.
  const follows = !sent.deadlineAt && deadlineAt > drawAt;
  const closesAt = follows ? drawAt - game.deadlineOffsetMin * MINUTE_MS : deadlineAt;
  return {
    drawAt: zonedTime(drawAt, game.timeZone),
    deadlineAt: zonedTime(closesAt, game.timeZone),
  };
}

/** `base` is the stored draw, or the scheduled one. */
export function mergeDraw(sent: SentDraw, base: Draw, game: Game): Draw {
  const status = statusOf(sent, base);
  const kept = keptAt(status, base);
  const addOnTables = new Map(Object.entries(kept.addOnPayouts ?? {}));
  return {
    ...kept,
    ...timesOf(sent, base, game),
    status,
    jackpotCents: sent.jackpotCents ?? kept.jackpotCents,
    numbers: sent.numbers ?? kept.numbers,
    extraNumbers: sent.extraNumbers ?? kept.extraNumbers,
    superNumber: sent.superNumber === undefined ? kept.superNumber : sent.superNumber,
    addOnResults: { ...kept.addOnResults, ...sent.addOnResults },
    endings: sent.endings ? { ...kept.endings, ...sent.endings } : kept.endings,
    payouts: sent.payouts ? described(sent.payouts, kept.payouts) : kept.payouts,
    addOnPayouts: sent.addOnPayouts
      ? {
          ...kept.addOnPayouts,
          ...mapValues(sent.addOnPayouts, (table, id) => described(table, addOnTables.get(id))),
        }
      : kept.addOnPayouts,
  };
}
