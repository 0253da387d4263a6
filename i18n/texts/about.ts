// Texts of the About screen. The operator's own words are in operator.ts.
export const en = {
  about: {
    title: 'About this app',
    link: 'Legal & info',
    by: 'by {{name}}',
    version: 'Version {{version}}',
    sample: 'This operator is a sample. The details below are made up, and the links lead nowhere.',
    operator: 'Operator',
    legal: 'Legal',
    pages: {
      imprint: 'Legal notice',
      privacy: 'Privacy notice',
      terms: 'Terms of play',
      accessibility: 'Accessibility',
    },
    licence: 'Licence',
    licenceText: 'Granted on {{date}} for play in {{state}}.\nAuthority: {{authority}}',
    complaints: 'Complaints',
    collectHow: 'Collecting a win',
    collectBy: 'Time limit',
    annuity: 'Annuities',
    rules: 'Rules and results',
    rulesText:
      'Each game shows its price, odds and closing time. Winning numbers and payouts are under Results. The terms of play say how winners are drawn and prizes are shared.',
    payoutRates: 'Payout rates',
    payoutRatesText: 'The part of all stakes that is paid out as prizes, on average.',
    percent: '{{value}}%',
  },
};

export const de: typeof en = {
  about: {
    title: 'Über die App',
    link: 'Impressum & Info',
    by: 'von {{name}}',
    version: 'Version {{version}}',
    sample:
      'Dieser Anbieter ist ein Muster. Die Angaben sind erfunden, die Links führen ins Leere.',
    operator: 'Anbieter',
    legal: 'Rechtliches',
    pages: {
      imprint: 'Impressum',
      privacy: 'Datenschutz',
      terms: 'Teilnahmebedingungen',
      accessibility: 'Barrierefreiheit',
    },
    licence: 'Erlaubnis',
    licenceText: 'Erteilt am {{date}} für das Spiel in {{state}}.\nBehörde: {{authority}}',
    complaints: 'Beschwerden',
    collectHow: 'Gewinnauszahlung',
    collectBy: 'Frist',
    annuity: 'Rentengewinne',
    rules: 'Regeln und Ergebnisse',
    rulesText:
      'Preis, Gewinnchance und Annahmeschluss stehen bei jedem Spiel, Gewinnzahlen und Quoten unter Ergebnisse. Wie Gewinner ermittelt und Gewinne aufgeteilt werden, regeln die Teilnahmebedingungen.',
    payoutRates: 'Auszahlungsquoten',
    payoutRatesText: 'Der Teil aller Einsätze, der im Durchschnitt als Gewinn ausgezahlt wird.',
    percent: '{{value}} %',
  },
};
