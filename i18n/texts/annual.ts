// Texts of the annual ticket.
export const en = {
  annual: {
    title: 'Annual ticket',
    share: 'Share',
    aYear: '{{price}} a year',
    firstDraw: 'First draw',
    lastDraw: 'Last draw',
    nextOpen: 'Next open draw',
    nextOpenOn: 'Next open draw (now {{date}})',
    draws: 'Draws',
    endsByItself: '{{count}}, ends by itself',
    allDates: 'All {{count}} dates',
    noSubscription: 'The ticket ends by itself. It is no subscription, and you pay only once.',
    prizes: 'Prizes: {{share}}',
    digits_one: '1 digit',
    digits_other: '{{count}} digits',
    annuity: '+ {{monthly}} a month for {{years}} years',
    oddsPerDraw: '{{odds}} per draw',
    oddsInTerm: 'about {{odds}} in {{count}} draws',
    percentInTerm: 'about {{percent}}% in {{count}} draws',
    averageReturn: 'On average, about {{percent}}% of the stake is paid back as prizes.',
    overlap_one:
      'This number already plays the draw of {{first}}, in your basket or on one of your tickets.',
    overlap_other:
      'This number already plays {{count}} of these draws from {{first}}, in your basket or on one of your tickets.',
    wonSoFar: 'Won so far',
    wonInAll: 'Won in all',
    stake: 'stake {{price}}',
    progress: '{{drawn}} of {{total}} drawn',
    next: 'Next: {{date}}',
    ends: 'Ends {{date}}',
    endedOn: 'Ended {{date}}',
    wins: 'Wins',
    endingTitle: 'Your ticket ends on {{date}}',
    endedTitle: 'Your ticket ended on {{date}}',
    noRenewal: 'Nothing renews by itself.',
    followOn: 'The same number and share can start on {{date}}, with no gap.',
    followOnLater:
      'A ticket starting on {{date}} is on sale once entry has closed for the draw of {{opens}}.',
    followOnMissed: 'The same number and share can start again on {{date}}.',
    hasFollowOn: {
      entered: 'Your follow-on ticket starts on {{date}}.',
      started: 'Your follow-on ticket started on {{date}}.',
      basket:
        'Your follow-on ticket starts on {{date}} if you hand it over. It is still in the basket.',
    },
    prepare: 'Prepare a follow-on ticket',
  },
};

export const de: typeof en = {
  annual: {
    title: 'Jahreslos',
    share: 'Losanteil',
    aYear: '{{price}} im Jahr',
    firstDraw: 'Erste Ziehung',
    lastDraw: 'Letzte Ziehung',
    nextOpen: 'Nächstmögliche Ziehung',
    nextOpenOn: 'Nächstmögliche Ziehung (derzeit {{date}})',
    draws: 'Ziehungen',
    endsByItself: '{{count}}, endet von selbst',
    allDates: 'Alle {{count}} Termine',
    noSubscription: 'Das Los endet von selbst. Es ist kein Abo, und Sie zahlen nur einmal.',
    prizes: 'Gewinnplan: {{share}}',
    digits_one: '1 Endziffer',
    digits_other: '{{count}} Endziffern',
    annuity: '+ {{years}} Jahre lang {{monthly}} im Monat',
    oddsPerDraw: '{{odds}} je Ziehung',
    oddsInTerm: 'rund {{odds}} in {{count}} Ziehungen',
    percentInTerm: 'rund {{percent}} % in {{count}} Ziehungen',
    averageReturn: 'Im Schnitt werden rund {{percent}} % des Einsatzes als Gewinn ausgezahlt.',
    overlap_one:
      'Diese Losnummer nimmt schon an der Ziehung am {{first}} teil, im Warenkorb oder mit einem Ihrer Lose.',
    overlap_other:
      'Diese Losnummer nimmt ab {{first}} schon an {{count}} dieser Ziehungen teil, im Warenkorb oder mit einem Ihrer Lose.',
    wonSoFar: 'Bisher gewonnen',
    wonInAll: 'Insgesamt gewonnen',
    stake: 'Einsatz {{price}}',
    progress: '{{drawn}} von {{total}} gezogen',
    next: 'Nächste: {{date}}',
    ends: 'Endet am {{date}}',
    endedOn: 'Beendet am {{date}}',
    wins: 'Gewinne',
    endingTitle: 'Ihr Los endet am {{date}}',
    endedTitle: 'Ihr Los endete am {{date}}',
    noRenewal: 'Es verlängert sich nicht von selbst.',
    followOn:
      'Ein Los mit derselben Nummer und demselben Anteil kann lückenlos am {{date}} beginnen.',
    followOnLater:
      'Ein Los mit Beginn am {{date}} ist nach dem Annahmeschluss für die Ziehung am {{opens}} erhältlich.',
    followOnMissed:
      'Ein Los mit derselben Nummer und demselben Anteil kann am {{date}} wieder beginnen.',
    hasFollowOn: {
      entered: 'Ihr Anschlusslos beginnt am {{date}}.',
      started: 'Ihr Anschlusslos hat am {{date}} begonnen.',
      basket:
        'Ihr Anschlusslos beginnt am {{date}}, wenn Sie es abgeben. Es liegt noch im Warenkorb.',
    },
    prepare: 'Anschlusslos vorbereiten',
  },
};
