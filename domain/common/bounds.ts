// Building blocks for request schemas, so that checking a body takes little time and memory whatever
// it holds. Schemas of stored records take no bounds: what was stored once must always open.
import * as z from 'zod';

import { instantSchema } from './dates';

/** An ISO time may have any number of decimals. This leaves room for nanoseconds. */
export const boundedInstantSchema = instantSchema.max(40, 'Too many decimals');

/**
 * A list whose length is checked before its members, as zod does for any `array().max()`. It also
 * stops after `mostFaulty` faulty members, since nested lists can hold a million faults. Use it for
 * the outermost list of a request, and plain `.max()` inside. It cannot serialise an answer.
 */
export function boundedList<T extends z.ZodType>(
  member: T,
  { min = 0, max, mostFaulty = 1 }: { min?: number; max: number; mostFaulty?: number }
): z.ZodPreprocess<z.ZodArray<T>> {
  const upToLastFault = (list: unknown): unknown => {
    if (!Array.isArray(list) || list.length > max) return list;
    let faulty = 0;
    const last = list.findIndex((value) => !z.validate(member, value) && ++faulty === mostFaulty);
    return last < 0 ? list : list.slice(0, last + 1);
  };
  return z.preprocess(upToLastFault, z.array(member).max(max).min(min));
}

/** A record whose keys are counted before its members are checked. It cannot serialise an answer. */
export function boundedRecord<T extends z.ZodRecord>(record: T, max: number): z.ZodPreprocess<T> {
  return z
    .preprocess((value, context) => {
      if (typeof value === 'object' && Object.keys(value ?? {}).length > max) {
        context.addIssue(`Too big: expected at most ${max} keys`);
      }
      return value;
    }, record)
    .meta({ maxProperties: max });
}
