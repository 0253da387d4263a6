// Every screen's name and parameters.
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { BasketItem } from '../domain/basket/basket';
import type { CheckSource } from '../domain/orders/receipt';
import type { Favourite } from '../domain/slips/favourite';
import type { Play } from '../domain/slips/slip';

export type TabRoutes = Record<'Home' | 'Games' | 'Favourites' | 'Basket' | 'WinCheck', undefined>;

export interface EditorParams {
  gameId: string;
  item?: BasketItem;
  favourite?: Favourite;
  /** A new slip that starts filled in. */
  preset?: Play;
  /** The running order that `preset` plays again. */
  repeats?: BasketItem['repeats'];
}

export type StackRoutes = Record<
  'History' | 'Account' | 'Settings' | 'Reminders' | 'ResponsiblePlay' | 'About',
  undefined
> & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Editor: EditorParams;
  /** With `play`, the examples use the player's own ticket number, share and Keno type. */
  HowToPlay: { gameId: string; play?: Play };
  News: { id: string };
  Results: { gameId?: string } | undefined;
  Receipt: { orderNumber: string; source: CheckSource };
};

export type RouteProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export function useStack(): StackNavigationProp<StackRoutes> {
  return useNavigation<StackNavigationProp<StackRoutes>>();
}

/** Closes whatever lies above the tabs. */
export function useOpenTab(): (tab: keyof TabRoutes) => void {
  const stack = useStack();
  return (screen) => stack.navigate('Tabs', { screen }, { pop: true });
}
