import { AppState } from 'react-native';
import type { Network } from './services';

/** Calls `listener` when the network returns or the app comes to the foreground. Returns the unsubscribe function. */
export function subscribeToReconnect(network: Network, listener: () => void): () => void {
  const unsubscribeFromNetwork = network.subscribeToOnline(listener);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
