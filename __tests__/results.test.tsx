// Home and Results follow the feed, and show each draw whole.
import { screen, within } from '@testing-library/react-native';

import { app, setUpPhoneApp } from '../testing/phoneApp';
import {
  answering,
  comeBackAt,
  correct,
  drawsOf,
  holding,
  publish,
  pullDown,
  refusal,
} from '../testing/published';
import { GAMES } from '../testing/samples';

setUpPhoneApp();

const has = (testId, text) =>
  expect(screen.getByTestId(testId)).toHaveTextContent(text, { exact: false });
const prizes = (lottery) => within(screen.getByTestId(`result-${lottery}`)).getAllByTestId('prize');
const OTHER_NUMBERS = [11, 12, 13, 14, 15, 16];

test('older draws come in pages, follow a correction, and leave no gap after 16 days', async () => {
  const old = drawsOf('lotto', '2026-12-05')[0];
  await publish([
    ...drawsOf('lotto', '2023-06-03'),
    ...drawsOf('lotto', '2026-12-05', '2026-12-30'),
    ...drawsOf('lotto', '2027-01-02', undefined, 'drawn'),
  ]);
  await app.start();
  await app.tap('open-results', 'draw-date', 'older-draws', 'draw-2026-12-05');
  await correct({ ...old, numbers: OTHER_NUMBERS });
  await app.tap('back', 'open-results', 'draw-date', 'draw-2026-12-05');
  has('result-lotto', '111213141516');

  await app.tap('draw-date', 'older-draws', 'draw-2023-06-03');
  has('draw-date', 'Sat 3 Jun 2023');
  expect(app.requests).toContain('get /draws?gameId=lotto&from=2023-01-01&to=2023-12-31');
  await correct({ ...drawsOf('lotto', '2023-06-03')[0], numbers: OTHER_NUMBERS });
  answering(/to=2023/, () => refusal(500));
  await comeBackAt('2027-01-06T11:00:00+01:00');
  has('stale-notice', /Could not refreshAs of 6 Jan 2027, \d\d:00/);
  app.intercept = undefined;
  await app.tap('Try again');
  has('result-lotto', '111213141516');
  await app.tap('draw-date', 'older-draws');
  expect(screen.getByText('There are no older draws.')).toBeOnTheScreen();

  app.setClock('2027-01-22T10:00:00+01:00');
  const later = drawsOf('lotto', '2027-01-02', '2027-01-20');
  await publish(later);
  await comeBackAt('2027-01-22T10:00:00+01:00');
  for (const { id } of later) {
    await app.tap(`draw-${id.slice(-10)}`);
    expect(screen.queryByText('The payouts are not final yet.')).toBeNull();
    await app.tap('draw-date');
  }
});

test('draws that cannot be loaded are a failure with a retry, not a jackpot to follow', async () => {
  await publish(drawsOf('lotto', '2027-01-06', undefined, 'upcoming'));
  answering(/^\/draws/, () => refusal(500));
  await app.start();
  has('feed-failed', 'Some of this could not be loaded');
  has('jackpot-lotto', 'Draws not loaded');
  expect(screen.queryByText('Jackpot follows')).toBeNull();
  const release = holding(/^\/draws/);
  await app.tap('retry');
  has('retry', 'Loading …');
  await release();
  has('jackpot-lotto', /€\d+ m/);
  expect(screen.queryByTestId('feed-failed')).toBeNull();
});

test('a late result leaves the week before, with each ending beside its class', async () => {
  const [draw] = drawsOf('annuity', '2026-12-26');
  const endings = draw.endings.annuity;
  await publish([draw]);
  await app.start();
  has('latest-annuity', `Sat 26 DecClass 1${endings[0]}Class 2${endings[1]}`);
  await app.tap('latest-annuity');
  has('draw-date', 'Sat 26 Dec 2026');
  expect(prizes('annuity')[1]).toHaveTextContent(
    new RegExp(`^6 digits€100,000.00${endings[5]}${endings[6]}Class 6`)
  );
});

test('Home and Results refresh when pulled, and when opened with an old copy', async () => {
  const [draw] = drawsOf('lotto', '2027-01-02');
  await app.start();
  await publish([draw]);
  await pullDown();
  has('latest-lotto', `Super number${draw.superNumber}`);

  await correct({ ...draw, numbers: OTHER_NUMBERS });
  app.requests.length = 0;
  await app.tap('open-results', 'back');
  expect(app.requests).toEqual([]);
  app.setClock('2027-01-06T10:02:00+01:00');
  await app.tap('open-results');
  has('result-lotto', '111213141516');
  await correct({ ...draw, numbers: [21, 22, 23, 24, 25, 26] });
  await pullDown();
  has('result-lotto', '212223242526');

  await correct({ ...draw, numbers: OTHER_NUMBERS });
  app.setClock('2027-01-06T10:04:00+01:00');
  await app.tap('back');
  has('latest-lotto', '111213141516');
});

test('one record that cannot be read costs no other, in any feed', async () => {
  const window = { validFrom: '2027-01-01T00:00:00Z', validTo: '2027-02-01T00:00:00Z' };
  const news = [{ id: 'a', order: 0, title: 'Extra draw', body: '', imageUrl: '', ...window }];
  await publish(drawsOf('lotto', '2027-01-02'), { news });
  const foreign = { ...drawsOf('lotto', '2027-01-06')[0], gameId: 'keno', id: 'keno-2027-01-06' };
  answering(/^\/(games|news|draws\?gameId=lotto)/, async (send) => {
    const { data, ...answer } = await send();
    return { ...answer, data: [null, { ...data[0], id: 7 }, ...data, foreign] };
  });
  await app.start();
  has('latest-lotto', 'Sat 2 Jan');
  expect(screen.getByText('Extra draw')).toBeOnTheScreen();
  expect(screen.queryByTestId(/stale-notice|feed-failed/)).toBeNull();
});

test('each game shows its add-ons, or leads to the draw that counts', async () => {
  const [wednesday, saturday] = drawsOf('lotto', '2026-12-30', '2027-01-02');
  const [keno] = drawsOf('keno', '2027-01-05');
  await publish([wednesday, saturday, keno, ...drawsOf('jackpot', '2026-12-29', '2027-01-05')]);
  await app.start();
  await app.tap('latest-jackpot', 'add-ons-with-lotto');
  has('draw-date', 'Wed 6 Jan 2027');
  expect(screen.getByText('There is no result for this draw yet')).toBeOnTheScreen();

  await app.tap('results-jackpot', 'draw-date', 'draw-2026-12-29');
  has('add-ons-with-annuity', 'GlücksSpirale, Sieger-ChanceSat 2 Jan');
  has('add-ons-with-lotto', 'Spiel 77, SUPER 6Wed 30 Dec');
  await app.tap('add-ons-with-lotto');
  has('result-lotto', `Spiel 77${wednesday.addOnResults.game77}SUPER 6`);

  await app.tap('results-keno');
  has('result-keno', new RegExp(`plus 5${keno.addOnResults.plus5}Keno type.*Type 10, 10 correct`));
  expect(prizes('keno')).toHaveLength(7);
  await app.tap('results-type-2');
  expect(prizes('keno')).toHaveLength(1);
  has('result-keno', 'Type 2, 2 correct€6.00');
});

test('classes and odds show before the payouts, and no prize reads €0', async () => {
  const [draw] = drawsOf('lotto', '2027-01-02');
  await publish(drawsOf('lotto', '2027-01-02', undefined, 'drawn'));
  const prizePlan = GAMES.annuity.prizePlan.map((p) => (p.annuity ? { ...p, amountCents: 0 } : p));
  await app.api.publish({ games: [{ ...GAMES.annuity, prizePlan }] });
  await app.start();
  has('jackpot-annuity', 'GlücksSpirale€5,000 a month');
  await app.tap('open-results');
  has('result-lotto', 'The payouts are not final yet.');
  expect([prizes('lotto').length, prizes('game77').length]).toEqual([9, 7]);
  expect(prizes('lotto')[0]).toHaveTextContent(
    '6 correct + super numberClass 1 · 1 in 139,838,160'
  );

  const [first, second, ...rest] = draw.payouts;
  const payouts = [{ ...first, amountCents: 0 }, { ...second, amountCents: 0 }, ...rest];
  await publish([{ ...draw, payouts }]);
  await pullDown();
  has('result-lotto', /numberClass 1 · No winner.*6 correctNo cash amountClass 2 · Winners: 1/);
  expect(screen.queryByText('€0.00')).toBeNull();
});
