import slipCases from '../../domain/__tests__/cases/slips.json';
import { DAY_MS, MINUTE_MS } from '../../domain/common/dates';
import { completed, onEachDatabase, testBackend } from '../../testing/backend';
import { annualSlip, fullSlip, GAMES, itemOf, many, NOW, slipOf } from '../../testing/samples';
import { scheduledDraw } from '../content/schedule';
import { cleanUp } from '../handover/cleanUp';

onEachDatabase((newUrl) => {
  let api;
  beforeEach(async () => (api = await testBackend({ url: await newUrl() })));
  afterEach(() => api.close());

  const problemsOf = async (items) => (await api.create(items)).body.problems;
  const paying = async (items) => {
    const basket = await api.opened(items);
    expect((await api.payment(basket.id)).status).toBe(200);
    return basket;
  };

  test('a handover goes from created to completed', async () => {
    const items = [itemOf(), itemOf(annualSlip(5, '2027-01-23'))];
    const { status, body } = await api.create(items);
    expect([status, body.expiresAt]).toEqual([201, '2027-01-06T09:10:00.000Z']);
    expect(body.url).toMatch(/^https:\/\/lotto\.example\/handover\?token=[\w-]{32}$/);
    expect(body.url).not.toContain(body.id);
    expect(await api.status(body.id)).toBe('created');
    const basket = (await api.redeem(body.url)).body;
    expect(basket).toEqual({
      id: body.id,
      expiresAt: '2027-01-06T10:00:00.000Z',
      items: [
        {
          ...items[0],
          firstDrawDate: '2027-01-06',
          lastDrawDate: '2027-01-06',
          drawCount: 1,
          deadlineAt: '2027-01-06T18:00:00+01:00',
          price: { stakeCents: 120, addOns: [], feeCents: 0 },
        },
        {
          ...items[1],
          firstDrawDate: '2027-01-23',
          lastDrawDate: '2028-01-15',
          drawCount: 52,
          deadlineAt: '2027-01-23T19:00:00+01:00',
          price: { stakeCents: 5200, addOns: [], feeCents: 0 },
        },
      ],
      totalCents: 5320,
      returnUrl: 'app://handover',
      language: 'de',
    });
    expect((await api.payment(body.id)).body).toEqual({
      status: 'paying',
      payingSince: new Date(NOW).toISOString(),
    });
    const outcome = completed(basket.items);
    expect((await api.outcome(body.id, outcome)).status).toBe(200);
    const answer = await api.send('GET', `/handovers/${body.id}`);
    expect([answer.body, answer.headers['cache-control']]).toEqual([outcome, 'no-store']);
  });

  test('every invalid slip gets its named problem, and every valid one passes', async () => {
    const itemFor = ({ slip, costCents = 0 }) => itemOf({ ...slipOf(), ...slip, costCents });
    expect(
      (await problemsOf(slipCases.invalid.map(itemFor))).map(({ problem }) => problem)
    ).toEqual(slipCases.invalid.map(({ problem }) => problem));
    expect((await api.create(slipCases.valid.map(itemFor))).status).toBe(201);
  });

  test("an unknown game, a changed price and a closed draw are refused with today's values", async () => {
    const items = [
      itemOf(slipOf({ gameId: 'bingo' })),
      itemOf(slipOf({ costCents: 100 })),
      itemOf(slipOf(), { firstDrawDate: '2026-12-30' }),
      itemOf(annualSlip(5, '2027-03-06')),
    ];
    expect(await problemsOf(items)).toEqual([
      { itemId: items[0].id, problem: 'unknownGame' },
      { itemId: items[1].id, problem: 'priceChanged', costCents: 120 },
      { itemId: items[2].id, problem: 'drawClosed', firstDrawDate: '2027-01-06' },
      { itemId: items[3].id, problem: 'firstDraw', firstDrawDate: '2027-01-09' },
    ]);
  });

  test('a key gives the same answer at the same moment and after a restart, and refusals are forgotten', async () => {
    const items = [itemOf()];
    expect((await api.create([itemOf(slipOf({ weeks: 0 }))], 'key')).status).toBe(422);
    const answers = await Promise.all(many(5, () => api.create(items, 'key')));
    await api.restart();
    api.now += DAY_MS;
    answers.push(await api.create(items, 'key'));
    for (const { status, body } of answers) expect([status, body]).toEqual([201, answers[0].body]);
    expect((await api.create([itemOf()], 'key')).status).toBe(409);
  });

  test('a basket needs a key, an allowed return link, and 1 to 1,000 distinct items', async () => {
    const item = itemOf();
    const refused = [
      await api.send('POST', '/handovers', {
        items: [item],
        returnUrl: 'app://handover',
        language: 'de',
      }),
      await api.create([item], 'a', { returnUrl: 'app://handover.evil' }),
      await api.create([]),
      await api.create([item, item]),
      await api.create(many(1001, () => itemOf())),
    ];
    expect(refused.map(({ status }) => status)).toEqual([400, 400, 400, 400, 400]);
    const basket = await paying(many(1000, (i) => itemOf(fullSlip(i))));
    expect((await api.outcome(basket.id, completed(basket.items))).body.orders).toHaveLength(1000);
  });

  test('a token is redeemed once, even in a race, and not after a cancel', async () => {
    const { url } = (await api.create()).body;
    expect(
      (await Promise.all(many(4, () => api.redeem(url)))).map(({ status }) => status).sort()
    ).toEqual([200, 410, 410, 410]);
    const other = (await api.create()).body;
    expect((await api.cancel(other.id)).body).toEqual({ status: 'cancelled' });
    expect((await api.redeem(other.url)).status).toBe(410);
  });

  test('it expires after 10 minutes unopened and 60 opened, for good; paying never does', async () => {
    const [created, opened, paid] = [(await api.create()).body, await api.opened(), await paying()];
    const statusesAt = (ms) => {
      api.now = NOW + ms;
      return Promise.all([created, opened, paid].map(({ id }) => api.status(id)));
    };
    expect(await statusesAt(10 * MINUTE_MS - 1)).toEqual(['created', 'opened', 'paying']);
    expect(await statusesAt(10 * MINUTE_MS)).toEqual(['expired', 'opened', 'paying']);
    expect(await statusesAt(60 * MINUTE_MS)).toEqual(['expired', 'expired', 'paying']);
    expect(await statusesAt(0)).toEqual(['expired', 'expired', 'paying']);
    expect((await api.payment(opened.id)).body.code).toBe('expired');
    expect((await api.cancel(paid.id)).body.status).toBe('paying');
  });

  test('payment repeats for its own attempt only', async () => {
    const { id } = await paying();
    expect((await api.payment(id)).status).toBe(200);
    expect(await api.payment(id, 'second')).toMatchObject({
      status: 409,
      body: { code: 'paying' },
    });
    expect((await api.payment((await api.create()).body.id)).body.code).toBe('created');
  });

  test('a slip is claimed by one payment, and freed only if it was not entered', async () => {
    const items = [itemOf(), itemOf()];
    const rival = await api.opened([itemOf(), ...items]);
    const basket = await paying(items);
    expect((await api.payment(rival.id)).body.code).toBe('alreadySent');
    expect(await api.status(rival.id)).toBe('cancelled');
    expect(await problemsOf(rival.items)).toEqual(
      items.map(({ id }) => ({ itemId: id, problem: 'alreadySent' }))
    );
    await api.outcome(basket.id, completed([basket.items[0]]));
    expect(await problemsOf(items)).toEqual([{ itemId: items[0].id, problem: 'alreadySent' }]);
    await paying([items[1], rival.items[0]]);
  });

  test('a payment after the published deadline is refused', async () => {
    const { id } = await api.opened();
    await api.publish({
      draws: [
        { ...scheduledDraw(GAMES.lotto, '2027-01-06'), deadlineAt: '2027-01-06T10:05:00+01:00' },
      ],
    });
    api.now += 5 * MINUTE_MS;
    expect(await api.payment(id)).toMatchObject({ status: 409, body: { code: 'drawClosed' } });
    expect(await api.status(id)).toBe('cancelled');
  });

  test.each([
    ['a higher price', slipOf(), { ...GAMES.lotto, panelPrice: 130 }],
    [
      'a withdrawn share',
      annualSlip(5),
      { ...GAMES.annuityYear, annual: { ...GAMES.annuityYear.annual, shares: [1, 2] } },
    ],
  ])('%s after the redeem stops the payment and frees the slip', async (_, slip, changed) => {
    const items = [itemOf(slip)];
    const { id } = await api.opened(items);
    expect((await api.publish({ games: [changed] })).status).toBe(200);
    const twice = [await api.payment(id), await api.payment(id)];
    expect(twice).toMatchObject(many(2, () => ({ status: 409, body: { code: 'offerChanged' } })));
    expect((await api.send('GET', `/handovers/${id}`)).body).toEqual({
      status: 'cancelled',
      reason: 'offerChanged',
    });
    await api.publish({ games: [GAMES[slip.gameId]] });
    await paying(items);
  });

  test('completed needs a payment and sound orders, and a final status never changes', async () => {
    const basket = await api.opened([itemOf(), itemOf()]);
    const outcome = completed(basket.items, { message: 'Danke' });
    const statusOf = async (sent) => (await api.outcome(basket.id, sent)).status;
    expect(await statusOf(outcome)).toBe(409);
    await api.payment(basket.id);
    const [first] = outcome.orders;
    for (const orders of [undefined, [], [first, first], [{ ...first, itemId: 'other' }]]) {
      expect(await statusOf({ ...outcome, orders })).toBe(422);
    }
    expect(await statusOf(outcome)).toBe(200);
    expect(await statusOf({ ...outcome, orders: [...outcome.orders].reverse() })).toBe(200);
    expect(await statusOf({ ...outcome, orders: [first] })).toBe(409);
    expect(await statusOf({ status: 'cancelled' })).toBe(409);
    expect((await api.payment(basket.id)).body.code).toBe('completed');
  });

  test('the overdue list holds what has been paying for over 30 minutes', async () => {
    const { id } = await paying();
    api.now += 30 * MINUTE_MS;
    await paying();
    expect((await api.operator('GET', '?overdue=true')).body).toEqual([]);
    api.now += 1;
    expect((await api.operator('GET', '?overdue=true')).body).toEqual([
      { id, status: 'paying', payingSince: new Date(NOW).toISOString() },
    ]);
    expect((await api.operator('GET', `/${id}`)).body).toMatchObject({ status: 'paying' });
  });

  test('clean-up drops final handovers after 400 days, but neither paying ones nor claims', async () => {
    const [done, stuck, unopened] = [await paying(), await paying(), (await api.create()).body];
    await api.outcome(done.id, completed(done.items));
    let day = 0;
    const statusesAfter = async (days) => {
      for (; day <= days; day += 1) await cleanUp(api.db, NOW + day * DAY_MS);
      return Promise.all([done, stuck, unopened].map(({ id }) => api.status(id)));
    };
    expect(await statusesAfter(400)).toEqual(['completed', 'paying', 'expired']);
    expect(await statusesAfter(401)).toEqual([undefined, 'paying', 'expired']);
    expect((await problemsOf(done.items))[0].problem).toBe('alreadySent');
  });
});
