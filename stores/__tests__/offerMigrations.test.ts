import { fakeDisk } from '../../testing/disk';
import { storesOn } from '../../testing/stores';
import { gamesOf } from '../contentStore';
import version1 from './fixtures/storage-v1.json';

test('a version 1 offer keeps an add-on under an id of its own, with the rule that it had', async () => {
  const entries = JSON.parse(JSON.stringify(version1.stored).replaceAll('plus5', 'bonus'));
  const stores = storesOn(fakeDisk({ entries }).connect());
  await stores.start();
  const games = gamesOf(stores.content.getState());
  expect(games).toHaveLength(5);
  const terms = Object.assign({}, ...games.map(({ addOnTerms }) => addOnTerms));
  expect(terms.bonus).toMatchObject({ rule: 'digits', digits: 'any' });
  expect(terms.winnersChance.rule).toBeUndefined();
});
