// A backend beside a stand-in for the operator's order look-up.
import { createServer } from 'node:http';

import { testBackend } from './backend';

/** `check(order)` asks about an order that the operator describes so. Null is an unknown one. */
export async function backendWithOrders(options = {}) {
  const orders = new Map();
  const operator = createServer(({ url }, response) => {
    const order = orders.get(url.split('/').at(-1));
    if (order) response.end(JSON.stringify(order));
    else response.writeHead(404).end();
  });
  await new Promise((resolve) => operator.listen(0, '127.0.0.1', resolve));
  const env = { OPERATOR_API_URL: `http://127.0.0.1:${operator.address().port}` };
  const api = await testBackend({ ...options, env });
  const { close } = api;
  return Object.assign(api, {
    async check(order) {
      const orderNumber = String(1e9 + orders.size);
      orders.set(orderNumber, order);
      return (await api.send('POST', '/receipt-checks', { orderNumber, source: 'manual' })).body;
    },
    async close() {
      operator.closeAllConnections();
      operator.close();
      await close();
    },
  });
}
