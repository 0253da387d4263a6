// The app's side of a handover's life: create it, ask for its status, cancel it.
import { hash, randomBytes } from 'node:crypto';

import type {
  HandoverCreated,
  HandoverRequest,
  HandoverState,
  ItemProblem,
} from '../../domain/basket/handover';
import { hasDuplicates } from '../../domain/common/counting';
import type { Database, HandoverRow } from '../database/tables';
import { HttpError } from '../http/httpError';
import type { Clock } from '../http/routing';
import type { BackendSettings } from '../settings';
import { advance, claimedAmong, findHandover, LIFETIME_MS, type HandoverHead } from './ledger';
import type { BasketReview } from './review';

export interface HandoverParts {
  db: Database;
  clock: Clock;
  review: BasketReview;
  settings: BackendSettings;
}

export function randomToken(): string {
  return randomBytes(24).toString('base64url');
}

export async function knownHandover(
  { db, clock }: HandoverParts,
  id: string
): Promise<HandoverHead> {
  const head = await findHandover(db, 'id', id, clock());
  if (!head) throw new HttpError(404, 'unknownHandover', 'No such handover');
  return head;
}

export function stateOf({ status, outcome, changed_at }: HandoverHead): HandoverState {
  if (status === 'paying') return { status, payingSince: new Date(changed_at).toISOString() };
  return { status, ...(JSON.parse(outcome ?? '{}') as object) };
}

export async function cancelHandover(parts: HandoverParts, id: string): Promise<HandoverState> {
  await knownHandover(parts, id);
  await advance(parts.db, id, ['created', 'opened'], { status: 'cancelled' }, parts.clock());
  return stateOf(await knownHandover(parts, id));
}

async function reviewedItems(parts: HandoverParts, { items }: HandoverRequest): Promise<string> {
  const ids = items.map((item) => item.id);
  if (hasDuplicates(ids)) throw new HttpError(400, 'duplicateItem', 'Two items have the same id');
  const claimed = await claimedAmong(parts.db, ids);
  const reviewed = await parts.review(items, parts.clock());
  const problems = ids.flatMap((itemId, position): ItemProblem[] =>
    claimed.has(itemId) ? [{ itemId, problem: 'alreadySent' }] : reviewed[position].problems
  );
  if (problems.length > 0) {
    throw new HttpError(422, 'invalidBasket', 'Some slips cannot be handed over', { problems });
  }
  return JSON.stringify(
    items.map((item, i) => ({
      ...item,
      firstDrawDate: reviewed[i].firstDrawDate,
      ...reviewed[i].terms(),
    }))
  );
}

type HandoverKeys = Pick<HandoverRow, 'id' | 'token' | 'body_hash' | 'created_at'>;

export async function createHandover(
  parts: HandoverParts,
  key: string,
  request: HandoverRequest
): Promise<HandoverCreated> {
  const { db, clock, settings } = parts;
  const key_hash = hash('sha256', key);
  const body_hash = hash('sha256', JSON.stringify(request));
  const byKey = db
    .selectFrom('handovers')
    .select(['id', 'token', 'body_hash', 'created_at'])
    .where('key_hash', '=', key_hash);

  async function insert(): Promise<HandoverKeys> {
    if (!settings.RETURN_URLS.includes(request.returnUrl)) {
      throw new HttpError(400, 'returnUrl', 'returnUrl is not an allowed return link');
    }
    const items = await reviewedItems(parts, request);
    const now = clock();
    const keys = { id: randomToken(), token: randomToken(), body_hash, created_at: now };
    const { returnUrl: return_url, language } = request;
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('handovers')
      .values({
        ...keys,
        key_hash,
        status: 'created',
        changed_at: now,
        return_url,
        language,
        items,
      })
      .onConflict((conflict) => conflict.column('key_hash').doNothing())
      .executeTakeFirst();
    return numInsertedOrUpdatedRows ? keys : byKey.executeTakeFirstOrThrow();
  }

  const keys = (await byKey.executeTakeFirst()) ?? (await insert());
  if (keys.body_hash !== body_hash) {
    throw new HttpError(409, 'keyReused', 'This Idempotency-Key was used for another basket');
  }
  return {
    id: keys.id,
    url: `${settings.OPERATOR_SITE_URL}/handover?token=${keys.token}`,
    expiresAt: new Date(keys.created_at + LIFETIME_MS.created).toISOString(),
  };
}
