import * as fc from 'fast-check';
import * as z from 'zod';

import { fakeDisk } from '../../testing/disk';
import { many } from '../../testing/samples';
import { drained } from '../../testing/stores';
import { openLocalData } from '../storage/localData';

const first = z.object({ n: z.int(), text: z.string() });
const second = first.extend({ cents: z.int() });
const addCents = (old) => ({ ...old, cents: old.n });
const double = (old) => ({ ...old, cents: old.cents * 2 });
const V1 = { schema: () => first };
const V2 = { schema: () => second, migrations: [addCents] };
const V3 = { schema: () => second, migrations: [addCents, double] };
/** A version 2 whose step fails on every third record, in two ways. */
const FAULTY = {
  schema: () => second,
  migrations: [(old) => (old.n % 3 ? addCents(old) : old.n % 2 ? old : old.missing.field)],
};

const record = (n) => ({ n, text: 'x'.repeat(3000) });
const numbers = ({ records }) => records.map(({ n }) => n);
const without = (gone) => (view) => view.records.filter(({ n }) => n !== gone);

function open(disk, type, link = disk.connect()) {
  const faults = [];
  const data = openLocalData(link, ({ kind }) => faults.push(kind));
  return { data, faults, ...data.list({ name: 'list', ...type }) };
}

async function filled(count = 25) {
  const disk = fakeDisk();
  await open(disk, V1).update(() => many(count, record));
  return disk;
}

test('pages of every older version open whole, and each step runs once on a record', async () => {
  const disk = await filled();
  await open(disk, V2).update(without(0));
  await open(disk, V3).update(without(24));
  const list = open(disk, V3);
  expect((await list.read()).records).toEqual(
    many(23, (i) => ({ ...record(i + 1), cents: 2 * (i + 1) }))
  );
  expect(list.faults).toEqual([]);

  const [older, before] = [open(disk, V1), new Map(disk.values)];
  expect((await older.read()).intact).toBe(false);
  expect([new Set(older.faults), disk.values]).toEqual([new Set(['newer']), before]);
});

test('a migration reads only the pages that are asked for, and writes nothing', async () => {
  const disk = await filled(1000);
  const { writes, readBytes } = disk;
  expect((await open(disk, V3).read(1)).more).toBe(true);
  expect(disk.readBytes - readBytes).toBeLessThan(30_000);
  expect(disk.writes).toBe(writes);
});

test.each([
  ['grows its pages', 10],
  ['makes its pages overflow', 3000],
])('on a full disk, deleting works in a list whose migration %s', async (_, growth) => {
  const disk = fakeDisk();
  await open(disk, V1).update(() => many(900, (n) => ({ n, text: '' })));
  disk.capBytes = 0;
  const grow = (old) => (old.n === 1 ? null : { ...old, text: old.text + 'x'.repeat(growth) });
  const type = { ...V1, migrations: [grow] };
  const list = open(disk, type);
  const before = (await list.read()).records;
  const gone = [5, 0, 899, 6];
  for (const n of gone) await list.update(without(n));
  const left = before.filter(({ n }) => !gone.includes(n));
  expect([(await list.read()).records, list.faults]).toEqual([left, []]);
  expect((await open(disk, type).read()).records).toEqual(left);

  await expect(list.update(({ records }) => records.slice(1).reverse())).rejects.toThrow('full');
  expect((await open(disk, type).read()).records).toEqual(left);
});

test('a step can drop a record, which is no damage', async () => {
  const list = open(await filled(4), { ...V1, migrations: [(old) => (old.n % 2 ? old : null)] });
  expect([numbers(await list.read()), list.faults]).toEqual([[1, 3], []]);
});

test('the records under a damaged header are still migrated', async () => {
  const disk = await filled(3);
  disk.values.set('list/page/1', disk.values.get('list/page/1').slice(4));
  const list = open(disk, V2);
  expect([numbers(await list.read()), list.faults]).toEqual([[0, 1, 2], ['damaged']]);
});

test('what was set aside comes back in its place, unless the data was wiped', async () => {
  const disk = await filled();
  const faulty = open(disk, FAULTY);
  expect((await faulty.read()).records).toHaveLength(16);
  expect(faulty.faults).toContain('damaged');
  const wiped = fakeDisk({ entries: Object.fromEntries(disk.values) });
  await open(wiped, FAULTY).data.wipe();

  const mended = open(disk, V3);
  expect((await mended.read()).records).toEqual(many(25, (n) => ({ ...record(n), cents: 2 * n })));
  expect([mended.faults, numbers(await open(wiped, V3).read())]).toEqual([[], []]);
});

test('through edits and kills, each record comes back once, and a deleted one never', async () => {
  const run = fc.tuple(fc.nat(30), fc.nat(12), fc.option(fc.nat(8), { nil: Infinity }));
  const runs = fc.array(run, { maxLength: 4 });
  const property = fc.asyncProperty(runs, runs, async (whileFaulty, onceMended) => {
    const disk = await filled();
    const expected = new Set(many(25, (n) => n));
    const play = async (type, [gone, added, writesLeft]) => {
      const fresh = many(added, (i) => Math.max(99, ...expected) + 1 + i);
      let [shown, acknowledged] = [false, false];
      void open(disk, type, disk.connect(writesLeft))
        .update((view) => {
          shown = numbers(view).includes(gone);
          return [...fresh.map((n) => addCents(record(n))), ...without(gone)(view)];
        })
        .then(() => (acknowledged = true));
      await drained();
      const copy = fakeDisk({ entries: Object.fromEntries(disk.values) });
      const now = numbers(await open(copy, V2).read());
      if (acknowledged || now.includes(fresh[0]) || (shown && !now.includes(gone))) {
        if (shown) expected.delete(gone);
        fresh.forEach((n) => expected.add(n));
      }
      expect(now.toSorted()).toEqual([...expected].toSorted());
    };
    for (const one of whileFaulty) await play(FAULTY, one);
    for (const one of onceMended) await play(V2, one);
  });
  await fc.assert(property, { seed: 11, numRuns: 100 });
});

test('a record that was added anew replaces the one set aside, also once it is deleted', async () => {
  const disk = await filled(7);
  const idOf = ({ n }) => n;
  const faulty = open(disk, { ...FAULTY, idOf });
  await faulty.update(({ records }) => [addCents(record(3)), ...records]);
  await faulty.update(without(3));
  await faulty.update(({ records }) => [addCents(record(6)), ...records]);
  expect(numbers(await open(disk, { ...V2, idOf }).read()).toSorted()).toEqual([0, 1, 2, 4, 5, 6]);
});

test('a single value migrates and comes back, but never over a later choice', async () => {
  const disk = fakeDisk();
  const value = ({ schema, migrations }) => open(disk, V1).data.value('one', schema(), migrations);
  await value(V1).write(record(3));
  expect(await value(FAULTY).read()).toBeUndefined();
  expect(await value(V3).read()).toMatchObject({ n: 3, cents: 6 });

  disk.values.clear();
  await value(V1).write(record(3));
  await value(FAULTY).write(addCents(record(4)));
  expect(await value(V3).read()).toMatchObject({ n: 4, cents: 8 });
});
