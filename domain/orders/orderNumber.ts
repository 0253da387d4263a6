// The play-order number's format: the one place to change for an operator's receipts.
import * as z from 'zod';

export const ORDER_NUMBER_DIGITS = { min: 8, max: 30 } as const;

/** Whitespace, the invisible marks that copying adds, dots and every kind of dash. */
const SEPARATORS = /[\s.\-\u00ad\u200b-\u2015\u202a-\u202e\u2060\u2212]/g;

export function withoutSeparators(text: string): string {
  return text.replace(SEPARATORS, '');
}

/** The order number in typed or scanned text, or null where there is none. */
export function readOrderNumber(text: string): string | null {
  const digits = withoutSeparators(text);
  const { min, max } = ORDER_NUMBER_DIGITS;
  return /^\d+$/.test(digits) && digits.length >= min && digits.length <= max ? digits : null;
}

/** Parses to the bare digits. */
export const orderNumberSchema = z
  .string()
  .max(200)
  .overwrite(withoutSeparators)
  .refine((text) => readOrderNumber(text) !== null, {
    error: `An order number has ${ORDER_NUMBER_DIGITS.min} to ${ORDER_NUMBER_DIGITS.max} digits`,
  });
