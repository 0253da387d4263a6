import * as fc from 'fast-check';
import * as z from 'zod';

import { fakeDisk } from '../../testing/disk';
import { many } from '../../testing/samples';
import { drained } from '../../testing/stores';
import { openLocalData } from '../storage/localData';

const schema = z.object({ n: z.int(), text: z.string() });
const record = (n) => ({ n, text: `${n}\n`.padEnd(3000, 'ä') });
const numbers = ({ records }) => records.map(({ n }) => n);

function open(disk, link = disk.connect()) {
  const faults = [];
  const data = openLocalData(link, ({ kind }) => faults.push(kind));
  return {
    data,
    faults,
    list: data.list({ name: 'list', schema: () => schema, compare: (a, b) => a.n - b.n }),
  };
}

async function filled(count = 30) {
  const disk = fakeDisk();
  await open(disk).list.update(() => many(count, record));
  return disk;
}

const edits = fc.oneof(
  fc.tuple(fc.nat(), fc.integer({ min: 1, max: 20 })).map(
    ([at, count]) =>
      (all) =>
        all.toSpliced(at % (all.length + 1), 0, ...many(count, (i) => record(at + i)))
  ),
  fc.integer({ min: 1, max: 9 }).map((each) => (all) => all.filter((_, i) => i % each !== 0)),
  fc.nat().map((at) => (all) => all.map((one, i) => (i === at % all.length ? record(-1) : one))),
  fc.tuple(fc.nat(), fc.nat()).map(([from, to]) => (all) => {
    const rest = [...all];
    const moved = rest.splice(from % (all.length || 1), 1);
    return rest.toSpliced(to % (rest.length + 1), 0, ...moved);
  })
);

test('a kill between any two writes leaves the list as it was before the edit or after it', async () => {
  const steps = fc.array(fc.tuple(edits, fc.option(fc.nat(5), { nil: Infinity })), {
    minLength: 1,
    maxLength: 8,
  });
  const property = fc.asyncProperty(steps, async (plan) => {
    const disk = await filled(12);
    for (const [edit, writesLeft] of plan) {
      const before = await open(disk).list.read();
      let acknowledged = false;
      void open(disk, disk.connect(writesLeft))
        .list.update(({ records }) => edit(records))
        .then(() => (acknowledged = true));
      await drained();
      const { list, faults } = open(disk);
      const allowed = [
        numbers({ records: edit(before.records) }),
        ...(acknowledged ? [] : [numbers(before)]),
      ];
      expect(allowed).toContainEqual(numbers(await list.read()));
      expect(faults).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 9, numRuns: 200 });
});

test('many edits in one run match a plain array, and leave no stray page', async () => {
  const property = fc.asyncProperty(
    fc.array(edits, { minLength: 1, maxLength: 15 }),
    async (plan) => {
      const disk = await filled();
      const { list } = open(disk);
      await Promise.all(plan.map((edit) => list.update(({ records }) => edit(records))));
      expect((await open(disk).list.read()).records).toEqual(
        plan.reduce((all, edit) => edit(all), many(30, record))
      );
      expect(disk.values.size).toBe(JSON.parse(disk.values.get('list/index')).pages.length + 1);
    }
  );
  await fc.assert(property, { seed: 10, numRuns: 100 });
});

test('an edit of the first page keeps the pages that were never read', async () => {
  const disk = await filled();
  const view = await open(disk).list.update(
    ({ records }) => [...many(9, (i) => record(i - 9)), ...records],
    1
  );
  expect(view.more).toBe(true);
  expect(numbers(await open(disk).list.read())).toEqual(many(39, (i) => i - 9));
});

test('a corrupt record is set aside and reported once, and costs no other record', async () => {
  const disk = await filled();
  const damaged = disk.values
    .get('list/page/1')
    .replace('{"n":2,', '{"n":2')
    .replace('{"n":4,', '{"n":"4",');
  disk.values.set('list/page/1', damaged);
  const [first, second] = [open(disk), open(disk)];
  const rest = many(30, (n) => n).filter((n) => n !== 2 && n !== 4);
  expect([numbers(await first.list.read()), first.faults]).toEqual([rest, ['damaged']]);
  expect([numbers(await second.list.read()), second.faults]).toEqual([rest, []]);
  await second.list.update(() => []);
  const kept = [...disk.values.values()].join('\n');
  for (const line of [3, 5]) expect(kept).toContain(damaged.split('\n')[line]);
});

test('on a full disk a corrupt line outlasts a deletion from its page', async () => {
  const disk = await filled();
  const damaged = disk.values.get('list/page/1').slice(0, -5);
  disk.values.set('list/page/1', damaged);
  disk.capBytes = 0;
  await open(disk).list.update(({ records }) => records.slice(1));
  expect(disk.values.get('list/page/1')).toContain(damaged.split('\n').at(-1));
});

test('a corrupt index is rebuilt from the pages, in order', async () => {
  const disk = await filled();
  await open(disk).list.update(({ records }) => [...many(9, (i) => record(i - 9)), ...records]);
  disk.values.set('list/index', '{"ver');
  const { list, faults } = open(disk);
  expect([numbers(await list.read()), faults]).toEqual([many(39, (i) => i - 9), ['damaged']]);
});

test('a page with a read error is kept through edits, and comes back once it can be read', async () => {
  const disk = await filled();
  const hidden = disk.values.get('list/page/2').split('\n').length - 1;
  disk.unreadable = /page\/2$/;
  const { list, faults } = open(disk);
  expect(await list.read()).toMatchObject({ intact: false, records: { length: 30 - hidden } });
  await list.update(() => [record(99)]);
  expect(faults).toContain('unreadable');
  disk.unreadable = undefined;
  expect(await list.read()).toMatchObject({ intact: true, records: { length: hidden + 1 } });
});

test.each([
  ['a read error', 'unreadable', (disk) => (disk.unreadable = /index/)],
  ['a newer version', 'newer', (disk) => disk.values.set('list/index', '{"version":2,"tree":[]}')],
])(
  'after %s on the index the list is not called empty, and nothing is written',
  async (_, kind, spoil) => {
    const disk = await filled();
    spoil(disk);
    const before = new Map(disk.values);
    const { list, faults } = open(disk);
    expect(await list.read()).toMatchObject({ intact: false, records: [] });
    await expect(list.update(() => [record(1)])).rejects.toThrow();
    expect([disk.values, new Set(faults)]).toEqual([before, new Set([kind, 'writeFailed'])]);
  }
);

test('a value that cannot be read is not replaced', async () => {
  const disk = fakeDisk();
  await open(disk).data.value('one', z.string()).write('old');
  disk.unreadable = /page/;
  await expect(open(disk).data.value('one', z.string()).write('new')).rejects.toThrow();
  disk.unreadable = undefined;
  expect(await open(disk).data.value('one', z.string()).read()).toBe('old');
});

test('on a full disk an addition fails and is reported, and a deletion still works', async () => {
  const disk = await filled();
  disk.capBytes = disk.usedBytes;
  const { list, faults } = open(disk);
  await expect(list.update(({ records }) => [record(-1), ...records])).rejects.toThrow('full');
  expect([(await list.read()).records.length, faults]).toEqual([30, ['writeFailed']]);
  for (let left = 29; left >= 0; left -= 1) await list.update(({ records }) => records.slice(1));
  expect((await open(disk).list.read()).records).toEqual([]);
});

test('a wipe waits for the write in flight, and leaves nothing', async () => {
  const disk = await filled();
  const { data, list } = open(disk);
  await Promise.all([list.update(({ records }) => [...records, ...many(20, record)]), data.wipe()]);
  expect([disk.values.size, (await list.read()).records]).toEqual([0, []]);
});
