// What Home's cards say about each game.
import { screen } from '@testing-library/react-native';

import { app, setUpPhoneApp } from '../testing/phoneApp';
import { drawsOf, publish } from '../testing/published';
import { GAMES } from '../testing/samples';

setUpPhoneApp();

const has = (testId, text) =>
  expect(screen.getByTestId(testId)).toHaveTextContent(text, { exact: false });

test('a card says when entry closes, and what its amount rests on', async () => {
  await publish([{ id: 'jackpot-2027-01-08', jackpotCents: 5_500_000_000 }], {
    games: [{ ...GAMES.keno, deadlineOffsetMin: 22 * 60 }],
  });
  await app.start();
  has('jackpot-jackpot', /€55 m.*Estimated jackpotFri 8 Jan 20:00.* · closes 18:45/);
  has('jackpot-keno', /€1 m.*At a €10 stakeThu 7 Jan 19:\d\d.* · closes Today 21:\d\d/);
  expect(screen.getByTestId('jackpot-annuity')).not.toHaveTextContent(/Estimated/);
});

test('the annuity card leads to the annual ticket too', async () => {
  await app.start();
  await app.tap('annual-annuityYear');
  expect(screen.getByTestId('share-5')).toBeOnTheScreen();
});

test('the latest numbers include Spiel 77 and SUPER 6', async () => {
  const [draw] = drawsOf('lotto', '2027-01-02');
  await publish([draw]);
  await app.start();
  has('latest-lotto', `Spiel 77${draw.addOnResults.game77}SUPER 6${draw.addOnResults.super6}`);
});
