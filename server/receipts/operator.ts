// Looks play orders up at the operator.
import { soldOrderSchema, type SoldOrder } from '../../domain/receipt';
import { Refusal } from '../http/refusal';
import type { BackendSettings } from '../settings';

export function operatorFailure(what: string): Refusal {
  return new Refusal(502, 'operatorFailed', `The operator's system ${what}`);
}

/** Null for an order that the operator does not know. */
export async function lookUpOrder(
  settings: BackendSettings,
  orderNumber: string
): Promise<SoldOrder | null> {
  try {
    const response = await fetch(`${settings.OPERATOR_API_URL}/orders/${orderNumber}`, {
      headers: { authorization: `Bearer ${settings.OPERATOR_SECRET}` },
      redirect: 'error',
      signal: AbortSignal.timeout(settings.OPERATOR_TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.status === 404) return null;
    if (response.ok) return soldOrderSchema.parse(JSON.parse(body));
  } catch {
    // Every way of failing gets the same answer below.
  }
  throw operatorFailure('gave no usable answer in time');
}
