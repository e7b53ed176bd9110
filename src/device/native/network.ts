import { endpoints } from '@callmark/contract';
import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';
import type { Network } from '../network';
import { openWebSocket } from '../web-socket';
import { onlyChanges } from './logic/subscriptions';

export function createNetwork(apiUrl: string): Network {
  NetInfo.configure({
    reachabilityUrl: apiUrl + endpoints.health.path,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async response => response.status === 200,
    // Android's own verdict is about reaching Google, not this server.
    useNativeReachability: false,
  });

  return {
    adapter: getAdapter('xhr'),
    openSocket: openWebSocket,
    onConnectivity(listener) {
      const tell = onlyChanges(listener);
      // Null means not yet known, which is worth a try.
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        tell(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}
