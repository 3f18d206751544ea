import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../services/deviceServices';

export function createNetworkStatus(): NetworkStatus {
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // Null means unknown, which must not stop a connection attempt.
    onChange: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
