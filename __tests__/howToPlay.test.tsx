// "How it works" is filled from the Game record, and needs no connection.
import { screen, within } from '@testing-library/react-native';

import { rootNavigation } from '../navigation/guardScreen';
import { OPERATOR } from '../operator';
import { app, setUpPhoneApp } from '../testing/phoneApp';
import { phone } from '../testing/phoneState';
import { annualSlip, GAMES } from '../testing/samples';

setUpPhoneApp();

const has = (testId, text) =>
  expect(screen.getByTestId(testId)).toHaveTextContent(text, { exact: false });
const says = (text) => expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
const classes = () => within(screen.getByTestId('class-table')).getAllByTestId('prize');
const explain = (params) => app.rest(() => rootNavigation.navigate('HowToPlay', params));

test('Lotto is explained offline, at the published price and deadline', async () => {
  await app.api.publish({ games: [{ ...GAMES.lotto, panelPrice: 150, deadlineOffsetMin: 1200 }] });
  await app.start();
  phone.online = false;
  await app.launch();
  await explain({ gameId: 'lotto' });
  says('pick 6 numbers from 1 to 49');
  says('System 007 makes 7 rows, for €10.50 a draw.');
  says('equals the last digit of your ticket number');
  has('game-costs', 'Per panel and draw€1.50');
  has('game-costs', 'Spiel 77€2.50 a draw');
  has('game-schedule', /WedDraw at 18:25, entry closes on Tue at 22:25/);
  expect(classes()).toHaveLength(9);
  expect(classes()[0]).toHaveTextContent(/Class 1 · 1 in 139,838,160/);
  await app.tap('guide-results');
  expect(screen.getByTestId('results-lotto')).toBeOnTheScreen();
});

test('Keno shows the classes of one type at a time', async () => {
  await app.start();
  await explain({ gameId: 'keno' });
  says('The type is how many numbers you pick');
  has('game-schedule', 'Daily');
  expect(classes()[0]).toHaveTextContent(/€100,000.*1 in 2,147,181/);
  await app.tap('guide-type-2');
  expect(classes()).toHaveLength(1);
  expect(classes()[0]).toHaveTextContent(/€6/);
});

test('the annual ticket is explained with the player’s number, at their share', async () => {
  await app.start();
  await explain({ gameId: 'annuityYear', play: annualSlip(5, null, { slipNumber: '0418273' }) });
  says('Your number 0418273 wins with 1 digit if 3 is drawn, and with 3 digits if 273 is drawn.');
  expect(classes()[0]).toHaveTextContent(/€1,000 a month.*yours: 0418273/);
  await app.tap('guide-share-1');
  expect(classes()[0]).toHaveTextContent(/€5,000 a month/);
  says(OPERATOR.texts.en.annuity);
});
