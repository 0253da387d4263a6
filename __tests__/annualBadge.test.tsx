import { screen, within } from '@testing-library/react-native';

import * as operator from '../server/receipts/operator';
import { app, setUpPhoneApp } from '../testing/phoneApp';
import { annualSlip, GAMES } from '../testing/samples';

setUpPhoneApp();

const badgeOf = (testId) =>
  within(screen.getByTestId(testId)).getByTestId('game-badge', { includeHiddenElements: true });

test("the annual ticket's badge counts the draws on offer, and a checked one's those sold", async () => {
  const slip = annualSlip();
  const lookUps = jest
    .spyOn(operator, 'lookUpOrder')
    .mockResolvedValue({ slip, firstDrawDate: '2027-01-02' });
  const { annuityYear } = GAMES;
  await app.api.publish({
    games: [{ ...annuityYear, annual: { ...annuityYear.annual, draws: 26 } }],
  });
  await app.start();
  await app.tap('tab-games');
  expect(badgeOf('play-annuityYear')).toHaveTextContent('26');
  expect(badgeOf('play-lotto')).toHaveTextContent('6/49');

  await app.tap('tab-check', 'check-manual');
  await app.type('order-number', '10000001');
  await app.tap('check-order', 'save-check', 'back', 'tab-check', 'open-history');
  expect(badgeOf('history-open')).toHaveTextContent('52');
  lookUps.mockRestore();
});
