import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../services/connectivity';

/** Online means that our own server answers, not merely that there is a signal. */
export function createConnectivity(serverUrl: string): ConnectivityService {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // It has no verdict while a check is under way.
        if (typeof isInternetReachable === 'boolean') {
          listener(isInternetReachable);
        }
      }),
  };
}
