import { fakeDisk } from '../../testing/disk';
import { recordsOf, storesOn } from '../../testing/stores';
import { gamesOf } from '../contentStore';
import version1 from './fixtures/storage-v1.json';
import version2 from './fixtures/storage-v2.json';

test('the version 1 store opens whole', async () => {
  const stores = storesOn(fakeDisk({ entries: version1.stored }).connect());
  await stores.start();
  const renamed = ({ earlierIds, earlierEntered, ending, ...record }) => ({
    ...record,
    ...(earlierIds && { earlier: earlierIds.map((id) => ({ id })) }),
    ...(earlierEntered && { enteredIds: earlierIds }),
    ...(ending && { outcome: ending }),
  });
  for (const name of ['basket', 'favourites', 'checks', 'handover']) {
    expect(await recordsOf(stores[name])).toMatchObject(version1.expected[name].map(renamed));
  }
  expect(stores.preferences.getState()).toMatchObject(version1.expected.preferences);
  expect(gamesOf(stores.content.getState())).toHaveLength(5);
  expect(stores.device.getState().faults).toEqual([]);
});

test('the version 2 store opens whole', async () => {
  const stores = storesOn(fakeDisk({ entries: version2.stored }).connect());
  await stores.start();
  const { watched, preferences, ...lists } = version2.expected;
  for (const [name, records] of Object.entries(lists))
    expect(await recordsOf(stores[name])).toMatchObject(records);
  expect(stores.checks.getState().watched).toMatchObject(watched);
  expect(stores.preferences.getState()).toMatchObject(preferences);
  expect(gamesOf(stores.content.getState())).toHaveLength(5);
  expect(stores.device.getState().faults).toEqual([]);
});
