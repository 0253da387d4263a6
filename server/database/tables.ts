// The tables. Records are JSON text and times are epoch milliseconds, on both databases.
import type { Kysely } from 'kysely';

import type { HandoverStatus } from '../../domain/basket/handover';
import type { Language } from '../../domain/common/language';

export interface HandoverRow {
  id: string;
  token: string;
  key_hash: string;
  body_hash: string;
  status: HandoverStatus;
  created_at: number;
  /** When the handover entered its status. */
  changed_at: number;
  attempt_hash: string | null;
  return_url: string;
  language: Language;
  /** The website's message and orders. */
  outcome: string | null;
  /** Emptied at a final status. */
  items: string;
  /** The running time at which a clean-up first saw it ended. */
  kept_since?: number | null;
}

export interface DrawRow {
  id: string;
  game_id: string;
  date: string;
  record: string;
  /** The revision at which its results, payouts or time last changed. */
  revision: number;
  /** 1 once a published result was replaced. */
  corrected: number;
  /** 1 once it has results or times set by hand. Until then it follows the schedule. */
  own_times: number;
}

export interface Tables {
  /** Every record that a game has had. `position` is its place in the offer. */
  game_versions: {
    id: string;
    revision: number;
    /** For a correction: the earlier time from which it holds. */
    published_at: number;
    position: number;
    record: string;
  };
  draws: DrawRow;
  /** What each correction replaced. */
  replaced_draws: { id: string; revision: number; replaced_at: number; record: string };
  news: { id: string; record: string };
  /** One row. It rises with each publication, which tells other instances to reload. */
  content_revision: { revision: number };
  /** The revisions after which the draws' news says all that can have changed a verdict. */
  publications: { revision: number };
  handovers: HandoverRow;
  /** Item ids that are being paid or were entered. */
  claims: { item_id: string; handover_id: string };
  /** One row: the time that clean-ups have seen pass without a jump, and the clock at the last. */
  running_time: { total_ms: number; seen_at: number };
}

export type Database = Kysely<Tables>;
