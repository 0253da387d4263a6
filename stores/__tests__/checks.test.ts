// The history's refresh: upgrades, kills and a busy backend.
import winCases from '../../domain/__tests__/cases/wins.json';
import { evaluateOrder, planOrder } from '../../domain/orders/wins';
import { backendClient } from '../../services/backendClient';
import { fakeDisk } from '../../testing/disk';
import { GAMES, many, NOW } from '../../testing/samples';
import { drained, recordsOf, storesOn } from '../../testing/stores';
import version1 from './fixtures/storage-v1.json';

const ORDER = winCases.orders.find(({ name }) => name.startsWith('system 010'));
const find = (gameId, date) => winCases.draws.find(({ id }) => id === `${gameId}-${date}`);
const ANSWER = evaluateOrder(planOrder(ORDER, Object.values(GAMES)), find, NOW);
const answerAt = (revision) => ({ ...ANSWER, detail: { ...ANSWER.detail, revision } });
const checkAt = (revision, orderNumber) => ({
  id: orderNumber,
  orderNumber,
  source: 'scan',
  checkedAt: new Date(NOW).toISOString(),
  ...answerAt(revision),
});

/** A backend at `revision`, whose last publication corrected the order's draw. */
function backendAt(revision, asked = [], refuse = () => undefined) {
  const change = { drawId: ANSWER.detail.draws[0].drawId, revision, corrected: true };
  return backendClient('', async ({ url, data }) => {
    if (url === '/receipt-checks') {
      asked.push(JSON.parse(data).orderNumber);
      return refuse() ?? { status: 200, data: answerAt(revision), headers: {} };
    }
    const after = url.split('=')[1];
    const changes = Number(after) < revision ? [change] : [];
    return { status: 200, data: { revision, changes, recheckAll: !after }, headers: {} };
  });
}

const checksOn = (link, backend) => storesOn(link, { backend }).checks;

async function diskWith(count) {
  const disk = fakeDisk();
  const { save, refresh } = checksOn(disk.connect(), backendAt(1)).getState();
  await save(many(count, (n) => checkAt(1, `${1e7 + n}`)));
  await refresh();
  return disk;
}

afterEach(() => jest.useRealTimers());

test('checks of the released app, which name no revision, are asked about once', async () => {
  const [disk, asked] = [fakeDisk({ entries: version1.stored }), []];
  const start = () => checksOn(disk.connect(), backendAt(1, asked)).getState().refresh();
  await start();
  await start();
  const described = version1.expected.checks.filter(({ detail }) => detail);
  expect(described.length).toBeGreaterThan(0);
  expect(asked.sort()).toEqual(described.map(({ orderNumber }) => orderNumber).sort());
});

test('a quiet refresh reads next to nothing of 2,000 settled checks, and asks about none', async () => {
  const [disk, asked] = [await diskWith(2000), []];
  disk.readBytes = 0;
  await checksOn(disk.connect(), backendAt(1, asked)).getState().refresh();
  expect(asked).toEqual([]);
  expect(disk.readBytes).toBeLessThan(1000);
});

test('a kill at any write loses no correction', async () => {
  for (let writes = 0, killed = true; killed; writes += 1) {
    const disk = await diskWith(2);
    const link = disk.connect(writes);
    let done = false;
    void checksOn(link, backendAt(2))
      .getState()
      .refresh()
      .then(() => (done = true));
    while (!done && !link.killed) await drained();
    killed = link.killed;
    const checks = checksOn(disk.connect(), backendAt(2));
    await checks.getState().refresh();
    expect((await recordsOf(checks)).map(({ detail }) => detail.revision)).toEqual([2, 2]);
  }
});

test('a check that comes back by Undo catches up with the news that it missed', async () => {
  const checks = checksOn((await diskWith(1)).connect(), backendAt(2));
  const undo = await checks.getState().remove('10000000');
  await checks.getState().refresh();
  await undo();
  await checks.getState().refresh();
  expect(await recordsOf(checks)).toMatchObject([{ detail: { revision: 2 } }]);
});

test.each([429, 503])(
  'after a %i all checks wait, longer each time and with jitter',
  async (status) => {
    const waitsOfOnePhone = async () => {
      const disk = await diskWith(3);
      jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'setImmediate'] });
      const [asked, times] = [[], []];
      const refuse = () => times.push(Date.now()) && { status, headers: { 'retry-after': '2' } };
      const checks = checksOn(disk.connect(), backendAt(2, asked, refuse));
      const refresh = checks.getState().refresh();
      await jest.advanceTimersByTimeAsync(60_000);
      await refresh;
      jest.useRealTimers();
      expect(asked).toEqual(many(4, () => '10000000'));
      return times.slice(1).map((time, at) => time - times[at]);
    };
    const phones = [await waitsOfOnePhone(), await waitsOfOnePhone()];
    for (const waits of phones) {
      [2000, 2000, 4000].forEach((least, at) => {
        expect(waits[at]).toBeGreaterThanOrEqual(least);
        expect(waits[at]).toBeLessThanOrEqual(2 * least);
      });
    }
    expect(phones[0]).not.toEqual(phones[1]);
  }
);
