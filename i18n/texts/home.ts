// Texts of Home, the game overview and My account.
export const en = {
  home: {
    title: 'Today',
    news: 'News',
    newsItem: '{{title}}, {{position}} of {{total}}',
    latest: 'Latest numbers',
    allResults: 'All results',
    plusAnnuity: '+ annuity',
    jackpotOpen: 'Jackpot follows',
    unsettled: 'A handover is still open',
    toBasket: 'To the basket',
    newsGone: 'This item is no longer current',
    toGame: 'To {{game}}',
  },
  games: {
    title: 'Games',
    closesIn: 'Entry closes in {{time}}',
    nextDraw: 'Next draw',
    noDraw: 'Next draw not known yet',
    price: {
      lotto: '{{price}} a panel',
      jackpot: '{{price}} a panel',
      keno: 'From {{price}} a panel',
      annuity: '{{price}} a draw',
      annuityYear: 'From {{price}} a year',
    },
    plusFee: 'plus {{fee}} fee',
    addOns: 'Add-ons: {{names}}',
    play: 'Fill in a slip',
    unknown: 'This game is not on offer',
  },
  account: {
    title: 'My account',
    text: 'You sign in, pay and change your data on the operator’s website. This app stores none of it.',
    open: 'Open my account',
    newTitle: 'No account yet?',
    newText:
      'You must be 18 or older, live in the operator’s state, and pass the age and identity check.',
    register: 'Register',
    cannotOpen: 'The website could not be opened. Check your connection and try again.',
  },
};

export const de: typeof en = {
  home: {
    title: 'Heute',
    news: 'Aktuelles',
    newsItem: '{{title}}, {{position}} von {{total}}',
    latest: 'Gewinnzahlen',
    allResults: 'Alle Ergebnisse',
    plusAnnuity: '+ Rente',
    jackpotOpen: 'Jackpot folgt',
    unsettled: 'Eine Übergabe ist noch offen',
    toBasket: 'Zum Warenkorb',
    newsGone: 'Diese Meldung ist nicht mehr aktuell',
    toGame: 'Zum Spiel: {{game}}',
  },
  games: {
    title: 'Spiele',
    closesIn: 'Annahmeschluss in {{time}}',
    nextDraw: 'Nächste Ziehung',
    noDraw: 'Nächste Ziehung noch nicht bekannt',
    price: {
      lotto: '{{price}} je Tippfeld',
      jackpot: '{{price}} je Tippfeld',
      keno: 'Ab {{price}} je Tippfeld',
      annuity: '{{price}} je Ziehung',
      annuityYear: 'Ab {{price}} im Jahr',
    },
    plusFee: 'zzgl. {{fee}} Gebühr',
    addOns: 'Zusatzlotterien: {{names}}',
    play: 'Spielschein ausfüllen',
    unknown: 'Dieses Spiel wird nicht angeboten',
  },
  account: {
    title: 'Mein Konto',
    text: 'Anmeldung, Zahlung und Änderungen Ihrer Daten erfolgen auf der Website des Anbieters. Diese App speichert nichts davon.',
    open: 'Mein Konto öffnen',
    newTitle: 'Noch kein Konto?',
    newText:
      'Sie müssen mindestens 18 Jahre alt sein, im Bundesland des Anbieters wohnen und die Alters- und Identitätsprüfung bestehen.',
    register: 'Registrieren',
    cannotOpen:
      'Die Website konnte nicht geöffnet werden. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  },
};
