// The operator. Everything here is a sample: put in your own details, and set `sample` to false.
import type { OperatorProfile } from './domain/common/operatorProfile';

export const OPERATOR: OperatorProfile = {
  sample: true,
  name: 'Muster-Lotto',
  company: 'Muster-Lotto GmbH',
  contact: {
    address: 'Musterstraße 1, 00000 Musterstadt',
    phone: '0000 000000',
    email: 'service@lotto.example',
  },
  register: 'Amtsgericht Musterstadt, HRB 00000',
  licence: { authority: 'Musterbehörde für Glücksspiel', date: '2026-01-01' },
  payoutRates: [
    { lottery: 'LOTTO 6aus49', percent: 50 },
    { lottery: 'Eurojackpot', percent: 50 },
    { lottery: 'GlücksSpirale', percent: 39.8 },
    { lottery: 'KENO', percent: 49.44 },
    { lottery: 'Spiel 77', percent: 42.4 },
    { lottery: 'SUPER 6', percent: 44.67 },
    { lottery: 'Sieger-Chance', percent: 36.67 },
    { lottery: 'plus 5', percent: 48.67 },
  ],
  links: {
    imprint: 'https://lotto.example/impressum',
    privacy: 'https://lotto.example/datenschutz',
    terms: 'https://lotto.example/teilnahmebedingungen',
    accessibility: 'https://lotto.example/barrierefreiheit',
  },
  colors: {
    page: '#111015',
    action: '#1858E4',
    onAction: '#F4F4F6',
    link: '#7FA6FF',
    news: '#162E6E',
  },
  texts: {
    de: {
      appName: 'Lotto-Begleiter',
      state: 'Musterland',
      complaints:
        'Schreiben Sie an beschwerde@lotto.example oder an unsere Anschrift. Sie können sich auch an die Behörde wenden, die die Erlaubnis erteilt hat.',
      collectHow:
        'Gewinne aus dem Online-Spiel überweisen wir auf Ihr Bankkonto. Mit einer Spielquittung erhalten Sie bis 1.000 € in jeder Annahmestelle, höhere Gewinne auf Anforderung von unserer Zentrale.',
      collectBy:
        'Fordern Sie Ihren Gewinn bis zum Ende des dritten Jahres nach dem Jahr der Ziehung an. Danach verfällt er.',
      annuity:
        'Die Rente wird über die genannte Laufzeit monatlich überwiesen. Ein Losanteil erhält den entsprechenden Teil. Die Einzelheiten klärt unsere Zentrale nach dem Gewinn mit Ihnen.',
    },
    en: {
      appName: 'Lottery Companion',
      state: 'Musterland',
      complaints:
        'Write to beschwerde@lotto.example or to our address. You can also turn to the authority that granted the licence.',
      collectHow:
        'We transfer wins from online play to your bank account. With a receipt, any outlet pays up to €1,000, and our head office pays larger wins on request.',
      collectBy:
        'Claim your win by the end of the third year after the year of the draw. After that it is forfeited.',
      annuity:
        'The annuity is transferred every month for the stated term. A share of a ticket gets its part of it. Our head office settles the details with you after the win.',
    },
  },
};
