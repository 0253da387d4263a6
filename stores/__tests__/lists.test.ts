import { deepEqual } from 'node:assert/strict';

import { fakeDisk } from '../../testing/disk';
import { annualSlip, basketItems, fullSlip, many, slipOf } from '../../testing/samples';
import { recordsOf, storesOn } from '../../testing/stores';

test("10,000 favourites and 2,000 basket slips save and load within Android's limits", async () => {
  const disk = fakeDisk();
  const first = storesOn(disk.connect());
  const favourites = many(10_000, (i) => ({
    id: `f${i}`,
    name: `Tipp ${i} 🍀`,
    slip: fullSlip(i),
    sortOrder: i,
  }));
  const items = basketItems(2000);
  await first.favourites.getState().change(() => favourites);
  await first.basket.getState().change(() => items);

  const second = storesOn(disk.connect());
  [disk.readBytes, disk.writtenBytes] = [0, 0];
  await second.start();
  await second.favourites.getState().rename('f3', 'Neu');
  expect(disk.readBytes).toBeLessThan(64_000);
  expect(disk.writtenBytes).toBeLessThan(64_000);
  // Jest's own `toEqual` takes seconds over so many records.
  deepEqual(
    await recordsOf(second.favourites),
    favourites.with(3, { ...favourites[3], name: 'Neu' })
  );
  deepEqual(await recordsOf(second.basket), items);
});

test('favourites: save, duplicate, move, delete and undo, all stored', async () => {
  const disk = fakeDisk();
  const { save, duplicate, move, remove } = storesOn(disk.connect()).favourites.getState();
  const stored = () => recordsOf(storesOn(disk.connect()).favourites);
  await Promise.all([save(" Oma's 6/49 ", slipOf()), save('Jahr', annualSlip(5, '2027-01-16'))]);
  const [year, oma] = await stored();
  expect(year.slip.annual).toEqual({ share: 5, firstDrawDate: null });
  await duplicate(oma.id, '2');
  await move(year.id, 2);
  const undo = await remove(oma.id);
  expect((await stored()).map(({ name }) => name)).toEqual(["Oma's 6/49 (2)", 'Jahr']);
  await Promise.all([undo(), undo()]);
  expect((await stored()).map(({ name }) => name)).toEqual([
    "Oma's 6/49",
    "Oma's 6/49 (2)",
    'Jahr',
  ]);
});

test('only a real edit gives a basket item a new id', async () => {
  const { basket } = storesOn(fakeDisk().connect());
  await basket.getState().add({ slip: slipOf() });
  const [item] = basket.getState().records;
  await basket.getState().replace(item, { slip: slipOf({ costCents: 130 }) });
  expect(basket.getState().records[0].id).toBe(item.id);
  await basket.getState().replace(item, { slip: slipOf({ weeks: 2 }) });
  expect(basket.getState().records).toMatchObject([
    { id: expect.not.stringMatching(item.id), earlier: [{ id: item.id }] },
  ]);
});
