// The feed that tells a phone which draws have changed since it last asked.
import * as z from 'zod';

/** The state of the backend's content. It only rises, unless a backup is restored. */
export const revisionSchema = z.int().nonnegative();

export const drawChangesSchema = z.object({
  /** What to send as `after` the next time. */
  revision: revisionSchema,
  /** Each draw whose results, payouts or time changed after the revision that was asked for. */
  changes: z.array(
    z.object({ drawId: z.string(), revision: revisionSchema, corrected: z.boolean() })
  ),
  /**
   * The changes cannot be listed: there are too many, or this database never had that revision, as
   * after a restore. Any draw may have changed.
   */
  recheckAll: z.boolean(),
});
export type DrawChanges = z.infer<typeof drawChangesSchema>;
