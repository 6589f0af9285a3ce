import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../src/services/services';

export function createNetwork(): Network {
  // On iOS, NetInfo would poll a third-party host for `isInternetReachable`, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToOnline(listener) {
      let previousType: string | undefined;
      return NetInfo.addEventListener(({ isConnected, type }) => {
        const currentType = isConnected ? type : 'none';
        // The first event reports the current state, not a change.
        if (isConnected && previousType !== undefined && previousType !== currentType) listener();
        previousType = currentType;
      });
    },
  };
}
