// Typing into the seven boxes of a slip number.
import { withoutSeparators } from '../orders/orderNumber';
import { SLIP_NUMBER_LENGTH } from './slip';

/** Stands for a digit that the player has deleted. */
export const NO_DIGIT = ' ';

/**
 * The slip number after text was typed or pasted at a position, and where typing goes on. A whole
 * number replaces the old one from any position. Undefined for text that is no digits or too long.
 */
export function withDigitsTyped(
  slipNumber: string,
  position: number,
  text: string
): { slipNumber: string; next: number } | undefined {
  const digits = withoutSeparators(text);
  const start = digits.length === SLIP_NUMBER_LENGTH ? 0 : position;
  const next = start + digits.length;
  if (!/^\d*$/.test(digits) || next > SLIP_NUMBER_LENGTH) return undefined;
  return { slipNumber: slipNumber.slice(0, start) + digits + slipNumber.slice(next), next };
}

export function withoutDigit(slipNumber: string, position: number): string {
  return slipNumber.slice(0, position) + NO_DIGIT + slipNumber.slice(position + 1);
}
