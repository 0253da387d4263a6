// Asks the backend about every unsettled handover, and stores what it says. Each write is safe to
// repeat, so a kill between any two of them is mended by settling again.
import {
  isUnsettled,
  nextStep,
  type HandoverRecord,
  type SettleStep,
  type Wait,
} from '../domain/basket/settlement';
import type { BasketState } from './basketStore';
import type { ChecksState } from './checksStore';
import type { BoundStore, ListState } from './listState';
import type { StoreDeps } from './storeDeps';

export type Waits = Record<string, Wait | undefined>;

export interface SettlingParts extends Pick<StoreDeps, 'backend' | 'clock' | 'onEntered'> {
  basket: BoundStore<BasketState>;
  checks: BoundStore<ChecksState>;
  handovers: () => ListState<HandoverRecord> & { waits: Waits };
}

export function updateRecord(
  handovers: ListState<HandoverRecord>,
  key: string,
  change: Partial<HandoverRecord>
): Promise<boolean> {
  return handovers.change((all) => all.map((r) => (r.key === key ? { ...r, ...change } : r)));
}

/** The slips leave the basket and join the history before the outcome is stored and announced. */
async function storeOutcome(
  { basket, checks, handovers, onEntered }: SettlingParts,
  { key, cancelAsked }: HandoverRecord,
  { outcome, entered }: Extract<SettleStep, { kind: 'end' }>
): Promise<boolean> {
  if (entered.length > 0) {
    const removed = await basket.getState().removeEntered(entered.map(({ item }) => item));
    if (!(await checks.getState().addEntered(entered)) || !removed) return false;
  }
  const newestItemId = basket.getState().records.at(0)?.id;
  const change = { items: [], cancelAsked, outcome: { ...outcome, newestItemId } };
  if (!(await updateRecord(handovers(), key, change))) return false;
  if (entered.length > 0) onEntered(entered.length, outcome.sentCount);
  return true;
}

/** Cancels the handovers that `cancel` picks. Gives the phase of each that remains unsettled. */
export async function settleAll(
  parts: SettlingParts,
  cancel: (record: HandoverRecord) => boolean
): Promise<Record<string, Wait>> {
  const { backend, clock, handovers } = parts;
  await handovers().load();
  const waits: Record<string, Wait> = {};
  for (const record of handovers().records.filter(isUnsettled)) {
    const { id, key } = record;
    const asks = (handovers().waits[key]?.asks ?? 0) + 1;
    const cancelAsked = record.cancelAsked || cancel(record);
    const answer = await backend.askHandover(id, { cancel: cancelAsked });
    const step = nextStep(record, answer, clock());
    if (step.kind === 'end') {
      if (!(await storeOutcome(parts, { ...record, cancelAsked }, step)))
        waits[key] = { phase: 'unsaved', asks };
      continue;
    }
    const { phase, payingSince } = step;
    if (payingSince && !record.payingSince) await updateRecord(handovers(), key, { payingSince });
    waits[key] = { phase, asks };
  }
  return waits;
}
