// The five tabs. A screen's code first runs when its tab is opened.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabRoutes } from '../hooks/routes';
import { BasketScreen } from '../screens/basket/BasketScreen';
import { FavouritesScreen } from '../screens/favourites/FavouritesScreen';
import { GamesScreen } from '../screens/games/GamesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { WinCheckScreen } from '../screens/winCheck/WinCheckScreen';
import { guardScreen } from './guardScreen';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Screen name="Home" component={HomeScreen} />
      <Screen name="Games" getComponent={() => GamesScreen} />
      <Screen name="Favourites" getComponent={() => FavouritesScreen} />
      <Screen name="Basket" getComponent={() => BasketScreen} />
      <Screen name="WinCheck" getComponent={() => WinCheckScreen} />
    </Navigator>
  );
}
