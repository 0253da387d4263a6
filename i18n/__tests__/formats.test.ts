import { i18nFor } from '../i18n';

test('money, odds and names read as each language writes them', () => {
  const forms = ({ t, format }) =>
    [
      format.money(7_410_478_360),
      format.prize(100_000),
      format.jackpot(2_499_999_900),
      format.shortOdds(1 / 139_838_160),
      format.date('2027-01-09'),
      t('favourites.saved', { name: "Oma's {{x}} $t(common.back)" }),
    ].map((text) => text.replaceAll('\u00a0', ' '));
  expect(forms(i18nFor('de'))).toEqual([
    '74.104.783,60 €',
    '1.000 €',
    '24,9 Mio. €',
    '1 zu 140 Mio.',
    'Sa, 09.01.2027',
    "Als „Oma's {{x}} $t(common.back)“ gespeichert",
  ]);
  expect(forms(i18nFor('en')).slice(0, 5)).toEqual([
    '€74,104,783.60',
    '€1,000',
    '€24.9 m',
    '1 in 140 m',
    'Sat 9 Jan 2027',
  ]);
});
