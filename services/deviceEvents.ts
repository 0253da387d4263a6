// The device events that prompt the app to look again.
import * as Network from 'expo-network';
import { AppState } from 'react-native';

export function onFrontChange(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export function onForeground(listener: () => void): () => void {
  return onFrontChange((inFront) => inFront && listener());
}

/** Only a plain "no connection" counts as offline. Whether the backend answers shows by asking it. */
export function onConnection(listener: (online: boolean) => void): () => void {
  const tell = ({ isConnected }: Network.NetworkState): void => listener(isConnected !== false);
  const ask = (): void => void Network.getNetworkStateAsync().then(tell, () => listener(true));
  const subscription = Network.addNetworkStateListener(tell);
  // A change while the app slept sends no event.
  const stopAsking = onForeground(ask);
  ask();
  return () => {
    subscription.remove();
    stopAsking();
  };
}
