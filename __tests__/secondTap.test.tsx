import { screen } from '@testing-library/react-native';

import { tapAt } from '../testing/finger';
import { app, setUpPhoneApp } from '../testing/phoneApp';

setUpPhoneApp();

let now = 0;
beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => now));

/** The second control is what lies at the same place after the first tap. */
async function doubleTap(first, second) {
  now += 400;
  expect(await tapAt(first)).toBe(true);
  now += 300;
  await tapAt(second, 105, 95);
}

const picked = () =>
  screen.queryAllByRole('checkbox', { checked: true }).map((c) => c.props.testID);
const pickedNumbers = () => picked().filter((id) => id?.startsWith('number-'));
const basketIds = async () => (await app.stored('basket')).map(({ id }) => id);

test('a second tap does nothing on a new screen, in a new sheet or under a closed one', async () => {
  await app.start();
  await app.tap('tab-games');
  await doubleTap('play-lotto', 'number-1');
  await doubleTap('mode-system', 'system-008');
  await doubleTap('system-007', 'number-2');
  expect(pickedNumbers()).toEqual([]);

  // Elsewhere at once, at the same place after 400 ms, and then as fast as a finger can.
  await tapAt('number-3', 200, 100);
  now += 100;
  for (const number of [4, 5, 5, 6]) await tapAt(`number-${number}`);
  expect(pickedNumbers()).toEqual(['number-3', 'number-4', 'number-6']);

  await app.tap('quick-tip', 'save-favourite');
  await app.type('favourite-name', 'Mine');
  await doubleTap('favourite-save', 'add-to-basket');
  await app.tap('back', 'tab-favourites');
  await doubleTap('favourite-more', 'favourite-duplicate');
  await doubleTap('favourite-duplicate', 'favourite-add');
  expect([(await app.stored('favourites')).length, await basketIds()]).toEqual([2, []]);
});

test('a double tap removes one slip, and removals in a row can all be undone', async () => {
  await app.start(3);
  const all = await basketIds();
  await doubleTap('basket-remove', 'basket-remove');
  expect(await basketIds()).toEqual(all.slice(1));
  await app.tap('basket-remove', 'basket-remove');
  expect(screen.getByText('Earlier removals: 2')).toBeTruthy();

  app.disk.capBytes = 0;
  await app.tap('undo');
  app.disk.capBytes = Infinity;
  await doubleTap('undo', 'undo');
  expect(await basketIds()).toEqual(all.slice(2));
  await app.tap('undo', 'undo');
  expect([await basketIds(), screen.queryByTestId('undo')]).toEqual([all, null]);
});

test('Undo is an element of its own, outlasts another toast, and ends with the data', async () => {
  await app.start(1);
  await app.tap('basket-remove', 'tab-games', 'play-lotto', 'quick-tip', 'save-favourite');
  await app.type('favourite-name', 'Mine');
  await app.tap('favourite-save');
  expect(screen.getByTestId('toast-good')).toHaveTextContent(/Mine/);
  expect(app.spoken.filter((text) => /removed|Mine/.test(text))).toHaveLength(2);
  // VoiceOver reads an accessible view as one element, and reaches nothing inside it.
  const undo = screen.getByRole('button', { name: 'Undo: Slip removed' });
  for (let node = undo.parent; node; node = node.parent)
    expect(typeof node.type === 'string' && node.props.accessible).toBeFalsy();

  await app.tap('back', 'tab-home', 'open-settings', 'delete-data', 'confirm-delete', 'age-yes');
  expect([screen.queryByTestId('undo'), screen.queryByTestId('toast-good')]).toEqual([null, null]);
});
