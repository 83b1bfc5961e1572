import { useNavigation } from '@react-navigation/native';
import { useDatabase } from '../contexts/DatabaseContext';
import { useEntitlementStore } from '../contexts/EntitlementContext';
import { getLogCounts } from '../db/repositories/log.repository';
import { isNewVisitAllowed, resolveEntitlement } from '../domain/entitlement';

/**
 * Returns a function that resolves to whether a new visit is allowed. If it is
 * not, the function opens the Paywall and resolves once that has closed.
 */
export function useVisitGate(): () => Promise<boolean> {
  const navigation = useNavigation();
  const database = useDatabase();
  const store = useEntitlementStore();

  async function checkIsAllowed() {
    const { visitsEverCreated } = await getLogCounts(database);
    const { isPro } = resolveEntitlement(store.getState(), new Date());
    return isNewVisitAllowed(isPro, visitsEverCreated);
  }

  function showPaywall() {
    return new Promise<void>(resolve => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        resolve();
      });
      navigation.navigate('Paywall', { reason: 'visitLimit' });
    });
  }

  return async function ensureVisitAllowed() {
    if (await checkIsAllowed()) {
      return true;
    }
    await showPaywall();
    return checkIsAllowed();
  };
}
