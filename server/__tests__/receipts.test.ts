import { createServer } from 'node:http';

import winCases from '../../domain/__tests__/cases/wins.json';
import { ENV, onEachDatabase, testBackend } from '../../testing/backend';

const json = (body) => (response) => response.end(JSON.stringify(body));

onEachDatabase((newUrl) => {
  let [api, operator, respond, asked, drawQueries] = [];
  const counter = {
    transformQuery({ node }) {
      if (JSON.stringify(node.from ?? '').includes('"draws"')) drawQueries += 1;
      return node;
    },
    transformResult: async ({ result }) => result,
  };

  beforeAll(async () => {
    operator = createServer((request, response) => {
      asked = [request.url, request.headers.authorization];
      respond(response);
    });
    await new Promise((resolve) => operator.listen(0, '127.0.0.1', resolve));
    const env = {
      OPERATOR_API_URL: `http://127.0.0.1:${operator.address().port}`,
      OPERATOR_TIMEOUT_MS: '2000',
    };
    api = await testBackend({ url: await newUrl(), env, wrap: (db) => db.withPlugin(counter) });
    await api.publish({ draws: winCases.draws });
  });

  afterAll(async () => {
    operator.closeAllConnections();
    operator.close();
    await api.close();
  });

  const check = (orderNumber = '00123456') =>
    api.send('POST', '/receipt-checks', { orderNumber, source: 'manual' });

  test.each(winCases.orders)(
    '$name, with one query for its draws',
    async ({ expected, ...order }) => {
      [respond, drawQueries] = [json(order), 0];
      const { body } = await check();
      expect({
        status: body.status,
        winCents: body.winCents,
        prizes: new Set(body.detail.prizes),
      }).toEqual({ ...expected, prizes: new Set(expected.prizes) });
      expect(drawQueries).toBe(1);
    }
  );

  test('a number is cleaned and looked up with the secret; an unknown one is notFound', async () => {
    respond = (response) => response.writeHead(404).end();
    expect(await check(' 0012-3456.78 ')).toMatchObject({
      status: 200,
      body: { status: 'notFound' },
    });
    expect(asked).toEqual(['/orders/0012345678', `Bearer ${ENV.OPERATOR_SECRET}`]);
    for (const text of ['1234567', '../12345678', 12345678])
      expect((await check(text)).status).toBe(400);
  });

  test.each([
    ['an error', (response) => response.writeHead(500).end('{}')],
    ['a redirect', (response) => response.writeHead(302, { location: '/orders/1' }).end()],
    ['a page', (response) => response.end('<html>')],
    ['no slip', json({})],
    [
      'a slip without panels',
      json({ ...winCases.orders[0], slip: { ...winCases.orders[0].slip, panels: [] } }),
    ],
    ['a dropped connection', (response) => response.destroy()],
    ['silence', () => undefined],
  ])('%s from the operator is a 502, never a status', async (_, behaviour) => {
    respond = behaviour;
    const { status, body } = await check();
    expect([status, body.code, body.status]).toEqual([502, 'operatorFailed', undefined]);
  });

  test('a corrected result counts at once', async () => {
    respond = json(winCases.orders[1]);
    await api.publish({
      draws: [{ ...winCases.draws[0], superNumber: 1 }],
      corrections: [winCases.draws[0].id],
    });
    expect((await check()).body).toMatchObject({ status: 'win', winCents: 600 });
  });
});
