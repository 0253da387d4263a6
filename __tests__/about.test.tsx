import { screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';

import { version } from '../package.json';
import { app, setUpPhoneApp } from '../testing/phoneApp';
import { phone } from '../testing/phoneState';

jest.mock('../operator', () => jest.requireActual('../testing/secondOperator'));
const { OPERATOR } = jest.requireActual('../testing/secondOperator');

setUpPhoneApp();

const shows = (text) => expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();

test('the gate names the operator and its state, in a language that lasts', async () => {
  await app.launch();
  ['North Tips', 'by Nord & Süd', 'who live in North Test.', 'can be addictive'].forEach(shows);
  await app.tap('language-de');
  await app.launch();
  ['Nord-Tipp', 'von Nord & Süd', 'mit Wohnsitz in Nordtest.'].forEach(shows);
  await app.tap('call-help');
  expect(phone.openedLinks).toEqual(['tel:08001372700']);
  await app.tap('age-yes', 'open-account');
  ['Website von Nord & Süd', 'in Nordtest wohnen'].forEach(shows);
});

test('About shows every detail offline and before the gate is answered, but not after "No"', async () => {
  const backButton = jest.spyOn(BackHandler, 'addEventListener');
  phone.online = false;
  await app.launch();
  await app.tap('gate-about');
  const { company, contact, register, licence, texts, links } = OPERATOR;
  [company, register, licence.authority, ...Object.values({ ...contact, ...texts.en })].forEach(
    shows
  );
  [`Version ${version}`, 'Granted on 1 July 2021'].forEach(shows);
  expect(screen.getByTestId('payout-rates')).toHaveTextContent(/KENO49\.44%$/);
  expect(screen.queryByTestId('sample-operator')).toBeNull();

  await app.tap(contact.phone, contact.email, ...Object.keys(links).map((page) => `legal-${page}`));
  expect(phone.openedLinks).toEqual([
    'tel:+493023125000',
    'mailto:hilfe@nord.test',
    ...Object.values(links),
  ]);
  Linking.openURL.mockRejectedValueOnce(new Error('No browser'));
  await app.tap('legal-privacy');
  shows('Please use https://nord.test/datenschutz yourself');

  if (Platform.OS === 'ios') await app.tap('back');
  else await app.rest(() => expect(backButton.mock.lastCall[1]()).toBe(true));
  await app.tap('age-no');
  expect(screen.getAllByRole('button')).toHaveLength(2);
  ['Call 0800 1 37 27 00', 'check-dein-spiel.de'].forEach(shows);
});

test('About opens from Settings and from the footer', async () => {
  await app.start();
  await app.tap('open-settings', 'language-de', 'open-about');
  ['Erteilt am 1. Juli 2021', '49,44 %', OPERATOR.texts.de.collectBy].forEach(shows);
  await app.tap('back', 'back', 'tab-games');
  expect(screen.queryByTestId('operator')).toBeNull();
  await app.tap('footer-about');
  shows(OPERATOR.company);
});
