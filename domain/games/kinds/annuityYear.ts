// The annual ticket: a whole ticket or a share, for a fixed run of an annuity lottery's draws.
import { faultUnless } from '../shared/plainKind';
import type { KindSpec } from '../specs';
import { annuityKind } from './annuity';

export const annuityYearKind: KindSpec = {
  ...annuityKind,
  isAnnual: true,
  // The smallest share, for the whole term.
  lowestPrice: ({ annual, panelPrice, drawDays }) =>
    annual
      ? (panelPrice / Math.max(...annual.shares)) * annual.draws * drawDays.length
      : panelPrice,
  offerFaults({ annual, drawDays }, offer) {
    if (!annual) return [];
    const weekly = offer.find(({ id }) => id === annual.drawsOf);
    const isAnnuity = weekly?.kind === 'annuity';
    const isDrawn = !weekly || drawDays.every((day) => weekly.drawDays.includes(day));
    return [
      ...faultUnless(isAnnuity, 'annual.drawsOf', 'Not an annuity lottery on offer'),
      ...faultUnless(isDrawn, 'drawDays', `Not a draw day of ${annual.drawsOf}`),
    ];
  },
};
