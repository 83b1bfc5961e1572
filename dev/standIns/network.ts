import type { NetworkService } from '../../src/services/network.service';
import { createObservable } from './observable';

export interface FakeNetwork extends NetworkService {
  setIsOffline(isOffline: boolean): void;
}

export function createFakeNetwork(isInitiallyOffline: boolean): FakeNetwork {
  const isOffline = createObservable(isInitiallyOffline);
  return {
    checkIsOffline: async () => isOffline.getValue(),
    addOfflineListener: isOffline.addListener,
    setIsOffline: isOffline.setValue,
  };
}
