// Scales a payout table's amount to what was staked.
import type { Annuity } from './game';

export interface PrizeAmount {
  amountCents: number;
  annuity?: Annuity | null;
}

/** A share ticket's part of a prize, rounded down to the cent. */
export function shareOfPrize(
  { amountCents, annuity }: PrizeAmount,
  share: number
): { amountCents: number; annuity?: Annuity } {
  const cash = { amountCents: Math.floor(amountCents / share) };
  if (!annuity) return cash;
  return {
    ...cash,
    annuity: { ...annuity, monthlyCents: Math.floor(annuity.monthlyCents / share) },
  };
}
