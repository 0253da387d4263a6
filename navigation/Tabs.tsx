// The five tabs. A screen's code first runs when its tab is prepared or opened.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import type { TabRoutes } from '../hooks/routes';
import { MutedContext } from '../hooks/useAnnouncement';
import { BasketScreen } from '../screens/basket/BasketScreen';
import { FavouritesScreen } from '../screens/favourites/FavouritesScreen';
import { GamesScreen } from '../screens/games/GamesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { WinCheckScreen } from '../screens/winCheck/WinCheckScreen';
import { guardScreen } from './guardScreen';
import { Preparation } from './Preparation';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

function MutedUntilOpened({ children }: { children: ReactElement }): ReactElement {
  const inView = useIsFocused();
  const [opened, setOpened] = useState(inView);
  if (inView && !opened) setOpened(true);
  return <MutedContext value={!opened}>{children}</MutedContext>;
}

function tabLayout(screen: { children: ReactElement }): ReactElement {
  return <MutedUntilOpened>{guardScreen(screen)}</MutedUntilOpened>;
}

export function Tabs(): ReactElement {
  // `navigation.preload` would do the same in one long render, and count as a change of route.
  const [prepared, setPrepared] = useState<string[]>([]);
  const prepare = useCallback((tab: string) => setPrepared((tabs) => [...tabs, tab]), []);
  return (
    <>
      <Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          lazy: !prepared.includes(route.name),
        })}
        screenLayout={tabLayout}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Screen name="Home" component={HomeScreen} />
        <Screen name="Games" getComponent={() => GamesScreen} />
        <Screen name="Favourites" getComponent={() => FavouritesScreen} />
        <Screen name="Basket" getComponent={() => BasketScreen} />
        <Screen name="WinCheck" getComponent={() => WinCheckScreen} />
      </Navigator>
      <Preparation onTab={prepare} />
    </>
  );
}
