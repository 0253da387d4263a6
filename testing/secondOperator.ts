// Stands in for operator.ts, as another operator would fill it in.
export const OPERATOR = {
  sample: false,
  name: 'Nord & Süd',
  company: 'Nord & Süd Testlotterie GmbH',
  contact: {
    address: 'Testweg 2, 99999 Münstertest',
    phone: '+49 (0) 30 / 23125-000',
    email: 'hilfe@nord.test',
  },
  register: 'Amtsgericht Teststadt, HRB 1',
  licence: { authority: 'Testministerium', date: '2021-07-01' },
  payoutRates: [{ lottery: 'KENO', percent: 49.44 }],
  links: {
    imprint: 'https://nord.test/impressum',
    privacy: 'https://nord.test/datenschutz',
    terms: 'https://nord.test/bedingungen',
    accessibility: 'https://nord.test/barrierefreiheit',
  },
  colors: {
    page: '#140F0F',
    action: '#B3261E',
    onAction: '#FFFFFF',
    link: '#FFB4AB',
    news: '#5C1410',
  },
  texts: {
    de: {
      appName: 'Nord-Tipp',
      state: 'Nordtest',
      complaints: 'Beschwerden bitte per Post.',
      collectHow: 'Gewinne gibt es am Schalter.',
      collectBy: 'Binnen 13 Wochen.',
      annuity: 'Die Rente kommt am Ersten.',
    },
    en: {
      appName: 'North Tips',
      state: 'North Test',
      complaints: 'Please complain by post.',
      collectHow: 'Wins are paid at the counter.',
      collectBy: 'Within 13 weeks.',
      annuity: 'The annuity comes on the first.',
    },
  },
};
