import winCases from '../../domain/__tests__/cases/wins.json';
import { testBackend } from '../../testing/backend';
import { drawOf } from '../../testing/draws';
import { backendWithOrders } from '../../testing/operator';
import { annualSlip, GAMES } from '../../testing/samples';

const bonus = { name: 'Bonus', priceCents: 50, per: 'draw', drawnWith: 'lotto' };
const offering = (game, terms) => ({ ...game, addOns: ['bonus'], addOnTerms: { bonus: terms } });

test('an add-on under an id of its own must state a rule that fits, and its draws keep to it', async () => {
  const api = await testBackend();
  const refusal = async (content) => (await api.publish(content)).body.message;
  const games = (...stated) => ({
    games: stated.map((rule, i) => offering([GAMES.lotto, GAMES.keno][i], { ...bonus, ...rule })),
  });
  const four = { rule: 'digits', digits: 4 };
  for (const [stated, message] of [
    [[{}], 'bonus.rule: Needs one of annuity, winnersChance, digits'],
    [[{ rule: 'lotto' }], 'bonus.rule: '],
    [[{ rule: 'digits' }], 'bonus.digits: Needs the length'],
    [[{ rule: 'digits', digits: 8 }], 'bonus.digits: '],
    [[{ rule: 'annuity', digits: 7 }], 'bonus.digits: Only for the rule digits'],
    [[{ rule: 'winnersChance' }], 'bonus.drawnWith: Not an annuity lottery'],
    [[four, { ...four, digits: 5 }], 'bonus: Has another rule or length in keno'],
  ])
    expect(await refusal(games(...stated))).toContain(message);

  expect((await api.publish(games(four, four))).status).toBe(200);
  const draw = drawOf('lotto-2027-01-02', 'drawn');
  const drawn = (digits) => ({
    draws: [{ ...draw, addOnResults: { ...draw.addOnResults, bonus: digits } }],
  });
  expect(await refusal(drawn('123'))).toContain('addOnResults.bonus: Needs text of 4 digits');
  expect((await api.publish(drawn('0123'))).status).toBe(200);
  await api.close();
});

test("the winner's chance pays the same under another id", async () => {
  const renamed = (value) => JSON.parse(JSON.stringify(value).replaceAll('winnersChance', 'extra'));
  const games = renamed(Object.values(GAMES));
  for (const { addOnTerms } of games) if (addOnTerms.extra) addOnTerms.extra.rule = 'winnersChance';
  const api = await backendWithOrders({ games });
  const draws = winCases.draws.map((draw) => ({ ...renamed(draw), endings: draw.endings }));
  expect((await api.publish({ draws })).status).toBe(200);
  const slip = { ...annualSlip(), gameId: 'annuity', annual: null, slipNumber: '0055555' };
  expect(
    await api.check({ slip: { ...slip, addOns: ['extra'] }, firstDrawDate: '2025-10-11' })
  ).toMatchObject({ status: 'win', detail: { prizes: [{ lottery: 'extra', amountCents: 1e6 }] } });
  await api.close();
});
