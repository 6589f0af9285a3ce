import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../src/services/services';

export function createNetwork(serverUrl: string): Network {
  // NetInfo's default reachability probe calls a third-party host.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/api/health`, reachabilityTest: async (response) => response.ok });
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
