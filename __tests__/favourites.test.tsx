// Favourites on a phone: a plain list, and the drag list only while sorting.
import { screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { app, setUpPhoneApp } from '../testing/phoneApp';
import { slipOf } from '../testing/samples';
import { storesOn } from '../testing/stores';

setUpPhoneApp();

test('the drag list shows only while sorting, takes no swipe beside its grips, and stores a drop', async () => {
  const { save } = storesOn(app.disk.connect()).favourites.getState();
  for (const name of ['C', 'B', 'A']) await save(name, slipOf());
  await app.start();
  await app.tap('tab-favourites');
  expect(screen.UNSAFE_queryByType(DraggableFlatList)).toBeNull();

  await app.tap('favourites-sort');
  const { dragHitSlop, data, onDragBegin, onDragEnd } =
    screen.UNSAFE_getByType(DraggableFlatList).props;
  expect(dragHitSlop).toEqual({ right: 0, width: 72 });
  await app.rest(() => onDragBegin(0));
  await app.rest(() => onDragEnd({ from: 0, to: 1, data: [data[1], data[0], data[2]] }));
  expect((await app.stored('favourites')).map(({ name }) => name)).toEqual(['B', 'A', 'C']);

  await app.tap('tab-home', 'tab-favourites');
  expect(screen.UNSAFE_queryByType(DraggableFlatList)).toBeNull();
  expect(screen.getAllByTestId('favourite')[0]).toHaveTextContent(/B€1\.20/);
});
