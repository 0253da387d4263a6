// When settled orders are next asked about, for special prizes. The list is read only once its
// earliest time has come, so a start costs the same however many orders were settled lately.
import * as z from 'zod';

import type { LocalData } from '../services/storage/localData';

const followUpSchema = z.object({ orderNumber: z.string(), dueAt: z.number() });
export type FollowUp = z.infer<typeof followUpSchema>;

/** An entry is only a hint: the order may have been deleted, or asked about since. Edits throw. */
export interface FollowUps {
  add: (entries: readonly FollowUp[]) => Promise<void>;
  /** Hands the orders due by `until` to `take`, and forgets them if that gives true. */
  takeDue: (until: number, take: (orderNumbers: string[]) => Promise<boolean>) => Promise<void>;
}

export function openFollowUps(data: LocalData): FollowUps {
  const list = data.list({ name: 'checks.followUps', schema: () => followUpSchema });
  const next = data.value('checks.nextFollowUp', z.object({ dueAt: z.number().optional() }));
  const earliest = (entries: readonly FollowUp[]): number =>
    entries.reduce((least, { dueAt }) => Math.min(least, dueAt), Infinity);

  return {
    async add(given) {
      if (given.length === 0) return;
      const known = new Map((await list.read(1)).records.map((e) => [e.orderNumber, e.dueAt]));
      const entries = given.filter(({ orderNumber, dueAt }) => known.get(orderNumber) !== dueAt);
      const dueAt = earliest(entries);
      if (dueAt < ((await next.read())?.dueAt ?? Infinity)) await next.write({ dueAt });
      const renewed = new Set(entries.map(({ orderNumber }) => orderNumber));
      await list.update(
        ({ records }) => [...entries, ...records.filter((old) => !renewed.has(old.orderNumber))],
        1
      );
    },

    async takeDue(until, take) {
      const { dueAt } = (await next.read()) ?? {};
      if (dueAt === undefined || dueAt > until) return;
      const due = new Set((await list.read()).records.filter((entry) => entry.dueAt <= until));
      if (!(await take([...new Set([...due].map(({ orderNumber }) => orderNumber))]))) return;
      const { records, intact } = await list.update((all) =>
        all.records.filter((e) => !due.has(e))
      );
      if (intact) await next.write(records.length > 0 ? { dueAt: earliest(records) } : {});
    },
  };
}
