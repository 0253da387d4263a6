// The stored history: what it costs to read, kills and faults, and the move from release 1.0.0.
import winCases from '../../domain/__tests__/cases/wins.json';
import { DAY_MS } from '../../domain/common/dates';
import { evaluateOrder, planOrder } from '../../domain/orders/wins';
import { fakeDisk } from '../../testing/disk';
import { GAMES, many } from '../../testing/samples';
import { drained, recordsOf, storesOn } from '../../testing/stores';
import version1 from './fixtures/storage-v1.json';

/** The ticket's last draw is a few days old, so each copy still has follow-ups to come. */
const NOW = Date.parse('2026-10-08T12:00:00Z');
const ORDER = winCases.orders.find(({ name }) => name.startsWith('annual fifth'));
const find = (gameId, date) => winCases.draws.find(({ id }) => id === `${gameId}-${date}`);
const evaluated = evaluateOrder(planOrder(ORDER, Object.values(GAMES)), find, NOW);
const ANSWER = { ...evaluated, detail: { ...evaluated.detail, revision: 1 } };
const numberOf = (n) => `${1e11 + n}`;
const ticket = (n) => ({
  id: numberOf(n),
  orderNumber: numberOf(n),
  source: 'scan',
  checkedAt: new Date(NOW).toISOString(),
  ...ANSWER,
});

function start(link, { asked = [], now = NOW } = {}) {
  const backend = {
    fetchFeed: async () => ({ revision: 1, changes: [], recheckAll: false }),
    checkReceipt: async (orderNumber) =>
      asked.push(orderNumber) && { kind: 'answered', answer: ANSWER },
  };
  return storesOn(link, { backend, clock: () => now });
}

async function diskWith(count) {
  const disk = fakeDisk();
  const { refresh, save } = start(disk.connect()).checks.getState();
  await refresh();
  await save(many(count, ticket));
  return disk;
}

const numbersOn = async (disk) =>
  (await recordsOf(start(disk.connect()).checks)).map(({ orderNumber }) => orderNumber);

/** Runs `act` with a kill before each of its writes in turn, and hands each disk to `inspect`. */
async function withKills(makeDisk, act, inspect) {
  for (let writes = 0, killed = true; killed; writes += 1) {
    const disk = await makeDisk();
    const link = disk.connect(writes);
    let done = false;
    void act(start(link).checks.getState()).then(() => (done = true));
    while (!done && !link.killed) await drained();
    killed = link.killed;
    await inspect(disk);
  }
}

test('beside 5,000 annual tickets, a start and a first check read under 200 KB', async () => {
  const disk = await diskWith(5000);
  expect(disk.usedBytes).toBeGreaterThan(70e6);
  for (const orderNumber of ['99999999', numberOf(4999)]) {
    const [link, asked] = [disk.connect(), []];
    const keys = jest.fn(async () => {
      const all = await link.keys();
      disk.readBytes += all.join('').length;
      return all;
    });
    disk.readBytes = 0;
    const stores = start({ ...link, keys }, { asked });
    await stores.start();
    const { refresh, lookUp } = stores.checks.getState();
    await refresh('retry');
    await lookUp(orderNumber, 'manual');
    expect(asked).toEqual([orderNumber]);
    expect(disk.readBytes).toBeLessThan(200_000);
    // Only the first start looks through the keys for lists that were never written.
    expect(keys).toHaveBeenCalledTimes(orderNumber === '99999999' ? 1 : 0);
  }

  disk.readBytes = 0;
  const { checks } = start(disk.connect());
  await checks.getState().load(5);
  expect(checks.getState()).toMatchObject({ records: many(5, ticket), more: true, intact: true });
  await checks.getState().save([ticket(5000)]);
  expect(checks.getState().records[0].orderNumber).toBe(numberOf(5000));
  expect(disk.readBytes).toBeLessThan(300_000);
}, 60_000);

test('a settled order is asked about once at its follow-up, unless it was deleted', async () => {
  const [disk, asked] = [await diskWith(2), []];
  await start(disk.connect()).checks.getState().remove(numberOf(0));
  for (const days of [1, 3, 4]) {
    const { checks } = start(disk.connect(), { asked, now: NOW + days * DAY_MS });
    await checks.getState().refresh();
    expect([asked.splice(0), checks.getState().watched]).toEqual([
      days === 3 ? [numberOf(1)] : [],
      [],
    ]);
  }
});

test('a save that was killed can be repeated, and lists each check once', () =>
  withKills(
    () => diskWith(1),
    ({ save }) => save([ticket(1), ticket(2)]),
    async (disk) => {
      await start(disk.connect())
        .checks.getState()
        .save([ticket(1), ticket(2)]);
      expect((await numbersOn(disk)).sort()).toEqual(many(3, numberOf));
    }
  ));

test('Undo puts a check back in its place', async () => {
  const disk = await diskWith(3);
  const undo = await start(disk.connect()).checks.getState().remove(numberOf(1));
  expect(await numbersOn(disk)).toEqual([numberOf(0), numberOf(2)]);
  await undo();
  expect(await numbersOn(disk)).toEqual(many(3, numberOf));
});

test('the checks of 1.0.0 move over whole and in order, wherever a kill falls, and none is new', () =>
  withKills(
    async () => fakeDisk({ entries: version1.stored }),
    ({ loadWatched }) => loadWatched(),
    async (disk) => {
      const { checks } = start(disk.connect());
      await checks.getState().loadWatched();
      expect(await recordsOf(checks)).toMatchObject(version1.expected.checks);
      expect(checks.getState().watched).toMatchObject([
        { orderNumber: '744024847781', hasUnseenResult: false },
        { orderNumber: '00000018', hasUnseenResult: false },
      ]);
      expect(disk.values.get('checks/page/1')).toBe('{"version":1}');
    }
  ));

test.each([0, 2000, 5000, 12_000])(
  'with %i bytes free they all open, and one that is deleted stays deleted',
  async (free) => {
    for (const { orderNumber } of version1.expected.checks) {
      const disk = fakeDisk({ entries: version1.stored });
      disk.capBytes = disk.usedBytes + free;
      const { checks } = start(disk.connect());
      expect(await recordsOf(checks)).toMatchObject(version1.expected.checks);
      expect(await checks.getState().remove(orderNumber)).toBeDefined();
      disk.capBytes = Infinity;
      expect(await recordsOf(start(disk.connect()).checks)).toMatchObject(
        version1.expected.checks.filter((check) => check.orderNumber !== orderNumber)
      );
    }
  }
);

test('an answer that is stored before its check has moved is kept, in that check’s place', async () => {
  const disk = fakeDisk({ entries: version1.stored });
  disk.capBytes = disk.usedBytes;
  const { checks } = start(disk.connect());
  await checks.getState().loadWatched();
  disk.capBytes = Infinity;
  const [first, { orderNumber }, ...rest] = version1.expected.checks;
  await checks.getState().lookUp(orderNumber, 'scan');
  expect(await recordsOf(start(disk.connect()).checks)).toMatchObject([
    first,
    { orderNumber, ...ANSWER },
    ...rest,
  ]);
});

test('a damaged or unreadable check costs no other, and is not overwritten unread', async () => {
  const disk = await diskWith(3);
  disk.values.set(`checks/id/${numberOf(0)}`, '{"version":1}\n{"cut');
  disk.unreadable = new RegExp(numberOf(1));
  const { checks, device } = start(disk.connect());
  expect(await recordsOf(checks)).toEqual([ticket(2)]);
  expect(checks.getState().intact).toBe(false);
  expect(
    device
      .getState()
      .faults.map(({ kind }) => kind)
      .sort()
  ).toEqual(['damaged', 'unreadable']);
  expect(disk.values.get(`checks/id/${numberOf(0)}`)).toContain('{"cut');
  expect(await checks.getState().save([ticket(1)])).toBe(false);
  disk.unreadable = undefined;
  expect(await recordsOf(checks)).toEqual([ticket(1), ticket(2)]);
});
