// Texts of the results.
export const en = {
  results: {
    title: 'Results',
    game: 'Game',
    date: 'Draw date',
    older: 'Older draws',
    noOlder: 'There are no older draws.',
    none: 'No results yet',
    notIn: 'There is no result for this draw yet',
    kenoType: 'Keno type',
    shortClass: 'Class {{class}}',
    noCash: 'No cash amount',
    payoutsPending: 'The payouts are not final yet.',
    winners: 'Winners: {{winners}}',
    noWinner: 'No winner',
    perEuro: 'Amounts per euro staked',
    hits: '{{hits}} correct',
    hitsSuper: '{{hits}} correct + super number',
    hitsExtra: '{{hits}} + {{extra}} correct',
  },
};

export const de: typeof en = {
  results: {
    title: 'Ergebnisse',
    game: 'Spiel',
    date: 'Ziehung',
    older: 'Ältere Ziehungen',
    noOlder: 'Es gibt keine älteren Ziehungen.',
    none: 'Noch keine Ergebnisse',
    notIn: 'Für diese Ziehung gibt es noch kein Ergebnis',
    kenoType: 'KENO-Typ',
    shortClass: 'Klasse {{class}}',
    noCash: 'Kein Geldbetrag',
    payoutsPending: 'Die Quoten stehen noch nicht fest.',
    winners: 'Gewinner: {{winners}}',
    noWinner: 'Unbesetzt',
    perEuro: 'Beträge je Euro Einsatz',
    hits: '{{hits}} Richtige',
    hitsSuper: '{{hits}} Richtige + Superzahl',
    hitsExtra: '{{hits}} + {{extra}} Richtige',
  },
};
