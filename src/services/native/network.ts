import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkService } from '../network.service';

// By default the library polls a Google server on iOS. A second call to
// `configure` would remove all listeners.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `isInternetReachable` is always false on iOS without the polling. */
function isOffline({ type, isConnected }: NetInfoState): boolean {
  return type !== 'unknown' && isConnected === false;
}

export const networkService: NetworkService = {
  async checkIsOffline() {
    return isOffline(await NetInfo.fetch());
  },
  addOfflineListener(listener) {
    return NetInfo.addEventListener(state => listener(isOffline(state)));
  },
};
