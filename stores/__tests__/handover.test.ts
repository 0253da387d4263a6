import { phaseOf } from '../../domain/basket/settlement';
import { MINUTE_MS } from '../../domain/common/dates';
import { backendClient } from '../../services/backendClient';
import { adapterTo, completed, testBackend } from '../../testing/backend';
import { fakeDisk } from '../../testing/disk';
import { basketItems, itemOf, NOW, slipOf } from '../../testing/samples';
import { drained, recordsOf, storesOn, tapHandOver } from '../../testing/stores';

afterEach(() => jest.useRealTimers());

describe('with the backend', () => {
  let [api, backend] = [];
  beforeEach(async () => {
    api = await testBackend();
    backend = backendClient('', adapterTo(api));
  });
  afterEach(() => api.close());

  function playerWith(disk) {
    const opened = [];
    const browser = {
      returnUrl: () => 'app://handover',
      open: async (url) => void opened.push(url),
    };
    return { opened, ...storesOn(disk.connect(), { backend, browser }) };
  }

  test('a basket of 1,200 slips goes in two rounds, across a restart', async () => {
    const disk = fakeDisk();
    await playerWith(disk)
      .basket.getState()
      .change(() => basketItems(1200));
    for (const [sent, left] of [
      [1000, 200],
      [200, 0],
    ]) {
      const before = playerWith(disk);
      await before.handover.getState().settle();
      await before.basket.getState().load();
      await tapHandOver(before);
      await before.handover.getState().settle();
      const { id, items } = (await api.redeem(before.opened[0])).body;
      await api.payment(id);
      await api.outcome(id, completed(items));
      const after = playerWith(disk);
      await after.handover.getState().settle();
      expect([
        items.length,
        (await recordsOf(after.basket)).length,
        (await recordsOf(after.checks)).length,
      ]).toEqual([sent, left, 1200 - left]);
    }
  });

  test('nothing is sent if the record cannot be stored', async () => {
    const disk = fakeDisk();
    const player = playerWith(disk);
    const { basket, handover, opened } = player;
    await basket.getState().add({ slip: slipOf() });
    disk.capBytes = disk.usedBytes;
    await tapHandOver(player);
    expect([
      opened,
      handover.getState().failure,
      await api.db.selectFrom('handovers').selectAll().execute(),
    ]).toEqual([[], { reason: 'storage' }, []]);
  });
});

test('while the website is paying the app asks again, backing off, and is overdue after 30 minutes', async () => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'setImmediate'] });
  const asked = [];
  const askHandover = async () => asked.push((Date.now() - NOW) / 1000) && { status: 'paying' };
  const { handover } = storesOn(fakeDisk().connect(), {
    backend: { askHandover },
    clock: Date.now,
  });
  await handover
    .getState()
    .change(() => [{ key: 'k', id: 'h', startedAt: NOW, items: [itemOf()] }]);
  await handover.getState().settle();
  await jest.advanceTimersByTimeAsync(29 * MINUTE_MS);
  const phase = () =>
    phaseOf(handover.getState().records[0], handover.getState().waits.k, Date.now());
  expect([asked.slice(0, 8), phase()]).toEqual([[0, 2, 6, 14, 30, 62, 122, 182], 'paying']);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  await drained();
  expect(phase()).toBe('overdue');
});
