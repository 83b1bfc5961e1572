import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { AppState } from 'react-native';
import { DelayedSpinner } from '../components/DelayedSpinner';
import {
  getCachedEntitlement,
  saveCachedEntitlement,
} from '../db/repositories/entitlement.repository';
import { hasLapsedOffline, resolveEntitlement } from '../domain/entitlement';
import type { Entitlement } from '../domain/plans';
import {
  createEntitlementStore,
  type EntitlementStore,
} from '../services/entitlementStore';
import { useDatabase } from './DatabaseContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const EntitlementContext = createContext<EntitlementStore | null>(null);

function useLoadedStore(): EntitlementStore | null {
  const database = useDatabase();
  const { billing, network } = useServices();
  const [store, setStore] = useState<EntitlementStore | null>(null);

  useEffect(() => {
    getCachedEntitlement(database)
      // The launch check replaces a cache that cannot be read.
      .catch(() => null)
      .then(cached =>
        setStore(
          createEntitlementStore({
            billing,
            network,
            cached,
            saveCached: entitlement =>
              saveCachedEntitlement(database, entitlement),
          }),
        ),
      );
  }, [billing, database, network]);

  return store;
}

/** Checks at launch, on a store event, on reconnecting and on returning to the foreground. */
function useAutomaticChecks(store: EntitlementStore | null) {
  const { billing, network } = useServices();

  useEffect(() => {
    if (store === null) {
      return;
    }
    store.checkEntitlement();
    const removeStoreListener = billing.addEntitlementListener(
      store.checkEntitlement,
    );
    const removeNetworkListener = network.addOfflineListener(isOffline => {
      if (!isOffline && store.getState().isStoreUnreachable) {
        store.checkEntitlement();
      }
    });
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          store.checkEntitlement();
        }
      },
    );
    return () => {
      removeStoreListener();
      removeNetworkListener();
      appStateSubscription.remove();
    };
  }, [billing, network, store]);
}

/** Renders `children` once the cached entitlement is read, without waiting for the store. */
export function EntitlementProvider({ children }: PropsWithChildren) {
  const store = useLoadedStore();
  useAutomaticChecks(store);
  if (store === null) {
    return <DelayedSpinner />;
  }
  return <EntitlementContext value={store}>{children}</EntitlementContext>;
}

export function useEntitlementStore(): EntitlementStore {
  return useRequiredContext(EntitlementContext, 'EntitlementContext');
}

export function useEntitlement(): Entitlement & { isLapsedOffline: boolean } {
  const store = useEntitlementStore();
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const now = new Date();
  return {
    ...resolveEntitlement(state, now),
    isLapsedOffline: hasLapsedOffline(state, now),
  };
}
