// Texts of the results.
export const en = {
  results: {
    title: 'Results',
    game: 'Game',
    date: 'Draw date',
    older: 'Older draws',
    noOlder: 'There are no older draws.',
    none: 'No results yet',
    payoutsPending: 'The payouts are not final yet.',
    winners: 'Winners: {{winners}}',
    noWinner: 'No winner',
    perEuro: 'Amounts are per euro staked.',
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
    payoutsPending: 'Die Quoten stehen noch nicht fest.',
    winners: 'Gewinner: {{winners}}',
    noWinner: 'Unbesetzt',
    perEuro: 'Die Beträge gelten je Euro Einsatz.',
    hits: '{{hits}} Richtige',
    hitsSuper: '{{hits}} Richtige + Superzahl',
    hitsExtra: '{{hits}} + {{extra}} Richtige',
  },
};
