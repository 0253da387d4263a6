// What opens the app from outside: the return link, and a tapped reminder.
import { StackActions } from '@react-navigation/native';

import { inAppBrowser } from '../services/inAppBrowser';
import { deviceReminders } from '../services/reminders/deviceReminders';
import { useHandover } from '../stores/appStores';
import { rootNavigation } from './guardScreen';

/** A link only triggers a status request. Without an open handover it does nothing. */
async function returnFromWebsite(): Promise<void> {
  await useHandover.getState().settle();
  const known = useHandover.getState().records.some(({ id }) => id !== undefined);
  // An open editor stays: the player may be in the middle of a slip.
  if (
    known &&
    rootNavigation.isReady() &&
    rootNavigation.getRootState()?.routes.every(({ name }) => name !== 'Editor')
  ) {
    rootNavigation.navigate('Tabs', { screen: 'Basket' }, { pop: true });
  }
}

/** Started only behind a confirmed age gate. */
export function followLinks(): () => void {
  const stops = [
    inAppBrowser.onReturnLink(() => void returnFromWebsite()),
    deviceReminders.onTap((gameId, orderNumber) =>
      rootNavigation.dispatch(
        orderNumber
          ? StackActions.push('Receipt', { orderNumber, source: 'manual' })
          : StackActions.push('Editor', { gameId })
      )
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
