// The device events that trigger a refresh: coming to the foreground, and going online.
import * as Network from 'expo-network';
import { AppState } from 'react-native';

export function onFrontChange(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export function onForeground(listener: () => void): () => void {
  return onFrontChange((inFront) => inFront && listener());
}

/** Only a plain "no connection" counts as offline. Only a request shows if the backend is up. */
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
